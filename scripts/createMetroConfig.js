const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.dirname(require.resolve("../package.json"));

/** The shipped app and the dev entry are separate Expo projects with the same bundler set-up. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.sourceExts.push("po");
  config.transformer.babelTransformerPath = require.resolve("@lingui/metro-transformer/expo");
  return withNativeWind(config, {
    input: path.join(repositoryRoot, "src/global.css"),
    inlineRem: 16,
  });
}

module.exports = { createMetroConfig };
