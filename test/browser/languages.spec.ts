import { buildReminder } from "../support/records";
import { expect, test } from "./support/fixtures";

test.use({ locale: "ko-KR" });

test("the app follows the device language until another is chosen", async ({ app, page }) => {
  await app.launch({ reminders: [buildReminder()], device: { notificationPermission: "granted" } });
  await app.openTab("설정");
  await app.tapRow("언어");
  await app.getControl("radio", "Deutsch").click();
  await app.tapButton("Zurück");

  await page.getByRole("tab").nth(2).click();
  await expect(app.getRow("button", "Evening")).toContainText("Heute, 18:00");
  await page.getByRole("tab").first().click();
  await expect(page.getByTestId("today-card").getByRole("img")).toHaveText("MDMDFSS");
  await expect.poll(app.getScheduledNotifications).toMatchObject([{ channelName: "Erinnerungen" }]);
});
