import { screen } from "@testing-library/react-native";

import {
  emitDocumentLoad,
  emitNativeEvent,
  emitRequest,
  FEED_URL,
  getCommandArguments,
  INITIAL_URL,
  ITEM_URL,
  queryNativeView,
  renderLoadedSurface,
  renderSurface,
  runTimers,
  SCRIPT,
} from "./support/nativeWebView";

const APP_URLS = ["youtube://watch?v=1", "intent://feed#Intent;scheme=app;end", "tel:5550100"];

describe.each(["ios", "android"])("WebSurface navigation on %s", (os) => {
  test("reports the initial load", () => {
    const surface = renderSurface(os);
    if (os === "ios") emitRequest(INITIAL_URL);
    emitDocumentLoad(INITIAL_URL);
    expect(surface.takeEvents()).toEqual([
      { type: "loadstart", url: INITIAL_URL },
      { type: "url", url: INITIAL_URL, canGoBack: false },
      { type: "loadend" },
    ]);
  });

  test("creates no native view for a refused initial URL", () => {
    const surface = renderSurface(os, { initialUrl: FEED_URL });
    expect(queryNativeView()).toBeNull();
    expect(surface.takeEvents()).toEqual([{ type: "refused", url: FEED_URL }]);
  });

  test("loads an allowed link", () => {
    const surface = renderLoadedSurface(os);
    expect(emitRequest(ITEM_URL)).toBe(true);
    emitDocumentLoad(ITEM_URL, true);
    expect(surface.takeEvents()).toEqual([
      { type: "loadstart", url: ITEM_URL },
      { type: "url", url: ITEM_URL, canGoBack: true },
      { type: "loadend" },
    ]);
  });

  test.each([FEED_URL, ...APP_URLS])("refuses %s in the main frame", (url) => {
    const surface = renderLoadedSurface(os);
    expect(emitRequest(url)).toBe(false);
    expect(surface.takeEvents()).toEqual([{ type: "refused", url }]);
  });

  test.each(APP_URLS)("refuses %s in a subframe without an event", (url) => {
    const surface = renderLoadedSurface(os);
    expect(emitRequest(url, { isTopFrame: false })).toBe(false);
    expect(surface.takeEvents()).toEqual([]);
  });

  test.each(["https://captcha.example/", "about:srcdoc", "blob:https://m.video.example/1"])(
    "allows %s in a subframe without asking the policy",
    (url) => {
      const surface = renderLoadedSurface(os);
      expect(emitRequest(url, { isTopFrame: false })).toBe(true);
      expect(surface.props.shouldAllow).not.toHaveBeenCalled();
      expect(surface.takeEvents()).toEqual([]);
    },
  );

  test("refuses a request when shouldAllow throws", () => {
    const surface = renderLoadedSurface(os);
    surface.updateProps({
      shouldAllow() {
        throw new TypeError("Invalid URL");
      },
    });
    expect(emitRequest(ITEM_URL)).toBe(false);
  });

  test("answers a request before it calls onEvent", () => {
    const surface = renderLoadedSurface(os);
    emitRequest(FEED_URL);
    expect(surface.props.onEvent).not.toHaveBeenCalled();
    expect(surface.takeEvents()).toHaveLength(1);
  });

  test("delivers a deferred event to the latest onEvent", () => {
    const surface = renderLoadedSurface(os);
    const onEvent = jest.fn();
    emitRequest(FEED_URL);
    surface.updateProps({ onEvent });
    runTimers();
    expect(onEvent).toHaveBeenCalledWith({ type: "refused", url: FEED_URL });
  });

  test("drops a deferred event on unmount", () => {
    const surface = renderLoadedSurface(os);
    emitRequest(FEED_URL);
    screen.unmount();
    expect(surface.takeEvents()).toEqual([]);
  });

  test("emits no loadstart for a fragment navigation", () => {
    const surface = renderLoadedSurface(os);
    expect(emitRequest(`${INITIAL_URL}#comments`)).toBe(true);
    expect(surface.takeEvents()).toEqual([]);
  });

  test.each([INITIAL_URL, `${ITEM_URL}#comments`])("emits loadstart for a link to %s", (url) => {
    const surface = renderLoadedSurface(os);
    emitRequest(url);
    expect(surface.takeEvents()).toEqual([{ type: "loadstart", url }]);
  });

  test("never reports about:blank", () => {
    const surface = renderLoadedSurface(os);
    emitRequest("about:blank");
    emitDocumentLoad("about:blank");
    emitNativeEvent("onMessage", { url: "about:blank", data: "{}" });
    expect(surface.takeEvents()).toEqual([]);
  });

  test("does not treat an HTTP error page as a failure", () => {
    const surface = renderLoadedSurface(os);
    emitRequest(ITEM_URL);
    emitNativeEvent("onHttpError", { url: ITEM_URL, statusCode: 403 });
    emitDocumentLoad(ITEM_URL);
    expect(surface.takeEvents().map(({ type }) => type)).toEqual(["loadstart", "url", "loadend"]);
  });

  test("injects the script again after the commit and after the end of a load", () => {
    renderLoadedSurface(os);
    const expectedScript = expect.stringContaining(SCRIPT);
    emitRequest(ITEM_URL);
    emitNativeEvent(os === "ios" ? "onLoadingCommit" : "onLoadingStart", { url: ITEM_URL });
    runTimers();
    emitNativeEvent("onLoadingFinish", { url: ITEM_URL });
    runTimers();
    expect(getCommandArguments("injectJavaScript")).toEqual([expectedScript, expectedScript]);
  });

  test.each([
    ["https://m.video.example", "https://m.video.example"],
    ["https://m.video.example/@baker?next=a@b.example", "https://m.video.example"],
    ["https://m.video.example@ads.example:8443/frame", "https://ads.example:8443"],
  ])("reports a message from %s with the origin %s", (url, origin) => {
    const surface = renderLoadedSurface(os);
    emitNativeEvent("onMessage", { url, data: "{}" });
    expect(surface.takeEvents()).toEqual([{ type: "message", origin, data: "{}" }]);
  });

  test("delivers a message without a timer, after the events queued before it", () => {
    const { props } = renderLoadedSurface(os);
    emitRequest(ITEM_URL);
    emitNativeEvent("onMessage", { url: ITEM_URL, data: "{}" });
    expect(props.onEvent.mock.calls.map(([{ type }]) => type)).toEqual(["loadstart", "message"]);
  });

  test("reports a terminated web process", () => {
    const surface = renderLoadedSurface(os);
    emitNativeEvent(os === "ios" ? "onContentProcessDidTerminate" : "onRenderProcessGone");
    expect(surface.takeEvents()).toEqual([{ type: "failed", kind: "crashed" }]);
  });

  test("reports a network error without rendering the library's error view", () => {
    const surface = renderLoadedSurface(os);
    const error = os === "ios" ? { domain: "NSURLErrorDomain", code: -1009 } : { code: -2 };
    emitNativeEvent("onLoadingError", { url: ITEM_URL, ...error });
    expect(surface.takeEvents()).toEqual([{ type: "failed", kind: "network" }]);
    expect(screen.queryByText("Error loading page")).toBeNull();
  });
});
