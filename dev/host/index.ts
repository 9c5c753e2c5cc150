import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { chromium, type Page } from "playwright-core";
import { type RawData, type WebSocket, WebSocketServer } from "ws";

import { findChromium, HEADLESS_ARGS, LOOPBACK_ONLY_ARGS } from "../chromium";
import type { RequestHandler } from "../practice/http";
import { sendMessage } from "./appChannel";
import { interceptRequests, type LoggedRequest } from "./network";
import { firstMessageSchema, type StoreCommand } from "./protocol";
import { createStores, type Stores } from "./stores";
import { closeWithError, serveView, type Views } from "./view";

interface HostOptions {
  /** 0 picks a free port. */
  port: number;
  /** The only Origin that may connect, since the stores can hold real logins. */
  appOrigin: string;
  dataDirectory: string;
  /** "live" passes requests to the network. */
  handleRequest: RequestHandler | "live";
}

interface Host {
  /** The port on 127.0.0.1. */
  port: number;
  /** The page of the newest open view. */
  getPage(): Page | undefined;
  /** Each request that was answered. Refused and offline requests are omitted. */
  requestLog: readonly LoggedRequest[];
  /** Closes all views, wipes all stores and clears `requestLog`. */
  reset(): Promise<void>;
  /** Saves all stores and stops Chromium. */
  close(): Promise<void>;
}

function launchBrowser(isLive: boolean) {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      // The screencast ignores an emulated scale factor.
      "--force-device-scale-factor=2",
      // A phone's web view does not retry a failed load by itself.
      "--disable-auto-reload",
      ...HEADLESS_ARGS,
      ...(isLive ? [] : LOOPBACK_ONLY_ARGS),
    ],
    // Live sites are untrusted code. Chromium cannot start its sandbox as root.
    chromiumSandbox: isLive && process.getuid?.() !== 0,
    // The caller handles signals, so that `close` can save the stores first.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}

function runStoreCommand(stores: Stores, command: StoreCommand): Promise<void> {
  switch (command.type) {
    case "flushStore":
      return stores.flushStore(command.storageKey);
    case "wipeStore":
      return stores.wipeStore(command.storageKey);
    case "removeStore":
      return stores.removeStore(command.storageKey);
    case "wipeAllStores":
      return stores.wipeAllStores();
  }
}

/** Starts the headless Chromium behind the browser build's web view. */
export async function startHost(options: HostOptions): Promise<Host> {
  const { port, appOrigin, dataDirectory, handleRequest } = options;
  const browser = await launchBrowser(handleRequest === "live");
  const stores = createStores(browser, dataDirectory);
  const views: Views = new Map();
  const requestLog: LoggedRequest[] = [];

  await interceptRequests(browser, {
    handleRequest,
    findPolicy: (frameId) => [...views.values()].find(({ frameIds }) => frameIds.has(frameId)),
    logRequest: (request) => requestLog.push(request),
  });

  async function handleFirstMessage(socket: WebSocket, data: RawData) {
    const message = firstMessageSchema.parse(JSON.parse(String(data)));
    if (message.type === "open") return serveView(socket, message, { stores, views });
    await runStoreCommand(stores, message);
    sendMessage(socket, { type: "done" });
    socket.close();
  }

  const server = new WebSocketServer({
    host: "127.0.0.1",
    port,
    verifyClient: ({ origin }: { origin: string }) => origin === appOrigin,
  });
  server.on("connection", (socket) => {
    socket.on("error", () => socket.terminate());
    socket.once("message", (data) => {
      handleFirstMessage(socket, data).catch((error) => closeWithError(socket, error));
    });
  });
  try {
    await once(server, "listening");
  } catch (error) {
    await browser.close();
    throw error;
  }

  return {
    port: (server.address() as AddressInfo).port,
    getPage: () => [...views.keys()].at(-1),
    requestLog,
    async reset() {
      await stores.wipeAllStores();
      requestLog.length = 0;
    },
    async close() {
      server.close();
      try {
        await stores.closeAllStores();
      } finally {
        await browser.close();
        for (const socket of server.clients) socket.terminate();
      }
    },
  };
}
