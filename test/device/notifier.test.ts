import { nativePermissions, pendingRequests, resetNativeNotifier } from "./mocks/nativeNotifier";

import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Linking, Platform } from "react-native";

import { createNotifier } from "../../device/notifier";
import { blockedChannel, permissions } from "./fixtures/notifier";

const TIME = { hour: 9, minute: 30 };
const FUTURE_DATE = Date.UTC(2100, 0, 1);
const REMINDER = {
  reminderId: "reminder-1",
  platformId: "instagram",
  title: "Check messages",
  body: "Open Instagram",
  channelName: "Reminders",
  triggers: [{ type: "daily", ...TIME }],
};

const createWeeklyTriggers = (...days) => days.map((day) => ({ type: "weekly", day, ...TIME }));
const getPendingIds = () => [...pendingRequests.keys()];

let notifier;

beforeEach(() => {
  resetNativeNotifier("android");
  nativePermissions.getPermissionsAsync.mockResolvedValue(permissions.granted);
  notifier = createNotifier();
});

describe("getPermission", () => {
  test.each([
    ["granted", "granted"],
    ["denied", "denied"],
    ["iosBeforePrompt", "undetermined"],
    ["androidBeforePrompt", "undetermined"],
    ["androidDisabledInSettings", "denied"],
  ])("maps %s to %s", async (name, expected) => {
    nativePermissions.getPermissionsAsync.mockResolvedValue(permissions[name]);
    expect(await notifier.getPermission()).toBe(expected);
  });

  test("is denied when the user has blocked the channel", async () => {
    getNotificationChannelAsync.mockResolvedValueOnce(blockedChannel);
    expect(await notifier.getPermission()).toBe("denied");
  });

  test("never prompts", async () => {
    nativePermissions.getPermissionsAsync.mockResolvedValue(permissions.androidBeforePrompt);
    await notifier.getPermission();
    expect(nativePermissions.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe("requestPermission", () => {
  beforeEach(() => {
    nativePermissions.getPermissionsAsync.mockResolvedValue(permissions.androidBeforePrompt);
  });

  test("is granted when the user accepts", async () => {
    nativePermissions.requestPermissionsAsync.mockImplementationOnce(async () => {
      nativePermissions.getPermissionsAsync.mockResolvedValue(permissions.granted);
      return permissions.granted;
    });
    expect(await notifier.requestPermission("Reminders")).toBe("granted");
  });

  test("is denied after a refusal that allows another prompt", async () => {
    expect(await notifier.requestPermission("Reminders")).toBe("denied");
  });

  test("creates the channel before prompting", async () => {
    await notifier.requestPermission("Reminders");
    expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      nativePermissions.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test("asks for alerts and sounds on iOS", async () => {
    resetNativeNotifier("ios");
    await notifier.requestPermission("Reminders");
    expect(nativePermissions.requestPermissionsAsync).toHaveBeenCalledWith({
      allowAlert: true,
      allowSound: true,
    });
  });
});

describe("schedule", () => {
  test("returns the reminder id as the notificationId", async () => {
    expect(await notifier.schedule(REMINDER)).toBe("reminder-1");
  });

  test("passes the text and the tap data", async () => {
    await notifier.schedule(REMINDER);
    expect(pendingRequests.get("reminder-1:daily").content).toEqual({
      title: "Check messages",
      body: "Open Instagram",
      sound: true,
      data: { reminderId: "reminder-1", platformId: "instagram" },
    });
  });

  test.each([
    ["once", { type: "once", fireAt: FUTURE_DATE }, { type: "date", timestamp: FUTURE_DATE }],
    ["daily", { type: "daily", ...TIME }, { type: "daily", ...TIME }],
    ["w1", { type: "weekly", day: 0, ...TIME }, { type: "weekly", weekday: 1, ...TIME }],
    ["w7", { type: "weekly", day: 6, ...TIME }, { type: "weekly", weekday: 7, ...TIME }],
  ])("converts the %s trigger", async (suffix, trigger, expected) => {
    await notifier.schedule({ ...REMINDER, triggers: [trigger] });
    const request = pendingRequests.get(`reminder-1:${suffix}`);
    expect(request.trigger).toEqual({ ...expected, channelId: "reminders" });
  });

  test("renames the channel", async () => {
    await notifier.schedule({ ...REMINDER, channelName: "Erinnerungen" });
    expect(setNotificationChannelAsync).toHaveBeenCalledWith("reminders", {
      name: "Erinnerungen",
      importance: AndroidImportance.HIGH,
    });
  });

  test("replaces the previous group", async () => {
    await notifier.schedule(REMINDER);
    await notifier.schedule({ ...REMINDER, triggers: createWeeklyTriggers(1, 3) });
    expect(getPendingIds()).toEqual(["reminder-1:w2", "reminder-1:w4"]);
  });

  test("rolls back when a later trigger fails", async () => {
    const triggers = createWeeklyTriggers(1, 7);
    await expect(notifier.schedule({ ...REMINDER, triggers })).rejects.toThrow("weekday");
    expect(await notifier.getScheduledIds()).toEqual([]);
  });

  test("rejects a date in the past", async () => {
    const triggers = [{ type: "once", fireAt: Date.now() - 1 }];
    await expect(notifier.schedule({ ...REMINDER, triggers })).rejects.toThrow("in the past");
  });

  test("rejects without permission and leaves no outdated group", async () => {
    await notifier.schedule(REMINDER);
    nativePermissions.getPermissionsAsync.mockResolvedValue(permissions.denied);
    await expect(notifier.schedule(REMINDER)).rejects.toThrow('permission is "denied"');
    expect(getPendingIds()).toEqual([]);
  });
});

describe("cancel", () => {
  test("removes every kind of trigger", async () => {
    const triggers = [
      { type: "once", fireAt: FUTURE_DATE },
      { type: "daily", ...TIME },
      ...createWeeklyTriggers(0, 1, 2, 3, 4, 5, 6),
    ];
    await notifier.cancel(await notifier.schedule({ ...REMINDER, triggers }));
    expect(getPendingIds()).toEqual([]);
  });

  test("keeps other groups", async () => {
    await notifier.schedule({ ...REMINDER, reminderId: "reminder-10" });
    await notifier.cancel("reminder-1");
    expect(getPendingIds()).toEqual(["reminder-10:daily"]);
  });

  test("removes a group that is still being scheduled", async () => {
    await Promise.all([notifier.schedule(REMINDER), notifier.cancel("reminder-1")]);
    expect(getPendingIds()).toEqual([]);
  });
});

test("getScheduledIds lists each group once", async () => {
  await notifier.schedule({ ...REMINDER, triggers: createWeeklyTriggers(1, 3) });
  await notifier.schedule({ ...REMINDER, reminderId: "reminder-2" });
  expect(await notifier.getScheduledIds()).toEqual(["reminder-1", "reminder-2"]);
});

test.each([
  ["ios", 64],
  ["android", 450],
])("maxTriggerCount on %s is %i", (os, expected) => {
  resetNativeNotifier(os);
  expect(createNotifier().maxTriggerCount).toBe(expected);
});

describe("openExactAlarmSettings", () => {
  test("opens the system page on Android 12", async () => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(31);
    await createNotifier().openExactAlarmSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
    );
  });

  test.each([
    ["android", 30],
    ["ios", "31.0"],
  ])("is absent on %s version %s", (os, version) => {
    resetNativeNotifier(os);
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    expect(createNotifier().openExactAlarmSettings).toBeUndefined();
  });
});
