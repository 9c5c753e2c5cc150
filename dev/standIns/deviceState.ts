import { persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

import type { PurchaseOutcome } from "@/services/billing";
import type { BlockPermission } from "@/services/blocker";
import type { NotificationPermission } from "@/services/notifier";

/** The simulated phone and store account. Like the real ones, they outlive an app restart. */
export interface DeviceState {
  isOffline: boolean;
  isAndroidLike: boolean;
  clockOffsetMs: number;
  storeStatus: "reachable" | "unreachable" | "hanging";
  purchaseOutcome: PurchaseOutcome;
  /** `isOnDevice` is false for a purchase from another phone, until it is restored. */
  purchase: { productId: string; expiresAt: number; isOnDevice: boolean } | null;
  notificationPermission: NotificationPermission;
  blockPermission: BlockPermission;
  blockedTokens: string[];
  blockResumeAt: number | null;
  hasOfficialApps: boolean;
  openedLinks: string[];
}

const initialState: DeviceState = {
  isOffline: false,
  isAndroidLike: false,
  clockOffsetMs: 0,
  storeStatus: "reachable",
  purchaseOutcome: "purchased",
  purchase: null,
  notificationPermission: "undetermined",
  blockPermission: "denied",
  blockedTokens: [],
  blockResumeAt: null,
  hasOfficialApps: true,
  openedLinks: [],
};

/** The app saves an open session while the page unloads, so a reset clears storage on the next load. */
export const RESET_FLAG_KEY = "errand-dev-reset";
if (sessionStorage.getItem(RESET_FLAG_KEY)) localStorage.clear();
sessionStorage.removeItem(RESET_FLAG_KEY);

export const deviceState = createStore<DeviceState>()(
  persist(() => initialState, { name: "errand-dev" }),
);

export function isDeviceOffline(): boolean {
  return deviceState.getState().isOffline || !navigator.onLine;
}

export function onDeviceChange(key: keyof DeviceState, handler: () => void): () => void {
  return deviceState.subscribe((state, previous) => {
    if (state[key] !== previous[key]) handler();
  });
}
