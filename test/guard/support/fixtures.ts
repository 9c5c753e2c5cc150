import { randomUUID } from "node:crypto";

import { test as baseTest, expect } from "@playwright/test";

import { buildGuardCommand } from "@/lib/guardScript";

import { buildMockScript } from "./mockPlatform";
import { startMockSite } from "./mockSite";
import { installProbe } from "./probe";

const SWIPE_STEP_COUNT = 5;

/** Retries `assertion`, also across a navigation that destroys the execution context. */
export function waitUntil(assertion) {
  return expect(assertion).toPass({ intervals: [20], timeout: 15_000 });
}

/** The mock site in a page, seen from the app's side of the bridge. */
class GuardedPage {
  constructor(page) {
    this.page = page;
    this.initScripts = [];
  }

  async addInitScript(script, argument) {
    this.initScripts.push(await this.page.addInitScript(script, argument));
  }

  async dispose() {
    for (const initScript of this.initScripts) await initScript.dispose();
    this.site?.close();
  }

  /** With `isGuarded` false, the guard starts only on a call to `inject`. */
  async open(path, options = {}) {
    const { isGuarded = true, hasNavigationApi = true, hasBridge = true } = options;
    this.site = await startMockSite(options);
    this.script = buildMockScript({ ...options, origin: this.site.origin });
    await this.addInitScript(installProbe, { runId: randomUUID(), hasNavigationApi, hasBridge });
    if (isGuarded) await this.addInitScript(this.script);
    await this.page.goto(this.getUrl(path));
  }

  getUrl(path) {
    return this.site.origin + path;
  }

  inject() {
    return this.page.evaluate(this.script);
  }

  sendCommand(type, path) {
    return this.page.evaluate(buildGuardCommand({ type, url: path && this.getUrl(path) }));
  }

  readLog() {
    return this.page.evaluate("waitForFrames().then(readLog)");
  }

  async getMessages(type) {
    const { messages } = await this.readLog();
    return messages.filter((message) => message.type === type);
  }

  async getFrameCount() {
    return (await this.readLog()).frameCount;
  }

  async getDocumentCount() {
    return new Set((await this.getMessages("ready")).map((message) => message.documentId)).size;
  }

  waitForLastMessage(type, path) {
    return waitUntil(async () => {
      const { messages } = await this.readLog();
      expect(messages.at(-1)).toMatchObject({ type, url: this.getUrl(path) });
    });
  }

  isVeiled() {
    return this.page.evaluate(() => getComputedStyle(document.documentElement).opacity === "0");
  }

  /** Calls `play()` and returns whether the media is playing afterwards. */
  tryPlay(selector) {
    return this.page.locator(selector).evaluate(async (media) => {
      await media.play().catch(() => {});
      return !media.paused;
    });
  }

  async swipe([startX, startY], [endX, endY]) {
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
      const ratio = step / SWIPE_STEP_COUNT;
      await session.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: [{ x: startX + (endX - startX) * ratio, y: startY + (endY - startY) * ratio }],
      });
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await this.page.evaluate("waitForFrames()");
    await session.detach();
  }

  swipeUp() {
    return this.swipe([200, 700], [200, 100]);
  }
}

export const test = baseTest.extend({
  // Each test has its own origin, so one page, and one renderer process, serves a whole worker.
  workerPage: [
    async ({ browser }, provide, { project }) => {
      const page = await browser.newPage({ viewport: project.use.viewport, hasTouch: true });
      await provide(page);
      await page.close();
    },
    { scope: "worker" },
  ],
  page: ({ workerPage }, provide) => provide(workerPage),
  guard: async ({ page }, provide) => {
    const guard = new GuardedPage(page);
    await provide(guard);
    await guard.dispose();
  },
});
