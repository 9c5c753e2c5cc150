// The other suites use mock rules. This one runs the built script with the real adapters.
import { expect } from "@playwright/test";

import { buildGuardScript, getDefaultHideRules } from "@/lib/guardScript";
import { PLATFORMS } from "@/platforms";

import { test } from "./support/fixtures";

const INSTAGRAM_ORIGIN = "https://www.instagram.com";

async function openPlatformPage(guard, { platformId, purpose = "search", url, body = "" }) {
  const platform = PLATFORMS.find(({ id }) => id === platformId);
  const hideRules = getDefaultHideRules(platform);
  await guard.addInitScript(buildGuardScript({ platform, purpose, hideRules }));
  const response = { contentType: "text/html", body: `<!doctype html>${body}` };
  await guard.page.route("**", (route) => route.fulfill(response));
  await guard.page.goto(url);
}

test.afterEach(({ page }) => page.unrouteAll());

for (const { id, signInUrl, homeUrl } of PLATFORMS) {
  test(`${id}: shows the sign-in page and veils the home feed`, async ({ guard, page }) => {
    await openPlatformPage(guard, { platformId: id, url: signInUrl });
    expect(await guard.isVeiled()).toBe(false);
    await page.goto(homeUrl);
    expect(await guard.isVeiled()).toBe(true);
  });
}

for (const [purpose, allowedPath, blockedPath] of [
  ["search", "/explore/search/", "/explore/"],
  ["timed", "/?variant=following", "/"],
]) {
  test(`instagram, ${purpose}: shows ${allowedPath} and veils ${blockedPath}`, async ({
    guard,
    page,
  }) => {
    const url = INSTAGRAM_ORIGIN + allowedPath;
    await openPlatformPage(guard, { platformId: "instagram", purpose, url });
    expect(await guard.isVeiled()).toBe(false);
    await page.evaluate((path) => history.pushState(null, "", path), blockedPath);
    expect(await guard.isVeiled()).toBe(true);
  });
}

test("instagram: an empty search shows no grid", async ({ guard, page }) => {
  await openPlatformPage(guard, {
    platformId: "instagram",
    url: `${INSTAGRAM_ORIGIN}/explore/search/`,
    body: `<main><input><a href="/p/abc/">Tile</a></main>`,
  });
  await expect(page.locator("a")).toHaveCSS("display", "none");
  await expect(page.locator("input")).toBeVisible();
});

test("youtube: results keep videos and lose Shorts, also if added late", async ({
  guard,
  page,
}) => {
  const renderCard = (href, title) =>
    `<ytm-video-with-context-renderer><a href="${href}">${title}</a></ytm-video-with-context-renderer>`;
  const shortCard = renderCard("/shorts/abc", "Short");
  await openPlatformPage(guard, {
    platformId: "youtube",
    url: "https://m.youtube.com/results?search_query=a",
    body: `<ytm-reel-shelf-renderer>Shelf</ytm-reel-shelf-renderer>
      ${shortCard}${renderCard("/watch?v=abc", "Video")}`,
  });
  await page.evaluate((html) => document.body.insertAdjacentHTML("beforeend", html), shortCard);
  expect(await page.innerText("body")).toBe("Video");
});
