import {
  createPost,
  createSuggestedPosts,
  findPost,
  OUTSIDE_URL,
  YOUTUBE_VIDEO_URL,
  TOPICS,
} from "../engine/content";
import { type Content, type Html, html } from "../engine/html";
import {
  getQuery,
  redirectTo,
  redirectToHost,
  redirectToItem,
  redirectToParameter,
} from "../engine/routing";
import { requireSignIn } from "../engine/session";
import type { Page, Post, RequestContext, Site } from "../engine/types";
import { TEST_LOGIN } from "../testLogin";
import {
  renderChat,
  renderInbox,
  renderNotifications,
  renderProfileOrAccount,
} from "../views/accountPages";
import { renderAppBanner } from "../views/appPrompts";
import { renderIcon } from "../views/artwork";
import {
  ENTRY_POINT,
  INBOX_LINK,
  renderRowContent,
  renderTab,
  renderTabs,
} from "../views/controls";
import { renderCommentForm, renderItem } from "../views/itemPage";
import {
  renderCommunity,
  renderFeed,
  renderHashtag,
  renderProfile,
  renderResults,
} from "../views/listPages";
import { renderAccountShelf, renderShelf, renderShortTile } from "../views/lists";
import { renderPager } from "../views/pager";
import { renderAppLanding } from "../views/plainPages";
import { handleSignIn } from "../views/signIn";

const APP_URL = "fb://profile/100000000000000";
const POST_ID_PARAMETERS = ["story_fbid", "fbid", "v"];

const getShortUrl = (post: Post) => `/reel/1000000${post.id}`;
const getProfileUrl = (name: string) => `/${name}`;
const redirectToAccount = requireSignIn(redirectTo(`/${TEST_LOGIN.username}`));

function renderUnit(content: Content, attributes?: Html): Html {
  return html`<div data-mcomponent="MContainer" data-tracking-duration-id="1" ${attributes}>
    ${content}
  </div>`;
}

function renderInserts(topic: string): Content[] {
  const reels = createSuggestedPosts(topic).map((post) => renderShortTile(post, getShortUrl(post)));
  const { author, body } = createPost("cycling", 41);
  const suggestedPost = html`<div class="row">
      ${renderRowContent(author, html`<span>•</span> <span class="link">Follow</span>`)}
    </div>
    <p class="text">${body}</p>`;
  const people = html`<h2>People you may know</h2>
    <div class="hscroller">
      <div data-mcomponent="MTransactional">${renderAccountShelf(getProfileUrl)}</div>
    </div>`;
  return [
    ...[renderShelf("Reels", reels), people, suggestedPost].map((unit) =>
      renderUnit(unit, ENTRY_POINT),
    ),
    html`<div data-srat="43" ${ENTRY_POINT}>
      <h2>Stories</h2>
      ${renderAccountShelf(getProfileUrl)}
    </div>`,
  ];
}

function renderFeedTab(icon: string, label: string, href: string, badges: Html): Html {
  return html`<a class="tab" role="tab" href="${href}" ${ENTRY_POINT}
    >${renderIcon(icon)}<span>${label}${badges}</span></a
  >`;
}

function renderPostOrFeed(context: RequestContext): Page {
  const id =
    context.params.id ??
    POST_ID_PARAMETERS.map((name) => context.url.searchParams.get(name)).find(Boolean);
  if (!id) return renderFeed(context);
  // The comment box has the same classes as the app banner.
  const replyControl = html`<div class="fixed-container bottom">${renderCommentForm()}</div>`;
  return renderItem(context, { post: findPost(id), replyControl });
}

function renderHome(context: RequestContext): Page {
  const site = { ...context.site, wrapCard: (card: Content) => renderUnit(card, ENTRY_POINT) };
  return renderFeed({ ...context, site }, { inserts: renderInserts("hiking") });
}

function renderMenu(): Page {
  const groups = TOPICS.map(
    (topic) =>
      html`<a class="row" href="/groups/${topic}_club/"
        >${renderRowContent(`${topic}_club`, "Group")}</a
      >`,
  );
  const content = html`<h1>Menu</h1>
    <a class="row" href="/">${renderRowContent("Feeds", "Posts from friends")}</a>
    <h2>Your shortcuts</h2>
    ${groups}`;
  return { kind: "menu", title: "Menu", content };
}

