import { getPlatform, getRoute } from "@/platforms";

const platform = getPlatform("youtube");

/** Confirms the Purpose Sheet and focuses the session screen. Returns the `RouteAccess`. */
export function openSession(app, { routeId = "timed", durationMin = 10 } = {}) {
  app.webSession.setScreenFocused(false);
  const access = app.webSession.openSession({
    platform,
    route: getRoute(platform, routeId),
    durationMin,
    destination: {
      kind: "page",
      source: "route",
      url: "https://m.youtube.com/results?search_query=rye",
    },
  });
  app.webSession.setScreenFocused(true);
  return access;
}
