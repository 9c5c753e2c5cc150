import type { Clock } from "@/services/clock";

import { deviceState } from "./deviceState";

interface Timer {
  dueAt: number;
  callback(): void;
}

const timers = new Set<Timer>();
let offsetMs = deviceState.getState().clockOffsetMs;
let wakeUpTimer: ReturnType<typeof setTimeout> | undefined;

function findNextTimer(): Timer | undefined {
  return [...timers].sort((first, second) => first.dueAt - second.dueAt)[0];
}

function fireTimer(timer: Timer) {
  timers.delete(timer);
  timer.callback();
  scheduleWakeUp();
}

function scheduleWakeUp() {
  clearTimeout(wakeUpTimer);
  const timer = findNextTimer();
  if (timer)
    wakeUpTimer = setTimeout(fireTimer, Math.ceil(timer.dueAt - clock.getMonotonicTime()), timer);
}

/** The real clock, plus the time that has been skipped. */
export const clock: Clock = {
  getWallTime: () => Date.now() + offsetMs,
  getMonotonicTime: () => performance.now() + offsetMs,
  startTimer(delayMs, callback) {
    const timer = { dueAt: clock.getMonotonicTime() + delayMs, callback };
    timers.add(timer);
    scheduleWakeUp();
    return () => {
      timers.delete(timer);
      scheduleWakeUp();
    };
  },
};

/** Moves both clocks forward, firing each timer at its own time on the way. */
export function skipTime(durationMs: number) {
  const targetOffsetMs = offsetMs + durationMs;
  const endAt = clock.getMonotonicTime() + durationMs;
  for (let timer = findNextTimer(); timer && timer.dueAt <= endAt; timer = findNextTimer()) {
    offsetMs += Math.max(0, Math.ceil(timer.dueAt - clock.getMonotonicTime()));
    fireTimer(timer);
  }
  offsetMs = Math.max(offsetMs, targetOffsetMs);
  deviceState.setState({ clockOffsetMs: offsetMs });
  scheduleWakeUp();
}
