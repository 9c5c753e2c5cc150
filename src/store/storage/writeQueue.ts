import AsyncStorage from "@react-native-async-storage/async-storage";

/**
 * Writes one key at a time, in order, keeping only the newest value of each. A failed write stays
 * queued for the next flush and does not hold up the other keys.
 */
export function createWriteQueue(onFlushed: (hasFailed: boolean) => void) {
  /** A null value removes the key. */
  const pendingValues = new Map<string, string | null>();
  let lastFlush = Promise.resolve(true);
  let isFlushQueued = false;

  /** Returns whether any write succeeded. */
  async function writePendingValues(): Promise<boolean> {
    let hasProgress = false;
    for (const [key, value] of [...pendingValues]) {
      try {
        await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
      } catch {
        continue;
      }
      if (pendingValues.get(key) === value) pendingValues.delete(key);
      hasProgress = true;
    }
    return hasProgress;
  }

  async function drainQueue(): Promise<boolean> {
    isFlushQueued = false;
    // Another pass follows any progress, since a removal may have made room for a failed write.
    let hasProgress = true;
    while (hasProgress && pendingValues.size > 0) hasProgress = await writePendingValues();
    onFlushed(pendingValues.size > 0);
    return pendingValues.size === 0;
  }

  /** Resolves to whether everything queued so far is stored. */
  function flushWrites(): Promise<boolean> {
    if (!isFlushQueued) lastFlush = lastFlush.then(drainQueue);
    isFlushQueued = true;
    return lastFlush;
  }

  function enqueueWrite(key: string, value: string | null) {
    pendingValues.delete(key);
    pendingValues.set(key, value);
    void flushWrites();
  }

  return { enqueueWrite, flushWrites };
}
