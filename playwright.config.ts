import path from "node:path";

import { defineConfig } from "@playwright/test";

import { findChromium, HEADLESS_ARGS, LOOPBACK_ONLY_ARGS } from "./dev/chromium";

export const BUILD_PROJECT = {
  name: "build",
  testDir: path.join(__dirname, "test/browser"),
  testMatch: "build.setup.ts",
};

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    locale: "en-US",
    timezoneId: "UTC",
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: findChromium(),
      args: [...HEADLESS_ARGS, ...LOOPBACK_ONLY_ARGS],
    },
  },
  projects: [
    BUILD_PROJECT,
    { name: "app", testDir: "test/browser", dependencies: ["build"] },
    { name: "guard", testDir: "test/guard" },
    { name: "hide-rules", testDir: "test/hideRules" },
    { name: "dev", testDir: "test/dev" },
  ],
});
