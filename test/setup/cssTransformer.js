// Compiles src/global.css to NativeWind's native style rules, as Metro does for the app.
const { execFileSync } = require("node:child_process");
const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");

const repositoryRoot = path.dirname(require.resolve("../../package.json"));

function listComponentFiles(directory) {
  return fs
    .readdirSync(path.join(repositoryRoot, directory), { recursive: true })
    .filter((file) => file.endsWith(".tsx"))
    .map((file) => path.join(directory, file));
}

function compileNativeStyles(filename) {
  const { cssToReactNativeRuntime } = require("react-native-css-interop/css-to-rn");
  const cliPath = require.resolve("tailwindcss/lib/cli.js");
  const css = execFileSync(process.execPath, [cliPath, "--input", filename], {
    cwd: repositoryRoot,
    env: { ...process.env, NATIVEWIND_OS: "ios" },
    stdio: "pipe",
  });
  return cssToReactNativeRuntime(css, { inlineRem: 16 });
}

module.exports = {
  /** The output also depends on the theme and on the class names in every component. */
  getCacheKey(source) {
    const inputFiles = [
      module.filename,
      "package-lock.json",
      "tailwind.config.js",
      "src/constants/colors.ts",
      ...["src", "device"].flatMap(listComponentFiles),
    ];
    const hash = createHash("sha1").update(source);
    for (const file of inputFiles) hash.update(fs.readFileSync(path.resolve(repositoryRoot, file)));
    return hash.digest("hex");
  },

  process(_source, filename) {
    const styles = JSON.stringify(compileNativeStyles(filename));
    // Under NODE_ENV=test, NativeWind does not register the core components by itself.
    return {
      code: `
        require("react-native-css-interop/dist/runtime/components");
        require("react-native-css-interop/dist/runtime/native/styles").injectData(${styles});
      `,
    };
  },
};
