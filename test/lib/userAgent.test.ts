import { getUserAgent } from "@/lib/userAgent";
import { getPlatform, getRoute, PLATFORMS } from "@/platforms";

function getRouteUserAgent(platformId, routeId, os) {
  const platform = getPlatform(platformId);
  return getUserAgent(platform, getRoute(platform, routeId), os);
}

test("a desktop route gets desktop Safari on iOS", () => {
  expect(getRouteUserAgent("facebook", "messages", "ios")).toMatch(
    /Macintosh.+Version\/\S+ Safari/,
  );
});

test("a desktop route gets desktop Chrome on Android", () => {
  expect(getRouteUserAgent("facebook", "messages", "android")).toMatch(/X11.+Chrome\/\S+ Safari/);
});

test("X gets the complete mobile Safari user agent on iOS", () => {
  expect(getRouteUserAgent("x", "search", "ios")).toMatch(
    /iPhone.+Version\/\S+ Mobile\/\S+ Safari/,
  );
});

test.each([
  ["ios", ["x"]],
  ["android", []],
])("on %s, mobile routes change the user agent only for %j", (os, expected) => {
  const platforms = PLATFORMS.filter((platform) =>
    platform.routes.some((route) => route.layout === "mobile" && getUserAgent(platform, route, os)),
  );
  expect(platforms.map(({ id }) => id)).toEqual(expected);
});

test.each(["ios", "android"])("no YouTube route disguises the web view on %s", (os) => {
  const youtube = getPlatform("youtube");
  expect(youtube.routes.filter((route) => getUserAgent(youtube, route, os))).toEqual([]);
});
