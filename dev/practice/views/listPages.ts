import { createMixedPosts, createPosts, hashText, toSlug } from "../engine/content";
import { type Content, html } from "../engine/html";
import { getQuery } from "../engine/routing";
import type { Page, RequestContext } from "../engine/types";
import { renderAvatar } from "./artwork";
import { renderFeedLink, renderSearchForm, renderShortLink } from "./controls";
import { type ListOptions, renderList } from "./lists";

export function wrapPage(page: Page, wrapContent: (content: Content) => Content): Page {
  return { ...page, content: wrapContent(page.content) };
}

export function renderEmptySearch({ site }: RequestContext, suggestions?: Content): Page {
  const content = html`${renderSearchForm(site)}
    <p class="text muted">Search for a topic or an account.</p>
    ${suggestions}`;
  return { kind: "search", title: "Search", content };
}

interface ResultsOptions extends ListOptions {
  query?: string;
  chips?: Content;
}

export function renderResults(context: RequestContext, options: ResultsOptions = {}): Page {
  const { site } = context;
  const { query = getQuery(context), chips } = options;
  if (!query.trim()) return renderEmptySearch(context);
  const content = html`${renderSearchForm(site, query)}
    <div class="chips">
      <span class="chip selected">Top results</span>${renderFeedLink(site)}${chips}
    </div>
    <h1 class="summary">Results for <b data-practice="query">${query}</b></h1>
    ${renderList(site, createPosts(query), { ...options, snippet: renderShortLink(site, query) })}`;
  return { kind: "results", title: query, content };
}

const STREAM_TITLES = { feed: "For you", following: "Following", saved: "Saved" };

function createStreamRenderer(kind: keyof typeof STREAM_TITLES) {
  return ({ site }: RequestContext, options: ListOptions & { title?: string } = {}): Page => {
    const { title = STREAM_TITLES[kind] } = options;
    return {
      kind,
      title,
      content: html`<h1>${title}</h1>
        ${renderList(site, createMixedPosts(), options)}`,
    };
  };
}

export const renderFeed = createStreamRenderer("feed");
export const renderFollowing = createStreamRenderer("following");
export const renderSaved = createStreamRenderer("saved");

interface CollectionOptions {
  name?: string;
  title?: string;
  beforeList?: Content;
  afterList?: Content;
}

function createCollectionRenderer(kind: "profile" | "community" | "hashtag", countLabel: string) {
  return ({ site, params }: RequestContext, options: CollectionOptions = {}): Page => {
    const { name = params.name ?? "sample_account" } = options;
    const { title = kind === "hashtag" ? `#${name}` : name } = options;
    const topic = kind === "hashtag" ? name : toSlug(name);
    const posts = createPosts(topic).map((post) =>
      kind === "profile" ? { ...post, author: name } : post,
    );
    const content = html`<div class="row profile">
        ${renderAvatar(name)}
        <div class="lines">
          <h1>${title}</h1>
          <small>${2 + (hashText(name) % 90)}K ${countLabel}</small>A sample page about ${topic}.
        </div>
      </div>
      ${options.beforeList}${renderList(site, posts)}${options.afterList}`;
    return { kind, title, content };
  };
}

export const renderProfile = createCollectionRenderer("profile", "followers");
export const renderCommunity = createCollectionRenderer("community", "members");
export const renderHashtag = createCollectionRenderer("hashtag", "posts");
