/**
 * Runs in the page before any other script. It stands in for the bridge and counts the frames that
 * show a `[data-watched]` element. The log is in sessionStorage, so it outlives a document.
 */
export function installProbe({ runId, hasNavigationApi, hasBridge, hasCover }) {
  if (!hasNavigationApi) {
    delete window.navigation;
    delete window.NavigateEvent;
  }
  // The OS can give a later run the same port, and with it the same storage.
  if (window === top && sessionStorage.runId !== runId) {
    sessionStorage.clear();
    sessionStorage.runId = runId;
  }
  // Saved, so that a test which counts frame callbacks does not count those of the probe.
  const { requestAnimationFrame } = window;
  const readLog = () => JSON.parse(sessionStorage.log ?? '{"frameCount":0,"messages":[]}');
  const updateLog = (update) => {
    const log = readLog();
    update(log);
    sessionStorage.log = JSON.stringify(log);
  };

  // The app covers each new document until the guard reports ready.
  let isCovered = hasCover;
  const postMessage = (data) => {
    const message = JSON.parse(data);
    if (message.type === "ready") isCovered = false;
    updateLog((log) => log.messages.push(message));
  };
  if (hasBridge) window.ReactNativeWebView = { postMessage };

  const isOnScreen = (element) => {
    const { top, bottom } = element.getBoundingClientRect();
    const options = { opacityProperty: true, visibilityProperty: true };
    return element.checkVisibility(options) && bottom > 0 && top < innerHeight;
  };
  // A ResizeObserver that is re-armed in each frame fires after layout, just before paint.
  const frameObserver = new ResizeObserver(() => {
    const shadowRoots = [...document.querySelectorAll("search-box")].map((host) => host.shadowRoot);
    const isVisible = [document, ...shadowRoots.filter(Boolean)].some((root) =>
      [...root.querySelectorAll("[data-watched]")].some(isOnScreen),
    );
    if (isVisible && !isCovered) updateLog((log) => log.frameCount++);
  });
  const sampleFrame = () => {
    frameObserver.disconnect();
    if (document.documentElement) frameObserver.observe(document.documentElement);
    requestAnimationFrame(sampleFrame);
  };
  requestAnimationFrame(sampleFrame);

  const waitForFrames = async () => {
    for (let index = 0; index < 3; index++) await new Promise(requestAnimationFrame);
  };
  Object.assign(window, { readLog, updateLog, waitForFrames });
}
