import type { Platform } from "@/types/platform";

import { GOOGLE_SIGN_IN } from "./common/identityProviders";
import { defineRoutes } from "./common/routes";
import { createStoreUrls } from "./common/storeUrls";
import { DESCRIPTIONS, HIDE_RULE_LABELS, UNAVAILABLE_REASONS } from "./common/texts";

const SIGN_IN_RISK = /* i18n */ "Google may refuse to sign you in here";
const WATCH_URL = "https://m.youtube.com/watch?v={id}";

export const youtube: Platform = {
  id: "youtube",
  name: "YouTube",
  rulesDate: "2027-01-08",
  homeUrl: "https://m.youtube.com/",
  signInUrl:
    "https://accounts.google.com/ServiceLogin?service=youtube&continue=https%3A%2F%2Fm.youtube.com%2Fsignin%3Faction_handle_signin%3Dtrue%26next%3D%252F",
  deepLink: "vnd.youtube://",
  storeUrls: createStoreUrls("544007664", "com.google.android.youtube"),
  glyph: { icon: "simple-icons/icons/youtube.svg", background: "#ff0000", foreground: "#ffffff" },

  searchUrl: "https://m.youtube.com/results?search_query={query}",
  searchShortcuts: [
    { prefix: "@", kind: "account", url: "https://m.youtube.com/@{name}" },
    { prefix: "#", kind: "hashtag", url: "https://m.youtube.com/hashtag/{name}" },
  ],
  routes: defineRoutes({
    search: { description: DESCRIPTIONS.search },
    timed: {
      url: "https://m.youtube.com/feed/subscriptions",
      description: /* i18n */ "Only your subscriptions",
      betaReason: SIGN_IN_RISK,
    },
    messages: { unavailableReason: UNAVAILABLE_REASONS.notOnWebsite },
    notifications: {
      url: "https://m.youtube.com/feed/notifications",
      description: DESCRIPTIONS.notifications,
      betaReason: SIGN_IN_RISK,
    },
    post: { unavailableReason: UNAVAILABLE_REASONS.postInApp },
    profile: {
      url: "https://m.youtube.com/feed/library",
      description: /* i18n */ "Your history and playlists",
      betaReason: SIGN_IN_RISK,
    },
  }),

  // No wildcard: music.youtube.com and tv.youtube.com are separate products.
  hosts: ["{www.,m.,studio.,}youtube.com", "{www.,}youtu.be"],
  shimPatterns: ["/redirect?q=:url", "/attribution_link?u=:url"],
  signInPatterns: ["/{signin,signin_prompt,logout}/**", "consent.youtube.com", ...GOOGLE_SIGN_IN],
  followedFeedPatterns: ["/feed/subscriptions{/UC*,}"],
  // A channel or hashtag that is named "shorts" is not a Shorts tab.
  allowedPatterns: ["/{c,user,hashtag}/shorts"],
  purposePatterns: {
    notifications: ["/feed/notifications/**"],
    post: ["/upload", "studio.youtube.com"],
    profile: ["/feed/{library,you}/**"],
  },
  singleItemRewrites: { "/shorts/:id/**": WATCH_URL },
  blockedPatterns: [
    "/",
    "/{index,feed,live}",
    "/{shorts,gaming,playables,podcasts}/**",
    "/feed/{recommended,what_to_watch,trending,explore,storefront,sfv_audio_pivot,*_destination}/**",
    "/*/shorts",
    "/{channel,c,user,hashtag,source,feed}/*/shorts",
    // The Music, Gaming, Sports, News and Live hubs have channel URLs.
    "/channel/{UC-9-kyTW8ZkZNDHQJ6FgpwQ,UCOpNcN46UbXVtpKMrmU4Abg,UCEgdi0XIXXZ-qJOFPf4JSKw,UCYfdidRxbB8Qhf0Nx7ioOYw,UC4R8DWoMoI7CAwX8_LjQHig}/**",
  ],
  // A list whose id starts with RD is a mix: endless and chosen by YouTube.
  queueRewrites: { "/watch?list=RD*&v=:id": WATCH_URL },

  feedContainers: ["[tab-identifier=FEwhat_to_watch]"],
  hideRules: [
    {
      id: "shorts-tab",
      name: /* i18n */ "Shorts tab",
      targets: ["ytm-pivot-bar-item-renderer:has(.pivot-shorts)"],
    },
    {
      id: "shorts-shelves",
      name: /* i18n */ "Shorts among videos",
      targets: [
        "ytm-reel-shelf-renderer",
        "ytm-shorts-lockup-view-model",
        "grid-shelf-view-model:has(ytm-shorts-lockup-view-model)",
        "ytm-rich-section-renderer:has(ytm-shorts-lockup-view-model)",
        // A normal video stays even if its description links to a Short.
        'ytm-video-with-context-renderer:has([href^="/shorts/"]):not(:has([href^="/watch"]))',
      ],
    },
    {
      ...HIDE_RULE_LABELS.homeTab,
      targets: [
        "ytm-pivot-bar-item-renderer:has(.pivot-w2w)",
        "[chip-style=STYLE_EXPLORE_LAUNCHER_CHIP]",
      ],
    },
    {
      id: "related-videos",
      name: /* i18n */ "Related videos",
      targets: ["ytm-item-section-renderer[section-identifier=related-items]"],
    },
    {
      ...HIDE_RULE_LABELS.nextVideos,
      targets: [
        ".ytm-player-endscreen",
        ".fullscreen-watch-next-entrypoint-wrapper",
        ".ytm-autonav-toggle-button-container",
      ],
    },
    {
      ...HIDE_RULE_LABELS.appPrompts,
      targets: ["ytm-watch-metadata-app-promo-renderer", "ytm-mealbar", 'a[href^="intent:"]'],
    },
    {
      id: "ads",
      name: /* i18n */ "Banner ads",
      isAdFilter: true,
      targets: [
        "ad-slot-renderer",
        "ytm-companion-ad-renderer",
        "ytm-statement-banner-renderer",
        "ytm-promoted-sparkles-web-renderer",
      ],
    },
  ],
};
