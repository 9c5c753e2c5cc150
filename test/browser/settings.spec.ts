import { FEED_NOTICE } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

async function openSetting(app, title) {
  await app.openTab("Settings");
  await app.tapRow(title);
}

test("a platform's switch adds its tile to an empty Home", async ({ app, page }) => {
  await app.launch({ platformPrefs: [], profiles: [] });
  await app.tapButton("Add a platform");
  await app.getControl("switch", "Reddit").click();
  await app.tapButton("Back");

  await expect(page.getByTestId("home").getByRole("button")).toHaveText(["Reddit"]);
});

test("a free user's change to feed hiding leads to the Paywall", async ({ app }) => {
  await app.launch();
  await openSetting(app, "Feed hiding");
  await app.getControl("switch", "YouTube").click();
  await app.tapButton("Close");

  await expect(app.getControl("switch", "YouTube")).toBeChecked();
});

test("with hiding off, Shorts show but stay blocked", async ({ app }) => {
  await app.launch({ isPro: true });
  await openSetting(app, "Feed hiding");
  await app.getControl("switch", "YouTube").click();
  await app.restart();
  await app.startSearch("YouTube");

  await app.tapSiteElement("short");
  await app.expectHeading(FEED_NOTICE);
});

test("one hide rule can be switched off alone", async ({ app }) => {
  await app.launch({ isPro: true });
  await openSetting(app, "Feed hiding");
  await app.tapRow("YouTube");
  await app.getControl("switch", "Shorts tab").click();
  await app.restart();
  await app.startSearch("YouTube");

  await expect(app.site.locator(".pivot-shorts")).toBeVisible();
  await expect(app.getVisibleSiteElements("short")).toHaveCount(0);
});

test("the ads filter is off by default, and hides ads once on", async ({ app }) => {
  await app.launch();
  await app.startSearch("YouTube");
  await expect(app.getVisibleSiteElements("ad")).not.toHaveCount(0);
  await app.tapButton("End");

  await app.openTab("Settings");
  await app.getControl("switch", "YouTube ads filter").click();
  await app.openTab("Home");
  await app.startSearch("YouTube");
  await expect(app.getVisibleSiteElements("ad")).toHaveCount(0);
});

test("signing out clears a profile's login", async ({ app, page }) => {
  await app.launch();
  await app.startSearch("Reddit");
  await app.signIn("results");
  await app.tapButton("End");

  await openSetting(app, "Platforms");
  await app.tapRow("Reddit");
  await app.tapButton("Sign out");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(app.getText("Signed out.")).toBeVisible();
  await app.restart();

  await app.startSearch("Reddit");
  await expect(app.getSiteElements("sign-in-link")).toBeVisible();
});

test("a web view that cannot isolate refuses a second profile", async ({ app }) => {
  await app.launch({ device: { isAndroidLike: true } });
  await openSetting(app, "Platforms");
  await app.tapRow("Reddit");

  await expect(app.getRow("button", "Add profile")).toBeDisabled();
  await expect(app.getRow("button", "Add profile")).toContainText("can't keep two logins apart");
});
