import { createDailyUsage, splitSpanByDate } from "@/lib/usage";
import type { DailyUsage } from "@/types/records";

import type { RecordStore } from "./recordStore";

/**
 * The day totals that the open session has changed. They are saved inside that session's record
 * while it runs, and copied to their own records when it stops. Being totals, not increments, they
 * can be copied twice after a kill without counting twice.
 */
export function createUsageBuffer(records: RecordStore, savedTotals: DailyUsage[]) {
  const totals = new Map(savedTotals.map((total) => [total.date, total]));
  const getStoredMs = (date: string) => records.state.getState().usage[date]?.focusedMs ?? 0;

  function addSpan(startAt: number, spanMs: number) {
    for (const part of splitSpanByDate(startAt, spanMs)) {
      const previousMs = totals.get(part.date)?.focusedMs ?? getStoredMs(part.date);
      totals.set(part.date, createDailyUsage(part.date, previousMs + part.spanMs));
    }
  }

  function commitTotals() {
    for (const total of totals.values()) {
      if (total.focusedMs > getStoredMs(total.date)) records.putItem("usage", total);
    }
    totals.clear();
  }

  return { addSpan, commitTotals, getTotals: () => [...totals.values()] };
}
