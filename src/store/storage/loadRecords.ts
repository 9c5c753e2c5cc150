import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "@badrap/valita";

import { DAY_MS } from "@/constants/time";
import { findPlatform } from "@/platforms";
import {
  COLLECTION_SCHEMAS,
  SINGLETON_SCHEMAS,
  type CollectionItem,
  type CollectionName,
  type Records,
} from "@/types/records";
import { jsonText } from "@/types/schemas";

import { createDefaultRecords, FORMAT_VERSION, getItemId, parseKey } from "./format";

const SESSION_RETENTION_MS = 90 * DAY_MS;

const schemasByGroup = new Map<string, v.Type<object | null>>(
  Object.entries({ ...SINGLETON_SCHEMAS, ...COLLECTION_SCHEMAS }),
);

const envelopeSchema = jsonText.chain(
  v.object({ version: v.number(), data: v.unknown().optional() }),
);

export class NewerFormatError extends Error {}

export interface LoadResult {
  records: Records;
  /** Values that failed validation, by key. */
  damagedValues: Map<string, string>;
  expiredKeys: string[];
}

function isCollectionName(group: string): group is CollectionName {
  return group in COLLECTION_SCHEMAS;
}

/** Undefined if `value` is damaged. */
function parseRecord(group: string, id: string, value: string): object | undefined {
  const envelope = envelopeSchema.try(value, { mode: "strip" });
  const schema = schemasByGroup.get(group);
  if (!envelope.ok || !schema) return undefined;
  const { version, data } = envelope.value;
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(`"${group}" has format ${version}; expected ${FORMAT_VERSION}.`);
  }
  const result = schema.try(data, { mode: "strip" });
  const record = result.ok ? result.value : null;
  if (record === null) return undefined;
  // An item under another id's key could be neither edited nor deleted.
  const itemId = isCollectionName(group) ? getItemId(record as CollectionItem<typeof group>) : "";
  if (itemId !== id) return undefined;
  const hasUnknownPlatform = "platformId" in record && !findPlatform(String(record.platformId));
  return hasUnknownPlatform ? undefined : record;
}

/** Only reads, so a failure or a newer format leaves storage exactly as it was. */
export async function loadRecords(now: number): Promise<LoadResult> {
  const recordKeys: string[] = [];
  const expiredKeys: string[] = [];
  for (const key of await AsyncStorage.getAllKeys()) {
    const { group, id } = parseKey(key);
    if (schemasByGroup.has(group)) recordKeys.push(key);
    if (group === "sessions" && Number(id) < now - SESSION_RETENTION_MS) expiredKeys.push(key);
  }

  const records = createDefaultRecords();
  const damagedValues = new Map<string, string>();
  for (const [key, value] of await AsyncStorage.multiGet(recordKeys)) {
    // iOS answers null for a listed key whose file is gone, after a kill during its removal.
    if (value === null) continue;
    const { group, id } = parseKey(key);
    const record = parseRecord(group, id, value);
    if (!record) damagedValues.set(key, value);
    else if (isCollectionName(group)) Object.assign(records[group], { [id]: record });
    else Object.assign(records, { [group]: record });
  }
  return { records, damagedValues, expiredKeys };
}
