import { addListeners, getPageUrl, getTime } from "./dom";
import { visitAllRoots } from "./roots";
import { takeSnapshot, type Snapshot } from "./snapshot";
import { buildRule, createSheet } from "./styleSheets";

// Content in the top layer ignores the root's opacity. `visibility` can be overridden by a
// descendant, and `display` loses the scroll position.
const VEIL_RULES = [":root", "dialog", "[popover]", ":fullscreen", "::view-transition"].map(
  (selector) => buildRule(selector, "opacity:0;transition:none"),
);
const CLICK_SNAPSHOT_TTL_MS = 3000;
/** The app remounts the web view after this long. */
const RECOVERY_TIMEOUT_MS = 3000;

const setVeilRules = createSheet(() => true);
let clickSnapshot: Snapshot | undefined;
let recoveryDeadline = 0;

/** Set while the document is veiled: the blocked URL, and the page as it was before. */
export let veil: { url: string; snapshot: Snapshot } | undefined;

export const applyVeil = () => {
  const snapshot = takeSnapshot();
  veil = { url: getPageUrl(), snapshot };
  // Some routers draw before they change the URL, so the page as last clicked is more reliable.
  if (clickSnapshot && snapshot.time - clickSnapshot.time < CLICK_SNAPSHOT_TTL_MS) {
    veil.snapshot = clickSnapshot;
  }
  setVeilRules(VEIL_RULES);
  visitAllRoots();
};

export const removeVeil = () => {
  veil = undefined;
  recoveryDeadline = 0;
  setVeilRules([]);
};

/** Records that the guard is returning from the veiled page to an allowed one. */
export const markRecovery = () => {
  recoveryDeadline = getTime() + RECOVERY_TIMEOUT_MS;
};

export const isRecovering = () => getTime() < recoveryDeadline;

export const installClickSnapshots = () =>
  addListeners(["click"], () => {
    clickSnapshot = takeSnapshot();
  });
