import { PHONE_OS } from "@/constants/os";
import { DAY_MS } from "@/constants/time";
import { getPlatform } from "@/platforms";

import { buildDraft, buildReminder, START_TIME } from "../support/records";
import { flushPromises, launchApp } from "./support/launchApp";

const draft = buildDraft();
const FIRE_AT = START_TIME + DAY_MS;

test.each(["👩🏽‍❤️‍💋‍👨🏻", "麦", "𠮷"])("an edit to 5,000 of %s reopens whole", async (character) => {
  const text = character.repeat(5000);
  const app = await launchApp({ records: { drafts: [draft] } });
  app.drafts.saveDraft({ id: draft.id, platformId: draft.platformId, text });
  await flushPromises();
  const relaunched = await app.relaunchApp();
  expect(relaunched.getRecords().drafts[draft.id]).toEqual({
    ...draft,
    text,
    updatedAt: START_TIME,
  });
});

describe("a draft's reminder", () => {
  async function launchWithReminder() {
    const app = await launchApp({ records: { drafts: [draft] } });
    app.drafts.setReminderTime(draft, FIRE_AT);
    await flushPromises();
    return app;
  }

  test("puts none of the draft's text in the notification", async () => {
    const [notification] = (await launchWithReminder()).notifier.scheduled.values();
    expect(notification.title).toBe("Post on Instagram");
    expect(JSON.stringify(notification)).not.toContain(draft.text);
  });

  test("is moved, not duplicated, by a new time", async () => {
    const app = await launchWithReminder();
    app.drafts.setReminderTime(draft, FIRE_AT + DAY_MS);
    expect(Object.values(app.getRecords().reminders)).toHaveLength(1);
    expect(app.drafts.getReminderTime(draft.id)).toBe(FIRE_AT + DAY_MS);
  });

  test("keeps its time when a past one is refused", async () => {
    const app = await launchWithReminder();
    expect(app.drafts.setReminderTime(draft, START_TIME - DAY_MS)).toBe("past");
    expect(app.drafts.getReminderTime(draft.id)).toBe(FIRE_AT);
  });

  test("is cancelled when its time is cleared", async () => {
    const app = await launchWithReminder();
    app.drafts.setReminderTime(draft, undefined);
    await flushPromises();
    expect(app.notifier.scheduled.size).toBe(0);
  });

  test("is unlinked but stays scheduled when the draft is deleted", async () => {
    const app = await launchWithReminder();
    app.drafts.deleteDraft(draft.id);
    await flushPromises();
    expect(Object.values(app.getRecords().reminders)).toMatchObject([{ draftId: null }]);
    expect(app.notifier.scheduled.size).toBe(1);
  });
});

describe("Open official app", () => {
  const { deepLink, storeUrls } = getPlatform("instagram");

  test("opens the deep link", async () => {
    const { drafts, links } = await launchApp();
    await drafts.openOfficialApp("instagram");
    expect(links.openUrl.mock.calls).toEqual([[deepLink]]);
  });

  test("falls back to the store page", async () => {
    const { drafts, links } = await launchApp();
    links.openUrl.mockRejectedValueOnce(new Error("No handler"));
    await drafts.openOfficialApp("instagram");
    expect(links.openUrl).toHaveBeenLastCalledWith(storeUrls[PHONE_OS]);
  });
});

test.each([
  ["Post on Instagram", "Post on Threads"],
  ["Birthday post", "Birthday post"],
])("reminder %j follows its draft to Threads as %j", async (title, expectedTitle) => {
  const linkedDraft = buildDraft();
  const reminders = [buildReminder({ title, draftId: linkedDraft.id })];
  const app = await launchApp({ records: { drafts: [linkedDraft], reminders } });
  app.drafts.saveDraft({ ...linkedDraft, platformId: "threads" });
  expect(Object.values(app.getRecords().reminders)).toMatchObject([
    { platformId: "threads", title: expectedTitle, time: "18:00" },
  ]);
});
