import type { RouteId } from "@/types/platform";
import type { UrlRules } from "@/types/urlRules";
import type { UrlPolicy, Verdict } from "@/types/verdict";

import { compileRules, createUrlParser, type PlatformUrl } from "./pattern";
import { createRewriteRules, createVerdictRules } from "./verdictRules";

// Each level parses its target again, so the limit keeps the cost linear in the URL's length.
const MAX_SHIM_DEPTH = 4;

export function createUrlPolicy(rules: UrlRules, purpose: RouteId): UrlPolicy {
  const parsePlatformUrl = createUrlParser(rules);
  const findShimTarget = compileRules([[rules.shimPatterns, (target) => target]]);
  const findVerdict = compileRules(createVerdictRules(rules, purpose));
  const findQueuedItemUrl = compileRules(createRewriteRules(rules.queueRewrites, (url) => url));
  const isReplyOrigin = compileRules([
    // An open composer is an origin too, for its sub-pages and for a repeated verdict on its URL.
    [rules.replyOriginPatterns?.concat(rules.purposePatterns?.post ?? []), () => true],
  ]);

  /** Parses `text` and follows its link shims. Undefined if it does not end at an HTTP(S) URL. */
  function resolveUrl(text: string): PlatformUrl | undefined {
    let url = parsePlatformUrl(text);
    for (let depth = 0; url && depth <= MAX_SHIM_DEPTH; depth++) {
      const target = findShimTarget(url);
      if (!target) return url;
      const startsWithHost = /^[\w-]+\.[\w.-]+([/?#]|$)/.test(target);
      url = parsePlatformUrl(startsWithHost ? `https://${target}` : target, `https://${url.host}`);
    }
    return undefined;
  }

  function judgeUrl(target: PlatformUrl): Verdict {
    const verdict = findVerdict(target);
    if (verdict) return verdict;
    return target.isOwnHost
      ? { kind: "allow", isSignIn: false }
      : { kind: "external", host: target.host, url: target.href };
  }

  function judgeTransition(target: PlatformUrl, current: PlatformUrl): Verdict {
    const verdict = judgeUrl(target);
    if (verdict.kind === "single") {
      const currentVerdict = judgeUrl(current);
      if (currentVerdict.kind === "single" && currentVerdict.itemId !== verdict.itemId) {
        return { kind: "feed" };
      }
    }
    if (verdict.kind === "purpose" && verdict.routeId === "post" && isReplyOrigin(current)) {
      return { kind: "allow", isSignIn: false };
    }
    const singleItemUrl = findQueuedItemUrl(target);
    const currentItemUrl = findQueuedItemUrl(current);
    const isNextInQueue = singleItemUrl && currentItemUrl && singleItemUrl !== currentItemUrl;
    return isNextInQueue ? { kind: "feed", singleItemUrl } : verdict;
  }

  return (url, currentUrl) => {
    const target = resolveUrl(url);
    if (!target) return { kind: "app" };
    const current = currentUrl && resolveUrl(currentUrl);
    return current ? judgeTransition(target, current) : judgeUrl(target);
  };
}

export function isAllowedVerdict(
  verdict: Verdict,
): verdict is Extract<Verdict, { kind: "allow" | "single" }> {
  return verdict.kind === "allow" || verdict.kind === "single";
}
