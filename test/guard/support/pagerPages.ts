import { renderScript } from "./mockSite";

const VIDEO = `<video src="/media/60" muted></video>`;
const CSS = `
  #viewer { position: fixed; inset: 0; background: black }
  #track, .slide, .slide video { height: 100% }
  .slide { position: relative }
  .snap { overflow-y: auto; scroll-snap-type: y mandatory }
  .snap .slide { scroll-snap-align: start }
  .touch, .pointer { overflow: hidden; touch-action: none }
  #controls { position: absolute; inset: 0 0 auto }
  #comments { height: 200px; overflow-y: auto }
  #chat { height: 100vh; overflow-y: auto }`;
const ROWS = "<article>Message</article>".repeat(30);

/** Runs in the page. `slideIndex` is the slide that the site tried to show. */
function startPager(kind) {
  const { viewer, track } = window;
  window.slideIndex = 0;
  window.photoIndex = 0;
  window.advance = () => {
    window.slideIndex = 1;
    if (kind === "snap") viewer.scrollTop = innerHeight;
    else if (kind === "touch") track.style.transform = "translateY(-100%)";
    else for (const slide of track.children) slide.style.translate = "0 -100%";
  };
  let startPoint;
  const handleRelease = ({ clientX, clientY }) => {
    if (startPoint.clientY - clientY > 50) window.advance();
    if (startPoint.clientX - clientX > 50) window.photoIndex++;
  };
  if (kind === "touch") {
    viewer.addEventListener("touchstart", (event) => (startPoint = event.touches[0]));
    viewer.addEventListener("touchmove", (event) => handleRelease(event.touches[0]));
  } else if (kind === "pointer") {
    viewer.addEventListener("pointerdown", (event) => (startPoint = event));
    viewer.addEventListener("pointerup", handleRelease);
  } else {
    viewer.addEventListener("scroll", () => viewer.scrollTop > 50 && (window.slideIndex = 1));
  }
  viewer.addEventListener("wheel", window.advance);
  viewer.addEventListener("ended", window.advance, true);
  addEventListener("keydown", (event) => event.key === "ArrowDown" && window.advance());
}

/** A chat under a three-slide viewer. `kind` is "snap", or "touch" or "pointer" for a slider. */
export function createPagerPage(kind) {
  const controls = `<div id="controls"><div id="comments">${ROWS}</div>
    <textarea>a\nb</textarea><input type="range" value="0"></div>`;
  const slides = [controls, "", ""].map(
    (content, index) => `<div class="slide" id="slide${index}">${VIDEO}${content}</div>`,
  );
  return {
    css: CSS,
    body: `<div id="chat">${ROWS}</div>
      <div id="viewer" class="${kind}"><div id="track">${slides.join("")}</div></div>
      ${renderScript(`(${startPager})("${kind}")`)}`,
  };
}

export const TALL_POSTS_PAGE = {
  css: "article, video { height: 800px }",
  body: `<article>${VIDEO}</article>`.repeat(3),
};
