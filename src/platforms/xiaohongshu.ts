import type { Platform } from "@/types/platform";

import { defineRoutes, DESKTOP_SITE } from "./common/routes";
import { createStoreUrls } from "./common/storeUrls";
import { BETA_REASONS, DESCRIPTIONS, HIDE_RULE_LABELS, UNAVAILABLE_REASONS } from "./common/texts";

export const xiaohongshu: Platform = {
  id: "xiaohongshu",
  name: "Xiaohongshu",
  rulesDate: "2027-01-08",
  homeUrl: "https://www.xiaohongshu.com/",
  signInUrl: "https://www.xiaohongshu.com/login",
  deepLink: "xhsdiscover://",
  storeUrls: createStoreUrls("741292507", "com.xingin.xhs"),
  glyph: {
    icon: "simple-icons/icons/xiaohongshu.svg",
    background: "#ff2442",
    foreground: "#ffffff",
  },
  // Accounts outside mainland China live on rednote.com.
  profileDomains: ["xiaohongshu.com", "rednote.com"],

  searchUrl: "https://www.xiaohongshu.com/search_result?keyword={query}",
  // Profile URLs hold an opaque id, so a name can only be searched for.
  searchShortcuts: [
    {
      prefix: "@",
      kind: "account",
      url: "https://www.xiaohongshu.com/search_result?keyword={name}",
    },
  ],
  routes: defineRoutes({
    search: { description: DESCRIPTIONS.search, ...DESKTOP_SITE },
    timed: {
      description: DESCRIPTIONS.topic,
      betaReason: BETA_REASONS.noFollowingPage,
      layout: "desktop",
    },
    messages: {
      url: "https://www.xiaohongshu.com/chat",
      description: DESCRIPTIONS.messages,
      ...DESKTOP_SITE,
    },
    notifications: {
      url: "https://www.xiaohongshu.com/notification",
      description: DESCRIPTIONS.notifications,
      ...DESKTOP_SITE,
    },
    post: {
      url: "https://creator.xiaohongshu.com/publish/publish",
      description: DESCRIPTIONS.post,
      ...DESKTOP_SITE,
    },
    profile: { unavailableReason: UNAVAILABLE_REASONS.noProfileLink },
  }),

  hosts: ["*.{xiaohongshu,rednote}.com", "{www.,}xhslink.{com,cn}"],
  appPatterns: ["oia.{xiaohongshu,rednote}.com"],
  signInPatterns: ["/{login,website-login}/**"],
  purposePatterns: {
    messages: ["/chat/**"],
    notifications: ["/notification/**"],
    post: ["creator.{xiaohongshu,rednote}.com"],
  },
  blockedPatterns: ["/", "/{explore,red_video}", "/livelist/**"],
  singlePatterns: ["/red_video/:id"],

  // A note opens as an overlay on the feed.
  feedContainers: ["#exploreFeeds"],
  hideRules: [
    {
      ...HIDE_RULE_LABELS.feedTabs,
      targets: [
        'a:is([href$="/explore"],[href*="/explore?"])',
        'a:is([href$="/red_video"],[href*="/red_video?"])',
        'a[href*="/livelist"]',
      ],
    },
    {
      ...HIDE_RULE_LABELS.relatedPosts,
      targets: [{ selector: "section.note-item", paths: ["/explore/**"] }],
    },
    { ...HIDE_RULE_LABELS.appPrompts, targets: [".open-app-btn", ".button-bottom-bar"] },
  ],
};
