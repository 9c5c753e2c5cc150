import { FEED_NOTICE } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

test("a query with symbols, quotes, emoji and Korean arrives intact and is not stored", async ({
  app,
}) => {
  const query = `rye & spelt #1 "best" 100% <b> 🍞 사워도우`;
  await app.launch();
  await app.startSearch("YouTube", query);

  await expect(app.getSiteElements("query")).toHaveText(query);
  await app.tapButton("End");
  expect(await app.dumpStorage()).not.toMatch(/spelt|youtube\.com/);
});

test("a new query from the top bar keeps the countdown", async ({ app, page }) => {
  await app.launch();
  await app.startSearch("Reddit");
  await app.skipMinutes(4);

  await app.tapRow("sourdough");
  await app.submitQuery("r/breadclub");

  await app.expectSitePage("community");
  await expect(page.getByRole("timer")).toHaveAccessibleName("6 minutes left");
});

test("@name opens that account", async ({ app }) => {
  await app.launch();
  await app.submitSearch("Instagram", " ＠sample.account ");

  await app.expectSitePage("profile");
  expect(app.site.url()).toBe("https://www.instagram.com/sample.account/");
});

test("a blank query is refused unless the platform has a safe empty page", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.tapButton("YouTube");
  await app.tapButton("Search YouTube");
  await expect(page.getByRole("alert")).toHaveText(
    "Type what you are looking for, or paste a link.",
  );

  await app.tapButton("Not now");
  await app.tapButton("Instagram");
  await app.tapButton("Find people");
  await app.expectSitePage("search");
  await expect(app.site.locator('main a[href*="/p/"]').filter({ visible: true })).toHaveCount(0);
});

test("the sheet says why it cannot open a pasted link", async ({ app, page }) => {
  await app.launch();
  await app.tapButton("Instagram");
  for (const [link, expectedMessage] of [
    ["instagram.com/explore/", FEED_NOTICE],
    ["https://www.instagram.com/direct/inbox/", "This page belongs to Messages"],
    ["https://example.com/", "This link leads to example.com, which Errand doesn't open."],
    ["a".repeat(2001), "Use 2000 characters or fewer."],
  ]) {
    await app.submitQuery(link);
    await expect(page.getByRole("alert")).toHaveText(expectedMessage);
  }
  expect(app.host.requestLog).toEqual([]);
});

test("another platform's Short in share text can be watched there as a normal video", async ({
  app,
}) => {
  await app.launch();
  await app.submitSearch("Instagram", "Look at this! youtube.com/shorts/aB3dE5fG7hI?si=Xy12 ");
  await app.tapButton("Continue to YouTube");
  await app.tapButton("Watch only this one");
  await app.tapButton("Open link");

  await app.expectSitePage("item");
  expect(app.site.url()).toBe("https://m.youtube.com/watch?v=aB3dE5fG7hI");
});

test("a search that survives a kill asks for its query and keeps its time", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.startSearch("YouTube");
  await app.skipMinutes(3.5);
  await app.restart();

  await expect(page.getByRole("timer")).toHaveAccessibleName("7 minutes left");
  await app.tapButton("Search again");
  await app.submitQuery("rye");
  await app.expectSitePage("results");
});

test("a question that quotes an outside link can still be searched", async ({ app }) => {
  await app.launch();
  await app.submitSearch("Reddit", "is https://example.com legit");
  await app.tapButton("Search for this text");

  await app.expectSitePage("results");
  await expect(app.getSiteElements("query")).toHaveText("is https://example.com legit");
});
