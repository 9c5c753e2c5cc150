import { findRoutePost, INSTAGRAM_POST_URL, OUTSIDE_URL } from "../engine/content";
import { type Content, type Html, html } from "../engine/html";
import { redirectTo, redirectToParameter } from "../engine/routing";
import type { Page, RequestContext, RouteHandler, Site } from "../engine/types";
import { TEST_LOGIN } from "../testLogin";
import {
  renderChat,
  renderComposer,
  renderInbox,
  renderNotifications,
  renderProfileOrAccount,
} from "../views/accountPages";
import { renderAppWall } from "../views/appPrompts";
import { ENTRY_POINT, INBOX_LINK, renderChip, renderTab, renderTabs } from "../views/controls";
import { renderItem } from "../views/itemPage";
import { renderCommunity, renderFeed, renderResults, wrapPage } from "../views/listPages";
import { renderRelatedList } from "../views/lists";
import { handleSignIn } from "../views/signIn";

const APP_URL = "pinterest://pin/100000000000000000";
const DOMAIN_SUFFIXES =
  "com at ca ch cl co.kr co.uk com.au com.mx de dk es fr ie it jp nz ph pt ru se";

function renderModule(testId: string, content: Content): Html {
  return html`<div data-test-id="${testId}" ${ENTRY_POINT}>${content}</div>`;
}

function redirectHomeIfSignedOut(handler: RouteHandler): RouteHandler {
  return (context) => (context.isSignedIn ? handler(context) : { location: "/" });
}

function renderPin(context: RequestContext): Page {
  const pins = renderModule(
    "related-pins",
    renderRelatedList(context.site, findRoutePost(context).topic),
  );
  const afterComments = renderModule(
    "closeup-related-modules-container",
    renderModule("related-pins-grid", pins),
  );
  return renderItem(context, { afterComments });
}

function renderBoard(context: RequestContext): Page {
  return renderCommunity(context, {
    afterList: [
      renderModule(
        "more-ideas-tabs",
        html`<div class="chips">${renderChip("All ideas", "/ideas/")}</div>`,
      ),
      renderModule("more-ideas-feed", renderRelatedList(context.site, "pottery", "More ideas")),
    ],
  });
}

function renderAppPrompts({ isSignedIn }: RequestContext, { kind }: Page): Content {
  if (isSignedIn || kind !== "item") return undefined;
  const extras = html`<div class="corner" data-test-id="appUpsell-continue">
    <button class="chip" aria-label="Close" data-dismiss>✕</button>
  </div>`;
  return html`<div class="overlay" data-test-id="floating-app-upsell" ${ENTRY_POINT}>
    ${renderAppWall({ href: APP_URL, extras })}
  </div>`;
}

export const pinterest: Site = {
  name: "Pinterest",
  hue: 350,
  domains: ["pin.it", ...DOMAIN_SUFFIXES.split(" ").map((suffix) => `pinterest.${suffix}`)],
  routing: "history",
  csp: "script-nonce",
  layout: "cards",
  search: { action: "/search/pins/", parameter: "q" },
  signIn: { url: "/login/", returnParameter: "next", landingUrl: "/" },
  links: {
    feed: "/",
    account: "/me/",
    app: APP_URL,
    otherPlatform: INSTAGRAM_POST_URL,
    outside: `/offsite/?url=${encodeURIComponent(OUTSIDE_URL)}`,
    getItemUrl: (post) => `/pin/100000000${post.id}/`,
    getProfileUrl: (name) => `/${name}/`,
  },
  wrapCard: (card) => html`<div data-grid-item>${card}</div>`,
  renderTabBar: () =>
    renderTabs([
      renderTab("house-door", "Home", "/", ENTRY_POINT),
      renderTab("compass", "Explore", "/ideas/", ENTRY_POINT),
      renderTab("plus-lg", "Create", "/pin-creation-tool/"),
      renderTab("chat-dots", "Messages", "/messages/", INBOX_LINK),
      renderTab("bell", "Updates", "/notifications/"),
      renderTab("person", "Saved", "/me/"),
    ]),
  renderAppPrompts,
  routes: {
    "pin.it/:id": ({ params }) => ({
      location: `https://api.pinterest.com/url_shortener/${params.id}/redirect/`,
    }),
    "/url_shortener/:id/redirect": (context) => ({
      location: `https://www.pinterest.com${context.site.links.getItemUrl(findRoutePost(context))}sent/`,
    }),
    "/offsite": redirectToParameter("url"),
    "/login /signup": handleSignIn,
    "/search/*": (context) =>
      renderResults(context, { chips: renderChip("Today", "/today/", ENTRY_POINT) }),
    "/ /homefeed": (context) =>
      wrapPage(
        renderFeed(context),
        (content) =>
          html`<div id="homefeed" ${ENTRY_POINT}>${renderModule("homefeed-feed", content)}</div>`,
      ),
    "/ideas/* /today/* /videos /explore/*": renderFeed,
    "/pin/:id/*": renderPin,
    "/me": redirectHomeIfSignedOut(redirectTo(`/${TEST_LOGIN.username}/`)),
    "/messages /inbox": redirectHomeIfSignedOut(() => renderInbox((id) => `/messages/${id}/`)),
    "/messages/:id": redirectHomeIfSignedOut(renderChat),
    "/notifications /news_hub/:id": redirectHomeIfSignedOut(renderNotifications),
    "/pin-creation-tool": redirectHomeIfSignedOut(renderComposer),
    "/:name /:name/_saved /:name/_created": renderProfileOrAccount,
    "/:id/:name/*": renderBoard,
  },
};
