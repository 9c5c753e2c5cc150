import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { renderScript } from "./support/mockSite";

/** Clicks a link and returns whether the page's handler saw the click uncancelled. */
async function clickLink(guard, attributes, head = "") {
  const handler = `onclick = (event) => {
    window.isHandled = !event.defaultPrevented;
    event.preventDefault();
  }`;
  await guard.open("/results", { head, body: `<a ${attributes}>Link</a>${renderScript(handler)}` });
  await guard.page.click("a");
  return guard.page.evaluate("window.isHandled === true");
}

for (const attributes of [
  `href="/post/1"`,
  `href="/post/1" target="_blank"`,
  `href="javascript:void 0"`,
  `href="blob:http://127.0.0.1/1" download`,
]) {
  test(`leaves <a ${attributes}> to the page`, async ({ guard }) => {
    expect(await clickLink(guard, attributes)).toBe(true);
  });
}

test("leaves a fragment link to the page, even if <base> is a feed", async ({ guard }) => {
  expect(await clickLink(guard, `href="#"`, `<base href="/feed">`)).toBe(true);
});

for (const href of ["/inbox", "https://outside.test/"]) {
  test(`cancels and reports a link to ${href}`, async ({ guard }) => {
    expect(await clickLink(guard, `href="${href}"`)).toBe(false);
    const url = new URL(href, guard.site.origin).href;
    expect(await guard.getMessages("blocked")).toEqual([{ type: "blocked", url, isVeiled: false }]);
  });
}

test("cancels an app link with no report", async ({ guard }) => {
  expect(await clickLink(guard, `href="fb://feed"`)).toBe(false);
  expect(await guard.getMessages("blocked")).toEqual([]);
});

test("lets window.open open an allowed URL", async ({ guard, page }) => {
  await guard.open("/results");
  const popupPromise = page.waitForEvent("popup");
  await page.evaluate(`void window.open("/post/1")`);
  const popup = await popupPromise;
  await expect(popup).toHaveURL(guard.getUrl("/post/1"));
  await popup.close();
});

test("lets a form post to a feed URL, and veils the response", async ({ guard, page }) => {
  await guard.open("/login", { body: `<form method="post" action="/feed"><button>Go</button>` });
  await page.click("button");
  await guard.waitForLastMessage("blocked", "/feed");
  expect(guard.site.requestedPaths).toEqual(["/login", "/feed"]);
});

test("veils after going forward into a feed", async ({ guard, page }) => {
  await guard.open("/results");
  await page.click("#feed-button");
  await guard.sendCommand("restore", "/results");
  await guard.waitForLastMessage("ready", "/results");
  await page.goForward();
  await guard.waitForLastMessage("blocked", "/feed");
  expect(await guard.getFrameCount()).toBe(0);
});

test("stays veiled when a feed rewrites its URL to an allowed one", async ({ guard, page }) => {
  await guard.open("/results");
  await page.click("#feed-button");
  await page.evaluate(`history.replaceState(null, "", "/reel/1")`);
  await guard.inject();
  await guard.waitForLastMessage("blocked", "/feed");
  expect(await guard.getFrameCount()).toBe(0);
});

test("veils a modal dialog, which is outside the root's opacity", async ({ guard, page }) => {
  const body = `<p><template shadowrootmode="open"><dialog>Feed</dialog></template></p>`;
  await guard.open("/results", { body });
  await page.locator("dialog").evaluate((dialog) => {
    history.pushState(null, "", "/feed");
    dialog.showModal();
  });
  await expect(page.locator("dialog")).toHaveCSS("opacity", "0");
});

test("sees calls through a wrapper that the iOS web view put on history", async ({
  guard,
  page,
}) => {
  await guard.open("/results", { isGuarded: false, hasNavigationApi: false });
  await page.evaluate("void (history.pushState = site.savedPushState)");
  await guard.inject();
  await page.evaluate(`history.pushState(null, "", "/feed")`);
  expect(await guard.isVeiled()).toBe(true);
});

test("blocks a second single item", async ({ guard, page }) => {
  await guard.open("/reel/1");
  await page.evaluate(`history.replaceState(null, "", "/reel/2")`);
  await guard.waitForLastMessage("blocked", "/reel/2");
});

test("allows a reply composer that a post opens as a new document", async ({ guard, page }) => {
  await guard.open("/post/1", { body: `<a href="/compose">Reply</a>` });
  await page.click("a");
  await guard.waitForLastMessage("ready", "/compose");
});

test("blocks a composer that no post opened", async ({ guard }) => {
  await guard.open("/compose");
  await guard.waitForLastMessage("blocked", "/compose");
});

const REWRITE_SCRIPTS = {
  "a link": `document.querySelector("a").click()`,
  pushState: `history.pushState(null, "", "/feed?highlight=7")`,
  "a full load": `location.assign("/feed?highlight=7")`,
};
for (const [name, script] of Object.entries(REWRITE_SCRIPTS)) {
  test(`follows a rewrite after ${name} with no report`, async ({ guard, page }) => {
    const body = `<a href="/feed?highlight=7">Post</a>`;
    await guard.open("/results", { body, hasNavigationApi: false });
    await page.evaluate(script);
    await guard.waitForLastMessage("ready", "/post/7");
    expect(await guard.getMessages("blocked")).toEqual([]);
  });
}

test("a permalink that redirects back to its feed URL does not loop", async ({ guard }) => {
  const body = renderScript(`if (location.pathname === "/post/7") location = "/feed?highlight=7"`);
  await guard.open("/results", { body, hasNavigationApi: false });
  await guard.sendCommand("open", "/post/7");
  await guard.waitForLastMessage("blocked", "/feed?highlight=7");
  expect(guard.site.requestedPaths).toEqual(["/results", "/post/7", "/feed?highlight=7"]);
});
