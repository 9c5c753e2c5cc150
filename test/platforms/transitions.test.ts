import { POLICIES } from "./policies";

const X_POST = "https://x.com/ann/status/18";
const X_COMPOSER = "https://x.com/compose/post";
const WATCH = "https://m.youtube.com/watch";

describe("single items", () => {
  test.each([
    ["instagram", "https://www.instagram.com/reel/Cx1/", "https://www.instagram.com/reels/Cx2/"],
    ["instagram", "https://www.instagram.com/reel/Cx1/", "https://www.instagram.com/reel/cX1/"],
    ["tiktok", "https://www.tiktok.com/@ann/video/1", "https://www.tiktok.com/@ann/video/2"],
    ["facebook", "https://m.facebook.com/reel/1", "https://m.facebook.com/reel/2"],
    ["xiaohongshu", "https://www.rednote.com/red_video/a1", "https://www.rednote.com/red_video/a2"],
    ["x", `${X_POST}/mediaViewer`, `${X_POST}/mediaViewer?currentTweet=19`],
    [
      "naver",
      "https://m.naver.com/shorts?seedMediaId=A",
      "https://m.naver.com/shorts?seedMediaId=A&mediaId=B",
    ],
    ["snapchat", "https://snapchat.com/spotlight/A", "https://snapchat.com/@ann/spotlight/B"],
  ])("%s: from %s, the other item %s is a feed", (platformId, currentUrl, url) => {
    expect(POLICIES[platformId].search(url, currentUrl)).toEqual({ kind: "feed" });
  });

  test.each([
    ["instagram", "https://www.instagram.com/reel/Cx1/", "https://www.instagram.com/reels/Cx1/"],
    [
      "instagram",
      "https://www.instagram.com/share/reel/BAb/",
      "https://www.instagram.com/reel/Cx1/",
    ],
    ["tiktok", "https://m.tiktok.com/v/1.html", "https://www.tiktok.com/@ann/video/1?_r=1"],
    ["tiktok", "https://vm.tiktok.com/ZM1/", "https://www.tiktok.com/@ann/video/1"],
    ["facebook", "https://m.facebook.com/share/r/1A/", "https://m.facebook.com/reel/2"],
    ["x", `${X_POST}/video/1`, `${X_POST}/mediaViewer?currentTweet=18`],
    [
      "naver",
      "https://clip.naver.com/contents?seedMediaId=A",
      "https://m.naver.com/shorts?mediaId=A",
    ],
    ["snapchat", "https://snapchat.com/spotlight/A", "https://snapchat.com/@ann/spotlight/A"],
  ])("%s: %s may redirect to %s", (platformId, currentUrl, url) => {
    expect(POLICIES[platformId].search(url, currentUrl).kind).toBe("single");
  });

  test("a single item may lead to its author", () => {
    const verdict = POLICIES.tiktok.search(
      "https://tiktok.com/@ann",
      "https://tiktok.com/@ann/video/1",
    );
    expect(verdict.kind).toBe("allow");
  });
});

describe("replies", () => {
  test.each([
    ["x", X_POST, X_COMPOSER],
    ["x", `${X_POST}/photo/1`, X_COMPOSER],
    ["x", `${X_POST}/mediaViewer`, X_COMPOSER],
    ["x", "https://x.com/i/web/status/18", X_COMPOSER],
    ["x", "https://x.com/intent/post?in_reply_to=18", X_COMPOSER],
    ["x", X_COMPOSER, X_COMPOSER],
    ["x", X_COMPOSER, `${X_COMPOSER}/media`],
    ["x", X_COMPOSER, "https://x.com/i/foundmedia/search"],
    ["x", "https://x.com/i/foundmedia/search", X_COMPOSER],
    ["threads", "https://www.threads.com/@ann/post/Cx1", "https://www.threads.com/intent/post"],
  ])("%s: from %s, %s is allowed during Search", (platformId, currentUrl, url) => {
    expect(POLICIES[platformId].search(url, currentUrl)).toEqual({
      kind: "allow",
      isSignIn: false,
    });
  });

  test.each([
    "https://x.com/ann",
    "https://x.com/search?q=a",
    "https://example.org/ann/status/18",
    "not a URL",
  ])("a composer opened from %s belongs to Post", (currentUrl) => {
    expect(POLICIES.x.search(X_COMPOSER, currentUrl)).toEqual({
      kind: "purpose",
      routeId: "post",
      url: X_COMPOSER,
    });
  });

  test("a single post does not unlock the inbox", () => {
    expect(POLICIES.x.search("https://x.com/i/chat", X_POST).kind).toBe("purpose");
  });
});

describe("YouTube mixes", () => {
  test("the next video of a mix is a feed that offers the video alone", () => {
    expect(
      POLICIES.youtube.search(`${WATCH}?v=B&list=RDA&index=2`, `${WATCH}?v=A&list=RDA`),
    ).toEqual({
      kind: "feed",
      singleItemUrl: `${WATCH}?v=B`,
    });
  });

  test.each([
    [
      "the first video of a mix",
      "https://m.youtube.com/results?search_query=a",
      `${WATCH}?v=A&list=RDA`,
    ],
    ["the same video of a mix", `${WATCH}?v=A&list=RDA`, `${WATCH}?v=A&list=RDA&index=1`],
    ["a video outside the mix", `${WATCH}?v=A&list=RDA`, `${WATCH}?v=B`],
    ["the next video of a finite playlist", `${WATCH}?v=A&list=PL1`, `${WATCH}?v=B&list=PL1`],
  ])("%s is allowed", (_, currentUrl, url) => {
    expect(POLICIES.youtube.search(url, currentUrl).kind).toBe("allow");
  });
});

describe("rewrites", () => {
  test("a Short offers the same id as a normal video", () => {
    expect(POLICIES.youtube.search("https://youtube.com/SHORTS/aB-3_/?si=1")).toEqual({
      kind: "feed",
      singleItemUrl: `${WATCH}?v=aB-3_`,
    });
  });

  test("a Short's id cannot add query parameters", () => {
    const verdict = POLICIES.youtube.search("https://youtube.com/shorts/A&list=RDA");
    expect(verdict.singleItemUrl).toBe(`${WATCH}?v=A%26list%3DRDA`);
  });

  test.each(["/shorts/", "/@ann/shorts", "/source/A/shorts"])("%s offers no video", (path) => {
    expect(POLICIES.youtube.search(`https://m.youtube.com${path}`)).toEqual({ kind: "feed" });
  });

  test.each(["/feed/", "/mwlite/feed", "/comm/feed/"])(
    "LinkedIn's %s with a highlighted post maps to its permalink",
    (path) => {
      const url = `https://www.linkedin.com${path}?highlightedUpdateUrn=urn%3Ali%3Aactivity%3A72&trk=1`;
      expect(POLICIES.linkedin.notifications(url)).toEqual({
        kind: "feed",
        rewriteUrl: "https://www.linkedin.com/feed/update/urn:li:activity:72/",
      });
    },
  );

  test.each(["", ".", "..", "%2E%2E"])("the highlighted post %j has no permalink", (urn) => {
    const url = `https://www.linkedin.com/feed/?highlightedUpdateUrn=${urn}`;
    expect(POLICIES.linkedin.notifications(url)).toEqual({ kind: "feed" });
  });
});
