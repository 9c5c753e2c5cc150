import { defineConfig } from "@playwright/test";

import baseConfig, { BUILD_PROJECT } from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  projects: [
    BUILD_PROJECT,
    { name: "screenshots", dependencies: ["build"], use: { deviceScaleFactor: 2 } },
  ],
});
