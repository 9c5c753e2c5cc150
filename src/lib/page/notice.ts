import type { UrlPolicy } from "@/types/verdict";

import { isOnBlockedUrl, type NoticeVerdict, type PageState } from "./pageState";

/** The most loads of a route that redirects to a feed, since sites ban clients that loop. */
export const MAX_UNTOUCHED_LOADS = 2;

/** What Back does on a notice. */
export type NoticeExit =
  /** The page never moved. */
  | "dismiss"
  /** The guard returns to the last allowed page. */
  | "restore"
  /** The route redirected to a feed: load it once more. */
  | "retry-route"
  /** Sign-in ended on the feed: load the route, not the sign-in page. */
  | "continue-to-route"
  /** Sign-in ended on another purpose's page: load the page from before the sign-in. */
  | "reload-page"
  /** There is no page to return to. */
  | "none";

export function isSignInUrl(url: string, policy: UrlPolicy): boolean {
  const verdict = policy(url);
  return verdict.kind === "allow" && verdict.isSignIn;
}

export function getNoticeVerdict(page: PageState): NoticeVerdict | undefined {
  if (page.commandUrl !== undefined) return undefined;
  return page.refusal ?? page.guardBlock ?? page.viewBlock;
}

export function getNoticeExit(page: PageState, policy: UrlPolicy): NoticeExit {
  const kind = getNoticeVerdict(page)?.kind;
  if (kind === "feed" && page.untouchedLoadCount >= MAX_UNTOUCHED_LOADS) return "none";
  if (page.currentUrl === undefined) return kind === "feed" ? "retry-route" : "none";
  if (isSignInUrl(page.currentUrl, policy)) {
    if (kind === "feed") return "continue-to-route";
    if (kind === "purpose") return "reload-page";
  }
  if (kind === "feed" && page.untouchedLoadCount > 0) return "retry-route";
  return isOnBlockedUrl(page) ? "restore" : "dismiss";
}
