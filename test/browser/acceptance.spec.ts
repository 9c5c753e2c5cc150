import { buildRoutine, buildUsage } from "../support/records";
import { FEED_NOTICE } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

test("acceptance 1: onboarding ends on Home with only the chosen platform", async ({
  app,
  page,
}) => {
  await app.install();
  for (const title of ["Go in for one thing", "Never land in a feed", "Come back out"]) {
    await app.expectHeading(title);
    await app.tapButton("Continue");
  }
  await expect(app.getControl("radio", "Device language")).toBeChecked();
  await app.tapButton("Continue");
  await app.getControl("checkbox", "Instagram").click();
  await app.tapButton("Continue");
  await app.tapButton("Finish");

  await expect(page.getByTestId("home").getByRole("button")).toHaveText(["Instagram"]);
  await app.openTab("Drafts");
  await app.expectHeading("No drafts yet");
  await app.openTab("Reminders");
  await app.expectHeading("No reminders yet");
});

test("acceptance 2: Messages opens the Paywall for a free user, and no web view", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.choosePurpose("Instagram", "Messages");

  await app.expectHeading("Errand Pro");
  await expect(app.getControl("button", "Buy")).toBeVisible();
  await expect(page.getByTestId("web-surface")).toHaveCount(0);
  expect(app.host.requestLog).toEqual([]);
});

test("acceptance 3: the timer expires, and Extend works once", async ({ app }) => {
  await app.launch();
  await app.startTimedBrowsing(1);
  await app.skipMinutes(1);
  await app.expectHeading("Time's up");

  await app.tapButton("Extend 5 min");
  await app.expectSitePage("following");
  await app.skipMinutes(5);

  await app.expectHeading("Time's up");
  await expect(app.getRow("button", "Extend")).toHaveCount(0);
});

test("acceptance 4: a used-up daily limit disables Timed browsing but not Search", async ({
  app,
}) => {
  await app.launch({ usage: [buildUsage(5)] });
  await app.openTab("Limits");
  await app.tapRow("Daily limit");
  await app.getField("Minutes").fill("5");
  await app.tapButton("Save");
  await app.openTab("Home");
  await app.tapButton("Instagram");

  await expect(app.getRow("radio", "Timed browsing")).toBeDisabled();
  await expect(app.getRow("radio", "Timed browsing")).toContainText("Daily limit reached");
  await app.submitQuery("rye");
  await app.expectSitePage("results");
});

test("acceptance 5: a Shorts link is cancelled and shows the feed notice", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.startSearch("YouTube");
  const resultsUrl = app.site.url();
  await expect(app.getSiteElements("short")).not.toHaveCount(0);
  await expect(app.getVisibleSiteElements("short")).toHaveCount(0);

  // Tapped through the app's own surface, as a user would.
  const { x, y, height } = await app
    .getSiteElements("short-link")
    .first()
    .evaluate((link) => link.getClientRects()[0].toJSON());
  await page.getByTestId("web-surface").click({ position: { x: x + 4, y: y + height / 2 } });

  await app.expectHeading(FEED_NOTICE);
  expect(app.site.url()).toBe(resultsUrl);
});

test("acceptance 6: a draft persists across restarts until it is deleted", async ({ app }) => {
  async function reopenDrafts() {
    await app.restart();
    await app.openTab("Drafts");
  }
  await app.launch();
  await app.openTab("Drafts");
  await app.tapButton("New draft");
  await app.getField("Caption").fill("First loaf");
  await app.tapButton("Save");

  await reopenDrafts();
  await app.getText("First loaf").click();
  await app.getField("Caption").fill("Second loaf");
  await app.tapButton("Save");

  await reopenDrafts();
  await app.getText("Second loaf").click();
  await app.tapButton("Delete draft");
  await app.tapButton("Delete");
  await app.expectHeading("No drafts yet");

  await reopenDrafts();
  await app.expectHeading("No drafts yet");
});

