import { INSTAGRAM_POST_URL, OUTSIDE_URL } from "../engine/content";
import { type Content, type Html, html } from "../engine/html";
import { getParameter, redirectToItem } from "../engine/routing";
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
import { renderAppBanner } from "../views/appPrompts";
import { ENTRY_POINT, INBOX_LINK, renderChip, renderTab } from "../views/controls";
import { renderItem } from "../views/itemPage";
import { renderFeed, renderResults, wrapPage } from "../views/listPages";
import { renderPager } from "../views/pager";
import { renderNotFound } from "../views/plainPages";
import { handleSignIn } from "../views/signIn";

const HAND_OFF_URL = "https://oia.xiaohongshu.com/oia";
const ACCOUNT_URL = `/user/profile/${TEST_LOGIN.username}`;

const formatNoteUrl = (section: string, id: string) =>
  `/${section}/65aa00000000000${id}?xsec_token=practice`;

function renderExploreFeed(context: RequestContext): Html {
  const site = {
    ...context.site,
    wrapCard: (card: Content) => html`<section class="note-item" ${ENTRY_POINT}>${card}</section>`,
  };
  return html`<div id="exploreFeeds">
    ${renderFeed({ ...context, site }, { marker: "related" }).content}
  </div>`;
}

/** A note under /explore is an overlay on the feed, and closing it goes to that feed. */
function renderNote(context: RequestContext): Page {
  if (!getParameter(context, "xsec_token")) return renderNotFound();
  const beforeComments = html`<div class="button-bottom-bar" ${ENTRY_POINT}>
    ${renderAppBanner(HAND_OFF_URL)}
  </div>`;
  const page = renderItem(context, { beforeComments });
  if (!context.url.pathname.startsWith("/explore/")) return page;
  return wrapPage(page, (content) => [
    renderExploreFeed(context),
    html`<div class="dialog" role="dialog">
      ${content}<button class="chip corner" data-target="/explore">Close</button>
    </div>`,
  ]);
}

function renderSideBar({ isSignedIn }: RequestContext): Html {
  const tabs = [
    renderTab("compass", "Discover", "/explore", ENTRY_POINT),
    renderTab("play-btn", "Video", "/red_video", ENTRY_POINT),
    renderTab("broadcast", "Live", "/livelist", ENTRY_POINT),
    renderTab("chat-dots", "Messages", "/chat", INBOX_LINK),
    renderTab("bell", "Activity", "/notification"),
  ];
  return html`<ul class="tab-bar side-bar">
    ${tabs.map((tab) => html`<li class="side-bar-component">${tab}</li>`)}
    <li class="user side-bar-component">
      ${renderTab("person", "Me", isSignedIn ? ACCOUNT_URL : "/login")}
    </li>
  </ul>`;
}

export const xiaohongshu: Site = {
  name: "Xiaohongshu",
  hue: 352,
  domains: ["xiaohongshu.com", "rednote.com", "xhslink.com", "xhslink.cn"],
  routing: "history",
  csp: "none",
  layout: "cards",
  search: { action: "/search_result", parameter: "keyword" },
  signIn: { url: "/login", returnParameter: "redirectPath", landingUrl: "/explore" },
  links: {
    feed: "/explore",
    account: ACCOUNT_URL,
    app: "xhsdiscover://item/65aa00000000000000000000",
    otherPlatform: INSTAGRAM_POST_URL,
    outside: OUTSIDE_URL,
    getItemUrl: (post) => formatNoteUrl("explore", post.id),
    getProfileUrl: (name) => `/user/profile/${name}`,
    getHashtagUrl: (tag) => `/search_result?keyword=${tag}`,
    getShortUrl: (post) => formatNoteUrl("red_video", post.id),
  },
  wrapCard: (card) => html`<section class="note-item">${card}</section>`,
  renderTabBar: renderSideBar,
  routes: {
    "xhslink.com/:id xhslink.com/:name/:id xhslink.cn/:id xhslink.cn/:name/:id": redirectToItem(
      "https://www.xiaohongshu.com",
    ),
    "/login /website-login/*": handleSignIn,
    "/search_result /search_result_ai": (context) =>
      renderResults(context, {
        chips: html`<div class="open-app-btn" ${ENTRY_POINT}>
          ${renderChip("Open app", HAND_OFF_URL)}
        </div>`,
      }),
    "/ /explore /livelist": (context) => ({
      kind: "feed",
      title: "Discover",
      content: renderExploreFeed(context),
    }),
    "/red_video /red_video/:id": (context) =>
      renderPager(context, {
        kind: context.params.id ? "single" : "feed",
        getSlideUrl: context.site.links.getShortUrl,
      }),
    "/explore/:id /discovery/item/:id /search_result/:id /user/profile/:name/:id": renderNote,
    "/user/profile/:name": renderProfileOrAccount,
    "/chat": requireSignIn(() => renderInbox((id) => `/chat/${id}`)),
    "/chat/:id": requireSignIn(renderChat),
    "/notification": requireSignIn(renderNotifications),
    "/publish/publish": requireSignIn(renderComposer),
  },
};
