import { getBundle } from "../engine/assets";
import { Html, html } from "../engine/html";
import { getSignInUrl } from "../engine/session";
import type { Page, RequestContext, Site } from "../engine/types";
import { TEST_LOGIN } from "../testLogin";

const PRACTICE_MARK = html`<p class="practice-mark">
  <b>Practice site</b> · everything here is made up
</p>`;
const DEFAULT_HUE = 215;

function renderView(page: Page, site?: Site): Html {
  const className = page.isFullScreen ? "full-screen" : "view";
  const attributes = html`class="${className}" data-practice-page="${page.kind}"`;
  return site?.rootId
    ? html`<div id="${site.rootId}" ${attributes}>${page.content}</div>`
    : html`<main ${attributes} ${site?.viewAttributes}>${page.content}</main>`;
}

function renderAccountLink(context: RequestContext): Html {
  return context.isSignedIn
    ? html`<a class="account-name" data-practice="account-name" href="${context.site.links.account}"
        >${TEST_LOGIN.username}</a
      >`
    : html`<a
        class="button"
        data-practice="sign-in-link"
        data-full-load
        href="${getSignInUrl(context)}"
        >Log in</a
      >`;
}

/** Turns root-relative links into tap targets. Text cannot match, because its quotes are escaped. */
function replaceLinksWithActions({ markup }: Html): Html {
  return new Html(
    markup.replace(
      /\shref="\//g,
      (_, offset: number) => ` tabindex="0" data-action-id="${offset}" data-target="/`,
    ),
  );
}

function renderSiteBody(page: Page, context: RequestContext): Html {
  const { site } = context;
  const hasNavigation = page.kind !== "sign-in";
  const body = html`<header class="top-bar">
      ${PRACTICE_MARK}
      <div class="top-row">
        <span class="site-name">${site.name}</span>
        ${hasNavigation && renderAccountLink(context)}
      </div>
    </header>
    ${hasNavigation && !page.isFullScreen && site.renderHeaderExtras?.(context)}
    ${renderView(page, site)}
    ${hasNavigation && [site.renderTabBar(context), site.renderAppPrompts?.(context, page)]}`;
  return site.routing === "actions" ? replaceLinksWithActions(body) : body;
}

export function renderDocument(page: Page, nonce: string, context?: RequestContext): Html {
  const site = context?.site;
  // Plain strings, because Prettier would reformat the contents of these elements in a template.
  const styles = `<style nonce="${nonce}">:root{--hue:${site?.hue ?? DEFAULT_HUE}}${getBundle("styles/index.css")}</style>`;
  const script = `<script type="module" nonce="${nonce}">${getBundle("client/main.ts")}</script>`;
  return html`<!doctype html>
    <html lang="en" data-routing="${site?.routing ?? "full-load"}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${page.title} · Practice site</title>
        ${new Html(styles + script)}
      </head>
      <body>
        ${context ? renderSiteBody(page, context) : [PRACTICE_MARK, renderView(page)]}
      </body>
    </html>`;
}
