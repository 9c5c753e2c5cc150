// Hermes keeps no function source, so the guard ships as a string that is bundled ahead of time.
import path from "node:path";

import { buildSync } from "esbuild";
import { minify } from "uglify-js";

// Keys of GuardConfig, Verdict and the bundle's own objects. A name must not be listed if the
// guard also uses it on a DOM object, in a message or in a command.
const INTERNAL_KEYS = [
  "\\w+(Patterns|Rewrites)|hosts|ignoredPathPrefix",
  "urlRules|purpose|hideTargets|selector|paths|shadowHost|effect",
  "kind|itemId|isSignIn|routeId|rewriteUrl|singleItemUrl|isOwnHost|path",
  "slide|sibling|track|scroller|snapshot|elements|time|isInScope",
];
// Parameters of the enclosing function, which get short names.
const ALIASED_GLOBALS =
  "window,document,history,location,Object,Math,Element,getComputedStyle,HTMLMediaElement";

const UGLIFY_OPTIONS = {
  module: false,
  compress: { passes: 3, hoist_vars: true },
  enclose: `${ALIASED_GLOBALS}:${ALIASED_GLOBALS}`,
};

export function generateModule(): string {
  const { outputFiles, mangleCache } = buildSync({
    entryPoints: [path.join(__dirname, "../../src/guard/index.ts")],
    bundle: true,
    minify: true,
    mangleProps: new RegExp(`^(${INTERNAL_KEYS.join("|")})$`),
    mangleCache: {},
    format: "esm",
    // In strict mode, a wrapper that cannot be assigned throws.
    banner: { js: '"use strict";' },
    target: "es2020",
    write: false,
  });
  // UglifyJS inlines single-use functions, which esbuild does not.
  const { code, error } = minify(
    outputFiles.map((file) => file.text),
    UGLIFY_OPTIONS,
  );
  if (error) throw error;
  return `export const GUARD_BUNDLE: string = ${JSON.stringify(code)};
export const MANGLED_KEYS: Record<string, string> = ${JSON.stringify(mangleCache)};
`;
}
