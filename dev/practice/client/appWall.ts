function blockLockedTouch(event: TouchEvent): void {
  if (document.body.classList.contains("scroll-is-blocked")) event.preventDefault();
}

export function activateAppWall(): void {
  const wall = document.querySelector<HTMLElement>("[data-app-wall]");
  if (!wall) return;
  const { appWall: storageKey = "", lockClasses = "" } = wall.dataset;

  const dismissWall = () => {
    sessionStorage.setItem(storageKey, "dismissed");
    wall.parentElement?.remove();
    document.body.className = "";
    document.removeEventListener("touchmove", blockLockedTouch);
  };

  if (sessionStorage.getItem(storageKey)) return dismissWall();
  document.body.className = lockClasses;
  document.addEventListener("touchmove", blockLockedTouch, { passive: false });
  for (const button of wall.querySelectorAll<HTMLElement>("[data-dismiss]"))
    button.onclick = dismissWall;
}
