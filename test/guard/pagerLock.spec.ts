import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { createPagerPage, TALL_POSTS_PAGE } from "./support/pagerPages";

const CHAT_PATH = "/chat/1";

const PAGING_ACTIONS = {
  swipe: (guard) => guard.swipeUp(),
  wheel: async ({ page }) => {
    await page.mouse.move(200, 600);
    await page.mouse.wheel(0, 800);
  },
  key: ({ page }) => page.keyboard.press("ArrowDown"),
  ended: async ({ page }) => {
    const video = page.locator("#slide0 video");
    await video.evaluate((media) => Object.assign(media, { src: "/media/0.1" }).play());
    await expect(video).toHaveJSProperty("ended", true);
  },
};

async function openPager(guard, path, kind, options = {}) {
  await guard.open(path, { ...createPagerPage(kind), ...options });
  expect(await guard.tryPlay("#slide0 video")).toBe(true);
}

function expectPositive(page, expression) {
  return expect.poll(() => page.evaluate(expression), { intervals: [20] }).toBeGreaterThan(0);
}

for (const kind of ["snap", "touch", "pointer"]) {
  test.describe(`a ${kind} pager`, () => {
    test("advances on every action with no guard", async ({ guard, page }) => {
      await openPager(guard, CHAT_PATH, kind, { isGuarded: false });
      for (const performAction of Object.values(PAGING_ACTIONS)) {
        await performAction(guard);
        await expectPositive(page, "slideIndex");
        await page.reload();
        await page.evaluate("waitForFrames()");
      }
    });

    for (const path of ["/reel/1", CHAT_PATH]) {
      test(`advances on no action at ${path}`, async ({ guard, page }) => {
        await openPager(guard, path, kind);
        for (const [name, performAction] of Object.entries(PAGING_ACTIONS)) {
          await performAction(guard);
          expect(await page.evaluate("waitForFrames().then(() => slideIndex)"), name).toBe(0);
        }
      });
    }

    test("stays on its slide when the site's script advances it", async ({ guard, page }) => {
      await openPager(guard, CHAT_PATH, kind);
      await page.evaluate(`slide1.dataset.watched = ""; advance()`);
      expect(await guard.getFrameCount()).toBe(0);
      expect(await page.locator("#slide0").boundingBox()).toMatchObject({ y: 0 });
      expect(await guard.tryPlay("#slide1 video")).toBe(false);
    });
  });
}

test("locks a pager whose video has not played", async ({ guard, page }) => {
  await guard.open(CHAT_PATH, createPagerPage("snap"));
  await page.evaluate(`slide1.dataset.watched = ""`);
  await guard.swipeUp();
  await expect(page.locator("#slide0")).toBeInViewport({ ratio: 0.99 });
  expect(await guard.getFrameCount()).toBe(0);
});

test("locks the slide that the viewer opened on", async ({ guard, page }) => {
  await guard.open(CHAT_PATH, createPagerPage("snap"));
  await page.evaluate("advance()");
  expect(await guard.tryPlay("#slide1 video")).toBe(true);
  await guard.swipe([200, 300], [200, 800]);
  expect(await page.locator("#slide1").boundingBox()).toMatchObject({ y: 0 });
});

test("locks again after the site re-renders its slides", async ({ guard, page }) => {
  await openPager(guard, CHAT_PATH, "snap");
  await page.evaluate("track.replaceWith(track.cloneNode(true)); waitForFrames()");
  await guard.swipeUp();
  expect(await page.evaluate("slideIndex")).toBe(0);
});

test("locks a slider that has not mounted its next slide", async ({ guard, page }) => {
  await guard.open(CHAT_PATH, createPagerPage("touch"));
  await page.evaluate("slide1.remove(); slide2.remove()");
  await guard.swipeUp();
  expect(await page.evaluate("slideIndex")).toBe(0);
});

test.describe("inside a locked pager", () => {
  test.beforeEach(({ guard }) => openPager(guard, "/reel/1", "pointer"));

  test("comments scroll", async ({ guard, page }) => {
    await guard.swipe([200, 180], [200, 20]);
    await expectPositive(page, "comments.scrollTop");
  });

  test("a horizontal swipe reaches a photo carousel", async ({ guard, page }) => {
    await guard.swipe([350, 500], [50, 510]);
    await expectPositive(page, "photoIndex");
  });

  test("a seek bar can be dragged", async ({ guard, page }) => {
    const { x, y, width, height } = await page.locator("input").boundingBox();
    await guard.swipe([x + 5, y + height / 2], [x + width + 20, y + height / 2]);
    await expect(page.locator("input")).toHaveValue("100");
  });

  test("a text field receives arrow keys", async ({ page }) => {
    const field = page.locator("textarea");
    await field.evaluate((element) => (element.onkeydown = ({ key }) => (element.title = key)));
    await field.press("ArrowUp");
    await expect(field).toHaveAttribute("title", "ArrowUp");
  });
});

test("the chat scrolls after its viewer closes", async ({ guard, page }) => {
  await openPager(guard, CHAT_PATH, "snap");
  await page.evaluate("viewer.hidden = true; waitForFrames()");
  await guard.swipeUp();
  await expectPositive(page, "chat.scrollTop");
});

test("a scroller that the next page reuses is released", async ({ guard, page }) => {
  await openPager(guard, CHAT_PATH, "snap");
  await page.evaluate("viewer.replaceChildren(...chat.children)");
  await expect(page.locator("#viewer")).toHaveCSS("overflow-y", "auto");
});

test("an ordinary list of tall videos scrolls and plays", async ({ guard, page }) => {
  await guard.open("/results", TALL_POSTS_PAGE);
  await guard.tryPlay("video >> nth=0");
  await guard.swipeUp();
  await expectPositive(page, "scrollY");
  expect(await guard.tryPlay("video >> nth=1")).toBe(true);
});

test("the followed-accounts pager advances in Timed browsing", async ({ guard, page }) => {
  await openPager(guard, "/following", "touch", { purpose: "timed" });
  await guard.swipeUp();
  await expectPositive(page, "slideIndex");
  expect(await guard.tryPlay("#slide1 video")).toBe(true);
});

test("any other pager stays locked in Timed browsing", async ({ guard, page }) => {
  await openPager(guard, "/post/1", "touch", { purpose: "timed" });
  await guard.swipeUp();
  expect(await page.evaluate("slideIndex")).toBe(0);
});
