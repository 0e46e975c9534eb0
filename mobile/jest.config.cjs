// Jest loads CommonJS only, so it must transform packages that ship ES modules, JSX or Flow.
const UNCOMPILED_PACKAGES = [
  "[^/]*react-native",
  "@?expo",
  "@gorhom",
  "@react-navigation",
  "@shopify/flash-list",
  "nativewind",
  "uuid",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/native"],
    testEnvironment: "<rootDir>/test/native/support/environment.cjs",
    resolver: "<rootDir>/test/native/support/resolver.cjs",
    setupFilesAfterEnv: [
      "<rootDir>/test/native/support/setupViews.js",
      "<rootDir>/test/native/support/setup.js",
    ],
    moduleNameMapper: {
      "^@(app|features|shared)/(.*)$": "<rootDir>/src/$1/$2",
      // Metro uses the source too. The worklets in the compiled build capture all of React Native.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    },
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
      "/node_modules/(@react-native/babel-preset|react-native-[^/]+/plugin)/",
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: 2,
  // With a cold cache, a file's first test waits for Babel to compile React Native.
  testTimeout: 180_000,
};
