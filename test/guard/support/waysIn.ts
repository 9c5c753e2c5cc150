import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { buildMockScript } from "./mockPlatform";
import { renderScript, startMockSite } from "./mockSite";
import { installProbe } from "./probe";

const PUSH = `history.pushState(null, "", "/feed");`;
const RENDER = "site.renderFeed();";
const SETTLE = "site.markSettled();";

/** A way is a `click` on a selector or a `script`. One with `isCancelled` must not even veil. */
const WAYS_IN = [
  { name: "a link", click: "#feed-link", isCancelled: true },
  { name: "a link in an open shadow root", click: "#shadow-host", isCancelled: true },
  { name: "pushState, then render", script: PUSH + RENDER + SETTLE },
  {
    name: "pushState, then render 80 ms later",
    script: `${PUSH} setTimeout(() => { ${RENDER + SETTLE} }, 80);`,
  },
  { name: "render, then pushState in the same task", script: RENDER + PUSH + SETTLE },
  {
    name: "render a known container, then pushState 150 ms later",
    script: `site.renderFeed("data-feed-container"); setTimeout(() => { ${PUSH + SETTLE} }, 150);`,
  },
  { name: "replaceState", script: `history.replaceState(null, "", "/feed");${RENDER}${SETTLE}` },
  {
    name: "back",
    setup: `history.replaceState(null, "", "/feed"); history.pushState(null, "", "/results");`,
    script: `addEventListener("popstate", site.markSettled); history.back();`,
  },
  { name: "location.assign", script: `location.assign("/feed");` },
  { name: "a 302 redirect", script: `location.assign("/redirect");` },
  {
    name: "a meta refresh",
    script: `document.head.append(Object.assign(document.createElement("meta"),
      { httpEquiv: "refresh", content: "0;url=/feed" }));`,
  },
  {
    // The frame counter cannot see into a pop-up, so an opened window counts as a frame.
    name: "window.open",
    setup: `addEventListener("click", (event) => {
      event.stopPropagation();
      const popup = window.open("/feed");
      if (popup) updateLog((log) => log.frameCount++);
      popup?.close();
      ${SETTLE}
    }, true);`,
    click: "#feed-button",
    isCancelled: true,
  },
  {
    name: "the Navigation API",
    router: "navigation-api",
    script: `navigation.navigate("/feed").finished.then(site.markSettled, site.markSettled);`,
  },
  {
    name: "a saved pushState reference",
    script: `site.savedPushState(null, "", "/feed");${RENDER}${SETTLE}`,
  },
  {
    name: "a saved pushState reference that unhides a cached feed",
    script: `site.renderFeed("hidden");
      waitForFrames().then(() => {
        site.savedPushState(null, "", "/feed");
        document.querySelector("[data-watched]").hidden = false;
        ${SETTLE}
      });`,
  },
];

function getInjectedSource(timing) {
  const script = buildMockScript();
  const lateScript = `addEventListener("load", () => waitForFrames().then(() => { ${script} }));`;
  return { never: "", early: script, late: lateScript, twice: script + lateScript }[timing];
}

async function runWay(driver, way, timing, hasNavigationApi) {
  const probeOptions = {
    runId: randomUUID(),
    hasNavigationApi,
    hasBridge: true,
    hasCover: timing === "late",
  };
  const probe = `(${installProbe})(${JSON.stringify(probeOptions)})`;
  const head = [probe, way.setup ?? "", getInjectedSource(timing)].map(renderScript).join("");
  const site = await startMockSite({ head, router: way.router });
  const readLog = () => driver.evaluate("readLog()");
  const waitUntil = (predicate) =>
    expect(async () => {
      const log = await readLog();
      expect(predicate(log), `${timing}: ${JSON.stringify(log)}`).toBeTruthy();
    }).toPass({ intervals: [20], timeout: 15_000 });
  const findBlocked = (log) => log.messages.find((message) => message.type === "blocked");

  try {
    await driver.goto(`${site.origin}/results`);
    const readyCount = { never: 0, early: 1, late: 1, twice: 2 }[timing];
    await waitUntil((log) => log.messages.length === readyCount);
    if (way.click) await driver.click(way.click);
    else await driver.evaluate(`void setTimeout(() => { ${way.script} })`);
    if (timing !== "never") await waitUntil(findBlocked);
    await waitUntil((log) => log.isSettled || findBlocked(log)?.isVeiled === false);
    const log = await driver.evaluate("waitForFrames().then(readLog)");
    return { frameCount: log.frameCount, blocked: findBlocked(log), origin: site.origin };
  } finally {
    site.close();
  }
}

/** `test` must provide a `driver` fixture with `goto`, `click` and `evaluate`. */
export function defineWaysInTests(test, { hasNavigationApi }) {
  for (const way of WAYS_IN) {
    if (way.router === "navigation-api" && !hasNavigationApi) continue;

    test(`${way.name}: leaks with no guard`, async ({ driver }) => {
      const { frameCount } = await runWay(driver, way, "never", hasNavigationApi);
      expect(frameCount).toBeGreaterThan(0);
    });

    test(`${way.name}: paints no feed frame`, async ({ driver }) => {
      for (const timing of ["early", "late", "twice"]) {
        const { frameCount, blocked, origin } = await runWay(driver, way, timing, hasNavigationApi);
        expect(frameCount, timing).toBe(0);
        expect(blocked.url, timing).toBe(`${origin}/feed`);
        if (way.isCancelled) expect(blocked.isVeiled, timing).toBe(false);
      }
    });
  }
}
