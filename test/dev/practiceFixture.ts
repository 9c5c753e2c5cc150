import type { Page } from "@playwright/test";

import { handlePracticeRequest } from "../../dev/practice";

export const SITE_CASES = [
  { name: "youtube", searchUrl: "https://m.youtube.com/results?search_query=", shortKind: "feed" },
  {
    name: "instagram",
    searchUrl: "https://www.instagram.com/explore/search/keyword/?q=",
    shortKind: "single",
  },
  { name: "reddit", searchUrl: "https://www.reddit.com/search/?q=" },
  { name: "tiktok", searchUrl: "https://www.tiktok.com/search?q=", shortKind: "single" },
  { name: "threads", searchUrl: "https://www.threads.com/search?q=" },
  { name: "facebook", searchUrl: "https://m.facebook.com/search_results/?q=", shortKind: "single" },
  { name: "x", searchUrl: "https://x.com/search?q=", shortKind: "single" },
  { name: "linkedin", searchUrl: "https://www.linkedin.com/search/results/all/?keywords=" },
  { name: "pinterest", searchUrl: "https://www.pinterest.com/search/pins/?q=" },
  {
    name: "naver",
    searchUrl: "https://m.search.naver.com/search.naver?query=",
    shortKind: "single",
  },
  { name: "snapchat", searchUrl: "https://www.snapchat.com/explore/", shortKind: "single" },
  {
    name: "xiaohongshu",
    searchUrl: "https://www.xiaohongshu.com/search_result?keyword=",
    shortKind: "single",
  },
];

/** Uses CDP because Playwright's `route` does not intercept the request after a redirect. */
export async function servePracticeSites(page: Page) {
  const session = await page.context().newCDPSession(page);
  session.on("Fetch.requestPaused", async ({ requestId, request }) => {
    const response = await handlePracticeRequest({
      url: request.url,
      method: request.method,
      headers: Object.fromEntries(new Headers(request.headers)),
      body: request.postData,
    });
    // The call rejects if the page has closed or has cancelled the request.
    await session
      .send("Fetch.fulfillRequest", {
        requestId,
        responseCode: response.status,
        responseHeaders: response.headers,
        body: Buffer.from(response.body).toString("base64"),
      })
      .catch(() => undefined);
  });
  await session.send("Fetch.enable");
}
