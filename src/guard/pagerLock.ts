// Holds a short-video pager on the slide that the user opened.
import { addListeners, getElementAt, isRendered, stopEvent } from "./dom";
import { interceptPagingInput } from "./pagingInput";
import {
  findCenteredVideo,
  findPager,
  getKindSelector,
  getRect,
  isTall,
  type Pager,
} from "./pagerLayout";
import { visitAllRoots } from "./roots";
import { buildRule, createSheet } from "./styleSheets";

/** "single": the URL names one short video. "auto": only the layout can tell. */
type LockMode = "single" | "auto" | "off";

const setLockRules = createSheet((root) => root === document);
// Fires when the slide is removed or hidden, which releases a scroller that the next page reuses.
const slideObserver = new ResizeObserver(updateLock);
let mode: LockMode = "off";
let pager: Pager | undefined;
let lockedOffset = 0;

function getSlideOffset({ slide, scroller }: Pager) {
  // The root element's rectangle moves as it scrolls, unlike that of any other scroller.
  return getRect(slide).top - (scroller.parentElement ? getRect(scroller).top : 0);
}

function toggleMarkers(isLocked: boolean) {
  for (const part of ["slide", "track", "scroller"] as const) {
    pager?.[part].toggleAttribute(`errand-${part}`, isLocked);
  }
}

function releaseLock() {
  toggleMarkers(false);
  slideObserver.disconnect();
  pager = undefined;
}

function updateLock() {
  if (pager && isRendered(pager.slide)) return;
  releaseLock();
  if (mode === "off") return;
  // A single item can be a photo.
  const content = findCenteredVideo() ?? (mode === "single" && getElementAt(0.5));
  pager = content ? findPager(content, mode === "single") : undefined;
  if (!pager) return;
  lockedOffset = getSlideOffset(pager);
  setLockRules([
    buildRule("[errand-scroller]", "overflow-y:hidden;scroll-behavior:auto"),
    buildRule("[errand-track]", `transform:${getComputedStyle(pager.track).transform}`),
    // The other slides keep their boxes, because a snap scroller jumps when one is removed.
    buildRule(`[errand-track]>${getKindSelector(pager.sibling)}:not([errand-slide])`, "opacity:0"),
  ]);
  toggleMarkers(true);
  slideObserver.observe(pager.slide);
  visitAllRoots();
}

function hasTallVideo() {
  const video = findCenteredVideo();
  return !!video && isTall(video);
}

export function setPagerLockMode(nextMode: LockMode) {
  mode = nextMode;
  releaseLock();
}

export function isInOtherSlide(element: Element) {
  return !!pager && pager.track.contains(element) && !pager.slide.contains(element);
}

export function installPagerLock() {
  addListeners(["play", "timeupdate", "pointerdown", "wheel", "keydown"], updateLock);
  // A slider may mount its next slide only once a swipe begins, so this needs no detected pager.
  interceptPagingInput(() => !!pager || mode === "single" || (mode === "auto" && hasTallVideo()));
  addListeners(["ended"], (event) => {
    if (pager || (mode === "single" && hasTallVideo())) stopEvent(event);
  });
  // `overflow: hidden` does not stop a script from scrolling.
  addListeners(["scroll"], () => {
    if (pager && isRendered(pager.slide)) {
      pager.scroller.scrollTop += getSlideOffset(pager) - lockedOffset;
    }
  });
}
