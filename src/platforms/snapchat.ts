import type { Platform } from "@/types/platform";

import { GOOGLE_SIGN_IN } from "./common/identityProviders";
import { defineRoutes } from "./common/routes";
import { createStoreUrls } from "./common/storeUrls";
import { BETA_REASONS, DESCRIPTIONS, HIDE_RULE_LABELS, UNAVAILABLE_REASONS } from "./common/texts";

export const snapchat: Platform = {
  id: "snapchat",
  name: "Snapchat",
  rulesDate: "2027-01-08",
  homeUrl: "https://www.snapchat.com/",
  signInUrl: "https://accounts.snapchat.com/v2/login",
  deepLink: "snapchat://",
  storeUrls: createStoreUrls("447188370", "com.snapchat.android"),
  glyph: { icon: "simple-icons/icons/snapchat.svg", background: "#fffc00", foreground: "#000000" },

  searchUrl: "https://www.snapchat.com/explore/{query}",
  searchShortcuts: [
    { prefix: "@", kind: "account", url: "https://www.snapchat.com/@{name}" },
    { prefix: "#", kind: "hashtag", url: "https://www.snapchat.com/tag/{name}" },
  ],
  routes: defineRoutes({
    search: {
      description: DESCRIPTIONS.search,
      betaReason: /* i18n */ "Finds public content only",
    },
    timed: { description: DESCRIPTIONS.topic, betaReason: BETA_REASONS.noFollowingPage },
    messages: { unavailableReason: UNAVAILABLE_REASONS.notOnWebsite },
    notifications: { unavailableReason: UNAVAILABLE_REASONS.notOnWebsite },
    post: { unavailableReason: UNAVAILABLE_REASONS.postInApp },
    profile: {
      url: "https://accounts.snapchat.com/v2/welcome",
      description: /* i18n */ "Your account settings",
      betaReason: BETA_REASONS.editorOnly,
    },
  }),

  hosts: ["*.snapchat.com"],
  appPatterns: ["{click,link}.snapchat.com"],
  signInPatterns: ["accounts.snapchat.com", ...GOOGLE_SIGN_IN],
  purposePatterns: { messages: ["/web/**", "web.snapchat.com"] },
  // Exact paths: /explore/<query> is search, and /discover/<publisher>/<id> is one story.
  blockedPatterns: ["{www.,story.,}snapchat.com/", "/{spotlight,discover,stories,explore}"],
  singlePatterns: ["/{@*/,}spotlight/:id/**"],

  // No markup is known that only a feed uses.
  feedContainers: [],
  hideRules: [
    {
      ...HIDE_RULE_LABELS.feedTabs,
      targets: [
        'a:is([href="/spotlight"],[href^="/spotlight?"],[href$=".com/spotlight"])',
        'a:is([href="/discover"],[href^="/discover?"],[href$=".com/discover"])',
      ],
    },
    {
      id: "spotlight-tiles",
      name: /* i18n */ "Spotlight videos",
      targets: ['a[href*="/spotlight/"]:not([href*="/explore/"])'],
    },
    {
      ...HIDE_RULE_LABELS.appPrompts,
      targets: ["[class*=CTAModal_]", "[class*=Footer_baseMobile__]"],
    },
  ],
};
