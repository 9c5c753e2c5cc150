/** @jest-environment ./test/store/support/timeZoneEnvironment.js */
import * as fc from "fast-check";

import { WEEKDAYS } from "@/constants/time";

import { buildReminder } from "../support/records";
import { flushPromises, launchApp } from "./support/launchApp";

const reminder = buildReminder();
const launchWithReminder = () => launchApp({ records: { reminders: [reminder] } });
const getNotification = (app) => app.notifier.scheduled.get(reminder.id);
const buildOnceTrigger = (isoTime) => ({ type: "once", fireAt: Date.parse(isoTime) });

describe("saving", () => {
  test.each([
    [{}, [buildOnceTrigger("2027-01-08T18:00Z")]],
    [{ date: null, time: "12:00" }, [buildOnceTrigger("2027-01-09T12:00Z")]],
    [{ repeatDays: WEEKDAYS }, [{ type: "daily", hour: 18, minute: 0 }]],
    [{ repeatDays: [6, 0] }, [0, 6].map((day) => ({ type: "weekly", day, hour: 18, minute: 0 }))],
  ])("%j schedules %j", async (changes, expected) => {
    const app = await launchApp();
    app.reminders.saveReminder({ ...reminder, ...changes });
    await flushPromises();
    expect(getNotification(app).triggers).toEqual(expected);
  });

  test.each(["11:59", "12:00"])("a one-off at %s is refused at 12:00", async (time) => {
    const app = await launchApp();
    expect(app.reminders.saveReminder({ ...reminder, time })).toBe("past");
    expect(app.getRecords().reminders).toEqual({});
  });

  test("the trigger limit counts every weekday, and an edited reminder once", async () => {
    const { reminders } = await launchApp({ notifier: { maxTriggerCount: 3 } });
    expect(reminders.saveReminder({ ...reminder, repeatDays: [1, 2] })).toBeUndefined();
    expect(reminders.saveReminder({ ...reminder, repeatDays: [1, 2, 3] })).toBeUndefined();
    expect(reminders.saveReminder(buildReminder())).toBe("too-many");
  });

  test.each([
    [true, "2027-01-08"],
    [false, "2027-01-01"],
  ])("a past one-off switched to enabled=%s has the date %s", async (enabled, expected) => {
    const pastReminder = { ...reminder, date: "2027-01-01", enabled: !enabled };
    const app = await launchApp({ records: { reminders: [pastReminder] } });
    app.reminders.setReminderEnabled(pastReminder, enabled);
    expect(app.getRecords().reminders[reminder.id].date).toBe(expected);
  });

  test.each([
    ["disabling", ({ reminders }) => reminders.setReminderEnabled(reminder, false)],
    ["deleting", ({ reminders }) => reminders.deleteReminder(reminder.id)],
  ])("%s cancels the notifications", async (_name, removeReminder) => {
    const app = await launchWithReminder();
    expect(getNotification(app)).toBeDefined();
    removeReminder(app);
    await flushPromises();
    expect(getNotification(app)).toBeUndefined();
  });
});

describe("permission", () => {
  test("is requested by the first save, not by the launch", async () => {
    const app = await launchApp({ notifier: { permission: "undetermined" } });
    expect(app.notifier.requestPermission).not.toHaveBeenCalled();
    app.reminders.saveReminder(reminder);
    await flushPromises();
    expect(getNotification(app)).toBeDefined();
  });

  test("once granted, schedules a reminder saved while it was denied", async () => {
    const app = await launchApp({ notifier: { permission: "denied" } });
    app.reminders.saveReminder(reminder);
    await flushPromises();
    expect(app.notifier.schedule).not.toHaveBeenCalled();
    app.notifier.permission = "granted";
    await app.suspendApp();
    expect(getNotification(app)).toBeDefined();
  });
});

describe("syncing", () => {
  test("a launch cancels notifications that no reminder owns", async () => {
    const app = await launchApp({ notifier: { scheduled: new Map([["orphan", {}]]) } });
    expect(app.notifier.scheduled.size).toBe(0);
  });

  test("a return with no change schedules nothing again", async () => {
    const app = await launchWithReminder();
    await app.suspendApp();
    expect(app.notifier.schedule).toHaveBeenCalledTimes(1);
  });

  test("a zone change keeps the wall time of a one-off", async () => {
    const app = await launchWithReminder();
    setTimeZone("America/St_Johns");
    await app.suspendApp();
    expect(getNotification(app).triggers).toEqual([buildOnceTrigger("2027-01-08T18:00-03:30")]);
  });

  test("a language change schedules again", async () => {
    const app = await launchWithReminder();
    app.records.updateSettings({ language: "de" });
    await flushPromises();
    expect(app.notifier.schedule).toHaveBeenCalledTimes(2);
  });

  test("a return to the first zone after a partly failed sync restores every time", async () => {
    const app = await launchApp({ records: { reminders: [buildReminder(), reminder] } });
    app.notifier.schedule.mockRejectedValueOnce(new Error("Too many alarms"));
    for (const zone of ["America/St_Johns", "UTC"]) {
      setTimeZone(zone);
      await app.suspendApp();
    }
    expect(getNotification(app).triggers).toEqual([buildOnceTrigger("2027-01-08T18:00Z")]);
  });

  test("a failure is reported until a retry succeeds", async () => {
    const app = await launchApp();
    app.notifier.schedule.mockRejectedValueOnce(new Error("Too many alarms"));
    app.reminders.saveReminder(reminder);
    await flushPromises();
    expect(app.reminders.state.getState().hasScheduleFailed).toBe(true);
    await app.suspendApp();
    expect(app.reminders.state.getState().hasScheduleFailed).toBe(false);
  });

  test("the last edit is the one scheduled, at whatever point of a sync it is made", () => {
    const edits = fc.record({
      id: fc.constantFrom(reminder.id, buildReminder().id),
      kind: fc.constantFrom("save", "save", "disable", "delete"),
      microtaskCount: fc.nat(25),
    });
    const property = fc.asyncProperty(fc.array(edits, { minLength: 2 }), async (sequence) => {
      const { reminders, notifier } = await launchApp();
      const expected = new Map();
      for (const [index, { id, kind, microtaskCount }] of sequence.entries()) {
        const title = `Edit ${index}`;
        if (kind === "delete") reminders.deleteReminder(id);
        else reminders.saveReminder({ ...reminder, id, title, enabled: kind === "save" });
        if (kind === "save") expected.set(id, expect.objectContaining({ title }));
        else expected.delete(id);
        for (let count = 0; count < microtaskCount; count += 1) await Promise.resolve();
      }
      await flushPromises();
      expect(notifier.scheduled).toEqual(expected);
    });
    return fc.assert(property);
  });
});

test("returning from the exact alarm settings reschedules every reminder", async () => {
  const app = await launchWithReminder();
  app.notifier.schedule.mockClear();
  await app.reminders.openExactAlarmSettings();
  await app.suspendApp();
  expect(app.notifier.schedule).toHaveBeenCalledTimes(1);
});
