export type StyleRoot = Document | ShadowRoot;

/** Undefined in an engine without the Navigation API. */
export const navigationApi: Navigation | undefined = window.navigation;

/** Listens in the capture phase, which precedes the page's handlers even after a late start. */
export function addListeners<EventType extends Event>(
  types: string[],
  listener: (event: EventType) => void,
  target: EventTarget = window,
) {
  for (const type of types) target.addEventListener(type, listener as EventListener, true);
}

export function stopEvent(event: Event) {
  event.stopImmediatePropagation();
}

/** Returns undefined if `action` throws. */
export function tryCall<Result>(action: () => Result): Result | undefined {
  try {
    return action();
  } catch {
    return undefined;
  }
}

/** Finds the innermost match on the path of `event`, open shadow roots included. */
export function findInPath(event: Event, selector: string) {
  return event
    .composedPath()
    .find((node): node is Element => node instanceof Element && node.matches(selector));
}

export function queryAll(selector: string, root: ParentNode = document) {
  return [...root.querySelectorAll(selector)];
}

export function isRendered(element: Element) {
  return element.getClientRects().length > 0;
}

/** Hit-tests the viewport's vertical centre line at `heightRatio`, from 0 (top) to 1 (bottom). */
export function getElementAt(heightRatio: number) {
  return document.elementFromPoint(innerWidth / 2, innerHeight * heightRatio);
}

export function resolveUrl(url: string | URL) {
  return tryCall(() => new URL(url, document.baseURI).href);
}

/** Whether `url` differs from the document's URL by its fragment at most. */
export function isCurrentPage(url: string) {
  return url.split("#")[0] === location.href.split("#")[0];
}
