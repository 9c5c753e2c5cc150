import { getRoute, PLATFORMS } from "@/platforms";

import { FEED_NOTICE } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

/** The page on which Timed browsing starts for a signed-out user. */
const TIMED_START_PAGES = {
  instagram: "following",
  youtube: "following",
  tiktok: "following",
  threads: "following",
  facebook: "menu",
  xiaohongshu: "results",
  reddit: "sign-in",
  x: "following",
  naver: "following",
  snapchat: "results",
  linkedin: "saved",
};

for (const platform of PLATFORMS) {
  test(`${platform.name}: search, open a result, try the feed and go back`, async ({ app }) => {
    const itemKind = platform.id === "tiktok" ? "single" : "item";
    await app.launch();
    await app.startSearch(platform.name);
    // Facebook's Reels shelf and suggested post have no hook that works in every language.
    await expect(app.getVisibleSiteElements("entry-point")).toHaveCount(
      platform.id === "facebook" ? 2 : 0,
    );

    await app.tapSiteElement("result");
    await app.expectSitePage(itemKind);

    await app.tapSiteElement("feed-link");
    await app.expectHeading(FEED_NOTICE);
    await app.tapButton("Back");
    await app.expectSitePage(itemKind);

    await app.pressBack();
    await app.expectSitePage("results");
    await expect(app.getSiteElements("query")).toHaveText("sourdough");
  });
}

// Pinterest bounces a signed-out user to its feed, which navigation.spec.ts covers.
test("Timed browsing starts on each platform's bounded page", async ({ app }) => {
  test.slow();
  await app.launch();
  for (const platform of PLATFORMS.filter(({ id }) => id !== "pinterest")) {
    await test.step(platform.name, async () => {
      await app.choosePurpose(platform.name, "Timed browsing");
      if (getRoute(platform, "timed").url === null) await app.getField("Start from").fill("bread");
      await app.tapButton("Start browsing");
      await app.expectSitePage(TIMED_START_PAGES[platform.id]);
      await app.tapButton("End");
    });
  }
});
