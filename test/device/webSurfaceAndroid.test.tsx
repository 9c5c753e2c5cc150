import {
  emitDocumentLoad,
  emitNativeEvent,
  emitRequest,
  FEED_URL,
  INITIAL_URL,
  ITEM_URL,
  renderLoadedSurface,
  renderSurface,
} from "./support/nativeWebView";

const ERROR_UNKNOWN = -1;
const ERROR_HOST_LOOKUP = -2;
const ERROR_UNSUPPORTED_SCHEME = -10;
const SSL_UNTRUSTED = 3;

/** Emits the library's synthetic finish event, the error, and the error page's history entry. */
function emitFailedLoad(url, code) {
  emitNativeEvent("onLoadingFinish", { url });
  emitNativeEvent("onLoadingError", { url, code });
  emitNativeEvent("onLoadingStart", { url });
}

function renderLoadingSurface() {
  const surface = renderLoadedSurface("android");
  emitRequest(ITEM_URL);
  surface.takeEvents();
  return surface;
}

test("allows a cross-host link without reissuing it", () => {
  renderLoadedSurface("android");
  expect(emitRequest("https://accounts.example/signin")).toBe(true);
});

test("treats a request without isTopFrame as a main-frame request", () => {
  renderLoadedSurface("android");
  expect(emitRequest(FEED_URL, { isTopFrame: undefined })).toBe(false);
});

test("reports pushState as a url event without loadstart", () => {
  const surface = renderLoadedSurface("android");
  emitNativeEvent("onLoadingStart", { url: FEED_URL, canGoBack: true });
  expect(surface.takeEvents()).toEqual([{ type: "url", url: FEED_URL, canGoBack: true }]);
});

test("emits no event for a replaceState call that keeps the URL", () => {
  const surface = renderLoadedSurface("android");
  emitNativeEvent("onLoadingStart", { url: INITIAL_URL });
  expect(surface.takeEvents()).toEqual([]);
});

test("reports a document that loaded without a request, as after a POST or Back", () => {
  const surface = renderLoadedSurface("android");
  emitDocumentLoad(FEED_URL);
  expect(surface.takeEvents()).toEqual([
    { type: "url", url: FEED_URL, canGoBack: false },
    { type: "loadend" },
  ]);
});

test("reports only loadend for a download or a 204 response", () => {
  const surface = renderLoadingSurface();
  emitNativeEvent("onLoadingFinish", { url: ITEM_URL });
  expect(surface.takeEvents()).toEqual([{ type: "loadend" }]);
});

test("ends the load after a refused redirect", () => {
  const surface = renderLoadingSurface();
  emitRequest(FEED_URL);
  emitNativeEvent("onLoadingFinish", { url: FEED_URL });
  expect(surface.takeEvents()).toEqual([{ type: "refused", url: FEED_URL }, { type: "loadend" }]);
});

test("ignores the previous document's finish event during a newer load", () => {
  const surface = renderLoadingSurface();
  emitNativeEvent("onLoadingFinish", { url: INITIAL_URL });
  expect(surface.takeEvents()).toEqual([]);
});

test("reports neither the URL nor loadend of a failed load", () => {
  const surface = renderLoadingSurface();
  emitFailedLoad(ITEM_URL, ERROR_HOST_LOOKUP);
  expect(surface.takeEvents()).toEqual([{ type: "failed", kind: "network" }]);
});

test("drops an error page's history entry that precedes the error", () => {
  const surface = renderLoadingSurface();
  emitDocumentLoad(ITEM_URL);
  emitNativeEvent("onLoadingError", { url: ITEM_URL, code: ERROR_HOST_LOOKUP });
  expect(surface.takeEvents()).toEqual([{ type: "failed", kind: "network" }]);
});

test("reports a URL that loads after an earlier failure", () => {
  const surface = renderLoadingSurface();
  emitFailedLoad(ITEM_URL, ERROR_HOST_LOOKUP);
  emitRequest(ITEM_URL);
  emitDocumentLoad(ITEM_URL);
  expect(surface.takeEvents()).toContainEqual({ type: "url", url: ITEM_URL, canGoBack: false });
});

test("reports a scheme failure for an app link that was allowed by the timeout", () => {
  const surface = renderLoadedSurface("android");
  emitFailedLoad("intent://feed#Intent;end", ERROR_UNSUPPORTED_SCHEME);
  expect(surface.takeEvents()).toEqual([{ type: "failed", kind: "scheme" }]);
});

test("fails the load for a TLS error on the requested URL", () => {
  const surface = renderLoadingSurface();
  emitNativeEvent("onLoadingSubResourceError", { url: ITEM_URL, code: SSL_UNTRUSTED });
  emitNativeEvent("onLoadingFinish", { url: ITEM_URL });
  expect(surface.takeEvents()).toEqual([{ type: "failed", kind: "network" }]);
});

test("ignores a TLS error on a subresource", () => {
  const surface = renderLoadingSurface();
  const url = "https://ads.example/pixel.gif";
  emitNativeEvent("onLoadingSubResourceError", { url, code: SSL_UNTRUSTED });
  expect(surface.takeEvents()).toEqual([]);
});

test("fails when the native view cannot bind the profile", () => {
  const surface = renderSurface("android");
  emitFailedLoad("about:blank", ERROR_UNKNOWN);
  expect(surface.takeEvents()).toEqual([
    { type: "loadstart", url: INITIAL_URL },
    { type: "failed", kind: "network" },
  ]);
});
