import { ROUTE_IDS } from "@/constants/routes";
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from "@/constants/time";
import type { RouteId } from "@/types/platform";
import type { Routine } from "@/types/records";

import { parseLocalTime } from "./localTime";

/** Routines repeat weekly; the extra day covers a daylight-saving shift. */
const SEARCH_HORIZON_MS = 8 * DAY_MS;

export const DEFAULT_ALLOWED_ROUTES: Record<Routine["type"], RouteId[]> = {
  focus: ROUTE_IDS.filter((routeId) => routeId !== "timed"),
  sleep: [],
};

function toMinuteOfDay(time: string): number {
  const { hour, minute } = parseLocalTime(time);
  return hour * 60 + minute;
}

/** A time picker cannot say 24:00, so an end of 23:59 stands for it. */
function getWindow({ start, end }: Routine): [startMinute: number, endMinute: number] {
  return [toMinuteOfDay(start), end === "23:59" ? MINUTES_PER_DAY : toMinuteOfDay(end)];
}

function getWallClock(instant: number) {
  const date = new Date(instant);
  return { day: date.getDay(), minute: date.getHours() * 60 + date.getMinutes() };
}

export function getActiveRoutines(routines: Routine[], now: number): Routine[] {
  const { day, minute } = getWallClock(now);
  return routines.filter((routine) => {
    if (!routine.enabled) return false;
    const [start, end] = getWindow(routine);
    const hasStartedToday = routine.days.includes(day) && minute >= start;
    if (start <= end) return hasStartedToday && minute < end;
    const previousDay = (day + 6) % 7;
    return hasStartedToday || (routine.days.includes(previousDay) && minute < end);
  });
}

export function getAllowedRoutes(routines: Routine[], now: number): RouteId[] {
  const activeRoutines = getActiveRoutines(routines, now);
  return ROUTE_IDS.filter((routeId) =>
    activeRoutines.every((routine) => routine.allowedRoutes.includes(routeId)),
  );
}

/** The next routine start, routine end, midnight or daylight-saving change after `now`. */
export function getNextBoundary(routines: Routine[], now: number): number {
  const { minute } = getWallClock(now);
  const laterMinutes = routines
    .filter((routine) => routine.enabled)
    .flatMap(getWindow)
    .filter((boundaryMinute) => boundaryMinute > minute);
  const minuteStart = Math.floor(now / MINUTE_MS) * MINUTE_MS;
  let boundary = minuteStart + (Math.min(MINUTES_PER_DAY, ...laterMinutes) - minute) * MINUTE_MS;

  // Wall-clock arithmetic holds only while the UTC offset does, so stop where that changes.
  const offset = new Date(now).getTimezoneOffset();
  while (new Date(boundary - MINUTE_MS).getTimezoneOffset() !== offset) boundary -= MINUTE_MS;
  return boundary;
}

/**
 * When the first and the last of the routes that are closed now open again, following routines
 * that overlap or adjoin. Undefined means never.
 */
export function getAccessReturn(routines: Routine[], now: number) {
  const allowedNow = getAllowedRoutes(routines, now);
  let closedRoutes = ROUTE_IDS.filter((routeId) => !allowedNow.includes(routeId));
  let firstAt: number | undefined;
  let instant = now;
  while (closedRoutes.length > 0 && instant < now + SEARCH_HORIZON_MS) {
    instant = getNextBoundary(routines, instant);
    const allowedRoutes = getAllowedRoutes(routines, instant);
    if (closedRoutes.some((routeId) => allowedRoutes.includes(routeId))) firstAt ??= instant;
    closedRoutes = closedRoutes.filter((routeId) => !allowedRoutes.includes(routeId));
    if (closedRoutes.length === 0) return { firstAt, lastAt: instant };
  }
  return { firstAt, lastAt: undefined };
}
