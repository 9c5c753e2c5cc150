import { navigateTo } from "./router";

/** Opens the next video when the current one ends, unless the toggle is off. */
export function activateAutoplay(): void {
  const toggle = document.querySelector<HTMLElement>("[data-autoplay-url]");
  const video = document.querySelector("video");
  const nextUrl = toggle?.dataset.autoplayUrl;
  if (!video || !nextUrl) return;
  toggle.onclick = () => {
    toggle.ariaPressed = String(toggle.ariaPressed !== "true");
  };
  video.onended = () => {
    if (toggle.ariaPressed === "true") void navigateTo(nextUrl);
  };
}
