import type { MessageId } from "./platform";

export interface ScopedHideTarget {
  /** One CSS selector. A list would be voided whole by one selector that the engine rejects. */
  selector: string;
  /** URL patterns, in the notation of `blockedPatterns`. Absent means every page. */
  paths?: string[];
  /** The tag name of the element in whose open shadow root `selector` applies. */
  shadowHost?: string;
  /**
   * Absent means `display: none`. "collapse" leaves a zero-height box, for virtualized lists.
   * "unlock-scroll" undoes the scroll lock that a hidden dialog leaves on the matched element.
   */
  effect?: "collapse" | "unlock-scroll";
}

/** A bare string is a selector that is hidden on every page. */
export type HideTarget = string | ScopedHideTarget;

export interface HideRule {
  /** Stored in `PlatformPref.customHidden`, so it must not change between releases. */
  id: string;
  name: MessageId;
  targets: HideTarget[];
  /** Follows `Settings.ytAdsFilter` instead of the feed hiding switches. */
  isAdFilter?: boolean;
}
