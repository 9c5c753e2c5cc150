import { useMemo } from "react";

import { getActiveRoutines } from "@/lib/routines";
import type { RouteId } from "@/types/platform";

import { useNow, useRecords } from "./useApp";

/** Sorted by start time. */
export function useRoutines() {
  const routines = useRecords((records) => records.routines);
  return useMemo(
    () =>
      Object.values(routines).sort((first, second) =>
        first.start + first.id < second.start + second.id ? -1 : 1,
      ),
    [routines],
  );
}

/** The active routines that close `routeId`, joined for display. Empty if there are none. */
export function useClosingRoutineNames(routeId: RouteId): string {
  return getActiveRoutines(useRoutines(), useNow())
    .filter((routine) => !routine.allowedRoutes.includes(routeId))
    .map((routine) => routine.name)
    .join(", ");
}
