import type { Platform } from "@/types/platform";

import { APPLE_SIGN_IN, GOOGLE_SIGN_IN } from "./common/identityProviders";
import { defineRoutes } from "./common/routes";
import { createStoreUrls } from "./common/storeUrls";
import { BETA_REASONS, DESCRIPTIONS, HIDE_RULE_LABELS } from "./common/texts";

const POST_PAGE = "/{*,i/web}/status/*/**";

// The only row under a post whose heading has a subtitle, in any language.
const RELATED_POSTS_HEADING = "[data-testid=cellInnerDiv]:has(h2~div[dir])";

export const x: Platform = {
  id: "x",
  name: "X",
  rulesDate: "2027-01-08",
  homeUrl: "https://x.com/home",
  signInUrl: "https://x.com/i/flow/login",
  deepLink: "twitter://",
  storeUrls: createStoreUrls("333903271", "com.twitter.android"),
  glyph: { icon: "simple-icons/icons/x.svg", background: "#000000", foreground: "#ffffff" },
  // X redirects the default iOS web view to an x-safari-https: URL and shows a blank page.
  mobileUserAgents: {
    ios: "Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0 Mobile/15E148 Safari/604.1",
  },

  searchUrl: "https://x.com/search?q={query}",
  searchShortcuts: [
    { prefix: "@", kind: "account", url: "https://x.com/{name}" },
    { prefix: "#", kind: "hashtag", url: "https://x.com/hashtag/{name}" },
  ],
  routes: defineRoutes({
    search: { description: DESCRIPTIONS.search },
    timed: {
      url: "https://x.com/search?q=filter%3Afollows&f=live",
      description: DESCRIPTIONS.following,
      betaReason: /* i18n */ "Uses a search, so some posts may be missing",
    },
    messages: {
      url: "https://x.com/i/chat",
      description: DESCRIPTIONS.messages,
      betaReason: /* i18n */ "May ask for your chat passcode",
    },
    notifications: { url: "https://x.com/notifications", description: DESCRIPTIONS.notifications },
    post: {
      url: "https://x.com/compose/post",
      description: DESCRIPTIONS.post,
      betaReason: BETA_REASONS.leadsToFeed,
    },
    profile: {
      url: "https://x.com/settings/profile",
      description: DESCRIPTIONS.profileEditor,
      betaReason: BETA_REASONS.editorOnly,
    },
  }),

  hosts: ["*.{x,twitter}.com", "t.co"],
  appPatterns: ["/**?launch_app_store=true"],
  signInPatterns: [
    "/{login,logout,signup,account,i/flow,i/jf/onboarding}/**",
    ...GOOGLE_SIGN_IN,
    ...APPLE_SIGN_IN,
  ],
  followedFeedPatterns: ["/search?q~filter:follows"],
  allowedPatterns: ["/intent/{post,tweet}?in_reply_to", "help.{x,twitter}.com"],
  purposePatterns: {
    post: ["/{compose,intent}/{post,tweet}/**", "/i/foundmedia/**", "/share"],
    messages: ["/{i/chat,messages}/**"],
    notifications: ["/{notifications,i/timeline}/**"],
    profile: ["/settings/profile/**"],
  },
  replyOriginPatterns: [POST_PAGE],
  blockedPatterns: [
    "/",
    "/{home,explore}/**",
    "/i/{trends,topics,connect_people}/**",
    "/i/{communities,lists}/suggested/**",
    "/*/communities/explore/**",
  ],
  singlePatterns: [
    // A swipe changes only currentTweet, which can be absent at first.
    "/{*,i/web}/status/*/{mediaViewer,video/*}?currentTweet=:id",
    "/{*,i/web}/status/:id/{mediaViewer,video/*}",
  ],

  // No markup is known that only a feed uses.
  feedContainers: [],
  hideRules: [
    { ...HIDE_RULE_LABELS.homeTab, targets: ["[data-testid=AppTabBar_Home_Link]"] },
    {
      id: "explore",
      name: /* i18n */ "Explore and trends",
      targets: ['a[href="/explore"]', "[data-testid=trend]", "[data-testid=eventHero]"],
    },
    {
      ...HIDE_RULE_LABELS.suggestedAccounts,
      targets: [
        {
          selector: '[data-testid=cellInnerDiv]:has(a[href^="/i/connect_people"])',
          effect: "collapse",
        },
      ],
    },
    {
      ...HIDE_RULE_LABELS.relatedPosts,
      targets: [
        { selector: RELATED_POSTS_HEADING, paths: [POST_PAGE], effect: "collapse" },
        { selector: `${RELATED_POSTS_HEADING}~div`, paths: [POST_PAGE], effect: "collapse" },
      ],
    },
    {
      ...HIDE_RULE_LABELS.nextVideos,
      targets: ["[data-testid=vss-scroll-view] div:has(video)~div:has(video)"],
    },
    {
      ...HIDE_RULE_LABELS.appPrompts,
      targets: [
        "[data-interaction=app-store-obstruction]",
        'a[href*="launch_app_store=true"]',
        'a:is([href*="/id333903271"],[href*="id=com.twitter.android"])',
      ],
    },
  ],
};
