import { expect } from "@playwright/test";

import { parseGuardMessage } from "@/lib/guardMessages";

import { test } from "./support/fixtures";

test("a repeated injection reports ready again with the same document id", async ({ guard }) => {
  await guard.open("/results");
  await guard.inject();
  const { messages } = await guard.readLog();
  expect(messages[0]).toMatchObject({ type: "ready", url: guard.getUrl("/results") });
  expect(messages).toEqual([messages[0], messages[0]]);
});

test("a repeated injection wraps nothing twice", async ({ guard, page }) => {
  await guard.open("/results");
  const wrapper = await page.evaluateHandle(() => history.pushState);
  await guard.inject();
  expect(await wrapper.evaluate((pushState) => pushState === history.pushState)).toBe(true);
});

test("a document that starts on a feed reports blocked on each injection", async ({ guard }) => {
  await guard.open("/feed");
  await guard.inject();
  const blocked = { type: "blocked", url: guard.getUrl("/feed"), isVeiled: true };
  expect(await guard.readLog()).toMatchObject({ frameCount: 0, messages: [blocked, blocked] });
});

test("veils with no bridge, as in a browser console", async ({ guard, page }) => {
  await guard.open("/results", { hasBridge: false, isGuarded: false });
  await guard.inject();
  await page.click("#feed-button");
  expect(await guard.readLog()).toMatchObject({ frameCount: 0, isSettled: true });
});

test("uses a bridge that appears after the start", async ({ guard, page }) => {
  await guard.open("/results", { hasBridge: false });
  await page.evaluate(
    "window.ReactNativeWebView = { postMessage: (data) => (window.sent = data) }",
  );
  await guard.inject();
  expect(parseGuardMessage(await page.evaluate("window.sent"))).toMatchObject({ type: "ready" });
});

test("does not report ready if the navigation layer cannot be installed", async ({
  guard,
  page,
}) => {
  await guard.open("/results", { isGuarded: false });
  await page.evaluate("void Object.freeze(History.prototype)");
  await expect(guard.inject()).rejects.toThrow("pushState");
  await expect(guard.inject()).rejects.toThrow("pushState");
  expect(await guard.getMessages("ready")).toEqual([]);
});

test("reports an allowed URL before the history call goes through", async ({ guard, page }) => {
  await guard.open("/results");
  const pathsAtReport = await page.evaluate(() => {
    const paths = [];
    window.ReactNativeWebView.postMessage = () => paths.push(location.pathname);
    history.pushState(null, "", "/post/1");
    return paths;
  });
  expect(pathsAtReport).toEqual(["/results"]);
});

test("corrects its report when a history call throws", async ({ guard, page }) => {
  await guard.open("/results");
  await expect(page.evaluate(`history.pushState(window, "", "/post/1")`)).rejects.toThrow("clone");
  await guard.waitForLastMessage("ready", "/results");
});

test("history calls that keep the URL send no message", async ({ guard, page }) => {
  await guard.open("/results");
  await page.evaluate(() => {
    for (let index = 0; index < 50; index++) history.replaceState({ index }, "", location.href);
  });
  expect((await guard.readLog()).messages).toHaveLength(1);
});

for (const [path, type] of [
  ["/login", "ready"],
  ["/feed", "blocked"],
]) {
  test(`a 100 KB URL still gives a valid "${type}" message`, async ({ guard, page }) => {
    await guard.open("/results");
    const url = `${path}?token=${"\\".repeat(100_000)}&next=1`;
    await page.evaluate((target) => history.pushState(null, "", target), url);
    const data = JSON.stringify((await guard.readLog()).messages.at(-1));
    expect(parseGuardMessage(data)).toMatchObject({ type, url: expect.stringMatching(/&next=1$/) });
  });
}

test("reports only the first trusted input", async ({ guard, page }) => {
  await guard.open("/results");
  await page.evaluate("document.body.click()");
  expect(await guard.getMessages("interaction")).toHaveLength(0);
  await page.touchscreen.tap(200, 400);
  await page.keyboard.press("a");
  expect(await guard.getMessages("interaction")).toHaveLength(1);
});

test("reads no field, and sends no request, click or submit", async ({ guard, page }) => {
  const body = `<form><input type="password" value="secret"><button>Sign in</button></form>`;
  await guard.open("/login", { body, isGuarded: false });
  await page.evaluate(() => {
    window.actions = [];
    const recordRead = () => window.actions.push("read");
    Object.defineProperty(HTMLInputElement.prototype, "value", { get: recordRead });
    for (const type of ["click", "submit"]) addEventListener(type, () => window.actions.push(type));
  });
  await guard.inject();
  await page.keyboard.press("Tab");
  await page.keyboard.type("secret");
  await guard.sendCommand("suspend");
  await guard.sendCommand("resume");
  expect(JSON.stringify(await guard.readLog())).not.toMatch(/secret|Sign in/);
  expect(await page.evaluate("actions")).toEqual([]);
  expect(guard.site.requestedPaths).toEqual(["/login"]);
});
