import type { PageState } from "@/lib/page/pageState";
import type { WebSurfaceProps } from "@/services/webSurface";
import type { PageDestination } from "@/types/destination";

/** Held in memory only: queries and visited URLs are never stored. */
export interface WebSessionState {
  /** Undefined while a resumed session waits for its query. */
  destination?: PageDestination;
  page?: PageState;
  /** Undefined until the profile's store is known. */
  surfaceConfig?: Pick<WebSurfaceProps, "storageKey" | "script" | "userAgent">;
  dialog?: "query" | "end";
  isScreenFocused: boolean;
  isSuspended: boolean;
  /** The view is unmounted, because its page did not confirm that it is silent. */
  isViewDiscarded: boolean;
}
