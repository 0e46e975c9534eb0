const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Returns the Metro configuration for an Expo project in `projectRoot` that bundles this app. */
module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(projectRoot, "tailwind.config.cjs"),
    disableTypeScriptGeneration: true,
  });
};
