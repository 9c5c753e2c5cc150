/** A `Clock` that moves only when a test moves it. */
export function createManualClock(startTime) {
  const timers = new Set();
  let monotonicTime = 0;
  let wallOffset = startTime;

  const getNextTimer = () => [...timers].sort((first, second) => first.dueAt - second.dueAt)[0];

  return {
    getWallTime: () => wallOffset + monotonicTime,
    getMonotonicTime: () => monotonicTime,
    getTimerCount: () => timers.size,

    startTimer(delayMs, callback) {
      const timer = { dueAt: monotonicTime + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** Moves both clocks by `spanMs` and runs each timer at its due time. */
    advanceTime(spanMs) {
      const endTime = monotonicTime + spanMs;
      for (let timer = getNextTimer(); timer?.dueAt <= endTime; timer = getNextTimer()) {
        timers.delete(timer);
        monotonicTime = timer.dueAt;
        timer.callback();
      }
      monotonicTime = endTime;
    },

    /** Moves only the wall clock, as a change in the system settings or device sleep does. */
    setWallTime(wallTime) {
      wallOffset = wallTime - monotonicTime;
    },
  };
}
