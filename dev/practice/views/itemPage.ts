import { findRoutePost, toSlug } from "../engine/content";
import { type Content, type Html, html } from "../engine/html";
import type { Page, Post, RequestContext, Site } from "../engine/types";
import { renderIcon, renderPicture } from "./artwork";
import {
  renderAccountRow,
  renderFeedLink,
  renderReplyForm,
  renderRowContent,
  renderShortLink,
} from "./controls";
import { renderReactions } from "./lists";

const COMMENTS = {
  sample_reader: "Clear and to the point. Saved for the weekend.",
  sample_beginner: "How long did the first try take you?",
  sample_regular: "The second tip made all the difference for me.",
  sample_visitor: "Just what I was looking for, thank you.",
};

export function renderItemLinks(site: Site, post: Post): Html {
  const { links } = site;
  const tag = toSlug(post.topic);
  return html`<p class="text inline-links">
      ${renderShortLink(site, post.topic)}
      ${links.getHashtagUrl && html`<a class="link" href="${links.getHashtagUrl(tag)}">#${tag}</a>`}
      <a class="link" data-practice="outside-link" href="${links.outside}">example.com/guide</a>
      <a class="link" data-practice="platform-link" href="${links.otherPlatform}"
        >Also on ${new URL(links.otherPlatform).hostname}</a
      >
    </p>
    <div class="chips">
      ${renderFeedLink(site)}
      <a class="chip" data-practice="app-link" href="${links.app}"
        >${renderIcon("phone")} View in app</a
      >
    </div>`;
}

export function renderCommentForm(): Html {
  const entry = html`<div class="row comment">
    ${renderRowContent("You", html`<span data-text></span>`)}
  </div>`;
  return renderReplyForm("Add a comment", entry);
}

interface ItemOptions {
  post?: Post;
  media?: Content;
  replyControl?: Content;
  beforeComments?: Content;
  afterComments?: Content;
}

export function renderItem(context: RequestContext, options: ItemOptions = {}): Page {
  const { site } = context;
  const { post = findRoutePost(context) } = options;
  const shape = site.layout === "grid" || site.layout === "cards" ? "landscape" : "wide";
  const comments = Object.entries(COMMENTS).map(
    ([author, text]) => html`<div class="row comment">${renderRowContent(author, text)}</div>`,
  );
  const content = html`${options.media ?? html`<div class="media ${shape}">${renderPicture(post.seed)}</div>`}
    <h1>${post.title}</h1>
    ${renderAccountRow(site, post.author, `${post.age} ago`)}
    <p class="text">${post.body}</p>
    ${renderItemLinks(site, post)}${renderReactions(post)}${options.beforeComments}
    <section class="comments">
      <h2>Comments</h2>
      ${comments}${options.replyControl ?? renderCommentForm()}
    </section>
    ${options.afterComments}`;
  return { kind: "item", title: post.title, content };
}
