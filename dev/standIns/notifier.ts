import { createStore } from "zustand/vanilla";

import { MINUTE_MS } from "@/constants/time";
import type { Notifier, ReminderNotification, ReminderTap } from "@/services/notifier";
import type { NotificationTrigger } from "@/types/notificationTrigger";

import { clock } from "./clock";
import { deviceState } from "./deviceState";

/** In memory only: the app schedules its reminders again at each launch. */
export const notificationState = createStore<{
  scheduled: ReminderNotification[];
  delivered?: ReminderNotification;
}>(() => ({ scheduled: [] }));

const tapHandlers = new Set<(tap: ReminderTap) => void>();
let cancelMinuteTimer: (() => void) | undefined;

const getScheduled = () => notificationState.getState().scheduled;

function removeNotification(id: string) {
  notificationState.setState({
    scheduled: getScheduled().filter(({ reminderId }) => reminderId !== id),
  });
}

function isDue(trigger: NotificationTrigger, date: Date): boolean {
  if (trigger.type === "once") return trigger.fireAt <= date.getTime();
  const isDueTime = trigger.hour === date.getHours() && trigger.minute === date.getMinutes();
  return isDueTime && (trigger.type === "daily" || trigger.day === date.getDay());
}

export function deliverNotification(notification: ReminderNotification) {
  notificationState.setState({ delivered: notification });
  if (notification.triggers[0]?.type === "once") removeNotification(notification.reminderId);
}

export function tapNotification({ reminderId, platformId }: ReminderNotification) {
  notificationState.setState({ delivered: undefined });
  for (const handler of tapHandlers) handler({ reminderId, platformId });
}

/** Plays the system's part: at each full minute, delivers what is due. */
function startMinuteTimer() {
  cancelMinuteTimer?.();
  if (getScheduled().length === 0) return;
  const now = clock.getWallTime();
  const nextMinute = now - (now % MINUTE_MS) + MINUTE_MS;
  cancelMinuteTimer = clock.startTimer(nextMinute - now, () => {
    getScheduled()
      .filter(({ triggers }) => triggers.some((trigger) => isDue(trigger, new Date(nextMinute))))
      .forEach(deliverNotification);
    startMinuteTimer();
  });
}

notificationState.subscribe(startMinuteTimer);

export const notifier: Notifier = {
  maxTriggerCount: 64,
  getPermission: async () => deviceState.getState().notificationPermission,
  async requestPermission() {
    const answer =
      deviceState.getState().notificationPermission === "denied" ? "denied" : "granted";
    deviceState.setState({ notificationPermission: answer });
    return answer;
  },
  async schedule(notification) {
    const permission = deviceState.getState().notificationPermission;
    if (permission !== "granted") throw new Error(`Notification permission is "${permission}".`);
    const others = getScheduled().filter(
      ({ reminderId }) => reminderId !== notification.reminderId,
    );
    notificationState.setState({ scheduled: [...others, notification] });
    return notification.reminderId;
  },
  cancel: async (notificationId) => removeNotification(notificationId),
  getScheduledIds: async () => getScheduled().map(({ reminderId }) => reminderId),
  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
};
