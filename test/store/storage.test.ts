/** @jest-environment ./test/store/support/timeZoneEnvironment.js */
import AsyncStorage from "@react-native-async-storage/async-storage";

import { DAY_MS } from "@/constants/time";
import { loadStores } from "@/store";
import { loadRecords, NewerFormatError } from "@/store/storage/loadRecords";

import {
  buildDraft,
  buildProfile,
  buildReminder,
  START_DATE,
  START_TIME,
} from "../support/records";
import format1 from "./fixtures/format1.json";
import { createServices, flushPromises, launchApp } from "./support/launchApp";
import { mockStorage } from "./support/mockStorage";
import { openSession } from "./support/sessions";

// The page timeouts use `setTimeout` and would outlive their test.
beforeEach(() => jest.useFakeTimers());

const SAMPLE_ENTRIES = Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)]);
const LOADED_KEYS = Object.keys(format1).filter((key) => !key.startsWith("errand/sessions/"));
const DRAFT_KEY = LOADED_KEYS.find((key) => key.startsWith("errand/drafts/"));

const serializeDraft = (changes) =>
  JSON.stringify({ version: 1, data: { ...format1[DRAFT_KEY].data, ...changes } });

function expectSampleRecords(records, keys) {
  for (const key of keys) {
    const [, group, id] = key.split("/");
    expect(id ? records[group][id] : records[group]).toMatchObject(format1[key].data);
  }
}

describe("loading", () => {
  test("the sample of format 1 opens whole", async () => {
    mockStorage(SAMPLE_ENTRIES);
    expectSampleRecords((await loadRecords(START_TIME)).records, LOADED_KEYS);
  });

  test.each(["getAllKeys", "multiGet"])("a failed %s writes nothing", async (method) => {
    const storage = mockStorage(SAMPLE_ENTRIES);
    jest.spyOn(AsyncStorage, method).mockRejectedValueOnce(new Error("I/O error"));
    await expect(loadStores(createServices())).rejects.toThrow("I/O error");
    await flushPromises();
    expect(storage.writes).toEqual([]);
  });

  test("a newer format writes nothing, even beside a damaged record", async () => {
    const storage = mockStorage([
      ["errand/settings", "{"],
      [DRAFT_KEY, '{"version":2,"data":[]}'],
    ]);
    await expect(loadStores(createServices())).rejects.toThrow(NewerFormatError);
    await flushPromises();
    expect(storage.writes).toEqual([]);
  });

  test.each(LOADED_KEYS)("truncated JSON in %s loses no other record", async (key) => {
    mockStorage([...SAMPLE_ENTRIES, [key, JSON.stringify(format1[key]).slice(0, -9)]]);
    const { records, damagedValues } = await loadRecords(START_TIME);
    expect([...damagedValues.keys()]).toEqual([key]);
    expectSampleRecords(
      records,
      LOADED_KEYS.filter((otherKey) => otherKey !== key),
    );
  });

  test.each([
    ["an empty value", ""],
    ["null", "null"],
    ["no data", '{"version":1}'],
    ["a wrong type", serializeDraft({ text: 7 })],
    ["an unknown platform", serializeDraft({ platformId: "constructor" })],
    ["an instant beyond the range of Date", serializeDraft({ updatedAt: 1e17 })],
    ["an id that differs from its key", serializeDraft({ id: buildDraft().id })],
  ])("a record with %s is set aside and reported", async (_name, value) => {
    const app = await launchApp({ entries: [[DRAFT_KEY, value]] });
    expect(app.records.status.getState().damagedCount).toBe(1);
    expect(app.storage.entries.get(`errand/damaged/${START_TIME}/${DRAFT_KEY}`)).toBe(value);
    expect(app.storage.entries.has(DRAFT_KEY)).toBe(false);
  });

  test("a damaged record stays under its key if the copy fails", async () => {
    const storage = mockStorage([[DRAFT_KEY, "{"]]);
    storage.capacity = storage.getSize();
    await loadStores(createServices());
    expect([...storage.entries]).toEqual([[DRAFT_KEY, "{"]]);
  });

  test("unknown keys are left unchanged", async () => {
    const entries = [
      ["other/settings", "{"],
      ["errand/bookmarks/1", "{"],
    ];
    const app = await launchApp({ entries });
    expect([...app.storage.entries]).toEqual(expect.arrayContaining(entries));
  });

  test.each([
    [90 * DAY_MS, true],
    [90 * DAY_MS + 1, false],
  ])("a session record aged %d ms is kept: %s", async (ageMs, expected) => {
    const key = `errand/sessions/${START_TIME - ageMs}/1`;
    const app = await launchApp({ entries: [[key, "{}"]] });
    expect(app.storage.entries.has(key)).toBe(expected);
  });
});

