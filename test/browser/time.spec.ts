import { buildRoutine, buildUsage } from "../support/records";
import { expect, test } from "./support/fixtures";

test("a duration outside 1 to 120 gets a message and starts nothing", async ({ app, page }) => {
  await app.launch();
  await app.choosePurpose("Instagram", "Timed browsing");
  for (const duration of ["", "0", "121", "1.5"]) {
    await app.getField("Minutes").fill(duration);
    await app.tapButton("Start browsing");
    await expect(page.getByRole("alert")).toHaveText("Enter a whole number from 1 to 120.");
  }
  expect(app.host.requestLog).toEqual([]);
});

test("the daily limit refuses bad input and reads full-width digits", async ({ app, page }) => {
  await app.launch();
  await app.openTab("Limits");
  await app.tapRow("Daily limit");
  for (const limit of ["-1", "601", "lots"]) {
    await app.getField("Minutes").fill(limit);
    await app.tapButton("Save");
    await expect(page.getByRole("alert")).toHaveText("Enter a whole number from 0 to 600.");
  }

  await app.getField("Minutes").fill(" ３０ ");
  await app.tapButton("Save");
  await expect(app.getRow("button", "Daily limit")).toContainText("30 min");
});

test("the default session length sets the countdown of a search", async ({ app, page }) => {
  await app.launch();
  await app.openTab("Limits");
  await app.tapRow("Default session length");
  await app.getField("Minutes").fill("3");
  await app.tapButton("Save");
  await app.openTab("Home");
  await app.submitSearch("YouTube", "rye");

  await expect(page.getByRole("timer")).toHaveAccessibleName("3 minutes left");
});

test("the daily limit caps Extend, and Home reports the time", async ({ app, page }) => {
  await app.launch({ settings: { dailyLimitMin: 10 }, usage: [buildUsage(5)] });
  await app.startTimedBrowsing(2);
  await app.skipMinutes(2);
  await expect(app.getControl("button", "Extend 3 min")).toBeVisible();

  await app.tapButton("End");
  await expect(page.getByTestId("today-card")).toContainText("7min used3min left");
  await expect(app.getText("2 min on Instagram. 3 min left today.")).toBeVisible();
});

test("Time's up comes after a warning, silences the page and keeps typed text", async ({ app }) => {
  await app.launch();
  await app.submitSearch("YouTube", "youtube.com/watch?v=aB3dE5fG7hI");
  await app.expectSitePage("item");
  const video = app.site.locator("video").first();
  await app.getSiteElements("reply").fill("Half a comment");
  await video.evaluate((element) => element.play());

  await app.skipMinutes(9);
  await expect(app.getText("Last minute")).toBeVisible();
  await app.skipMinutes(1);
  await app.expectHeading("Time's up");
  await expect(video).toHaveJSProperty("paused", true);
  await expect(video.evaluate((element) => element.play())).rejects.toThrow();

  await app.tapButton("Extend 5 min");
  await app.expectSitePage("item");
  await expect(app.getSiteElements("reply")).toHaveValue("Half a comment");
});

test("time away is not charged, and more than ten minutes ends the session", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.startTimedBrowsing(10);
  await app.skipMinutes(2);

  await app.leaveForMinutes(8);
  await expect(page.getByRole("timer")).toHaveAccessibleName("8 minutes left");

  await app.leaveForMinutes(11);
  await expect(app.getText("2 min on Instagram.")).toBeVisible();
});

test("an open sheet follows midnight", async ({ app }) => {
  await app.launch({ settings: { dailyLimitMin: 5 }, usage: [buildUsage(5)] });
  await app.tapButton("Instagram");
  await expect(app.getRow("radio", "Timed browsing")).toBeDisabled();

  await app.skipMinutes(12 * 60);
  await expect(app.getRow("radio", "Timed browsing")).toBeEnabled();
});

test("an open sheet follows overlapping routines", async ({ app, page }) => {
  const work = buildRoutine({
    name: "Work",
    start: "11:30",
    end: "17:00",
    allowedRoutes: ["search"],
  });
  await app.launch({ routines: [buildRoutine(), work] });
  await app.tapButton("Instagram");
  const sheet = page.getByTestId("purpose-sheet");
  await expect(sheet).toContainText("Routine on: Nap, Work");
  await expect(sheet).toContainText(
    /Some purposes return: Today, 2:00\sPM\sThe rest return: Today, 5:00\sPM/,
  );

  await app.skipMinutes(2 * 60);
  await expect(sheet.getByRole("radio")).toHaveText([/^Search/]);
});

test("a routine that starts mid-session expires it with no Extend", async ({ app, page }) => {
  await app.launch({ routines: [buildRoutine({ start: "12:03" })] });
  await app.startTimedBrowsing(30);
  await app.skipMinutes(3);
  await expect(app.getText("Last minute: Nap")).toBeVisible();

  await app.skipMinutes(1);
  await expect(page.getByTestId("session-cover")).toContainText("Routine on: Nap");
  await expect(app.getRow("button", "Extend")).toHaveCount(0);
});

test("the routine editor refuses an incomplete routine, then saves and deletes one", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab("Limits");
  await app.tapButton("Add routine");
  await app.getControl("radio", "Sleep").click();
  await app.getField("Ends").fill("23:00");
  await app.tapButton("Save");
  await expect(page.getByRole("alert")).toHaveText([
    "Enter a name.",
    "The start and the end must differ.",
  ]);

  await app.getField("Name").fill("Bedtime");
  await app.getField("Ends").fill("06:30");
  await app.tapButton("Save");
  await expect(app.getRow("button", "Bedtime")).toContainText(/11:00\sPM – 6:30\sAM/);

  await app.tapRow("Bedtime");
  await app.tapButton("Delete routine");
  await app.tapButton("Delete");
  await expect(app.getControl("button", "Add routine")).toBeVisible();
  await expect(app.getRow("button", "Bedtime")).toHaveCount(0);
});
