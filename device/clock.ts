import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

import type { Clock } from "@/services/clock";

const getTimeZone = () => getCalendars()[0].timeZone;
const launchTimeZone = getTimeZone();

export const clock: Clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  // Hermes caches UTC offsets for the life of its runtime, and React Native never resets them.
  async syncTimeZone() {
    if (getTimeZone() !== launchTimeZone) await reloadAppAsync("The time zone changed.");
  },
};
