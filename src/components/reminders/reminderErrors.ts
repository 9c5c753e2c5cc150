import { t } from "@lingui/core/macro";

import type { ReminderError } from "@/store/reminderStore";

export function getReminderErrorMessage(error: ReminderError | undefined): string | undefined {
  if (error === undefined) return undefined;
  return error === "past"
    ? t`That time has passed. Choose a later one.`
    : t`Your phone can't schedule more reminders. Switch one off, or choose fewer days.`;
}
