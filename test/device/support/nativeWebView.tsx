// Renders WebSurface on the library's real iOS or Android component, over a mocked native view.
import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Image, Linking, Platform, registerCallableModule } from "react-native";
import nativeModule from "react-native-webview/src/NativeRNCWebViewModule";
import { Commands } from "react-native-webview/src/RNCWebViewNativeComponent";

import { WebSurface } from "../../../device/webSurface";

jest.mock("react-native/Libraries/Core/registerCallableModule");
jest.mock("react-native-webview/src/NativeRNCWebViewModule", () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock("react-native-webview/src/RNCWebViewNativeComponent", () => ({
  __esModule: true,
  default: "RNCWebView",
  Commands: { goBack: jest.fn(), injectJavaScript: jest.fn(), loadUrl: jest.fn() },
}));
jest.mock("react-native-webview", () => jest.requireActual("./platformWebView"));

export const INITIAL_URL = "https://m.video.example/results?q=bread";
export const ITEM_URL = "https://m.video.example/watch?v=1";
export const FEED_URL = "https://m.video.example/feed";
export const STORAGE_KEY = "3f0c1a52-8d1e-4c57-9b7a-0e6f2d4b8a11";
export const SCRIPT = "startGuard()";

// Android delivers requests and messages through this module instead of through props.
const [, androidMessagingModule] = registerCallableModule.mock.calls.find(
  ([name]) => name === "RNCWebViewMessagingModule",
);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Image, "resolveAssetSource").mockImplementation((source) => source);
  jest.spyOn(Linking, "canOpenURL").mockResolvedValue(true);
  jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
});

afterEach(() => {
  jest.useRealTimers();
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
  expect(Linking.openURL).not.toHaveBeenCalled();
});

export function queryNativeView() {
  return screen.UNSAFE_queryByType("RNCWebView");
}

export function runTimers() {
  act(() => jest.runOnlyPendingTimers());
}

/** Returns the argument of each call to the native command `name`. */
export function getCommandArguments(name) {
  return Commands[name].mock.calls.map(([, argument]) => argument);
}

export function emitNativeEvent(name, fields = {}, nativeProps = queryNativeView().props) {
  const preventDefault = jest.fn();
  const event = {
    nativeEvent: { url: "", loading: false, canGoBack: false, ...fields },
    messagingModuleName: nativeProps.messagingModuleName,
    persist() {},
    preventDefault,
    isDefaultPrevented: () => preventDefault.mock.calls.length > 0,
  };
  const isDirectEvent = Platform.OS === "android" && name in androidMessagingModule;
  const receiver = isDirectEvent ? androidMessagingModule : nativeProps;
  act(() => receiver[name](event));
}

/** Emits a navigation request, and returns the answer that native code received synchronously. */
export function emitRequest(url, fields = {}) {
  const iosFields = Platform.OS === "ios" ? { navigationType: "other", httpMethod: "GET" } : {};
  const request = { url, lockIdentifier: 1, isTopFrame: true, ...iosFields, ...fields };
  nativeModule.shouldStartLoadWithLockIdentifier.mockClear();
  emitNativeEvent("onShouldStartLoadWithRequest", request);
  expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledTimes(1);
  return nativeModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

/** Emits the events that follow an allowed request for `url`, up to the end of its load. */
export function emitDocumentLoad(url, canGoBack = false) {
  const fields = { url, canGoBack, loading: true };
  emitNativeEvent("onLoadingStart", fields);
  if (Platform.OS === "ios") emitNativeEvent("onLoadingCommit", fields);
  emitNativeEvent("onLoadingFinish", { url, canGoBack });
}

export function renderSurface(os, overrides = {}) {
  jest.replaceProperty(Platform, "OS", os);
  const events = [];
  const props = {
    storageKey: STORAGE_KEY,
    initialUrl: INITIAL_URL,
    script: SCRIPT,
    userAgent: undefined,
    isSuspended: false,
    shouldAllow: jest.fn((url) => url !== FEED_URL),
    onEvent: jest.fn((event) => events.push(event)),
    ref: createRef(),
    ...overrides,
  };
  // The library sends commands only to a native view whose ref is not null.
  render(<WebSurface {...props} />, { createNodeMock: () => ({}) });
  return {
    props,
    updateProps: (changes) => screen.rerender(<WebSurface {...props} {...changes} />),
    /** Returns the surface events since the previous call, including deferred ones. */
    takeEvents() {
      runTimers();
      return events.splice(0);
    },
  };
}

/** Renders a surface that has loaded INITIAL_URL, with its events and mock calls cleared. */
export function renderLoadedSurface(os) {
  const surface = renderSurface(os);
  if (os === "ios") emitRequest(INITIAL_URL);
  emitDocumentLoad(INITIAL_URL);
  surface.takeEvents();
  jest.clearAllMocks();
  return surface;
}
