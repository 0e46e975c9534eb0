import path from "node:path";
import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import globals from "globals";
import missingOnHermes from "./mobile/test/native/support/missingOnHermes.json" with { type: "json" };

const APP_FILES = ["mobile/index.js", "mobile/src/**/*.{js,jsx}"];
const DEV_ENTRY_FILES = ["dev/index.js", "dev/browser/**/*.{js,jsx}"];
const JEST_FILES = ["mobile/test/native/**/*.{js,jsx}"];
const HERMES_FILES = [...APP_FILES, "contract/src/**/*.js"];
const PAGE_SCRIPT_FILES = ["server/src/**/public/**/*.js"];
// Playwright runs in Node and evaluates callbacks in the page.
const PLAYWRIGHT_FILES = ["test/{browser,screenshots,bench/app}/**/*.js"];

// Directories in mobile/src, top layer first. Each may import only itself and lower layers.
const APP_LAYERS = [
  ["app"],
  ["features/settings", "features/tickers", "features/thread"],
  ["features/composer"],
  ["features/outbox"],
  ["features/photos", "features/auth"],
  ["shared"],
];

const layerZones = APP_LAYERS.flatMap((layer, index) =>
  layer.map((directory) => ({
    target: directory,
    from: APP_LAYERS.slice(0, index + 1)
      .flat()
      .filter((other) => other !== directory),
    message: `${directory} may import only lower layers (see APP_LAYERS in eslint.config.js).`,
  })),
).filter((zone) => zone.from.length > 0);

const hermesGlobals = {
  // Expo's config declares every browser global, `crypto` and `document` included.
  ...Object.fromEntries(
    Object.keys(globals.browser).map((name) => [name, "off"]),
  ),
  ...globals["react-native"],
  structuredClone: "readonly",
  TextDecoder: "readonly",
  TextEncoder: "readonly",
  // These two would hide a missing import of the component or class of the same name.
  File: "off",
  Text: "off",
};

const propertiesMissingOnPhone = [
  ...Object.entries(missingOnHermes.staticMembers).flatMap(([object, names]) =>
    names.map((property) => ({ object, property })),
  ),
  ...Object.values(missingOnHermes.instanceMethods).flatMap((names) =>
    names.map((property) => ({ property })),
  ),
].map((restriction) => ({
  ...restriction,
  message: "React Native on Hermes does not provide it.",
}));

const devImportPattern = {
  regex: "^(\\..*|@scenewire)/(dev|test)(/|$)",
  message:
    "Product code must not import dev/ or test/. Pass stand-ins as arguments.",
};

function restrictImports(...patterns) {
  return {
    "no-restricted-imports": [
      "error",
      { patterns: [devImportPattern, ...patterns] },
    ],
  };
}

function createWorkspacePattern(workspace) {
  return {
    regex: `^(\\.\\.(/\\.\\.)*|@scenewire)/${workspace}(/|$)`,
    message:
      "The app and the server share code only through @scenewire/contract.",
  };
}

const nodeImportPattern = {
  regex: "^node:",
  message: "This code runs on Hermes, which has no Node modules.",
};

export default defineConfig([
  globalIgnores([
    "**/.expo",
    "**/.output",
    "**/dist",
    "mobile/android",
    "mobile/ios",
  ]),
  {
    name: "Expo",
    files: [...APP_FILES, ...DEV_ENTRY_FILES, ...JEST_FILES],
    extends: [expoConfig],
    languageOptions: {
      ecmaVersion: "latest",
      parserOptions: { ecmaVersion: "latest" },
    },
    settings: {
      // This resolver reads the aliases in jsconfig.json. It does no type checking.
      "import/resolver": {
        typescript: {
          project: path.join(import.meta.dirname, "mobile/jsconfig.json"),
        },
      },
    },
  },
  {
    name: "All code",
    extends: [js.configs.recommended],
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "no-var": "error",
      "object-shorthand": "error",
      "prefer-const": "error",
    },
  },
  {
    name: "Node globals",
    ignores: [...HERMES_FILES, ...DEV_ENTRY_FILES, ...PAGE_SCRIPT_FILES],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    name: "CommonJS globals",
    files: ["**/*.cjs"],
    languageOptions: { globals: globals.node },
  },
  {
    name: "Browser globals",
    files: [...DEV_ENTRY_FILES, ...PAGE_SCRIPT_FILES, ...PLAYWRIGHT_FILES],
    languageOptions: { globals: globals.browser },
  },
  {
    name: "Jest globals",
    files: JEST_FILES,
    languageOptions: {
      globals: { ...globals.node, ...globals.jest, nodeRuntime: "readonly" },
    },
  },
  {
    name: "Hermes",
    files: HERMES_FILES,
    languageOptions: { globals: hermesGlobals },
    rules: {
      "no-restricted-globals": [
        "error",
        {
          name: "__DEV__",
          message: "Product code behaves the same in development.",
        },
      ],
      "no-restricted-properties": ["error", ...propertiesMissingOnPhone],
    },
  },
  {
    name: "App imports",
    files: APP_FILES,
    rules: {
      ...restrictImports(nodeImportPattern, createWorkspacePattern("server")),
      "import/no-restricted-paths": [
        "error",
        {
          basePath: path.join(import.meta.dirname, "mobile/src"),
          zones: layerZones,
        },
      ],
    },
  },
  {
    name: "Server imports",
    files: ["server/src/**/*.js"],
    rules: restrictImports(createWorkspacePattern("mobile")),
  },
  {
    name: "Contract imports",
    files: ["contract/src/**/*.js"],
    rules: restrictImports(
      nodeImportPattern,
      createWorkspacePattern("mobile"),
      createWorkspacePattern("server"),
    ),
  },
]);
