import which from "which";

const CANDIDATES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "C:\\Program Files\\Chromium\\Application\\chrome.exe",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

/** Resolves nothing but loopback, so a request that escapes interception cannot leave the machine. */
export const LOOPBACK_ONLY_ARGS = [
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
  "--no-proxy-server",
  "--disable-quic",
];

const DISABLED_FEATURES = [
  // Each new context would spend a second of CPU time on an address bar that is never shown.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // This flag replaces Playwright's own, so it repeats the entries that affect navigation.
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "PaintHolding",
];

export const HEADLESS_ARGS = [`--disable-features=${DISABLED_FEATURES.join()}`];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  for (const candidate of configuredPath ? [configuredPath] : CANDIDATES) {
    const path = which.sync(candidate, { nothrow: true });
    if (path) return path;
  }
  throw new Error(
    configuredPath
      ? `CHROMIUM_PATH is "${configuredPath}", which is not an executable file.`
      : "Chromium was not found. Install Chromium or Google Chrome, or set CHROMIUM_PATH to its executable.",
  );
}
