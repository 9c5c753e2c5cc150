import { buildSync } from "esbuild";
import path from "node:path";

const bundles = new Map<string, string>();

/** Bundles `entryPath`, relative to dev/practice, on first use. */
export function getBundle(entryPath: "client/main.ts" | "styles/index.css"): string {
  let bundle = bundles.get(entryPath);
  if (!bundle) {
    const { outputFiles } = buildSync({
      entryPoints: [path.join(__dirname, "..", entryPath)],
      bundle: true,
      minify: true,
      write: false,
    });
    bundle = outputFiles.map((file) => file.text).join("");
    bundles.set(entryPath, bundle);
  }
  return bundle;
}
