// Format 1 of the stored records; see docs/data.md. Instants are epoch milliseconds.
import * as v from "@badrap/valita";

import { DAILY_LIMIT_MINUTES, SESSION_MINUTES } from "@/constants/limits";
import { ROUTE_IDS } from "@/constants/routes";

import { defineEnum, defineInteger, defineString, uuid } from "./schemas";

/** The range of `Date`. Formatting an instant beyond it throws. */
const MAX_DATE_MS = 8.64e15;

const instant = v.number().assert((value) => Math.abs(value) <= MAX_DATE_MS);
const duration = v.number().assert((value) => value >= 0);
const localDate = defineString(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);
const localTime = defineString(/^([01]\d|2[0-3]):[0-5]\d$/);
const weekdays = v.array(defineInteger({ min: 0, max: 6 }));
const routeId = defineEnum(ROUTE_IDS);

const session = v.object({
  id: uuid,
  platformId: v.string(),
  profileId: uuid,
  routeId,
  plannedMin: defineInteger(SESSION_MINUTES),
  startedAt: instant,
  endedAt: instant.nullable(),
  extended: v.boolean(),
  state: defineEnum(["active", "expired", "ended"]),
  /** The session started from typed text, which is not stored and so is asked for on resuming. */
  hasInput: v.boolean(),
  extensionMin: duration,
  activeMs: duration,
  lastSeenAt: instant,
  /** The `activeMs` at which a routine that started mid-session expires it. */
  routineDeadlineMs: duration.nullable(),
});

const dailyUsage = v.object({ date: localDate, focusedMin: duration, focusedMs: duration });

/** Records that exist once. */
export const SINGLETON_SCHEMAS = {
  settings: v.object({
    onboarded: v.boolean(),
    language: v.string(),
    dailyLimitMin: defineInteger(DAILY_LIMIT_MINUTES),
    defaultSessionMin: defineInteger(SESSION_MINUTES),
    ytAdsFilter: v.boolean(),
    timerPresets: v.array(defineInteger(SESSION_MINUTES)),
  }),
  entitlement: v.object({
    isPro: v.boolean(),
    productId: v.string().nullable(),
    expiresAt: instant.nullable(),
    lastCheckedAt: instant,
  }),
  /** Holds the day totals that the session changed, so that one write saves both. */
  openSession: session.extend({ usage: v.array(dailyUsage) }).nullable(),
  siteStores: v.object({
    /** Fixed by the first session, so that a web engine update does not strand the logins. */
    mode: defineEnum(["isolated", "shared"]).nullable(),
    /** Storage keys to remove at the next launch. */
    retiredKeys: v.array(uuid),
  }),
  blockPause: v.object({ resumeAt: instant }).nullable(),
};

export const COLLECTION_SCHEMAS = {
  platformPrefs: v.object({
    platformId: v.string(),
    enabled: v.boolean(),
    hideFeeds: v.boolean(),
    /** The ids of the hide rules in force. Empty means all of them. */
    customHidden: v.array(v.string()),
    lastProfileId: uuid.nullable(),
  }),
  profiles: v.object({
    id: uuid,
    platformId: v.string(),
    label: v.string(),
    storageKey: uuid,
    createdAt: instant,
    /** Which of a platform's separate domains the account lives on. */
    domain: v.string().nullable(),
  }),
  usage: dailyUsage,
  routines: v.object({
    id: uuid,
    name: v.string(),
    type: defineEnum(["focus", "sleep"]),
    days: weekdays,
    start: localTime,
    end: localTime,
    allowedRoutes: v.array(routeId),
    enabled: v.boolean(),
  }),
  blockSelections: v.object({
    id: uuid,
    systemToken: v.string(),
    label: v.string(),
    enabled: v.boolean(),
  }),
  drafts: v.object({
    id: uuid,
    platformId: v.string(),
    text: v.string(),
    createdAt: instant,
    updatedAt: instant,
  }),
  reminders: v.object({
    id: uuid,
    title: v.string(),
    platformId: v.string(),
    time: localTime,
    repeatDays: weekdays,
    date: localDate.nullable(),
    draftId: uuid.nullable(),
    /** Empty while nothing is scheduled. */
    notificationId: v.string(),
    enabled: v.boolean(),
  }),
};

export type SingletonName = keyof typeof SINGLETON_SCHEMAS;
export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type CollectionItem<Name extends CollectionName> = v.Infer<
  (typeof COLLECTION_SCHEMAS)[Name]
>;

export type Singletons = {
  [Name in SingletonName]: v.Infer<(typeof SINGLETON_SCHEMAS)[Name]>;
};
/** Each collection is keyed by `id`, or else by `date` or `platformId`. */
export type Records = Singletons & {
  [Name in CollectionName]: Record<string, CollectionItem<Name>>;
};

export type Session = v.Infer<typeof session>;
export type Settings = Singletons["settings"];
export type Entitlement = Singletons["entitlement"];
export type PlatformPref = CollectionItem<"platformPrefs">;
export type AccountProfile = CollectionItem<"profiles">;
export type DailyUsage = CollectionItem<"usage">;
export type Routine = CollectionItem<"routines">;
export type Draft = CollectionItem<"drafts">;
export type Reminder = CollectionItem<"reminders">;
