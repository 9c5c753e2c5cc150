const expoPreset = require("jest-expo/jest-preset");

const untranspiledPackages = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "nativewind",
  "lucide-react-native",
  "@shopify/flash-list",
  "@badrap/valita",
];

const sourceAlias = { "^@/(.*)$": "<rootDir>/src/$1" };

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: "100%",
  projects: [
    {
      // Pure rules and Node tooling start faster without the React Native preset.
      displayName: "node",
      testMatch: ["<rootDir>/test/{lib,platforms,tooling}/**/*.test.ts"],
      transform: {
        "\\.[jt]s$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }],
      },
      transformIgnorePatterns: ["node_modules/(?!expo/)"],
      moduleNameMapper: sourceAlias,
      setupFiles: ["<rootDir>/test/setup/hermesGlobals.ts"],
    },
    {
      displayName: "react-native",
      preset: "jest-expo",
      testMatch: ["<rootDir>/test/{store,components,device}/**/*.test.{ts,tsx}"],
      resolver: "react-native-worklets/jest/resolver.js",
      transform: {
        "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"],
        "\\.po$": "<rootDir>/test/setup/poTransformer.js",
        "\\.css$": "<rootDir>/test/setup/cssTransformer.js",
      },
      transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join("|")})`],
      moduleNameMapper: sourceAlias,
      setupFiles: [
        "<rootDir>/test/setup/hermesGlobals.ts",
        "<rootDir>/test/setup/nativeModules.ts",
      ],
    },
  ],
};
