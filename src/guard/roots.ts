// Neither style rules nor media events cross a shadow boundary, so each root needs its own set-up.
import { queryAll, type StyleRoot } from "./dom";

const rootVisitors: ((root: StyleRoot) => void)[] = [];

/** `visitor` must be idempotent: it runs for each new shadow root and on every `visitAllRoots`. */
export const addRootVisitor = (visitor: (root: StyleRoot) => void) => rootVisitors.push(visitor);

/** Visits `root` and every open shadow root below it. */
export const visitAllRoots = (root: StyleRoot = document) => {
  for (const visitor of rootVisitors) visitor(root);
  queryAll("*", root).forEach(visitHost);
};

const visitHost = ({ shadowRoot }: Element) => {
  if (shadowRoot) visitAllRoots(shadowRoot);
};

export const wrapAttachShadow = () => {
  const { attachShadow } = Element.prototype;
  Element.prototype.attachShadow = function (options) {
    const root = attachShadow.call(this, options);
    visitAllRoots(root);
    return root;
  };
};

/** The parser creates declarative shadow roots without a call to `attachShadow`. */
export const observeShadowHosts = (hostSelector: string) =>
  new MutationObserver((records) => {
    // The parser can yield between a host and its template, so rescan until it has finished.
    if (document.readyState !== "complete") return queryAll(hostSelector).forEach(visitHost);
    for (const record of records) {
      for (const node of record.addedNodes) {
        if (node instanceof Element) [node, ...queryAll(hostSelector, node)].forEach(visitHost);
      }
    }
  }).observe(document, { childList: true, subtree: true });
