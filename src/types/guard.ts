import type { HideTarget } from "./hideRule";
import type { RouteId } from "./platform";
import type { UrlRules } from "./urlRules";

/** The data that is injected with the guard's bundle. */
export interface GuardConfig {
  urlRules: UrlRules;
  purpose: RouteId;
  hideTargets: HideTarget[];
}

/** Guard to app. A page can forge any of these, so none may grant time, Pro or a URL. */
export type GuardMessage =
  /**
   * The guard runs in this document, which shows the allowed `url` unveiled. Sent at start, on
   * every repeated injection, after a restore, and for each in-page URL change (before the history
   * call goes through, where the guard wraps it). `documentId` is random per document.
   */
  | { type: "ready"; url: string; documentId: string }
  /**
   * A navigation to `url` was stopped. If `isVeiled`, the page has already moved there and needs a
   * "restore" command; otherwise it was cancelled and the page is unchanged.
   */
  | { type: "blocked"; url: string; isVeiled: boolean }
  /** The first trusted touch, click or key in this document. Tells a tap from a redirect. */
  | { type: "interaction" }
  /** Acknowledges a "suspend" command. */
  | { type: "suspended" };

/** App to guard. */
export type GuardCommand =
  /** Leave full screen, pause all media and keep it paused, in child frames too. */
  | { type: "suspend" }
  | { type: "resume" }
  /** Return from a veiled page through history, or else by loading `url`, the last allowed one. */
  | { type: "restore"; url: string }
  /** Load `url` as a new document. A veiled history entry is replaced, not kept. */
  | { type: "open"; url: string };
