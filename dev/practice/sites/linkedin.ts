import { OUTSIDE_URL, YOUTUBE_VIDEO_URL } from "../engine/content";
import { type Content, html } from "../engine/html";
import { redirectTo, redirectToItem, redirectToParameter } from "../engine/routing";
import { requireSignIn } from "../engine/session";
import type { Page, Post, RequestContext, Site } from "../engine/types";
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
  renderRowContent,
  renderTab,
  renderTabs,
} from "../views/controls";
import { renderItem } from "../views/itemPage";
import {
  renderCommunity,
  renderFeed,
  renderResults,
  renderSaved,
  wrapPage,
} from "../views/listPages";
import { renderAccountShelf } from "../views/lists";
import { handleSignIn } from "../views/signIn";

const HAND_OFF_URL = "https://www.linkedinmobileapp.com/";
const PATH_PREFIXES = ["", "/mwlite", "/comm"];

const getUrn = (post: Post) => `urn:li:activity:7200000000${post.id}`;
const getProfileUrl = (name: string) => `/in/${name}`;

const SUGGESTIONS = [
  html`<aside id="feed-news-module" class="post" ${ENTRY_POINT}>
    <h2>News</h2>
    <a class="row" href="/news/story/sample-story-1/" ${ENTRY_POINT}
      >${renderRowContent("Evening classes fill up", "Top story")}</a
    >
  </aside>`,
  html`<aside class="post feed-follows-module" ${ENTRY_POINT}>
    <h2>Add to your feed</h2>
    ${renderAccountShelf(getProfileUrl)}
  </aside>`,
  html`<div class="upsell-bottom" ${ENTRY_POINT}>${renderAppBanner(HAND_OFF_URL)}</div>`,
  html`<div id="app-upsell-container" ${ENTRY_POINT}>${renderAppBanner(HAND_OFF_URL)}</div>`,
];

function renderHome(context: RequestContext): Page {
  const site = {
    ...context.site,
    wrapCard: (card: Content) => html`<li class="block feed-item" ${ENTRY_POINT}>${card}</li>`,
  };
  return wrapPage(
    renderFeed({ ...context, site }, { inserts: SUGGESTIONS }),
    (content) =>
      html`<section class="feeds">
        <ol id="feed-container" class="feed-container" ${ENTRY_POINT}>
          ${content}
        </ol>
      </section>`,
  );
}

function renderAppPrompts(_: RequestContext, { kind }: Page): Content {
  if (kind === "results")
    return html`<div class="floating promo-bottom-sheet" ${ENTRY_POINT}>
      ${renderAppBanner(HAND_OFF_URL)}
    </div>`;
  const wall = renderAppWall({ href: HAND_OFF_URL, lockClasses: "overflow-hidden" });
  return (
    kind === "item" &&
    html`<div id="blocking-upsell-modal" class="overlay" ${ENTRY_POINT}>${wall}</div>`
  );
}

function addPathPrefixes(routes: Site["routes"]): Site["routes"] {
  const entries = Object.entries(routes).map(([patterns, handler]) => {
    const prefixedPatterns = patterns
      .split(" ")
      .flatMap((path) => PATH_PREFIXES.map((prefix) => prefix + path));
    return [prefixedPatterns.join(" "), handler] as const;
  });
  return Object.fromEntries(entries);
}

export const linkedin: Site = {
  name: "LinkedIn",
  hue: 210,
  domains: ["linkedin.com", "lnkd.in"],
  routing: "full-load",
  csp: "strict",
  layout: "posts",
  search: { action: "/search/results/all/", parameter: "keywords" },
  signIn: { url: "/login", returnParameter: "session_redirect", landingUrl: "/feed/" },
  links: {
    feed: "/feed/",
    account: "/me",
    app: "linkedin://feed",
    otherPlatform: YOUTUBE_VIDEO_URL,
    outside: `/redir/redirect?url=${encodeURIComponent(OUTSIDE_URL)}`,
    getItemUrl: (post) => `/feed/update/${getUrn(post)}/`,
    getProfileUrl,
  },
  renderTabBar: () =>
    renderTabs([
      renderTab(
        "house-door",
        "Home",
        "/mwlite/feed/?trk=p_mwlite_feed_updates-primary_nav",
        ENTRY_POINT,
      ),
      renderTab("bookmark", "Saved", "/my-items/saved-posts/"),
      renderTab("plus-square", "Post", "/preload/sharebox/"),
      renderTab("chat-dots", "Messaging", "/messaging/", INBOX_LINK),
      renderTab("bell", "Notifications", "/notifications/"),
    ]),
  renderAppPrompts,
  routes: {
    "lnkd.in/:id": redirectToItem("https://www.linkedin.com"),
    ...addPathPrefixes({
      "/redir/redirect /safety/go": redirectToParameter("url"),
      "/login /m/login /uas/* /checkpoint/* /authwall /signup": handleSignIn,
      "/search/*": (context) => renderResults(context, { inserts: SUGGESTIONS }),
      "/feed/hashtag/*": redirectTo("/feed/"),
      "/ /feed /home /top-content/*": renderHome,
      "/feed/update/:id /posts/:id /pulse/:id /events/:id /jobs/view/:id /news/story/:id":
        renderItem,
      "/me /in/me": requireSignIn(redirectTo(getProfileUrl(TEST_LOGIN.username))),
      "/in/:name/* /profile/in/:name /company/:name/* /school/:name/*": renderProfileOrAccount,
      "/groups/:name": renderCommunity,
      "/my-items/saved-posts": renderSaved,
      "/messaging/thread/:id": requireSignIn(renderChat),
      "/messaging": requireSignIn(() => renderInbox((id) => `/mwlite/messaging/thread/2-${id}`)),
      "/notifications": requireSignIn((context) =>
        renderNotifications(
          context,
          (post) => `/feed/?highlightedUpdateUrn=${encodeURIComponent(getUrn(post))}`,
        ),
      ),
      "/preload/sharebox": requireSignIn(renderComposer),
    }),
  },
};
