import type { Platform, Route } from "@/types/platform";

// Each names the engine that the web view really has, so that sites serve code that it can run.
const DESKTOP_USER_AGENTS = {
  ios: "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0 Safari/605.1.15",
  android:
    "Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/156.0.0.0 Safari/537.36",
};

/** Returns undefined where the web view keeps its own user agent. */
export function getUserAgent(
  platform: Platform,
  route: Route,
  os: "ios" | "android",
): string | undefined {
  return route.layout === "desktop" ? DESKTOP_USER_AGENTS[os] : platform.mobileUserAgents?.[os];
}
