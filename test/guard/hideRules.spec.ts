import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { renderScript } from "./support/mockSite";

const SHELF = `<div id="shelf" class="shelf" data-watched>Shorts</div>`;
const SHELF_PAGE = { body: `${SHELF}<p>Video</p>`, targets: [".shelf"] };
const SHADOW_TARGETS = [{ selector: ".shelf", shadowHost: "search-box" }];
const SHADOW_HOST = `<search-box><template shadowrootmode="open">${SHELF}</template></search-box>`;

test("an entry point paints with no guard", async ({ guard }) => {
  await guard.open("/results", { ...SHELF_PAGE, isGuarded: false });
  expect(await guard.getFrameCount()).toBeGreaterThan(0);
});

test("an entry point never paints, also if added late", async ({ guard, page }) => {
  await guard.open("/results", SHELF_PAGE);
  await page.evaluate("document.body.append(shelf.cloneNode(true))");
  expect(await guard.getFrameCount()).toBe(0);
  await expect(page.getByText("Video")).toBeVisible();
});

test("an invalid selector loses only its own rule", async ({ guard }) => {
  await guard.open("/results", { body: SHELF, targets: [":unknown(", ".shelf", "a[href"] });
  expect(await guard.getFrameCount()).toBe(0);
});

test("outranks an important page rule of higher specificity", async ({ guard }) => {
  await guard.open("/results", { ...SHELF_PAGE, css: "#shelf { display: flex !important }" });
  expect(await guard.getFrameCount()).toBe(0);
});

test("survives a page that reassigns adoptedStyleSheets", async ({ guard, page }) => {
  await guard.open("/results", SHELF_PAGE);
  await page.evaluate(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync("p { font-size: 33px }");
    document.adoptedStyleSheets = [sheet];
  });
  expect(await guard.getFrameCount()).toBe(0);
  await expect(page.locator("p")).toHaveCSS("font-size", "33px");
});

test("a repeated injection adopts a sheet that the page removed in place", async ({
  guard,
  page,
}) => {
  await guard.open("/results", SHELF_PAGE);
  await page.evaluate("document.adoptedStyleSheets.length = 0");
  await guard.inject();
  await expect(page.locator(".shelf")).toBeHidden();
});

test("a path-scoped rule follows the URL before paint", async ({ guard, page }) => {
  const targets = [{ selector: ".shelf", paths: ["/watch"] }];
  await guard.open("/results", { body: SHELF, targets, hasNavigationApi: false });
  const visibilities = await page.evaluate(() =>
    ["/watch?v=1", "/results"].map((url) => {
      history.pushState(null, "", url);
      return window.shelf.checkVisibility();
    }),
  );
  expect(visibilities).toEqual([false, true]);
});

test("hides nothing on a sign-in page", async ({ guard, page }) => {
  await guard.open("/login", { ...SHELF_PAGE, body: `<div data-feed-container>${SHELF}</div>` });
  await guard.waitForLastMessage("ready", "/login");
  await expect(page.locator(".shelf")).toBeVisible();
});

test("collapse leaves a zero-height box", async ({ guard, page }) => {
  const targets = [{ selector: ".shelf", effect: "collapse" }];
  const css = ".shelf { min-height: 50px; padding: 8px; border: solid }";
  await guard.open("/results", { body: SHELF, css, targets });
  expect(await page.locator(".shelf").boundingBox()).toMatchObject({ width: 390, height: 0 });
  expect(await guard.getFrameCount()).toBe(0);
});

test.describe("shadow roots", () => {
  test("a document rule does not reach them", async ({ guard }) => {
    await guard.open("/results", { ...SHELF_PAGE, body: SHADOW_HOST });
    expect(await guard.getFrameCount()).toBeGreaterThan(0);
  });

  test("a shadow rule applies only inside its host", async ({ guard, page }) => {
    await guard.open("/results", { body: SHELF, targets: SHADOW_TARGETS });
    await expect(page.locator(".shelf")).toBeVisible();
  });

  test("hides in a root that the parser created", async ({ guard }) => {
    await guard.open("/results", { body: SHADOW_HOST, targets: SHADOW_TARGETS });
    expect(await guard.getFrameCount()).toBe(0);
  });

  test("hides in a root that existed before a late start", async ({ guard, page }) => {
    await guard.open("/results", { body: SHADOW_HOST, targets: SHADOW_TARGETS, isGuarded: false });
    await guard.inject();
    await expect(page.locator(".shelf")).toHaveCSS("display", "none");
  });

  test("hides in a declarative root that is added late", async ({ guard, page }) => {
    await guard.open("/results", { body: "", targets: SHADOW_TARGETS });
    await page.evaluate((html) => {
      const policy = window.trustedTypes.createPolicy("site", { createHTML: (text) => text });
      document.body.setHTMLUnsafe(policy.createHTML(`<div>${html}</div>`));
    }, SHADOW_HOST);
    expect(await guard.getFrameCount()).toBe(0);
    await expect(page.locator(".shelf")).toBeAttached();
  });

  test("hides in a root that is attached late and sets its own sheets", async ({ guard, page }) => {
    const body = `<search-box></search-box><template>${SHELF}</template>`;
    await guard.open("/results", { body, targets: SHADOW_TARGETS });
    await page.locator("search-box").evaluate((host) => {
      const root = host.attachShadow({ mode: "open" });
      root.adoptedStyleSheets = [new CSSStyleSheet()];
      root.append(document.querySelector("template").content);
    });
    expect(await guard.getFrameCount()).toBe(0);
  });
});

test.describe("unlock-scroll", () => {
  const lockScript = renderScript(`document.body.className = "locked";
    document.addEventListener("touchmove", (event) => event.preventDefault(), { passive: false })`);
  const lockedPage = {
    body: `<div class="wall" role="dialog">Get the app</div><main></main>${lockScript}`,
    css: "main { height: 4000px } .locked { position: fixed; overflow: hidden; touch-action: none }",
    targets: [".wall", { selector: "body.locked", effect: "unlock-scroll" }],
  };

  test("hiding the wall alone leaves the page frozen", async ({ guard, page }) => {
    await guard.open("/results", { ...lockedPage, targets: [".wall"] });
    await guard.swipeUp();
    expect(await page.evaluate("scrollY")).toBe(0);
  });

  test("undoes both the style lock and the touch listener", async ({ guard, page }) => {
    await guard.open("/results", lockedPage);
    await guard.swipeUp();
    await expect.poll(() => page.evaluate("scrollY")).toBeGreaterThan(0);
  });

  test("keeps the touch lock of a visible dialog", async ({ guard, page }) => {
    const body = `<div role="dialog">Share</div>${lockedPage.body}`;
    await guard.open("/results", { ...lockedPage, body });
    await guard.swipeUp();
    expect(await page.evaluate("scrollY")).toBe(0);
  });
});
