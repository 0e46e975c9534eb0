const { resolver } = require("jest-expo/jest-preset");
const resolveWorklets = require("react-native-worklets/jest/resolver");

const resolveReactNative = require(resolver);

/** Jest takes one resolver, and both React Native and Worklets need theirs. */
module.exports = function resolveModule(request, options) {
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (_request, { extensions }) =>
      resolveReactNative(request, { ...options, extensions }),
  });
};
