import { fetchView, findVisitedView, isViewCurrent, mountView } from "./views";

const { routing } = document.documentElement.dataset;
const usesHistoryApi = routing === "history" || routing === "actions";

/** Incremented by each navigation, so that a superseded fetch is discarded. */
let navigationId = 0;

export async function navigateTo(target: string): Promise<void> {
  const url = new URL(target, location.href);
  if (!usesHistoryApi || url.origin !== location.origin) return location.assign(url);
  const id = ++navigationId;
  dispatchEvent(new Event("state-navigatestart"));
  const view = await fetchView(url.href);
  if (id !== navigationId) return;
  if (!view) return location.assign(url);
  history.pushState(null, "", url);
  mountView(view);
}

/** Mounts the view for a URL that is already committed. */
async function renderLocation(isTraversal: boolean): Promise<void> {
  const id = ++navigationId;
  if (isViewCurrent()) return;
  const view = (isTraversal && findVisitedView()) || (await fetchView(location.href));
  if (id !== navigationId) return;
  if (view) mountView(view);
  else location.reload();
}

function handleClick(event: MouseEvent): void {
  const control = event
    .composedPath()
    .find(
      (node): node is HTMLElement =>
        node instanceof HTMLElement && node.matches("a[href], [data-target]"),
    );
  if (!control || event.defaultPrevented || control.matches("[data-full-load]")) return;
  if (control.dataset.target) {
    void navigateTo(control.dataset.target);
  } else if (
    usesHistoryApi &&
    control instanceof HTMLAnchorElement &&
    control.origin === location.origin
  ) {
    event.preventDefault();
    void navigateTo(control.dataset.route ?? control.href);
  }
}

function handleNavigate(event: NavigateEvent): void {
  if (
    !event.canIntercept ||
    event.defaultPrevented ||
    event.hashChange ||
    event.formData ||
    event.navigationType === "reload"
  )
    return;
  event.intercept({
    scroll: "manual",
    handler: () => renderLocation(event.navigationType === "traverse"),
  });
}

export function startRouter(onViewMounted: () => void): void {
  addEventListener("state-navigateend", onViewMounted);
  document.addEventListener("click", handleClick);
  if (routing === "navigation-api") navigation.addEventListener("navigate", handleNavigate);
  if (usesHistoryApi) addEventListener("popstate", () => void renderLocation(true));
}
