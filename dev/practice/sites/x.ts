import {
  createSuggestedPosts,
  findRoutePost,
  OUTSIDE_URL,
  YOUTUBE_VIDEO_URL,
  TOPICS,
} from "../engine/content";
import { type Content, type Html, html } from "../engine/html";
import { getQuery, redirectTo, redirectToHost, redirectToItem } from "../engine/routing";
import { requireSignIn } from "../engine/session";
import type { Page, Post, Redirect, RequestContext, Site } from "../engine/types";
import {
  renderAccount,
  renderChat,
  renderComposer,
  renderInbox,
  renderNotifications,
  renderProfileOrAccount,
} from "../views/accountPages";
import { renderAppBanner } from "../views/appPrompts";
import {
  ENTRY_POINT,
  INBOX_LINK,
  renderAccountRow,
  renderChip,
  renderTab,
  renderTabs,
} from "../views/controls";
import { renderItem } from "../views/itemPage";
import {
  renderCommunity,
  renderFeed,
  renderFollowing,
  renderHashtag,
  renderResults,
  renderSaved,
  wrapPage,
} from "../views/listPages";
import { renderList } from "../views/lists";
import { renderPager } from "../views/pager";
import { handleSignIn } from "../views/signIn";

const getStatusId = (post: Post) => `1800000000${post.id}`;
const getItemUrl = (post: Post) => `/${post.author}/status/${getStatusId(post)}`;

function renderCell(content: Content, attributes?: Html): Html {
  return html`<div data-testid="cellInnerDiv" ${attributes}>${content}</div>`;
}

function renderInserts(site: Site): Content[] {
  const trends = TOPICS.map((topic) =>
    renderChip(`#${topic}`, `/hashtag/${topic}`, html`data-testid="trend" ${ENTRY_POINT}`),
  );
  return [
    renderCell(
      html`<div class="post" data-testid="UserCell">
        ${renderAccountRow(site, "sample_account", "Posts about this often")}
      </div>`,
    ),
    renderCell(
      html`<a class="post row" href="/i/connect_people"
        ><b class="lines">Who to follow</b><span class="link">Show more</span></a
      >`,
      ENTRY_POINT,
    ),
    html`<div class="chips">
      ${renderChip("Happening now", "/explore/tabs/news", html`data-testid="eventHero" ${ENTRY_POINT}`)}${trends}
    </div>`,
  ];
}

function renderSearch(context: RequestContext): Page | Redirect {
  const query = getQuery(context);
  if (!query) return { location: "/explore" };
  const renderPage = query === "filter:follows" ? renderFollowing : renderResults;
  return renderPage(context, { inserts: renderInserts(context.site) });
}

function renderHome(context: RequestContext): Page {
  const tabs = html`<div class="chips" role="tablist">
    <a class="chip selected" role="tab" aria-selected="true" href="/home">For you</a>
    <a class="chip" role="tab" aria-selected="false" href="/home">Following</a>
  </div>`;
  return wrapPage(renderFeed(context, { inserts: renderInserts(context.site) }), (content) => [
    tabs,
    content,
  ]);
}

function renderStatus(context: RequestContext): Page {
  const morePosts = [
    html`<div>
      <h2>Discover more</h2>
      <div class="text muted" dir="ltr">From across the site</div>
    </div>`,
    ...createSuggestedPosts(findRoutePost(context).topic).map((post) =>
      renderList({ ...context.site, wrapCard: undefined }, [post], { marker: "related" }),
    ),
  ];
  const replyControl = html`<div class="chips">
    ${renderChip("Post your reply", "/compose/post", html`data-practice="reply"`)}
  </div>`;
  return wrapPage(renderItem(context, { replyControl }), (content) => [
    renderCell(content),
    morePosts.map((row) => renderCell(row, ENTRY_POINT)),
  ]);
}

function renderMediaViewer(context: RequestContext): Page {
  const page = renderPager(context, {
    attributes: html`data-duration="15"`,
    getSlideAttributes: (index) => index > 0 && ENTRY_POINT,
    getSlideUrl: (post) =>
      `${context.url.pathname}?currentTweet=${getStatusId(post)}&currentTweetUser=${post.author}`,
  });
  return wrapPage(
    page,
    (content) => html`<div class="full-screen" data-testid="vss-scroll-view">${content}</div>`,
  );
}

export const x: Site = {
  name: "X",
  hue: 206,
  domains: ["x.com", "twitter.com", "t.co"],
  routing: "history",
  csp: "strict",
  layout: "posts",
  search: { action: "/search", parameter: "q" },
  signIn: { url: "/i/flow/login", returnParameter: "redirect_after_login", landingUrl: "/home" },
  links: {
    feed: "/home",
    account: "/settings/profile",
    app: "twitter://timeline",
    otherPlatform: YOUTUBE_VIDEO_URL,
    outside: "https://t.co/outside001",
    getItemUrl,
    getProfileUrl: (name) => `/${name}`,
    getHashtagUrl: (tag) => `/hashtag/${tag}`,
    getShortUrl: (post) => `${getItemUrl(post)}/mediaViewer`,
  },
  wrapCard: renderCell,
  renderTabBar: () =>
    html`<div id="layers">
      ${renderTabs([
        renderTab(
          "house-door",
          "Home",
          "/home",
          html`data-testid="AppTabBar_Home_Link" ${ENTRY_POINT}`,
        ),
        renderTab("search", "Explore", "/explore", ENTRY_POINT),
        renderTab("pencil-square", "Post", "/compose/post"),
        renderTab("bell", "Notifications", "/notifications"),
        renderTab("chat", "Chat", "/i/chat", INBOX_LINK),
      ])}
    </div>`,
  renderAppPrompts: ({ isSignedIn }, page) =>
    !isSignedIn &&
    !page.isFullScreen &&
    html`<div class="floating" data-interaction="app-store-obstruction" ${ENTRY_POINT}>
      ${renderAppBanner("https://apps.apple.com/app/id333903271", ENTRY_POINT)}
    </div>`,
  routes: {
    "t.co/outside001": redirectTo(OUTSIDE_URL),
    "t.co/:id pic.x.com/:id pic.twitter.com/:id": redirectToItem("https://x.com"),
    "twitter.com/* www.twitter.com/* mobile.twitter.com/* www.x.com/* mobile.x.com/* m.x.com/*":
      redirectToHost("x.com"),
    "/login /i/flow/* /i/jf/onboarding/web": handleSignIn,
    "/search": renderSearch,
    "/ /home": renderHome,
    "/explore/* /i/trends /i/topics/* /i/connect_people /i/:name/suggested /:name/communities/explore":
      (context) => renderFeed(context, { title: "Explore", inserts: renderInserts(context.site) }),
    "/:name/status/:id/mediaViewer /:name/status/:id/video/*": renderMediaViewer,
    "/:name/status/:id/* /i/web/status/:id": renderStatus,
    "/hashtag/:name": renderHashtag,
    "/i/communities/:id /i/lists/:id": (context) =>
      renderCommunity(context, { name: "sample_community" }),
    "/i/bookmarks /i/history": requireSignIn(renderSaved),
    "/i/chat /messages": requireSignIn(() => renderInbox((id) => `/i/chat/${id}`)),
    "/i/chat/:id": requireSignIn(renderChat),
    "/notifications/* /i/timeline": requireSignIn(renderNotifications),
    "/compose/post/*": requireSignIn((context) => renderComposer(context, "/home")),
    "/settings/profile": requireSignIn(renderAccount),
    "/:name /:name/media /:name/with_replies /i/user/:id": renderProfileOrAccount,
  },
};
