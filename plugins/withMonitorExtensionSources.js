const fs = require("node:fs");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

const TARGET_DIRECTORY = "targets/ActivityMonitorExtension";

const LIBRARY_FILES = [
  `${TARGET_DIRECTORY}/DeviceActivityMonitorExtension.swift`,
  `${TARGET_DIRECTORY}/Info.plist`,
  "ios/Shared.swift",
];

/**
 * Copies the sources of the extension that ends a pause. The library's `copyToTargetFolder` option
 * would add two unused extensions, each needing Apple's approval, and require iOS 18 for all three.
 */
module.exports = function withMonitorExtensionSources(config) {
  return withDangerousMod(config, [
    "ios",
    (modConfig) => {
      for (const file of LIBRARY_FILES) {
        fs.copyFileSync(
          require.resolve(`react-native-device-activity/${file}`),
          path.join(modConfig.modRequest.projectRoot, TARGET_DIRECTORY, path.basename(file)),
        );
      }
      return modConfig;
    },
  ]);
};
