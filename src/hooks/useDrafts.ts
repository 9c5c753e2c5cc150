import { useMemo } from "react";

import { useRecords } from "./useApp";

/** Most recently edited first. */
export function useDrafts() {
  const drafts = useRecords((records) => records.drafts);
  return useMemo(
    () => Object.values(drafts).sort((first, second) => second.updatedAt - first.updatedAt),
    [drafts],
  );
}
