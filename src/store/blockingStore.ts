import { randomUUID } from "expo-crypto";
import { createStore } from "zustand/vanilla";

import { BLOCK_PAUSE_MS, decideBlockAction, isPauseActive } from "@/lib/blocking";
import type { Blocker, BlockPermission } from "@/services/blocker";

import type { SessionStore } from "./sessionStore";
import type { StoreContext } from "./storeContext";

interface BlockingState {
  /** Undefined until the system has answered. */
  permission?: BlockPermission;
  hasFailed: boolean;
}

export function createBlockingStore(context: StoreContext, sessions: SessionStore) {
  const { blocker, clock, records, time } = context;
  const state = createStore<BlockingState>(() => ({ hasFailed: false }));
  const getSelections = () => Object.values(records.state.getState().blockSelections);
  const getResumeTime = () => records.state.getState().blockPause?.resumeAt;
  const reportFailure = () => state.setState({ hasFailed: true });
  let cancelReview: (() => void) | undefined;

  function getEnabledTokens(): string[] {
    return getSelections().flatMap(({ enabled, systemToken }) => (enabled ? [systemToken] : []));
  }

  /** Calls the blocker before its first `await`, because it runs as the app leaves the foreground. */
  async function syncBlocker() {
    const { permission } = state.getState();
    if (permission === undefined || permission === "unavailable") return;
    const { isForeground } = time.state.getState();
    const hasSession = sessions.state.getState().session !== undefined;
    const tokens = getEnabledTokens();
    const now = clock.getWallTime();
    const action = decideBlockAction({
      tokenCount: tokens.length,
      hasPermission: permission === "granted",
      isSessionAffected: blocker.affectsOwnWebView && hasSession && isForeground,
      resumeAt: getResumeTime(),
      now,
    });

    cancelReview?.();
    if (action.type === "pause" && isForeground) {
      cancelReview = clock.startTimer(action.reviewAt - now, () => void syncBlocker());
    }
    if (getResumeTime() !== undefined && !isPauseActive(getResumeTime(), now)) {
      records.setSingleton("blockPause", null);
    }
    state.setState({ hasFailed: false });
    try {
      if (action.type === "clear") blocker.clear();
      else if (action.type === "apply") blocker.apply(tokens);
      else await blocker.pause(tokens, action.resumeAt);
    } catch {
      reportFailure();
      // No timer of ours runs in the background, so a pause with no scheduled end stops here.
      if (action.type === "pause" && !isForeground) await resumeBlocking();
    }
  }

  function applyPermission(permission: BlockPermission) {
    state.setState({ permission });
    return syncBlocker();
  }

  const refreshPermission = () => blocker.getPermission().then(applyPermission, reportFailure);
  const requestPermission = () => blocker.requestPermission().then(applyPermission, reportFailure);

  async function addApps(chooseApps: Parameters<Blocker["pickApps"]>[0]) {
    for (const app of (await blocker.pickApps(chooseApps).catch(reportFailure)) ?? []) {
      const existing = getSelections().find(({ systemToken }) => systemToken === app.systemToken);
      const id = existing?.id ?? randomUUID();
      records.putItem("blockSelections", { ...app, id, enabled: true });
    }
  }

  function isBlocking(): boolean {
    const isPaused = isPauseActive(getResumeTime(), clock.getWallTime());
    return state.getState().permission === "granted" && getEnabledTokens().length > 0 && !isPaused;
  }

  function resumeBlocking() {
    records.setSingleton("blockPause", null);
    return syncBlocker();
  }

  /** Returns false, with the block back in place, if the system could not schedule its return. */
  async function pauseBlocking(): Promise<boolean> {
    records.setSingleton("blockPause", { resumeAt: clock.getWallTime() + BLOCK_PAUSE_MS });
    await syncBlocker();
    if (!state.getState().hasFailed) return true;
    await resumeBlocking();
    return false;
  }

  blocker.onPermissionChange(() => void refreshPermission());
  time.onForegroundChange((isForeground) => {
    void syncBlocker();
    if (isForeground) void refreshPermission();
  });
  sessions.state.subscribe(({ session }, previous) => {
    if (session?.id !== previous.session?.id) void syncBlocker();
  });
  records.state.subscribe(({ blockSelections }, previous) => {
    if (blockSelections !== previous.blockSelections) void syncBlocker();
  });

  return {
    state,
    refreshPermission,
    requestPermission,
    addApps,
    isBlocking,
    pauseBlocking,
    resumeBlocking,
  };
}
