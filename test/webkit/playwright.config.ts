import { defineConfig } from "@playwright/test";

// Playwright is only the test runner here. The browser is WebKitGTK, driven over WebDriver.
export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: "list",
  timeout: 60_000,
});
