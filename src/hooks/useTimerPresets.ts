import { DEFAULT_TIMER_PRESETS } from "@/constants/limits";

import { useIsPro, useRecords } from "./useApp";

/** Saved presets count only while Pro lasts. */
export function useTimerPresets(): number[] {
  const savedPresets = useRecords((records) => records.settings.timerPresets);
  return useIsPro() ? savedPresets : DEFAULT_TIMER_PRESETS;
}
