import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  projects: [
    { name: "build", testDir: "../browser", testMatch: "build.setup.ts" },
    { name: "screenshots", dependencies: ["build"], use: { deviceScaleFactor: 2 } },
  ],
});
