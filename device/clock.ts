import type { Clock } from "@/services/clock";

export const clock: Clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