export const facebook: Site = {
  name: "Facebook",
  hue: 218,
  domains: ["facebook.com", "fb.com", "fb.me", "fb.watch"],
  routing: "actions",
  csp: "script-nonce",
  layout: "posts",
  listAttributes: html`data-type="vscroller"`,
  viewAttributes: html`data-mcomponent="MScreen"`,
  search: { action: "/search_results/", parameter: "q" },
  signIn: { url: "/login", returnParameter: "next", landingUrl: "https://m.facebook.com/" },
  links: {
    feed: "/",
    account: "/me",
    app: APP_URL,
    otherPlatform: YOUTUBE_VIDEO_URL,
    outside: `https://lm.facebook.com/l.php?u=${encodeURIComponent(OUTSIDE_URL)}`,
    getItemUrl: (post) => `/${post.author}/posts/1000000${post.id}`,
    getProfileUrl,
    getHashtagUrl: (tag) => `/hashtag/${tag}`,
    getShortUrl,
  },
  wrapCard: renderUnit,
  renderTabBar: () =>
    renderTabs([
      renderFeedTab(
        "house-door",
        "Home",
        "/",
        html`<i data-hidden-ref-key="feed.pill.jewel.hidden"></i>`,
      ),
      renderFeedTab(
        "play-btn",
        "Reels",
        "/reel/",
        html`<i data-hidden-ref-key="reels.jewel.hidden"></i
          ><i data-markup-text-ref-key="reels.jewel.count"></i>`,
      ),
      renderTab("chat-dots", "Messages", "/messages/", INBOX_LINK),
      renderTab("bell", "Notifications", "/notifications/"),
      renderTab("list", "Menu", "/bookmarks/"),
    ]),
  renderAppPrompts: (_, page) =>
    page.kind === "results" &&
    html`<div class="floating fixed-container bottom" ${ENTRY_POINT}>
      ${renderAppBanner(APP_URL)}
    </div>`,
  routes: {
    "/l.php /flx/warn": redirectToParameter("u"),
    "fb.watch/:id /share/p/:id /share/v/:id": redirectToItem("https://m.facebook.com"),
    "/share/r/:id": ({ params }) => ({ location: getShortUrl(findPost(params.id ?? "")) }),
    "fb.com/* fb.me/* facebook.com/*": redirectToHost("m.facebook.com"),
    "/login/* /login.php /checkpoint/*": handleSignIn,
    "/search_results /search/*": (context) =>
      renderResults(context, { inserts: renderInserts(getQuery(context)) }),
    "/ /home.php /feeds/* /recent": renderHome,
    "/videos /gaming /marketplace /groups/discover /groups/feed /friends/suggestions": renderFeed,
    "/reel /reels /reel/:id": (context) =>
      renderPager(context, {
        kind: context.params.id ? "single" : "feed",
        className: "vscroller-snap",
        slideClassName: "vertically-snappable",
        getSlideUrl: getShortUrl,
      }),
    "/watch/* /video.php /story.php /permalink.php /photo /events/:id": renderPostOrFeed,
    "/:name/posts/:id /:name/videos/:id /groups/:name/posts/:id /groups/:name/permalink/:id":
      renderPostOrFeed,
    "/groups/:name": renderCommunity,
    "/hashtag/:name": renderHashtag,
    "/bookmarks": renderMenu,
    "/messages/t/:id": requireSignIn(renderChat),
    "/messages": requireSignIn((context) =>
      context.isPhone ? renderAppLanding(context) : renderInbox((id) => `/messages/t/${id}/`),
    ),
    "/notifications /notifications.php": requireSignIn(renderNotifications),
    "/me": redirectToAccount,
    "/profile.php": (context) =>
      context.url.searchParams.has("id") ? renderProfile(context) : redirectToAccount(context),
    "/:name": renderProfileOrAccount,
  },
};
