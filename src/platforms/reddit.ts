import type { Platform } from "@/types/platform";

import { APPLE_SIGN_IN, GOOGLE_SIGN_IN } from "./common/identityProviders";
import { defineRoutes } from "./common/routes";
import { createStoreUrls } from "./common/storeUrls";
import { BETA_REASONS, DESCRIPTIONS, HIDE_RULE_LABELS } from "./common/texts";

const TRENDING_SEARCHES = "#reddit-trending-searches-partial-container";

export const reddit: Platform = {
  id: "reddit",
  name: "Reddit",
  rulesDate: "2027-01-08",
  homeUrl: "https://www.reddit.com/",
  signInUrl: "https://www.reddit.com/login/",
  deepLink: "reddit://",
  storeUrls: createStoreUrls("1064216828", "com.reddit.frontpage"),
  glyph: { icon: "simple-icons/icons/reddit.svg", background: "#ff4500", foreground: "#ffffff" },

  searchUrl: "https://www.reddit.com/search/?q={query}",
  searchShortcuts: [
    { prefix: "@", kind: "account", url: "https://www.reddit.com/user/{name}/" },
    { prefix: "u/", kind: "account", url: "https://www.reddit.com/user/{name}/" },
    { prefix: "r/", kind: "community", url: "https://www.reddit.com/r/{name}/" },
  ],
  routes: defineRoutes({
    search: { description: DESCRIPTIONS.search },
    timed: {
      url: "https://www.reddit.com/user/me/saved/",
      description: DESCRIPTIONS.saved,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
    messages: {
      url: "https://www.reddit.com/chat/",
      description: DESCRIPTIONS.messages,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
    notifications: {
      url: "https://www.reddit.com/notifications",
      description: DESCRIPTIONS.notifications,
    },
    post: { url: "https://www.reddit.com/submit", description: DESCRIPTIONS.post },
    profile: { url: "https://www.reddit.com/user/me/", description: DESCRIPTIONS.profile },
  }),

  hosts: ["*.reddit.com", "*.redd.it"],
  shimPatterns: ["/media?url=:url", "out.reddit.com/**?url=:url"],
  appPatterns: ["reddit.{app.link,onelink.me}", "applink.reddit.com"],
  signInPatterns: [
    "/{account/,}{login,logout,register,password}/**",
    ...GOOGLE_SIGN_IN,
    ...APPLE_SIGN_IN,
  ],
  allowedPatterns: ["/{user,u}/me/saved/**", "/r/*/{comments,s}/*/**", "/r/*/search?q"],
  purposePatterns: {
    messages: ["/{chat,message}/**", "chat.reddit.com"],
    notifications: ["/notifications/**"],
    post: ["/submit/**", "/{r,user,u}/*/submit/**"],
    profile: ["/{user,u}/me/**"],
  },
  blockedPatterns: [
    // Includes ?feed=following, which shows the home feed to accounts without that tab.
    "/",
    "/{best,hot,new,top,rising,controversial,news,explore,posts,t}/**",
    "/r/{popular,all,all-*,random,randnsfw}/**",
    // "+" merges communities.
    "/r/{*+,}{popular,all}{+*,}/**",
  ],

  // The feed can render before the URL changes. These pages never use its markup.
  feedContainers: [{ selector: "shreddit-feed", paths: ["/r/*/comments/*/**", "/submit"] }],
  hideRules: [
    {
      ...HIDE_RULE_LABELS.feedTabs,
      targets: ["left-nav-top-section", "li#popular-posts", "faceplate-tracker[noun=popular]"],
    },
    {
      ...HIDE_RULE_LABELS.searchSuggestions,
      targets: [
        { selector: TRENDING_SEARCHES, shadowHost: "reddit-search-large" },
        { selector: TRENDING_SEARCHES, shadowHost: "reddit-search-small" },
      ],
    },
    {
      ...HIDE_RULE_LABELS.relatedPosts,
      targets: [
        "in-feed-community-recommendations",
        "[data-slug=pdp_right_rail_related]",
        "pdp-right-rail",
        "shreddit-gallery-carousel",
      ],
    },
    { id: "games", name: /* i18n */ "Games", targets: ["faceplate-tracker[noun=games_drawer]"] },
    {
      ...HIDE_RULE_LABELS.appPrompts,
      targets: [
        "[id^=xpromo-]",
        "#app-upsell-blocking-bottom-sheet-seo",
        { selector: "body:is(.rpl-scroll-lock,.scroll-is-blocked)", effect: "unlock-scroll" },
      ],
    },
  ],
};
