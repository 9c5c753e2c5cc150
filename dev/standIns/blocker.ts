import { PLATFORMS } from "@/platforms";
import type { Blocker } from "@/services/blocker";

import { clock } from "./clock";
import { deviceState, onDeviceChange } from "./deviceState";

const INSTALLED_APPS = PLATFORMS.map(({ id, name }) => ({ systemToken: `app.${id}`, label: name }));

/** What the system blocks at this moment. A pause ends by the clock, with no call from the app. */
export function getBlockedTokens(): string[] {
  const { blockedTokens, blockResumeAt } = deviceState.getState();
  return blockResumeAt !== null && clock.getWallTime() < blockResumeAt ? [] : blockedTokens;
}

export const blocker: Blocker = {
  get affectsOwnWebView() {
    return !deviceState.getState().isAndroidLike;
  },
  getPermission: async () => deviceState.getState().blockPermission,
  async requestPermission() {
    deviceState.setState({ blockPermission: "granted" });
    return "granted";
  },
  onPermissionChange: (handler) => onDeviceChange("blockPermission", handler),
  pickApps: (chooseApps) => chooseApps(INSTALLED_APPS),
  apply: (tokens) => deviceState.setState({ blockedTokens: tokens, blockResumeAt: null }),
  clear: () => deviceState.setState({ blockedTokens: [], blockResumeAt: null }),
  async pause(tokens, resumeAt) {
    deviceState.setState({ blockedTokens: tokens, blockResumeAt: resumeAt });
  },
};
