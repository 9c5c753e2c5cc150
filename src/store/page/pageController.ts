import type { StoreApi } from "zustand/vanilla";

import { SECOND_MS } from "@/constants/time";
import { buildGuardCommand } from "@/lib/guardScript";
import { getNoticeExit } from "@/lib/page/notice";
import { applyPageEvent } from "@/lib/page/pageEvents";
import {
  createPageState,
  getLastAllowedUrl,
  judgeNavigation,
  type PageState,
} from "@/lib/page/pageState";
import { isAllowedVerdict } from "@/lib/urlPolicy";
import type { SurfaceEvent, WebSurfaceHandle } from "@/services/webSurface";
import type { GuardCommand } from "@/types/guard";
import type { UrlPolicy } from "@/types/verdict";

import type { SessionStore } from "../sessionStore";
import type { StoreContext } from "../storeContext";
import { createMessageFilter } from "./messageFilter";
import { watchPageSuspension } from "./pageSuspension";
import { watchPageTimeouts } from "./pageTimeouts";
import type { WebSessionState } from "./webSessionState";

/** Connects the web view to the page state: events in, guard commands out. */
export function createPageController(
  { clock, time }: StoreContext,
  sessions: SessionStore,
  state: StoreApi<WebSessionState>,
  policy: UrlPolicy,
) {
  let surface: WebSurfaceHandle | null = null;
  const sendCommand = (command: GuardCommand) => surface?.runScript(buildGuardCommand(command));

  const { acknowledgeSuspension } = watchPageSuspension({
    state,
    sessions,
    time,
    policy,
    sendCommand,
  });
  watchPageTimeouts(state);

  /** A guard that is injected again reports its state again. */
  function requestGuardReport() {
    const { surfaceConfig } = state.getState();
    if (surfaceConfig) surface?.runScript(surfaceConfig.script);
  }

  const filterMessage = createMessageFilter(clock, () => {
    if (time.state.getState().isForeground) setTimeout(requestGuardReport, SECOND_MS);
  });

  /** Has the guard move the page, which keeps its history. */
  function movePage(page: PageState, command: Extract<GuardCommand, { url: string }>) {
    state.setState({ page: { ...page, refusal: undefined, commandUrl: command.url } });
    sendCommand(command);
  }

  function openUrl(url: string) {
    const { page } = state.getState();
    if (page?.currentUrl) movePage(page, { type: "open", url });
    else state.setState({ page: createPageState(url, page) });
  }

  function handleRefusal(page: PageState, event: Extract<SurfaceEvent, { type: "refused" }>) {
    const verdict = judgeNavigation(page, event.url, policy);
    const rewriteUrl = verdict.kind === "feed" ? verdict.rewriteUrl : undefined;
    // A permalink that redirects back to the feed gets the notice instead of a loop.
    if (rewriteUrl && rewriteUrl !== page.pendingUrl) return openUrl(rewriteUrl);
    state.setState({ page: applyPageEvent(page, event, policy) });
    if (page.isAwaitingGuard) requestGuardReport();
  }

  function handleSurfaceEvent(viewId: number, event: SurfaceEvent) {
    const { page, surfaceConfig } = state.getState();
    // A view that is being unmounted can still deliver events.
    if (!surfaceConfig || page?.viewId !== viewId) return;
    if (event.type === "refused") return handleRefusal(page, event);
    const mainFrameUrls = [page.currentUrl, page.pendingUrl, page.initialUrl];
    const pageEvent = event.type === "message" ? filterMessage(event, mainFrameUrls) : event;
    if (pageEvent?.type === "suspended") acknowledgeSuspension();
    else if (pageEvent) state.setState({ page: applyPageEvent(page, pageEvent, policy) });
  }

  function shouldAllow(url: string): boolean {
    const { page } = state.getState();
    return page !== undefined && isAllowedVerdict(judgeNavigation(page, url, policy));
  }

  function leaveNotice() {
    const { page, destination } = state.getState();
    if (!page || !destination) return;
    switch (getNoticeExit(page, policy)) {
      case "dismiss":
        return state.setState({ page: { ...page, refusal: undefined } });
      case "restore":
        return movePage(page, { type: "restore", url: getLastAllowedUrl(page) });
      case "retry-route":
      case "continue-to-route":
        return state.setState({ page: createPageState(destination.url, page) });
      case "reload-page":
        return state.setState({
          page: createPageState(page.standaloneUrl ?? destination.url, page),
        });
      case "none":
        return state.setState({ dialog: "end" });
    }
  }

  function attachSurface(handle: WebSurfaceHandle | null) {
    surface = handle;
  }

  return {
    attachSurface,
    handleSurfaceEvent,
    shouldAllow,
    openUrl,
    leaveNotice,
    goBackInHistory: () => surface?.goBack(),
  };
}
