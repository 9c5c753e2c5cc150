import AsyncStorage from "@react-native-async-storage/async-storage";

/** Backs the mocked AsyncStorage with `initialEntries`, and returns its state and fault switches. */
export function mockStorage(initialEntries) {
  const entries = new Map(initialEntries);
  const storage = {
    entries,
    /** Each successful write, with the entries that a kill directly after it would leave. */
    writes: [],
    /** The maximum of `getSize()`. A write beyond it rejects. */
    capacity: Infinity,
    shouldFailWrite: (_key) => false,
    getSize: () => [...entries.values()].reduce((size, value) => size + value.length, 0),
  };

  /** A null `value` removes `key`. */
  async function writeValue(key, value) {
    const growth = (value?.length ?? 0) - (entries.get(key)?.length ?? 0);
    if (storage.shouldFailWrite(key) || storage.getSize() + growth > storage.capacity) {
      throw new Error(`Failed to write "${key}".`);
    }
    if (value === null) entries.delete(key);
    else entries.set(key, value);
    storage.writes.push({ key, snapshot: [...entries] });
  }

  Object.assign(AsyncStorage, {
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    setItem: writeValue,
    removeItem: (key) => writeValue(key, null),
    multiRemove: (keys) => Promise.all(keys.map((key) => writeValue(key, null))),
  });
  return storage;
}
