import { Platform } from "react-native";
import type { WebView, WebViewMessageEvent } from "react-native-webview";

import type { WebSurfaceProps } from "@/services/webSurface";
import { uuid } from "@/types/schemas";

import { createAndroidHandlers } from "./androidHandlers";
import { createIosHandlers } from "./iosHandlers";
import { NavigationTracker } from "./navigationTracker";
import { SurfaceChannel } from "./surfaceChannel";
import { getWebViewSettings } from "./webViewSettings";

// The native views read "" as the shared store, and Android also "Default".
const storageKeySchema = uuid.nullable();

/** Creates the state and the stable WebView props of one view from its initial `props`. */
export function createSurfaceController(props: WebSurfaceProps) {
  const { initialUrl, script, storageKey } = props;
  const channel = new SurfaceChannel(script, props);
  const tracker = new NavigationTracker(channel);
  const isAndroid = Platform.OS === "android";
  const createHandlers = isAndroid ? createAndroidHandlers : createIosHandlers;
  const isStorageKeyValid = storageKeySchema.try(storageKey).ok;
  const isInitialUrlAllowed = tracker.canLoad(initialUrl);

  return {
    channel,
    shouldRenderWebView: isStorageKeyValid && isInitialUrlAllowed,
    webViewProps: {
      ...getWebViewSettings(props),
      ...createHandlers(tracker, channel),
      onMessage: ({ nativeEvent }: WebViewMessageEvent) =>
        tracker.reportMessage(nativeEvent.url, nativeEvent.data),
      ref: (webView: WebView | null) => channel.setWebView(webView),
    },

    reportInitialLoad(): void {
      if (!isStorageKeyValid) tracker.failLoad("network");
      else if (!isInitialUrlAllowed) channel.queueEvent({ type: "refused", url: initialUrl });
      // Android loads `source` without calling onShouldStartLoadWithRequest.
      else if (isAndroid) tracker.startLoad({ url: initialUrl });
    },
  };
}
