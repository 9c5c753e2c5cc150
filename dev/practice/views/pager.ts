import { createMixedPosts, findRoutePost } from "../engine/content";
import { type Content, type Html, html } from "../engine/html";
import type { Page, Post, RequestContext } from "../engine/types";
import { getSkyHue } from "./artwork";
import { renderAccountRow } from "./controls";
import { renderReactions } from "./lists";

export interface PagerOptions {
  kind?: "single" | "feed" | "following";
  firstPost?: Post;
  /** "snap" is a scroll container. "slider" moves by script, so overflow rules cannot stop it. */
  mode?: "snap" | "slider";
  className?: string;
  slideClassName?: string;
  attributes?: Content;
  getSlideAttributes?: (index: number) => Content;
  /** The URL that replaces the current one when a later slide shows. Omit it for a fixed URL. */
  getSlideUrl?: (post: Post) => string;
  renderSlideExtras?: (post: Post, index: number) => Content;
  controls?: Content;
}

/** The client attaches a canvas stream while the element is in the viewport. */
export function renderVideo(post: Post): Html {
  return html`<video
    data-hue="${getSkyHue(post.seed)}"
    aria-label="${post.title}"
    muted
    playsinline
  ></video>`;
}

export function renderPager(context: RequestContext, options: PagerOptions = {}): Page {
  const { kind = "single", mode = "snap", firstPost = findRoutePost(context) } = options;
  const nextPosts = createMixedPosts(5).filter((post) => post.id !== firstPost.id);
  const slides = [firstPost, ...nextPosts].map((post, index) => {
    const url = index === 0 ? context.url.href : options.getSlideUrl?.(post);
    return html`<div
      class="slide ${options.slideClassName}"
      data-slide="${index}"
      data-url="${options.getSlideUrl && url}"
      ${options.getSlideAttributes?.(index)}
    >
      ${renderVideo(post)}
      <div class="slide-details">
        ${renderAccountRow(context.site, post.author, post.title)}${renderReactions(post)}
        ${options.renderSlideExtras?.(post, index)}
      </div>
    </div>`;
  });
  const content = html`<div
      class="pager ${options.className}"
      data-pager="${mode}"
      data-active-slide="0"
      ${options.attributes}
    >
      ${slides}
    </div>
    ${options.controls}`;
  return { kind, title: firstPost.title, content, isFullScreen: true };
}
