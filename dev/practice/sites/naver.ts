import {
  createSuggestedPosts,
  findPost,
  findRoutePost,
  OUTSIDE_URL,
  YOUTUBE_VIDEO_URL,
} from "../engine/content";
import { html } from "../engine/html";
import {
  getParameter,
  getQuery,
  redirectTo,
  redirectToItem,
  redirectToParameter,
} from "../engine/routing";
import { requireSignIn } from "../engine/session";
import type { Page, Post, RequestContext, Site } from "../engine/types";
import { TEST_LOGIN } from "../testLogin";
import {
  renderComposer,
  renderInboxOrChat,
  renderNotifications,
  renderProfileOrAccount,
} from "../views/accountPages";
import {
  ENTRY_POINT,
  INBOX_LINK,
  renderChip,
  renderRowContent,
  renderTab,
  renderTabs,
} from "../views/controls";
import { renderItem } from "../views/itemPage";
import { renderCommunity, renderFeed, renderFollowing, renderResults } from "../views/listPages";
import { renderShelf, renderShortTile } from "../views/lists";
import { renderPager } from "../views/pager";
import { handleSignIn } from "../views/signIn";

const BLOG_ORIGIN = "https://m.blog.naver.com";
const FRONT_PAGE_SERVICES = [
  "www",
  "clip",
  "tv",
  "news",
  "sports",
  "shopping",
  "comic",
  "chzzk",
  "blog",
];

const getClipUrl = (post: Post) =>
  `https://m.naver.com/shorts/?serviceType=CLIP&seedMediaId=0A1B2C3D4E5F60718293A4B5C6D${post.id}`;

/** Returns the patterns for `paths` on a service's host and on its `m.` counterpart. */
function formatPatterns(service: string, ...paths: string[]): string {
  return paths.map((path) => `${service}.naver.com${path} m.${service}.naver.com${path}`).join(" ");
}

function renderSearch(context: RequestContext): Page {
  const query = getQuery(context);
  const clips = createSuggestedPosts(query).map((post) => renderShortTile(post, getClipUrl(post)));
  return renderResults(context, {
    chips: renderChip(
      "Clips",
      `?ssc=tab.m_clip.all&query=${encodeURIComponent(query)}`,
      ENTRY_POINT,
    ),
    inserts: [
      html`<section
        class="web-result"
        data-block-id="clip/prs_template_v2_clip_mo.ts"
        ${ENTRY_POINT}
      >
        ${renderShelf("Clips", clips)}
      </section>`,
      html`<a
        class="web-result row"
        data-practice="outside-link"
        target="_blank"
        href="${OUTSIDE_URL}"
        >${renderRowContent("example.com", `A guide to ${query} on another website`)}</a
      >`,
    ],
  });
}

function renderClipViewer(context: RequestContext): Page {
  const id = getParameter(context, "mediaId") || getParameter(context, "seedMediaId");
  return renderPager(context, { kind: id ? "single" : "feed", firstPost: findPost(id) });
}

export const naver: Site = {
  name: "NAVER",
  hue: 150,
  domains: ["naver.com", "naver.me"],
  routing: "history",
  csp: "none",
  layout: "web",
  search: { action: "https://m.search.naver.com/search.naver", parameter: "query" },
  signIn: {
    url: "https://nid.naver.com/nidlogin.login",
    returnParameter: "url",
    landingUrl: "https://m.naver.com/",
  },
  links: {
    feed: "https://m.naver.com/",
    account: "https://blog.naver.com/MyBlog.naver",
    app: "naversearchapp://default?version=1",
    otherPlatform: YOUTUBE_VIDEO_URL,
    outside: OUTSIDE_URL,
    getItemUrl: (post) => `${BLOG_ORIGIN}/${post.author}/223${post.id}`,
    getProfileUrl: (name) => `${BLOG_ORIGIN}/${name}`,
    getShortUrl: (post) => `https://naver.me/clip${post.id}`,
  },
  renderTabBar: () =>
    renderTabs([
      renderTab("play-btn", "Clips", "https://clip.naver.com/", ENTRY_POINT),
      renderTab("stars", "Suggested", `${BLOG_ORIGIN}/Recommendation.naver`, ENTRY_POINT),
      renderTab("people", "Following", `${BLOG_ORIGIN}/FeedList.naver`),
      renderTab("envelope", "Notes", "https://m.note.naver.com/", INBOX_LINK),
      renderTab("bell", "Notifications", "https://m.notify.naver.com/"),
    ]),
  routes: {
    "naver.me/clip:id": (context) => ({ location: getClipUrl(findRoutePost(context)) }),
    "naver.me/:id": redirectToItem(BLOG_ORIGIN),
    "link.naver.com/bridge": redirectToParameter("url"),
    "nid.naver.com/*": handleSignIn,
    [formatPatterns("search", "/search.naver")]: renderSearch,
    "m.naver.com/shorts clip.naver.com/contents": renderClipViewer,
    "naver.com/ m.naver.com/ /Recommendation.naver /Recommendation.nhn /ThemePost.naver":
      renderFeed,
    [FRONT_PAGE_SERVICES.map((service) => formatPatterns(service, "/")).join(" ")]: renderFeed,
    "/FeedList.naver /FeedList.nhn": renderFollowing,
    "/PostView.naver /PostView.nhn": (context) =>
      renderItem(context, { post: findPost(getParameter(context, "logNo")) }),
    "/GoWriteForm.naver": requireSignIn(redirectTo("https://blog.editor.naver.com/editor")),
    "blog.editor.naver.com/editor": requireSignIn(renderComposer),
    "/MyBlog.naver": requireSignIn(redirectTo(`${BLOG_ORIGIN}/${TEST_LOGIN.username}`)),
    "m.note.naver.com/*": requireSignIn((context) => renderInboxOrChat(context, "note")),
    "m.notify.naver.com/*": requireSignIn(renderNotifications),
    [formatPatterns("blog", "/:name/:id")]: renderItem,
    [formatPatterns("cafe", "/:name/:id", "/ca-fe/web/cafes/:name/articles/:id")]: renderItem,
    "tv.naver.com/v/:id n.news.naver.com/article/:name/:id": renderItem,
    [formatPatterns("cafe", "/:name")]: renderCommunity,
    [`clip.naver.com/@:name ${formatPatterns("blog", "/:name")}`]: renderProfileOrAccount,
  },
};
