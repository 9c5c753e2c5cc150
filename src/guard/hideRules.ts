import { createUrlMatcher } from "@/lib/urlPolicy";
import type { ScopedHideTarget } from "@/types/hideRule";

import { hideTargets, urlRules } from "./config";
import { addListeners, findInPath, isRendered, queryAll, tryCall } from "./dom";
import { observeShadowHosts } from "./roots";
import { buildRule, createSheet } from "./styleSheets";

const DECLARATIONS = {
  hide: "display:none",
  collapse: "height:0;min-height:0;margin:0;padding:0;border:0;overflow:hidden;visibility:hidden",
  "unlock-scroll": "overflow-y:auto;position:static;touch-action:auto;pointer-events:auto",
};
const DIALOG_SELECTOR = "dialog,[role=dialog],[aria-modal=true]";

const targets = hideTargets.map((entry) => {
  const target: ScopedHideTarget = typeof entry === "string" ? { selector: entry } : entry;
  return {
    ...target,
    isInScope: target.paths ? createUrlMatcher(urlRules, target.paths) : () => true,
  };
});
/** Undefined stands for the document. */
const hostNames = [...new Set(targets.map((target) => target.shadowHost))];
let activeTargets: ScopedHideTarget[] = [];

const getHost = (root: Node) => (root as Partial<ShadowRoot>).host;

const getActiveTargets = (hostName: string | undefined) =>
  activeTargets.filter((target) => target.shadowHost === hostName);

const sheetUpdaters = hostNames.map((hostName) => {
  const setRules = createSheet((root) => getHost(root)?.localName === hostName);
  return () =>
    setRules(
      getActiveTargets(hostName).map((target) =>
        buildRule(target.selector, DECLARATIONS[target.effect ?? "hide"]),
      ),
    );
});

export const applyHideRules = (url: string, isSignIn: boolean) => {
  activeTargets = isSignIn ? [] : targets.filter((target) => target.isInScope(url));
  for (const updateSheet of sheetUpdaters) updateSheet();
};

const isScrollUnlock = (target: ScopedHideTarget) => target.effect === "unlock-scroll";

export const isInHiddenBlock = (element: Element): boolean => {
  const host = getHost(element.getRootNode());
  const isHiddenInRoot = getActiveTargets(host?.localName).some(
    (target) => !isScrollUnlock(target) && tryCall(() => element.closest(target.selector)),
  );
  return isHiddenInRoot || (!!host && isInHiddenBlock(host));
};

/** A hidden dialog can leave a listener that cancels scrolling. A visible dialog keeps its own. */
const keepScrollEnabled = (event: Event) => {
  const isUnlocked = activeTargets.some(
    (target) => isScrollUnlock(target) && tryCall(() => findInPath(event, target.selector)),
  );
  if (!isUnlocked || findInPath(event, DIALOG_SELECTOR)) return;
  // The event still propagates, because carousels and seek bars need it.
  if (!queryAll(DIALOG_SELECTOR).some(isRendered)) event.preventDefault = () => {};
};

export const installHideRules = () => {
  const hostSelector = hostNames.filter(Boolean).join();
  if (hostSelector) observeShadowHosts(hostSelector);
  addListeners(["touchmove", "wheel"], keepScrollEnabled);
};
