import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

import { expect } from "@playwright/test";

/** WebKitWebDriver cannot pick its own port. */
async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Calls `callback` with a driver for WebKitGTK's MiniBrowser, and then closes the browser. */
export async function runWithWebKit(callback) {
  const port = await findFreePort();
  const driverProcess = spawn("WebKitWebDriver", [`--port=${port}`], { stdio: "ignore" });
  await once(driverProcess, "spawn");

  async function sendRequest(method, path, body) {
    const url = `http://127.0.0.1:${port}${path}`;
    const response = await fetch(url, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${method} ${path} failed: ${value.error} ${value.message}`);
    return value;
  }

  try {
    await expect(() => sendRequest("GET", "/status")).toPass({ timeout: 15_000 });
    const { sessionId } = await sendRequest("POST", "/session", { capabilities: {} });
    const sendCommand = (name, body) => sendRequest("POST", `/session/${sessionId}/${name}`, body);
    await callback({
      goto: (url) => sendCommand("url", { url }),
      evaluate: (source) => sendCommand("execute/sync", { script: `return ${source}`, args: [] }),
      click: async (selector) => {
        const element = await sendCommand("element", { using: "css selector", value: selector });
        await sendCommand(`element/${Object.values(element)[0]}/click`, {});
      },
    });
    await sendRequest("DELETE", `/session/${sessionId}`);
  } finally {
    driverProcess.kill();
  }
}
