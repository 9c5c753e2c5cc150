import { MINUTE_MS } from "@/constants/time";
import type { DailyUsage, Records } from "@/types/records";

import { getNextMidnight, toLocalDate } from "./localTime";

/** Splits a span of time at local midnight. */
export function splitSpanByDate(startAt: number, spanMs: number) {
  const parts: { date: string; spanMs: number }[] = [];
  const endAt = startAt + spanMs;
  for (let partStart = startAt; partStart < endAt;) {
    const partEnd = Math.min(endAt, getNextMidnight(partStart));
    parts.push({ date: toLocalDate(partStart), spanMs: partEnd - partStart });
    partStart = partEnd;
  }
  return parts;
}

export function createDailyUsage(date: string, focusedMs: number): DailyUsage {
  return { date, focusedMs, focusedMin: Math.floor(focusedMs / MINUTE_MS) };
}

export function getMinutesUsed(usage: Records["usage"], now: number): number {
  return usage[toLocalDate(now)]?.focusedMin ?? 0;
}

/** Infinity when there is no daily limit. */
export function getMinutesLeft(
  { settings, usage }: Pick<Records, "settings" | "usage">,
  now: number,
): number {
  if (settings.dailyLimitMin === 0) return Infinity;
  return Math.max(0, settings.dailyLimitMin - getMinutesUsed(usage, now));
}
