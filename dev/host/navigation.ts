import { setTimeout as delay } from "node:timers/promises";

import type { CDPSession, Page } from "playwright-core";

import type { AppChannel } from "./appChannel";
import { ignoreDetachedTarget } from "./errors";
import { isWebUrl } from "./network";
import type { OpenCommand } from "./protocol";

/** A refusal, a download, a 204 and an HTTP error status are not load failures. */
const IGNORED_NETWORK_ERRORS = ["net::ERR_ABORTED", "net::ERR_HTTP_RESPONSE_CODE_FAILURE"];
const HISTORY_RETRY_DELAY_MS = 5;

/** Drives the main frame and reports its navigations as surface events. */
export function createNavigation(
  { page, session, mainFrameId }: { page: Page; session: CDPSession; mainFrameId: string },
  channel: AppChannel,
  { script, isAndroidLike }: OpenCommand,
) {
  let hasDocument = false;

  async function runScript(expression: string) {
    await session.send("Runtime.evaluate", { expression }).catch(ignoreDetachedTarget);
  }

  async function reinjectScript() {
    if (!hasDocument) return;
    if (isAndroidLike) await page.waitForLoadState("domcontentloaded").catch(ignoreDetachedTarget);
    await runScript(script);
  }

  async function loadUrl(url: string, method: "assign" | "replace") {
    if (isWebUrl(url)) await runScript(`location.${method}(${JSON.stringify(url)})`);
    else await channel.emitEvent({ type: "refused", url });
  }

  async function getPreviousEntryId(): Promise<number | undefined> {
    try {
      const { entries, currentIndex } = await session.send("Page.getNavigationHistory");
      return entries[currentIndex - 1]?.id;
    } catch (error) {
      // Chromium rejects the call while it swaps the main frame for a new document.
      if (!String(error).includes("Not attached to an active page")) throw error;
      await delay(HISTORY_RETRY_DELAY_MS);
      return getPreviousEntryId();
    }
  }

  async function goBack() {
    const entryId = await getPreviousEntryId();
    if (entryId !== undefined) await session.send("Page.navigateToHistoryEntry", { entryId });
  }

  page.on("framenavigated", async (frame) => {
    const url = frame.url();
    if (frame !== page.mainFrame() || url.startsWith("chrome-error:")) return;
    hasDocument = true;
    await channel.emitDeferredEvent(async () => ({
      type: "url",
      url,
      canGoBack: (await getPreviousEntryId()) !== undefined,
    }));
    await reinjectScript();
  });

  page.on("requestfailed", (request) => {
    if (!request.isNavigationRequest() || request.frame() !== page.mainFrame()) return;
    if (IGNORED_NETWORK_ERRORS.includes(request.failure()?.errorText ?? "")) return;
    channel.emitEvent({ type: "failed", kind: "network" });
  });

  page.on("crash", () => channel.emitEvent({ type: "failed", kind: "crashed" }));
  page.on("popup", (popup) => popup.close().catch(ignoreDetachedTarget));

  session.on("Page.windowOpen", ({ url }) => {
    if (url !== "about:blank") loadUrl(url, "assign");
  });

  session.on("Page.frameStoppedLoading", async ({ frameId }) => {
    if (frameId !== mainFrameId) return;
    await channel.emitEvent({ type: "loadend" });
    await reinjectScript();
  });

  return { loadUrl, goBack, runScript };
}
