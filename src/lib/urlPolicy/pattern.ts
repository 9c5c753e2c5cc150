// Compiles the `host/path?query` pattern notation that docs/platforms.md describes.
import type { UrlRules } from "@/types/urlRules";

import { getQueryValues, type ParsedUrl, parseUrl } from "./parseUrl";

export interface PlatformUrl extends ParsedUrl {
  isOwnHost: boolean;
}

/** Returns the captured text, "" for a match without a capture, or undefined for no match. */
type PatternMatcher = (url: PlatformUrl) => string | undefined;

/**
 * How many values of a repeated query key must match. Sites differ in which one they read, so
 * rules that allow use "every" and rules that block use "some".
 */
type Quantifier = "every" | "some";

/** `createResult` receives the captured text and the URL that matched one of `patterns`. */
export type PatternRule<Result> = [
  patterns: string[] | undefined,
  createResult: (capture: string, url: string) => Result,
  quantifier?: Quantifier,
];

const MAX_CACHED_HOSTS = 32;

const GLOB_TOKEN = /^\*\.|\/\*\*|:(?:id|url|locale)|[^\w/]/g;

/** Returns regular expression source. `wildcard` is the character class of `*` and `:id`. */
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

/** The result matches a whole string against any of `globs`, ignoring case. */
export function compileGlobs(globs: string[], wildcard?: string): RegExp {
  return new RegExp(`^(?:${globs.map((glob) => translateGlob(glob, wildcard)).join("|")})$`, "is");
}

/** True if `query` uses `operator` and all its other words are operators or exclusions too. */
function isOperatorOnlyQuery(query: string, operator: string): boolean {
  const words = query.toLowerCase().split(/[\s()]+/);
  return words.includes(operator) && words.every((word) => /^(-|\w+:|(or|and)?$)/.test(word));
}

function compileQueryCondition(condition: string, quantifier: Quantifier): PatternMatcher {
  const [, negation, key = "", operator, operand = ""] = /(!?)(\w+)(.?)(.*)/.exec(condition) ?? [];
  const valueRegExp = compileGlobs([operand || "*"], ".");
  const matchesValue = (value: string) =>
    operator === "~" ? isOperatorOnlyQuery(value, operand) : valueRegExp.test(value);

  return (url) => {
    const values = getQueryValues(url, key);
    const isMatch = values[quantifier]((value) =>
      negation ? !value : value && matchesValue(value),
    );
    return isMatch ? (values.find(Boolean)?.match(valueRegExp)?.[1] ?? "") : undefined;
  };
}

function compilePattern(pattern: string, quantifier: Quantifier) {
  const [, host, path, query] = /([^/]*)([^?]*)\??(.*)/.exec(pattern) ?? [];
  const pathRegExp = compileGlobs([path === "/" ? "" : path || "/**"]);
  const conditions = query
    ? query.split("&").map((condition) => compileQueryCondition(condition, quantifier))
    : [];

  const matchPathAndQuery: PatternMatcher = (url) => {
    if (!pathRegExp.test(url.path)) return undefined;
    const captures = conditions.map((matchCondition) => matchCondition(url));
    if (captures.includes(undefined)) return undefined;
    return pathRegExp.exec(url.path)?.[1] ?? captures.join("");
  };
  return { hostRegExp: host && compileGlobs([host]), match: matchPathAndQuery };
}

/** Creates a function that returns the result of the first rule that matches a URL. */
export function compileRules<Result>(rules: PatternRule<Result>[]) {
  const entries = rules.flatMap(([patterns = [], createResult, quantifier = "some"]) =>
    patterns.map((pattern) => ({ createResult, ...compilePattern(pattern, quantifier) })),
  );
  // Host patterns cost the most, and a session visits few hosts.
  const entriesByHost = new Map<string, typeof entries>();

  function getEntries({ host, isOwnHost }: PlatformUrl) {
    let hostEntries = entriesByHost.get(host);
    if (!hostEntries) {
      hostEntries = entries.filter(({ hostRegExp }) =>
        hostRegExp ? hostRegExp.test(host) : isOwnHost,
      );
      if (entriesByHost.size < MAX_CACHED_HOSTS) entriesByHost.set(host, hostEntries);
    }
    return hostEntries;
  }

  return (url: PlatformUrl): Result | undefined => {
    for (const { match, createResult } of getEntries(url)) {
      const capture = match(url);
      if (capture !== undefined) return createResult(capture, url.href);
    }
    return undefined;
  };
}

/** Creates a `parseUrl` that also applies the platform's `hosts` and `ignoredPathPrefix`. */
export function createUrlParser({ hosts, ignoredPathPrefix }: UrlRules) {
  const hostRegExp = compileGlobs(hosts);
  const prefixRegExp =
    ignoredPathPrefix && new RegExp(`^(?:${translateGlob(ignoredPathPrefix)}(?=/|$))+`, "i");

  return (text: string, baseUrl?: string): PlatformUrl | undefined => {
    const parsedUrl = parseUrl(text, baseUrl);
    if (!parsedUrl) return undefined;
    const { href, host, path, search } = parsedUrl;
    const isOwnHost = hostRegExp.test(host);
    return {
      href,
      host,
      search,
      path: isOwnHost && prefixRegExp ? path.replace(prefixRegExp, "") : path,
      isOwnHost,
    };
  };
}

export function createUrlMatcher(rules: UrlRules, patterns: string[]): (url: string) => boolean {
  const parsePlatformUrl = createUrlParser(rules);
  const matchPatterns = compileRules([[patterns, () => true]]);
  return (text) => {
    const url = parsePlatformUrl(text);
    return Boolean(url && matchPatterns(url));
  };
}
