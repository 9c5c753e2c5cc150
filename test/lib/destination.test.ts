import * as fc from "fast-check";

import { resolveDestination } from "@/lib/destination";
import { createUrlPolicy, isAllowedVerdict } from "@/lib/urlPolicy";
import { getPlatform, PLATFORMS } from "@/platforms";

function resolveInput(platformId, input, options = {}) {
  return resolveDestination({
    platform: getPlatform(platformId),
    routeId: "search",
    input,
    platforms: PLATFORMS,
    ...options,
  });
}

/** Reads the query as the site would: the only query value, or else the last path segment. */
function readQuery(url) {
  const { searchParams, pathname } = new URL(url);
  return [...searchParams.values()][0] ?? decodeURIComponent(pathname.split("/").at(-1));
}

describe("blank input", () => {
  test.each(["", " \n\t", "\u3000", "\u200b\ufeff", "\u200d", "\u3164", "\ud83d", "\ufe0f"])(
    "%j needs a query on YouTube",
    (input) => {
      expect(resolveInput("youtube", input)).toEqual({ kind: "input-required" });
    },
  );

  test.each([
    ["instagram", "search", "https://www.instagram.com/explore/search/"],
    ["instagram", "timed", "https://www.instagram.com/?variant=following"],
    ["reddit", "messages", "https://www.reddit.com/chat/"],
  ])("opens the start page of %s %s", (platformId, routeId, url) => {
    expect(resolveInput(platformId, "", { routeId })).toEqual({
      kind: "page",
      url,
      source: "route",
      label: "",
    });
  });

  test.each(["snapchat", "xiaohongshu"])("Timed browsing on %s needs a topic", (platformId) => {
    expect(resolveInput(platformId, "", { routeId: "timed" })).toEqual({ kind: "input-required" });
  });
});

describe("queries", () => {
  test.each([
    "salt & pepper",
    "C# vs C++",
    "#1",
    "#bread #rye",
    `"rye" isn't “wheat”`,
    "100% $& $1 {query}",
    "a/b?c=d",
    "../../spotlight",
    "%2e%2e",
    "...",
    "👩‍👩‍👧 ❤️ 1️⃣",
    "김치 찌개 ㅋㅋ",
    "面包，好吃？",
    "می‌خواهم",
    "x²",
    "node.js",
    "node.js/express",
    "amazon.com",
    "amazon.com returns",
    "x.com outage",
    "is x.com down?",
    "x.com / twitter",
    "ann@x.com",
    "site:reddit.com",
    "site:reddit.com/r/bread rye",
    "https",
    "https://",
    "what is file:// for",
    "@",
    "@ann bread",
    "@ann/../explore",
    "@..",
    "r/",
  ])("%s arrives intact on every platform", (query) => {
    for (const { id } of PLATFORMS) {
      const destination = resolveInput(id, query);
      expect(destination).toMatchObject({ kind: "page", source: "query", label: query });
      expect(readQuery(destination.url)).toBe(query);
    }
  });

  test.each([".", ".."])("%s stays a path segment on Snapchat", (query) => {
    expect(new URL(resolveInput("snapchat", query).url).pathname).toBe(`/explore/${query}%20`);
  });

  test.each([
    ["stray whitespace", "  rye \n\t bread\u3000", "rye bread"],
    ["invisible characters", "\ufeff\u202arye\u200b bre\xadad\0\u202c", "rye bread"],
    ["lone surrogates", "rye\ud83d bread\udc00", "rye bread"],
    ["decomposed Hangul", "빵".normalize("NFD"), "빵"],
  ])("a query with %s is cleaned", (_, input, expected) => {
    expect(readQuery(resolveInput("youtube", input).url)).toBe(expected);
  });

  test.each(["filter:follows", " FILTER:follows -filter:replies"])(
    "X's %j is a feed during Search",
    (input) => {
      expect(resolveInput("x", input)).toEqual({ kind: "blocked", verdict: { kind: "feed" } });
    },
  );

  test("X's filter:follows opens during Timed browsing", () => {
    expect(resolveInput("x", "filter:follows", { routeId: "timed" }).kind).toBe("page");
  });

  test("a query opens on the profile's domain", () => {
    expect(resolveInput("xiaohongshu", "tea", { profileDomain: "rednote.com" }).url).toBe(
      "https://www.rednote.com/search_result?keyword=tea",
    );
  });
});

