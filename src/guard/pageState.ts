// Judges the URL that the document is on, and veils the document while that URL is blocked.
import { createUrlPolicy, isAllowedVerdict } from "@/lib/urlPolicy";
import type { Verdict } from "@/types/verdict";

import { isAutoAdvance, resetAutoplay, saveEndedUrl } from "./autoplay";
import { reportBlocked, reportReady, reportReadyIfChanged } from "./bridge";
import { judgeUrl, purpose, urlRules } from "./config";
import { getPageUrl, isCurrentPage } from "./dom";
import { applyHideRules } from "./hideRules";
import { setPagerLockMode } from "./pagerLock";
import { visitAllRoots } from "./roots";
import { getEntryIndex, loadDocument } from "./sessionHistory";
import { applyVeil, isRecovering, markRecovery, veil } from "./veil";

/** The last allowed history entry of this document. */
export let allowedEntry: { url: string; index: number; state: unknown } | undefined;

export const judgeDestination = (url: string) => {
  if (allowedEntry) return judgeUrl(url, allowedEntry.url);
  // The referrer can only widen a new document's verdict, as for a reply composer. It must not
  // narrow it, because the app may open one single item directly after another.
  const verdict = judgeUrl(url);
  return isAllowedVerdict(verdict) ? verdict : judgeUrl(url, document.referrer);
};

/** Loads the permalink that `verdict` names, if any. Returns whether it did. */
export const followRewrite = (url: string, verdict: Verdict) => {
  const rewriteUrl = verdict.kind === "feed" && verdict.rewriteUrl;
  const previousUrl = allowedEntry?.url ?? document.referrer;
  // A permalink that redirects back to `url` would loop.
  if (!rewriteUrl || previousUrl === rewriteUrl || previousUrl === url) return false;
  loadDocument(rewriteUrl, !!veil);
  return true;
};

/** Reloads the finished video at `url` with no notice. The router is already drawing the next. */
export const undoAutoAdvance = (url: string) => {
  applyVeil();
  markRecovery();
  resetAutoplay();
  saveEndedUrl(url);
  loadDocument(url, true);
};

const configurePage = (url: string, verdict: Verdict) => {
  const isFollowedFeed =
    purpose === "timed" && createUrlPolicy(urlRules, "search")(url).kind === "feed";
  const isSignIn = verdict.kind === "allow" && verdict.isSignIn;
  if (isFollowedFeed || isSignIn) setPagerLockMode("off");
  else setPagerLockMode(verdict.kind === "single" ? "single" : "auto");
  applyHideRules(url, isSignIn);
  visitAllRoots();
};

export const checkLocation = () => {
  // A feed can rewrite its URL to an allowed one, so only a restore lifts the veil.
  if (veil) return;
  const url = getPageUrl();
  if (url !== allowedEntry?.url) {
    if (allowedEntry && isAutoAdvance(allowedEntry.url, url)) {
      return undoAutoAdvance(allowedEntry.url);
    }
    const verdict = judgeDestination(url);
    if (!isAllowedVerdict(verdict)) {
      applyVeil();
      if (!followRewrite(url, verdict)) reportBlocked(url, true);
      return;
    }
    // An overlay that only sets the fragment leaves the site's autoplay countdown running.
    if (allowedEntry && !isCurrentPage(allowedEntry.url)) resetAutoplay();
    configurePage(url, verdict);
  }
  allowedEntry = { url, index: getEntryIndex(), state: history.state };
  reportReadyIfChanged(url);
};

/**
 * Returns whether a history call to `url` may go through. A blocked one does: if it were dropped,
 * the router would draw the feed under the old URL.
 */
export const prepareHistoryCall = (url: string) => {
  if (veil || !allowedEntry) return true;
  if (isAutoAdvance(allowedEntry.url, url)) {
    undoAutoAdvance(allowedEntry.url);
    return false;
  }
  if (isAllowedVerdict(judgeDestination(url))) reportReadyIfChanged(url);
  return true;
};

/** Checks the URL, adopts the sheets again and reports the state even if it is unchanged. */
export const refreshPage = () => {
  if (veil) {
    // The app injects again on each URL event, and must not reopen its notice during a restore.
    if (!isRecovering()) reportBlocked(veil.url, true);
  } else if (getPageUrl() === allowedEntry?.url) {
    reportReady(getPageUrl());
  }
  checkLocation();
  visitAllRoots();
};
