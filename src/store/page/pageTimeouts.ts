import type { StoreApi } from "zustand/vanilla";

import { SECOND_MS } from "@/constants/time";
import { createPageState } from "@/lib/page/pageState";

import type { WebSessionState } from "./webSessionState";

/** Includes the wait for the server, since a document starts only when the response does. */
export const GUARD_TIMEOUT_MS = 20 * SECOND_MS;
export const COMMAND_TIMEOUT_MS = 3 * SECOND_MS;

/** Identifies one wait, so that unrelated state changes do not restart its timeout. */
function getWaitKey({ page, isSuspended }: WebSessionState): string | undefined {
  if (!page || page.hasFailed || isSuspended) return undefined;
  if (page.commandUrl !== undefined) return `command ${page.viewId}`;
  return page.isAwaitingGuard ? `guard ${page.viewId}` : undefined;
}

/** Ends a wait for the page: an ignored command remounts the view, a missing guard fails it. */
export function watchPageTimeouts(state: StoreApi<WebSessionState>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let activeWaitKey: string | undefined;

  function handleTimeout() {
    const { page } = state.getState();
    if (!page) return;
    state.setState({
      page: page.commandUrl ? createPageState(page.commandUrl, page) : { ...page, hasFailed: true },
    });
  }

  state.subscribe(() => {
    const waitKey = getWaitKey(state.getState());
    if (waitKey === activeWaitKey) return;
    activeWaitKey = waitKey;
    clearTimeout(timer);
    if (waitKey === undefined) return;
    const hasCommand = state.getState().page?.commandUrl !== undefined;
    timer = setTimeout(handleTimeout, hasCommand ? COMMAND_TIMEOUT_MS : GUARD_TIMEOUT_MS);
  });
}
