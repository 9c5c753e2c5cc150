import { once } from "node:events";

import { expect } from "@playwright/test";
import { WebSocket } from "ws";

import { startHost } from "../../dev/host";
import { pollValue, resetApp, test } from "./hostSupport/fixtures";

const storageKey = "11111111-1111-4111-8111-111111111111";
const otherStorageKey = "22222222-2222-4222-8222-222222222222";
const SIGNED_IN = { cookie: "session=1", token: "1" };
const SIGNED_OUT = { cookie: "", token: null };

async function signIn(driver) {
  const page = await driver.openView({ storageKey });
  await page.evaluate("localStorage.setItem('token', '1'); fetch('/login')");
}

async function readLogin(driver, key) {
  const page = await driver.openView({ storageKey: key });
  return page.evaluate(async () => ({
    cookie: await (await fetch("/cookie")).text(),
    token: localStorage.getItem("token"),
  }));
}

test.beforeEach(resetApp);

test("keeps a login for its storageKey only", async ({ driver }) => {
  await signIn(driver);
  expect(await readLogin(driver, otherStorageKey)).toEqual(SIGNED_OUT);
  expect(await readLogin(driver, storageKey)).toEqual(SIGNED_IN);
});

test("keeps a login across a restart of the host", async ({ driver, host, hostOptions }) => {
  const firstHost = await startHost(hostOptions);
  await driver.connectToHost(firstHost);
  await signIn(driver).finally(firstHost.close);
  await driver.connectToHost(host);
  expect(await readLogin(driver, storageKey)).toEqual(SIGNED_IN);
});

for (const method of ["siteData.wipeStore", "siteData.removeStore", "wipeAllStores"]) {
  test(`${method} deletes a saved login`, async ({ driver, appPage, host }) => {
    await signIn(driver);
    await appPage.evaluate((key) => app.siteData.flushStore(key), storageKey);
    await appPage.evaluate(() => app.unmountView());
    await pollValue(() => host.getPage()?.url()).toBeUndefined();
    await appPage.evaluate(`app.${method}("${storageKey}")`);
    expect(await readLogin(driver, storageKey)).toEqual(SIGNED_OUT);
  });
}

test("removeStore rejects while a view uses the store", async ({ driver, appPage }) => {
  await driver.openView({ storageKey });
  const removal = appPage.evaluate((key) => app.siteData.removeStore(key), storageKey);
  await expect(removal).rejects.toThrow("is in use");
});

test("reset closes views, wipes stores and clears the log", async ({ driver, host }) => {
  await signIn(driver);
  await host.reset();
  expect(host.getPage()).toBeUndefined();
  expect(host.requestLog).toEqual([]);
  expect(await readLogin(driver, storageKey)).toEqual(SIGNED_OUT);
});

test("rejects a storageKey that is not a UUID", async ({ host, hostOptions }) => {
  const socket = new WebSocket(`ws://127.0.0.1:${host.port}`, { origin: hostOptions.appOrigin });
  await once(socket, "open");
  socket.send(JSON.stringify({ type: "removeStore", storageKey: "../sibling" }));
  const [reply] = await once(socket, "message");
  expect(JSON.parse(reply)).toEqual({
    type: "error",
    message: expect.stringMatching(/storageKey.*must be a UUID/),
  });
});

for (const origin of ["https://site.test", undefined]) {
  test(`refuses a connection whose Origin is ${origin}`, async ({ host }) => {
    const socket = new WebSocket(`ws://127.0.0.1:${host.port}`, { origin });
    await expect(once(socket, "open")).rejects.toThrow("401");
  });
}

test.describe("without a host", () => {
  // The app's own server accepts no WebSocket.
  test.beforeEach(({ driver, hostOptions }) =>
    driver.connectToHost({ port: new URL(hostOptions.appOrigin).port }),
  );

  test("a store command rejects", async ({ appPage }) => {
    await expect(appPage.evaluate(() => app.wipeAllStores())).rejects.toThrow("is unreachable");
  });

  test("a view reports a network failure", async ({ driver }) => {
    await driver.mountView();
    await driver.waitForEvent({ type: "failed", kind: "network" });
  });
});
