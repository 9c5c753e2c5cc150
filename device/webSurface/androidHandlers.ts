import type { AndroidWebViewProps } from "react-native-webview/lib/WebViewTypes";

import type { NavigationTracker } from "./navigationTracker";
import { isBlankUrl } from "./requestRules";
import type { SurfaceChannel } from "./surfaceChannel";

/** WebViewClient.ERROR_UNSUPPORTED_SCHEME */
const ERROR_UNSUPPORTED_SCHEME = -10;

/** Maps Android WebView's events to `tracker`. New windows arrive as main-frame requests. */
export function createAndroidHandlers(
  tracker: NavigationTracker,
  channel: SurfaceChannel,
): AndroidWebViewProps {
  /** WebView commits its error page under the URL that failed. */
  let failedUrl: string | null = null;
  /** A load whose redirect was refused finishes under the refused URL. */
  let refusedUrl: string | null = null;

  function reportFailure(url: string, code: number): void {
    failedUrl = url;
    // The library sends a finish event immediately before each error.
    channel.discardDocumentEvents();
    tracker.failLoad(code === ERROR_UNSUPPORTED_SCHEME ? "scheme" : "network");
  }

  return {
    onShouldStartLoadWithRequest(request) {
      const isAllowed = tracker.checkRequest(request);
      // `isTopFrame` is undefined on the library's asynchronous fallback path.
      if (request.isTopFrame === false) return isAllowed;

      if (isAllowed) {
        failedUrl = null;
        refusedUrl = null;
        tracker.startLoad(request);
      } else {
        refusedUrl = request.url;
      }
      return isAllowed;
    },

    // Fires once the history has changed, for a new document or within the current one.
    onLoadStart({ nativeEvent: { url, canGoBack } }) {
      if (url === failedUrl) return;
      if (tracker.uncommittedUrl === null) tracker.reportUrlIfChanged(url, canGoBack);
      else tracker.commitLoad(url, canGoBack);
    },

    // Also fires for a download, a 204 response and a refused redirect, whose `url` never commits.
    onLoad({ nativeEvent: { url } }) {
      if (url === failedUrl || isBlankUrl(url)) return;
      const { uncommittedUrl } = tracker;
      const isLatestLoad = uncommittedUrl === null || url === uncommittedUrl || url === refusedUrl;
      if (isLatestLoad) tracker.endLoad();
    },

    onError(event) {
      // Suppresses the library's error view.
      event.preventDefault();
      reportFailure(event.nativeEvent.url, event.nativeEvent.code);
    },

    // The library takes a TLS error for a subresource's unless its URL is already the view's URL.
    onLoadSubResourceError({ nativeEvent: { url, code } }) {
      if (url === tracker.uncommittedUrl) reportFailure(url, code);
    },

    onRenderProcessGone: () => tracker.failLoad("crashed"),
  };
}
