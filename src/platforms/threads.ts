import type { Platform } from "@/types/platform";

import { FACEBOOK_SIGN_IN, INSTAGRAM_SIGN_IN } from "./common/identityProviders";
import { defineRoutes } from "./common/routes";
import { createStoreUrls } from "./common/storeUrls";
import { BETA_REASONS, DESCRIPTIONS, HIDE_RULE_LABELS, UNAVAILABLE_REASONS } from "./common/texts";

export const threads: Platform = {
  id: "threads",
  name: "Threads",
  rulesDate: "2027-01-08",
  homeUrl: "https://www.threads.com/",
  signInUrl: "https://www.threads.com/login",
  deepLink: "barcelona://",
  storeUrls: createStoreUrls("6446901002", "com.instagram.barcelona"),
  glyph: { icon: "simple-icons/icons/threads.svg", background: "#000000", foreground: "#ffffff" },

  searchUrl: "https://www.threads.com/search?q={query}",
  searchShortcuts: [{ prefix: "@", kind: "account", url: "https://www.threads.com/@{name}" }],
  routes: defineRoutes({
    search: {
      url: "https://www.threads.com/search",
      description: DESCRIPTIONS.search,
      emptyQueryLabel: /* i18n */ "Open search",
    },
    timed: {
      url: "https://www.threads.com/following",
      description: DESCRIPTIONS.following,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
    messages: {
      url: "https://www.threads.com/messages/",
      description: DESCRIPTIONS.messages,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
    notifications: {
      url: "https://www.threads.com/activity",
      description: DESCRIPTIONS.notifications,
    },
    post: {
      url: "https://www.threads.com/intent/post",
      description: DESCRIPTIONS.post,
      betaReason: BETA_REASONS.leadsToFeed,
    },
    profile: { unavailableReason: UNAVAILABLE_REASONS.noProfileLink },
  }),

  hosts: ["*.threads.{com,net}"],
  shimPatterns: ["l.threads.{com,net}/**?u=:url"],
  appPatterns: ["/download/**"],
  signInPatterns: [
    "/{login,logout,settings,accounts,consent,challenge,onboarding,auth_platform}/**",
    "*.instagram.com/threads/sso/**",
    ...INSTAGRAM_SIGN_IN,
    ...FACEBOOK_SIGN_IN,
  ],
  followedFeedPatterns: ["/following"],
  purposePatterns: {
    messages: ["/messages/**"],
    notifications: ["/activity/**"],
    post: ["/intent/post/**"],
  },
  replyOriginPatterns: ["/@*/post/*/**"],
  blockedPatterns: ["/", "/{for_you,global,custom_feed}/**"],

  // The home feed renders behind the composer. Every other page uses the same column.
  feedContainers: [
    {
      selector: "#barcelona-page-layout [data-column-scrollable]",
      paths: ["/intent/post"],
    },
  ],
  hideRules: [
    { ...HIDE_RULE_LABELS.homeTab, targets: ['a[href="/"]', 'a[href^="/for_you"]'] },
    {
      ...HIDE_RULE_LABELS.searchSuggestions,
      targets: [
        { selector: "[data-column-scrollable]>:not(input,:has(input))", paths: ["/search?!q"] },
      ],
    },
    { ...HIDE_RULE_LABELS.suggestedAccounts, targets: [".x16xn7b0.xwib8y2"] },
    {
      ...HIDE_RULE_LABELS.appPrompts,
      targets: ['a[href^="/download"]', '[role=dialog]:has(a[href^="/download"])'],
    },
  ],
};
