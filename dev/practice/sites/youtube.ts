import {
  createPost,
  createSuggestedPosts,
  findPost,
  INSTAGRAM_POST_URL,
  OUTSIDE_URL,
  toSlug,
} from "../engine/content";
import { type Content, type Html, html } from "../engine/html";
import { getParameter, getQuery, redirectToHost, redirectToParameter } from "../engine/routing";
import { requireSignIn, startSession } from "../engine/session";
import type { Page, Post, Redirect, RequestContext, Site } from "../engine/types";
import { renderAccount, renderNotifications } from "../views/accountPages";
import { renderAppBanner } from "../views/appPrompts";
import { renderIcon } from "../views/artwork";
import {
  ENTRY_POINT,
  INBOX_LINK,
  renderBlock,
  renderChip,
  renderRowContent,
  renderTab,
} from "../views/controls";
import { renderItem } from "../views/itemPage";
import {
  renderFeed,
  renderFollowing,
  renderHashtag,
  renderProfile,
  renderResults,
  renderSaved,
  wrapPage,
} from "../views/listPages";
import { renderRelatedList, renderShelf, renderShortTile, renderVideoCard } from "../views/lists";
import { renderPager, renderVideo } from "../views/pager";
import { handleSignIn } from "../views/signIn";

const INTENT_URL =
  "intent://m.youtube.com/#Intent;package=com.google.android.youtube;scheme=https;end";
const SIGN_IN_TOKEN = "practice";

const getShortUrl = (post: Post) => `/shorts/pv${post.id}`;

function renderPivotItem(tab: Html, attributes?: Html): Html {
  return html`<ytm-pivot-bar-item-renderer ${attributes}>${tab}</ytm-pivot-bar-item-renderer>`;
}

function renderFeedPivot(className: string, icon: string, label: string, target: string): Html {
  const tab = html`<button class="tab ${className}" role="tab" data-target="${target}">
    ${renderIcon(icon)}${label}
  </button>`;
  return renderPivotItem(tab, ENTRY_POINT);
}

function renderShortsShelf(heading: string, topic: string): Html {
  const tiles = createSuggestedPosts(topic).map(
    (post) =>
      html`<ytm-shorts-lockup-view-model ${ENTRY_POINT}
        >${renderShortTile(post, getShortUrl(post))}</ytm-shorts-lockup-view-model
      >`,
  );
  return renderShelf(heading, tiles);
}

function renderAd(tagName: string): Html {
  const banner = html`<div class="banner">
    ${renderRowContent("Sample shop", "Sponsored · Starter kits")}<a
      class="chip"
      href="https://example.com/shop"
      >Visit</a
    >
  </div>`;
  return renderBlock(tagName, banner, html`data-practice="ad"`);
}

function renderInserts(site: Site, topic: string): Content[] {
  const post = createPost(topic, 45);
  const link = html`href="${getShortUrl(post)}" data-practice="short"`;
  return [
    renderBlock("ytm-reel-shelf-renderer", renderShortsShelf("Shorts", topic)),
    renderAd("ad-slot-renderer"),
    renderBlock("ytm-video-with-context-renderer", renderVideoCard({ site, post, link })),
    renderBlock("grid-shelf-view-model", renderShortsShelf("Popular Shorts", topic)),
    renderAd("ytm-promoted-sparkles-web-renderer"),
    renderBlock("ytm-rich-section-renderer", renderShortsShelf("Latest Shorts", topic)),
    renderAd("ytm-statement-banner-renderer"),
  ];
}

function renderPlayer(site: Site, post: Post): Html {
  const nextUrl = site.links.getItemUrl(createPost(post.topic, 40));
  return html`<div id="movie_player" class="media wide" data-duration="240">
    ${renderVideo(post)}
    <div class="corner">
      <button
        class="chip ytm-autonav-toggle-button-container"
        aria-pressed="true"
        data-autoplay-url="${nextUrl}"
        ${ENTRY_POINT}
      >
        Autoplay
      </button>
    </div>
    <div class="corner lower">
      <div class="ytm-player-endscreen" ${ENTRY_POINT}>${renderChip("Up next", nextUrl)}</div>
      <div class="fullscreen-watch-next-entrypoint-wrapper" ${ENTRY_POINT}>
        ${renderChip("More videos", nextUrl)}
      </div>
    </div>
  </div>`;
}

function renderWatchPage(context: RequestContext): Page {
  const post = findPost(context.params.id ?? getParameter(context, "v"));
  return renderItem(context, {
    post,
    media: renderPlayer(context.site, post),
    beforeComments: [
      renderBlock(
        "ytm-watch-metadata-app-promo-renderer",
        renderAppBanner(INTENT_URL, ENTRY_POINT),
      ),
      renderAd("ytm-companion-ad-renderer"),
    ],
    afterComments: renderBlock(
      "ytm-item-section-renderer",
      renderRelatedList(context.site, post.topic),
      html`section-identifier="related-items" ${ENTRY_POINT}`,
    ),
  });
}

