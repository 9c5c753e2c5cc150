import { source as axeSource } from "axe-core";

import { expect, test } from "./support/fixtures";
import { createTranslator, SCREEN_FLOWS } from "./support/screenFlows";

// Without fades, colours and positions are final as soon as a screen is there.
test.use({ reducedMotion: "reduce" });

async function findAxeFaults(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeSource);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ["violations"] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function findSmallTargets(page) {
  return page
    .locator("[role=button], [role=radio], [role=checkbox], [role=tab], input")
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) =>
            control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 48,
        )
        .map((control) => control.ariaLabel ?? control.textContent),
    );
}

/** Text that leaves the window, overflows its box, or has to break inside a word. */
function findClippedText(page) {
  return page.locator("[dir=auto]:is(div, h1, h2)").evaluateAll((elements) => {
    function isInHorizontalScroller(element) {
      if (!element) return false;
      return (
        getComputedStyle(element).overflowX === "auto" ||
        isInHorizontalScroller(element.parentElement)
      );
    }
    function hasBrokenWord({ firstChild: node }) {
      return [...(node?.data ?? "").matchAll(/\p{L}+/gu)].some(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1;
      });
    }
    function isClipped(element) {
      const { left, right } = element.getBoundingClientRect();
      const isOutside = (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
      return isOutside || element.scrollWidth > element.clientWidth + 1 || hasBrokenWord(element);
    }
    return elements
      .filter((element) => element.checkVisibility() && isClipped(element))
      .map((element) => element.textContent);
  });
}

for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
  test(`${flowName} screens pass axe-core in light and dark, with 48-point targets`, async ({
    app,
    page,
  }) => {
    test.slow();
    await runFlow(app, createTranslator("en"), async (name) => {
      for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        // Scripts hear of the change in the next frame, and redraw in the one after it.
        await page.evaluate(
          () =>
            new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
        );
        expect.soft(await findAxeFaults(page), `${name}, ${colorScheme}`).toEqual([]);
      }
      expect.soft(await findSmallTargets(page), name).toEqual([]);
    });
  });

  test.describe(() => {
    test.use({ locale: "de-DE", viewport: { width: 320, height: 568 } });

    test(`${flowName} screens clip nothing at 320 points in German`, ({ app, page }) =>
      runFlow(app, createTranslator("de"), async (name) => {
        expect.soft(await findClippedText(page), name).toEqual([]);
      }));
  });
}
