import { getUrlPolicy, isAllowedVerdict } from "@/lib/urlPolicy";
import { fillUrlTemplate } from "@/lib/urlPolicy/template";
import type { Destination, PageDestination } from "@/types/destination";
import type { Platform, RouteId } from "@/types/platform";

import { cleanInput, convertFullWidth } from "./cleanInput";
import { extractLinks } from "./extractLinks";
import { applyProfileDomain, findPlatformByUrl } from "./platformHosts";

interface DestinationRequest {
  platform: Platform;
  routeId: RouteId;
  /** The raw text of the search field, or "" for a route without one. */
  input: string;
  platforms: Platform[];
  profileDomain?: string;
}

// Leaves room for share text around a link with long tracking parameters.
const MAX_INPUT_LENGTH = 2000;

// A phone keyboard adds a full stop after two spaces.
const SENTENCE_END = /[.,!?。]$/;
const ACCOUNT_NAME = /^(?!\.+$)[\p{L}\p{M}\d_.-]+$/u;
const HASHTAG_NAME = /^(?!\d+$)[\p{L}\p{M}\d_]+$/u;

function createLinkPage(url: string): PageDestination {
  // Not parsed, because `url` can be an app link that the URL class rejects.
  const label = url.replace(/^https:\/\/(www\.)?|\/?([?#].*)?$/g, "");
  return { kind: "page", url, source: "link", label };
}

/** Share text can hold several links: one on `platform` wins, then one on any other platform. */
function findLinkPage(
  text: string,
  platform: Platform,
  platforms: Platform[],
): PageDestination | undefined {
  const links = extractLinks(text, platforms);
  const link =
    links.find((url) => findPlatformByUrl([platform], url)) ??
    links.find((url) => findPlatformByUrl(platforms, url)) ??
    links[0];
  return link ? createLinkPage(link) : undefined;
}

function findShortcutPage(text: string, platform: Platform): PageDestination | undefined {
  const shortcutText = convertFullWidth(text).replace(/^\/|\/$/g, "");
  const shortcut = platform.searchShortcuts.find(({ prefix }) =>
    shortcutText.toLowerCase().startsWith(prefix),
  );
  if (!shortcut) return undefined;

  const { prefix, kind, url } = shortcut;
  const name = shortcutText.slice(prefix.length).replace(SENTENCE_END, "").trim();
  if (!(kind === "hashtag" ? HASHTAG_NAME : ACCOUNT_NAME).test(name)) return undefined;
  return {
    kind: "page",
    url: fillUrlTemplate(url, name),
    source: kind === "hashtag" ? "query" : kind,
    label: prefix + name,
  };
}

function createQueryPage(query: string, { searchUrl }: Platform): PageDestination {
  // URL parsers resolve the path segments "." and ".." even when encoded, but not with a space.
  const isDotSegment = searchUrl.includes("/{query}") && /^\.\.?$/.test(query);
  const url = fillUrlTemplate(searchUrl, isDotSegment ? `${query} ` : query);
  return { kind: "page", url, source: "query", label: query };
}

function findRoutePage(platform: Platform, routeId: RouteId): PageDestination | undefined {
  const url = platform.routes.find(({ id }) => id === routeId)?.url;
  return url ? { kind: "page", url, source: "route", label: "" } : undefined;
}

export function hasDestinationField(routeId: RouteId): boolean {
  return routeId === "search" || routeId === "timed";
}

export function isTypedDestination(routeId: RouteId, { source }: PageDestination): boolean {
  return hasDestinationField(routeId) && source !== "route";
}

/** Decides what the search field's text opens. A "page" result is always allowed by the policy. */
export function resolveDestination(request: DestinationRequest): Destination {
  const { platform, routeId, input, platforms, profileDomain } = request;
  if (input.length > MAX_INPUT_LENGTH) return { kind: "too-long", maxLength: MAX_INPUT_LENGTH };

  const text = cleanInput(input);
  const page = text
    ? (findLinkPage(text, platform, platforms) ??
      findShortcutPage(text, platform) ??
      createQueryPage(text, platform))
    : findRoutePage(platform, routeId);
  if (!page) return { kind: "input-required" };

  const policy = getUrlPolicy(platform, routeId);
  const verdict = policy(page.url);
  if (isAllowedVerdict(verdict)) {
    return { ...page, url: applyProfileDomain(platform, page.url, profileDomain) };
  }
  if (verdict.kind === "feed" && verdict.rewriteUrl) return createLinkPage(verdict.rewriteUrl);
  if (verdict.kind === "external") {
    const otherPlatform = findPlatformByUrl(platforms, verdict.url);
    if (otherPlatform) {
      return { kind: "other-platform", platformId: otherPlatform.id, url: verdict.url };
    }
  }
  const isOutsideLink = verdict.kind === "external" || verdict.kind === "app";
  const queryPage = createQueryPage(text, platform);
  return isOutsideLink && isAllowedVerdict(policy(queryPage.url))
    ? { kind: "blocked", verdict, queryPage }
    : { kind: "blocked", verdict };
}
