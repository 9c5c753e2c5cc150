import { URL as NodeUrl } from "node:url";

import * as fc from "fast-check";

import { ROUTE_IDS } from "@/constants/routes";
import { isAllowedVerdict } from "@/lib/urlPolicy";
import { PLATFORMS } from "@/platforms";

import { MODEL_LABELLED_URLS } from "./modelLabelledUrls";
import { POLICIES } from "./policies";

const VERDICT_KINDS = ["allow", "single", "feed", "purpose", "external", "app"];
const HTTPS_ROWS = MODEL_LABELLED_URLS.filter(({ url }) => url.startsWith("https://"));

const anyPlatform = fc.constantFrom(...PLATFORMS);
const anyPurpose = fc.constantFrom(...ROUTE_IDS);
const anyText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(..."/?#%&=@:.\\"),
    fc.nat(0xffff).map((code) => String.fromCharCode(code)),
  ),
});

function splitUrl(url) {
  const [, host, path, query, fragment] = /^https:\/\/([^/?#]*)([^?#]*)\??([^#]*)#?(.*)/.exec(url);
  return { scheme: "https", host, path, query, fragment };
}

function joinUrl({ scheme, host, path, query, fragment }) {
  return `${scheme}://${host}${path}?${query}#${fragment}`;
}

function encodeLetters(path) {
  return path.replace(/%..|[a-z@]/gi, (text) =>
    text.length > 1 ? text : `%${text.charCodeAt(0).toString(16)}`,
  );
}

test("any string gets a verdict", () => {
  fc.assert(
    fc.property(
      anyPlatform,
      anyPurpose,
      anyText,
      anyText,
      (platform, purpose, text, currentText) => {
        for (const prefix of ["", "https://", platform.homeUrl, `${platform.homeUrl}shorts/`]) {
          const verdict = POLICIES[platform.id][purpose](prefix + text, prefix + currentText);
          expect(VERDICT_KINDS).toContain(verdict.kind);
        }
      },
    ),
    { numRuns: 300 },
  );
});

test.each([
  ["an upper-case host", ({ host }) => ({ host: host.toUpperCase() })],
  ["a trailing dot on the host", ({ host }) => ({ host: `${host}.` })],
  [
    "a full-width host",
    ({ host }) => ({
      host: host.replace(/./g, (text) => String.fromCharCode(text.charCodeAt(0) + 0xfee0)),
    }),
  ],
  ["a soft hyphen in the host", ({ host }) => ({ host: `${host}\xad` })],
  ["user information", ({ host }) => ({ host: `example.org:secret@${host}` })],
  ["a port", ({ host }) => ({ host: `${host}:8443` })],
  ["plain HTTP", () => ({ scheme: "http" })],
  ["a trailing slash", ({ path }) => ({ path: `${path}/` })],
  ["doubled slashes", ({ path }) => ({ path: path.replaceAll("/", "//") })],
  ["a dot segment", ({ path }) => ({ path: `/login/..${path}` })],
  ["an upper-case path", ({ path }) => ({ path: path.toUpperCase() })],
  ["a percent-encoded path", ({ path }) => ({ path: encodeLetters(path) })],
  [
    "tracking parameters",
    ({ query }) => ({ query: `utm_source=%2Ffeed&${query}&fbclid=1&igsh=2` }),
  ],
  ["a fragment", () => ({ fragment: "/explore?variant=following" })],
])("%s changes no verdict", (_, getChanges) => {
  const changedUrls = HTTPS_ROWS.filter(({ platformId, purpose, url, expected }) => {
    const parts = splitUrl(url);
    const policy = POLICIES[platformId][purpose === "*" ? "search" : purpose];
    return policy(joinUrl({ ...parts, ...getChanges(parts) })).kind !== expected;
  });
  expect(changedUrls).toEqual([]);
});

test.each([
  ["as a subdomain", (host, label) => `${host}.${label}.net`],
  ["as user information", (host, label) => `${host}@${label}.net`],
  ["after a backslash", (host, label) => `${label}.net\\@${host}`],
  ["in the path", (host, label) => `${label}.net/${host}`],
  ["with a longer top-level domain", (host, label) => host + label],
  ["with a longer name", (host, label) => host.replace(/[^.]+\.[^.]+$/, `${label}$&`)],
  ["with hyphens for dots", (host) => host.replaceAll(".", "-")],
  ["with a Cyrillic letter", (host) => host.replace(/.(?=\.[^.]+$)/, "\u0435")],
])("a look-alike that has a known host %s is never allowed", (_, createHost) => {
  fc.assert(
    fc.property(
      fc.constantFrom(...HTTPS_ROWS),
      anyPurpose,
      fc.stringMatching(/^[a-z]{3,8}$/),
      (row, purpose, label) => {
        const parts = splitUrl(row.url);
        const url = joinUrl({ ...parts, host: createHost(parts.host, label) });
        expect(isAllowedVerdict(POLICIES[row.platformId][purpose](url))).toBe(false);
      },
    ),
  );
});

describe("with a complete URL class, as in the guard", () => {
  const PhoneUrl = globalThis.URL;
  afterEach(() => {
    globalThis.URL = PhoneUrl;
  });

  test("every verdict equals the one from the phone's URL class", () => {
    const judgeRows = () =>
      MODEL_LABELLED_URLS.map(({ platformId, url }) => POLICIES[platformId].search(url));
    const expected = judgeRows();
    globalThis.URL = NodeUrl;
    expect(judgeRows()).toEqual(expected);
  });
});
