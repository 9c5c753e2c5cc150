import AsyncStorage from "@react-native-async-storage/async-storage";

/**
 * Writes one key at a time, in order, so that a kill leaves a prefix of the writes. A failed write
 * is retried at each flush and does not hold up the other keys.
 */
export function createWriteQueue(onFlushed: (hasFailed: boolean) => void) {
  /** A null value removes the key. */
  const queuedWrites: [key: string, value: string | null][] = [];
  const failedWrites = new Map<string, string | null>();
  let lastFlush = Promise.resolve(true);
  let isFlushQueued = false;

  /** Returns whether any write succeeded. */
  async function writePendingValues(): Promise<boolean> {
    let hasProgress = false;
    for (const [key, value] of [...failedWrites, ...queuedWrites.splice(0)]) {
      try {
        await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
        failedWrites.delete(key);
        hasProgress = true;
      } catch {
        failedWrites.set(key, value);
      }
    }
    return hasProgress;
  }

  async function drainQueue(): Promise<boolean> {
    isFlushQueued = false;
    // Another pass follows any progress, since a removal may have made room for a failed write.
    let hasProgress = true;
    while (hasProgress) hasProgress = await writePendingValues();
    onFlushed(failedWrites.size > 0);
    return failedWrites.size === 0;
  }

  /** Resolves to whether everything queued so far is stored. */
  function flushWrites(): Promise<boolean> {
    if (!isFlushQueued) lastFlush = lastFlush.then(drainQueue);
    isFlushQueued = true;
    return lastFlush;
  }

  function enqueueWrite(key: string, value: string | null) {
    // Only consecutive writes of `key` are coalesced, since any other merge would reorder writes.
    if (queuedWrites.at(-1)?.[0] === key) queuedWrites.pop();
    queuedWrites.push([key, value]);
    void flushWrites();
  }

  return { enqueueWrite, flushWrites };
}
