import { expect } from "@playwright/test";

import { test } from "./support/fixtures";

const SCROLL_TOP = 900;
const ENTRY_SCRIPTS = {
  pushState: `history.pushState(null, "", "/feed"); site.renderFeed();`,
  replaceState: `history.replaceState(null, "", "/feed"); site.renderFeed();`,
};
const ROUTERS = [
  { router: "popstate", hasNavigationApi: true, expectedDocumentCount: 1 },
  { router: "popstate", hasNavigationApi: false, expectedDocumentCount: 1 },
  { router: "navigation-api", hasNavigationApi: true, expectedDocumentCount: 1 },
  { router: "none", hasNavigationApi: true, expectedDocumentCount: 2 },
];

async function restoreResults(guard) {
  await guard.waitForLastMessage("blocked", "/feed");
  await guard.sendCommand("restore", "/results");
  await guard.waitForLastMessage("ready", "/results");
  await expect(guard.page.locator("article").first()).toHaveText("/results 0");
  expect(await guard.isVeiled()).toBe(false);
  expect(await guard.getFrameCount()).toBe(0);
}

for (const { expectedDocumentCount, ...options } of ROUTERS) {
  test.describe(`router ${options.router}, Navigation API ${options.hasNavigationApi}`, () => {
    for (const [method, script] of Object.entries(ENTRY_SCRIPTS)) {
      test(`restores the page and its scroll after ${method}`, async ({ guard, page }) => {
        await guard.open("/results", options);
        await page.evaluate(`scrollTo(0, ${SCROLL_TOP}); ${script}`);
        await restoreResults(guard);
        await page.waitForFunction(`scrollY === ${SCROLL_TOP}`);
        expect(await guard.getDocumentCount()).toBe(expectedDocumentCount);
      });
    }

    test("restores the page after going back into a feed", async ({ guard, page }) => {
      await guard.addInitScript(() => {
        if (history.state) return;
        history.replaceState(null, "", "/feed");
        history.pushState({}, "", "/results");
      });
      await guard.open("/results", options);
      await page.evaluate("history.back()");
      await restoreResults(guard);
      expect(await guard.getDocumentCount()).toBe(expectedDocumentCount);
    });

    test("restores from a document that started on a feed", async ({ guard, page }) => {
      await guard.open("/results", options);
      await guard.sendCommand("open", "/redirect");
      await restoreResults(guard);
    });
  });
}

test("goes back over several veiled entries", async ({ guard, page }) => {
  await guard.open("/results", { hasNavigationApi: false });
  await page.evaluate(`${ENTRY_SCRIPTS.pushState} history.pushState(null, "", "/feed?page=2");`);
  await restoreResults(guard);
  expect(await guard.getDocumentCount()).toBe(1);
});

test("needs no reload when a hide rule had emptied the feed", async ({ guard, page }) => {
  await guard.open("/results");
  await page.evaluate(
    `history.pushState(null, "", "/feed"); site.renderFeed("data-feed-container")`,
  );
  await restoreResults(guard);
  expect(await guard.getDocumentCount()).toBe(1);
});

test("does not mistake a feed that redraws itself for the restored page", async ({
  guard,
  page,
}) => {
  await guard.open("/results", { router: "none", hasNavigationApi: false });
  await page.evaluate(`${ENTRY_SCRIPTS.pushState} setInterval(() => site.renderFeed(), 30);`);
  await restoreResults(guard);
});

test("a repeated injection during a restore does not report the feed again", async ({
  guard,
  page,
}) => {
  await guard.open("/results", { router: "none" });
  await page.evaluate(`addEventListener("popstate", () => { ${guard.script} })`);
  await page.click("#feed-button");
  await restoreResults(guard);
  expect(await guard.getMessages("blocked")).toHaveLength(1);
});

test("the browser's own Back lifts the veil", async ({ guard, page }) => {
  await guard.open("/results");
  await page.click("#feed-button");
  await page.goBack();
  await guard.waitForLastMessage("ready", "/results");
  expect(await guard.getFrameCount()).toBe(0);
});

test("a restore of an unveiled page only reports ready", async ({ guard }) => {
  await guard.open("/results");
  await guard.sendCommand("restore", "/results");
  expect(await guard.getMessages("ready")).toHaveLength(2);
  expect(guard.site.requestedPaths).toEqual(["/results"]);
});

test("open loads a new document past a Navigation API router", async ({ guard }) => {
  await guard.open("/reel/1", { router: "navigation-api" });
  await guard.sendCommand("open", "/reel/2");
  await guard.waitForLastMessage("ready", "/reel/2");
  expect(await guard.getDocumentCount()).toBe(2);
});

test("open replaces a veiled history entry", async ({ guard, page }) => {
  await guard.open("/results");
  await page.click("#feed-button");
  await guard.sendCommand("open", "/watch?v=1");
  await guard.waitForLastMessage("ready", "/watch?v=1");
  await page.goBack();
  await expect(page).toHaveURL(guard.getUrl("/results"));
});
