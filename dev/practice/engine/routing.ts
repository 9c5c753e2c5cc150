import { unescape } from "node:querystring";

import { findRoutePost } from "./content";
import type { RequestContext, RouteHandler } from "./types";

function compilePattern(pattern: string): RegExp {
  const source = pattern
    .replace(/\/$/, "")
    .replaceAll(".", "\\.")
    .replace(/:(name|id)/g, "(?<$1>[^/]+)")
    .replace(/\/\*$/, "(?:/.*)?");
  return new RegExp(`^${pattern.startsWith("/") ? "[^/]+" : ""}${source}/?$`, "i");
}

/**
 * Returns the parameters of the first of the space-separated `patterns` that matches `url`.
 * A pattern is an optional host, then a path with `:name` and `:id` segments and a final `/*`.
 */
export function matchRoute(patterns: string, url: URL): RequestContext["params"] | undefined {
  for (const pattern of patterns.split(" ")) {
    const match = compilePattern(pattern).exec(url.hostname + url.pathname);
    if (!match) continue;
    const { name, id } = match.groups ?? {};
    return { name: name && unescape(name), id: id && unescape(id) };
  }
  return undefined;
}

export function findDomain(domains: string[], url: URL): string | undefined {
  return domains.find((domain) => `.${url.hostname}`.endsWith(`.${domain}`));
}

export function getParameter({ url }: RequestContext, name: string): string {
  return url.searchParams.get(name) ?? "";
}

export function getQuery(context: RequestContext): string {
  return getParameter(context, context.site.search.parameter);
}

export function redirectTo(location: string): RouteHandler {
  return () => ({ location });
}

/** Creates a link shim, which redirects to the URL in the query parameter `name`. */
export function redirectToParameter(name: string): RouteHandler {
  return (context) => ({ location: getParameter(context, name) || context.site.signIn.landingUrl });
}

export function redirectToHost(host: string): RouteHandler {
  return ({ url }) => ({ location: `https://${host}${url.pathname}${url.search}` });
}

/** Creates a short link, which redirects to the post that the `:id` segment names on `origin`. */
export function redirectToItem(origin: string): RouteHandler {
  return (context) => ({
    location: new URL(context.site.links.getItemUrl(findRoutePost(context)), origin).href,
  });
}
