import { test as baseTest } from "./support/fixtures";
import { defineWaysInTests } from "./support/waysIn";

const test = baseTest.extend({ driver: ({ page }, provide) => provide(page) });

test.describe("with the Navigation API", () => defineWaysInTests(test, { hasNavigationApi: true }));

test.describe("without the Navigation API", () =>
  defineWaysInTests(test, { hasNavigationApi: false }));
