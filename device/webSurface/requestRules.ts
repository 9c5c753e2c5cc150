import type { ShouldStartLoadRequest } from "react-native-webview/lib/WebViewTypes";

/** Android sends neither `navigationType` nor `httpMethod`, and asks only about GET requests. */
export type NavigationRequest = { url: string } & Partial<
  Pick<ShouldStartLoadRequest, "isTopFrame" | "navigationType" | "httpMethod">
>;

/**
 * Returns the origin of an http(s) `url`, else null. The engine has already normalized `url`, and
 * this runs for every page message, where the URL polyfill would be too slow.
 */
export function getWebOrigin(url: string): string | null {
  const match = /^(https?):\/\/(?:[^/?#]*@)?([^/?#]+)/i.exec(url);
  return match && `${match[1]}://${match[2]}`;
}

export function isBlankUrl(url: string): boolean {
  return url === "" || url.startsWith("about:");
}

/** A subframe may load what the engine renders itself, but no scheme that belongs to an app. */
export function isAllowedInSubframe(url: string): boolean {
  return /^(https?|about|blob|data):/i.test(url);
}

function removeFragment(url: string): string {
  return url.replace(/#.*/, "");
}

/** True if `request` changes only the fragment of `documentUrl`, so that no document loads. */
export function isFragmentNavigation(request: NavigationRequest, documentUrl: string): boolean {
  const { url, navigationType, httpMethod = "GET" } = request;
  if (httpMethod !== "GET" || navigationType === "reload") return false;
  if (removeFragment(url) !== removeFragment(documentUrl)) return false;
  return navigationType === "backforward" ? url !== documentUrl : url.includes("#");
}

/**
 * WebKit offers a main-frame request to installed apps as a universal link when it leaves the
 * document's host, except for history traversals and loads that the app started. Only a GET request
 * can be reissued as such a load, because WebKit does not reliably expose a request body.
 */
export function shouldReissue(request: NavigationRequest, documentUrl: string | null): boolean {
  // Until a document commits, every request is the app's initial load or one of its redirects.
  if (documentUrl === null) return false;
  return (
    request.httpMethod === "GET" &&
    request.navigationType !== "backforward" &&
    getWebOrigin(request.url) !== getWebOrigin(documentUrl)
  );
}
