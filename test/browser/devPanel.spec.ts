import { expect, test } from "./support/fixtures";

test("a narrow window shows only the styled app", async ({ app, page }) => {
  await app.install();

  await expect(app.getText("Go in for one thing")).toHaveCSS("font-size", "24px");
  await expect(page.getByRole("complementary")).toBeHidden();
});

test("a wide window shows the app at phone size beside a panel that drives it", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.launch();
  expect(await page.locator("#root").boundingBox()).toMatchObject({ width: 390, height: 844 });

  await app.startTimedBrowsing(1);
  await app.tapButton("Skip 1 min");
  await app.expectHeading("Time's up");

  await app.tapButton("Reset data");
  await app.expectHeading("Go in for one thing");
});
