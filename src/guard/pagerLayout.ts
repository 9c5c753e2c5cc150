// Recognizes a vertical pager by its geometry, because class names differ by site and by release.
import { queryAll } from "./dom";

export interface Pager {
  /** The slide on screen. */
  slide: Element;
  /** Any other slide. */
  sibling: Element;
  /** The parent of the slides. */
  track: Element;
  /** The element that clips or scrolls the track. It can be the track itself. */
  scroller: Element;
}

const MIN_SLIDE_HEIGHT_RATIO = 0.6;
const TOLERANCE_PX = 2;

export const getRect = (element: Element) => element.getBoundingClientRect();

export const isTall = (element: Element) =>
  getRect(element).height > innerHeight * MIN_SLIDE_HEIGHT_RATIO;

const hasSameHeight = (first: Element, second: Element) =>
  Math.abs(first.clientHeight - second.clientHeight) <= TOLERANCE_PX;

export const findCenteredVideo = () =>
  queryAll("video").find((video) => {
    const { top, bottom } = getRect(video);
    return top < innerHeight / 2 && bottom > innerHeight / 2;
  });

/** The tag name and first class, which the slides of one pager share. */
export const getKindSelector = ({ localName, classList: [className] }: Element) =>
  className ? `${localName}.${CSS.escape(className)}` : localName;

const findScroller = (element: Element): Element => {
  const parent = element.parentElement;
  const isClipping =
    getComputedStyle(element).overflowY !== "visible" && element.clientHeight <= innerHeight;
  return isClipping || !parent ? element : findScroller(parent);
};

const isSiblingSlide = (slide: Element, candidate: Element) =>
  hasSameHeight(slide, candidate) &&
  // The slides of a photo carousel, and the layers over a video, have the same top.
  Math.abs(getRect(slide).top - getRect(candidate).top) > slide.clientHeight / 2 &&
  (getKindSelector(slide) === getKindSelector(candidate) || candidate.querySelector("video"));

/** Tests `slide` and then each of its ancestors. `isSingle` means that the URL implies a pager. */
export const findPager = (slide: Element, isSingle: boolean): Pager | undefined => {
  const track = slide.parentElement;
  if (!track) return undefined;
  const sibling =
    isTall(slide) && [...track.children].find((candidate) => isSiblingSlide(slide, candidate));
  if (sibling) {
    const scroller = findScroller(track);
    // An ordinary list of tall posts neither snaps nor fits its scroller exactly.
    const isPaged =
      getComputedStyle(slide).scrollSnapAlign !== "none" ||
      hasSameHeight(slide, scroller) ||
      (isSingle && sibling.querySelector("video"));
    if (isPaged) return { slide, sibling, track, scroller };
  }
  return findPager(track, isSingle);
};
