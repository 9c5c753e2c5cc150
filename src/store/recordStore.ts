import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand/vanilla";

import type {
  CollectionItem,
  CollectionName,
  Records,
  Session,
  Settings,
  SingletonName,
  Singletons,
} from "@/types/records";

import { buildKey, getItemId, serializeRecord } from "./storage/format";
import type { LoadResult } from "./storage/loadRecords";
import { createWriteQueue } from "./storage/writeQueue";

/** The stored records. Built from a `LoadResult`, so nothing can be written before a good read. */
export function createRecordStore(loaded: LoadResult, now: number) {
  const state = createStore<Records>(() => loaded.records);
  const status = createStore(() => ({
    hasSaveFailed: false,
    damagedCount: loaded.damagedValues.size,
  }));
  const { enqueueWrite, flushWrites } = createWriteQueue((hasSaveFailed) =>
    status.setState({ hasSaveFailed }),
  );

  function setSingleton<Name extends SingletonName>(name: Name, value: Singletons[Name]) {
    enqueueWrite(buildKey(name), value && serializeRecord(value));
    state.setState({ [name]: value });
  }

  function putItem<Name extends CollectionName>(name: Name, item: CollectionItem<Name>) {
    const id = getItemId(item);
    enqueueWrite(buildKey(name, id), serializeRecord(item));
    state.setState((records) => ({ [name]: { ...records[name], [id]: item } }));
  }

  function removeItem(name: CollectionName, id: string) {
    const items = { ...state.getState()[name] };
    delete items[id];
    enqueueWrite(buildKey(name, id), null);
    state.setState({ [name]: items });
  }

  function updateSettings(changes: Partial<Settings>) {
    setSingleton("settings", { ...state.getState().settings, ...changes });
  }

  function archiveSession(session: Session) {
    enqueueWrite(buildKey("sessions", session.startedAt, session.id), serializeRecord(session));
  }

  /** Bypasses the queue, where a removal would go ahead although its copy had failed. */
  async function cleanStorage() {
    try {
      if (loaded.expiredKeys.length > 0) await AsyncStorage.multiRemove(loaded.expiredKeys);
      for (const [key, value] of loaded.damagedValues) {
        await AsyncStorage.setItem(buildKey("damaged", now, key), value);
        await AsyncStorage.removeItem(key);
      }
    } catch {
      // What could not be moved stays in place, and the next launch tries again.
    }
  }

  return {
    state,
    status,
    setSingleton,
    putItem,
    removeItem,
    updateSettings,
    archiveSession,
    cleanStorage,
    flushWrites,
    dismissDamageNotice: () => status.setState({ damagedCount: 0 }),
  };
}

export type RecordStore = ReturnType<typeof createRecordStore>;
