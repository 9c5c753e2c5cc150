import {
  createSuggestedPosts,
  findRoutePost,
  INSTAGRAM_POST_URL,
  OUTSIDE_URL,
} from "../engine/content";
import { type Content, html } from "../engine/html";
import { getQuery } from "../engine/routing";
import { requireSignIn } from "../engine/session";
import type { Page, Post, Redirect, RequestContext, Site } from "../engine/types";
import { renderAccount, renderInboxOrChat } from "../views/accountPages";
import { renderAppBanner, renderAppWall } from "../views/appPrompts";
import { ENTRY_POINT, INBOX_LINK, renderTab, renderTabs } from "../views/controls";
import { renderItem } from "../views/itemPage";
import {
  renderEmptySearch,
  renderFeed,
  renderHashtag,
  renderProfile,
  renderResults,
} from "../views/listPages";
import { renderShortTile } from "../views/lists";
import { renderPager } from "../views/pager";
import { renderAppLanding } from "../views/plainPages";
import { handleSignIn } from "../views/signIn";

const ORIGIN = "https://www.snapchat.com";
const ACCOUNT_URL = "https://accounts.snapchat.com/v2/welcome";
const HAND_OFF_URL = "https://click.snapchat.com/practice";

const getSpotlightUrl = (post: Post) => `/@${post.author}/spotlight/W7_Practice${post.id}`;

function renderSearch(context: RequestContext): Page {
  const query = context.params.name ?? "";
  // Each link is itself the hide hook, so the entry point marker goes on its caption.
  const tiles = createSuggestedPosts(query).map((post) =>
    renderShortTile(post, getSpotlightUrl(post), ENTRY_POINT),
  );
  return renderResults(context, {
    query,
    inserts: [html`<div class="block chips">${tiles}</div>`],
  });
}

/** Moves the search form's query parameter into the path. */
function handleSearchForm(context: RequestContext): Page | Redirect {
  const query = getQuery(context);
  return query ? { location: `/explore/${encodeURIComponent(query)}` } : renderEmptySearch(context);
}

function renderAppPrompts(_: RequestContext, { kind }: Page): Content {
  if (kind === "results")
    return html`<div class="Footer_baseMobile__a1B2c floating" ${ENTRY_POINT}>
      ${renderAppBanner(HAND_OFF_URL)}
    </div>`;
  return (
    kind === "item" &&
    html`<div class="CTAModal_container__d3E4f overlay" ${ENTRY_POINT}>
      ${renderAppWall({ href: HAND_OFF_URL })}
    </div>`
  );
}

export const snapchat: Site = {
  name: "Snapchat",
  hue: 42,
  domains: ["snapchat.com"],
  routing: "history",
  csp: "none",
  layout: "cards",
  search: { action: "/search", parameter: "q" },
  signIn: {
    url: "https://accounts.snapchat.com/v2/login",
    returnParameter: "continue",
    landingUrl: ACCOUNT_URL,
  },
  links: {
    feed: "/spotlight",
    account: ACCOUNT_URL,
    app: "snapchat://add/sample_account",
    otherPlatform: INSTAGRAM_POST_URL,
    outside: OUTSIDE_URL,
    getItemUrl: (post) => `${ORIGIN}/@${post.author}/highlight/${post.id}`,
    getProfileUrl: (name) => `${ORIGIN}/@${name}`,
    getHashtagUrl: (tag) => `/tag/${tag}`,
    getShortUrl: (post) => `/t/${post.id}`,
  },
  renderTabBar: () =>
    renderTabs([
      renderTab("play-btn", "Spotlight", `${ORIGIN}/spotlight`, ENTRY_POINT),
      renderTab("compass", "Discover", "/discover", ENTRY_POINT),
      renderTab("chat", "Chat", `${ORIGIN}/web`, INBOX_LINK),
      renderTab("person", "Account", ACCOUNT_URL),
    ]),
  renderAppPrompts,
  routes: {
    "t.snapchat.com/:id /t/:id": (context) => ({
      location: `${ORIGIN}/spotlight/W7_Practice${findRoutePost(context).id}`,
    }),
    "/v2/welcome": requireSignIn(renderAccount),
    "accounts.snapchat.com/*": handleSignIn,
    "/search": handleSearchForm,
    "/explore/:name/*": renderSearch,
    "/ /discover /stories": renderFeed,
    "/spotlight": (context) => renderPager(context, { kind: "feed", getSlideUrl: getSpotlightUrl }),
    "/spotlight/:id": (context) => ({
      location: `/@${findRoutePost(context).author}${context.url.pathname}`,
    }),
    "/@:name/spotlight/:id": (context) => renderPager(context, { getSlideUrl: getSpotlightUrl }),
    "/@:name/highlight/:id /discover/:name/:id": renderItem,
    "/@:name /add/:name": renderProfile,
    "/tag/:name /topic/:name": renderHashtag,
    "/web": requireSignIn((context) =>
      context.isPhone ? renderAppLanding(context) : renderInboxOrChat(context, "chat"),
    ),
  },
};
