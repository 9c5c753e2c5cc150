import { execFileSync } from "node:child_process";
import path from "node:path";

import { test as setup } from "@playwright/test";

setup("build the dev app", () => {
  setup.setTimeout(600_000);
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "export", "--platform", "web", "--no-minify"],
    {
      cwd: path.join(__dirname, "../../dev"),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
});
