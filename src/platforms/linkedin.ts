import type { Platform } from "@/types/platform";

import { APPLE_SIGN_IN, GOOGLE_SIGN_IN } from "./common/identityProviders";
import { defineRoutes, DESKTOP_SITE } from "./common/routes";
import { createStoreUrls } from "./common/storeUrls";
import { BETA_REASONS, DESCRIPTIONS, HIDE_RULE_LABELS } from "./common/texts";

export const linkedin: Platform = {
  id: "linkedin",
  name: "LinkedIn",
  rulesDate: "2027-01-08",
  homeUrl: "https://www.linkedin.com/feed/",
  signInUrl: "https://www.linkedin.com/login",
  deepLink: "linkedin://",
  storeUrls: createStoreUrls("288429040", "com.linkedin.android"),
  glyph: {
    icon: "bootstrap-icons/icons/linkedin.svg",
    background: "#0a66c2",
    foreground: "#ffffff",
  },

  searchUrl: "https://www.linkedin.com/search/results/all/?keywords={query}",
  searchShortcuts: [{ prefix: "@", kind: "account", url: "https://www.linkedin.com/in/{name}" }],
  routes: defineRoutes({
    search: { description: DESCRIPTIONS.search },
    timed: {
      url: "https://www.linkedin.com/my-items/saved-posts/",
      description: DESCRIPTIONS.saved,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
    messages: { url: "https://www.linkedin.com/messaging/", description: DESCRIPTIONS.messages },
    notifications: {
      url: "https://www.linkedin.com/notifications/",
      description: DESCRIPTIONS.notifications,
      betaReason: BETA_REASONS.leadsToFeed,
    },
    post: {
      url: "https://www.linkedin.com/preload/sharebox/",
      description: DESCRIPTIONS.post,
      ...DESKTOP_SITE,
    },
    profile: { url: "https://www.linkedin.com/me", description: DESCRIPTIONS.profile },
  }),

  hosts: ["*.linkedin.com", "lnkd.in"],
  // The phone site and links in emails add these to the usual paths.
  ignoredPathPrefix: "/{mwlite,comm}",
  shimPatterns: ["/{redir/*,safety/go}?url=:url"],
  appPatterns: ["*.linkedinmobileapp.com"],
  signInPatterns: [
    "/{login,signup,uas,checkpoint,challenge,authwall,m/login,m/logout}/**",
    "login.{microsoftonline,live}.com",
    ...GOOGLE_SIGN_IN,
    ...APPLE_SIGN_IN,
  ],
  followedFeedPatterns: ["/search/results/content?postedBy=*{first,following}*&!keywords"],
  purposePatterns: {
    messages: ["/messaging/**"],
    notifications: ["/notifications/**"],
    post: ["/preload/sharebox/**"],
    profile: ["/{me,in/me,profile/in/me}/**"],
  },
  permalinkRewrites: {
    "/feed?highlightedUpdateUrn=urn:li::id": "https://www.linkedin.com/feed/update/urn:li:{id}/",
  },
  // Not /feed/**, because single posts are under /feed/update/.
  blockedPatterns: ["/", "/{feed,home}", "/{feed/hashtag,top-content}/**"],

  // The home feed can render behind the composer. A single post uses the same markup.
  feedContainers: [
    {
      selector: ":is(ol.feed-container,ol#feed-container,[data-testid=mainFeed])",
      paths: ["/preload/sharebox"],
    },
  ],
  hideRules: [
    {
      ...HIDE_RULE_LABELS.homeTab,
      targets: [
        'a:is([href$="/feed"],[href$="/feed/"])',
        // A notification links to the feed with its post's URN, and must stay.
        'a:is([href*="/feed?"],[href*="/feed/?"]):not([href*=highlightedUpdateUrn])',
      ],
    },
    {
      id: "news",
      name: /* i18n */ "News and suggestions",
      targets: ["#feed-news-module", ".feed-follows-module", 'a[href*="/news/story/"]'],
    },
    {
      ...HIDE_RULE_LABELS.appPrompts,
      targets: [
        ".promo-bottom-sheet",
        ".upsell-bottom",
        "#blocking-upsell-modal",
        "#app-upsell-container",
        { selector: "body.overflow-hidden", effect: "unlock-scroll" },
      ],
    },
  ],
};
