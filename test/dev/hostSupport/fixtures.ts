import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { test as baseTest, expect } from "@playwright/test";
import { build } from "esbuild";

import { startHost } from "../../../dev/host";
import { handleSiteRequest, SITE } from "./site";

const APP_HTML = `<!doctype html><html lang="en"><title>App</title><body style="margin: 0">
  <main style="margin: 40px 10px; width: 360px; height: 640px"></main><script src="/app.js"></script>`;

export const pollValue = (getValue) => expect.poll(getValue, { intervals: [15] });

function createAppDriver(page, appOrigin) {
  let host;
  const driver = {
    async connectToHost(nextHost) {
      host = nextHost;
      await page.goto(`${appOrigin}/?hostUrl=ws://127.0.0.1:${host.port}`);
    },
    getEvents: (type?) =>
      page.evaluate((type) => app.events.filter((event) => !type || event.type === type), type),
    clearLogs: () => page.evaluate(() => app.clearLogs()),
    getCheckedUrls: () => page.evaluate(() => app.checkedUrls),
    waitForEvent: (expected) =>
      pollValue(() => driver.getEvents()).toContainEqual(expect.objectContaining(expected)),
    setOptions: (options) => page.evaluate((value) => Object.assign(app.options, value), options),
    mountView: (props = {}) =>
      page.evaluate((value) => app.mountView(value), { initialUrl: `${SITE}/`, ...props }),
    /** Returns the inner page once it has loaded. */
    async openView(props = {}) {
      await driver.mountView(props);
      await driver.waitForEvent({ type: "loadend" });
      return host.getPage();
    },
    /** Clicks the screencast where it shows `locator`, an element of the inner page. */
    async tapElement(locator) {
      const { x, y } = await locator.boundingBox();
      const surface = await page.getByTestId("web-surface").boundingBox();
      await page.mouse.click(surface.x + x + 20, surface.y + y + 20);
    },
    tapText: (text) => driver.tapElement(host.getPage().getByText(text, { exact: true })),
  };
  return driver;
}

export const test = baseTest.extend({
  hostOptions: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const { outputFiles } = await build({
        entryPoints: [join(__dirname, "app.tsx")],
        bundle: true,
        minify: true,
        write: false,
        tsconfigRaw: { compilerOptions: { jsx: "react-jsx" } },
      });
      const server = createServer((request, response) => {
        response.end(request.url === "/app.js" ? outputFiles[0].text : APP_HTML);
      });
      await once(server.listen(0, "127.0.0.1"), "listening");
      const dataDirectory = await mkdtemp(join(tmpdir(), "errand-host-"));
      const appOrigin = `http://127.0.0.1:${server.address().port}`;
      await provide({ port: 0, appOrigin, dataDirectory, handleRequest: handleSiteRequest });
      server.close().closeAllConnections();
      await rm(dataDirectory, { recursive: true });
    },
    { scope: "worker" },
  ],
  host: [
    async ({ hostOptions }, provide) => {
      const host = await startHost(hostOptions);
      await provide(host);
      await host.close();
    },
    { scope: "worker" },
  ],
  // The app keeps no state across loads, so one page serves all tests of a worker.
  appPage: [async ({ browser }, provide) => provide(await browser.newPage()), { scope: "worker" }],
  driver: [
    ({ appPage, hostOptions }, provide) => provide(createAppDriver(appPage, hostOptions.appOrigin)),
    { scope: "worker" },
  ],
});

export async function resetApp({ driver, host }) {
  await host.reset();
  await driver.connectToHost(host);
}

/** Gives a group's tests one view, reloaded for each, since opening it is the slowest step. */
export function setUpSharedView() {
  test.describe.configure({ mode: "default" });
  test.beforeAll(async ({ driver, host }) => {
    await resetApp({ driver, host });
    await driver.openView();
  });
  test.beforeEach(async ({ driver, host }) => {
    await driver.clearLogs();
    await host.getPage().goto(SITE);
    await driver.waitForEvent({ type: "url", url: `${SITE}/` });
    await driver.clearLogs();
  });
}
