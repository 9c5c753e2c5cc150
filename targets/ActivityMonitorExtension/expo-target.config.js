const {
  createConfig,
} = require("react-native-device-activity/config-plugin/createExpoTargetConfig");

module.exports = (config) => ({
  ...createConfig("device-activity-monitor")(config),
  deploymentTarget: config.ios.deploymentTarget,
});
