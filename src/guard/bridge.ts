import { MAX_REPORTED_URL_LENGTH } from "@/lib/guardProtocol";
import type { GuardMessage } from "@/types/guard";

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(data: string): void };
  }
}

const MAX_URL_COMPONENT_LENGTH = 256;

const documentId = Math.random().toString(36);
let reportedUrl: string | undefined;

/** Truncates long components first, so that the path and query keys that decide a verdict stay. */
const shortenUrl = (url: string) => {
  if (url.length <= MAX_REPORTED_URL_LENGTH) return url;
  return url
    .replace(/[^?&#]+/g, (component) => component.slice(0, MAX_URL_COMPONENT_LENGTH))
    .slice(0, MAX_REPORTED_URL_LENGTH);
};

/** The bridge can appear after the guard starts, and a browser console has none. */
export const sendMessage = (message: GuardMessage) =>
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));

export const reportReady = (url: string) => {
  reportedUrl = url;
  sendMessage({ type: "ready", url: shortenUrl(url), documentId });
};

/** Routers call `replaceState` on every scroll event, which must not flood the app. */
export const reportReadyIfChanged = (url: string) => {
  if (url !== reportedUrl) reportReady(url);
};

export const reportBlocked = (url: string, isVeiled: boolean) =>
  sendMessage({ type: "blocked", url: shortenUrl(url), isVeiled });
