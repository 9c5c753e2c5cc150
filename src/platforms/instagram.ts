import type { Platform } from "@/types/platform";

import { FACEBOOK_SIGN_IN, INSTAGRAM_SIGN_IN } from "./common/identityProviders";
import { defineRoutes } from "./common/routes";
import { createStoreUrls } from "./common/storeUrls";
import { BETA_REASONS, DESCRIPTIONS, HIDE_RULE_LABELS, UNAVAILABLE_REASONS } from "./common/texts";

export const instagram: Platform = {
  id: "instagram",
  name: "Instagram",
  rulesDate: "2027-01-08",
  homeUrl: "https://www.instagram.com/",
  signInUrl: "https://www.instagram.com/accounts/login/",
  deepLink: "instagram://app",
  storeUrls: createStoreUrls("389801252", "com.instagram.android"),
  glyph: { icon: "simple-icons/icons/instagram.svg", background: "#d62976", foreground: "#ffffff" },

  searchUrl: "https://www.instagram.com/explore/search/keyword/?q={query}",
  searchShortcuts: [
    { prefix: "@", kind: "account", url: "https://www.instagram.com/{name}/" },
    { prefix: "#", kind: "hashtag", url: "https://www.instagram.com/explore/tags/{name}/" },
  ],
  routes: defineRoutes({
    search: {
      url: "https://www.instagram.com/explore/search/",
      description: DESCRIPTIONS.search,
      betaReason: /* i18n */ "Keyword results list posts, not people",
      emptyQueryLabel: /* i18n */ "Find people",
    },
    timed: {
      url: "https://www.instagram.com/?variant=following",
      description: DESCRIPTIONS.following,
    },
    messages: {
      url: "https://www.instagram.com/direct/inbox/",
      description: DESCRIPTIONS.messages,
    },
    notifications: {
      url: "https://www.instagram.com/notifications/",
      description: DESCRIPTIONS.notifications,
    },
    post: { unavailableReason: UNAVAILABLE_REASONS.postInApp },
    profile: {
      url: "https://www.instagram.com/accounts/edit/",
      description: DESCRIPTIONS.profileEditor,
      betaReason: BETA_REASONS.editorOnly,
    },
  }),

  hosts: ["*.instagram.com", "*.instagr.am", "*.ig.me"],
  shimPatterns: ["l.instagram.com/**?u=:url"],
  appPatterns: ["applink.instagram.com"],
  signInPatterns: [...INSTAGRAM_SIGN_IN, "accountscenter.instagram.com", ...FACEBOOK_SIGN_IN],
  followedFeedPatterns: ["/?variant={following,favorites,past_posts}"],
  allowedPatterns: [
    "/explore/search/**",
    "/explore/{tags,locations}/*/**",
    // The code in /share/reel/<code> is not the id of the reel that it redirects to.
    "/share/**",
    "{help,about,privacycenter}.instagram.com",
  ],
  purposePatterns: {
    messages: ["/direct/**"],
    notifications: ["/{notifications,accounts/activity}/**"],
    post: ["/create/**"],
    profile: ["/{accounts/edit,u/profile}/**"],
  },
  blockedPatterns: ["/", "/explore/**", "/{reel,reels,popular}", "/reels/audio/**"],
  singlePatterns: ["/{reel,reels}/:id/**", "/*/reel/:id/**"],

  // The feed can render before the URL changes. These pages never use its markup.
  feedContainers: [{ selector: "main article", paths: ["/explore/search", "/accounts/edit"] }],
  hideRules: [
    { id: "reels-tab", name: /* i18n */ "Reels tab", targets: ['a[href="/reels/"]'] },
    {
      id: "explore",
      name: /* i18n */ "Explore tab and grid",
      targets: [
        'a[href="/explore/"]',
        {
          selector: 'main a:is([href*="/p/"],[href*="/reel/"])',
          paths: ["/explore/search", "/explore/search/keyword?!q"],
        },
      ],
    },
    {
      id: "reels-in-feed",
      name: /* i18n */ "Reels among posts",
      targets: [
        {
          selector: 'article:has(video):has(a[href*="/reel/"],a[href^="/reels/"])',
          paths: ["/"],
          effect: "collapse",
        },
      ],
    },
    {
      ...HIDE_RULE_LABELS.suggestedAccounts,
      targets: [
        'a[href^="/explore/people"]',
        'main div:has(>a[href^="/explore/people"]):not(:has(article,header))',
      ],
    },
    {
      ...HIDE_RULE_LABELS.suggestedPosts,
      targets: [{ selector: 'main div:has(>a[href*="variant=past_posts"])~*', paths: ["/"] }],
    },
    { ...HIDE_RULE_LABELS.stories, targets: ["[data-pagelet=story_tray]"] },
    {
      ...HIDE_RULE_LABELS.appPrompts,
      targets: [
        // Signed out, a profile's tiles link to the same host and must stay visible.
        'a[href*="//applink.instagram.com"]:not(:has(img))',
        'a[href^="https://play.google.com/"][href*="com.instagram"]',
        "._acc8:is(._abpk,._ag6v)",
      ],
    },
  ],
};
