import type { Platform } from "@/types/platform";

import {
  APPLE_SIGN_IN,
  FACEBOOK_SIGN_IN,
  GOOGLE_SIGN_IN,
  LINE_SIGN_IN,
} from "./common/identityProviders";
import { defineRoutes, DESKTOP_SITE } from "./common/routes";
import { createStoreUrls } from "./common/storeUrls";
import { BETA_REASONS, DESCRIPTIONS, HIDE_RULE_LABELS } from "./common/texts";

export const pinterest: Platform = {
  id: "pinterest",
  name: "Pinterest",
  rulesDate: "2027-01-08",
  homeUrl: "https://www.pinterest.com/",
  signInUrl: "https://www.pinterest.com/login/",
  deepLink: "pinterest://",
  storeUrls: createStoreUrls("429047995", "com.pinterest"),
  glyph: { icon: "simple-icons/icons/pinterest.svg", background: "#bd081c", foreground: "#ffffff" },

  searchUrl: "https://www.pinterest.com/search/pins/?q={query}",
  searchShortcuts: [{ prefix: "@", kind: "account", url: "https://www.pinterest.com/{name}/" }],
  routes: defineRoutes({
    search: { description: DESCRIPTIONS.search },
    timed: {
      url: "https://www.pinterest.com/me/",
      description: /* i18n */ "Your saved Pins and boards",
      betaReason: BETA_REASONS.noFollowingPage,
    },
    messages: {
      url: "https://www.pinterest.com/messages/",
      description: DESCRIPTIONS.messages,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
    notifications: {
      url: "https://www.pinterest.com/notifications/",
      description: DESCRIPTIONS.notifications,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
    post: {
      url: "https://www.pinterest.com/pin-creation-tool/",
      description: DESCRIPTIONS.post,
      ...DESKTOP_SITE,
    },
    profile: { url: "https://www.pinterest.com/me/", description: DESCRIPTIONS.profile },
  }),

  hosts: [
    "*.pinterest.{com,at,ca,ch,cl,de,dk,es,fr,ie,it,jp,nz,ph,pt,ru,se}",
    "*.pinterest.{co.kr,co.uk,com.au,com.mx}",
    "pin.it",
  ],
  shimPatterns: ["/offsite?url=:url"],
  signInPatterns: [
    "/{login,logout,signup,password}/**",
    ...GOOGLE_SIGN_IN,
    ...APPLE_SIGN_IN,
    ...FACEBOOK_SIGN_IN,
    ...LINE_SIGN_IN,
  ],
  allowedPatterns: ["{help,policy}.pinterest.com"],
  // Profile has no entry: it shares /me/ with Timed browsing, so that page is free.
  purposePatterns: {
    messages: ["/{messages,inbox}/**"],
    notifications: ["/{notifications,news_hub,inbox}/**"],
    post: ["/{pin-creation-tool,pin-builder}/**"],
  },
  blockedPatterns: ["/", "/{homefeed,ideas,today,videos,explore}/**"],

  feedContainers: ["[data-test-id=homefeed-feed]"],
  hideRules: [
    {
      ...HIDE_RULE_LABELS.relatedPosts,
      targets: [
        "[data-test-id=closeup-related-modules-container]",
        "[data-test-id^=related-pins]",
        // Search results and boards use the same cells.
        { selector: "[data-grid-item]", paths: ["/pin/**"] },
      ],
    },
    {
      ...HIDE_RULE_LABELS.suggestedPosts,
      targets: ["[data-test-id=more-ideas-tabs]", "[data-test-id=more-ideas-feed]"],
    },
    {
      ...HIDE_RULE_LABELS.searchSuggestions,
      targets: [{ selector: "[data-grid-item]", paths: ["/search/**?!q"] }],
    },
    {
      ...HIDE_RULE_LABELS.feedTabs,
      targets: ["#homefeed", 'a[href="/"]', 'a[href^="/ideas/"]', 'a[href^="/today/"]'],
    },
    { ...HIDE_RULE_LABELS.appPrompts, targets: ["[data-test-id=floating-app-upsell]"] },
  ],
};
