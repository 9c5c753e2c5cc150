import type { Platform } from "@/types/platform";

import { defineRoutes } from "./common/routes";
import { createStoreUrls } from "./common/storeUrls";
import { BETA_REASONS, DESCRIPTIONS, HIDE_RULE_LABELS } from "./common/texts";

// Services whose front page is a feed. Their articles, products and videos stay reachable.
const FEED_SERVICES =
  "*.{news,sports,entertain,shopping,shoppinglive,comic,webtoon,chzzk,tv,clip}.naver.com";

export const naver: Platform = {
  id: "naver",
  name: "NAVER",
  rulesDate: "2027-01-08",
  homeUrl: "https://m.naver.com/",
  signInUrl: "https://nid.naver.com/nidlogin.login",
  deepLink: "naversearchapp://",
  storeUrls: createStoreUrls("393499958", "com.nhn.android.search"),
  glyph: { icon: "simple-icons/icons/naver.svg", background: "#03a94d", foreground: "#ffffff" },

  searchUrl: "https://m.search.naver.com/search.naver?query={query}",
  searchShortcuts: [{ prefix: "@", kind: "account", url: "https://m.blog.naver.com/{name}" }],
  routes: defineRoutes({
    search: { description: DESCRIPTIONS.search },
    timed: {
      url: "https://m.blog.naver.com/FeedList.naver",
      description: /* i18n */ "New posts from blogs you follow",
      betaReason: /* i18n */ "May include suggested posts",
    },
    messages: {
      url: "https://m.note.naver.com/",
      description: DESCRIPTIONS.messages,
      betaReason: /* i18n */ "Shows NAVER Notes only",
    },
    notifications: { url: "https://m.notify.naver.com/", description: DESCRIPTIONS.notifications },
    post: {
      url: "https://m.blog.naver.com/GoWriteForm.naver",
      description: DESCRIPTIONS.post,
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
    profile: {
      url: "https://blog.naver.com/MyBlog.naver",
      description: /* i18n */ "Your own blog",
      betaReason: BETA_REASONS.unconfirmedOnPhones,
    },
  }),

  hosts: ["*.naver.com", "naver.me"],
  shimPatterns: ["link.naver.com/bridge?url=:url"],
  signInPatterns: ["*.nid.naver.com"],
  followedFeedPatterns: ["*.blog.naver.com/FeedList.{naver,nhn}"],
  purposePatterns: {
    messages: ["*.note.naver.com"],
    notifications: ["*.notify.naver.com"],
    post: ["*.blog.naver.com/GoWriteForm.{naver,nhn}", "*.blog.editor.naver.com"],
    profile: ["*.blog.naver.com/MyBlog.{naver,nhn}"],
  },
  blockedPatterns: [
    "{www.,m.,}naver.com/",
    `${FEED_SERVICES}/`,
    `${FEED_SERVICES}/{home,ns/home,index,main,main/main,webtoon,webtoon/weekday}{.naver,.nhn,}`,
    "*.blog.naver.com/",
    "*.blog.naver.com/{Recommendation,ThemePost,BlogHome}.{naver,nhn}",
    "*.sports.naver.com/*/index",
    "*.entertain.naver.com/ranking",
    "*.chzzk.naver.com/{clips,lives}",
    "{www.,m.,}naver.com/shorts/**?!mediaId&!seedMediaId",
    "*.clip.naver.com/contents?!mediaId&!seedMediaId",
  ],
  singlePatterns: [
    "{www.,m.,}naver.com/shorts/**?mediaId=:id",
    "{www.,m.,}naver.com/shorts/**?seedMediaId=:id",
    "*.clip.naver.com/contents?mediaId=:id",
    "*.clip.naver.com/contents?seedMediaId=:id",
  ],

  // No markup is known that only a feed uses.
  feedContainers: [],
  hideRules: [
    {
      id: "clips",
      name: /* i18n */ "Clips",
      targets: [
        '[data-block-id^="clip/"]',
        'a[href*="ssc=tab.m_clip"]',
        'a[href*="//m.naver.com/shorts"]',
        'a[href*="//clip.naver.com"]',
        'iframe:is([src*="//m.naver.com/shorts"],[src*="//clip.naver.com"])',
      ],
    },
    { ...HIDE_RULE_LABELS.suggestedPosts, targets: ['a[href*="Recommendation.naver"]'] },
  ],
};
