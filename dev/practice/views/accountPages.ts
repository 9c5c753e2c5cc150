import { createMixedPosts, findRoutePost, pickValue } from "../engine/content";
import { type Content, html } from "../engine/html";
import type { Page, Post, RequestContext } from "../engine/types";
import { TEST_LOGIN } from "../testLogin";
import { renderAccountRow, renderChip, renderReplyForm, renderRowContent } from "./controls";
import { renderProfile } from "./listPages";

const LAST_MESSAGES = [
  "See you on Saturday!",
  "Two seats saved.",
  "Great, see you there.",
  "You are on the list.",
  "Glad you can make it.",
];
const ACTIVITIES = ["liked your comment", "replied to you", "mentioned you", "shared a new post"];

/** The rows are buttons, so only the router reveals where they lead. */
export function renderInbox(getChatUrl: (id: string) => string): Page {
  const rows = createMixedPosts(8).map(
    (post) =>
      html`<button class="row" data-practice="chat-link" data-target="${getChatUrl(post.id)}">
        ${renderRowContent(post.author, `${pickValue(LAST_MESSAGES, post.seed)} · ${post.age}`)}
      </button>`,
  );
  return {
    kind: "inbox",
    title: "Messages",
    content: html`<h1>Messages</h1>
      ${rows}`,
  };
}

export function renderChat(context: RequestContext, attachment?: Content): Page {
  const { author, topic, seed } = findRoutePost(context);
  const messages = [
    `Are you still into ${topic}?`,
    "Very much so.",
    "We are meeting up this weekend.",
    "Which day?",
    "Saturday, at ten.",
    "Where should I go?",
    "The library, second floor.",
    "Do I need to bring anything?",
    "Just a notebook.",
    "How long will it take?",
    "About two hours.",
    "Can I bring a friend?",
    "Of course.",
    "Then count us in.",
    pickValue(LAST_MESSAGES, seed),
  ];
  const content = html`<div role="navigation">
      ${renderAccountRow(context.site, author, "Active today")}
    </div>
    ${attachment}
    ${messages.map((text, index) => html`<p class="bubble ${index % 2 === 1 && "own"}">${text}</p>`)}
    ${renderReplyForm("Message", html`<p class="bubble own" data-text></p>`)}`;
  return { kind: "chat", title: author, content };
}

export function renderNotifications(
  { site }: RequestContext,
  getUrl: (post: Post) => string = site.links.getItemUrl,
): Page {
  const rows = createMixedPosts(8).map(
    (post, index) =>
      html`<a class="row" data-practice="notification" href="${getUrl(post)}"
        >${renderRowContent(post.author, `${pickValue(ACTIVITIES, index)} · ${post.age}`)}</a
      >`,
  );
  return {
    kind: "notifications",
    title: "Notifications",
    content: html`<h1>Notifications</h1>
      ${rows}`,
  };
}

/** `exitUrl` is where the router goes after posting. Without it the post shows in place. */
export function renderComposer({ url }: RequestContext, exitUrl?: string): Page {
  const content = html`<h1>New post</h1>
    <form class="form" data-local-form data-exit-url="${exitUrl}">
      <template
        ><div class="row comment">
          ${renderRowContent(TEST_LOGIN.username, html`<span data-text></span>`)}
        </div></template
      >
      <textarea name="text" rows="6" placeholder="What's new?" aria-label="Your post" required>
${url.searchParams.get("text") ?? ""}</textarea>
      <button class="button">Post</button>
    </form>`;
  return { kind: "composer", title: "New post", content };
}

export function renderAccount(context: RequestContext): Page {
  const beforeList = html`<div class="chips">${renderChip("Log out", "/logout")}</div>`;
  return { ...renderProfile(context, { name: TEST_LOGIN.username, beforeList }), kind: "account" };
}

/** For sites where the signed-in account's page has an ordinary profile URL. */
export function renderProfileOrAccount(context: RequestContext): Page {
  const isOwnProfile = context.isSignedIn && context.params.name === TEST_LOGIN.username;
  return isOwnProfile ? renderAccount(context) : renderProfile(context);
}

/** For sites that name the open chat in the query parameter `parameter` of the inbox's URL. */
export function renderInboxOrChat(context: RequestContext, parameter: string): Page {
  const id = context.url.searchParams.get(parameter);
  return id
    ? renderChat({ ...context, params: { id } })
    : renderInbox((chatId) => `${context.url.pathname}?${parameter}=${chatId}`);
}
