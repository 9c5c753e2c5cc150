import { ROUTE_IDS } from "@/constants/routes";
import type { MessageId, Route, RouteId } from "@/types/platform";

interface AvailableRoute {
  /** Absent if the route needs input. */
  url?: string;
  description: MessageId;
  /** Its presence makes the route Beta. */
  betaReason?: MessageId;
  emptyQueryLabel?: MessageId;
  layout?: Route["layout"];
}

type RouteDefinition = AvailableRoute | { unavailableReason: MessageId };

/** For a page that only the desktop layout has. */
export const DESKTOP_SITE = {
  layout: "desktop",
  betaReason: /* i18n */ "Opens the desktop site, which can look small",
} as const;

function getStatus(definition: RouteDefinition): Route["status"] {
  if ("unavailableReason" in definition) return "unavailable";
  return definition.betaReason ? "beta" : "ready";
}

/** Derives each route's tier and status, so that no status can lack its reason. */
export function defineRoutes(definitions: Record<RouteId, RouteDefinition>): Route[] {
  return ROUTE_IDS.map((id) => ({
    id,
    url: null,
    tier: id === "search" || id === "timed" ? "free" : "pro",
    status: getStatus(definitions[id]),
    layout: "mobile",
    ...definitions[id],
  }));
}
