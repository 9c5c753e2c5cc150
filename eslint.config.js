const expoConfig = require("eslint-config-expo/flat");
const lingui = require("eslint-plugin-lingui");
const { defineConfig } = require("eslint/config");

// A directory of src/ may import from its own row and the rows below it.
const layers = [
  ["app"],
  ["components"],
  ["hooks"],
  ["contexts"],
  ["store"],
  ["i18n"],
  ["lib", "platforms", "services"],
  ["types", "constants", "generated"],
];

const toSourcePaths = (names) => names.map((name) => `./src/${name}`);

const zones = [
  ...layers.map((names, index) => ({
    target: toSourcePaths(names),
    from: toSourcePaths(["guard", ...layers.slice(0, index).flat()]),
  })),
  {
    target: "./src/guard",
    from: toSourcePaths(layers.flat().filter((name) => name !== "lib" && name !== "types")),
  },
  { target: "./src", from: ["./device", "./modules", "./dev", "./test"] },
  { target: ["./index.ts", "./device", "./modules"], from: ["./dev", "./test"] },
  // Practice sites that were derived from the adapters could not test them.
  { target: "./dev/practice", from: "./src" },
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "dev/.data/", "src/generated/", "ios/", "android/"] },
  expoConfig,
  { rules: { "import/no-restricted-paths": ["error", { zones }] } },
  { files: ["{src,device}/**/*.{ts,tsx}"], ...lingui.configs["flat/recommended"] },
  {
    // Text goes through Lingui, and a bare string outside <Text> is an error on a phone only.
    files: ["{src,device}/**/*.tsx"],
    rules: {
      "no-restricted-syntax": [
        "error",
        "JSXText[value=/\\S/]",
        "JSXElement > JSXExpressionContainer > Literal",
      ],
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
