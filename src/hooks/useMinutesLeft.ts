import { getMinutesLeft } from "@/lib/usage";

import { useNow, useRecords } from "./useApp";

/** Infinity when there is no daily limit. */
export function useMinutesLeft(): number {
  const now = useNow();
  return useRecords((records) => getMinutesLeft(records, now));
}
