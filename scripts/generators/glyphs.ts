// Extracts each platform's glyph from its icon package, so that the app bundles only those paths.
import { readFileSync } from "node:fs";

import { PLATFORMS } from "@/platforms";

function readGlyph(icon: string): { path: string; viewBox: string } {
  const svg = readFileSync(require.resolve(icon), "utf8");
  const viewBox = /viewBox="([^"]+)"/.exec(svg)?.[1];
  const [path, ...otherPaths] = Array.from(svg.matchAll(/ d="([^"]+)"/g), (match) => match[1]);
  if (!viewBox || !path || otherPaths.length > 0) {
    throw new Error(`Icon "${icon}" must have a viewBox and exactly one path.`);
  }
  return { path, viewBox };
}

export function generateModule(): string {
  const glyphs = Object.fromEntries(PLATFORMS.map(({ id, glyph }) => [id, readGlyph(glyph.icon)]));
  return `export const GLYPHS: Record<string, { path: string; viewBox: string }> = ${JSON.stringify(glyphs, null, 2)};\n`;
}
