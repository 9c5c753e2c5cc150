// Detects a site moving from a finished video to the next by itself. The "ended" event alone cannot
// tell, because an ad ends too, so the decision waits for the navigation that follows.
import { addListeners, addUserInputListener, getPageUrl, getTime, tryCall } from "./dom";
import { lockMode } from "./pagerLock";

const NAVIGATION_TYPE_BACK_FORWARD = 2;
const STORAGE_KEY = "errand:ended";
/** Some players advance just before the "ended" event. */
const END_MARGIN_SECONDS = 0.3;
/** How long a router may take to act on a click or a key. */
const INPUT_TIMEOUT_MS = 4000;
/** A query value that is a playback position or a page number, not an item id. */
const POSITION_PATTERN = /^\d{1,4}s?$/;

let endTime = 0;
let inputTime = 0;
let requestedUrl: string | undefined;

/** True from an undone auto-advance until the next input, or the video would replay in a loop. */
export let isPlaybackHeld = false;

/** Whether the URLs have the same shape but name different items, as two /watch?v= pages do. */
const isSiblingUrl = (firstUrl: string, secondUrl: string) => {
  const first = new URL(firstUrl);
  const second = new URL(secondUrl);
  if (first.pathname === second.pathname) {
    return [...first.searchParams].some(
      ([key, value]) =>
        !POSITION_PATTERN.test(value) && (second.searchParams.get(key) ?? value) !== value,
    );
  }
  const firstSegments = first.pathname.split("/");
  const secondSegments = second.pathname.split("/");
  return (
    firstSegments.length === secondSegments.length &&
    firstSegments.some((segment, index) => segment && segment === secondSegments[index])
  );
};

const hasEndedWithoutInput = () => {
  const hasRecentInput = inputTime > endTime && getTime() - inputTime < INPUT_TIMEOUT_MS;
  return endTime > 0 && !hasRecentInput;
};

export const isAutoAdvance = (currentUrl: string, nextUrl: string) =>
  hasEndedWithoutInput() && nextUrl !== requestedUrl && isSiblingUrl(currentUrl, nextUrl);

/** Forgets the finished video. `url` is a destination that the user chose. */
export const resetAutoplay = (url?: string) => {
  endTime = 0;
  requestedUrl = url;
};

/** Tells the next document that the video at `url` had finished. Storage can be disabled. */
export const saveEndedUrl = (url: string) =>
  tryCall(() => sessionStorage.setItem(STORAGE_KEY, url));

/** Returns the previous document's URL if an auto-advance from it loaded this document. */
export const takeAutoAdvanceSource = () =>
  tryCall(() => {
    const endedUrl = sessionStorage.getItem(STORAGE_KEY);
    sessionStorage.removeItem(STORAGE_KEY);
    // Unlike its successor, `performance.navigation` is already populated at document start.
    if (!endedUrl || performance.navigation.type === NAVIGATION_TYPE_BACK_FORWARD) return undefined;
    isPlaybackHeld = true;
    return isSiblingUrl(endedUrl, getPageUrl()) ? endedUrl : undefined;
  });

export const installAutoplayDetection = () => {
  addListeners(["ended", "timeupdate"], ({ type, target }) => {
    if (!(target instanceof HTMLVideoElement) || target.loop || lockMode === "off") return;
    if (type === "ended" || target.duration - target.currentTime < END_MARGIN_SECONDS) {
      endTime = getTime();
    }
  });
  addUserInputListener((event) => {
    isPlaybackHeld = false;
    // Scrolling the comments during a countdown does not choose the next video.
    if (event.type !== "pointerdown") inputTime = getTime();
  });
  addListeners(["pagehide"], () => {
    if (hasEndedWithoutInput() && !requestedUrl) saveEndedUrl(getPageUrl());
  });
};
