import { OUTSIDE_URL, YOUTUBE_VIDEO_URL } from "../engine/content";
import { type Content, type Html, html } from "../engine/html";
import { getQuery, redirectToHost, redirectToItem, redirectToParameter } from "../engine/routing";
import { requireSignIn } from "../engine/session";
import type { Page, RequestContext, Site } from "../engine/types";
import { TEST_LOGIN } from "../testLogin";
import {
  renderChat,
  renderComposer,
  renderInbox,
  renderNotifications,
  renderProfileOrAccount,
} from "../views/accountPages";
import { renderAppBanner, renderAppWall } from "../views/appPrompts";
import { ENTRY_POINT, INBOX_LINK, renderChip, renderTab, renderTabs } from "../views/controls";
import { renderItem } from "../views/itemPage";
import {
  renderEmptySearch,
  renderFeed,
  renderFollowing,
  renderResults,
  renderSaved,
  wrapPage,
} from "../views/listPages";
import { renderAccountShelf, renderRelatedList } from "../views/lists";
import { renderAppLanding } from "../views/plainPages";
import { handleSignIn } from "../views/signIn";

const ACCOUNT_URL = `/@${TEST_LOGIN.username}`;

const getProfileUrl = (name: string) => `/@${name}`;

const SUGGESTED_ACCOUNTS = html`<div class="post x16xn7b0 xwib8y2" ${ENTRY_POINT}>
  <h2>Suggested for you</h2>
  ${renderAccountShelf(getProfileUrl)}
</div>`;

function renderLayout(content: Content, attributes?: Html): Html {
  return html`<div id="barcelona-page-layout">
    <div data-column-scrollable ${attributes}>${content}</div>
  </div>`;
}

function renderSearch(context: RequestContext): Page {
  if (!getQuery(context)) {
    const suggestions = [
      SUGGESTED_ACCOUNTS,
      renderRelatedList(context.site, "hiking", "Trending now"),
    ];
    return renderEmptySearch(context, renderLayout(suggestions, ENTRY_POINT));
  }
  const chips = renderChip("Home feed", "/for_you", ENTRY_POINT);
  return wrapPage(renderResults(context, { chips, inserts: [SUGGESTED_ACCOUNTS] }), renderLayout);
}

function renderComposerDialog(context: RequestContext): Page {
  return wrapPage(renderComposer(context, "/"), (content) => [
    renderLayout(renderFeed(context, { marker: "related" }).content, ENTRY_POINT),
    html`<div class="dialog" role="dialog">${content}</div>`,
  ]);
}

function renderAppPrompts({ isSignedIn }: RequestContext, { kind }: Page): Content {
  if (isSignedIn) return undefined;
  if (kind !== "profile")
    return html`<div class="floating">${renderAppBanner("/download", ENTRY_POINT)}</div>`;
  const wall = renderAppWall({
    href: "/download/redirect",
    storageKey: "barcelona_mobile_upsell_state",
  });
  return html`<div class="overlay" role="dialog" ${ENTRY_POINT}>${wall}</div>`;
}

export const threads: Site = {
  name: "Threads",
  hue: 255,
  domains: ["threads.com", "threads.net"],
  routing: "history",
  csp: "script-nonce",
  layout: "posts",
  rootId: "root",
  search: { action: "/search", parameter: "q" },
  signIn: { url: "/login", returnParameter: "next", landingUrl: "https://www.threads.com/" },
  links: {
    feed: "/",
    account: ACCOUNT_URL,
    app: "barcelona://user?username=sample_account",
    otherPlatform: YOUTUBE_VIDEO_URL,
    outside: `https://l.threads.com/?u=${encodeURIComponent(OUTSIDE_URL)}`,
    getItemUrl: (post) => `/@${post.author}/post/Cp${post.id}`,
    getProfileUrl,
    getHashtagUrl: (tag) => `/search?q=${tag}&serp_type=tags`,
  },
  renderTabBar: ({ isSignedIn }) =>
    renderTabs([
      renderTab("house-door", "Home", "/", ENTRY_POINT),
      renderTab("search", "Search", "/search"),
      renderTab("send", "Messages", "/messages/", INBOX_LINK),
      renderTab("plus-square", "Create", "/intent/post"),
      renderTab("heart", "Activity", "/activity"),
      renderTab("person", "Profile", isSignedIn ? ACCOUNT_URL : "/login"),
    ]),
  renderAppPrompts,
  routes: {
    "l.threads.com/* l.threads.net/*": redirectToParameter("u"),
    "threads.com/* threads.net/* www.threads.net/*": redirectToHost("www.threads.com"),
    "/t/:id /share/:id": redirectToItem("https://www.threads.com"),
    "/login": handleSignIn,
    "/download/*": renderAppLanding,
    "/search": renderSearch,
    "/ /for_you /global /custom_feed/:id": (context) => wrapPage(renderFeed(context), renderLayout),
    "/following": (context) =>
      wrapPage(renderFollowing(context, { inserts: [SUGGESTED_ACCOUNTS] }), renderLayout),
    "/@:name/post/:id/*": (context) => wrapPage(renderItem(context), renderLayout),
    "/@:name/*": (context) => wrapPage(renderProfileOrAccount(context), renderLayout),
    "/saved /liked": requireSignIn(renderSaved),
    "/messages/t/:id": requireSignIn(renderChat),
    "/messages/*": requireSignIn(() => renderInbox((id) => `/messages/t/${id}`)),
    "/activity/*": requireSignIn(renderNotifications),
    "/intent/post": requireSignIn(renderComposerDialog),
  },
};
