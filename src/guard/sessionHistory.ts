import { addListeners, isCurrentPage, navigationApi, resolveUrl } from "./dom";

const { replaceState } = history;
let estimatedIndex = 0;

/** True during the guard's own call to load a document, which must not be judged again. */
export let isOwnNavigation = false;

/** Only the difference between two results is meaningful. Estimated without the Navigation API. */
export const getEntryIndex = () => navigationApi?.currentEntry?.index ?? estimatedIndex;

/** Bypasses the guard's own wrapper. */
export const replaceEntry = (state: unknown, url: string) =>
  replaceState.call(history, state, "", url);

export const loadDocument = (url: string, shouldReplace: boolean) => {
  // A router on the Navigation API would turn the load into an in-page navigation.
  const eventPrototype: Partial<NavigateEvent> = window.NavigateEvent?.prototype ?? {};
  const { intercept } = eventPrototype;
  eventPrototype.intercept = () => {};
  isOwnNavigation = true;
  try {
    if (isCurrentPage(url)) {
      // A reload keeps the scroll position. Replacing the entry first discards any POST body.
      replaceEntry(history.state, url);
      location.reload();
    } else if (shouldReplace) {
      location.replace(url);
    } else {
      location.assign(url);
    }
  } finally {
    eventPrototype.intercept = intercept;
    isOwnNavigation = false;
  }
};

/**
 * Calls `onChange` before the first paint after any in-page URL change, and possibly without one.
 * `shouldProceed` precedes each wrapped history call. `onTraversal` precedes `onChange`.
 */
export const observeHistory = (
  shouldProceed: (url: string) => boolean,
  onTraversal: () => void,
  onChange: () => void,
) => {
  const handleChange = (entryIndex: number) => {
    estimatedIndex = entryIndex;
    onChange();
  };

  for (const method of ["pushState", "replaceState"] as const) {
    // The iOS web view, like some routers, shadows the prototype's method on the instance.
    for (const owner of [history, History.prototype]) {
      if (!owner.hasOwnProperty(method)) continue;
      const original = owner[method];
      owner[method] = function (...args) {
        const url = args[2] && resolveUrl(args[2]);
        if (url && !shouldProceed(url)) return;
        let entryIndex = estimatedIndex;
        try {
          original.apply(this, args);
          if (method === "pushState") entryIndex++;
        } finally {
          handleChange(entryIndex);
        }
      };
    }
  }

  addListeners(["popstate"], (event) => {
    // Routers dispatch a synthetic popstate after their own pushState.
    if (!event.isTrusted) return;
    onTraversal();
    // The app has no Forward control, so a traversal is assumed to go one entry back.
    handleChange(estimatedIndex - 1);
  });

  // A page can hold a reference to pushState from before a late start, which no wrapper sees.
  if (navigationApi) {
    const handleEntryChange = (event: NavigationCurrentEntryChangeEvent) => {
      if (event.navigationType === "traverse") onTraversal();
      onChange();
    };
    addListeners(["currententrychange"], handleEntryChange, navigationApi);
  } else {
    new MutationObserver(onChange).observe(document, {
      childList: true,
      attributes: true,
      subtree: true,
    });
  }
};
