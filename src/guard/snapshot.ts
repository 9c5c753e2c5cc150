// Tells whether a router has redrawn a page, by comparing the elements on screen.
import { getElementAt, getTime, isRendered } from "./dom";

export interface Snapshot {
  time: number;
  top: number;
  elements: (Element | null)[];
}

/** Clear of headers and tab bars, which every page of a site shares. */
const SAMPLE_HEIGHT_RATIOS = [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8];

export const takeSnapshot = (): Snapshot => ({
  time: getTime(),
  top: scrollY,
  elements: SAMPLE_HEIGHT_RATIOS.map(getElementAt),
});

/** Takes a snapshot that is comparable with `reference`, by scrolling to its position first. */
export const takeAlignedSnapshot = (reference: Snapshot) => {
  scrollTo({ top: reference.top, behavior: "instant" });
  return takeSnapshot();
};

/** Whether the content of `blocked` is gone, and most of what replaced it equals `allowed`. */
export const isRedrawn = (allowed: Snapshot, blocked: Snapshot) => {
  let matchBalance = 0;
  takeAlignedSnapshot(allowed).elements.forEach((element, index) => {
    if (element === blocked.elements[index]) return;
    matchBalance += allowed.elements[index]?.isEqualNode(element) ? 1 : -1;
  });
  // An element with children can be a container that both pages use.
  const hasBlockedContent = blocked.elements.some(
    (element) => element && !element.children.length && isRendered(element),
  );
  return matchBalance > 0 && !hasBlockedContent;
};
