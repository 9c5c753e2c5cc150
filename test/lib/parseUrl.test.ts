import { URL as NodeUrl } from "node:url";

import * as fc from "fast-check";

import { getQueryValues, parseUrl } from "@/lib/urlPolicy/parseUrl";

const anyUrl = fc
  .string({
    unit: fc.constantFrom(..."//\\.?#@:&=+ \t\"'{Aa1é", "..", "%2e", "%2F", "%", "b.test", "q="),
    maxLength: 12,
  })
  .map((text) => `https://a.test${text}`)
  .filter((url) => NodeUrl.canParse(url) && !new NodeUrl(url).hostname.includes("xn--"));

test("a URL and its standard serialisation parse to the same host, path and query", () => {
  const readParts = (text) => {
    const url = parseUrl(text);
    return [url.host, url.path, getQueryValues(url, "q")];
  };
  fc.assert(
    fc.property(anyUrl, (url) => {
      expect(readParts(url)).toEqual(readParts(new NodeUrl(url).href));
    }),
    { numRuns: 1000 },
  );
});

test("the host is the one that a standard URL parser finds", () => {
  fc.assert(
    fc.property(anyUrl, (url) => {
      expect(parseUrl(url).host).toBe(new NodeUrl(url).hostname.replace(/\.$/, ""));
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ["http://127.0.0.1:8080/a", "127.0.0.1"],
  ["http://[::1]/a", "[::1]"],
  ["http://[::1]:8080/a", "[::1]"],
  ["https://a:b@c@site.test:1/@d:2/", "site.test"],
  ["https://site。test/", "site.test"],
])("the host of %s is %s", (url, expected) => {
  expect(parseUrl(url).host).toBe(expected);
});
