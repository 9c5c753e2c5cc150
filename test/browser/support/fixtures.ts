import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";

import { test as base, expect } from "@playwright/test";
import serveStatic from "serve-static";

import { startHost } from "../../../dev/host";
import { handlePracticeRequest } from "../../../dev/practice";
import { AppDriver } from "./AppDriver";

export { expect };

export const test = base.extend({
  /** The built app and a Chromium host of this worker's own. */
  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const serveFile = serveStatic(path.join(__dirname, "../../../dev/dist"));
      const server = createServer((request, response) =>
        serveFile(request, response, () => response.writeHead(404).end()),
      );
      await once(server.listen(0, "127.0.0.1"), "listening");
      const appOrigin = `http://127.0.0.1:${server.address().port}`;
      const dataDirectory = mkdtempSync(path.join(tmpdir(), "errand-"));
      const siteOverrides = [];
      const handleRequest = (request) =>
        (
          siteOverrides.find(({ pattern }) => pattern.test(request.url))?.respond ??
          handlePracticeRequest
        )(request);
      const host = await startHost({ port: 0, appOrigin, dataDirectory, handleRequest });

      await provide({ appOrigin, host, siteOverrides });

      await host.close();
      server.close();
      rmSync(dataDirectory, { recursive: true, force: true });
    },
    { scope: "worker" },
  ],

  /** Every test also fails on an uncaught error, or on a request beyond loopback. */
  app: async ({ page, servers }, provide) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.stack));
    for (const eventName of ["request", "websocket"]) {
      page.on(eventName, (connection) => {
        const { hostname } = new URL(connection.url());
        if (hostname !== "" && hostname !== "127.0.0.1") faults.push(connection.url());
      });
    }

    await provide(new AppDriver(page, servers));

    await page.close();
    servers.siteOverrides.length = 0;
    await servers.host.reset();
    expect(faults).toEqual([]);
  },
});
