import type { WebViewProps } from "react-native-webview";

import type { WebSurfaceProps } from "@/services/webSurface";

function isDesktopUserAgent(userAgent: string | undefined): boolean {
  return userAgent !== undefined && !userAgent.includes("Mobile");
}

/** Returns the WebView props that stay fixed for the lifetime of a view. */
export function getWebViewSettings(props: WebSurfaceProps): WebViewProps {
  const { storageKey, initialUrl, script, userAgent } = props;
  return {
    source: { uri: initialUrl },

    // The library passes any URL outside this list to Linking.openURL, without asking the policy.
    originWhitelist: ["*"],
    // Android would open a new window outside the profile and the policy. This loads it in place.
    setSupportMultipleWindows: false,
    javaScriptCanOpenWindowsAutomatically: false,
    allowsLinkPreview: false,
    allowsBackForwardNavigationGestures: false,
    // Only the iOS component converts a string to the array that the native prop requires.
    dataDetectorTypes: ["none"],

    profile: storageKey ?? undefined,
    sharedCookiesEnabled: false,
    // In the shared store, one platform's embed would see another platform's login.
    thirdPartyCookiesEnabled: storageKey !== null,

    injectedJavaScriptBeforeContentLoaded: script,
    injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,
    injectedJavaScript: script,

    userAgent,
    // A desktop page is laid out wide, scaled to fit and zoomable: by `contentMode` on iOS, and by
    // the next two props on Android.
    contentMode: isDesktopUserAgent(userAgent) ? "desktop" : "mobile",
    scalesPageToFit: true,
    setBuiltInZoomControls: true,

    allowsInlineMediaPlayback: true,
    mediaPlaybackRequiresUserAction: true,
    allowsPictureInPictureMediaPlayback: false,
    allowsAirPlayForMediaPlayback: false,
    mediaCapturePermissionGrantType: "deny",
    geolocationEnabled: false,
  };
}
