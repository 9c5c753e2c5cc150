import { type Content, type Html, html } from "../engine/html";
import type { Page, RequestContext } from "../engine/types";
import { renderIcon } from "./artwork";

function renderNotice(icon: string, title: string, detail: Content): Html {
  return html`<div class="notice">
    ${renderIcon(icon)}
    <h1>${title}</h1>
    <p class="muted">${detail}</p>
  </div>`;
}

export function renderOutsidePage({ hostname }: URL): Page {
  const content = renderNotice("globe2", hostname, "This page stands in for another website.");
  return { kind: "outside", title: hostname, content };
}

export function renderNotFound(): Page {
  const title = "Page not found";
  const content = renderNotice(
    "signpost-split",
    title,
    "The practice site has no page at this address.",
  );
  return { kind: "not-found", title, content, status: 404 };
}

export function renderAppLanding({ site }: RequestContext): Page {
  const title = "Continue in the app";
  const link = html`<a class="button" data-practice="app-link" href="${site.links.app}"
    >Open app</a
  >`;
  return { kind: "app-landing", title, content: renderNotice("phone", title, link) };
}
