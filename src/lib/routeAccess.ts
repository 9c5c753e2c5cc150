import type { Route } from "@/types/platform";
import type { Records } from "@/types/records";

import { isProActive } from "./entitlement";
import { getAllowedRoutes } from "./routines";
import { getMinutesLeft } from "./usage";

export type RouteAccess = "routine" | "unavailable" | "pro-required" | "limit-reached" | "open";

/** The one gate in front of every purpose. Where several reasons apply, the first one wins. */
export function getRouteAccess(
  route: Route,
  records: Pick<Records, "routines" | "entitlement" | "settings" | "usage">,
  now: number,
): RouteAccess {
  if (!getAllowedRoutes(Object.values(records.routines), now).includes(route.id)) return "routine";
  if (route.status === "unavailable") return "unavailable";
  if (route.tier === "pro" && !isProActive(records.entitlement, now)) return "pro-required";
  if (route.id === "timed" && getMinutesLeft(records, now) === 0) return "limit-reached";
  return "open";
}
