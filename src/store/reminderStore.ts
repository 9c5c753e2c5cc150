import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import { createStore } from "zustand/vanilla";

import { getNextFireTime, getTriggers, resolveReminderDate } from "@/lib/reminders";
import { getPlatform } from "@/platforms";
import type { NotificationPermission } from "@/services/notifier";
import type { Reminder } from "@/types/records";

import type { StoreContext } from "./storeContext";

export type ReminderError = "past" | "too-many";
export type ReminderInput = Omit<Reminder, "notificationId">;

interface ReminderState {
  permission?: NotificationPermission;
  hasScheduleFailed: boolean;
}

/** The records are the source of truth; `syncNotifications` makes the system match them. */
export function createReminderStore({ clock, notifier, records, time }: StoreContext) {
  const state = createStore<ReminderState>(() => ({ hasScheduleFailed: false }));
  const getReminders = () => Object.values(records.state.getState().reminders);
  const getChannelName = () => t`Reminders`;
  /** The UTC offset and language of the last complete sync. A change reschedules everything. */
  let syncedContext: string | undefined;
  let lastSync = Promise.resolve();

  async function scheduleReminder(reminder: Reminder) {
    const triggers = getTriggers(reminder, clock.getWallTime());
    if (triggers.length === 0) return;
    const platformName = getPlatform(reminder.platformId).name;
    const notificationId = await notifier.schedule({
      reminderId: reminder.id,
      platformId: reminder.platformId,
      title: reminder.title,
      body: t`Time to check in on ${platformName}.`,
      channelName: getChannelName(),
      triggers,
    });
    // An edit made in the meantime has queued a sync of its own.
    const isUnchanged = records.state.getState().reminders[reminder.id] === reminder;
    if (isUnchanged && notificationId !== reminder.notificationId) {
      records.putItem("reminders", { ...reminder, notificationId });
    }
  }

  /** Returns whether every reminder is scheduled as far as permission allows. */
  async function reconcileNotifications(): Promise<boolean> {
    const permission = await notifier.getPermission();
    state.setState({ permission });
    const scheduledIds = await notifier.getScheduledIds();
    const enabledReminders = getReminders().filter((reminder) => reminder.enabled);
    const ownedIds = new Set(enabledReminders.map((reminder) => reminder.notificationId));
    const staleIds = scheduledIds.filter((id) => !ownedIds.has(id));
    await Promise.all(staleIds.map((id) => notifier.cancel(id)));
    if (permission !== "granted") return true;

    const context = `${new Date(clock.getWallTime()).getTimezoneOffset()} ${i18n.locale}`;
    const dueReminders = enabledReminders.filter(
      (reminder) => context !== syncedContext || !scheduledIds.includes(reminder.notificationId),
    );
    const results = await Promise.allSettled(dueReminders.map(scheduleReminder));
    const isComplete = results.every((result) => result.status === "fulfilled");
    syncedContext = isComplete ? context : undefined;
    return isComplete;
  }

  function syncNotifications(): Promise<void> {
    lastSync = lastSync.then(async () => {
      const isComplete = await reconcileNotifications().catch(() => false);
      state.setState({ hasScheduleFailed: !isComplete });
    });
    return lastSync;
  }

  async function requestPermission() {
    await Promise.allSettled([notifier.requestPermission(getChannelName())]);
    await syncNotifications();
  }

  function saveReminder(input: ReminderInput): ReminderError | undefined {
    const now = clock.getWallTime();
    const reminder = { ...input, date: resolveReminderDate(input, now), notificationId: "" };
    if (reminder.enabled) {
      if (getNextFireTime(reminder, now) === undefined) return "past";
      const others = getReminders().filter(({ id }) => id !== reminder.id);
      const triggers = [reminder, ...others].flatMap((each) => getTriggers(each, now));
      if (triggers.length > notifier.maxTriggerCount) return "too-many";
    }
    records.putItem("reminders", reminder);
    const shouldPrompt = reminder.enabled && state.getState().permission === "undetermined";
    void (shouldPrompt ? requestPermission() : syncNotifications());
    return undefined;
  }

  /** Switching on a one-off that has passed moves it to the next occurrence of its time. */
  function setReminderEnabled(reminder: Reminder, enabled: boolean) {
    const hasPassed = getNextFireTime(reminder, clock.getWallTime()) === undefined;
    const date = enabled && hasPassed ? null : reminder.date;
    return saveReminder({ ...reminder, enabled, date });
  }

  /** Alarms that are already set stay inexact, so the return to the app reschedules them all. */
  function openExactAlarmSettings() {
    syncedContext = undefined;
    return notifier.openExactAlarmSettings?.();
  }

  function deleteReminder(id: string) {
    records.removeItem("reminders", id);
    void syncNotifications();
  }

  time.onForegroundChange((isForeground) => {
    if (isForeground) void syncNotifications();
  });

  return {
    state,
    saveReminder,
    setReminderEnabled,
    deleteReminder,
    requestPermission,
    openExactAlarmSettings,
    syncNotifications,
  };
}

export type ReminderStore = ReturnType<typeof createReminderStore>;
