import { requireOptionalNativeModule } from "expo";

/** The interface of modules/app-blocker, declared here so that the module can be deleted. */
export interface AppBlockerModule {
  hasUsageAccess(): boolean;
  canDrawOverlays(): boolean;
  openUsageAccessSettings(): Promise<void>;
  openOverlaySettings(): Promise<void>;
  /** One entry per launcher icon, so a package can repeat. */
  getLauncherActivities(): Promise<{ packageName: string; appLabel: string }[]>;
  /** Errand, every launcher, Settings and the default dialer. */
  getEssentialPackages(): string[];
  /**
   * Blocks `packages` from `startAt` (epoch milliseconds) on, replacing the previous call. Persists
   * across reboots. Throws if the system refuses to start the foreground service.
   */
  startBlocking(
    packages: string[],
    startAt: number,
    texts: { notificationTitle: string; notificationBody: string; overlayMessage: string },
  ): void;
  stopBlocking(): void;
}

/** Returns null in a build without the module. */
export function loadAppBlockerModule(): AppBlockerModule | null {
  return requireOptionalNativeModule<AppBlockerModule>("AppBlocker");
}
