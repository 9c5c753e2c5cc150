export interface Clock {
  /** Epoch milliseconds. The user can change it. */
  getWallTime(): number;
  /** Milliseconds from an arbitrary origin. It never jumps, but may stand still in device sleep. */
  getMonotonicTime(): number;
  /** Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
  /**
   * Present where `Date` does not follow the device's time zone by itself. It reloads the
   * JavaScript if the zone has changed, so call it only while nothing is unsaved.
   */
  syncTimeZone?: () => Promise<void>;
}
