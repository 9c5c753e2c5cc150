import type { NotificationTrigger } from "@/types/notificationTrigger";

/** "undetermined": the system prompt can still be shown. */
export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface ReminderTap {
  reminderId: string;
  platformId: string;
}

export interface ReminderNotification extends ReminderTap {
  title: string;
  body: string;
  /** The translated name of Android's notification channel. */
  channelName: string;
  triggers: NotificationTrigger[];
}

export interface Notifier {
  /** The most triggers that the system keeps pending. */
  maxTriggerCount: number;
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<"granted" | "denied">;
  /**
   * Replaces the reminder's group of notifications, all or none, and returns the group's
   * `notificationId`. Rejects without permission.
   */
  schedule(reminder: ReminderNotification): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  /** The `notificationId` of each group that has a pending notification. */
  getScheduledIds(): Promise<string[]>;
  /** Also delivers the tap that launched the app, once. */
  onTap(handler: (tap: ReminderTap) => void): () => void;
  /** Present where reminders can be late until the user allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
}
