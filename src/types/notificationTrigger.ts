export type NotificationTrigger =
  /** `fireAt` is in epoch milliseconds. */
  | { type: "once"; fireAt: number }
  | { type: "daily"; hour: number; minute: number }
  /** `day` 0 is Sunday. */
  | { type: "weekly"; day: number; hour: number; minute: number };
