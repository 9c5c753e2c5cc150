import { INSTAGRAM_POST_URL, OUTSIDE_URL } from "../engine/content";
import { type Content, type Html, html } from "../engine/html";
import { redirectTo, redirectToItem, redirectToParameter } from "../engine/routing";
import { requireSignIn } from "../engine/session";
import type { Page, Post, RequestContext, RouteHandler, Site } from "../engine/types";
import { TEST_LOGIN } from "../testLogin";
import {
  renderComposer,
  renderInboxOrChat,
  renderNotifications,
  renderProfileOrAccount,
} from "../views/accountPages";
import { renderAppBanner, renderAppWall } from "../views/appPrompts";
import { ENTRY_POINT, INBOX_LINK, renderChip, renderTab, renderTabs } from "../views/controls";
import { renderCommentForm, renderItemLinks } from "../views/itemPage";
import { renderFeed, renderHashtag, renderResults } from "../views/listPages";
import { type PagerOptions, renderPager } from "../views/pager";
import { renderAppLanding } from "../views/plainPages";
import { handleSignIn } from "../views/signIn";

const HAND_OFF_URL = "https://snssdk1233.onelink.me/practice";

const getVideoUrl = (post: Post) => `/@${post.author}/video/7300000000${post.id}`;

function formatHook(name: string): Html {
  return html`data-e2e="${name}" ${ENTRY_POINT}`;
}

function requireDesktop(handler: RouteHandler): RouteHandler {
  return (context) => (context.isPhone ? { location: "/foryou" } : handler(context));
}

function renderSlider(context: RequestContext, kind: PagerOptions["kind"]): Page {
  const activeMarker = html`<span data-e2e="video-slide-active" data-active-marker></span>`;
  const banner = html`<div class="css-1a2b3c-DivBannerInVideo" ${ENTRY_POINT}>
    ${renderAppBanner(HAND_OFF_URL)}
  </div>`;
  return renderPager(context, {
    kind,
    mode: "slider",
    getSlideUrl: kind === "single" ? getVideoUrl : () => context.url.href,
    getSlideAttributes: (index) =>
      html`data-e2e="video-slide-${index}" ${index > 0 && kind !== "following" && ENTRY_POINT}`,
    renderSlideExtras: (post, index) =>
      index === 0 && [
        activeMarker,
        kind === "single" && [renderItemLinks(context.site, post), banner, renderCommentForm()],
      ],
    controls: html`<div class="corner">
      <button class="chip" data-next-slide ${formatHook("arrow-right")}>Next</button>
      <button
        class="chip"
        data-next-slide
        aria-label="Next video"
        ${formatHook("feed-navigation-next")}
      >
        ↓
      </button>
    </div>`,
  });
}

function renderAppPrompts({ isSignedIn }: RequestContext, { kind }: Page): Content {
  if (kind === "results") {
    return html`<div class="floating" ${formatHook("bottom-cta-container")}>
      <div class="css-4d5e6f-DivBottomBanner" ${ENTRY_POINT}>${renderAppBanner(HAND_OFF_URL)}</div>
    </div>`;
  }
  if (isSignedIn || kind !== "profile") return undefined;
  const wall = renderAppWall({
    href: HAND_OFF_URL,
    confirmAttributes: html`data-e2e="middle-cta-confirm-btn"`,
    dismissAttributes: html`data-e2e="alt-middle-cta-cancel-btn"`,
    extras: html`<button
        class="chip corner"
        data-e2e="launch-popup-close"
        aria-label="Close"
        data-dismiss
      >
        ✕
      </button>
      <style id="tux-screen-lock">
        body {
          overflow: hidden;
        }
      </style>`,
  });
  return html`<div class="overlay" role="dialog" ${ENTRY_POINT}>${wall}</div>`;
}

export const tiktok: Site = {
  name: "TikTok",
  hue: 344,
  domains: ["tiktok.com", "tiktokv.com"],
  routing: "history",
  csp: "script-nonce",
  layout: "cards",
  search: { action: "/search", parameter: "q" },
  signIn: { url: "/login", returnParameter: "redirect_url", landingUrl: "/foryou" },
  links: {
    feed: "/foryou",
    account: "/profile",
    app: "snssdk1233://aweme/detail/7300000000000000000",
    otherPlatform: INSTAGRAM_POST_URL,
    outside: `/link/v2?target=${encodeURIComponent(OUTSIDE_URL)}`,
    getItemUrl: getVideoUrl,
    getProfileUrl: (name) => `/@${name}`,
    getHashtagUrl: (tag) => `/tag/${tag}`,
    getShortUrl: getVideoUrl,
  },
  renderHeaderExtras: () =>
    html`<nav class="chips">
      ${renderChip("Home", "/", formatHook("tiktok-logo"))}
      ${renderChip("For You", "/foryou", formatHook("nav-foryou"))}
      ${renderChip("Explore", "/explore", formatHook("nav-explore"))}
      ${renderChip("Following", "/following", formatHook("nav-following"))}
      ${renderChip("Live", "/live", html`data-full-load ${formatHook("nav-live")}`)}
      <div class="css-7a8b9c-DivOpenTikTokButtonWrapper" ${ENTRY_POINT}>
        ${renderChip("Open app", HAND_OFF_URL, formatHook("open-titok-icon"))}
      </div>
    </nav>`,
  renderTabBar: ({ isPhone }) =>
    renderTabs([
      renderTab("house-door", "Home", "/foryou", formatHook("home-icon")),
      renderTab("compass", "Discover", "/discover", formatHook("discover-icon")),
      !isPhone && renderTab("send", "Messages", "/messages", INBOX_LINK),
      renderTab("inbox", "Inbox", "/inbox", isPhone && INBOX_LINK),
      renderTab("person", "Profile", "/profile"),
    ]),
  renderAppPrompts,
  routes: {
    "vm.tiktok.com/:id vt.tiktok.com/:id /t/:id": redirectToItem("https://www.tiktok.com"),
    "/link/v2": redirectToParameter("target"),
    "/login/* /signup": handleSignIn,
    "/search": (context) => (context.isPhone ? renderAppLanding(context) : renderResults(context)),
    "/search/video": requireDesktop(renderResults),
    "/search/user /search/photo": renderResults,
    "/ /foryou /en /ja-JP /zh-Hant-TW /live/*": (context) => renderSlider(context, "feed"),
    "/following /friends": (context) => renderSlider(context, "following"),
    "/explore": requireDesktop(renderFeed),
    "/discover/* /channel/:name /trending /music/:name": renderFeed,
    "/@:name/video/:id /@:name/photo/:id /@/video/:id /share/video/:id /embed/:id": (context) =>
      renderSlider(context, "single"),
    "/@:name/*": renderProfileOrAccount,
    "/tag/:name": renderHashtag,
    "/messages": requireDesktop(requireSignIn((context) => renderInboxOrChat(context, "u"))),
    "/inbox": requireSignIn(renderNotifications),
    "/upload /tiktokstudio/upload": requireSignIn(renderComposer),
    "/profile": requireSignIn(redirectTo(`/@${TEST_LOGIN.username}`)),
  },
};
