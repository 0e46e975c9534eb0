import assert from "node:assert/strict";
import fs from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";
import { SUPPORTED_LOCALES } from "@scenewire/contract/locales";
import { MOBILE_DIRECTORY, OUTPUT_DIRECTORY, runExpo } from "./runExpo.js";

const CONFIG_INPUTS = [
  "app.config.js",
  "assets",
  "locales",
  "package.json",
  "plugins",
];
const IOS_PERMISSION_KEYS = [
  "NSCameraUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

/** Runs `expo prebuild`, which only writes project files, on a copy of the app's configuration. */
async function generateNativeProjects() {
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const directory = await fs.mkdtemp(path.join(OUTPUT_DIRECTORY, "prebuild-"));
  for (const name of CONFIG_INPUTS) {
    await fs.cp(path.join(MOBILE_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
    });
  }
  await runExpo(["expo", "prebuild", "--no-install"], { cwd: directory });
  return directory;
}

/** Resolves to the source directory of every library that is linked into the `platform` app. */
async function listLinkedDirectories(platform) {
  const runAutolinking = async (command) =>
    JSON.parse(
      await runExpo([
        "expo-modules-autolinking",
        command,
        "--json",
        "--platform",
        platform,
      ]),
    );
  const expoModules = await runAutolinking("search");
  const { dependencies } = await runAutolinking("react-native-config");
  return [
    ...Object.values(expoModules).map((library) => library.path),
    ...Object.values(dependencies).map((library) => library.root),
  ];
}

async function readLibraryFiles(platform, pathPattern) {
  const files = [];
  for (const directory of await listLinkedDirectories(platform)) {
    const names = await fs.readdir(directory, { recursive: true });
    for (const name of names.filter((candidate) =>
      pathPattern.test(candidate),
    )) {
      const filePath = path.join(directory, name);
      files.push({ filePath, text: await fs.readFile(filePath, "utf8") });
    }
  }
  assert.ok(
    files.length > 10,
    `Only ${files.length} files match ${pathPattern}`,
  );
  return files;
}

function parsePermissions(manifest) {
  const tags = manifest.match(/<uses-permission[^>]*>/g) ?? [];
  const getNames = (selectedTags) =>
    selectedTags.map(
      (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1],
    );
  const isRemoval = (tag) => tag.includes('tools:node="remove"');
  return {
    requested: getNames(tags.filter((tag) => !isRemoval(tag))),
    blocked: getNames(tags.filter(isRemoval)),
  };
}

const projectDirectory = await generateNativeProjects();
after(() => fs.rm(projectDirectory, { recursive: true }));

const readProjectFile = (relativePath) =>
  fs.readFile(path.join(projectDirectory, relativePath), "utf8");
const manifest = await readProjectFile(
  "android/app/src/main/AndroidManifest.xml",
);
const infoPlist = await readProjectFile("ios/Scenewire/Info.plist");
const appPermissions = parsePermissions(manifest);
const libraryManifests = await readLibraryFiles(
  "android",
  /^android\/src\/main\/AndroidManifest\w*\.xml$/,
);
const libraryPermissions = libraryManifests.flatMap(
  ({ text }) => parsePermissions(text).requested,
);

test("Android blocks every location permission", () => {
  assert.deepEqual(
    appPermissions.blocked.filter((name) => name.includes("LOCATION")).sort(),
    [
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_MEDIA_LOCATION",
    ],
  );
});

test("no Android library asks for a location permission", () => {
  assert.deepEqual(
    libraryPermissions.filter((name) => name.includes("LOCATION")),
    [],
  );
});

test("the Android app and its libraries get only the permissions that the app uses", () => {
  const granted = [...appPermissions.requested, ...libraryPermissions].filter(
    (name) => !appPermissions.blocked.includes(name),
  );

  assert.deepEqual(
    new Set(granted),
    new Set([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]),
  );
});

test("Android makes no cloud backup of the app's data", () => {
  assert.match(manifest, /android:allowBackup="false"/);
});

test("Android gives AsyncStorage more than its default 6 MB", async () => {
  assert.match(
    await readProjectFile("android/gradle.properties"),
    /^AsyncStorage_db_size_in_MB=64$/m,
  );
});

test("iOS declares only the camera and photo library permissions", () => {
  assert.deepEqual(
    infoPlist.match(/NS\w+UsageDescription/g).sort(),
    IOS_PERMISSION_KEYS,
  );
});

test("no iOS library uses the location manager", async () => {
  const files = await readLibraryFiles("ios", /^(ios|apple)\/.*\.(swift|mm?)$/);

  assert.deepEqual(
    files
      .filter(({ text }) => text.includes("CLLocationManager"))
      .map(({ filePath }) => filePath),
    [],
  );
});

test("iOS has different permission texts for each language", async () => {
  const tables = await Promise.all(
    SUPPORTED_LOCALES.map((locale) =>
      readProjectFile(
        `ios/Scenewire/Supporting/${locale}.lproj/InfoPlist.strings`,
      ),
    ),
  );

  for (const key of IOS_PERMISSION_KEYS) {
    const texts = tables.map(
      (table) => new RegExp(`${key}"? = "(.+)";`).exec(table)[1],
    );
    assert.equal(new Set(texts).size, SUPPORTED_LOCALES.length);
  }
});

test("release builds do not allow plain http to the internet", () => {
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

// toastify-react-native depends on 3.8 MB of icon fonts, and the app's toasts use none of them.
test("the icon fonts of react-native-vector-icons are not linked", async () => {
  const directories = await listLinkedDirectories("ios");

  assert.deepEqual(
    directories.filter((directory) =>
      directory.endsWith("react-native-vector-icons"),
    ),
    [],
  );
});
