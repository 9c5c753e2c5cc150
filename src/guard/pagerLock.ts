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

/**
 * "single": the URL names one short video. "auto": only the layout can tell. "off": a followed feed
 * or a sign-in page, where auto-advance is left alone too.
 */
type LockMode = "single" | "auto" | "off";

const setLockRules = createSheet((root) => root === document);
// Fires when the slide is removed or hidden, which releases a scroller that the next page reuses.
const slideObserver = new ResizeObserver(() => updateLock());
export let lockMode: LockMode = "off";
let pager: Pager | undefined;
let lockedOffset = 0;

const getSlideOffset = ({ slide, scroller }: Pager) => {
  // The root element's rectangle moves as it scrolls, unlike that of any other scroller.
  return getRect(slide).top - (scroller.parentElement ? getRect(scroller).top : 0);
};

/** A slider moves either its track or each slide. */
const getPositionStyle = (element: Element) => {
  const style = getComputedStyle(element);
  return `transform:${style.transform};translate:${style.translate}`;
};

const toggleMarkers = (isLocked: boolean) => {
  pager?.slide.toggleAttribute("errand-slide", isLocked);
  pager?.track.toggleAttribute("errand-track", isLocked);
  pager?.scroller.toggleAttribute("errand-scroller", isLocked);
};

const releaseLock = () => {
  toggleMarkers(false);
  slideObserver.disconnect();
  pager = undefined;
};

const updateLock = () => {
  if (pager && isRendered(pager.slide)) return;
  releaseLock();
  if (lockMode === "off") return;
  // A single item can be a photo.
  const content = findCenteredVideo() ?? (lockMode === "single" && getElementAt(0.5));
  pager = content ? findPager(content, lockMode === "single") : undefined;
  if (!pager) return;
  lockedOffset = getSlideOffset(pager);
  setLockRules([
    buildRule("[errand-scroller]", "overflow-y:hidden;scroll-behavior:auto"),
    buildRule("[errand-track]", getPositionStyle(pager.track)),
    buildRule("[errand-slide]", getPositionStyle(pager.slide)),
    // The other slides keep their boxes, because a snap scroller jumps when one is removed.
    buildRule(`[errand-track]>${getKindSelector(pager.sibling)}:not([errand-slide])`, "opacity:0"),
  ]);
  toggleMarkers(true);
  slideObserver.observe(pager.slide);
  visitAllRoots();
};

const hasTallVideo = () => {
  const video = findCenteredVideo();
  return !!video && isTall(video);
};

export const setPagerLockMode = (nextMode: LockMode) => {
  lockMode = nextMode;
  releaseLock();
};

export const isInOtherSlide = (element: Element) =>
  !!pager && pager.track.contains(element) && !pager.slide.contains(element);

export const installPagerLock = () => {
  addListeners(["play", "timeupdate", "pointerdown", "wheel", "keydown"], updateLock);
  // A slider may mount its next slide only once a swipe begins, so this needs no detected pager.
  interceptPagingInput(
    () => !!pager || lockMode === "single" || (lockMode === "auto" && hasTallVideo()),
  );
  addListeners(["ended"], (event) => {
    if (pager || (lockMode === "single" && hasTallVideo())) stopEvent(event);
  });
  // `overflow: hidden` does not stop a script from scrolling.
  addListeners(["scroll"], () => {
    if (pager && isRendered(pager.slide)) {
      pager.scroller.scrollTop += getSlideOffset(pager) - lockedOffset;
    }
  });
};
