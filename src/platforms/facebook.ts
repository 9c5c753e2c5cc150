import type { Platform } from "@/types/platform";

import { FACEBOOK_SIGN_IN, GOOGLE_SIGN_IN } from "./common/identityProviders";
import { defineRoutes, DESKTOP_SITE } from "./common/routes";
import { createStoreUrls } from "./common/storeUrls";
import { BETA_REASONS, DESCRIPTIONS, HIDE_RULE_LABELS, UNAVAILABLE_REASONS } from "./common/texts";

export const facebook: Platform = {
  id: "facebook",
  name: "Facebook",
  rulesDate: "2027-01-08",
  homeUrl: "https://m.facebook.com/",
  signInUrl: "https://m.facebook.com/login/",
  deepLink: "fb://",
  storeUrls: createStoreUrls("284882215", "com.facebook.katana"),
  glyph: { icon: "simple-icons/icons/facebook.svg", background: "#0866ff", foreground: "#ffffff" },

  searchUrl: "https://m.facebook.com/search_results/?q={query}",
  searchShortcuts: [{ prefix: "@", kind: "account", url: "https://m.facebook.com/{name}" }],
  routes: defineRoutes({
    search: {
      url: "https://m.facebook.com/search/",
      emptyQueryLabel: /* i18n */ "Open search",
      description: DESCRIPTIONS.search,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
    timed: {
      url: "https://m.facebook.com/bookmarks/",
      description: /* i18n */ "The menu, with your groups and saved posts",
      betaReason: BETA_REASONS.noFollowingPage,
    },
    messages: {
      url: "https://www.facebook.com/messages/",
      description: DESCRIPTIONS.messages,
      ...DESKTOP_SITE,
    },
    notifications: {
      url: "https://m.facebook.com/notifications/",
      description: DESCRIPTIONS.notifications,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
    post: { unavailableReason: UNAVAILABLE_REASONS.postInApp },
    profile: {
      url: "https://m.facebook.com/me",
      description: DESCRIPTIONS.profile,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
  }),

  hosts: ["*.{facebook,messenger}.com", "{www.,m.,}fb.{com,me,watch}", "{www.,}m.me"],
  shimPatterns: ["/{l.php,flx/warn}?u=:url", "{l,lm}.facebook.com/?u=:url"],
  signInPatterns: [
    "/{login,logout.php,checkpoint,reg,r.php}/**",
    "accountscenter.facebook.com",
    ...FACEBOOK_SIGN_IN,
    ...GOOGLE_SIGN_IN,
  ],
  allowedPatterns: ["/watch/{search,saved}"],
  purposePatterns: {
    messages: ["/messages/**", "*.{messenger.com,m.me}"],
    notifications: ["/{notifications,notifications.php}/**"],
    profile: ["/me/**", "/profile.php?!id"],
  },
  blockedPatterns: [
    "/",
    "/{home.php,index.php,reel,reels,videos,marketplace}",
    "/watch/**?!v",
    "/{gaming,groups/discover,groups/feed,friends/suggestions}/**",
    // These look like feeds of friends, but show the ranked feed on phones.
    "/{feeds,recent}/**",
  ],
  singlePatterns: ["/{reel,reels}/:id/**"],

  // No markup is known that only a feed uses.
  feedContainers: [],
  hideRules: [
    {
      id: "reels-tab",
      name: /* i18n */ "Reels tab",
      targets: [
        '[role=tab]:has([data-hidden-ref-key="reels.jewel.hidden"],[data-markup-text-ref-key="reels.jewel.count"])',
      ],
    },
    {
      ...HIDE_RULE_LABELS.homeTab,
      targets: ['[role=tab]:has([data-hidden-ref-key="feed.pill.jewel.hidden"])'],
    },
    {
      ...HIDE_RULE_LABELS.suggestedAccounts,
      targets: ["[data-type=vscroller]>div:has(.hscroller):has([data-mcomponent=MTransactional])"],
    },
    { ...HIDE_RULE_LABELS.stories, targets: ['[data-srat="43"]'] },
    {
      ...HIDE_RULE_LABELS.appPrompts,
      // The comment field is in the same kind of container.
      targets: [".fixed-container.bottom:not(:has(input,textarea,[contenteditable]))"],
    },
  ],
};
