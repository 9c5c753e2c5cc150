import { expect } from "@playwright/test";

import { test } from "./support/fixtures";

/** Runs in the page. Counts scheduled callbacks, so that no interval is too long to be noticed. */
function countScheduledCallbacks() {
  window.scheduledCount = 0;
  for (const name of [
    "setTimeout",
    "setInterval",
    "requestAnimationFrame",
    "requestIdleCallback",
  ]) {
    const schedule = window[name];
    window[name] = (...args) => {
      window.scheduledCount++;
      return schedule(...args);
    };
  }
}

for (const hasNavigationApi of [true, false]) {
  test(`schedules no timer or frame callback, Navigation API ${hasNavigationApi}`, async ({
    guard,
    page,
  }) => {
    const targets = [".shelf", { selector: ".shelf", shadowHost: "search-box" }];
    await guard.open("/reel/1", { isGuarded: false, hasNavigationApi, targets });
    await page.evaluate(countScheduledCallbacks);
    await guard.inject();
    await page.evaluate(`history.pushState(null, "", "/results")`);
    await guard.sendCommand("suspend");
    await page.evaluate(`history.pushState(null, "", "/feed"); site.renderFeed()`);
    await guard.waitForLastMessage("blocked", "/feed");
    expect(await page.evaluate("scheduledCount")).toBe(0);
  });
}

test("a finished restore clears its only timer", async ({ guard, page }) => {
  await guard.open("/results");
  await page.click("#feed-button");
  await page.evaluate(countScheduledCallbacks);
  await page.evaluate(() => {
    const { clearInterval } = window;
    window.clearInterval = (timer) => {
      window.scheduledCount--;
      clearInterval(timer);
    };
  });
  await guard.sendCommand("restore", "/results");
  await guard.waitForLastMessage("ready", "/results");
  expect(await page.evaluate("scheduledCount")).toBe(0);
});
