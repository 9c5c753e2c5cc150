import type { ROUTE_IDS } from "@/constants/routes";

import type { HideRule, HideTarget } from "./hideRule";
import type { UrlRules } from "./urlRules";

export type RouteId = (typeof ROUTE_IDS)[number];

/**
 * English text that is also its own Lingui message id. Adapters mark it with an `i18n` comment
 * instead of a macro, so that Node scripts can import them without Babel.
 */
export type MessageId = string;

export interface Route {
  id: RouteId;
  /** The page that opens when the user types nothing. Null if input is required or the route is unavailable. */
  url: string | null;
  tier: "free" | "pro";
  status: "ready" | "beta" | "unavailable";
  /** One short line that says what will open. Absent on unavailable routes. */
  description?: MessageId;
  betaReason?: MessageId;
  unavailableReason?: MessageId;
  /** The confirm button's label for a search with no query, such as "Find people". */
  emptyQueryLabel?: MessageId;
  layout: "mobile" | "desktop";
}

/** A prefix in the search field that opens one named page instead of search results. */
export interface SearchShortcut {
  /** Lower case, such as "@" or "r/". */
  prefix: string;
  kind: "account" | "community" | "hashtag";
  /** A URL template in which `{name}` is replaced. */
  url: string;
}

export interface Platform extends UrlRules {
  id: string;
  name: string;
  homeUrl: string;
  signInUrl: string;
  /** A URL template in which `{query}` is replaced. */
  searchUrl: string;
  searchShortcuts: SearchShortcut[];
  /** Domains that serve the same paths with separate cookies. An account lives on one of them. */
  profileDomains?: string[];
  /** Replaces the web view's own user agent on routes with the mobile layout. */
  mobileUserAgents?: { ios?: string; android?: string };
  /** All six routes, in `ROUTE_IDS` order. */
  routes: Route[];
  hideRules: HideRule[];
  /** Markup that only a blocked feed uses. It stays hidden when hide rules are switched off. */
  feedContainers: HideTarget[];
  deepLink?: string;
  storeUrls: { ios: string; android: string };
  /** `icon` is an SVG file in an icon package; the generate script extracts its path. */
  glyph: { icon: string; background: string; foreground: string };
  /** YYYY-MM-DD of the last revision of these rules. */
  rulesDate: string;
}
