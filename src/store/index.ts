import { activateLanguage } from "@/i18n/activate";

import { createBlockingStore } from "./blockingStore";
import { createDraftStore } from "./draftStore";
import { createProfileStore } from "./profileStore";
import { createProStore } from "./proStore";
import { createRecordStore } from "./recordStore";
import { createReminderStore } from "./reminderStore";
import { createSessionStore } from "./sessionStore";
import { loadRecords } from "./storage/loadRecords";
import type { StoreContext } from "./storeContext";
import { createTimeStore } from "./timeStore";
import { createWebSessionStore } from "./webSessionStore";

/** Rejects, having written nothing, if storage cannot be read or holds a newer format. */
export async function loadStores(services: Omit<StoreContext, "records" | "time">) {
  const now = services.clock.getWallTime();
  const records = createRecordStore(await loadRecords(now), now);
  await records.cleanStorage();
  activateLanguage(records.state.getState().settings.language);

  const time = createTimeStore(services.clock, records);
  const context = { ...services, records, time };
  const sessions = createSessionStore(context);
  const blocking = createBlockingStore(context, sessions);
  const profiles = createProfileStore(context);
  const reminders = createReminderStore(context);

  /** Scheduled notifications and the blocker's texts carry the language that they were made in. */
  function syncLanguage() {
    if (!activateLanguage(records.state.getState().settings.language)) return;
    void reminders.syncNotifications();
    void blocking.refreshPermission();
  }

  records.state.subscribe(({ settings }, previous) => {
    if (settings.language !== previous.settings.language) syncLanguage();
  });
  time.onForegroundChange((isForeground) => {
    if (isForeground) syncLanguage();
    // Retries failed writes, since the user may have left to free some space.
    void records.flushWrites();
  });

  return {
    records,
    time,
    sessions,
    blocking,
    profiles,
    reminders,
    webSession: createWebSessionStore(context, sessions, profiles),
    drafts: createDraftStore(context, reminders),
    pro: createProStore(context),
  };
}

export type Stores = Awaited<ReturnType<typeof loadStores>>;
