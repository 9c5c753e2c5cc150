import { Platform } from "react-native";
import AndroidWebView from "react-native-webview/src/WebView.android";
import IosWebView from "react-native-webview/src/WebView.ios";

/** Selects the library's component by `Platform.OS`, because Jest resolves only `.ios` files. */
export function WebView(props) {
  return Platform.OS === "android" ? <AndroidWebView {...props} /> : <IosWebView {...props} />;
}
