import type { RouteId } from "@/types/platform";
import type { UrlRewrites, UrlRules } from "@/types/urlRules";
import type { Verdict } from "@/types/verdict";

import type { PatternRule } from "./pattern";
import { fillUrlTemplate } from "./template";

const STORE_PATTERNS = ["{apps,itunes}.apple.com", "play.google.com/store/**"];

function createAllowRule(patterns?: string[], isSignIn = false): PatternRule<Verdict> {
  return [patterns, () => ({ kind: "allow", isSignIn }), "every"];
}

function createFeedRule(patterns?: string[]): PatternRule<Verdict> {
  return [patterns, () => ({ kind: "feed" })];
}

export function createRewriteRules<Result>(
  rewrites: UrlRewrites | undefined,
  createResult: (rewrittenUrl: string) => Result,
): PatternRule<Result>[] {
  return Object.entries(rewrites ?? {}).map(([pattern, template]) => [
    [pattern],
    (id) => createResult(fillUrlTemplate(template, id)),
  ]);
}

/** The rules that do not depend on the current page, in order of precedence. */
export function createVerdictRules(rules: UrlRules, purpose: RouteId): PatternRule<Verdict>[] {
  const { appPatterns = [], followedFeedPatterns, purposePatterns = {} } = rules;
  return [
    [[...STORE_PATTERNS, ...appPatterns], () => ({ kind: "app" })],
    createAllowRule(rules.signInPatterns, true),
    purpose === "timed"
      ? createAllowRule(followedFeedPatterns)
      : createFeedRule(followedFeedPatterns),
    createAllowRule(rules.allowedPatterns),
    createAllowRule(purposePatterns[purpose]),
    ...Object.entries(purposePatterns).map(([routeId, patterns]): PatternRule<Verdict> => [
      patterns,
      (_, url) => ({ kind: "purpose", routeId: routeId as RouteId, url }),
    ]),
    ...createRewriteRules<Verdict>(rules.permalinkRewrites, (rewriteUrl) => ({
      kind: "feed",
      rewriteUrl,
    })),
    ...createRewriteRules<Verdict>(rules.singleItemRewrites, (singleItemUrl) => ({
      kind: "feed",
      singleItemUrl,
    })),
    createFeedRule(rules.blockedPatterns),
    [rules.singlePatterns, (itemId) => ({ kind: "single", itemId })],
  ];
}
