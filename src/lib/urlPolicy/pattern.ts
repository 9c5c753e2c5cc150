// Compiles the `host/path?query` pattern notation that docs/platforms.md describes.
import type { UrlRules } from "@/types/urlRules";

import { type ParsedUrl, parseUrl } from "./parseUrl";

export interface PlatformUrl extends ParsedUrl {
  isOwnHost: boolean;
}

/** Returns the captured text, "" for a match without a capture, or undefined for no match. */
export type PatternMatcher = (url: PlatformUrl) => string | undefined;

/**
 * How many values of a repeated query key must match. Sites differ in which one they read, so
 * rules that allow use "every" and rules that block use "some".
 */
type Quantifier = "every" | "some";

const GLOB_TOKEN = /^\*\.|\/\*\*|:(?:id|url|locale)|[^\w/]/g;

function translateGlob(glob: string, wildcard = "[^/]"): string {
  const translations: Record<string, string> = {
    "*.": "(?:[\\w.-]+\\.)?",
    "/**": "(?:/.*)?",
    "*": `${wildcard}*`,
    ":id": `(${wildcard}+)`,
    ":url": "(.+)",
    ":locale": "[a-z]{2}(?:[a-z]?(?:-\\w{2,4}){1,2})?",
    "{": "(?:",
    ",": "|",
    "}": ")",
  };
  return glob.replace(GLOB_TOKEN, (token) => translations[token] ?? `\\${token}`);
}

function compileGlob(glob: string, wildcard?: string): RegExp {
  return new RegExp(`^${translateGlob(glob, wildcard)}$`, "is");
}

/** True if `query` uses `operator` and all its other words are operators or exclusions too. */
function isOperatorOnlyQuery(query: string, operator: string): boolean {
  const words = query.toLowerCase().split(/[\s()]+/);
  return words.includes(operator) && words.every((word) => /^(-|\w+:|(or|and)?$)/.test(word));
}

function compileQueryCondition(condition: string, quantifier: Quantifier): PatternMatcher {
  const [, negation, key = "", operator, operand = ""] = /(!?)(\w+)(.?)(.*)/.exec(condition) ?? [];
  const valueRegExp = compileGlob(operand || "*", ".");
  const matchesValue = (value: string) =>
    operator === "~" ? isOperatorOnlyQuery(value, operand) : valueRegExp.test(value);

  return ({ url }) => {
    const values = url.searchParams.getAll(key).map((value) => value.trim());
    if (values.length === 0) values.push("");
    const isMatch = values[quantifier]((value) =>
      negation ? !value : value && matchesValue(value),
    );
    return isMatch ? (values.find(Boolean)?.match(valueRegExp)?.[1] ?? "") : undefined;
  };
}

function compilePattern(pattern: string, quantifier: Quantifier = "some"): PatternMatcher {
  const [, host, path, query] = /([^/]*)([^?]*)\??(.*)/.exec(pattern) ?? [];
  const hostRegExp = host ? compileGlob(host) : undefined;
  const pathRegExp = compileGlob(path === "/" ? "" : path || "/**");
  const conditions = query
    ? query.split("&").map((condition) => compileQueryCondition(condition, quantifier))
    : [];

  return (url) => {
    const isHostMatch = hostRegExp ? hostRegExp.test(url.host) : url.isOwnHost;
    const pathMatch = isHostMatch && pathRegExp.exec(url.path);
    if (!pathMatch) return undefined;

    let capture = pathMatch[1] ?? "";
    for (const matchCondition of conditions) {
      const value = matchCondition(url);
      if (value === undefined) return undefined;
      capture ||= value;
    }
    return capture;
  };
}

/** The first of `patterns` that matches gives the result. */
export function compilePatterns(patterns: string[] = [], quantifier?: Quantifier): PatternMatcher {
  const matchers = patterns.map((pattern) => compilePattern(pattern, quantifier));
  return (url) => {
    for (const matchPattern of matchers) {
      const capture = matchPattern(url);
      if (capture !== undefined) return capture;
    }
    return undefined;
  };
}

export function compileHosts(hosts: string[]): RegExp {
  return new RegExp(`^(?:${hosts.map((host) => translateGlob(host)).join("|")})$`);
}

/** Creates a `parseUrl` that also applies the platform's `hosts` and `ignoredPathPrefix`. */
export function createUrlParser({ hosts, ignoredPathPrefix }: UrlRules) {
  const hostRegExp = compileHosts(hosts);
  const prefixRegExp =
    ignoredPathPrefix && new RegExp(`^(?:${translateGlob(ignoredPathPrefix)}(?=/|$))+`, "i");

  return (text: string, baseUrl?: string): PlatformUrl | undefined => {
    const parsedUrl = parseUrl(text, baseUrl);
    if (!parsedUrl) return undefined;
    const { url, host, path } = parsedUrl;
    const isOwnHost = hostRegExp.test(host);
    return {
      url,
      host,
      path: isOwnHost && prefixRegExp ? path.replace(prefixRegExp, "") : path,
      isOwnHost,
    };
  };
}

export function createUrlMatcher(rules: UrlRules, patterns: string[]): (url: string) => boolean {
  const parsePlatformUrl = createUrlParser(rules);
  const matchPatterns = compilePatterns(patterns);
  return (text) => {
    const url = parsePlatformUrl(text);
    return url !== undefined && matchPatterns(url) !== undefined;
  };
}