function renderChannel(context: RequestContext): Page {
  const target = `${context.site.links.getProfileUrl(context.params.name ?? "")}/shorts`;
  const beforeList = html`<div class="chips" role="tablist">
    <yt-tab-shape class="chip selected" role="tab" tab-title="Videos">Videos</yt-tab-shape>
    <yt-tab-shape class="chip" role="tab" tab-title="Shorts" data-target="${target}" ${ENTRY_POINT}
      >Shorts</yt-tab-shape
    >
  </div>`;
  return renderProfile(context, { beforeList });
}

function renderHome(context: RequestContext): Page {
  const page = renderFeed(context, { inserts: renderInserts(context.site, "hiking") });
  return wrapPage(
    page,
    (content) => html`<div tab-identifier="FEwhat_to_watch" ${ENTRY_POINT}>${content}</div>`,
  );
}

/** The accounts host cannot set a cookie for youtube.com, so /signin starts the session. */
function redirectToSignInCallback(_: RequestContext, next: string): Redirect {
  const query = new URLSearchParams({ action_handle_signin: "true", auth: SIGN_IN_TOKEN, next });
  return { location: `https://m.youtube.com/signin?${query}` };
}

function handleSignInCallback(context: RequestContext): Redirect {
  return getParameter(context, "auth") === SIGN_IN_TOKEN
    ? startSession(context, getParameter(context, "next") || "/")
    : { location: context.site.signIn.url };
}

export const youtube: Site = {
  name: "YouTube",
  hue: 356,
  domains: ["youtube.com", "youtu.be", "accounts.google.com"],
  routing: "history",
  csp: "trusted-types",
  layout: "videos",
  search: { action: "/results", parameter: "search_query" },
  signIn: {
    url: "https://accounts.google.com/ServiceLogin?service=youtube",
    returnParameter: "continue",
    landingUrl: "https://m.youtube.com/",
  },
  links: {
    feed: "/",
    account: "/feed/library",
    app: "vnd.youtube://pv000000000",
    otherPlatform: INSTAGRAM_POST_URL,
    outside: `/redirect?q=${encodeURIComponent(OUTSIDE_URL)}`,
    getItemUrl: (post) => `/watch?v=pv${post.id}`,
    getProfileUrl: (name) => `/@${name}`,
    getHashtagUrl: (tag) => `/hashtag/${tag}`,
    getShortUrl,
  },
  wrapCard: (card) =>
    html`<ytm-video-with-context-renderer>${card}</ytm-video-with-context-renderer>`,
  renderTabBar: () =>
    html`<ytm-pivot-bar-renderer class="tab-bar">
      ${renderFeedPivot("pivot-w2w", "house-door", "Home", "/")}
      ${renderFeedPivot("pivot-shorts", "lightning-charge", "Shorts", "/shorts/")}
      ${renderPivotItem(renderTab("collection-play", "Subscriptions", "/feed/subscriptions"))}
      ${renderPivotItem(renderTab("bell", "Notifications", "/feed/notifications", INBOX_LINK))}
      ${renderPivotItem(renderTab("person-circle", "You", "/feed/library"))}
    </ytm-pivot-bar-renderer>`,
  renderAppPrompts: (_, page) =>
    page.kind === "results" &&
    html`<ytm-mealbar class="floating" ${ENTRY_POINT}
      >${renderAppBanner(INTENT_URL, ENTRY_POINT)}</ytm-mealbar
    >`,
  routes: {
    "accounts.google.com/*": (context) => handleSignIn(context, redirectToSignInCallback),
    "youtu.be/:id": ({ params }) => ({ location: `https://m.youtube.com/watch?v=${params.id}` }),
    "/redirect": redirectToParameter("q"),
    "youtube.com/* www.youtube.com/*": redirectToHost("m.youtube.com"),
    "/signin": handleSignInCallback,
    "/results": (context) =>
      renderResults(context, {
        inserts: renderInserts(context.site, getQuery(context)),
        chips: html`<ytm-chip-cloud-chip-renderer
          chip-style="STYLE_EXPLORE_LAUNCHER_CHIP"
          ${ENTRY_POINT}
          >${renderChip("Explore", "/feed/explore")}</ytm-chip-cloud-chip-renderer
        >`,
      }),
    "/watch /live/:id /clip/:id": renderWatchPage,
    "/feed/subscriptions": (context) =>
      renderFollowing(context, {
        title: "Subscriptions",
        inserts: renderInserts(context.site, "pottery"),
      }),
    "/feed/notifications": requireSignIn(renderNotifications),
    "/feed/library /feed/you": requireSignIn(renderAccount),
    "/shorts /shorts/:id /source/:id/shorts /feed/sfv_audio_pivot": (context) =>
      renderPager(context, { kind: "feed", getSlideUrl: getShortUrl }),
    "/ /index /feed/recommended": renderHome,
    "/feed/trending /feed/explore /feed/storefront /gaming /playables /podcasts /live": renderFeed,
    "/@:name/shorts": ({ params }) => ({
      kind: "feed",
      title: "Shorts",
      content: renderShortsShelf("Shorts", toSlug(params.name ?? "")),
    }),
    "/@:name/* /channel/:name/* /c/:name/* /user/:name/*": renderChannel,
    "/hashtag/:name": renderHashtag,
    "/playlist": (context) => renderSaved(context, { title: "Playlist" }),
  },
};
