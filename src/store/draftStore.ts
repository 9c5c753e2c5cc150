import { t } from "@lingui/core/macro";
import { randomUUID } from "expo-crypto";

import { PHONE_OS } from "@/constants/os";
import { toLocalDate, toLocalTime } from "@/lib/localTime";
import { getNextFireTime } from "@/lib/reminders";
import { getPlatform } from "@/platforms";
import type { Draft } from "@/types/records";

import type { ReminderError, ReminderStore } from "./reminderStore";
import type { StoreContext } from "./storeContext";

export type DraftInput = Pick<Draft, "id" | "platformId" | "text">;

/** The title shows on the lock screen, so it holds none of the draft's text. */
function getReminderTitle(platformId: string): string {
  const platformName = getPlatform(platformId).name;
  return t`Post on ${platformName}`;
}

export function createDraftStore(
  { clock, links, records }: StoreContext,
  reminders: ReminderStore,
) {
  const getRecords = records.state.getState;

  /** Stores `draft` as it is, and moves its reminder along if its platform has changed. */
  function putDraft(draft: Draft) {
    const previous = getRecords().drafts[draft.id];
    records.putItem("drafts", draft);
    if (previous && previous.platformId !== draft.platformId)
      setReminderTime(draft, getReminderTime(draft.id));
  }

  function saveDraft(input: DraftInput) {
    const now = clock.getWallTime();
    const createdAt = getRecords().drafts[input.id]?.createdAt ?? now;
    putDraft({ ...input, createdAt, updatedAt: now });
  }

  function unlinkMissingDrafts() {
    for (const reminder of Object.values(getRecords().reminders)) {
      if (reminder.draftId !== null && !getRecords().drafts[reminder.draftId]) {
        records.putItem("reminders", { ...reminder, draftId: null });
      }
    }
  }

  function deleteDraft(id: string) {
    records.removeItem("drafts", id);
    unlinkMissingDrafts();
  }

  /** The pending one-off that stands for a draft's reminder time. */
  function findDraftReminder(draftId: string) {
    return Object.values(getRecords().reminders).find(
      (reminder) =>
        reminder.draftId === draftId &&
        reminder.enabled &&
        reminder.repeatDays.length === 0 &&
        getNextFireTime(reminder, clock.getWallTime()) !== undefined,
    );
  }

  function getReminderTime(draftId: string): number | undefined {
    const reminder = findDraftReminder(draftId);
    return reminder && getNextFireTime(reminder, clock.getWallTime());
  }

  function setReminderTime(draft: DraftInput, fireAt?: number): ReminderError | undefined {
    const existing = findDraftReminder(draft.id);
    if (fireAt === undefined) {
      if (existing) reminders.deleteReminder(existing.id);
      return undefined;
    }
    const hasCustomTitle = existing && existing.title !== getReminderTitle(existing.platformId);
    return reminders.saveReminder({
      id: existing?.id ?? randomUUID(),
      title: hasCustomTitle ? existing.title : getReminderTitle(draft.platformId),
      platformId: draft.platformId,
      date: toLocalDate(fireAt),
      time: toLocalTime(fireAt),
      repeatDays: [],
      draftId: draft.id,
      enabled: true,
    });
  }

  /** Asking whether an app is installed needs its scheme declared, so the deep link is simply tried. */
  async function openOfficialApp(platformId: string) {
    const { deepLink, storeUrls } = getPlatform(platformId);
    const openStorePage = () => links.openUrl(storeUrls[PHONE_OS]);
    await (deepLink ? links.openUrl(deepLink).catch(openStorePage) : openStorePage());
  }

  // A kill between a draft's removal and the unlinking leaves a dangling link.
  unlinkMissingDrafts();

  return { putDraft, saveDraft, deleteDraft, getReminderTime, setReminderTime, openOfficialApp };
}
