import type { Platform } from "@/types/platform";

export function createStoreUrls(appStoreId: string, packageName: string): Platform["storeUrls"] {
  return {
    ios: `https://apps.apple.com/app/id${appStoreId}`,
    android: `https://play.google.com/store/apps/details?id=${packageName}`,
  };
}
