import type { UrlPolicy, Verdict } from "@/types/verdict";

import { isAllowedVerdict } from "../urlPolicy";

export type NoticeVerdict = Extract<Verdict, { kind: "feed" | "purpose" | "external" }>;

/** What the app knows about the page in one web view. */
export interface PageState {
  /** The web view's React key: a new value mounts a fresh view. */
  viewId: number;
  initialUrl: string;
  /** The last allowed page that the web view itself reported. */
  currentUrl?: string;
  /** The last such page that is not a sign-in page and is allowed from anywhere. */
  standaloneUrl?: string;
  /** An allowed request that has not produced a document yet. */
  pendingUrl?: string;
  canGoBack: boolean;
  /** The document whose guard reported ready, with its latest URLs. */
  guard?: { documentId: string; urls: string[] };
  isAwaitingGuard: boolean;
  /** A navigation that was cancelled; the page is unchanged. */
  refusal?: NoticeVerdict;
  /** The guard says that it has veiled the page. */
  guardBlock?: NoticeVerdict;
  /** The web view says that it is on a blocked URL. No message from the page can clear this. */
  viewBlock?: NoticeVerdict;
  /** The URL that the guard was told to restore or open, until it does. */
  commandUrl?: string;
  hasFailed: boolean;
  /** Views mounted since the user last touched a page; 0 once they have touched this one. */
  untouchedLoadCount: number;
}

/** The state of a freshly mounted view. */
export function createPageState(url: string, previous?: PageState): PageState {
  return {
    viewId: (previous?.viewId ?? 0) + 1,
    initialUrl: url,
    pendingUrl: url,
    standaloneUrl: previous?.standaloneUrl,
    canGoBack: false,
    isAwaitingGuard: true,
    hasFailed: false,
    untouchedLoadCount: (previous?.untouchedLoadCount ?? 0) + 1,
  };
}

/** The page from which the next URL is judged. */
export function getLastAllowedUrl(page: PageState): string {
  return page.currentUrl ?? page.initialUrl;
}

export function judgeNavigation(page: PageState, url: string, policy: UrlPolicy): Verdict {
  return policy(url, getLastAllowedUrl(page));
}

export function getLatestUrl(page: PageState): string {
  return page.pendingUrl ?? getLastAllowedUrl(page);
}

/** The URL for a fresh view. A reply composer is allowed only from its post, so that loads instead. */
export function getReloadUrl(page: PageState, policy: UrlPolicy): string {
  const url = getLatestUrl(page);
  return isAllowedVerdict(policy(url)) ? url : (page.standaloneUrl ?? page.initialUrl);
}

export function isOnBlockedUrl(page: PageState): boolean {
  return page.guardBlock !== undefined || page.viewBlock !== undefined;
}

export function isPageLoading(page: PageState): boolean {
  return page.isAwaitingGuard || page.commandUrl !== undefined;
}
