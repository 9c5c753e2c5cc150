const fs = require("node:fs");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const TELEMETRY_OPT_OUTS = {
  "android.webkit.WebView.MetricsOptOut": "true",
  // expo-notifications links Firebase even when only local notifications are used.
  firebase_messaging_auto_init_enabled: "false",
  firebase_analytics_collection_enabled: "false",
};

function withTelemetryOptOuts(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    for (const [name, value] of Object.entries(TELEMETRY_OPT_OUTS)) {
      addMetaDataItemToMainApplication(application, name, value);
    }
    return modConfig;
  });
}

/** From Android 12, `allowBackup: false` does not stop a device-to-device transfer. */
function withDataExtractionRules(config) {
  const configWithResource = withDangerousMod(config, [
    "android",
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      fs.cpSync(
        require.resolve("./dataExtractionRules.xml"),
        path.join(platformProjectRoot, "app/src/main/res/xml/data_extraction_rules.xml"),
      );
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResource, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
}

/** Mods run in reverse order, so app.json must list this plugin before expo-notifications. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

module.exports = function withPrivacy(config) {
  return withPlugins(config, [
    withTelemetryOptOuts,
    withDataExtractionRules,
    withoutPushEntitlement,
  ]);
};
