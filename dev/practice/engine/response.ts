import { randomUUID } from "node:crypto";

import type { SiteResponse } from "../http";
import { renderDocument } from "../views/document";
import type { Page, Redirect, RequestContext, Site } from "./types";

function formatCsp(level: Site["csp"], nonce: string): string {
  const nonceSource = `'nonce-${nonce}'`;
  const directives = [
    "default-src 'self' data:",
    `script-src ${nonceSource}`,
    `style-src ${level === "script-nonce" ? "'unsafe-inline'" : nonceSource}`,
  ];
  if (level === "trusted-types") directives.push("require-trusted-types-for 'script'");
  return directives.join("; ");
}

/** `context` is absent for a host that belongs to no site. */
export function createPageResponse(page: Page, context?: RequestContext): SiteResponse {
  const nonce = randomUUID();
  const headers = [
    { name: "Content-Type", value: "text/html; charset=utf-8" },
    { name: "Cache-Control", value: "no-store" },
  ];
  if (context && context.site.csp !== "none") {
    headers.push({ name: "Content-Security-Policy", value: formatCsp(context.site.csp, nonce) });
  }
  return { status: page.status ?? 200, headers, body: renderDocument(page, nonce, context).markup };
}

export function createRedirectResponse({ location, cookie }: Redirect, baseUrl: URL): SiteResponse {
  const headers = [{ name: "Location", value: new URL(location, baseUrl).href }];
  if (cookie) headers.push({ name: "Set-Cookie", value: cookie });
  return { status: 302, headers, body: "" };
}
