import type { Verdict } from "./verdict";

export interface PageDestination {
  kind: "page";
  url: string;
  /** "route" is the route's own start page, for blank input. */
  source: "route" | "query" | "account" | "community" | "link";
  /** The cleaned input for display: the query, `@name`, `r/name` or the link's host and path. */
  label: string;
}

/** What the text of the search field leads to. */
export type Destination =
  | PageDestination
  | { kind: "other-platform"; platformId: string; url: string }
  | {
      kind: "blocked";
      verdict: Exclude<Verdict, { kind: "allow" | "single" }>;
      /** A search for the same text, since a question can quote an outside link. */
      queryPage?: PageDestination;
    }
  | { kind: "input-required" }
  | { kind: "too-long"; maxLength: number };
