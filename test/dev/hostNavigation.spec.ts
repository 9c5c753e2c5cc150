import { expect } from "@playwright/test";

import { pollValue, resetApp, setUpSharedView, test } from "./hostSupport/fixtures";
import { SITE } from "./hostSupport/site";

test.describe("a new view", () => {
  test.beforeEach(resetApp);

  test("reports the first load, and no about:blank", async ({ driver }) => {
    const url = `${SITE}/#top`;
    await driver.openView({ initialUrl: url });
    expect(await driver.getEvents()).toEqual([
      { type: "loadstart", url },
      { type: "url", url, canGoBack: false },
      { type: "loadend" },
    ]);
  });

  test("makes no request for a refused initialUrl", async ({ driver, host }) => {
    await driver.mountView({ initialUrl: `${SITE}/feed` });
    await driver.waitForEvent({ type: "refused", url: `${SITE}/feed` });
    expect(host.requestLog).toEqual([]);
  });

  test("asks about each redirect hop", async ({ driver }) => {
    const hops = [`${SITE}/redirect?to=/redirect?to=/`, `${SITE}/redirect?to=/`, `${SITE}/`];
    await driver.openView({ initialUrl: hops[0] });
    expect(await driver.getCheckedUrls()).toEqual(hops);
  });

  test("reports pushState and goBack", async ({ driver, appPage }) => {
    await driver.openView();
    await appPage.evaluate(() =>
      app.surface.current.runScript("history.pushState(0, '', '/feed')"),
    );
    await driver.waitForEvent({ type: "url", url: `${SITE}/feed` });
    await appPage.evaluate(() => app.surface.current.goBack());
    await pollValue(() => driver.getEvents("url")).toMatchObject([
      { url: `${SITE}/`, canGoBack: false },
      { url: `${SITE}/feed`, canGoBack: true },
      { url: `${SITE}/`, canGoBack: false },
    ]);
  });

  test("uses the latest shouldAllow", async ({ driver, appPage }) => {
    await driver.openView();
    await appPage.evaluate(() => app.updateProps({ shouldAllow: () => true }));
    await driver.tapText("Feed");
    await driver.waitForEvent({ type: "url", url: `${SITE}/feed`, canGoBack: true });
  });

  test('runs the script at document start, after "url" and after "loadend"', async ({ driver }) => {
    const script = "(window.runs ??= []).push({ hasRoot: document.documentElement !== null })";
    const page = await driver.openView({ script });
    await pollValue(() => page.evaluate("runs")).toMatchObject([{ hasRoot: false }, {}, {}]);
  });

  test("reports the origin of the frame that sent a message", async ({ driver }) => {
    const page = await driver.openView({ script: "ReactNativeWebView.postMessage(location.host)" });
    await page.evaluate(`document.body.innerHTML = '<iframe src="https://other.test/"></iframe>'`);
    await driver.waitForEvent({ type: "message", origin: SITE, data: "site.test" });
    await driver.waitForEvent({
      type: "message",
      origin: "https://other.test",
      data: "other.test",
    });
    expect(await driver.getCheckedUrls()).toEqual([`${SITE}/`]);
  });

  test("an HTTP error page is not a failure", async ({ driver }) => {
    await driver.openView({ initialUrl: `${SITE}/status?code=500` });
    const eventTypes = (await driver.getEvents()).map(({ type }) => type);
    expect(eventTypes).toEqual(["loadstart", "url", "loadend"]);
  });

  test("going offline fails the requests of an open view", async ({ driver }) => {
    const page = await driver.openView();
    await driver.setOptions({ isOffline: true });
    await expect(page.evaluate("fetch('/item')")).rejects.toThrow("Failed to fetch");
    await driver.tapText("Item");
    await pollValue(() => driver.getEvents("failed")).toEqual([
      { type: "failed", kind: "network" },
    ]);
  });

  test("reports a renderer crash", async ({ driver }) => {
    const page = await driver.openView();
    const session = await page.context().newCDPSession(page);
    session.send("Page.crash").catch(() => {});
    await driver.waitForEvent({ type: "failed", kind: "crashed" });
  });
});

test.describe("an open view", () => {
  setUpSharedView();

  for (const [label, url] of [
    ["Feed", `${SITE}/feed`],
    ["Feed by redirect", `${SITE}/feed`],
    ["Feed in a window", `${SITE}/feed`],
    ["Throw", `${SITE}/throw`],
    ["App", "app://home"],
    ["App by redirect", "app://home"],
    ["App in a window", "app://home"],
  ]) {
    test(`refusing "${label}" leaves the page usable`, async ({ driver }) => {
      await driver.tapText(label);
      await driver.waitForEvent({ type: "refused", url });
      await driver.tapText("Item");
      await driver.waitForEvent({ type: "url", url: `${SITE}/item` });
      expect(await driver.getEvents("url")).toHaveLength(1);
      expect(await driver.getEvents("failed")).toEqual([]);
    });
  }

  for (const label of ["Item in a window", "Item in a pop-up"]) {
    test(`loads "${label}" in place with one request`, async ({ driver, host }) => {
      const page = host.getPage();
      const initialRequestCount = host.requestLog.length;
      await driver.tapText(label);
      await driver.waitForEvent({ type: "url", url: `${SITE}/item` });
      await pollValue(() => page.context().pages().length).toBe(1);
      expect(host.requestLog).toHaveLength(initialRequestCount + 1);
    });
  }

  test("answers the requests of a service worker", async ({ host }) => {
    const page = host.getPage();
    await page.evaluate("navigator.serviceWorker.register('/worker.js')");
    await pollValue(() => host.requestLog).toContainEqual(
      expect.objectContaining({ url: `${SITE}/from-worker`, method: "GET", isMainFrame: false }),
    );
  });
});

test.describe("Android-like", () => {
  test.beforeEach(resetApp);
  test.beforeEach(({ driver }) => driver.setOptions({ isAndroidLike: true }));

  test("injects the script late, with no Navigation API", async ({ driver }) => {
    const page = await driver.openView({ script: "window.firstState ??= document.readyState" });
    await pollValue(() => page.evaluate("String(window.firstState)")).toMatch(
      /interactive|complete/,
    );
    expect(await page.evaluate("'navigation' in window")).toBe(false);
  });

  test("does not ask about POST, back or reload", async ({ driver }) => {
    const page = await driver.openView();
    await driver.tapText("Post");
    await expect(page.locator("body")).toHaveText("field=1");
    await page.goBack();
    await page.reload();
    expect(await driver.getCheckedUrls()).toEqual([`${SITE}/`]);
    expect(await driver.getEvents("loadstart")).toHaveLength(1);
  });

  test("allows a request when shouldAllow times out", async ({ driver, appPage }) => {
    const page = await driver.openView();
    await appPage.evaluate("WebSocket.prototype.send = () => {}");
    await page.evaluate("location.assign('/feed')");
    await driver.waitForEvent({ type: "url", url: `${SITE}/feed` });
  });

  test("reports no profile isolation", async ({ appPage }) => {
    const capabilities = await appPage.evaluate(() => app.siteData.getCapabilities());
    expect(capabilities.canIsolateProfiles).toBe(false);
  });
});
