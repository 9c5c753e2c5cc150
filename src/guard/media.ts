import { addListeners, queryAll, stopEvent } from "./dom";
import { addRootVisitor, visitAllRoots } from "./roots";

declare global {
  interface HTMLMediaElement {
    /** Closes the iPhone's system player, which the Fullscreen API does not control. */
    webkitExitFullscreen?(): void;
  }
}

const PAUSE_MESSAGE = "errand:pause";
const RESUME_MESSAGE = "errand:resume";

/**
 * Keeps each media element and child frame paused while `isBlocked` holds for it. Call
 * `visitAllRoots` after a change that affects `isBlocked`.
 */
export const installMediaControl = (isBlocked: (element: Element) => boolean) => {
  // No query finds a detached element, such as `new Audio()`.
  const startedMedia = new Set<HTMLMediaElement>();
  const pausedFrames = new WeakSet<Element>();

  const enforceBlock = (target: EventTarget | null) => {
    if (target instanceof HTMLMediaElement && isBlocked(target)) {
      target.pause();
      target.webkitExitFullscreen?.();
    } else if (target instanceof HTMLIFrameElement) {
      if (isBlocked(target)) {
        pausedFrames.add(target);
        target.contentWindow?.postMessage(PAUSE_MESSAGE, "*");
      } else if (pausedFrames.delete(target)) {
        target.contentWindow?.postMessage(RESUME_MESSAGE, "*");
      }
    }
  };

  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    // Players already handle this error, which is how a browser refuses autoplay.
    if (isBlocked(this)) return Promise.reject(new DOMException("", "NotAllowedError"));
    startedMedia.add(this);
    return play.call(this);
  };

  const handleEvent = (event: Event) => enforceBlock(event.target);
  addRootVisitor((root) => {
    addListeners(["play", "timeupdate", "load"], handleEvent, root);
    for (const media of startedMedia) if (media.paused) startedMedia.delete(media);
    [...startedMedia, ...queryAll("video,audio,iframe", root)].forEach(enforceBlock);
  });
};

/** All that the guard does in a child frame. Each frame relays the order to its own children. */
export const installFrameMediaControl = () => {
  let isPaused = false;
  installMediaControl(() => isPaused);
  addListeners(["message"], (event: MessageEvent) => {
    if (event.source !== parent || ![PAUSE_MESSAGE, RESUME_MESSAGE].includes(event.data)) return;
    stopEvent(event);
    isPaused = event.data === PAUSE_MESSAGE;
    visitAllRoots();
  });
};
