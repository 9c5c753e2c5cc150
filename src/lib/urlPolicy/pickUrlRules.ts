import type { UrlRules } from "@/types/urlRules";

/** Copies only the fields that the policy reads, for serialisation into the guard script. */
export function pickUrlRules(platform: UrlRules): UrlRules {
  return {
    hosts: platform.hosts,
    ignoredPathPrefix: platform.ignoredPathPrefix,
    shimPatterns: platform.shimPatterns,
    appPatterns: platform.appPatterns,
    signInPatterns: platform.signInPatterns,
    followedFeedPatterns: platform.followedFeedPatterns,
    allowedPatterns: platform.allowedPatterns,
    purposePatterns: platform.purposePatterns,
    replyOriginPatterns: platform.replyOriginPatterns,
    permalinkRewrites: platform.permalinkRewrites,
    singleItemRewrites: platform.singleItemRewrites,
    blockedPatterns: platform.blockedPatterns,
    singlePatterns: platform.singlePatterns,
    queueRewrites: platform.queueRewrites,
  } satisfies Record<keyof UrlRules, unknown>;
}
