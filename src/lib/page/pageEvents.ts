import type { SurfaceEvent } from "@/services/webSurface";
import type { GuardMessage } from "@/types/guard";
import type { UrlPolicy, Verdict } from "@/types/verdict";

import { isAllowedVerdict } from "../urlPolicy";
import { isSignInUrl, MAX_UNTOUCHED_LOADS } from "./notice";
import {
  createPageState,
  getReloadUrl,
  isOnBlockedUrl,
  judgeNavigation,
  type NoticeVerdict,
  type PageState,
} from "./pageState";

type PageEvent =
  Exclude<SurfaceEvent, { type: "message" }> | Exclude<GuardMessage, { type: "suspended" }>;

/** The view's URL events can lag behind the guard's messages by a few history calls. */
const GUARDED_URL_COUNT = 4;

/** The guard can know more than the URL shows, so whatever it stopped counts as a feed. */
function toNoticeVerdict(verdict: Verdict): NoticeVerdict {
  return isAllowedVerdict(verdict) || verdict.kind === "app" ? { kind: "feed" } : verdict;
}

/** A restore is done once both the guard and the view are off the blocked URL. */
function completeRestore(previous: PageState, next: PageState): PageState {
  const hasReturned = isOnBlockedUrl(previous) && !isOnBlockedUrl(next);
  return hasReturned ? { ...next, commandUrl: undefined } : next;
}

function applyRefusal(page: PageState, verdict: Verdict): PageState {
  if (verdict.kind !== "app") return { ...page, refusal: toNoticeVerdict(verdict) };
  // An app link is dropped quietly, unless it was all that the first request produced.
  const hasDocument = page.currentUrl !== undefined || page.guard !== undefined;
  return hasDocument ? page : { ...page, hasFailed: true };
}

function applyViewUrl(page: PageState, url: string, policy: UrlPolicy): PageState {
  const verdict = judgeNavigation(page, url, policy);
  if (!isAllowedVerdict(verdict)) return { ...page, viewBlock: toNoticeVerdict(verdict) };
  const isStandalone = isAllowedVerdict(policy(url)) && !isSignInUrl(url, policy);
  return completeRestore(page, {
    ...page,
    currentUrl: url,
    standaloneUrl: isStandalone ? url : page.standaloneUrl,
    pendingUrl: page.pendingUrl === url ? undefined : page.pendingUrl,
    viewBlock: undefined,
    isAwaitingGuard: page.isAwaitingGuard || !page.guard?.urls.includes(url),
  });
}

function applyGuardReady(page: PageState, url: string, documentId: string): PageState {
  const knownUrls = page.guard?.documentId === documentId ? page.guard.urls : [];
  const urls = [url, ...knownUrls.filter((known) => known !== url)].slice(0, GUARDED_URL_COUNT);
  const guard = { documentId, urls };
  // A report from the outgoing document does not apply to `pendingUrl`.
  if (page.pendingUrl !== undefined && knownUrls.length > 0) return { ...page, guard };
  return completeRestore(page, {
    ...page,
    guard,
    // This message can precede the view's URL event, but the view did report this request.
    currentUrl: url === page.pendingUrl ? url : page.currentUrl,
    pendingUrl: undefined,
    guardBlock: undefined,
    isAwaitingGuard: false,
  });
}

export function applyPageEvent(page: PageState, event: PageEvent, policy: UrlPolicy): PageState {
  if (page.hasFailed) return page;
  const judgeUrl = (url: string) => judgeNavigation(page, url, policy);

  switch (event.type) {
    case "loadstart":
      return {
        ...page,
        pendingUrl: event.url,
        isAwaitingGuard: true,
        guardBlock: undefined,
        viewBlock: undefined,
        commandUrl: undefined,
      };
    case "loadend":
      return { ...page, pendingUrl: undefined };
    case "refused":
      return applyRefusal({ ...page, pendingUrl: undefined }, judgeUrl(event.url));
    case "url":
      return applyViewUrl({ ...page, canGoBack: event.canGoBack }, event.url, policy);
    case "failed":
      return event.kind === "scheme" && page.untouchedLoadCount < MAX_UNTOUCHED_LOADS
        ? createPageState(getReloadUrl({ ...page, pendingUrl: undefined }, policy), page)
        : { ...page, hasFailed: true };
    case "ready":
      return isAllowedVerdict(judgeUrl(event.url))
        ? applyGuardReady(page, event.url, event.documentId)
        : page;
    case "blocked":
      return event.isVeiled
        ? { ...page, guardBlock: toNoticeVerdict(judgeUrl(event.url)) }
        : applyRefusal(page, judgeUrl(event.url));
    case "interaction":
      return { ...page, untouchedLoadCount: 0 };
  }
}
