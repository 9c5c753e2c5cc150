import { getNoticeVerdict } from "@/lib/page/notice";
import { isPageLoading } from "@/lib/page/pageState";
import { getPlatform, getRoute } from "@/platforms";

import { flushPromises, launchApp } from "./launchApp";

export const RESULTS_URL = "https://m.youtube.com/results?search_query=rye";

/** Opens a session at `url`, and returns the app with functions that play the web view's part. */
export async function openWebSession({
  platformId = "youtube",
  routeId = "search",
  url = RESULTS_URL,
  ...options
} = {}) {
  const app = await launchApp(options);
  const { webSession } = app;
  const platform = getPlatform(platformId);
  const surface = { runScript: jest.fn(), goBack: jest.fn() };
  webSession.openSession({
    platform,
    route: getRoute(platform, routeId),
    durationMin: 1,
    destination: { kind: "page", url },
  });
  webSession.setScreenFocused(true);
  webSession.attachSurface(surface);
  await flushPromises();

  const getPage = () => webSession.state.getState().page;
  const emitEvent = (event) => webSession.handleSurfaceEvent(getPage().viewId, event);
  const postMessage = (message, origin = new URL(url).origin) =>
    emitEvent({ type: "message", origin, data: JSON.stringify(message) });
  const commitUrl = (pageUrl) => emitEvent({ type: "url", url: pageUrl, canGoBack: false });
  const reportReady = (pageUrl, documentId = "first") =>
    postMessage({ type: "ready", url: pageUrl, documentId });

  return {
    ...app,
    surface,
    getPage,
    emitEvent,
    postMessage,
    commitUrl,
    reportReady,
    getNoticeKind: () => getNoticeVerdict(getPage())?.kind,
    isCovered: () => isPageLoading(getPage()) || webSession.state.getState().isSuspended,
    getLastScript: () => surface.runScript.mock.lastCall[0],
  };
}

/** The same, with the first page loaded, guarded and touched. */
export async function openLoadedSession(options) {
  const app = await openWebSession(options);
  const { initialUrl } = app.getPage();
  app.commitUrl(initialUrl);
  app.reportReady(initialUrl);
  app.postMessage({ type: "interaction" });
  return app;
}
