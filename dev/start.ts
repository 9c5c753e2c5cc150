import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { findChromium } from "./chromium";
import { startHost } from "./host";
import { getErrorMessage } from "./host/errors";
import { handlePracticeRequest } from "./practice";

const APP_PORT = 8081;
const HOST_PORT = 8082;
const APP_ORIGIN = `http://localhost:${APP_PORT}`;

async function assertPortIsFree(port: number, hostname: string) {
  const server = createServer().listen(port, hostname);
  try {
    await once(server, "listening");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    throw new Error(`Port ${port} is in use. Stop the program that listens on it, then try again.`);
  }
  await once(server.close(), "close");
}

function spawnExpo() {
  const args = ["start", "--web", "--localhost", "--port", String(APP_PORT)];
  // Running the CLI through Node needs no shell, so this and `kill` also work on Windows.
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: __dirname,
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      BROWSER: "none",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  });
}

async function runDevServers() {
  const { live: isLive } = parseArgs({ options: { live: { type: "boolean" } } }).values;
  // Throws the installation message before anything has started.
  findChromium();
  await assertPortIsFree(APP_PORT, "localhost");
  await assertPortIsFree(HOST_PORT, "127.0.0.1");

  const host = await startHost({
    port: HOST_PORT,
    appOrigin: APP_ORIGIN,
    dataDirectory: join(__dirname, ".data", isLive ? "live" : "practice"),
    handleRequest: isLive ? "live" : handlePracticeRequest,
  });
  try {
    const expo = spawnExpo();
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill());
    console.log(
      `Errand, with ${isLive ? "live" : "practice"} sites: ${APP_ORIGIN} (Ctrl-C stops it)`,
    );
    await once(expo, "exit");
    process.exitCode = expo.killed ? 0 : (expo.exitCode ?? 1);
  } finally {
    await host.close();
  }
}

runDevServers().catch((error) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
