import * as fc from "fast-check";

import {
  getWebOrigin,
  isFragmentNavigation,
  shouldReissue,
} from "../../device/webSurface/requestRules";

const normalizedUrl = fc
  .webUrl({
    authoritySettings: { withPort: true, withUserInfo: true },
    withQueryParameters: true,
    withFragments: true,
  })
  .map((url) => new URL(url));

test("getWebOrigin agrees with the URL parser", () => {
  fc.assert(fc.property(normalizedUrl, (url) => getWebOrigin(url.href) === url.origin));
});

test("shouldReissue is true for every GET link to another host", () => {
  fc.assert(
    fc.property(normalizedUrl, normalizedUrl, (url, documentUrl) => {
      fc.pre(url.hostname !== documentUrl.hostname);
      const request = { url: url.href, navigationType: "click", httpMethod: "GET" };
      return shouldReissue(request, documentUrl.href);
    }),
  );
});

test.each([
  ["click", "GET", "/post", "/post#reply", true],
  ["click", "GET", "/post#reply", "/post#reply", true],
  ["click", "GET", "/post#reply", "/post", false],
  ["click", "GET", "/post", "/post?page=2#reply", false],
  ["backforward", "GET", "/post#reply", "/post", true],
  ["reload", "GET", "/post#reply", "/post#reply", false],
  ["formsubmit", "POST", "/post", "/post#reply", false],
])(
  "isFragmentNavigation for a %s %s from %s to %s is %s",
  (navigationType, httpMethod, fromPath, toPath, expected) => {
    const request = { url: `https://forum.example${toPath}`, navigationType, httpMethod };
    expect(isFragmentNavigation(request, `https://forum.example${fromPath}`)).toBe(expected);
  },
);
