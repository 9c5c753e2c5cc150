import type { Content } from "./html";

export type PageKind =
  | "results"
  | "search"
  | "item"
  | "single"
  | "profile"
  | "community"
  | "hashtag"
  | "following"
  | "saved"
  | "menu"
  | "feed"
  | "inbox"
  | "chat"
  | "notifications"
  | "composer"
  | "account"
  | "sign-in"
  | "app-landing"
  | "outside"
  | "not-found";

export interface Page {
  kind: PageKind;
  title: string;
  content: Content;
  status?: number;
  /** The content fills the viewport between the bars and the document does not scroll. */
  isFullScreen?: boolean;
}

export interface Redirect {
  location: string;
  cookie?: string;
}

export interface Post {
  /** Nine digits. Each site adds a prefix to match its own ID format. */
  id: string;
  seed: number;
  topic: string;
  title: string;
  body: string;
  author: string;
  age: string;
  likeCount: number;
}

export interface RequestContext {
  site: Site;
  url: URL;
  /** Decoded values of the route pattern's `:name` and `:id` segments. */
  params: { name?: string; id?: string };
  /** The request body, present only for POST. */
  form?: URLSearchParams;
  isSignedIn: boolean;
  isPhone: boolean;
}

export type RouteHandler = (context: RequestContext) => Page | Redirect;

export type ListLayout = "videos" | "grid" | "cards" | "photos" | "posts" | "web";

export interface Site {
  name: string;
  /** HSL hue of the accent colour. */
  hue: number;
  /** Each domain includes its subdomains. */
  domains: string[];
  /** "actions" is the History API with controls that have no href. */
  routing: "history" | "actions" | "navigation-api" | "full-load";
  csp: "none" | "script-nonce" | "strict" | "trusted-types";
  layout: ListLayout;
  /** Replaces the `main` element around a view with a `div` that has this ID. */
  rootId?: string;
  viewAttributes?: Content;
  listAttributes?: Content;
  search: { action: string; parameter: string };
  signIn: { url: string; returnParameter: string; landingUrl: string };
  links: {
    feed: string;
    account: string;
    app: string;
    otherPlatform: string;
    outside: string;
    getItemUrl: (post: Post) => string;
    getProfileUrl: (name: string) => string;
    getHashtagUrl?: (tag: string) => string;
    /** Must match none of the site's hide hooks. */
    getShortUrl?: (post: Post) => string;
  };
  wrapCard?: (card: Content) => Content;
  renderHeaderExtras?: (context: RequestContext) => Content;
  renderTabBar: (context: RequestContext) => Content;
  renderAppPrompts?: (context: RequestContext, page: Page) => Content;
  /** Keyed by pattern (see matchRoute). The first match wins. */
  routes: Record<string, RouteHandler>;
}
