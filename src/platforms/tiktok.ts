import type { Platform } from "@/types/platform";

import {
  APPLE_SIGN_IN,
  FACEBOOK_SIGN_IN,
  GOOGLE_SIGN_IN,
  LINE_SIGN_IN,
} from "./common/identityProviders";
import { defineRoutes, DESKTOP_SITE } from "./common/routes";
import { createStoreUrls } from "./common/storeUrls";
import { BETA_REASONS, DESCRIPTIONS, HIDE_RULE_LABELS, UNAVAILABLE_REASONS } from "./common/texts";

const VIDEO_PAGE = "/{@*,share}/{video,photo}/:id/**";

export const tiktok: Platform = {
  id: "tiktok",
  name: "TikTok",
  rulesDate: "2027-01-08",
  homeUrl: "https://www.tiktok.com/",
  signInUrl: "https://www.tiktok.com/login",
  deepLink: "snssdk1233://",
  storeUrls: createStoreUrls("835599320", "com.zhiliaoapp.musically"),
  glyph: { icon: "simple-icons/icons/tiktok.svg", background: "#000000", foreground: "#ffffff" },

  searchUrl: "https://www.tiktok.com/search?q={query}",
  searchShortcuts: [
    { prefix: "@", kind: "account", url: "https://www.tiktok.com/@{name}" },
    { prefix: "#", kind: "hashtag", url: "https://www.tiktok.com/tag/{name}" },
  ],
  // The mobile layout has no search results, so both routes that take a query use the desktop one.
  routes: defineRoutes({
    search: { description: DESCRIPTIONS.search, ...DESKTOP_SITE },
    timed: {
      url: "https://www.tiktok.com/following",
      description: DESCRIPTIONS.following,
      ...DESKTOP_SITE,
    },
    messages: {
      url: "https://www.tiktok.com/messages",
      description: DESCRIPTIONS.messages,
      ...DESKTOP_SITE,
    },
    notifications: {
      url: "https://www.tiktok.com/inbox",
      description: DESCRIPTIONS.notifications,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
    post: { unavailableReason: UNAVAILABLE_REASONS.postInApp },
    profile: {
      url: "https://www.tiktok.com/profile",
      description: DESCRIPTIONS.profile,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
  }),

  hosts: ["*.{tiktok,tiktokv}.com"],
  ignoredPathPrefix: "/:locale",
  shimPatterns: ["/link/**?target=:url"],
  appPatterns: ["{snssdk1233,snssdk1180}.onelink.me"],
  signInPatterns: [
    "/{login,logout,signup,passport,oauth}/**",
    "*.{x,twitter}.com/{login,oauth,i/oauth2,i/flow,i/jf/onboarding}/**",
    "{accounts,kauth}.kakao.com",
    ...GOOGLE_SIGN_IN,
    ...APPLE_SIGN_IN,
    ...FACEBOOK_SIGN_IN,
    ...LINE_SIGN_IN,
  ],
  followedFeedPatterns: ["/{following,friends}"],
  allowedPatterns: ["support.tiktok.com"],
  purposePatterns: {
    notifications: ["/inbox/**"],
    messages: ["/{messages,inbox}/**"],
    post: ["/{tiktokstudio/,}upload/**"],
    profile: ["/profile"],
  },
  blockedPatterns: ["/", "/{foryou,explore,discover,channel,trending,live,music,share/music}/**"],
  singlePatterns: [VIDEO_PAGE, "/embed/{v2/,}:id", "/v/:id.html"],

  // The feed can render before the URL changes. These pages never use its markup.
  feedContainers: [{ selector: "[data-e2e^=video-slide-]", paths: ["/{search,tag}/**", "/@*"] }],
  hideRules: [
    {
      ...HIDE_RULE_LABELS.homeTab,
      targets: ["[data-e2e=home-icon]", "[data-e2e=nav-foryou]", "[data-e2e=tiktok-logo]"],
    },
    {
      ...HIDE_RULE_LABELS.feedTabs,
      targets: [
        "[data-e2e=discover-icon]",
        "[data-e2e=nav-explore]",
        "[data-e2e=nav-live]",
        "[data-e2e=nav-following]",
      ],
    },
    {
      ...HIDE_RULE_LABELS.nextVideos,
      // Scoped, because Following uses the same pager during Timed browsing.
      targets: [
        {
          selector:
            "[data-e2e^=video-slide-]:not([data-e2e$=active],:has([data-e2e=video-slide-active]))",
          paths: [VIDEO_PAGE],
        },
        {
          selector: ":is([data-e2e=arrow-right],[data-e2e=feed-navigation-next])",
          paths: [VIDEO_PAGE],
        },
      ],
    },
    {
      ...HIDE_RULE_LABELS.appPrompts,
      targets: [
        "[data-e2e=bottom-cta-container]",
        // The misspelling is the site's.
        "[data-e2e=open-titok-icon]",
        "[role=dialog]:has([data-e2e=middle-cta-confirm-btn])",
        "div[class*=DivOpenTikTokButtonWrapper]",
        "div[class*=DivBottomBanner]",
        "div[class*=DivBannerInVideo]",
        { selector: "html:has(#tux-screen-lock) body", effect: "unlock-scroll" },
      ],
    },
  ],
};
