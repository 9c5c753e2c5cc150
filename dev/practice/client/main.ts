import { activateAppWall } from "./appWall";
import { activateAutoplay } from "./autoplay";
import { handleSubmit } from "./forms";
import { activatePager, handlePagerKey } from "./pager";
import { startRouter } from "./router";
import { activateVideos } from "./video";

const ACCOUNT_STORAGE_KEY = "practice_account";

function storeAccountName(): void {
  const name = document.querySelector('[data-practice="account-name"]')?.textContent;
  if (name) localStorage.setItem(ACCOUNT_STORAGE_KEY, name);
}

function markCurrentTab(): void {
  for (const tab of document.querySelectorAll<HTMLAnchorElement>("a.tab")) {
    tab.ariaCurrent = tab.href === location.href ? "page" : null;
  }
}

function activateView(): void {
  storeAccountName();
  markCurrentTab();
  activateAppWall();
  activateAutoplay();
  activatePager();
  activateVideos();
}

/** Mounts and unmounts an overlay without any history event. */
function handleOverlayClick({ target }: MouseEvent): void {
  if (!(target instanceof Element)) return;
  const template = target.closest("[data-open-overlay]")?.querySelector("template");
  if (template) {
    document.body.append(document.importNode(template.content, true));
    activateView();
  }
  target.closest("[data-close-overlay]")?.closest(".overlay")?.remove();
}

document.addEventListener("click", handleOverlayClick);
document.addEventListener("submit", handleSubmit);
document.addEventListener("keydown", handlePagerKey);
startRouter(activateView);
activateView();
