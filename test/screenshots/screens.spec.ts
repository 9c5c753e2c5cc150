// Writes a picture of every screen to dist/screenshots/, for review and for the README.
import path from "node:path";

import { test } from "../browser/support/fixtures";
import { createTranslator, SCREEN_FLOWS } from "../browser/support/screenFlows";

const locale = process.env.SCREENSHOT_LOCALE ?? "en";
const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);
/** Long enough for a fade, and for the web view's next frame. */
const SETTLE_MS = 600;

for (const colorScheme of ["light", "dark"]) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, locale, viewport: { width, height: 844 } });
    for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
      test(`capture ${flowName}`, ({ app, page }) =>
        runFlow(app, createTranslator(locale), async (name) => {
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({
            path: path.join(__dirname, `../../dist/screenshots/${name}-${colorScheme}.png`),
          });
        }));
    }
  });
}
