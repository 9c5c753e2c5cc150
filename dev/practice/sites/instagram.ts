import { createMixedPosts, createPost, OUTSIDE_URL, YOUTUBE_VIDEO_URL } from "../engine/content";
import { type Html, html } from "../engine/html";
import { getParameter, getQuery, redirectToHost, redirectToParameter } from "../engine/routing";
import { requireSignIn, startSession } from "../engine/session";
import type { Page, Post, RequestContext, Site } from "../engine/types";
import {
  renderAccount,
  renderChat,
  renderComposer,
  renderInbox,
  renderNotifications,
  renderProfileOrAccount,
} from "../views/accountPages";
import { renderAppBanner } from "../views/appPrompts";
import { renderPicture } from "../views/artwork";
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
  renderEmptySearch,
  renderFeed,
  renderFollowing,
  renderHashtag,
  renderResults,
  wrapPage,
} from "../views/listPages";
import { renderAccountShelf, renderList, renderRelatedList } from "../views/lists";
import { renderPager, renderVideo } from "../views/pager";
import { handleSignIn } from "../views/signIn";

const FOLLOWING_VARIANTS = ["following", "favorites", "past_posts"];
const LANDING_URL = "https://www.instagram.com/?deoia=1";
const STORE_URL = "https://play.google.com/store/apps/details?id=com.instagram.android";
const SAMPLE_REEL = createPost("cycling", 40);

const getShortUrl = (post: Post) => `/reel/Cr${post.id}/`;
const getPagerUrl = (post: Post) => `/reels/Cr${post.id}/`;

function renderReelArticle(site: Site): Html {
  return html`<article class="post" ${ENTRY_POINT}>
    ${renderAccountRow(site, SAMPLE_REEL.author, "Reel")}
    <a class="media square" data-practice="short" href="${getShortUrl(SAMPLE_REEL)}"
      >${renderVideo(SAMPLE_REEL)}</a
    >
    <div class="chips">${renderChip("Original audio", `/reels/audio/${SAMPLE_REEL.id}/`)}</div>
  </article>`;
}

function renderSuggestedAccounts(site: Site): Html {
  return html`<div class="post" ${ENTRY_POINT}>
    <a class="row" href="/explore/people/"
      ><b class="lines">Suggested for you</b><span class="link">See all</span></a
    >
    ${renderAccountShelf(site.links.getProfileUrl)}
  </div>`;
}

function renderHome(context: RequestContext): Page {
  const { site } = context;
  const isFollowing = FOLLOWING_VARIANTS.includes(getParameter(context, "variant"));
  const renderStream = isFollowing ? renderFollowing : renderFeed;
  const page = renderStream(context, {
    layout: "photos",
    inserts: [renderReelArticle(site), renderSuggestedAccounts(site)],
  });
  const stories = html`<div data-pagelet="story_tray" ${ENTRY_POINT}>
    ${renderAccountShelf((name) => `/stories/${name}/3100000000000000001/`)}
  </div>`;
  const suggestedPosts = html`<div>
    <a class="row link" href="/?variant=past_posts">View older posts</a>
    <div ${ENTRY_POINT}>${renderRelatedList(site, "hiking", "Suggested posts")}</div>
  </div>`;
  return wrapPage(page, (content) => [stories, content, !isFollowing && suggestedPosts]);
}

function renderSearch(context: RequestContext): Page {
  if (getQuery(context)) return renderResults(context);
  return renderEmptySearch(context, [
    html`<div class="chips">${renderChip("Cancel", "/explore/")}</div>`,
    renderList(context.site, createMixedPosts(), { marker: "entry-point" }),
  ]);
}

/** The reel opens in an overlay, with no URL change and no history event. */
function renderChatWithReel(context: RequestContext): Page {
  const overlay = html`<div class="overlay" role="dialog">
    ${renderPager(context, { firstPost: SAMPLE_REEL }).content}
    <button class="chip corner" data-close-overlay>Close</button>
  </div>`;
  const attachment = html`<div class="shelf">
    <button class="media tall" data-practice="chat-reel" data-open-overlay>
      ${renderPicture(SAMPLE_REEL.seed)}<span class="caption">Reel · ${SAMPLE_REEL.title}</span>
      <template>${overlay}</template>
    </button>
  </div>`;
  return renderChat(context, attachment);
}

