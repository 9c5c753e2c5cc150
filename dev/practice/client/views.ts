interface View {
  title: string;
  nodes: Node[];
  scrollY: number;
}

declare const trustedTypes: {
  createPolicy<Rules>(name: string, rules: Rules): Rules;
};

// A named policy, so that HTML strings from any other script still throw under Trusted Types.
const policy = trustedTypes.createPolicy("router", { createHTML: (markup: string) => markup });

const visitedViews = new Map<string, View>();
let currentKey = getLocationKey();

function getLocationKey(): string {
  return location.pathname + location.search;
}

/** Resolves to undefined if `url` redirects or cannot be fetched, which needs a full load. */
export async function fetchView(url: string): Promise<View | undefined> {
  const response = await fetch(url, { redirect: "manual" }).catch(() => undefined);
  if (!response || response.type === "opaqueredirect") return undefined;
  // The fetched stylesheet has another nonce, so parsing it would report a CSP violation.
  const markup = (await response.text()).replace(/<style nonce=.*?<\/style>/s, "");
  const { title, body } = Document.parseHTMLUnsafe(policy.createHTML(markup));
  return { title, nodes: [...body.childNodes], scrollY: 0 };
}

export function isViewCurrent(): boolean {
  return currentKey === getLocationKey();
}

export function findVisitedView(): View | undefined {
  return visitedViews.get(getLocationKey());
}

/** Shows `view` for the current location and keeps the outgoing view for history traversal. */
export function mountView(view: View): void {
  visitedViews.set(currentKey, {
    title: document.title,
    nodes: [...document.body.childNodes],
    scrollY,
  });
  currentKey = getLocationKey();
  document.title = view.title;
  document.body.className = "";
  document.body.replaceChildren(...view.nodes);
  scrollTo(0, view.scrollY);
  dispatchEvent(new Event("state-navigateend"));
}

/** Changes the URL of the mounted view. */
export function replaceViewUrl(url: string): void {
  history.replaceState(null, "", url);
  currentKey = getLocationKey();
}
