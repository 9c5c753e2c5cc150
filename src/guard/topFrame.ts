import type { GuardCommand } from "@/types/guard";

import {
  installAutoplayDetection,
  isPlaybackHeld,
  resetAutoplay,
  takeAutoAdvanceSource,
} from "./autoplay";
import { sendMessage } from "./bridge";
import { addUserInputListener } from "./dom";
import { installHideRules, isInHiddenBlock } from "./hideRules";
import { installMediaControl } from "./media";
import { installNavigationGuard } from "./navigation";
import { installPagerLock, isInOtherSlide } from "./pagerLock";
import { checkLocation, refreshPage, undoAutoAdvance } from "./pageState";
import { restorePage } from "./restore";
import { visitAllRoots } from "./roots";
import { loadDocument } from "./sessionHistory";
import { installStyleSheets } from "./styleSheets";
import { installClickSnapshots, veil } from "./veil";

let isSuspended = false;

const reportFirstInteraction = () => {
  let isReported = false;
  addUserInputListener(() => {
    if (isReported) return;
    isReported = true;
    sendMessage({ type: "interaction" });
  });
};

const isMediaBlocked = (element: Element) =>
  isSuspended ||
  !!veil ||
  // A tap inside a frame could not release the hold.
  (isPlaybackHeld && element.matches("video")) ||
  isInOtherSlide(element) ||
  isInHiddenBlock(element);

/** A repeated injection calls this with no `command`. */
export const handleCommand = (command?: GuardCommand) => {
  if (!command) return refreshPage();
  checkLocation();
  switch (command.type) {
    case "suspend":
      isSuspended = true;
      visitAllRoots();
      if (document.fullscreenElement) void document.exitFullscreen();
      return sendMessage({ type: "suspended" });
    case "resume":
      isSuspended = false;
      return visitAllRoots();
    case "restore":
      return restorePage(command.url);
    case "open":
      resetAutoplay(command.url);
      return loadDocument(command.url, !!veil);
  }
};

/** Throws before any "ready" message if a layer cannot be installed, so the app keeps its cover. */
export const startTopFrameGuard = () => {
  installStyleSheets();
  reportFirstInteraction();
  installClickSnapshots();
  installAutoplayDetection();
  installHideRules();
  installPagerLock();
  installMediaControl(isMediaBlocked);
  installNavigationGuard();

  const endedUrl = takeAutoAdvanceSource();
  if (endedUrl) undoAutoAdvance(endedUrl);
  else checkLocation();
};
