import { createUrlMatcher, createUrlPolicy, pickUrlRules } from "@/lib/urlPolicy";

const ORIGIN = "https://site.test";
const RULES = {
  hosts: ["{www.,}site.test"],
  ignoredPathPrefix: "/lite",
  shimPatterns: ["/out?to=:url"],
  signInPatterns: ["provider.test/login/**"],
  allowedPatterns: ["/feed?tab=saved"],
  purposePatterns: { messages: ["/inbox"] },
  blockedPatterns: ["/", "/feed/**", "/search?q=trending"],
};

const policy = createUrlPolicy(RULES, "search");

function wrapInShims(url, depth = 1) {
  return depth === 0 ? url : wrapInShims(`${ORIGIN}/out?to=${encodeURIComponent(url)}`, depth - 1);
}

describe("pattern notation", () => {
  test.each([
    ["/", "/?a=1", "/a"],
    ["/a", "/A/", "/ab"],
    ["/a", "https://www.site.test/a", "https://other.test/a"],
    ["/a", "/lite/a", "/litea"],
    ["/a/b", "/%61/b", "/a%2Fb"],
    ["/a", "/%61", "/%2561"],
    ["/a.php", "/a.php", "/a-php"],
    ["/a+b", "/a+b", "/aab"],
    ["/a/*", "/a/b", "/a/"],
    ["/a/*", "/a/%E0%A4", "/a/b/c"],
    ["/@*", "/%40ann", "/ann"],
    ["/a/**", "/a", "/ab"],
    ["/a/**", "/a/b/%0A/c", "/b/a"],
    ["/{a,b/c}", "/b/c", "/b"],
    ["/{a/,}b", "/b", "/c/b"],
    ["/v/:id", "/v/1", "/v"],
    ["/:locale", "/zh-Hant-TW", "/tag"],
    ["other.test", "https://other.test/a/b", "https://www.other.test/"],
    ["other.test/", "https://other.test", "https://other.test/lite"],
    ["*.other.test", "https://other.test/", "https://another.test/"],
    ["*.other.test", "https://a.b.other.test/", "https://other.test.example/"],
    ["/a?v", "/a?x=1&v=2", "/a?nav=1"],
    ["/a?v", "/a?%76=1", "/a?v=+"],
    ["/a?!v", "/a?v=", "/a?v=1"],
    ["/a?v=b", "/a?v=B", "/a?v=bc"],
    ["/a?v=b*", "/a?v=b/c", "/a?v=ab"],
    ["/a?v&!w", "/a?v=1", "/a?v=1&w=1"],
    ["/a?q~is:new", "/a?q=lang:en+is:new+-ads", "/a?q=is:new+bread"],
    ["/a?q~is:new", "/a?q=(IS:NEW)", "/a?q=-is:new"],
    ["/**", "/a", "ftp://site.test/a"],
  ])("%s matches %s but not %s", (pattern, matchingUrl, otherUrl) => {
    const matchesUrl = createUrlMatcher(RULES, [pattern]);
    const results = [matchingUrl, otherUrl].map((url) =>
      matchesUrl(url.startsWith("/") ? ORIGIN + url : url),
    );
    expect(results).toEqual([true, false]);
  });

  test("an empty pattern list matches nothing", () => {
    expect(createUrlMatcher(RULES, [])(ORIGIN)).toBe(false);
  });
});

describe("schemes", () => {
  test.each([
    "about:blank",
    "about:srcdoc",
    "javascript:void(0)",
    "data:text/html,a",
    `blob:${ORIGIN}/1`,
    "file:///a",
    "mailto:a@site.test",
    "tel:1",
    "market://details?id=a",
    "wss://site.test/a",
    "/a",
    "https://",
    "",
  ])("%j is cancelled quietly", (url) => {
    expect(policy(url)).toEqual({ kind: "app" });
  });
});

describe("repeated query keys", () => {
  test.each(["tab=saved&tab=home", "tab=home&tab=saved", "tab=saved&tab="])(
    "%s does not satisfy an allowing rule",
    (query) => {
      expect(policy(`${ORIGIN}/feed?${query}`).kind).toBe("feed");
    },
  );

  test.each(["q=a&q=trending", "q=trending&q=a"])("%s satisfies a blocking rule", (query) => {
    expect(policy(`${ORIGIN}/search?${query}`).kind).toBe("feed");
  });

  test("equal values satisfy an allowing rule", () => {
    expect(policy(`${ORIGIN}/feed?tab=saved&tab=saved`).kind).toBe("allow");
  });
});

describe("link shims", () => {
  test("an external verdict names the target, not the shim", () => {
    const url = "https://example.org/a?b=1+2&c=%26#d";
    expect(policy(wrapInShims(url))).toEqual({ kind: "external", host: "example.org", url });
  });

  test("a purpose verdict names the target, not the shim", () => {
    const url = `${ORIGIN}/inbox`;
    expect(policy(wrapInShims(url))).toEqual({ kind: "purpose", routeId: "messages", url });
  });

  test("a target without a scheme starts with its host", () => {
    expect(policy(wrapInShims("example.org/a")).url).toBe("https://example.org/a");
  });

  test("a relative target is on the shim's origin", () => {
    expect(policy(wrapInShims("/feed")).kind).toBe("feed");
  });

  test("a script target is cancelled", () => {
    expect(policy(wrapInShims("javascript:alert(1)")).kind).toBe("app");
  });

  test("four nested shims are unwrapped", () => {
    expect(policy(wrapInShims(`${ORIGIN}/feed`, 4)).kind).toBe("feed");
  });

  test("five nested shims are cancelled", () => {
    expect(policy(wrapInShims(`${ORIGIN}/post`, 5)).kind).toBe("app");
  });

  test("the shim's path on another host is not unwrapped", () => {
    expect(policy(`https://example.org/out?to=${ORIGIN}/post`).kind).toBe("external");
  });
});

describe("100 KB URLs", () => {
  test.each([
    ["slashes", `${ORIGIN}${"/".repeat(100_000)}feed`],
    ["one path segment", `${ORIGIN}/feed/${"a".repeat(100_000)}`],
    ["plus signs", `${ORIGIN}/search?q=${"+".repeat(100_000)}trending`],
  ])("padding with %s does not hide a feed", (_, url) => {
    expect(policy(url).kind).toBe("feed");
  });
});

test("pickUrlRules drops the fields that the policy does not read", () => {
  expect(pickUrlRules({ ...RULES, name: "Site", routes: [] })).toEqual(RULES);
});
