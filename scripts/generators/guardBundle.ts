// Hermes keeps no function source, so the guard ships as a string that is bundled ahead of time.
import path from "node:path";

import { buildSync } from "esbuild";

export function generateModule(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, "../../src/guard/index.ts")],
    bundle: true,
    minify: true,
    format: "iife",
    target: "es2020",
    write: false,
  });
  const bundle = outputFiles.map((file) => file.text.trim()).join("");
  return `export const GUARD_BUNDLE: string = ${JSON.stringify(bundle)};\n`;
}
