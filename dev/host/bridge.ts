import type { Page } from "playwright-core";

import type { AppChannel } from "./appChannel";
import type { OpenCommand } from "./protocol";

const BINDING_NAME = "__webViewHost";

// App links are cancelled in the page: they make no request that could be intercepted, and
// Chromium's invisible "open this application?" dialog would block all further input.
const BRIDGE_SCRIPT = `
  window.ReactNativeWebView = {
    postMessage(data) {
      window.${BINDING_NAME}("message", String(data));
    },
  };
  navigation.addEventListener("navigate", (event) => {
    if (/^(https?|about|blob|data):/.test(event.destination.url)) return;
    event.preventDefault();
    event.stopImmediatePropagation();
    window.${BINDING_NAME}("appLink", event.destination.url);
  });
`;

/** Installs `ReactNativeWebView.postMessage` and the document-start script in every frame. */
export async function installBridge(
  page: Page,
  channel: AppChannel,
  { script, isAndroidLike }: OpenCommand,
): Promise<void> {
  await page.exposeBinding(BINDING_NAME, ({ frame }, kind: unknown, value: unknown) => {
    if (kind === "message") {
      const origin = URL.canParse(frame.url()) ? new URL(frame.url()).origin : "null";
      channel.emitEvent({ type: "message", origin, data: String(value) });
    } else if (frame === page.mainFrame()) {
      channel.emitEvent({ type: "refused", url: String(value) });
    }
  });
  await page.addInitScript(BRIDGE_SCRIPT);
  await page.addInitScript(isAndroidLike ? "delete window.navigation;" : script);
}
