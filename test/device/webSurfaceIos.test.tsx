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
} from "./support/nativeWebView";

const CROSS_HOST_URL = "https://www.video.example/watch?v=2";
const SIGN_IN_URL = "https://accounts.example/signin";
const CLICK = { navigationType: "click" };
const FORM_POST = { navigationType: "formsubmit", httpMethod: "POST" };
const INTERRUPTED_ERROR = { url: INITIAL_URL, domain: "WebKitErrorDomain", code: 102 };

function getReissuedUrls() {
  runTimers();
  return getCommandArguments("loadUrl");
}

/** Emits the page's request for `url`, then the reissued one, and returns both answers. */
function emitCrossHostRequest(url) {
  const pageAnswer = emitRequest(url);
  runTimers();
  return [pageAnswer, emitRequest(url)];
}

describe("universal links", () => {
  test("cancels a cross-host link and reissues it", () => {
    renderLoadedSurface("ios");
    expect(emitRequest(CROSS_HOST_URL, CLICK)).toBe(false);
    expect(getReissuedUrls()).toEqual([CROSS_HOST_URL]);
  });

  test("allows the reissued request and reports one loadstart", () => {
    const surface = renderLoadedSurface("ios");
    expect(emitCrossHostRequest(CROSS_HOST_URL)).toEqual([false, true]);
    expect(surface.takeEvents()).toEqual([{ type: "loadstart", url: CROSS_HOST_URL }]);
  });

  test("reissues the same URL twice", () => {
    renderLoadedSurface("ios");
    emitCrossHostRequest(CROSS_HOST_URL);
    expect(emitCrossHostRequest(CROSS_HOST_URL)).toEqual([false, true]);
    expect(getReissuedUrls()).toEqual([CROSS_HOST_URL, CROSS_HOST_URL]);
  });

  test("does not mistake a second tap for the reissued request", () => {
    renderLoadedSurface("ios");
    emitRequest(CROSS_HOST_URL, CLICK);
    expect(emitRequest(CROSS_HOST_URL, CLICK)).toBe(false);
  });

  test("compares hosts with a document that has committed but not finished", () => {
    renderLoadedSurface("ios");
    emitCrossHostRequest(SIGN_IN_URL);
    emitNativeEvent("onLoadingCommit", { url: SIGN_IN_URL });
    expect(emitRequest(ITEM_URL, CLICK)).toBe(false);
  });

  test.each([
    ["a form POST", FORM_POST],
    ["a history traversal", { navigationType: "backforward" }],
  ])("does not reissue %s", (_description, fields) => {
    renderLoadedSurface("ios");
    expect(emitRequest(SIGN_IN_URL, fields)).toBe(true);
    expect(getReissuedUrls()).toEqual([]);
  });

  test("does not reissue a redirect of the initial load", () => {
    renderSurface("ios");
    emitRequest(INITIAL_URL);
    expect(emitRequest(SIGN_IN_URL)).toBe(true);
  });

  test("reissues the redirect after a sign-in POST as one uninterrupted load", () => {
    const surface = renderLoadedSurface("ios");
    emitRequest(ITEM_URL, FORM_POST);
    expect(emitRequest(CROSS_HOST_URL, { navigationType: "formsubmit" })).toBe(false);
    emitNativeEvent("onLoadingError", INTERRUPTED_ERROR);
    runTimers();
    expect(emitRequest(CROSS_HOST_URL)).toBe(true);
    expect(surface.takeEvents()).toEqual([
      { type: "loadstart", url: ITEM_URL },
      { type: "loadstart", url: CROSS_HOST_URL },
    ]);
  });

  test("fails a redirect loop after 20 reissues", () => {
    const surface = renderLoadedSurface("ios");
    for (let index = 0; index < 20; index += 1) emitCrossHostRequest(SIGN_IN_URL);
    surface.takeEvents();
    emitRequest(SIGN_IN_URL);
    emitNativeEvent("onLoadingError", INTERRUPTED_ERROR);
    expect(surface.takeEvents()).toEqual([{ type: "failed", kind: "network" }]);
    expect(getReissuedUrls()).toHaveLength(20);
  });

  test("resets the reissue count when a document commits", () => {
    renderLoadedSurface("ios");
    for (let index = 0; index < 25; index += 1) {
      const url = `https://host${index}.video.example/`;
      emitCrossHostRequest(url);
      emitDocumentLoad(url);
    }
    expect(getReissuedUrls()).toHaveLength(25);
  });
});

