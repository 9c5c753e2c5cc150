import { findRoutePost, OUTSIDE_URL, YOUTUBE_VIDEO_URL, TOPICS, toSlug } from "../engine/content";
import { type Content, type Html, html } from "../engine/html";
import { getParameter, redirectTo, redirectToHost, redirectToParameter } from "../engine/routing";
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
import {
  ENTRY_POINT,
  INBOX_LINK,
  renderBlock,
  renderChip,
  renderTab,
  renderTabs,
} from "../views/controls";
import { renderItem } from "../views/itemPage";
import {
  renderCommunity,
  renderFeed,
  renderFollowing,
  renderResults,
  renderSaved,
  wrapPage,
} from "../views/listPages";
import { renderAccountShelf, renderRelatedList, renderShelf } from "../views/lists";
import { handleSignIn } from "../views/signIn";

const HAND_OFF_URL = "https://reddit.app.link/practice";

const COMMUNITY_SUGGESTIONS = renderBlock(
  "in-feed-community-recommendations",
  renderShelf(
    "Communities you may like",
    TOPICS.map((topic) => renderChip(`r/${topic}`, `/r/${topic}/`)),
  ),
);

function renderShadowRoot(content: Content): Html {
  return html`<template shadowrootmode="open">${content}</template>`;
}

function renderFeedNavigation(): Html {
  const links = Object.entries({ Home: "/?feed=home", News: "/news/", Explore: "/explore/" }).map(
    ([label, href]) => html`<a part="chip" href="${href}">${label}</a> `,
  );
  return html`<ul class="chips">
    <left-nav-top-section ${ENTRY_POINT}>${renderShadowRoot(links)}</left-nav-top-section>
    <li id="popular-posts" ${ENTRY_POINT}>
      <faceplate-tracker noun="popular" ${ENTRY_POINT}
        >${renderChip("Popular", "https://www.reddit.com/r/popular/")}</faceplate-tracker
      >
    </li>
    <faceplate-tracker noun="games_drawer" ${ENTRY_POINT}
      >${renderChip("Games", "/t/games/")}</faceplate-tracker
    >
  </ul>`;
}

function renderSearch(context: RequestContext): Page {
  const links = TOPICS.map(
    (topic) => html`<a part="chip" href="/search/?q=${topic}">↗ ${topic}</a>`,
  );
  const trending = html`<div
    id="reddit-trending-searches-partial-container"
    part="chips"
    ${ENTRY_POINT}
  >
    ${links}
  </div>`;
  return wrapPage(renderResults(context, { inserts: [COMMUNITY_SUGGESTIONS] }), (content) => [
    html`<reddit-search-small>${renderShadowRoot(trending)}</reddit-search-small>`,
    content,
    html`<reddit-search-large>${renderShadowRoot(trending)}</reddit-search-large>`,
  ]);
}

function renderPost(context: RequestContext): Page {
  const { site } = context;
  const { topic } = findRoutePost(context);
  const community = `r/${toSlug(topic)}`;
  return renderItem(context, {
    media: html`<div class="chips">${renderChip(community, `/${community}/`)}</div>`,
    afterComments: [
      renderBlock("pdp-right-rail", renderRelatedList(site, topic, "Related posts")),
      html`<aside data-slug="pdp_right_rail_related" ${ENTRY_POINT}>
        ${renderRelatedList(site, "hiking", "Top posts")}
      </aside>`,
      renderBlock("shreddit-gallery-carousel", renderAccountShelf(site.links.getProfileUrl)),
      COMMUNITY_SUGGESTIONS,
    ],
  });
}

/** The home feed and a single community share this container. */
function wrapInFeedElement(page: Page): Page {
  return wrapPage(page, (content) => html`<shreddit-feed class="block">${content}</shreddit-feed>`);
}

function renderHome(context: RequestContext): Page {
  const isFollowing = context.isSignedIn && getParameter(context, "feed") === "following";
  return wrapInFeedElement(
    isFollowing
      ? renderFollowing(context)
      : renderFeed(context, { inserts: [COMMUNITY_SUGGESTIONS] }),
  );
}

export const reddit: Site = {
  name: "Reddit",
  hue: 16,
  domains: ["reddit.com", "redd.it"],
  routing: "navigation-api",
  csp: "script-nonce",
  layout: "posts",
  search: { action: "/search/", parameter: "q" },
  signIn: {
    url: "https://www.reddit.com/login/",
    returnParameter: "dest",
    landingUrl: "https://www.reddit.com/",
  },
  links: {
    feed: "/",
    account: "/user/me/",
    app: "reddit://reddit/r/sample",
    otherPlatform: YOUTUBE_VIDEO_URL,
    outside: OUTSIDE_URL,
    getItemUrl: (post) => `/r/${toSlug(post.topic)}/comments/${post.id}/sample_post/`,
    getProfileUrl: (name) => `/user/${name}/`,
  },
  renderHeaderExtras: renderFeedNavigation,
  renderTabBar: () =>
    renderTabs([
      renderTab("search", "Search", "/search/"),
      renderTab("bookmark", "Saved", "/user/me/saved/"),
      renderTab("plus-lg", "Create", "/submit"),
      renderTab("chat-dots", "Chat", "/chat/", INBOX_LINK),
      renderTab("bell", "Notifications", "/notifications"),
    ]),
  renderAppPrompts: ({ isSignedIn }) =>
    !isSignedIn &&
    html`<div id="xpromo-bottom-bar" class="floating" ${ENTRY_POINT}>
        ${renderAppBanner(HAND_OFF_URL)}
      </div>
      <div id="app-upsell-blocking-bottom-sheet-seo" class="overlay" ${ENTRY_POINT}>
        ${renderAppWall({ href: HAND_OFF_URL, lockClasses: "rpl-scroll-lock scroll-is-blocked" })}
      </div>`,
  routes: {
    "redd.it/:id v.redd.it/:id": ({ params }) => ({
      location: `https://www.reddit.com/comments/${params.id}`,
    }),
    "out.reddit.com/* /media": redirectToParameter("url"),
    "chat.reddit.com/*": redirectTo("https://www.reddit.com/chat/"),
    "reddit.com/* m.reddit.com/*": redirectToHost("www.reddit.com"),
    "/login /register /account/login": handleSignIn,
    "/ /best /hot /new /top /rising /controversial /news /explore /posts/* /t/*": renderHome,
    "/search /r/:name/search": renderSearch,
    "/r/:name/s/:id": ({ params }) => ({
      location: `/r/${params.name}/comments/${params.id}/sample_post/`,
    }),
    "/r/:name/comments/:id/* /comments/:id/* /gallery/:id": renderPost,
    "/r/popular/* /r/all/* /r/random": renderHome,
    "/submit /r/:name/submit": requireSignIn(renderComposer),
    "/r/:name/*": (context) =>
      wrapInFeedElement(renderCommunity(context, { title: `r/${context.params.name}` })),
    "/user/me/*": requireSignIn(({ url }) => ({
      location: url.pathname.replace(/\/me/i, `/${TEST_LOGIN.username}`),
    })),
    "/user/:name/saved": requireSignIn(renderSaved),
    "/user/:name/* /u/:name/*": renderProfileOrAccount,
    "/chat/room/:id": requireSignIn(renderChat),
    "/chat /message/*": requireSignIn(() => renderInbox((id) => `/chat/room/${id}`)),
    "/notifications": requireSignIn(renderNotifications),
  },
};
