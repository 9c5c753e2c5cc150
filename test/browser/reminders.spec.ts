import { buildReminder } from "../support/records";
import { expect, test } from "./support/fixtures";

const GRANTED = { notificationPermission: "granted" };

test("a one-off in the past is refused", async ({ app, page }) => {
  await app.launch();
  await app.openTab("Reminders");
  await app.tapButton("New reminder");
  await app.getField("Title").fill("Too late");
  await app.getField("Date").fill("2027-01-07");
  await app.tapButton("Save");

  await expect(page.getByRole("alert")).toHaveText("That time has passed. Choose a later one.");
});

test("a reminder's switch cancels its notifications", async ({ app }) => {
  await app.launch({
    reminders: [buildReminder({ date: null, repeatDays: [1, 3] })],
    device: GRANTED,
  });
  await app.openTab("Reminders");
  await expect(app.getRow("button", "Evening")).toContainText(/Instagram · Mon, Jan 11, 6:00\sPM/);
  await expect.poll(app.getScheduledNotifications).toHaveLength(1);

  await app.getControl("switch", "Evening check-in").click();
  await expect.poll(app.getScheduledNotifications).toEqual([]);
});

test("a reminder for a disabled platform offers Enable", async ({ app, page }) => {
  await app.launch({
    platformPrefs: [],
    reminders: [buildReminder({ time: "12:05" })],
    device: GRANTED,
  });
  await expect.poll(app.getScheduledNotifications).toHaveLength(1);
  await app.skipMinutes(5);
  await page.getByTestId("notification").click();
  await app.tapButton("Enable");

  await app.expectHeading("What do you need on Instagram?");
});
