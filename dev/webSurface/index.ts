import { type ComponentType, createElement } from "react";

import type { SiteData } from "@/services/siteData";
import type { WebSurfaceProps } from "@/services/webSurface";

import { RemoteWebSurface } from "./RemoteWebSurface";
import { sendStoreCommand } from "./storeCommand";
import type { WebStandInConfig } from "./types";

interface WebStandIns {
  WebSurface: ComponentType<WebSurfaceProps>;
  siteData: SiteData;
  /** Also closes every open view, which then reports "crashed". */
  wipeAllStores(): Promise<void>;
}

/** The web view and its site data for the browser build, backed by the Chromium host. */
export function createWebStandIns(config: WebStandInConfig): WebStandIns {
  const { hostUrl, getOptions } = config;
  return {
    WebSurface: (props) => createElement(RemoteWebSurface, { ...props, config }),
    siteData: {
      getCapabilities: async () => ({
        canIsolateProfiles: !getOptions().isAndroidLike,
        isOutdated: false,
      }),
      flushStore: (storageKey) => sendStoreCommand(hostUrl, { type: "flushStore", storageKey }),
      wipeStore: (storageKey) => sendStoreCommand(hostUrl, { type: "wipeStore", storageKey }),
      removeStore: (storageKey) => sendStoreCommand(hostUrl, { type: "removeStore", storageKey }),
    },
    wipeAllStores: () => sendStoreCommand(hostUrl, { type: "wipeAllStores" }),
  };
}
