// Cancels the navigations that can be cancelled, and has every other URL change checked.
import { isAllowedVerdict } from "@/lib/urlPolicy";

import { isAutoAdvance, resetAutoplay } from "./autoplay";
import { reportBlocked } from "./bridge";
import {
  addListeners,
  findInPath,
  getPageUrl,
  isCurrentPage,
  navigationApi,
  resolveUrl,
  stopEvent,
} from "./dom";
import {
  allowedEntry,
  checkLocation,
  followRewrite,
  judgeDestination,
  prepareHistoryCall,
  refreshPage,
} from "./pageState";
import { restorePage } from "./restore";
import { isOwnNavigation, observeHistory } from "./sessionHistory";
import { veil } from "./veil";

/** Scripts, generated downloads and blank windows load no page of any site. */
const LOCAL_SCHEME_PATTERN = /^(javascript|blob|data|about):/;

/** Returns whether the caller must cancel the navigation to `url`, and if so tells the app. */
const refuseNavigation = (url: string | undefined) => {
  if (!url || LOCAL_SCHEME_PATTERN.test(url) || isCurrentPage(url)) return false;
  const verdict = judgeDestination(url);
  if (isAllowedVerdict(verdict)) return false;
  if (!veil && verdict.kind !== "app" && !followRewrite(url, verdict)) reportBlocked(url, false);
  return true;
};

const cancelEvent = (event: Event) => {
  event.preventDefault();
  stopEvent(event);
};

const handleClick = (event: Event) => {
  const href = findInPath(event, ":any-link")?.getAttribute("href");
  // A fragment link is a button, even where a <base> element resolves it to the home page.
  if (!href || href.startsWith("#")) return;
  const url = resolveUrl(href);
  if (refuseNavigation(url)) cancelEvent(event);
  else if (event.isTrusted) resetAutoplay(url);
};

const handleNavigate = (event: NavigateEvent) => {
  const { url, sameDocument } = event.destination;
  // A sign-in form can post to a blocked URL. The start check judges the response.
  if (isOwnNavigation || sameDocument || !event.cancelable || event.formData) return;
  if (isAutoAdvance(getPageUrl(), url) || refuseNavigation(url)) cancelEvent(event);
};

const handleTraversal = () => {
  resetAutoplay();
  // A browser's own Back button sends no "restore" command.
  if (veil && getPageUrl() === allowedEntry?.url) restorePage(getPageUrl());
};

export const installNavigationGuard = () => {
  addListeners(["click"], handleClick);
  if (navigationApi) addListeners(["navigate"], handleNavigate, navigationApi);

  const openWindow = window.open;
  window.open = (url, ...options) =>
    url && refuseNavigation(resolveUrl(url)) ? null : openWindow(url, ...options);

  observeHistory(prepareHistoryCall, handleTraversal, checkLocation);
  addListeners(["pageshow"], (event: PageTransitionEvent) => {
    // No start script runs in a document that returns from the back-forward cache.
    if (!event.persisted) return;
    handleTraversal();
    refreshPage();
  });
};
