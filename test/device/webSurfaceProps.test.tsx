import { screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import {
  emitDocumentLoad,
  emitRequest,
  getCommandArguments,
  INITIAL_URL,
  ITEM_URL,
  queryNativeView,
  renderLoadedSurface,
  renderSurface,
  runTimers,
  SCRIPT,
  STORAGE_KEY,
} from "./support/nativeWebView";

const DESKTOP_USER_AGENT = "Mozilla/5.0 (Macintosh) Version/17.0 Safari/605.1.15";
const MOBILE_USER_AGENT = "Mozilla/5.0 (iPhone) Version/17.0 Mobile/15E148 Safari/604.1";

describe.each(["ios", "android"])("WebSurface props on %s", (os) => {
  test("loads the initial URL in the profile, with the script at document start", () => {
    renderSurface(os);
    expect(queryNativeView().props).toMatchObject({
      newSource: { uri: INITIAL_URL },
      profile: STORAGE_KEY,
      sharedCookiesEnabled: false,
      messagingEnabled: true,
      injectedJavaScriptBeforeContentLoaded: SCRIPT,
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,
    });
  });

  test("disables the features that open a URL outside the policy", () => {
    renderSurface(os);
    expect(queryNativeView().props).toMatchObject({
      setSupportMultipleWindows: false,
      allowsLinkPreview: false,
      dataDetectorTypes: ["none"],
    });
  });

  test("disables playback outside the view", () => {
    renderSurface(os);
    expect(queryNativeView().props).toMatchObject({
      allowsPictureInPictureMediaPlayback: false,
      allowsAirPlayForMediaPlayback: false,
    });
  });

  test("blocks third-party cookies in the shared store", () => {
    renderSurface(os, { storageKey: null });
    expect(queryNativeView().props).toMatchObject({
      profile: undefined,
      thirdPartyCookiesEnabled: false,
    });
  });

  test.each(["", "Default"])(
    "fails for the storageKey %j, which names the shared store",
    (storageKey) => {
      const surface = renderSurface(os, { storageKey });
      expect(queryNativeView()).toBeNull();
      expect(surface.takeEvents()).toEqual([{ type: "failed", kind: "network" }]);
    },
  );

  test.each([
    ["desktop", DESKTOP_USER_AGENT],
    ["mobile", MOBILE_USER_AGENT],
    ["mobile", undefined],
  ])("uses the %s layout for the user agent %s", (contentMode, userAgent) => {
    renderSurface(os, { userAgent });
    expect(queryNativeView().props).toMatchObject({
      userAgent,
      contentMode,
      scalesPageToFit: true,
    });
  });

  test("does not re-render the native view for new callbacks or read-once props", () => {
    const surface = renderLoadedSurface(os);
    const initialNativeProps = queryNativeView().props;
    surface.updateProps({
      shouldAllow: jest.fn(),
      onEvent: jest.fn(),
      initialUrl: ITEM_URL,
      script: "",
    });
    expect(queryNativeView().props).toBe(initialNativeProps);
  });

  test("does not re-render the native view for a navigation", () => {
    renderLoadedSurface(os);
    const initialNativeProps = queryNativeView().props;
    emitRequest(ITEM_URL);
    emitDocumentLoad(ITEM_URL);
    runTimers();
    expect(queryNativeView().props).toBe(initialNativeProps);
  });

  test("allows full screen only while not suspended", () => {
    const surface = renderSurface(os, { isSuspended: true });
    expect(queryNativeView().props.allowsFullscreenVideo).toBe(false);
    surface.updateProps({ isSuspended: false });
    expect(queryNativeView().props.allowsFullscreenVideo).toBe(true);
  });

  test("takes no touch or screen reader input while suspended", () => {
    renderLoadedSurface(os).updateProps({ isSuspended: true });
    expect(screen.toJSON().props).toMatchObject({ pointerEvents: "box-only", "aria-hidden": true });
  });

  test("blurs the focused field when suspended in an active app", () => {
    AppState.currentState = "active";
    renderLoadedSurface(os).updateProps({ isSuspended: true });
    expect(getCommandArguments("injectJavaScript")).toEqual([expect.stringContaining("blur()")]);
  });

  test.each(["inactive", "background"])("keeps the focus for autofill in state %s", (appState) => {
    AppState.currentState = appState;
    renderLoadedSurface(os).updateProps({ isSuspended: true });
    expect(getCommandArguments("injectJavaScript")).toEqual([]);
  });

  test("forwards goBack to the native view", () => {
    renderLoadedSurface(os).props.ref.current.goBack();
    expect(getCommandArguments("goBack")).toHaveLength(1);
  });

  test("forwards runScript with a serializable completion value", () => {
    renderLoadedSurface(os).props.ref.current.runScript("document.body");
    expect(getCommandArguments("injectJavaScript")).toEqual(["document.body\n;true;"]);
  });
});
