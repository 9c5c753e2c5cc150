import { createPageResponse, createRedirectResponse } from "./engine/response";
import { findDomain, matchRoute } from "./engine/routing";
import { endSession, hasSessionCookie } from "./engine/session";
import type { Page, Redirect, RequestContext } from "./engine/types";
import type { RequestHandler } from "./http";
import { SITES } from "./sites";
import { renderNotFound, renderOutsidePage } from "./views/plainPages";

function dispatchRequest(context: RequestContext): Page | Redirect {
  const routes = { "/logout": endSession, ...context.site.routes };
  for (const [patterns, handler] of Object.entries(routes)) {
    const params = matchRoute(patterns, context.url);
    if (params) return handler({ ...context, params });
  }
  return renderNotFound();
}

export const handlePracticeRequest: RequestHandler = (request) => {
  const url = new URL(request.url);
  const site = SITES.find(({ domains }) => findDomain(domains, url));
  if (!site) return createPageResponse(renderOutsidePage(url));

  const context: RequestContext = {
    site,
    url,
    params: {},
    form: request.method === "POST" ? new URLSearchParams(request.body) : undefined,
    isSignedIn: hasSessionCookie(request.headers.cookie),
    isPhone: /iPhone|Android|Mobile/.test(request.headers["user-agent"] ?? ""),
  };
  const result = dispatchRequest(context);
  if (!("location" in result)) return createPageResponse(result, context);
  return URL.canParse(result.location, url.href)
    ? createRedirectResponse(result, url)
    : createPageResponse(renderNotFound(), context);
};
