import type { HideRule } from "@/types/hideRule";
import type { Platform } from "@/types/platform";
import type { PlatformPref } from "@/types/records";

import { getDefaultHideRules } from "./guardScript";

type HidePreference = Pick<PlatformPref, "hideFeeds" | "customHidden">;

/** Saved choices count only while Pro lasts; without it everything is hidden. */
export function selectFeedHideRules(
  platform: Platform,
  preference: HidePreference | undefined,
  isPro: boolean,
): HideRule[] {
  const rules = getDefaultHideRules(platform);
  if (!isPro || !preference) return rules;
  if (!preference.hideFeeds) return [];
  if (preference.customHidden.length === 0) return rules;
  return rules.filter((rule) => preference.customHidden.includes(rule.id));
}

/** "All" is stored as an empty list, so that it takes in the rules of later releases. */
export function toHidePreference(platform: Platform, ruleIds: string[]): HidePreference {
  const isEveryRule = getDefaultHideRules(platform).every((rule) => ruleIds.includes(rule.id));
  return { hideFeeds: ruleIds.length > 0, customHidden: isEveryRule ? [] : ruleIds };
}
