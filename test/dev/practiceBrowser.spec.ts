import { expect, type Page, test as base } from "@playwright/test";

import { TEST_LOGIN } from "../../dev/practice/testLogin";
import { servePracticeSites, SITE_CASES } from "./practiceFixture";

// One site for each routing style.
const ROUTING_CASES = SITE_CASES.filter(({ name }) =>
  ["youtube", "reddit", "facebook", "linkedin"].includes(name),
);

const getView = (page: Page, kind: string) => page.locator(`[data-practice-page="${kind}"]`);

function dismissAppWall(page: Page) {
  return page.getByRole("button", { name: "Stay on the web" }).click();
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

// Each worker reuses one page, which saves starting a browser context for every test.
const test = base.extend<object, { workerPage: Page }>({
  workerPage: [
    async ({ browser }, provide) => {
      const page = await browser.newPage({ viewport: { width: 390, height: 844 }, hasTouch: true });
      await servePracticeSites(page);
      await provide(page);
      await page.close();
    },
    { scope: "worker" },
  ],
  page: async ({ workerPage }, provide) => {
    await provide(workerPage);
    await workerPage.evaluate(() => {
      localStorage.clear();
      sessionStorage.clear();
    });
    await workerPage.context().clearCookies();
  },
});

test.use({ testIdAttribute: "data-practice" });

for (const { name, searchUrl } of ROUTING_CASES) {
  test(`${name} routes to the feed and back to the results`, async ({ page }) => {
    const query = `김치 & "rye" #1 🍞`;
    await page.goto(searchUrl + encodeURIComponent(query));
    if (name === "reddit") await dismissAppWall(page);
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
    await page.goto(url);
    await signIn(page);
    await expect(getView(page, landingKind)).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem("practice_account")))
      .toBe(TEST_LOGIN.username);
  });
}

test("a wrong password starts no session", async ({ page }) => {
  await page.goto("https://www.reddit.com/login/");
  await signIn(page, "wrong");
  await expect(page.getByRole("alert")).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);
});

for (const url of ["https://m.youtube.com/shorts/a", "https://www.tiktok.com/@a/video/1"]) {
  for (const [gestureName, performGesture] of Object.entries(GESTURES)) {
    test(`a ${gestureName} pages ${url}`, async ({ page }) => {
      await page.goto(url);
      await expect(page.locator("video").first()).not.toHaveJSProperty("currentTime", 0);
      await performGesture(page);
      await page.waitForURL((currentUrl) => currentUrl.href !== url);
      await expect(page.locator("video").nth(1)).toHaveJSProperty("paused", false);
    });
  }
}

test("a reel in an Instagram chat pages with no URL change", async ({ page }) => {
  const url = "https://www.instagram.com/direct/t/1/";
  await page.context().addCookies([{ name: "practice_session", value: TEST_LOGIN.username, url }]);
  await page.goto(url);
  await page.getByTestId("chat-reel").click();
  await GESTURES.key(page);
  await expect(page.locator("[data-pager]")).toHaveAttribute("data-active-slide", "1");
  expect(page.url()).toBe(url);
});

test("YouTube opens the next video when one ends", async ({ page }) => {
  await page.goto("https://m.youtube.com/watch?v=a");
  await page
    .locator("#movie_player")
    .evaluate((player) => player.setAttribute("data-duration", "0"));
  await expect(page).toHaveURL(/watch\?v=pv/);
});

test("Reddit's app wall locks scrolling until it is dismissed", async ({ page }) => {
  await page.goto("https://www.reddit.com/r/hiking/");
  await expect(page.locator("body")).toHaveCSS("overflow", "hidden");
  await dismissAppWall(page);
  await expect(page.locator("body")).toHaveCSS("overflow", "visible");
});

test("Reddit's shadow roots are attached after an in-page search", async ({ page }) => {
  await page.goto("https://www.reddit.com/search/");
  await dismissAppWall(page);
  await page.getByRole("searchbox").fill("rye");
  await page.keyboard.press("Enter");
  await expect(page.getByTestId("query")).toHaveText("rye");
  await expect(page.locator("reddit-search-small").getByTestId("entry-point")).toBeVisible();
});

test("a comment is shown as text", async ({ page }) => {
  await page.goto("https://www.instagram.com/p/a/");
  await page.getByTestId("reply").fill("<b>Thanks</b>");
  await page.keyboard.press("Enter");
  await expect(page.getByText("<b>Thanks</b>")).toBeVisible();
});
