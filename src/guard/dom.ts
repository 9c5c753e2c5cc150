export type StyleRoot = Document | ShadowRoot;

/** Undefined in an engine without the Navigation API. */
export const navigationApi: Navigation | undefined = window.navigation;

/** Listens in the capture phase, which precedes the page's handlers even after a late start. */
export const addListeners = <EventType extends Event>(
  types: string[],
  listener: (event: EventType) => void,
  target: EventTarget = window,
) => {
  for (const type of types) target.addEventListener(type, listener as EventListener, true);
};

/** Listens for touches, clicks and keys, except those that a script dispatched. */
export const addUserInputListener = (listener: (event: Event) => void) =>
  addListeners(["pointerdown", "click", "keydown"], (event) => event.isTrusted && listener(event));

export const getTime = () => performance.now();

export const getPageUrl = () => location.href;

export const stopEvent = (event: Event) => event.stopImmediatePropagation();

/** Returns undefined if `action` throws. */
export const tryCall = <Result>(action: () => Result): Result | undefined => {
  try {
    return action();
  } catch {
    return undefined;
  }
};

/** Finds the innermost match on the path of `event`, open shadow roots included. */
export const findInPath = (event: Event, selector: string) =>
  event
    .composedPath()
    .find((node): node is Element => node instanceof Element && node.matches(selector));

export const queryAll = (selector: string, root: ParentNode = document) => [
  ...root.querySelectorAll(selector),
];

export const isRendered = (element: Element) => element.getClientRects().length > 0;

/** Hit-tests the viewport's vertical centre line at `heightRatio`, from 0 (top) to 1 (bottom). */
export const getElementAt = (heightRatio: number) =>
  document.elementFromPoint(innerWidth / 2, innerHeight * heightRatio);

export const resolveUrl = (url: string | URL) => tryCall(() => new URL(url, document.baseURI).href);

/** Whether `url` differs from the document's URL by its fragment at most. */
export const isCurrentPage = (url: string) => url.split("#")[0] === getPageUrl().split("#")[0];
