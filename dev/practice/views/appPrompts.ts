import { type Content, type Html, html } from "../engine/html";
import { renderIcon } from "./artwork";

export function renderAppBanner(href: string, attributes?: Content): Html {
  return html`<div class="banner">
    ${renderIcon("phone")}<span class="lines">See more in the app</span>
    <a class="button" href="${href}" ${attributes}>Open app</a>
  </div>`;
}

interface AppWallOptions {
  href: string;
  /** Space-separated classes that lock scrolling on `body` until the wall is dismissed. */
  lockClasses?: string;
  /** The sessionStorage key that records the dismissal. */
  storageKey?: string;
  confirmAttributes?: Content;
  dismissAttributes?: Content;
  extras?: Content;
}

/** Dismissing the wall removes its parent element, which carries the site's hide hook. */
export function renderAppWall(options: AppWallOptions): Html {
  return html`<div
    class="scrim"
    data-app-wall="${options.storageKey ?? "app_wall_dismissed"}"
    data-lock-classes="${options.lockClasses}"
  >
    <div class="sheet">
      ${renderIcon("phone")}
      <h2>This looks better in the app</h2>
      <a class="button" href="${options.href}" ${options.confirmAttributes}>Open app</a>
      <button class="chip" data-dismiss ${options.dismissAttributes}>Stay on the web</button>
      ${options.extras}
    </div>
  </div>`;
}
