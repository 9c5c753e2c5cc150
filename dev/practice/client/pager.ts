import { replaceViewUrl } from "./views";

const SWIPE_THRESHOLD_PX = 40;
const WHEEL_THROTTLE_MS = 400;
const URL_REWRITE_DELAY_MS = 2000;
const KEY_STEPS: Record<string, number> = { ArrowDown: 1, PageDown: 1, ArrowUp: -1, PageUp: -1 };

const activatedPagers = new WeakSet<HTMLElement>();

function findPager(): HTMLElement | null {
  return document.querySelector("[data-pager]");
}

function findSlide(pager: HTMLElement, index: number): HTMLElement | null {
  return pager.querySelector(`[data-slide="${index}"]`);
}

function setActiveSlide(pager: HTMLElement, index: number): void {
  const slide = findSlide(pager, index);
  if (!slide || pager.dataset.activeSlide === String(index)) return;
  pager.dataset.activeSlide = String(index);
  const activeMarker = pager.querySelector("[data-active-marker]");
  if (activeMarker) slide.append(activeMarker);
  if (slide.dataset.url) replaceViewUrl(slide.dataset.url);
}

function stepPager(pager: HTMLElement, step: number): void {
  const index = Number(pager.dataset.activeSlide) + step;
  if (!findSlide(pager, index)) return;
  if (pager.dataset.pager === "snap") {
    pager.scrollTo({ top: index * pager.clientHeight, behavior: "smooth" });
  } else {
    pager.style.setProperty("--slide-index", String(index));
    setActiveSlide(pager, index);
  }
}

function addSliderGestures(pager: HTMLElement): void {
  let touchStartY = 0;
  let lastWheelTime = -Infinity;
  pager.addEventListener("touchstart", (event) => {
    touchStartY = event.touches[0]?.clientY ?? 0;
    pager.addEventListener("touchmove", handleTouchMove);
  });
  function handleTouchMove(event: TouchEvent): void {
    const distance = touchStartY - (event.touches[0]?.clientY ?? touchStartY);
    if (Math.abs(distance) < SWIPE_THRESHOLD_PX) return;
    pager.removeEventListener("touchmove", handleTouchMove);
    stepPager(pager, Math.sign(distance));
  }
  pager.addEventListener("wheel", (event) => {
    if (event.timeStamp - lastWheelTime < WHEEL_THROTTLE_MS) return;
    lastWheelTime = event.timeStamp;
    stepPager(pager, Math.sign(event.deltaY));
  });
}

export function handlePagerKey(event: KeyboardEvent): void {
  const pager = findPager();
  const step = KEY_STEPS[event.key];
  if (!pager || !step || event.target instanceof HTMLInputElement) return;
  event.preventDefault();
  stepPager(pager, step);
}

export function activatePager(): void {
  const pager = findPager();
  if (!pager || activatedPagers.has(pager)) return;
  activatedPagers.add(pager);
  if (pager.dataset.pager === "slider") addSliderGestures(pager);
  else
    pager.addEventListener("scroll", () =>
      setActiveSlide(pager, Math.round(pager.scrollTop / pager.clientHeight)),
    );
  pager.addEventListener("ended", () => stepPager(pager, 1), { capture: true });
  for (const button of document.querySelectorAll("[data-next-slide]")) {
    button.addEventListener("click", () => stepPager(pager, 1));
  }
  const { rewriteUrl } = pager.dataset;
  if (rewriteUrl)
    setTimeout(() => pager.isConnected && replaceViewUrl(rewriteUrl), URL_REWRITE_DELAY_MS);
}
