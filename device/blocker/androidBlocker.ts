import { t } from "@lingui/core/macro";
import { AppState } from "react-native";
import type { Blocker, BlockPermission, PickedApp } from "@/services/blocker";
import { loadAppBlockerModule, type AppBlockerModule } from "./appBlockerModule";

const START_IMMEDIATELY = 0;

function subscribeToForeground(handler: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") handler();
  });
  return () => subscription.remove();
}

/** Resolves when the user returns from the page that `openSettings` opens. */
function visitSettings(openSettings: () => Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToForeground(() => {
      unsubscribe();
      resolve();
    });
    openSettings().catch((error: unknown) => {
      unsubscribe();
      reject(error);
    });
  });
}

async function listBlockableApps(nativeModule: AppBlockerModule): Promise<PickedApp[]> {
  const activities = await nativeModule.getLauncherActivities();
  const labels = new Map(activities.map(({ packageName, appLabel }) => [packageName, appLabel]));
  for (const packageName of nativeModule.getEssentialPackages()) labels.delete(packageName);
  return [...labels]
    .map(([systemToken, label]) => ({ systemToken, label }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

export function createAndroidBlocker(): Blocker {
  const nativeModule = loadAppBlockerModule();

  function readPermission(): BlockPermission {
    if (!nativeModule) return "unavailable";
    return nativeModule.hasUsageAccess() && nativeModule.canDrawOverlays() ? "granted" : "denied";
  }

  function blockPackages(tokens: string[], startAt: number): void {
    if (!nativeModule) throw new Error("The AppBlocker native module is not in this build");
    // A selected app can later become the launcher or the dialer.
    const essentialPackages = nativeModule.getEssentialPackages();
    const packages = tokens.filter((token) => !essentialPackages.includes(token));
    if (packages.length === 0) {
      nativeModule.stopBlocking();
      return;
    }
    if (readPermission() !== "granted") {
      throw new Error("Blocking requires usage access and the overlay permission");
    }
    nativeModule.startBlocking(packages, startAt, {
      notificationTitle: t`App blocking`,
      notificationBody: t`Errand checks for the apps you chose to block.`,
      overlayMessage: t`You blocked this app with Errand.`,
    });
  }

  return {
    affectsOwnWebView: false,

    getPermission: async () => readPermission(),

    async requestPermission() {
      if (!nativeModule) return "unavailable";
      if (!nativeModule.hasUsageAccess()) {
        await visitSettings(() => nativeModule.openUsageAccessSettings());
      }
      if (nativeModule.hasUsageAccess() && !nativeModule.canDrawOverlays()) {
        await visitSettings(() => nativeModule.openOverlaySettings());
      }
      return readPermission();
    },

    // Both permissions are changed in Settings, so a return to the app follows every change.
    onPermissionChange(handler) {
      let previousPermission = readPermission();
      return subscribeToForeground(() => {
        const permission = readPermission();
        if (permission === previousPermission) return;
        previousPermission = permission;
        handler();
      });
    },

    async pickApps(chooseApps) {
      return nativeModule ? chooseApps(await listBlockableApps(nativeModule)) : [];
    },

    apply: (tokens) => blockPackages(tokens, START_IMMEDIATELY),
    clear: () => nativeModule?.stopBlocking(),
    pause: async (tokens, resumeAt) => blockPackages(tokens, resumeAt),
  };
}
