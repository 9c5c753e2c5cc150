import { createPost } from "../engine/content";
import { type Content, Html, html } from "../engine/html";
import type { Site } from "../engine/types";
import { renderAvatar, renderIcon } from "./artwork";

export const ENTRY_POINT = html`data-practice="entry-point"`;
export const INBOX_LINK = html`data-practice="inbox-link"`;

export function renderTab(icon: string, label: string, href: string, attributes?: Content): Html {
  return html`<a class="tab" href="${href}" ${attributes}
    >${renderIcon(icon)}<span>${label}</span></a
  >`;
}

export function renderTabs(tabs: Content[]): Html {
  return html`<nav class="tab-bar">${tabs}</nav>`;
}

export function renderChip(label: string, href: string, attributes?: Content): Html {
  return html`<a class="chip" href="${href}" ${attributes}>${label}</a>`;
}

/** A button, so that no href-based hide rule matches it. */
export function renderFeedLink(site: Site): Html {
  return html`<button class="chip" data-practice="feed-link" data-target="${site.links.feed}">
    ${renderIcon("stars")} For you
  </button>`;
}

export function renderShortLink({ links }: Site, topic: string): Content {
  const href = links.getShortUrl?.(createPost(topic, 39));
  return (
    href &&
    html`<a class="link" data-practice="short-link" href="${href}">Watch the 30-second version</a>`
  );
}

export function renderSearchForm({ search }: Site, query = ""): Html {
  return html`<form class="search" role="search" action="${search.action}">
    ${renderIcon("search")}
    <input
      type="search"
      name="${search.parameter}"
      value="${query}"
      placeholder="Search"
      aria-label="Search"
    />
  </form>`;
}

/** The contents of a `.row`: an avatar beside two lines of text. */
export function renderRowContent(name: string, detail: Content): Html {
  return html`${renderAvatar(name)}<span class="lines"
      ><b>${name}</b><small>${detail}</small></span
    >`;
}

export function renderAccountRow(site: Site, name: string, detail: Content): Html {
  return html`<a class="row" href="${site.links.getProfileUrl(name)}"
    >${renderRowContent(name, detail)}</a
  >`;
}

/** On submit, the client inserts a copy of `entry` with the text in its `[data-text]` element. */
export function renderReplyForm(label: string, entry: Html): Html {
  return html`<form class="reply" data-local-form>
    <template>${entry}</template>
    <input
      name="text"
      data-practice="reply"
      placeholder="${label}"
      aria-label="${label}"
      autocomplete="off"
      required
    />
    <button class="button">Send</button>
  </form>`;
}

/** Wraps `content` in a full-width custom element, by default marked as an entry point. */
export function renderBlock(tagName: string, content: Content, attributes = ENTRY_POINT): Html {
  const { markup } = html`${content}`;
  return new Html(`<${tagName} class="block" ${attributes.markup}>${markup}</${tagName}>`);
}
