import { getPageUrl, navigationApi } from "./dom";
import { allowedEntry, refreshPage } from "./pageState";
import { getEntryIndex, loadDocument, replaceEntry } from "./sessionHistory";
import { isRedrawn, takeAlignedSnapshot } from "./snapshot";
import { isRecovering, markRecovery, removeVeil, veil } from "./veil";

const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 20;

/** Starts a return to `url` through history. Returns false if no known entry has that URL. */
const traverseTo = (url: string) => {
  // A document that started on a blocked URL has no allowed entry of its own.
  const entry = allowedEntry ?? navigationApi?.activation?.from;
  if (entry?.url !== url || (!allowedEntry && entry.index < 0)) return false;
  if (getPageUrl() === url) return true;
  const delta = entry.index - getEntryIndex();
  if (delta) {
    history.go(delta);
  } else {
    // The blocked URL replaced the allowed entry.
    const state = allowedEntry?.state;
    replaceEntry(state, url);
    dispatchEvent(new PopStateEvent("popstate", { state }));
  }
  return true;
};

/** Lifts the veil once the router has redrawn the page at `url`, or else loads `url` again. */
export const restorePage = (url: string) => {
  if (!veil) return refreshPage();
  if (isRecovering()) return;
  markRecovery();
  const allowedSnapshot = veil.snapshot;
  const blockedSnapshot = takeAlignedSnapshot(allowedSnapshot);
  if (!traverseTo(url)) return loadDocument(url, true);

  let pollCount = 0;
  const timer = setInterval(() => {
    if (getPageUrl() === url && isRedrawn(allowedSnapshot, blockedSnapshot)) {
      clearInterval(timer);
      removeVeil();
      refreshPage();
    } else if (++pollCount > MAX_POLL_COUNT) {
      clearInterval(timer);
      loadDocument(url, true);
    }
  }, POLL_INTERVAL_MS);
};