test("acceptance 7: a reminder fires, and tapping it opens the Purpose Sheet", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab("Reminders");
  await app.tapButton("New reminder");
  await app.getField("Title").fill("Check the bread club");
  await app.getControl("radio", "Reddit").click();
  await app.getField("Time").fill("12:02");
  await app.tapButton("Save");
  await expect.poll(app.getScheduledNotifications).toHaveLength(1);
  await expect(page.getByTestId("notification")).toBeHidden();

  await app.skipMinutes(2);
  await page.getByTestId("notification").click();

  await app.expectHeading("What do you need on Reddit?");
});

test("acceptance 8: Reminders offers the system settings when permission is denied", async ({
  app,
}) => {
  await app.launch({ device: { notificationPermission: "denied" } });
  await app.openTab("Reminders");
  await app.tapButton("Open system settings");

  await expect.poll(app.getOpenedLinks).toEqual(["(system settings)"]);
});

test("acceptance 9: a sleep routine leaves no routes and is named", async ({ app, page }) => {
  await app.launch({ routines: [buildRoutine({ name: "Siesta", enabled: false })] });
  await app.openTab("Limits");
  await app.getControl("switch", "Siesta").click();
  await app.openTab("Home");
  await app.tapButton("Instagram");

  const sheet = page.getByTestId("purpose-sheet");
  await expect(sheet).toContainText("Routine on: Siesta");
  await expect(sheet.getByRole("radio")).toHaveCount(0);
  await expect(sheet.getByRole("button")).toHaveText(["Not now"]);
});

test("acceptance 10: two profiles keep separate logins", async ({ app, page }) => {
  async function searchAs(profileName) {
    await app.openTab("Home");
    await app.tapButton("Reddit");
    await app.getControl("radio", profileName).click();
    await app.submitQuery("rye");
    await app.expectSitePage("results");
  }
  async function readLoginAndEnd() {
    const login = {
      isNameShown: await app.getSiteElements("account-name").isVisible(),
      hasCookie: (await app.site.context().cookies()).length > 0,
      hasStorage: await app.site.evaluate(() => localStorage.length > 0),
    };
    await app.tapButton("End");
    return Object.values(login);
  }
  async function openProfiles() {
    await app.openTab("Settings");
    await app.tapRow("Platforms");
    await app.tapRow("Reddit");
  }
  await app.launch();
  await openProfiles();
  await app.tapRow("Add profile");
  await app.getField("Name").fill("Work");
  await app.tapButton("Save");
  await app.restart();

  await searchAs("Main");
  await app.tapSiteElement("sign-in-link");
  await app.submitSignIn();
  await app.expectSitePage("results");
  await app.site.waitForLoadState();
  expect(await readLoginAndEnd()).toEqual([true, true, true]);

  await searchAs("Work");
  expect(await readLoginAndEnd()).toEqual([false, false, false]);

  await openProfiles();
  await page.getByRole("group", { name: "Work" }).getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(app.getText("Signed out.")).toBeVisible();
  await app.restart();
  await searchAs("Main");
  expect(await readLoginAndEnd()).toEqual([true, true, true]);
});

test("acceptance 11: offline, a session shows the error and Drafts still works", async ({
  app,
}) => {
  await app.launch({ device: { isOffline: true } });
  await app.submitSearch("YouTube", "rye");
  await app.expectHeading("Couldn't load. Check your connection");
  await expect(app.getControl("button", "Retry")).toBeVisible();

  await app.tapButton("End");
  await app.openTab("Drafts");
  await app.tapButton("New draft");
  await app.getField("Caption").fill("Written offline");
  await app.tapButton("Save");
  await expect(app.getRow("button", "Instagram")).toContainText("Written offline");
});

test("acceptance 12: Restore unlocks the Pro routes", async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => phone.addPurchase(false));
  await app.choosePurpose("Reddit", "Messages");
  await app.tapButton("Restore purchases");

  await app.tapButton("Open Messages");
  await app.submitSignIn();
  await app.expectSitePage("inbox");
});
