import { test as baseTest } from "@playwright/test";

import { defineWaysInTests } from "./support/waysIn";

// Each run has its own origin, so one page can serve all the tests of a worker.
const test = baseTest.extend({
  driver: [
    async ({ browser }, provide) => {
      const page = await browser.newPage();
      await provide(page);
      await page.close();
    },
    { scope: "worker" },
  ],
});

test.describe("with the Navigation API", () => defineWaysInTests(test, { hasNavigationApi: true }));

test.describe("without the Navigation API", () =>
  defineWaysInTests(test, { hasNavigationApi: false }));
