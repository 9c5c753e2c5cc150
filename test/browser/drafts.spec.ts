import { buildBlockSelection, buildDraft, buildReminder } from "../support/records";
import { expect, test } from "./support/fixtures";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function writeDraft(app, text) {
  await app.openTab("Drafts");
  await app.tapButton("New draft");
  await app.getField("Caption").fill(text);
}

async function openDraft(app) {
  await app.openTab("Drafts");
  await app.tapRow("Instagram");
}

test("5,000 emoji and Chinese characters survive a kill mid-edit", async ({ app }) => {
  const text = "👩‍👩‍👧‍👦面".repeat(2500);
  await app.launch();
  await writeDraft(app, text);
  await expect(app.getText("5,000 / 5,000")).toBeVisible();

  await app.restart();
  await openDraft(app);
  await expect(app.getField("Caption")).toHaveValue(text);
});

test("5,001 characters and whitespace are refused with the text kept", async ({ app, page }) => {
  await app.launch();
  await writeDraft(app, "");
  for (const [text, expectedMessage] of [
    [" \n\u3000", "Write something before saving."],
    ["a".repeat(5001), "Too long to save. Remove 1 character."],
  ]) {
    await app.getField("Caption").fill(text);
    await app.tapButton("Save");
    await expect(page.getByRole("alert")).toHaveText(expectedMessage);
    await expect(app.getField("Caption")).toHaveValue(text);
  }

  await app.pressBack();
  await app.expectHeading("Discard your changes?");
});

test("discarding an edit restores the saved text", async ({ app }) => {
  await app.launch({ drafts: [buildDraft({ text: "Original" })] });
  await openDraft(app);
  await app.getField("Caption").fill("Changed");
  await app.tapButton("Cancel");
  await app.tapButton("Discard");

  await expect(app.getRow("button", "Instagram")).toContainText("Original");
});

test("a full store is reported, and Retry saves the draft", async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => {
    let filler = "";
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem("filler", filler + "x".repeat(size));
        filler += "x".repeat(size);
      } catch {
        // Over the quota: try half as much.
      }
    }
  });
  await writeDraft(app, "Do not lose this");
  await expect(page.getByRole("alert")).toContainText("Couldn't save your latest changes.");

  await page.evaluate(() => localStorage.removeItem("filler"));
  await app.tapButton("Retry");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await app.restart();
  await openDraft(app);
  await expect(app.getField("Caption")).toHaveValue("Do not lose this");
});

test("Open official app copies, then tries the deep link, then the store page", async ({
  app,
  page,
}) => {
  await app.launch({ drafts: [buildDraft({ text: "Crackly crust" })] });
  await openDraft(app);
  await app.tapButton("Open official app");
  await expect.poll(app.getOpenedLinks).toEqual(["instagram://app"]);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("Crackly crust");

  await app.setDevice({ hasOfficialApps: false, openedLinks: [] });
  await app.tapButton("Open official app");
  await expect
    .poll(app.getOpenedLinks)
    .toEqual(["https://play.google.com/store/apps/details?id=com.instagram.android"]);
});

test("Open official app can pause blocking for 15 minutes", async ({ app }) => {
  await app.launch({
    drafts: [buildDraft()],
    blockSelections: [buildBlockSelection()],
    device: { blockPermission: "granted" },
  });
  await openDraft(app);
  await app.tapButton("Open official app");
  await app.tapButton("Pause 15 min and open");
  await expect.poll(app.getOpenedLinks).toEqual(["instagram://app"]);
  expect(await app.getBlockedTokens()).toEqual([]);

  await app.leaveForMinutes(15);
  expect(await app.getBlockedTokens()).toEqual(["app.instagram"]);
});

test("a draft's reminder hides its text and opens a sheet that lists it", async ({ app, page }) => {
  await app.launch();
  await writeDraft(app, "Secret recipe");
  await app.getControl("switch", "Remind me").click();
  await app.tapButton("Save");
  await expect.poll(app.getScheduledNotifications).toHaveLength(1);
  await app.skipMinutes(60);

  await expect(page.getByTestId("notification")).toHaveText(
    "Post on InstagramTime to check in on Instagram.",
  );
  await page.getByTestId("notification").click();
  await expect(page.getByTestId("purpose-sheet")).toContainText("Secret recipe");
});

test("leaving an overlong draft by Back keeps its last valid text", async ({ app }) => {
  await app.launch();
  await writeDraft(app, "Still valid");
  await app.getField("Caption").fill("a".repeat(5001));
  await app.pressBack();
  await app.tapButton("Discard");

  await expect(app.getRow("button", "Instagram")).toContainText("Still valid");
});

test("a reminder's sheet returns to its draft's open editor", async ({ app, page }) => {
  const draft = buildDraft();
  await app.launch({
    drafts: [draft],
    reminders: [buildReminder({ time: "12:05", draftId: draft.id })],
    device: { notificationPermission: "granted" },
  });
  await openDraft(app);
  await app.getField("Caption").fill("Edited meanwhile");
  await app.skipMinutes(5);
  await page.getByTestId("notification").click();
  await app.tapRow("Instagram");
  await app.tapButton("Save");

  await app.expectHeading("Drafts");
});
