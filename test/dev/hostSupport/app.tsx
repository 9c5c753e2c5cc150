// The smallest app that can mount the stand-in. Tests drive it through `window.app`.
import { createRef } from "react";
import { flushSync } from "react-dom";
import { createRoot } from "react-dom/client";

import { createWebStandIns } from "../../../dev/webSurface";

const options = { isOffline: false, isAndroidLike: false };
const { WebSurface, siteData, wipeAllStores } = createWebStandIns({
  hostUrl: new URLSearchParams(location.search).get("hostUrl"),
  getOptions: () => options,
});
const root = createRoot(document.querySelector("main"));
const surface = createRef();
const events = [];
const checkedUrls = [];
let props;

function shouldAllow(url) {
  checkedUrls.push(url);
  if (url.includes("/throw")) throw new Error("shouldAllow failed");
  return new URL(url).pathname !== "/feed";
}

function updateProps(changedProps) {
  props = { ...props, ...changedProps };
  const { key, ...surfaceProps } = props;
  flushSync(() => root.render(<WebSurface key={key} {...surfaceProps} />));
}

function clearLogs() {
  events.length = 0;
  checkedUrls.length = 0;
}

function mountView(initialProps) {
  clearLogs();
  props = {
    key: crypto.randomUUID(),
    ref: surface,
    storageKey: null,
    script: "",
    isSuspended: false,
    shouldAllow,
    onEvent: (event) => events.push(event),
  };
  updateProps(initialProps);
}

window.app = {
  options,
  events,
  checkedUrls,
  surface,
  siteData,
  wipeAllStores,
  clearLogs,
  mountView,
  updateProps,
  unmountView: () => root.render(null),
};
