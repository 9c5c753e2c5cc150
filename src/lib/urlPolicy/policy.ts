import type { RouteId } from "@/types/platform";
import type { UrlRules } from "@/types/urlRules";
import type { UrlPolicy, Verdict } from "@/types/verdict";

import { compilePatterns, createUrlParser, type PlatformUrl } from "./pattern";
import { createRewriteRules, createVerdictRules } from "./verdictRules";

// Each level parses its target again, so the limit keeps the cost linear in the URL's length.
const MAX_SHIM_DEPTH = 4;

export function createUrlPolicy(rules: UrlRules, purpose: RouteId): UrlPolicy {
  const parsePlatformUrl = createUrlParser(rules);
  const matchShim = compilePatterns(rules.shimPatterns);
  const verdictRules = createVerdictRules(rules, purpose);
  const queueRules = createRewriteRules("singleItemUrl", rules.queueRewrites);
  // An open composer is an origin too, for its sub-pages and for a repeated verdict on its URL.
  const matchReplyOrigin = compilePatterns(
    rules.replyOriginPatterns?.concat(rules.purposePatterns?.post ?? []),
  );

  /** Parses `text` and follows its link shims. Undefined if it does not end at an HTTP(S) URL. */
  function resolveUrl(text: string): PlatformUrl | undefined {
    let url = parsePlatformUrl(text);
    for (let depth = 0; url && depth <= MAX_SHIM_DEPTH; depth++) {
      const target = matchShim(url);
      if (!target) return url;
      const startsWithHost = /^[\w-]+\.[\w.-]+([/?#]|$)/.test(target);
      url = parsePlatformUrl(startsWithHost ? `https://${target}` : target, url.url.origin);
    }
    return undefined;
  }

  function judgeUrl(target: PlatformUrl): Verdict {
    for (const [match, createVerdict] of verdictRules) {
      const capture = match(target);
      if (capture !== undefined) return createVerdict(capture, target.url);
    }
    return target.isOwnHost
      ? { kind: "allow", isSignIn: false }
      : { kind: "external", host: target.host, url: target.url.href };
  }

  /** Returns the verdict that replaces `verdict` because the user comes from `current`, if any. */
  function judgeTransition(
    verdict: Verdict,
    target: PlatformUrl,
    current: PlatformUrl,
  ): Verdict | undefined {
    if (verdict.kind === "single") {
      const currentVerdict = judgeUrl(current);
      const isNextItem =
        currentVerdict.kind === "single" && currentVerdict.itemId !== verdict.itemId;
      return isNextItem ? { kind: "feed" } : undefined;
    }
    if (verdict.kind === "purpose") {
      const isReply = verdict.routeId === "post" && matchReplyOrigin(current) !== undefined;
      return isReply ? { kind: "allow", isSignIn: false } : undefined;
    }
    for (const [match, createVerdict] of queueRules) {
      const itemId = match(target);
      const currentItemId = match(current);
      if (itemId && currentItemId && itemId !== currentItemId) {
        return createVerdict(itemId, target.url);
      }
    }
    return undefined;
  }

  return (url, currentUrl) => {
    const target = resolveUrl(url);
    if (!target) return { kind: "app" };
    const verdict = judgeUrl(target);
    const current = currentUrl ? resolveUrl(currentUrl) : undefined;
    return (current && judgeTransition(verdict, target, current)) ?? verdict;
  };
}

export function isAllowedVerdict(
  verdict: Verdict,
): verdict is Extract<Verdict, { kind: "allow" | "single" }> {
  return verdict.kind === "allow" || verdict.kind === "single";
}