export const instagram: Site = {
  name: "Instagram",
  hue: 325,
  domains: ["instagram.com", "instagr.am", "ig.me"],
  routing: "history",
  csp: "script-nonce",
  layout: "grid",
  search: { action: "/explore/search/keyword/", parameter: "q" },
  signIn: { url: "/accounts/login/", returnParameter: "next", landingUrl: LANDING_URL },
  links: {
    feed: "/",
    account: "/accounts/edit/",
    app: "instagram://media?id=1000000000",
    otherPlatform: YOUTUBE_VIDEO_URL,
    outside: `https://l.instagram.com/?u=${encodeURIComponent(OUTSIDE_URL)}`,
    getItemUrl: (post) => `/p/Cp${post.id}/`,
    getProfileUrl: (name) => `/${name}/`,
    getHashtagUrl: (tag) => `/explore/tags/${tag}/`,
    getShortUrl,
  },
  renderTabBar: () =>
    renderTabs([
      renderTab("house-door", "Home", "/"),
      // The router follows data-route, so changing only the href still opens Explore.
      renderTab(
        "search",
        "Search",
        "/explore/",
        html`data-route="/explore/" data-practice="search-link"`,
      ),
      renderTab("play-btn", "Reels", "/reels/", ENTRY_POINT),
      renderTab("send", "Messages", "/direct/inbox/", INBOX_LINK),
      renderTab("heart", "Activity", "/notifications/"),
    ]),
  renderAppPrompts: ({ isSignedIn }, page) =>
    !isSignedIn &&
    !page.isFullScreen &&
    html`<div class="floating _acc8 _abpk" ${ENTRY_POINT}>
      <div class="chips">${renderChip("Get the app", STORE_URL, ENTRY_POINT)}</div>
      ${renderAppBanner("https://applink.instagram.com/", ENTRY_POINT)}
    </div>`,
  routes: {
    "l.instagram.com/*": redirectToParameter("u"),
    "instagram.com/* m.instagram.com/* instagr.am/* ig.me/*": redirectToHost("www.instagram.com"),
    "/": renderHome,
    "/accounts/login/* /auth_platform/* /challenge/*": (context) =>
      handleSignIn(context, () => startSession(context, LANDING_URL)),
    "/explore/search/*": renderSearch,
    "/explore/tags/:name": (context) =>
      context.isSignedIn
        ? renderHashtag(context)
        : { location: context.url.pathname.replace("/explore/tags/", "/popular/") },
    "/popular/:name": renderHashtag,
    "/explore /explore/people /reels/audio/:id": (context) =>
      renderFeed(context, { title: "Explore", marker: "entry-point" }),
    "/reels": (context) =>
      renderPager(context, {
        kind: "feed",
        firstPost: SAMPLE_REEL,
        attributes: html`data-rewrite-url="${getPagerUrl(SAMPLE_REEL)}"`,
      }),
    "/reels/:id": (context) => renderPager(context, { getSlideUrl: getPagerUrl }),
    "/share/reel/:id": ({ params }) => ({ location: `/reel/${params.id}/` }),
    "/share/p/:id /share/:id": ({ params }) => ({ location: `/p/${params.id}/` }),
    "/reel/:id /:name/reel/:id": renderPager,
    "/p/:id/* /:name/p/:id /tv/:id /stories/:name/:id": renderItem,
    "/direct/t/:id": requireSignIn(renderChatWithReel),
    "/direct/*": requireSignIn(() => renderInbox((id) => `/direct/t/${id}/`)),
    "/notifications /accounts/activity": requireSignIn(renderNotifications),
    "/create/*": requireSignIn(renderComposer),
    "/accounts/edit /u/profile": requireSignIn(renderAccount),
    "/:name /:name/reels /:name/tagged": renderProfileOrAccount,
  },
};
