import { navigationRef } from "@/app/navigation/navigationRef";

import { addPurchase } from "./billing";
import { getBlockedTokens } from "./blocker";
import { skipTime } from "./clock";
import { deviceState, RESET_FLAG_KEY } from "./deviceState";
import { notificationState } from "./notifier";
import { wipeAllStores } from "./webView";

/** On the web, React Native's AppState follows the document's visibility. */
function leaveApp(durationMs: number) {
  Object.defineProperty(document, "visibilityState", { value: "hidden", configurable: true });
  document.dispatchEvent(new Event("visibilitychange"));
  skipTime(durationMs);
  Reflect.deleteProperty(document, "visibilityState");
  document.dispatchEvent(new Event("visibilitychange"));
}

function pressBack() {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

async function resetData() {
  await Promise.allSettled([wipeAllStores()]);
  sessionStorage.setItem(RESET_FLAG_KEY, "pending");
  location.reload();
}

/** What the panel and the browser tests can do to the simulated phone. */
export const controls = {
  deviceState,
  notificationState,
  addPurchase,
  getBlockedTokens,
  skipTime,
  leaveApp,
  pressBack,
  resetData,
};
