import type { StoreApi } from "zustand/vanilla";

import { SECOND_MS } from "@/constants/time";
import { getNoticeVerdict } from "@/lib/page/notice";
import { createPageState, getReloadUrl } from "@/lib/page/pageState";
import type { GuardCommand } from "@/types/guard";
import type { UrlPolicy } from "@/types/verdict";

import type { SessionStore } from "../sessionStore";
import type { TimeStore } from "../timeStore";
import type { WebSessionState } from "./webSessionState";

export const ACKNOWLEDGE_TIMEOUT_MS = SECOND_MS;

interface SuspensionContext {
  state: StoreApi<WebSessionState>;
  sessions: SessionStore;
  time: TimeStore;
  policy: UrlPolicy;
  sendCommand(command: GuardCommand): void;
}

/** Keeps the page silent whenever the user cannot see it. */
export function watchPageSuspension({
  state,
  sessions,
  time,
  policy,
  sendCommand,
}: SuspensionContext) {
  let commandedDocumentId: string | undefined;
  let isAcknowledged = false;
  let discardTimer: ReturnType<typeof setTimeout> | undefined;

  /** Under "Time's up", unmounting is the only stop that needs no help from the page. */
  function updateDiscardTimer(isExpired: boolean) {
    if (isExpired && !isAcknowledged && time.state.getState().isForeground) {
      const discardView = () => state.setState({ isViewDiscarded: true });
      discardTimer ??= setTimeout(discardView, ACKNOWLEDGE_TIMEOUT_MS);
    } else {
      clearTimeout(discardTimer);
      discardTimer = undefined;
    }
  }

  function syncSuspension() {
    const { page, dialog, isScreenFocused, isSuspended, isViewDiscarded } = state.getState();
    const isExpired = sessions.state.getState().session?.state === "expired";
    const isVisible = isScreenFocused && time.state.getState().isForeground;
    const hasOverlay = Boolean(dialog ?? (page && (page.hasFailed || getNoticeVerdict(page))));
    const shouldSuspend = isExpired || hasOverlay || !isVisible;

    // Each document keeps its own state, also while it is in the back-forward cache.
    if (shouldSuspend !== isSuspended || page?.guard?.documentId !== commandedDocumentId) {
      commandedDocumentId = page?.guard?.documentId;
      isAcknowledged = false;
      sendCommand({ type: shouldSuspend ? "suspend" : "resume" });
    }
    updateDiscardTimer(isExpired);

    if (page && isViewDiscarded && !isExpired) {
      state.setState({
        isViewDiscarded: false,
        page: createPageState(getReloadUrl(page, policy), page),
      });
    } else if (shouldSuspend !== isSuspended) {
      state.setState({ isSuspended: shouldSuspend });
    }
  }

  state.subscribe(syncSuspension);
  sessions.state.subscribe(syncSuspension);
  time.onForegroundChange(syncSuspension);

  return {
    acknowledgeSuspension() {
      isAcknowledged = true;
      syncSuspension();
    },
  };
}
