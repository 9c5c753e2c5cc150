import { createStore } from "zustand/vanilla";

import { getNextBoundary } from "@/lib/routines";
import type { Clock } from "@/services/clock";

import type { RecordStore } from "./recordStore";

/**
 * The time that screens render against. It moves at midnight, at a routine's boundary, on return
 * to the foreground and on navigation, through one timer and no polling.
 */
export function createTimeStore(clock: Clock, records: RecordStore) {
  const state = createStore(() => ({ now: clock.getWallTime(), isForeground: false }));
  let cancelTimer: (() => void) | undefined;

  function refreshTime(isForeground = state.getState().isForeground) {
    const now = clock.getWallTime();
    const boundary = getNextBoundary(Object.values(records.state.getState().routines), now);
    cancelTimer?.();
    cancelTimer = isForeground ? clock.startTimer(boundary - now, () => refreshTime()) : undefined;
    state.setState({ now, isForeground });
  }

  /** Also fires for the first `setForeground(true)`, which is the launch. */
  function onForegroundChange(handler: (isForeground: boolean) => void) {
    state.subscribe(({ isForeground }, previous) => {
      if (isForeground !== previous.isForeground) handler(isForeground);
    });
  }

  records.state.subscribe(({ routines, entitlement }, previous) => {
    if (routines !== previous.routines || entitlement !== previous.entitlement) refreshTime();
  });

  return {
    state,
    onForegroundChange,
    refreshTime: () => refreshTime(),
    setForeground: (isForeground: boolean) => refreshTime(isForeground),
  };
}

export type TimeStore = ReturnType<typeof createTimeStore>;
