import type { IOSWebViewProps, WebViewError } from "react-native-webview/lib/WebViewTypes";

import type { NavigationTracker } from "./navigationTracker";
import { isBlankUrl, shouldReissue } from "./requestRules";
import type { SurfaceChannel } from "./surfaceChannel";

/** The Fetch standard's redirect limit. Each reissue resets WebKit's own redirect count. */
const MAX_REISSUE_COUNT = 20;

const NSURL_ERROR_CANCELLED = -999;
const WEBKIT_ERROR_CANNOT_SHOW_URL = 101;
const WEBKIT_ERROR_FRAME_LOAD_INTERRUPTED = 102;

/** True for a refused redirect, a superseded or stopped load, a download or a 204 response. */
function isCancellation({ domain, code }: WebViewError): boolean {
  if (domain === "NSURLErrorDomain") return code === NSURL_ERROR_CANCELLED;
  return (
    domain === "WebKitErrorDomain" &&
    (code === WEBKIT_ERROR_CANNOT_SHOW_URL || code === WEBKIT_ERROR_FRAME_LOAD_INTERRUPTED)
  );
}

/** Maps WKWebView's events to `tracker`. `onLoadStart` is unused: its URL is not yet committed. */
export function createIosHandlers(
  tracker: NavigationTracker,
  channel: SurfaceChannel,
): IOSWebViewProps {
  /** The URL passed to `loadUrl`, until the next main-frame request. */
  let reissuedUrl: string | null = null;
  let reissueCount = 0;
  /** True from a commit until that document has finished loading. */
  let isDocumentLoading = false;

  function reissueRequest(url: string): void {
    reissueCount += 1;
    if (reissueCount > MAX_REISSUE_COUNT) {
      tracker.failLoad("network");
      return;
    }
    reissuedUrl = url;
    channel.loadUrl(url);
  }

  function endLoadWithoutDocument(): void {
    // Cancelling a redirect in order to reissue it does not end the load.
    if (reissuedUrl !== null || reissueCount > MAX_REISSUE_COUNT) return;
    reissueCount = 0;
    tracker.endLoad();
  }

  return {
    onShouldStartLoadWithRequest(request) {
      const isAllowed = tracker.checkRequest(request);
      if (!request.isTopFrame) return isAllowed;

      const isReissued = request.url === reissuedUrl && request.navigationType === "other";
      reissuedUrl = null;
      if (!isAllowed) return false;
      if (!isReissued && shouldReissue(request, tracker.documentUrl)) {
        reissueRequest(request.url);
        return false;
      }
      tracker.startLoad(request);
      return true;
    },

    // The library has already cancelled the new window, without asking the handler above.
    onOpenWindow({ nativeEvent: { targetUrl } }) {
      if (tracker.checkRequest({ url: targetUrl })) reissueRequest(targetUrl);
    },

    onLoadingCommit({ nativeEvent: { url, canGoBack } }) {
      reissueCount = 0;
      isDocumentLoading = true;
      tracker.commitLoad(url, canGoBack);
    },

    // Fires when a document has loaded, and also for pushState, replaceState and popstate.
    onLoad({ nativeEvent: { url, canGoBack, loading } }) {
      if (isBlankUrl(url)) return;
      if (tracker.uncommittedUrl === null) {
        tracker.reportUrlIfChanged(url, canGoBack);
        if (isDocumentLoading && !loading) {
          isDocumentLoading = false;
          tracker.endLoad();
        }
        return;
      }
      // During a provisional load, `url` is the requested URL and not the document's.
      if (loading) return;
      if (url === tracker.uncommittedUrl) {
        // A history traversal that stayed within the document has no commit event.
        tracker.commitLoad(url, canGoBack);
        tracker.endLoad();
      } else {
        tracker.reportUrlIfChanged(url, canGoBack);
      }
    },

    // Setting this handler makes the library cancel downloads.
    onFileDownload: endLoadWithoutDocument,

    onError(event) {
      // Suppresses the library's error view.
      event.preventDefault();
      if (!isCancellation(event.nativeEvent)) tracker.failLoad("network");
      else if (!event.nativeEvent.loading) endLoadWithoutDocument();
    },

    onContentProcessDidTerminate: () => tracker.failLoad("crashed"),
  };
}
