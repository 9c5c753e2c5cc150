import type { RouteId } from "./platform";

export type Verdict =
  | { kind: "allow"; isSignIn: boolean }
  | { kind: "single"; itemId: string }
  | {
      kind: "feed";
      /** The one video that the URL names, as a normal page. Opened only on the user's tap. */
      singleItemUrl?: string;
      /** The permalink of the one post that the URL names. Opened without a notice. */
      rewriteUrl?: string;
    }
  /** `url` is the target after unwrapping any link shim, here and for "external". */
  | { kind: "purpose"; routeId: RouteId; url: string }
  | { kind: "external"; host: string; url: string }
  | { kind: "app" };

/** Judges a main-frame URL. `currentUrl` is the allowed page that the user is on. Never throws. */
export type UrlPolicy = (url: string, currentUrl?: string) => Verdict;
