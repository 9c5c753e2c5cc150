import { test as baseTest } from "@playwright/test";

import { defineWaysInTests } from "../guard/support/waysIn";
import { runWithWebKit } from "./webKitDriver";

const test = baseTest.extend({
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  // eslint-disable-next-line no-empty-pattern
  driver: [({}, provide) => runWithWebKit(provide), { scope: "worker" }],
});

defineWaysInTests(test, { hasNavigationApi: false });
