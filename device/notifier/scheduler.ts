// A reminder is a group of notifications with the identifiers `<reminderId>:<suffix>`.
import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  type SchedulableNotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from "expo-notifications";

import type { ReminderNotification } from "@/services/notifier";
import type { NotificationTrigger } from "@/types/notificationTrigger";

import { CHANNEL_ID, upsertChannel } from "./channel";
import { getPermission } from "./permission";

const SUFFIXES = ["once", "daily", "w1", "w2", "w3", "w4", "w5", "w6", "w7"];

/** The library's weekday 1 is Sunday. */
const toWeekday = (day: number) => day + 1;

function getSuffix(trigger: NotificationTrigger): string {
  return trigger.type === "weekly" ? `w${toWeekday(trigger.day)}` : trigger.type;
}

function toTriggerInput(trigger: NotificationTrigger): SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = SchedulableTriggerInputTypes;
  if (trigger.type === "once") {
    // Android would drop a past date without an error.
    if (trigger.fireAt <= Date.now()) throw new Error(`fireAt ${trigger.fireAt} is in the past.`);
    return { type: DATE, date: trigger.fireAt };
  }
  const { hour, minute } = trigger;
  return trigger.type === "daily"
    ? { type: DAILY, hour, minute }
    : { type: WEEKLY, weekday: toWeekday(trigger.day), hour, minute };
}

export async function cancelGroup(reminderId: string): Promise<void> {
  await Promise.all(
    SUFFIXES.map((suffix) => cancelScheduledNotificationAsync(`${reminderId}:${suffix}`)),
  );
}

/** After a rejection the group is empty, so an edited reminder cannot fire at its old time. */
export async function scheduleGroup(reminder: ReminderNotification): Promise<string> {
  const { reminderId, platformId, title, body, channelName, triggers } = reminder;
  await cancelGroup(reminderId);

  // The library schedules without checking the permission.
  const permission = await getPermission();
  if (permission !== "granted") throw new Error(`Notification permission is "${permission}".`);

  await upsertChannel(channelName);
  try {
    for (const trigger of triggers) {
      await scheduleNotificationAsync({
        identifier: `${reminderId}:${getSuffix(trigger)}`,
        content: { title, body, sound: true, data: { reminderId, platformId } },
        trigger: { ...toTriggerInput(trigger), channelId: CHANNEL_ID },
      });
    }
  } catch (error) {
    await cancelGroup(reminderId);
    throw error;
  }
  return reminderId;
}

export async function getGroupIds(): Promise<string[]> {
  const requests = await getAllScheduledNotificationsAsync();
  const ids = requests.map(({ identifier }) => identifier.slice(0, identifier.lastIndexOf(":")));
  return [...new Set(ids)];
}
