// Exports the shipped bundles, and fails if they hold development code or are too large.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const MAX_ANDROID_BYTECODE_BYTES = 4_800_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test)\//;

function exportBundles(outputDirectory: string, args: string[]) {
  const cliArgs = [
    require.resolve("expo/bin/cli"),
    "export",
    "--output-dir",
    outputDirectory,
    ...args,
  ];
  execFileSync(process.execPath, cliArgs, {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

function findOutputFile(outputDirectory: string, platform: string, extension: string): string {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${directory} has no ${extension} file.`);
  return path.join(directory, fileName);
}

function checkSources() {
  exportBundles("dist/source-maps", ["--source-maps", "--no-bytecode"]);
  for (const platform of ["ios", "android"]) {
    const mapPath = findOutputFile("dist/source-maps", platform, ".map");
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, "utf8"));
    // Proves that paths have the form that `DEVELOPMENT_SOURCE` expects.
    if (!sources.includes("/src/app/App.tsx"))
      throw new Error(`${mapPath} lacks /src/app/App.tsx.`);
    const leakedSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    if (leakedSources.length > 0)
      throw new Error(`The ${platform} bundle holds ${leakedSources.join(", ")}.`);
    console.log(`${platform}: ${sources.length} sources, none from dev/ or test/`);
  }
}

/** Needs an export of its own, because `--source-maps` strips debug data from the bytecode. */
function checkSize() {
  exportBundles("dist/android", ["--platform", "android"]);
  const { size } = statSync(findOutputFile("dist/android", "android", ".hbc"));
  console.log(`android: ${size} bytes of bytecode`);
  if (size > MAX_ANDROID_BYTECODE_BYTES)
    throw new Error(`The limit is ${MAX_ANDROID_BYTECODE_BYTES} bytes.`);
}

checkSources();
if (process.platform === "linux" && process.arch !== "x64") {
  console.log("android: size not checked, since Hermes ships no compiler for this processor");
} else {
  checkSize();
}
