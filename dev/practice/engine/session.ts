import { TEST_LOGIN } from "../testLogin";
import { findDomain } from "./routing";
import type { Redirect, RequestContext, RouteHandler } from "./types";

const SESSION_COOKIE = `practice_session=${TEST_LOGIN.username}`;
const SESSION_SECONDS = 365 * 24 * 60 * 60;

export function hasSessionCookie(cookieHeader = ""): boolean {
  return cookieHeader.split(/;\s*/).includes(SESSION_COOKIE);
}

function formatCookie({ site, url }: RequestContext, maxAgeSeconds: number): string {
  const domain = findDomain(site.domains, url);
  return `${SESSION_COOKIE}; Domain=${domain}; Path=/; Max-Age=${maxAgeSeconds}; Secure; SameSite=Lax`;
}

export function startSession(context: RequestContext, location: string): Redirect {
  return { location, cookie: formatCookie(context, SESSION_SECONDS) };
}

export function endSession(context: RequestContext): Redirect {
  return { location: context.site.signIn.url, cookie: formatCookie(context, 0) };
}

export function getSignInUrl({ site, url }: RequestContext): string {
  const signInUrl = new URL(site.signIn.url, url);
  signInUrl.searchParams.set(site.signIn.returnParameter, url.href);
  return signInUrl.href;
}

export function requireSignIn(handler: RouteHandler): RouteHandler {
  return (context) => (context.isSignedIn ? handler(context) : { location: getSignInUrl(context) });
}
