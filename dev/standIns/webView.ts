import { createWebStandIns } from "../webSurface";
import { deviceState, isDeviceOffline } from "./deviceState";

/** Each browser test worker starts a host of its own and names its port in the query. */
const hostPort = Number(new URLSearchParams(location.search).get("hostPort") ?? 8082);

export const { WebSurface, siteData, wipeAllStores } = createWebStandIns({
  hostUrl: `ws://127.0.0.1:${hostPort}`,
  getOptions: () => ({
    isOffline: isDeviceOffline(),
    isAndroidLike: deviceState.getState().isAndroidLike,
  }),
});
