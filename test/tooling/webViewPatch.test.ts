// Checks the installed library's source text. Compiling it requires the iOS and Android SDKs.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

import { dependencies } from "../../package.json";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const ANDROID_DIRECTORY = "android/src/main/java/com/reactnativecommunity/webview";

function readLibraryFile(relativePath) {
  return readFileSync(
    path.join(ROOT_DIRECTORY, "node_modules/react-native-webview", relativePath),
    "utf8",
  );
}

/** Returns the text from `signature` to the first closing brace with the same indentation. */
function getFunctionSource(source, signature) {
  const lines = source.split("\n");
  const startIndex = lines.findIndex((line) => line.includes(signature));
  if (startIndex === -1) throw new Error(`Signature not found: ${signature}`);
  const [indentation] = /^ */.exec(lines[startIndex]);
  return lines.slice(startIndex, lines.indexOf(`${indentation}}`, startIndex)).join("\n");
}

function expectInOrder(source, expectedSnippets) {
  const actualSnippets = expectedSnippets
    .filter((snippet) => source.includes(snippet))
    .sort((first, second) => source.indexOf(first) - source.indexOf(second));
  expect(actualSnippets).toEqual(expectedSnippets);
}

test("every hunk of the patch for the pinned version is applied", () => {
  const patchPath = `patches/react-native-webview+${dependencies["react-native-webview"]}.patch`;
  const gitArguments = ["apply", "--reverse", "--check", patchPath];
  expect(() => execFileSync("git", gitArguments, { cwd: ROOT_DIRECTORY })).not.toThrow();
});

describe("iOS", () => {
  const implementation = readLibraryFile("apple/RNCWebViewImpl.m");
  const component = readLibraryFile("apple/RNCWebView.mm");

  test("selects the profile's store ahead of the default store", () => {
    expectInOrder(getFunctionSource(implementation, ")setUpWkWebViewConfig"), [
      "if (_profile.length > 0)",
      "[WKWebsiteDataStore dataStoreForIdentifier:identifier]",
      "profileStore ?: [WKWebsiteDataStore nonPersistentDataStore]",
      "} else if (_incognito)",
      "defaultDataStore",
    ]);
  });

  test("forwards the profile before the source", () => {
    expectInOrder(component, ["REMAP_WEBVIEW_STRING_PROP(profile)", "[_view setSource:source]"]);
  });

  test("records a request before it reports a new window or asks JavaScript", () => {
    expectInOrder(implementation, [
      "self.lastTopFrameGetRequest = request",
      "if (_onOpenWindow && !hasTargetFrame)",
      "_onShouldStartLoadWithRequest(event)",
    ]);
  });

  test.each([
    ["loadUrl", "[_view loadUrl:url]", "- (void)loadUrl:"],
    ["httpMethod", "data.httpMethod =", '@"httpMethod": httpMethod'],
    ["onLoadingCommit", "->onLoadingCommit(data)", "_onLoadingCommit([self baseEvent])"],
    ["allowsFullscreenVideo", "[_view closeMediaPresentations]", "closeAllMediaPresentations"],
  ])(
    "connects %s from the codegen spec to WKWebView",
    (name, componentCode, implementationCode) => {
      expect(readLibraryFile("src/RNCWebViewNativeComponent.ts")).toContain(name);
      expect(component).toContain(componentCode);
      expect(implementation).toContain(implementationCode);
    },
  );

  test("cancels a request with a nil URL before it builds an event", () => {
    expectInOrder(implementation, [
      "if (request.URL.absoluteString == nil)",
      '@"targetUrl": request.URL.absoluteString',
    ]);
  });

  test.each([
    '@"targetUrl": url.absoluteString',
    '@"url": message.frameInfo.request.URL.absoluteString',
    '@"data": message.body',
    '@"navigationType": message.body',
  ])("defaults the nullable dictionary entry %s to an empty string", (entry) => {
    expect(implementation).toContain(`${entry} ?: @""`);
  });

  test("does not filter cancellations out of the error event", () => {
    expect(implementation).not.toMatch(/error\.code == (NSURLErrorCancelled|101|102)/);
  });
});

describe("Android", () => {
  const manager = readLibraryFile(`${ANDROID_DIRECTORY}/RNCWebViewManager.kt`);
  const view = readLibraryFile(`${ANDROID_DIRECTORY}/RNCWebView.java`);
  const client = readLibraryFile(`${ANDROID_DIRECTORY}/RNCWebViewClient.java`);

  test("registers the start script after the profile and the bridge, and before the load", () => {
    expectInOrder(getFunctionSource(manager, "fun onAfterUpdateTransaction"), [
      "bindProfile(webView)",
      "applyMessagingProps()",
      "applyDocumentStartScript()",
      "loadSource(view, source)",
    ]);
  });

  test("replaces the start script only where supported and when its text changes", () => {
    expectInOrder(getFunctionSource(view, "void applyDocumentStartScript"), [
      "WebViewFeature.DOCUMENT_START_SCRIPT",
      "TextUtils.equals(",
      "documentStartScriptHandler.remove()",
      "addDocumentStartJavaScript(",
    ]);
  });

  test("reports an error and returns before loading when the profile is unbound", () => {
    expectInOrder(getFunctionSource(manager, "fun loadSource"), [
      "view.hasUnboundProfile()",
      "onReceivedError(",
      "return",
      "if (source != null)",
    ]);
  });

  test("waits 1000 ms for the answer to a request", () => {
    expect(client).toContain("SHOULD_OVERRIDE_URL_LOADING_TIMEOUT = 1000;");
  });

  test("sends the frame flag with a request", () => {
    expect(client).toContain("shouldOverrideUrlLoading(view, url, request.isForMainFrame())");
    expect(client).toContain('event.putBoolean("isTopFrame", isTopFrame)');
  });

  test("neither parses a download's file name nor enqueues the download", () => {
    expect(manager).not.toMatch(/guessFileName|DownloadManager\.Request|downloadFile/);
  });

  test("checks the view's URL for null on a TLS error", () => {
    expect(client).toContain("topWindowUrl != null && !topWindowUrl.equalsIgnoreCase(");
  });

  test("checks a message's type before reading it as a string", () => {
    expectInOrder(view, ["WebMessageCompat.TYPE_STRING", "message.getData()"]);
  });
});
