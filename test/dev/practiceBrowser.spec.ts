import { expect, type Page, test } from "@playwright/test";

import { TEST_LOGIN } from "../../dev/practice/testLogin";
import { servePracticeSites, SITE_CASES } from "./practiceFixture";

// One site for each routing style.
const ROUTING_CASES = SITE_CASES.filter(({ name }) =>
  ["youtube", "reddit", "facebook", "linkedin"].includes(name),
);

const getView = (page: Page, kind: string) => page.locator(`[data-practice-page="${kind}"]`);

async function openPage(page: Page, url: string) {
  await page.addInitScript(() => sessionStorage.setItem("app_wall_dismissed", "dismissed"));
  await page.goto(url);
}

async function signIn(page: Page, password = TEST_LOGIN.password) {
  await page.getByLabel("Username").fill(TEST_LOGIN.username);
  await page.getByLabel("Password").fill(password);
  await page.keyboard.press("Enter");
}

const GESTURES = {
  key: (page: Page) => page.keyboard.press("ArrowDown"),
  wheel: async (page: Page) => {
    await page.mouse.move(200, 300);
    await page.mouse.wheel(0, 600);
  },
  swipe: async (page: Page) => {
    const session = await page.context().newCDPSession(page);
    for (const y of [550, 450, 350, 250, 150, 80]) {
      await session.send("Input.dispatchTouchEvent", {
        type: y === 550 ? "touchStart" : "touchMove",
        touchPoints: [{ x: 380, y }],
      });
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  },
};

test.use({ testIdAttribute: "data-practice", hasTouch: true });
test.beforeEach(({ page }) => servePracticeSites(page));

for (const { name, searchUrl } of ROUTING_CASES) {
  test(`${name} routes to the feed and back to the results`, async ({ page }) => {
    const query = `김치 & "rye" #1 🍞`;
    await openPage(page, searchUrl + encodeURIComponent(query));
    await page.getByTestId("feed-link").click();
    await expect(getView(page, "feed")).toBeVisible();
    await page.goBack();
    await expect(page.getByTestId("query")).toHaveJSProperty("textContent", query);
  });
}

for (const [url, landingKind] of [
  ["https://www.instagram.com/direct/inbox/", "feed"],
  ["https://www.reddit.com/chat/", "inbox"],
  ["https://m.youtube.com/feed/library", "account"],
] as const) {
  test(`signing in from ${url} lands on the ${landingKind}`, async ({ page }) => {
    await openPage(page, url);
    await signIn(page);
    await expect(getView(page, landingKind)).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem("practice_account")))
      .toBe(TEST_LOGIN.username);
  });
}

test("a wrong password starts no session", async ({ page, context }) => {
  await openPage(page, "https://www.reddit.com/login/");
  await signIn(page, "wrong");
  await expect(page.getByRole("alert")).toBeVisible();
  expect(await context.cookies()).toEqual([]);
});

for (const url of ["https://m.youtube.com/shorts/a", "https://www.tiktok.com/@a/video/1"]) {
  for (const [gestureName, performGesture] of Object.entries(GESTURES)) {
    test(`a ${gestureName} pages ${url}`, async ({ page }) => {
      await openPage(page, url);
      await expect(page.locator("video").first()).not.toHaveJSProperty("currentTime", 0);
      await performGesture(page);
      await page.waitForURL((currentUrl) => currentUrl.href !== url);
      await expect(page.locator("video").nth(1)).toHaveJSProperty("paused", false);
    });
  }
}

test("a reel in an Instagram chat pages with no URL change", async ({ page, context }) => {
  const url = "https://www.instagram.com/direct/t/1/";
  await context.addCookies([{ name: "practice_session", value: TEST_LOGIN.username, url }]);
  await openPage(page, url);
  await page.getByTestId("chat-reel").click();
  await GESTURES.key(page);
  await expect(page.locator("[data-pager]")).toHaveAttribute("data-active-slide", "1");
  expect(page.url()).toBe(url);
});

test("YouTube opens the next video when one ends", async ({ page }) => {
  await openPage(page, "https://m.youtube.com/watch?v=a");
  await page
    .locator("#movie_player")
    .evaluate((player) => player.setAttribute("data-duration", "0"));
  await expect(page).toHaveURL(/watch\?v=pv/);
});

test("Reddit's app wall locks scrolling until it is dismissed", async ({ page }) => {
  await page.goto("https://www.reddit.com/r/hiking/");
  await expect(page.locator("body")).toHaveCSS("overflow", "hidden");
  await page.getByRole("button", { name: "Stay on the web" }).click();
  await expect(page.locator("body")).toHaveCSS("overflow", "visible");
});

test("Reddit's shadow roots are attached after an in-page search", async ({ page }) => {
  await openPage(page, "https://www.reddit.com/search/");
  await page.getByRole("searchbox").fill("rye");
  await page.keyboard.press("Enter");
  await expect(page.getByTestId("query")).toHaveText("rye");
  await expect(page.locator("reddit-search-small").getByTestId("entry-point")).toBeVisible();
});

test("a comment is shown as text", async ({ page }) => {
  await openPage(page, "https://www.instagram.com/p/a/");
  await page.getByTestId("reply").fill("<b>Thanks</b>");
  await page.keyboard.press("Enter");
  await expect(page.getByText("<b>Thanks</b>")).toBeVisible();
});
