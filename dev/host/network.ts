import type { Browser } from "playwright-core";

import type { RequestHandler, SiteRequest, SiteResponse } from "../practice/http";
import { ignoreDetachedTarget } from "./errors";

export interface LoggedRequest {
  url: string;
  method: string;
  userAgent: string | undefined;
  isMainFrame: boolean;
}

export interface Decision {
  isAllowed: boolean;
  isOffline: boolean;
}

/** Decides on the requests of one view. */
export interface RequestPolicy {
  mainFrameId: string;
  frameIds: ReadonlySet<string>;
  decideNavigation(request: SiteRequest): Promise<Decision>;
  decideSubresource(): Promise<Decision>;
  refuseAppLink(url: string): void;
}

/** The fields of CDP's Fetch.requestPaused that are read here. */
interface PausedRequest {
  requestId: string;
  frameId: string;
  resourceType: string;
  request: { url: string; urlFragment?: string; postData?: string } & Omit<SiteRequest, "body">;
  responseErrorReason?: string;
  responseStatusCode?: number;
  responseHeaders?: SiteResponse["headers"];
}

interface InterceptionOptions {
  handleRequest: RequestHandler | "live";
  findPolicy(frameId: string): RequestPolicy | undefined;
  logRequest(request: LoggedRequest): void;
}

export function isWebUrl(url: string): boolean {
  return /^https?:/i.test(url);
}

function toSiteRequest({ url, method, headers, postData }: PausedRequest["request"]): SiteRequest {
  const entries = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
  return { url, method, headers: Object.fromEntries(entries), body: postData };
}

function findAppRedirect(status: number, headers: SiteResponse["headers"]): string | undefined {
  if (status < 300 || status >= 400) return undefined;
  const location = headers.find(({ name }) => name.toLowerCase() === "location")?.value;
  return location && URL.canParse(location) && !isWebUrl(location) ? location : undefined;
}

/** Intercepts on the browser target, since a page's session misses pop-ups and service workers. */
export async function interceptRequests(
  browser: Browser,
  { handleRequest, findPolicy, logRequest }: InterceptionOptions,
): Promise<void> {
  const session = await browser.newBrowserCDPSession();

  // "Aborted" is the only reason that does not replace the document with an error page.
  const abortRequest = (requestId: string) =>
    session.send("Fetch.failRequest", { requestId, errorReason: "Aborted" });

  async function isPopupFrame(frameId: string) {
    const { targetInfos } = await session.send("Target.getTargets");
    return targetInfos.some(({ targetId, type }) => targetId === frameId && type === "page");
  }

  async function handlePausedRequest(paused: PausedRequest) {
    const { requestId, frameId } = paused;
    const policy = findPolicy(frameId);
    const isDocument = paused.resourceType === "Document";
    const isMainFrame = isDocument && frameId === policy?.mainFrameId;

    function refuseAppRedirect(url: string) {
      if (isMainFrame) policy.refuseAppLink(url);
      return abortRequest(requestId);
    }

    // Only live documents pause a second time, at the response.
    if (paused.responseStatusCode || paused.responseErrorReason) {
      const appUrl = findAppRedirect(paused.responseStatusCode ?? 0, paused.responseHeaders ?? []);
      if (appUrl) return refuseAppRedirect(appUrl);
      return session.send("Fetch.continueRequest", { requestId });
    }

    // The opener's view loads a pop-up's URL in place.
    if (isDocument && !policy && (await isPopupFrame(frameId))) {
      await abortRequest(requestId);
      return session.send("Target.closeTarget", { targetId: frameId });
    }

    const request = toSiteRequest(paused.request);
    const { url, method, headers } = request;
    const decision = isMainFrame
      ? await policy.decideNavigation({ ...request, url: url + (paused.request.urlFragment ?? "") })
      : await policy?.decideSubresource();
    if (decision && !decision.isAllowed) return abortRequest(requestId);
    if (decision?.isOffline) {
      return session.send("Fetch.failRequest", { requestId, errorReason: "InternetDisconnected" });
    }

    logRequest({ url, method, userAgent: headers["user-agent"], isMainFrame });
    if (handleRequest === "live") return session.send("Fetch.continueRequest", { requestId });

    let response: SiteResponse;
    try {
      response = await handleRequest(request);
    } catch (error) {
      console.error(`handleRequest threw for ${method} ${url}:`, error);
      return session.send("Fetch.failRequest", { requestId, errorReason: "Failed" });
    }
    const appUrl = findAppRedirect(response.status, response.headers);
    return appUrl ? refuseAppRedirect(appUrl) : fulfillRequest(requestId, response);
  }

  function fulfillRequest(requestId: string, { status, headers, body }: SiteResponse) {
    // Desktop Chromium substitutes its own error page for an HTTP error with an empty body.
    const isEmptyError = status >= 400 && body.length === 0;
    return session.send("Fetch.fulfillRequest", {
      requestId,
      responseCode: status,
      responseHeaders: headers,
      body: Buffer.from(isEmptyError ? " " : body).toString("base64"),
    });
  }

  session.on("Fetch.requestPaused", (paused) => {
    handlePausedRequest(paused).catch(ignoreDetachedTarget);
  });
  await session.send("Fetch.enable", {
    patterns: [{ requestStage: "Request" }, { requestStage: "Response", resourceType: "Document" }],
  });
}
