import { applyProfileDomain, findPlatformByUrl, findProfileDomain } from "@/lib/destination";
import { getPlatform, PLATFORMS } from "@/platforms";

const xiaohongshu = getPlatform("xiaohongshu");

test.each([
  ["https://youtu.be/a", "youtube"],
  ["http://xhslink.com/a/1", "xiaohongshu"],
  ["https://WWW.PINTEREST.CO.UK./", "pinterest"],
  ["https://www.facebook.com/login", "facebook"],
  ["https://accounts.google.com/", undefined],
  ["https://x.com@example.org/", undefined],
  ["instagram://instagram.com", undefined],
  ["not a URL", undefined],
])("findPlatformByUrl maps %s to %s", (url, expected) => {
  expect(findPlatformByUrl(PLATFORMS, url)?.id).toBe(expected);
});

test.each([
  ["https://www.rednote.com/explore/1", "rednote.com"],
  ["https://xiaohongshu.com/chat", "xiaohongshu.com"],
  ["https://xhslink.com/a/1", undefined],
  ["https://notrednote.com/", undefined],
  ["not a URL", undefined],
])("findProfileDomain maps %s to %s", (url, expected) => {
  expect(findProfileDomain(xiaohongshu, url)).toBe(expected);
});

describe("applyProfileDomain", () => {
  test("changes only the domain", () => {
    const url = "https://creator.xiaohongshu.com/a?xsec_token=A+b=&from=xiaohongshu.com#c";
    expect(applyProfileDomain(xiaohongshu, url, "rednote.com")).toBe(
      "https://creator.rednote.com/a?xsec_token=A+b=&from=xiaohongshu.com#c",
    );
  });

  test.each([undefined, "example.org"])("ignores the profile domain %s", (profileDomain) => {
    expect(applyProfileDomain(xiaohongshu, xiaohongshu.signInUrl, profileDomain)).toBe(
      xiaohongshu.signInUrl,
    );
  });

  test("leaves a short link unchanged", () => {
    const url = "https://xhslink.com/a/1";
    expect(applyProfileDomain(xiaohongshu, url, "rednote.com")).toBe(url);
  });
});
