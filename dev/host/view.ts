import type { Page } from "playwright-core";
import type { WebSocket } from "ws";

import { type AppChannel, createAppChannel, sendMessage } from "./appChannel";
import { installBridge } from "./bridge";
import { getErrorMessage, ignoreDetachedTarget } from "./errors";
import { dispatchInput } from "./input";
import { createNavigation } from "./navigation";
import type { RequestPolicy } from "./network";
import { type OpenCommand, type ViewCommand, viewMessageSchema } from "./protocol";
import { createRequestPolicy } from "./requestPolicy";
import type { Stores } from "./stores";
import { createTaskQueue } from "./taskQueue";

/** The open views, oldest first. */
export type Views = Map<Page, RequestPolicy>;

export function closeWithError(socket: WebSocket, error: unknown): void {
  sendMessage(socket, { type: "error", message: getErrorMessage(error) });
  socket.close();
}

/** Opens a page that closes with `socket`, and the reverse. */
async function openPage(socket: WebSocket, { storageKey }: OpenCommand, stores: Stores) {
  const socketClosed = new Promise((resolve) => socket.once("close", resolve));
  const page = await stores.openPage(storageKey);
  page.once("close", () => socket.close());
  socketClosed
    .then(() => stores.closePage(storageKey, page))
    .catch((error) => console.error(`Failed to save store ${storageKey}:`, error));
  return page;
}

async function configurePage(
  page: Page,
  socket: WebSocket,
  channel: AppChannel,
  options: OpenCommand,
) {
  const { viewport, colorScheme, userAgent, isAndroidLike } = options;
  const session = await page.context().newCDPSession(page);
  const [policy] = await Promise.all([
    createRequestPolicy(session, channel, isAndroidLike),
    installBridge(page, channel, options),
    session.send("Page.enable"),
    page.setViewportSize(viewport),
    page.emulateMedia({ colorScheme }),
    userAgent && session.send("Emulation.setUserAgentOverride", { userAgent }),
  ]);

  session.on("Page.screencastFrame", ({ data, sessionId }) => {
    // Acknowledging after the write applies the socket's backpressure to the screencast.
    socket.send(Buffer.from(data, "base64"), () => {
      session.send("Page.screencastFrameAck", { sessionId }).catch(ignoreDetachedTarget);
    });
  });
  await session.send("Page.startScreencast", { format: "jpeg", quality: 85 });
  return { session, policy };
}

/** Runs one view until its socket or its page closes. */
export async function serveView(
  socket: WebSocket,
  options: OpenCommand,
  { stores, views }: { stores: Stores; views: Views },
): Promise<void> {
  const channel = createAppChannel(socket);
  const enqueue = createTaskQueue();

  async function openView() {
    const page = await openPage(socket, options, stores);
    const { session, policy } = await configurePage(page, socket, channel, options);
    views.set(page, policy);
    page.once("close", () => views.delete(page));

    const { mainFrameId } = policy;
    const navigation = createNavigation({ page, session, mainFrameId }, channel, options);
    // "replace" keeps the initial about:blank out of the history.
    await navigation.loadUrl(options.initialUrl, "replace");
    return { page, session, navigation };
  }

  async function runCommand(command: ViewCommand) {
    const { page, session, navigation } = await view;
    switch (command.type) {
      case "resize":
        return page.setViewportSize(command.viewport);
      case "setColorScheme":
        return page.emulateMedia({ colorScheme: command.colorScheme });
      case "goBack":
        return navigation.goBack();
      case "runScript":
        return navigation.runScript(command.script);
      default:
        return dispatchInput(page, session, command);
    }
  }

  const view = openView();
  socket.on("message", (data) => {
    try {
      const message = viewMessageSchema.parse(JSON.parse(String(data)));
      if (message.type === "decision") channel.resolveQuery(message.queryId, message);
      else enqueue(() => runCommand(message)).catch(ignoreDetachedTarget);
    } catch (error) {
      closeWithError(socket, error);
    }
  });
  await view;
}
