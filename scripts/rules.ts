// The maintainer's command. It runs the same policy and guard as the app: see docs/platforms.md.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";

import { ROUTE_IDS } from "@/constants/routes";
import { getUrlPolicy } from "@/lib/urlPolicy";
import { getPlatform, PLATFORMS } from "@/platforms";

const USAGE = `Usage:
  npm run -s rules -- verdict < urls.tsv    reads lines of platform<TAB>purpose<TAB>url
  npm run -s rules -- script <platform> <purpose>`;

const BUNDLE_PATH = path.join(__dirname, "../src/generated/guardBundle.ts");
const PLATFORM_IDS = PLATFORMS.map(({ id }) => id);
const HEADER_ROW = /^\s*platform *\t *purpose *\t/i;

function parseName<Name extends string>(kind: string, text: string, names: readonly Name[]): Name {
  const normalizedText = text.normalize("NFKC").trim().toLowerCase();
  const name = names.find((candidate) => candidate === normalizedText);
  if (!name)
    throw new Error(`Unknown ${kind} "${text.trim()}". Expected one of: ${names.join(", ")}.`);
  return name;
}

/** For the purpose "*", returns the distinct verdicts of all purposes, joined by commas. */
function judgeLine(line: string): string {
  const [platformName = "", purposeName = "", url] = line.split("\t");
  if (url === undefined)
    throw new Error("Expected three tab-separated columns: platform, purpose, url.");
  const platform = getPlatform(parseName("platform", platformName, PLATFORM_IDS));
  const purpose = parseName("purpose", purposeName, [...ROUTE_IDS, "*"]);
  const purposes = purpose === "*" ? ROUTE_IDS : [purpose];
  const kinds = purposes.map((routeId) => getUrlPolicy(platform, routeId)(url.trim()).kind);
  return [...new Set(kinds)].join();
}

async function* streamVerdicts(): AsyncGenerator<string> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    if (!line.trim() || HEADER_ROW.test(line)) continue;
    let verdict: string;
    try {
      verdict = judgeLine(line);
    } catch (error) {
      throw new Error(`Line ${lineNumber}: ${(error as Error).message}`);
    }
    yield `${verdict}\n`;
  }
}

/** Writes only on a change, because Metro or a test run may be reading the file. */
async function updateGuardBundle(): Promise<void> {
  const { generateModule } = await import("./generators/guardBundle");
  const source = generateModule();
  if (existsSync(BUNDLE_PATH) && readFileSync(BUNDLE_PATH, "utf8") === source) return;
  mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  writeFileSync(BUNDLE_PATH, source);
}

async function* streamScript(platformName: string, purposeName: string): AsyncGenerator<string> {
  const platform = getPlatform(parseName("platform", platformName, PLATFORM_IDS));
  const purpose = parseName("purpose", purposeName, ROUTE_IDS);
  await updateGuardBundle();
  const { buildGuardScript, getDefaultHideRules } = await import("@/lib/guardScript");
  yield buildGuardScript({ platform, purpose, hideRules: getDefaultHideRules(platform) });
}

async function runCommand([command, ...operands]: string[]): Promise<void> {
  const [platformName = "", purposeName = ""] = operands;
  if (command === "verdict" && operands.length === 0) {
    await pipeline(streamVerdicts(), process.stdout, { end: false });
  } else if (command === "script" && operands.length === 2) {
    await pipeline(streamScript(platformName, purposeName), process.stdout, { end: false });
  } else {
    throw new Error(USAGE);
  }
}

runCommand(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  process.stdin.destroy();
  // A reader such as `head` has closed the pipe.
  if (error.code === "EPIPE") return;
  console.error(error.message);
  process.exitCode = 1;
});
