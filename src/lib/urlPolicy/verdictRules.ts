import type { RouteId } from "@/types/platform";
import type { UrlRewrites, UrlRules } from "@/types/urlRules";
import type { Verdict } from "@/types/verdict";

import { compilePatterns, type PatternMatcher } from "./pattern";
import { fillUrlTemplate } from "./template";

type VerdictRule = [match: PatternMatcher, createVerdict: (capture: string, url: URL) => Verdict];

const STORE_PATTERNS = ["{apps,itunes}.apple.com", "play.google.com/store/**"];

function createAllowRule(patterns?: string[], isSignIn = false): VerdictRule {
  return [compilePatterns(patterns, "every"), () => ({ kind: "allow", isSignIn })];
}

function createFeedRule(patterns?: string[]): VerdictRule {
  return [compilePatterns(patterns), () => ({ kind: "feed" })];
}

export function createRewriteRules(
  field: "rewriteUrl" | "singleItemUrl",
  rewrites: UrlRewrites = {},
): VerdictRule[] {
  return Object.entries(rewrites).map(([pattern, template]) => [
    compilePatterns([pattern]),
    (id) => ({ kind: "feed", [field]: fillUrlTemplate(template, id) }),
  ]);
}

/** The rules that do not depend on the current page, in order of precedence. */
export function createVerdictRules(rules: UrlRules, purpose: RouteId): VerdictRule[] {
  const { appPatterns = [], followedFeedPatterns, purposePatterns = {} } = rules;
  return [
    [compilePatterns([...STORE_PATTERNS, ...appPatterns]), () => ({ kind: "app" })],
    createAllowRule(rules.signInPatterns, true),
    purpose === "timed"
      ? createAllowRule(followedFeedPatterns)
      : createFeedRule(followedFeedPatterns),
    createAllowRule(rules.allowedPatterns),
    createAllowRule(purposePatterns[purpose]),
    ...Object.entries(purposePatterns).map(([routeId, patterns]): VerdictRule => [
      compilePatterns(patterns),
      (_, url) => ({ kind: "purpose", routeId: routeId as RouteId, url: url.href }),
    ]),
    ...createRewriteRules("rewriteUrl", rules.permalinkRewrites),
    ...createRewriteRules("singleItemUrl", rules.singleItemRewrites),
    createFeedRule(rules.blockedPatterns),
    [compilePatterns(rules.singlePatterns), (itemId) => ({ kind: "single", itemId })],
  ];
}
