import { requireNativeModule, requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";

import type { SiteData } from "@/services/siteData";

/** The API of modules/site-data. `flushStore` and `userAgent` exist only on Android. */
interface SiteDataModule extends Omit<SiteData, "getCapabilities"> {
  getEngineInfo(): Promise<{ canIsolateProfiles: boolean; userAgent?: string }>;
}

const MODULE_NAME = "SiteData";

/** Fixes CVE-2020-6506, which affects a WebView that opens new windows in place. */
const MIN_CHROMIUM_VERSION = [83, 0, 4103, 106];

/** Reads the version from `userAgent`, because some vendors renumber their WebView package. */
function isChromiumOutdated(userAgent: string): boolean {
  const version = /Chrome\/([\d.]+)/.exec(userAgent)?.[1]?.split(".").map(Number);
  if (version === undefined) return false;
  for (const [index, minimum] of MIN_CHROMIUM_VERSION.entries()) {
    const actual = version[index] ?? 0;
    if (actual !== minimum) return actual < minimum;
  }
  return false;
}

/** Throws if the build lacks the module, so that no store operation appears to succeed. */
function requireSiteDataModule(): SiteDataModule {
  return requireNativeModule<SiteDataModule>(MODULE_NAME);
}

export const siteData: SiteData = {
  async getCapabilities() {
    const nativeModule = requireOptionalNativeModule<SiteDataModule>(MODULE_NAME);
    if (nativeModule === null) return { canIsolateProfiles: false, isOutdated: false };
    const { canIsolateProfiles, userAgent = "" } = await nativeModule.getEngineInfo();
    return { canIsolateProfiles, isOutdated: isChromiumOutdated(userAgent) };
  },

  async flushStore(storageKey) {
    // WebKit persists cookies by itself and has no public API to flush them.
    if (Platform.OS === "android") await requireSiteDataModule().flushStore(storageKey);
  },

  async wipeStore(storageKey) {
    await requireSiteDataModule().wipeStore(storageKey);
  },

  async removeStore(storageKey) {
    await requireSiteDataModule().removeStore(storageKey);
  },
};
