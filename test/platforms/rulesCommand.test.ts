import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { text } from "node:stream/consumers";

import { buildGuardScript, getDefaultHideRules } from "@/lib/guardScript";
import { getPlatform } from "@/platforms";

import { MODEL_LABELLED_TSV, MODEL_LABELLED_URLS } from "./modelLabelledUrls";

function spawnRules(args) {
  return spawn(process.execPath, ["--import", "tsx", "scripts/rules.ts", ...args], {
    cwd: path.join(__dirname, "../.."),
  });
}

async function runRules(args, input) {
  const child = spawnRules(args);
  child.stdin.end(input);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "close"),
  ]);
  return { stdout, stderr, exitCode };
}

test.concurrent("verdict prints one word for each model-labelled row", async () => {
  const stdout = MODEL_LABELLED_URLS.map(({ expected }) => `${expected}\n`).join("");
  expect(await runRules(["verdict"], MODEL_LABELLED_TSV)).toMatchObject({ stdout, exitCode: 0 });
});

test.concurrent("verdict accepts a BOM, CRLF, blank lines and untidy names", async () => {
  const input =
    "\ufeffPlatform\tPurpose\tURL\r\n\r\n YouTube \t SEARCH\t https://youtube.com \r\n \t\r\nx\ttimed\thttps://x.com/ann";
  expect(await runRules(["verdict"], input)).toMatchObject({
    stdout: "feed\nallow\n",
    exitCode: 0,
  });
});

test.concurrent("verdict lists each distinct verdict for the purpose *", async () => {
  const { stdout } = await runRules(["verdict"], "x\t*\thttps://x.com/i/chat\n");
  expect(stdout).toBe("purpose,allow\n");
});

test.concurrent("verdict answers a line before the input ends", async () => {
  const child = spawnRules(["verdict"]);
  child.stdin.write("x\tsearch\thttps://x.com/home\n");
  const [chunk] = await once(child.stdout, "data");
  child.stdin.end();
  await once(child, "close");
  expect(String(chunk)).toBe("feed\n");
});

test.concurrent.each([
  ['Line 2: Unknown platform "myspace"', ["verdict"], "\nmyspace\tsearch\thttps://x.com/\n"],
  ['Line 1: Unknown purpose "scroll"', ["verdict"], "x\tscroll\thttps://x.com/\n"],
  ["Line 1: Expected three tab-separated columns", ["verdict"], "x search https://x.com/\n"],
  ['Unknown platform "myspace"', ["script", "myspace", "search"], undefined],
  ["Usage:", ["script", "x"], undefined],
])("fails with the message %s", async (message, args, input) => {
  expect(await runRules(args, input)).toEqual({
    stdout: "",
    stderr: expect.stringContaining(message),
    exitCode: 1,
  });
});

test.concurrent("script prints exactly what the app injects at default settings", async () => {
  const platform = getPlatform("youtube");
  const stdout = buildGuardScript({
    platform,
    purpose: "timed",
    hideRules: getDefaultHideRules(platform),
  });
  expect(await runRules(["script", "YouTube", "timed"])).toMatchObject({ stdout, exitCode: 0 });
});
