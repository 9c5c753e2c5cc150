import { WEEKDAYS } from "@/constants/time";
import type { NotificationTrigger } from "@/types/notificationTrigger";
import type { Reminder } from "@/types/records";

import { addDays, parseLocalTime, toInstant, toLocalDate } from "./localTime";

type Schedule = Pick<Reminder, "time" | "repeatDays" | "date">;

/** The first instant after `now` with the wall time `time` on one of `days`, which is not empty. */
function getNextOccurrence(time: string, days: number[], now: number): number {
  for (let dayOffset = 0; ; dayOffset += 1) {
    const day = addDays(now, dayOffset);
    const instant = toInstant(toLocalDate(day), time);
    if (instant > now && days.includes(new Date(day).getDay())) return instant;
  }
}

/** A one-off with no date gets the next one; left open, it would fire again after each launch. */
export function resolveReminderDate({ time, repeatDays, date }: Schedule, now: number) {
  if (repeatDays.length > 0) return null;
  return date ?? toLocalDate(getNextOccurrence(time, WEEKDAYS, now));
}

/** Undefined for a one-off whose time has passed. */
export function getNextFireTime({ time, repeatDays, date }: Schedule, now: number) {
  if (repeatDays.length > 0) return getNextOccurrence(time, repeatDays, now);
  if (date === null) return getNextOccurrence(time, WEEKDAYS, now);
  const fireAt = toInstant(date, time);
  return fireAt > now ? fireAt : undefined;
}

export function getTriggers(reminder: Reminder, now: number): NotificationTrigger[] {
  if (!reminder.enabled) return [];
  const days = WEEKDAYS.filter((day) => reminder.repeatDays.includes(day));
  const time = parseLocalTime(reminder.time);
  if (days.length === WEEKDAYS.length) return [{ type: "daily", ...time }];
  if (days.length > 0) return days.map((day) => ({ type: "weekly", day, ...time }));
  const fireAt = getNextFireTime(reminder, now);
  return fireAt === undefined ? [] : [{ type: "once", fireAt }];
}

/** A reminder that is off keeps its position, so that its row does not jump when it is switched. */
export function sortByNextFireTime(reminders: Reminder[], now: number) {
  return reminders
    .map((reminder) => ({ reminder, nextTime: getNextFireTime(reminder, now) }))
    .sort(
      (first, second) =>
        (first.nextTime ?? Number.MAX_VALUE) - (second.nextTime ?? Number.MAX_VALUE),
    )
    .map(({ reminder, nextTime }) => ({
      id: reminder.id,
      reminder,
      fireAt: reminder.enabled ? nextTime : undefined,
    }));
}