describe("a failed write", () => {
  const draft = buildDraft();

  async function failDraftWrite() {
    const app = await launchApp();
    app.storage.shouldFailWrite = (key) => key.endsWith(draft.id);
    app.drafts.saveDraft(draft);
    await flushPromises();
    return app;
  }

  test("stays reported while other records are written", async () => {
    const app = await failDraftWrite();
    app.records.updateSettings({ dailyLimitMin: 30 });
    await flushPromises();
    expect(app.records.status.getState().hasSaveFailed).toBe(true);
    expect((await app.relaunchApp()).getRecords().settings.dailyLimitMin).toBe(30);
  });

  test("is retried on leaving the app", async () => {
    const app = await failDraftWrite();
    app.storage.shouldFailWrite = () => false;
    await app.setForeground(false);
    expect(app.records.status.getState().hasSaveFailed).toBe(false);
    expect((await app.relaunchApp()).getRecords().drafts[draft.id].text).toBe(draft.text);
  });

  test("is superseded by a later write of the same key", async () => {
    const app = await failDraftWrite();
    // The retry of the draft fails once more, and its removal succeeds.
    app.storage.shouldFailWrite = jest.fn().mockReturnValueOnce(true);
    app.drafts.deleteDraft(draft.id);
    await app.suspendApp();
    expect((await app.relaunchApp()).getRecords().drafts).toEqual({});
  });
});

describe("a full store", () => {
  const [draft, otherDraft] = [buildDraft(), buildDraft()];
  const longerText = `${draft.text}, with caraway`;

  async function overfillStorage() {
    const app = await launchApp({ records: { drafts: [draft, otherDraft] } });
    app.storage.capacity = app.storage.getSize();
    app.drafts.saveDraft({ ...draft, text: longerText });
    await flushPromises();
    return app;
  }

  test("is reported and keeps the stored records", async () => {
    const app = await overfillStorage();
    expect(app.records.status.getState().hasSaveFailed).toBe(true);
    expect(Object.values((await app.relaunchApp()).getRecords().drafts)).toEqual([
      draft,
      otherDraft,
    ]);
  });

  test("takes the failed write once a deletion frees space", async () => {
    const app = await overfillStorage();
    app.drafts.deleteDraft(otherDraft.id);
    await flushPromises();
    expect((await app.relaunchApp()).getRecords().drafts[draft.id].text).toBe(longerText);
  });
});

test("a burst of edits to one record is one write", async () => {
  const app = await launchApp();
  const draft = buildDraft();
  for (const text of ["R", "Ry", "Rye"]) app.drafts.saveDraft({ ...draft, text });
  await flushPromises();
  expect(app.storage.writes.filter(({ key }) => key.endsWith(draft.id))).toHaveLength(1);
});

describe("a kill after any write", () => {
  /** Runs `action`, then `checkApp` on a relaunch from the storage after each of its writes. */
  async function checkEachKill(app, action, checkApp) {
    await flushPromises();
    app.storage.writes.length = 0;
    await action();
    await flushPromises();
    expect(app.storage.writes.length).toBeGreaterThan(1);
    for (const { snapshot } of app.storage.writes) checkApp(await app.relaunchApp({ snapshot }));
  }

  test("of a session's end leaves it ended, archived and counted once", async () => {
    const app = await launchApp();
    openSession(app);
    app.clock.advanceTime(63_000);
    const endSession = () => app.sessions.endSession("user");
    await checkEachKill(app, endSession, ({ sessions, storage, getRecords }) => {
      expect(sessions.state.getState().session).toBeUndefined();
      expect(sessions.state.getState().lastEnded?.reason).not.toBe("absence");
      expect(getRecords().usage[START_DATE].focusedMs).toBe(63_000);
      expect([...storage.entries.keys()].filter((key) => /session/i.test(key))).toEqual([
        expect.stringMatching(/^errand\/sessions\//),
      ]);
    });
  });

  test.each(["signOutProfile", "deleteProfile"])(
    "of %s removes the old web store exactly if no profile uses it",
    async (method) => {
      const profile = buildProfile("reddit");
      const app = await launchApp({ records: { profiles: [profile] } });
      const discardLogin = () => app.profiles[method](profile);
      await checkEachKill(app, discardLogin, ({ getRecords, siteData }) => {
        const isInUse = getRecords().profiles[profile.id]?.storageKey === profile.storageKey;
        expect(siteData.removeStore.mock.calls).toEqual(isInUse ? [] : [[profile.storageKey]]);
        siteData.removeStore.mockClear();
      });
    },
  );

  test("of a draft's deletion leaves its reminders unlinked", async () => {
    const draft = buildDraft();
    const reminders = [buildReminder({ draftId: draft.id }), buildReminder({ draftId: draft.id })];
    const app = await launchApp({ records: { drafts: [draft], reminders } });
    const deleteDraft = () => app.drafts.deleteDraft(draft.id);
    await checkEachKill(app, deleteDraft, ({ getRecords }) => {
      expect(Object.values(getRecords().reminders)).toMatchObject([
        { draftId: null },
        { draftId: null },
      ]);
    });
  });
});
