import { createMixedPosts, createSuggestedPosts } from "../engine/content";
import { type Content, type Html, html } from "../engine/html";
import type { ListLayout, Post, Site } from "../engine/types";
import { renderAvatar, renderIcon, renderPicture } from "./artwork";
import { renderAccountRow } from "./controls";

interface Card {
  site: Site;
  post: Post;
  /** The href and marker attributes of the card's main link. */
  link: Html;
  /** Appended to the card's description, in layouts that show one. */
  snippet?: Content;
}

export function renderReactions(post: Post): Html {
  return html`<p class="reactions">
    <span>${renderIcon("heart")} ${post.likeCount}</span><span>${renderIcon("chat")} 4</span
    ><span>${renderIcon("repeat")} ${post.seed % 40}</span>
  </p>`;
}

export function renderVideoCard({ post, link, snippet }: Card): Html {
  return html`<div class="video-card">
    <a ${link}>
      <span class="media wide"
        >${renderPicture(post.seed)}<strong>${post.topic}</strong
        ><time>${4 + (post.seed % 20)}:${10 + (post.seed % 49)}</time></span
      >
      <span class="row"
        >${renderAvatar(post.author)}<span class="lines"
          ><b>${post.title}</b
          ><small>${post.author} · ${post.likeCount}K views · ${post.age} ago</small></span
        ></span
      >
    </a>
    ${snippet && html`<p class="snippet">Short of time? ${snippet}</p>`}
  </div>`;
}

function renderGridTile({ post, link }: Card): Html {
  return html`<a class="media square" ${link}
    >${renderPicture(post.seed)}<span class="caption">${post.title}</span></a
  >`;
}

function renderPictureCard({ post, link }: Card): Html {
  return html`<a class="picture-card" ${link}
    ><span class="media portrait">${renderPicture(post.seed)}</span><b>${post.title}</b
    ><small>${post.author}</small></a
  >`;
}

function renderPhotoPost({ site, post, link }: Card): Html {
  return html`<article class="post">
    ${renderAccountRow(site, post.author, `${post.age} ago`)}
    <a class="media square" aria-label="${post.title}" ${link}>${renderPicture(post.seed)}</a>
    ${renderReactions(post)}
    <p class="text"><b>${post.author}</b> ${post.body}</p>
  </article>`;
}

function renderTextPost({ site, post, link, snippet }: Card): Html {
  return html`<article class="post">
    ${renderAccountRow(site, post.author, `${post.age} ago`)}
    <a class="text" ${link}>
      <h3>${post.title}</h3>
      <p>${post.body}</p>
      ${post.seed % 3 === 0 && html`<span class="media wide">${renderPicture(post.seed)}</span>`}
    </a>
    ${snippet && html`<p class="text">${snippet}</p>`} ${renderReactions(post)}
  </article>`;
}

function renderWebResult({ site, post, link, snippet }: Card): Html {
  return html`<article class="web-result">
    ${renderAccountRow(site, post.author, `Blog · ${post.age} ago`)}
    <a class="row" ${link}>
      <span class="lines"><b class="link">${post.title}</b>${post.body}</span>
      <span class="media square">${renderPicture(post.seed)}</span>
    </a>
    ${snippet && html`<p class="text">${snippet}</p>`}
  </article>`;
}

const CARD_RENDERERS: Record<ListLayout, (card: Card) => Html> = {
  videos: renderVideoCard,
  grid: renderGridTile,
  cards: renderPictureCard,
  photos: renderPhotoPost,
  posts: renderTextPost,
  web: renderWebResult,
};

export interface ListOptions {
  layout?: ListLayout;
  /** The `data-practice` value of each card's link. */
  marker?: "result" | "related" | "entry-point";
  /** Shown in the first card's description, or above a list whose cards have none. */
  snippet?: Content;
  /** Full-width blocks, one after each of the first rows. */
  inserts?: Content[];
}

export function renderList(site: Site, posts: Post[], options: ListOptions = {}): Html {
  const { layout = site.layout, marker = "result", snippet, inserts = [] } = options;
  const columnCount = { grid: 3, cards: 2, videos: 1, photos: 1, posts: 1, web: 1 }[layout];
  const cards = posts.map((post, index) => {
    const link = html`href="${site.links.getItemUrl(post)}" data-practice="${marker}"`;
    const card = CARD_RENDERERS[layout]({ site, post, link, snippet: index === 0 && snippet });
    const isRowEnd = (index + 1) % columnCount === 0;
    return [site.wrapCard?.(card) ?? card, isRowEnd && inserts[Math.floor(index / columnCount)]];
  });
  return html`${columnCount > 1 && snippet && html`<p class="text">Short of time? ${snippet}</p>`}
    <div class="list columns-${columnCount}" ${site.listAttributes}>${cards}</div>`;
}

export function renderRelatedList(site: Site, topic: string, heading = "More like this"): Html {
  return html`<h2>${heading}</h2>
    ${renderList(site, createSuggestedPosts(topic, 6), { marker: "related" })}`;
}

export function renderShortTile(post: Post, href: string, captionAttributes?: Content): Html {
  return html`<a class="media tall" data-practice="short" href="${href}">
    ${renderPicture(post.seed)} <span class="caption" ${captionAttributes}>${post.title}</span>
  </a>`;
}

export function renderShelf(heading: string, tiles: Content): Html {
  return html`<h2>${heading}</h2>
    <div class="shelf">${tiles}</div>`;
}

export function renderAccountShelf(getUrl: (name: string) => string): Html {
  const tiles = createMixedPosts(6).map(
    ({ author }) =>
      html`<a class="account-tile" href="${getUrl(author)}"
        >${renderAvatar(author)}<small>${author}</small></a
      >`,
  );
  return html`<div class="shelf">${tiles}</div>`;
}
