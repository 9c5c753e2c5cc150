// Texts that several adapters use, declared once so that each is translated once.

export const DESCRIPTIONS = {
  search: /* i18n */ "Goes straight to the results",
  following: /* i18n */ "Only accounts you follow",
  saved: /* i18n */ "Posts you saved",
  topic: /* i18n */ "A topic you choose",
  messages: /* i18n */ "Your inbox",
  notifications: /* i18n */ "Your latest notifications",
  post: /* i18n */ "Write a new post",
  profile: /* i18n */ "Your own profile",
  profileEditor: /* i18n */ "Edit your profile",
};

export const BETA_REASONS = {
  unconfirmedOnPhones: /* i18n */ "This page may not open on phones",
  noFollowingPage: /* i18n */ "The website has no page for accounts you follow",
  editorOnly: /* i18n */ "Opens your settings, not your public profile",
  leadsToFeed: /* i18n */ "The site may jump to its feed, which stays blocked",
};

export const UNAVAILABLE_REASONS = {
  notOnWebsite: /* i18n */ "Not offered on the mobile website",
  postInApp: /* i18n */ "Write it in Drafts, then post from the official app",
  noProfileLink: /* i18n */ "The website has no direct link to your profile",
};

/** The `id` and `name` of hide rules that mean the same on several platforms. */
export const HIDE_RULE_LABELS = {
  homeTab: { id: "home-tab", name: /* i18n */ "Home tab" },
  feedTabs: { id: "feed-tabs", name: /* i18n */ "Tabs that lead to feeds" },
  relatedPosts: { id: "related-posts", name: /* i18n */ "Related posts" },
  suggestedPosts: { id: "suggested-posts", name: /* i18n */ "Suggested posts" },
  suggestedAccounts: { id: "suggested-accounts", name: /* i18n */ "Suggested accounts" },
  searchSuggestions: { id: "search-suggestions", name: /* i18n */ "Suggestions before you search" },
  nextVideos: { id: "next-videos", name: /* i18n */ "Next videos" },
  stories: { id: "stories", name: /* i18n */ "Stories row" },
  appPrompts: { id: "app-prompts", name: /* i18n */ "Prompts to open the app" },
};
