import { useMemo } from "react";

import { useRecordsWhileFocused } from "./useRecordsWhileFocused";

/** Most recently edited first. */
export function useDrafts() {
  // The editor saves on every key.
  const drafts = useRecordsWhileFocused((records) => records.drafts);
  return useMemo(
    () => Object.values(drafts).sort((first, second) => second.updatedAt - first.updatedAt),
    [drafts],
  );
}
