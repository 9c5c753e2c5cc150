import { selectFeedHideRules, toHidePreference } from "@/lib/hidePreferences";
import { toggleItem } from "@/lib/list";
import type { Platform } from "@/types/platform";
import type { PlatformPref } from "@/types/records";

import { useApp, useIsPro, useRecords } from "./useApp";
import { useProGate } from "./useProGate";

/** One platform's hide rules in force. Changing them leads a free user to the Paywall. */
export function useFeedHiding(platform: Platform) {
  const { profiles } = useApp();
  const runIfPro = useProGate();
  const preference = useRecords((records) => records.platformPrefs[platform.id]);
  const ruleIds = selectFeedHideRules(platform, preference, useIsPro()).map((rule) => rule.id);
  const updatePreference = (changes: Partial<PlatformPref>) =>
    runIfPro(() => profiles.updatePlatformPref(platform.id, changes));

  return {
    ruleIds,
    setHideFeeds: (hideFeeds: boolean) => updatePreference({ hideFeeds }),
    toggleRule: (ruleId: string) =>
      updatePreference(toHidePreference(platform, toggleItem(ruleIds, ruleId))),
  };
}
