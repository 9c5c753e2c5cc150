import { expect, test } from "@playwright/test";

import { handlePracticeRequest } from "../../dev/practice";
import { TEST_LOGIN } from "../../dev/practice/testLogin";
import { SITE_CASES } from "./practiceFixture";

const SIGNED_IN = { cookie: `practice_session=${TEST_LOGIN.username}` };
const PHONE = { "user-agent": "Mozilla/5.0 (iPhone) Mobile/15E148" };

interface LoadedPage {
  url: string;
  status: number;
  markup: string;
  kind?: string;
}

async function loadPage(url: string, headers = {}): Promise<LoadedPage> {
  const response = await handlePracticeRequest({ url, method: "GET", headers });
  const location = response.headers.find(({ name }) => name === "Location");
  if (location) return loadPage(location.value, headers);
  const markup = String(response.body).split("<body>")[1] ?? "";
  return {
    url,
    status: response.status,
    markup,
    kind: /data-practice-page="(.*?)"/.exec(markup)?.[1],
  };
}

function followLink({ markup, url }: LoadedPage, marker: string, headers = {}) {
  const tag = markup.match(/<[^>]+>/g)?.find((text) => text.includes(`data-practice="${marker}"`));
  const target = /(?:href|data-target)="(.*?)"/.exec(tag ?? "")?.[1];
  if (!target) throw new Error(`No link with marker "${marker}" at ${url}`);
  return loadPage(new URL(target.replaceAll("&#38;", "&"), url).href, headers);
}

for (const { name, searchUrl, shortKind } of SITE_CASES) {
  test.describe(name, () => {
    const loadResults = (query = "bread") => loadPage(searchUrl + encodeURIComponent(query));
    const loadItem = async () => followLink(await loadResults(), "result");

    test("escapes the query", async () => {
      const { markup } = await loadResults('"><marquee>$&');
      expect(markup).toContain("&#34;&#62;&#60;marquee&#62;$&#38;");
      expect(markup).not.toContain("<marquee>");
    });

    test("shows an item about the query", async () => {
      expect((await loadItem()).markup).toContain("bread_daily");
    });

    test("links from an item to the feed", async () => {
      expect((await followLink(await loadItem(), "feed-link")).kind).toBe("feed");
    });

    test("links from an item to an outside page", async () => {
      expect(await followLink(await loadItem(), "outside-link")).toMatchObject({
        kind: "outside",
        url: "https://example.com/guide",
      });
    });

    test("links from an item to another platform", async () => {
      const { kind, url } = await followLink(await loadItem(), "platform-link");
      expect(kind).toBe("item");
      expect(new URL(url).host).not.toBe(new URL(searchUrl).host);
    });

    test("opens the inbox only with a session", async () => {
      const results = await loadResults();
      expect((await followLink(results, "inbox-link")).kind).toBe(
        name === "pinterest" ? "feed" : "sign-in",
      );
      expect((await followLink(results, "inbox-link", SIGNED_IN)).kind).toBe(
        name === "youtube" ? "notifications" : "inbox",
      );
    });

    if (shortKind) {
      test("links from an item to a short video", async () => {
        expect((await followLink(await loadItem(), "short-link")).kind).toBe(shortKind);
      });
    }
  });
}

for (const [url, expectedKind, headers] of [
  ["https://www.instagram.com/?variant=following", "following"],
  ["https://m.youtube.com/feed/subscriptions", "following"],
  ["https://x.com/search?q=filter%3Afollows&f=live", "following"],
  ["https://www.reddit.com/user/me/saved/", "sign-in"],
  ["https://www.reddit.com/user/me/saved/", "saved", SIGNED_IN],
  ["https://www.reddit.com/user/me/", "account", SIGNED_IN],
  ["https://www.instagram.com/explore/search/", "search"],
  ["https://www.instagram.com/%E0%A4%A/", "profile"],
  ["https://www.tiktok.com/messages", "feed", PHONE],
  ["https://www.tiktok.com/search?q=bread", "app-landing", PHONE],
  ["https://youtu.be/aB3dE5fG7hI", "item"],
  ["https://pin.it/Ab3dEf9h", "item"],
  ["https://m.youtube.com.example.net/", "outside"],
] as const) {
  test(`${url} leads to a page of kind ${expectedKind}`, async () => {
    expect((await loadPage(url, headers)).kind).toBe(expectedKind);
  });
}

test("an unknown path gets status 404", async () => {
  expect(await loadPage("https://m.youtube.com/no/such/path")).toMatchObject({
    status: 404,
    kind: "not-found",
  });
});
