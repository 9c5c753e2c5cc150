import type { RouteId } from "./platform";

/** Maps a pattern that captures `:id` to a URL template in which `{id}` is replaced. */
export type UrlRewrites = Record<string, string>;

/**
 * The part of an adapter that the URL policy reads. After `hosts` and `ignoredPathPrefix`, the
 * fields are in order of precedence. docs/platforms.md describes the pattern notation.
 */
export interface UrlRules {
  /** The platform's own hosts. A pattern that names no host applies to all of them. */
  hosts: string[];
  /** A leading path segment, such as a locale, that is removed on own hosts before matching. */
  ignoredPathPrefix?: string;
  /** Redirectors that carry their target in the query value captured by `:url`. */
  shimPatterns?: string[];
  /** HTTP(S) URLs that open the native app. */
  appPatterns?: string[];
  /** Sign-in, consent and challenge pages, including those of identity providers. */
  signInPatterns?: string[];
  /** Feeds of followed accounts, which only Timed browsing allows. */
  followedFeedPatterns?: string[];
  /** Exceptions to all of the following fields. */
  allowedPatterns?: string[];
  /** Pages that belong to a purpose. A page in several lists is reported under the first. */
  purposePatterns?: Partial<Record<RouteId, string[]>>;
  /** Single posts from which the pages in `purposePatterns.post` open as a free reply. */
  replyOriginPatterns?: string[];
  /** Feed URLs that name one post, mapped to the verdict's `rewriteUrl`. */
  permalinkRewrites?: UrlRewrites;
  /** Feed URLs that name one video, mapped to the verdict's `singleItemUrl`. */
  singleItemRewrites?: UrlRewrites;
  blockedPatterns: string[];
  /** One short video in a pager, identified by `:id`. */
  singlePatterns?: string[];
  /** Videos in a generated queue. The first is allowed; the next maps to a `singleItemUrl`. */
  queueRewrites?: UrlRewrites;
}