describe("shortcuts", () => {
  test.each([
    ["instagram", "@ann.b_", "account", "@ann.b_", "https://www.instagram.com/ann.b_/"],
    ["instagram", "＠ａｎｎ", "account", "@ann", "https://www.instagram.com/ann/"],
    ["instagram", "@ann. ", "account", "@ann", "https://www.instagram.com/ann/"],
    ["instagram", " @ ann ", "account", "@ann", "https://www.instagram.com/ann/"],
    ["instagram", "@x.com", "account", "@x.com", "https://www.instagram.com/x.com/"],
    ["youtube", "@빵", "account", "@빵", "https://m.youtube.com/@%EB%B9%B5"],
    ["reddit", "@ann", "account", "@ann", "https://www.reddit.com/user/ann/"],
    ["reddit", "u/ann", "account", "u/ann", "https://www.reddit.com/user/ann/"],
    ["reddit", "R/Bread", "community", "r/Bread", "https://www.reddit.com/r/Bread/"],
    ["reddit", "/r/bread/", "community", "r/bread", "https://www.reddit.com/r/bread/"],
    ["linkedin", "@ann-b", "account", "@ann-b", "https://www.linkedin.com/in/ann-b"],
    ["tiktok", "#bread", "query", "#bread", "https://www.tiktok.com/tag/bread"],
    ["x", "＃빵", "query", "#빵", "https://x.com/hashtag/%EB%B9%B5"],
    ["reddit", "#bread", "query", "#bread", "https://www.reddit.com/search/?q=%23bread"],
    ["x", "r/bread", "query", "r/bread", "https://x.com/search?q=r%2Fbread"],
  ])("on %s, %j has the source %s", (platformId, input, source, label, url) => {
    expect(resolveInput(platformId, input)).toEqual({ kind: "page", url, source, label });
  });

  test.each(PLATFORMS)("@name is an account on $name", ({ id }) => {
    expect(resolveInput(id, "@ann")).toMatchObject({ kind: "page", source: "account" });
  });

  test.each([
    ["reddit", "r/popular", "feed"],
    ["instagram", "@explore", "feed"],
    ["x", "@notifications", "purpose"],
    ["reddit", "u/me", "purpose"],
  ])("on %s, %s is blocked as %s", (platformId, input, kind) => {
    expect(resolveInput(platformId, input)).toMatchObject({ kind: "blocked", verdict: { kind } });
  });
});

describe("length limit", () => {
  test("2,000 characters are accepted", () => {
    expect(resolveInput("youtube", "a".repeat(2000)).kind).toBe("page");
  });

  test("2,001 characters are refused", () => {
    expect(resolveInput("youtube", "a".repeat(2001))).toEqual({
      kind: "too-long",
      maxLength: 2000,
    });
  });
});

test("no input opens a page that the policy blocks", () => {
  const anyFragment = fc.oneof(
    fc.constantFrom(
      "https://",
      "x.com",
      "reddit.com",
      "/",
      "@",
      "#",
      "r/",
      "..",
      "home",
      "all",
      " ",
      "%",
    ),
    fc.nat(0xffff).map((code) => String.fromCharCode(code)),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...PLATFORMS),
      fc.string({ unit: anyFragment }),
      (platform, input) => {
        const destination = resolveInput(platform.id, input);
        fc.pre(destination.kind === "page");
        expect(isAllowedVerdict(createUrlPolicy(platform, "search")(destination.url))).toBe(true);
      },
    ),
    { numRuns: 300 },
  );
});
