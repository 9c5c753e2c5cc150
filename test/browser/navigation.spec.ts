import { FEED_NOTICE } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

for (const isAndroidLike of [false, true]) {
  test.describe(isAndroidLike ? "Android-like web view" : "iOS-like web view", () => {
    test("a sign-in that lands on Instagram's feed continues to the purpose", async ({ app }) => {
      await app.launch({ isPro: true, device: { isAndroidLike } });
      await app.startPurpose("Instagram", "Messages");
      await app.submitSignIn();

      await app.expectHeading(FEED_NOTICE);
      await expect(app.getText("Back continues to Messages.")).toBeVisible();
      await app.tapButton("Back");
      await app.expectSitePage("inbox");
    });

    test("a sign-in on Reddit returns to the route", async ({ app }) => {
      await app.launch({ device: { isAndroidLike } });
      await app.startPurpose("Reddit", "Timed browsing");
      await app.submitSignIn();

      await app.expectSitePage("saved");
    });

    test("Back from a feed that the router drew restores the results", async ({ app }) => {
      await app.launch({ device: { isAndroidLike } });
      await app.startSearch("YouTube");
      await app.tapSiteElement("feed-link");
      await app.expectHeading(FEED_NOTICE);

      await app.pressBack();
      await app.expectSitePage("results");
      await expect(app.site.locator("html")).toHaveCSS("opacity", "1");
    });
  });
}

test("a route that bounces to the feed loads twice, then offers Sign in", async ({ app }) => {
  await app.launch();
  await app.startPurpose("Pinterest", "Timed browsing");
  await app.tapButton("Back");

  await app.tapButton("Sign in");
  expect(app.host.requestLog.filter(({ url }) => url.endsWith("/me/"))).toHaveLength(2);
  await app.submitSignIn();
  await app.tapButton("Back");
  await app.expectSitePage("account");
});

test("Watch only this one plays a Short as a normal video, with the results behind it", async ({
  app,
}) => {
  await app.launch();
  await app.startSearch("YouTube");
  await app.tapSiteElement("short-link");
  await app.tapButton("Watch only this one");
  await app.expectSitePage("item");

  await app.tapButton("Previous page");
  await app.expectSitePage("results");
});

test("Back on the first page offers End", async ({ app }) => {
  await app.launch();
  await app.startSearch("YouTube");
  await app.pressBack();

  await app.expectHeading("End this session?");
  await app.tapButton("End");
  await expect(app.getText("Under a minute on YouTube.")).toBeVisible();
});

test("only an outside link that the user confirms reaches the system", async ({ app }) => {
  await app.launch();
  await app.startSearch("YouTube");
  await app.tapSiteElement("result");
  await app.expectSitePage("item");

  await app.tapSiteElement("app-link");
  await app.tapSiteElement("platform-link");
  await app.tapRow("Continue to");
  await app.tapButton("Not now");
  await app.tapButton("Back");
  await app.tapSiteElement("outside-link");
  await app.tapButton("Open in browser");

  await expect
    .poll(app.getOpenedLinks)
    .toEqual([expect.stringMatching(/^https:\/\/[\w.]*example\./)]);
});

test("a free user cannot reach the inbox from Search", async ({ app }) => {
  await app.launch();
  await app.startSearch("Instagram");
  await app.tapSiteElement("inbox-link");
  await app.expectHeading("This page belongs to Messages");

  await app.tapButton("Switch to Messages");
  await app.getRow("radio", "Messages").click();
  await app.expectHeading("Errand Pro");
  expect(app.site.url()).toContain("/explore/search/");
});

test("switching purpose replaces the open session", async ({ app, page }) => {
  await app.launch({ isPro: true });
  await app.startSearch("Reddit");
  await app.skipMinutes(4);
  await app.tapSiteElement("inbox-link");
  await app.tapButton("Switch to Messages");
  await app.tapButton("Open Messages");

  await app.expectSitePage("sign-in");
  await expect(page.getByRole("timer")).toHaveAccessibleName("10 minutes left");
});

test("a free user can reply to a post on X", async ({ app }) => {
  await app.launch();
  await app.startSearch("X");
  await app.signIn("results");
  await app.tapSiteElement("result");
  await app.expectSitePage("item");
  await app.tapSiteElement("reply");

  await app.expectSitePage("composer");
});

test("a LinkedIn notification opens its post instead of the feed", async ({ app }) => {
  await app.launch({ isPro: true });
  await app.startPurpose("LinkedIn", "Notifications");
  await app.submitSignIn();
  await app.expectSitePage("notifications");
  await app.site.locator("[href*=highlightedUpdateUrn]").first().click({ noWaitAfter: true });

  await app.expectSitePage("item");
  expect(app.site.url()).toContain("/feed/update/");
});

test("a reel in a chat plays, but the wheel brings no second one", async ({ app }) => {
  await app.launch({ isPro: true });
  await app.startPurpose("Instagram", "Messages");
  await app.submitSignIn();
  await app.tapButton("Back");
  await app.expectSitePage("inbox");
  await app.tapSiteElement("chat-link");
  await app.tapSiteElement("chat-reel");
  const video = app.site.locator("video").first();
  await expect(video).toBeInViewport({ ratio: 0.9 });

  await app.site.mouse.move(195, 400);
  await app.site.mouse.wheel(0, 900);
  await app.site.keyboard.press("PageDown");
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(1);

  await expect(video).toBeInViewport({ ratio: 0.9 });
});

test("an HTTP error page is shown, not treated as a load failure", async ({ app }) => {
  const headers = [{ name: "content-type", value: "text/html" }];
  app.overrideSite(/youtube/, () => ({
    status: 403,
    headers,
    body: '<p data-practice-page="challenge">Check',
  }));
  await app.launch();
  await app.submitSearch("YouTube", "rye");

  await app.expectSitePage("challenge");
});

test("the second tap of a double tap on a tile does not reach the sheet", async ({ app, page }) => {
  await app.launch();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.tapButton("Reddit");
  await expect(page.getByTestId("purpose-sheet")).toBeAttached();

  // Any later tap above the sheet closes it.
  await page.mouse.click(195, 4);
  await page.clock.resume();
  await app.getRow("radio", "Timed browsing").click();
  await expect(app.getControl("button", "Start browsing")).toBeVisible();
});