describe("new windows", () => {
  test("loads an allowed URL in place", () => {
    renderLoadedSurface("ios");
    emitNativeEvent("onOpenWindow", { targetUrl: CROSS_HOST_URL });
    expect(getReissuedUrls()).toEqual([CROSS_HOST_URL]);
    expect(emitRequest(CROSS_HOST_URL)).toBe(true);
  });

  test.each([FEED_URL, "youtube://home"])("refuses %s", (url) => {
    const surface = renderLoadedSurface("ios");
    emitNativeEvent("onOpenWindow", { targetUrl: url });
    expect(surface.takeEvents()).toEqual([{ type: "refused", url }]);
    expect(getReissuedUrls()).toEqual([]);
  });

  test.each(["", "about:blank"])("ignores the blank URL %j", (targetUrl) => {
    const surface = renderLoadedSurface("ios");
    emitNativeEvent("onOpenWindow", { targetUrl });
    expect(surface.takeEvents()).toEqual([]);
    expect(getReissuedUrls()).toEqual([]);
  });
});

describe("during a provisional load", () => {
  function renderLoadingSurface(requestFields = CLICK) {
    const surface = renderLoadedSurface("ios");
    emitRequest(ITEM_URL, requestFields);
    surface.takeEvents();
    emitNativeEvent("onLoadingStart", { url: ITEM_URL });
    return surface;
  }

  test("does not report the uncommitted URL when the old document calls replaceState", () => {
    const surface = renderLoadingSurface();
    emitNativeEvent("onLoadingFinish", { url: ITEM_URL, loading: true });
    expect(surface.takeEvents()).toEqual([]);
  });

  test("emits no loadend for a replaceState call that precedes the network request", () => {
    const surface = renderLoadingSurface();
    const url = `${INITIAL_URL}&scroll=400`;
    emitNativeEvent("onLoadingFinish", { url });
    expect(surface.takeEvents()).toEqual([{ type: "url", url, canGoBack: false }]);
  });

  test("ends a history traversal that stays within the document", () => {
    const surface = renderLoadingSurface({ navigationType: "backforward" });
    emitNativeEvent("onLoadingFinish", { url: ITEM_URL });
    expect(surface.takeEvents()).toEqual([
      { type: "url", url: ITEM_URL, canGoBack: false },
      { type: "loadend" },
    ]);
  });

  test("ends the load without a failure after a refused redirect", () => {
    const surface = renderLoadingSurface();
    emitRequest(FEED_URL);
    emitNativeEvent("onLoadingError", INTERRUPTED_ERROR);
    expect(surface.takeEvents()).toEqual([{ type: "refused", url: FEED_URL }, { type: "loadend" }]);
  });

  test.each([
    ["NSURLErrorDomain", -999],
    ["WebKitErrorDomain", 101],
    ["WebKitErrorDomain", 102],
  ])("reports the cancellation %s %d as loadend", (domain, code) => {
    const surface = renderLoadingSurface();
    emitNativeEvent("onLoadingError", { url: INITIAL_URL, domain, code });
    expect(surface.takeEvents()).toEqual([{ type: "loadend" }]);
  });

  test("ignores a cancellation while a newer load is in progress", () => {
    const surface = renderLoadingSurface();
    emitNativeEvent("onLoadingError", { domain: "NSURLErrorDomain", code: -999, loading: true });
    expect(surface.takeEvents()).toEqual([]);
  });

  test("ends the load for a download", () => {
    const surface = renderLoadingSurface();
    emitNativeEvent("onFileDownload", { downloadUrl: ITEM_URL });
    expect(surface.takeEvents()).toEqual([{ type: "loadend" }]);
  });
});

test("reports a pushState URL that the policy never saw", () => {
  const surface = renderLoadedSurface("ios");
  emitNativeEvent("onLoadingFinish", { url: FEED_URL, canGoBack: true, loading: true });
  expect(surface.takeEvents()).toEqual([{ type: "url", url: FEED_URL, canGoBack: true }]);
});

test("emits no event for a replaceState call that keeps the URL", () => {
  const surface = renderLoadedSurface("ios");
  emitNativeEvent("onLoadingFinish", { url: INITIAL_URL });
  expect(surface.takeEvents()).toEqual([]);
});

test("ignores the process termination that follows teardown", () => {
  const surface = renderLoadedSurface("ios");
  const nativeProps = queryNativeView().props;
  screen.unmount();
  emitNativeEvent("onContentProcessDidTerminate", {}, nativeProps);
  expect(surface.takeEvents()).toEqual([]);
});
