import { randomUUID } from "node:crypto";

import { DAY_MS, MINUTE_MS } from "@/constants/time";
import { buildKey, createDefaultRecords, getItemId, serializeRecord } from "@/store/storage/format";

/** A Friday, at noon UTC. */
export const START_TIME = Date.UTC(2027, 0, 8, 12);
export const START_DATE = "2027-01-08";

export const PRO_ENTITLEMENT = {
  isPro: true,
  productId: "errand.pro.monthly",
  expiresAt: START_TIME + 30 * DAY_MS,
  lastCheckedAt: START_TIME,
};

export const buildSettings = (changes = {}) => ({
  ...createDefaultRecords().settings,
  onboarded: true,
  ...changes,
});

export const buildUsage = (focusedMin, date = START_DATE) => ({
  date,
  focusedMin,
  focusedMs: focusedMin * MINUTE_MS,
});

export const buildPlatformPref = (platformId, changes = {}) => ({
  platformId,
  enabled: true,
  hideFeeds: true,
  customHidden: [],
  lastProfileId: null,
  ...changes,
});

export const buildProfile = (platformId, changes = {}) => ({
  id: randomUUID(),
  platformId,
  label: "Main",
  storageKey: randomUUID(),
  createdAt: START_TIME - DAY_MS,
  domain: null,
  ...changes,
});

export const buildRoutine = (changes = {}) => ({
  id: randomUUID(),
  name: "Nap",
  type: "sleep",
  days: [0, 1, 2, 3, 4, 5, 6],
  start: "11:00",
  end: "14:00",
  allowedRoutes: [],
  enabled: true,
  ...changes,
});

export const buildDraft = (changes = {}) => ({
  id: randomUUID(),
  platformId: "instagram",
  text: "First rye loaf of the year",
  createdAt: START_TIME - DAY_MS,
  updatedAt: START_TIME - DAY_MS,
  ...changes,
});

export const buildReminder = (changes = {}) => ({
  id: randomUUID(),
  title: "Evening check-in",
  platformId: "instagram",
  time: "18:00",
  repeatDays: [],
  date: START_DATE,
  draftId: null,
  notificationId: "",
  enabled: true,
  ...changes,
});

export const buildBlockSelection = (changes = {}) => ({
  id: randomUUID(),
  systemToken: "app.instagram",
  label: "Instagram",
  enabled: true,
  ...changes,
});

/** Storage entries for `records`, in which each collection is an array. */
export function toStorageEntries(records) {
  return Object.entries(records).flatMap(([name, value]) =>
    Array.isArray(value)
      ? value.map((item) => [buildKey(name, getItemId(item)), serializeRecord(item)])
      : [[buildKey(name), serializeRecord(value)]],
  );
}
