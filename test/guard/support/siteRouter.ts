/**
 * Runs in the page as the mock site's own script. `router` says what redraws after a traversal:
 * "popstate", "navigation-api" or "none".
 */
export function startSiteRouter(router) {
  const main = document.querySelector("main");
  const renderCards = (label, attributes) => {
    const list = document.createElement("section");
    for (const name of attributes) list.setAttribute(name, "");
    for (let index = 0; index < 40; index++) {
      list.appendChild(document.createElement("article")).textContent = `${label} ${index}`;
    }
    main.replaceChildren(list);
  };
  const renderFeed = (...attributes) => {
    renderCards("Feed", ["data-watched", ...attributes]);
    scrollTo(0, 0);
  };
  const renderLocation = () =>
    location.pathname === "/feed" ? renderFeed() : renderCards(location.pathname, []);
  const markSettled = () => window.updateLog((log) => (log.isSettled = true));

  if (router === "popstate") addEventListener("popstate", renderLocation);
  if (router === "navigation-api") {
    window.navigation.addEventListener("navigate", (event) => {
      if (event.canIntercept) event.intercept({ handler: async () => renderLocation() });
    });
  }

  const shadowLink = document.querySelector("#feed-link").cloneNode(true);
  shadowLink.id = "";
  document.querySelector("#shadow-host").attachShadow({ mode: "open" }).append(shadowLink);
  document.querySelector("nav").addEventListener("click", (event) => {
    event.preventDefault();
    history.pushState(null, "", "/feed");
    renderFeed();
    markSettled();
  });

  window.site = { renderFeed, markSettled, savedPushState: history.pushState.bind(history) };
  renderLocation();
  if (location.pathname === "/feed") markSettled();
}
