import { resolveDestination } from "@/lib/destination";
import { getPlatform, PLATFORMS } from "@/platforms";

const VIDEO = "https://youtu.be/aB3dE5fG7hI";

function resolveLink(platformId, input) {
  return resolveDestination({
    platform: getPlatform(platformId),
    routeId: "search",
    input,
    platforms: PLATFORMS,
  });
}

test.each([
  VIDEO,
  `  ${VIDEO}\n`,
  "youtu.be/aB3dE5fG7hI",
  "Youtu.be/aB3dE5fG7hI",
  "http://youtu.be/aB3dE5fG7hI",
  "HTTPS://YOUTU.BE/aB3dE5fG7hI",
  "https:// youtu.be /aB3dE5fG7hI",
  "https://youtu.be/ aB3dE5fG7hI",
  "https://youtu. be/aB3dE5fG7hI",
  "https://ann:secret@youtu.be/aB3dE5fG7hI",
  "ｈｔｔｐｓ：／／ｙｏｕｔｕ．ｂｅ／aB3dE5fG7hI",
  "\u200ehttps://you\u200btu.be/aB3dE5\u200dfG7hI\u2069",
  `Look at this: ${VIDEO}.`,
  `Look:${VIDEO}`,
  `look${VIDEO}`,
  `[${VIDEO}](${VIDEO})`,
  "Have you seen youtu.be/aB3dE5fG7hI?!",
  `(see ${VIDEO}), thanks`,
  `[video](${VIDEO})`,
  `<${VIDEO}>`,
  `“${VIDEO}”`,
  `'${VIDEO}'`,
  `${VIDEO}…`,
  `${VIDEO}😂`,
  `看这个${VIDEO}，很好`,
  `「${VIDEO}」を見て。`,
  `${VIDEO}를 보세요`,
  `https://example.org/a and https://x.com/ann and ${VIDEO}`,
])("%j opens the video", (input) => {
  expect(resolveLink("youtube", input)).toEqual({
    kind: "page",
    url: VIDEO,
    source: "link",
    label: "youtu.be/aB3dE5fG7hI",
  });
});

test("Xiaohongshu's share text opens its short link", () => {
  const input =
    "48 小王发布了一篇小红书笔记，快来看吧！ 😆 Ab3dEf9h 😆 http://xhslink.com/a/Ab3，复制本条信息，打开【小红书】App查看精彩内容！";
  expect(resolveLink("xiaohongshu", input).url).toBe("https://xhslink.com/a/Ab3");
});

test.each(["look at her", "wow", "2026"])(
  "the words %j after a profile link are not part of it",
  (words) => {
    const url = "https://www.instagram.com/ann/";
    expect(resolveLink("instagram", `${url} ${words}`).url).toBe(url);
  },
);

test.each([
  ["xiaohongshu", "https://www.xiaohongshu.com/explore/65aa?xsec_token=AB-c_1+=&xsec_source=pc"],
  ["youtube", "https://youtu.be/aB3dE5fG7h-"],
  ["youtube", "https://m.youtube.com/watch?v=aB3dE5fG7h_&t=42s#comments"],
  ["reddit", "https://www.reddit.com/r/bread/wiki/rye_(grain)"],
  ["reddit", "https://www.reddit.com/login/?dest=https://www.reddit.com/r/bread"],
  ["instagram", "https://www.instagram.com/reel/Cx1/?igsh=MWZha2U="],
])("on %s, %s opens unchanged", (platformId, url) => {
  expect(resolveLink(platformId, url)).toMatchObject({ kind: "page", url });
});

test.each(["빵집", "baking빵집"])("the name %s in a link is kept", (name) => {
  expect(resolveLink("youtube", `youtube.com/@${name}`).url).toBe(
    `https://youtube.com/@${encodeURIComponent(name)}`,
  );
});

test("the label omits the scheme, www and the query", () => {
  expect(resolveLink("instagram", "https://www.instagram.com/p/Cx1/?igsh=1").label).toBe(
    "instagram.com/p/Cx1",
  );
});

test("a feed link that names one post opens its permalink", () => {
  expect(
    resolveLink("linkedin", "linkedin.com/feed/?highlightedUpdateUrn=urn%3Ali%3Aactivity%3A72"),
  ).toMatchObject({
    kind: "page",
    url: "https://www.linkedin.com/feed/update/urn:li:activity:72/",
  });
});

test.each([
  [
    "youtube.com/shorts/aB3?si=1",
    { kind: "feed", singleItemUrl: "https://m.youtube.com/watch?v=aB3" },
  ],
  ["youtube.com", { kind: "feed" }],
  [
    "youtube.com/feed/you",
    { kind: "purpose", routeId: "profile", url: "https://youtube.com/feed/you" },
  ],
  [
    "https://example.org/a",
    { kind: "external", host: "example.org", url: "https://example.org/a" },
  ],
  [
    "www.example.org",
    { kind: "external", host: "www.example.org", url: "https://www.example.org/" },
  ],
  [
    "https://youtube.com@example.org/",
    { kind: "external", host: "example.org", url: "https://example.org/" },
  ],
  ["vnd.youtube://aB3", { kind: "app" }],
  ["https://apps.apple.com/app/id544007664", { kind: "app" }],
])("%s is blocked with its verdict", (input, verdict) => {
  expect(resolveLink("youtube", input)).toMatchObject({ kind: "blocked", verdict });
});

test.each([
  "x.com/ann/status/18",
  "See http://x.com/ann/status/18!",
  "https://www.youtube.com/redirect?q=https%3A%2F%2Fx.com%2Fann%2Fstatus%2F18",
])("%s offers the other platform", (input) => {
  expect(resolveLink("youtube", input)).toEqual({
    kind: "other-platform",
    platformId: "x",
    url: "https://x.com/ann/status/18",
  });
});
