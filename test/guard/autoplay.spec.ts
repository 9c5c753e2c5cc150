import { expect } from "@playwright/test";

import { test, waitUntil } from "./support/fixtures";

const body = `<video src="/media/0.1" muted></video>
  <a href="/watch?v=next">Next</a><button>Like</button>`;
const PUSH_NEXT = `history.pushState(null, "", "/watch?v=next")`;
const LOAD_NEXT = `location.assign("/watch?v=next")`;

function playToEnd(page) {
  return page
    .locator("video")
    .evaluate((video) => new Promise((onended) => Object.assign(video, { onended }).play()));
}

async function expectReloadWithoutNotice(guard, path) {
  await waitUntil(async () => expect(await guard.getDocumentCount()).toBe(2));
  const ready = { type: "ready", url: guard.getUrl(path) };
  expect(await guard.getMessages("ready")).toMatchObject([ready, ready]);
  expect(await guard.getMessages("blocked")).toEqual([]);
}

for (const [name, script, hasNavigationApi] of [
  ["pushState", PUSH_NEXT, true],
  ["a full load that it cannot cancel", LOAD_NEXT, false],
]) {
  test(`undoes an auto-advance by ${name}`, async ({ guard, page }) => {
    await guard.open("/watch?v=first", { body, hasNavigationApi });
    await playToEnd(page);
    await page.evaluate(script);
    await expectReloadWithoutNotice(guard, "/watch?v=first");
  });
}

test("cancels an auto-advance by a full load through the Navigation API", async ({
  guard,
  page,
}) => {
  await guard.open("/watch?v=first", { body });
  await playToEnd(page);
  await page.evaluate(
    `new Promise((resolve) => { navigation.onnavigateerror = resolve; ${LOAD_NEXT} })`,
  );
  expect(guard.site.requestedPaths).not.toContain("/watch?v=next");
  expect(await guard.getMessages("blocked")).toEqual([]);
});

test("undoes an auto-advance between single items with no notice", async ({ guard, page }) => {
  await guard.open("/reel/1", { body });
  await playToEnd(page);
  await page.evaluate(`history.replaceState(null, "", "/reel/2")`);
  await expectReloadWithoutNotice(guard, "/reel/1");
});

test("scrolling during the countdown does not permit an auto-advance", async ({ guard, page }) => {
  await guard.open("/watch?v=first", { body });
  await playToEnd(page);
  await guard.swipeUp();
  await page.evaluate(PUSH_NEXT);
  await expectReloadWithoutNotice(guard, "/watch?v=first");
});

test("an overlay's fragment does not permit an auto-advance", async ({ guard, page }) => {
  await guard.open("/watch?v=first", { body });
  await playToEnd(page);
  await page.evaluate(`history.pushState(null, "", "#sheet"); ${PUSH_NEXT}`);
  await waitUntil(async () => expect(await guard.getDocumentCount()).toBe(2));
  await expect(page).toHaveURL(guard.getUrl("/watch?v=first#sheet"));
});

test("a list can change its page number after a preview ends", async ({ guard, page }) => {
  await guard.open("/results?page=1", { body });
  await playToEnd(page);
  await page.evaluate(`history.replaceState(null, "", "/results?page=2")`);
  await guard.waitForLastMessage("ready", "/results?page=2");
});

test("the finished video replays only after a tap", async ({ guard, page }) => {
  await guard.open("/watch?v=first", { body });
  await playToEnd(page);
  await page.evaluate(PUSH_NEXT);
  await expectReloadWithoutNotice(guard, "/watch?v=first");
  expect(await guard.tryPlay("video")).toBe(false);
  await page.tap("video");
  await playToEnd(page);
});

test("a tapped link to the next video works", async ({ guard, page }) => {
  await guard.open("/watch?v=first", { body, hasNavigationApi: false });
  await playToEnd(page);
  await page.tap("a");
  await guard.waitForLastMessage("ready", "/watch?v=next");
  await playToEnd(page);
});

test("a tapped button that routes to the next video works", async ({ guard, page }) => {
  await guard.open("/watch?v=first", { body });
  await page.evaluate(`addEventListener("click", () => ${PUSH_NEXT})`);
  await playToEnd(page);
  await page.tap("button");
  await guard.waitForLastMessage("ready", "/watch?v=next");
});

test("the video plays after an ad ends and the site adjusts its URL", async ({ guard, page }) => {
  await guard.open("/watch?v=first&t=0", { body });
  await playToEnd(page);
  await page.locator("video").evaluate((video) => {
    video.src = "/media/60";
    history.replaceState(null, "", "/watch?v=first&t=5&source=search");
  });
  expect(await guard.tryPlay("video")).toBe(true);
  await guard.waitForLastMessage("ready", "/watch?v=first&t=5&source=search");
});

for (const hasNavigationApi of [true, false]) {
  test(`Back works after a video ends, Navigation API ${hasNavigationApi}`, async ({
    guard,
    page,
  }) => {
    await guard.open("/watch?v=first", { body, hasNavigationApi });
    await page.evaluate(PUSH_NEXT);
    await playToEnd(page);
    await page.goBack();
    await guard.waitForLastMessage("ready", "/watch?v=first");
  });
}

test("the app can open another video after one ends", async ({ guard, page }) => {
  await guard.open("/watch?v=first", { body });
  await playToEnd(page);
  await guard.sendCommand("open", "/watch?v=next");
  await guard.waitForLastMessage("ready", "/watch?v=next");
});

test("a sign-in step can follow a background video that ended", async ({ guard, page }) => {
  await guard.open("/login?step=password", { body });
  await playToEnd(page);
  await page.evaluate(`history.pushState(null, "", "/login?step=code")`);
  await guard.waitForLastMessage("ready", "/login?step=code");
});
