// How records map to storage keys and values; see docs/data.md.
import { DEVICE_LANGUAGE } from "@/constants/languages";
import { DEFAULT_TIMER_PRESETS } from "@/constants/limits";
import type { CollectionItem, CollectionName, Records, SingletonName } from "@/types/records";

export const FORMAT_VERSION = 1;
const KEY_PREFIX = "errand";

/** "sessions" and "damaged" are written but never loaded. */
type KeyGroup = SingletonName | CollectionName | "sessions" | "damaged";

export function buildKey(group: KeyGroup, ...ids: (string | number)[]): string {
  return [KEY_PREFIX, group, ...ids].join("/");
}

/** `group` is empty for a key that is not ours. */
export function parseKey(key: string): { group: string; id: string } {
  const [prefix, group = "", id = ""] = key.split("/");
  return { group: prefix === KEY_PREFIX ? group : "", id };
}

export function getItemId(item: CollectionItem<CollectionName>): string {
  if ("id" in item) return item.id;
  return "date" in item ? item.date : item.platformId;
}

export function serializeRecord(data: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function createDefaultRecords(): Records {
  return {
    settings: {
      onboarded: false,
      language: DEVICE_LANGUAGE,
      dailyLimitMin: 0,
      defaultSessionMin: 10,
      ytAdsFilter: false,
      timerPresets: DEFAULT_TIMER_PRESETS,
    },
    entitlement: { isPro: false, productId: null, expiresAt: null, lastCheckedAt: 0 },
    openSession: null,
    siteStores: { mode: null, retiredKeys: [] },
    blockPause: null,
    platformPrefs: {},
    profiles: {},
    usage: {},
    routines: {},
    blockSelections: {},
    drafts: {},
    reminders: {},
  };
}
