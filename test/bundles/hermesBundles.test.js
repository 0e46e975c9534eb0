import assert from "node:assert/strict";
import fs from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { OUTPUT_DIRECTORY, runExpo } from "./runExpo.js";

const API_URL = "https://live.example.org";
const MAX_BUNDLE_BYTES = 7_000_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, "bundles");

// Metro caches inlined settings in TMPDIR. A shared cache could put API_URL into a real release.
const CACHE_DIRECTORY = path.join(OUTPUT_DIRECTORY, "bundleCache");

function exportBundles(apiUrl, outputDirectory) {
  return runExpo(
    ["expo", "export", "--source-maps", "--output-dir", outputDirectory],
    {
      environment: { EXPO_PUBLIC_API_URL: apiUrl, TMPDIR: CACHE_DIRECTORY },
    },
  );
}

function readExportedFile(relativePath) {
  return fs.readFile(path.join(EXPORT_DIRECTORY, relativePath));
}

async function readBundle(platform) {
  const { fileMetadata } = JSON.parse(await readExportedFile("metadata.json"));
  const bundlePath = fileMetadata[platform].bundle;
  const { sources, sourcesContent } = JSON.parse(
    await readExportedFile(`${bundlePath}.map`),
  );
  return {
    bytecode: await readExportedFile(bundlePath),
    sources,
    sourcesContent,
  };
}

await fs.mkdir(CACHE_DIRECTORY, { recursive: true });
await exportBundles(API_URL, EXPORT_DIRECTORY);
const bundlesByPlatform = {
  ios: await readBundle("ios"),
  android: await readBundle("android"),
};

for (const [platform, { bytecode, sources, sourcesContent }] of Object.entries(
  bundlesByPlatform,
)) {
  test(`the ${platform} bundle is Hermes bytecode`, () => {
    assert.equal(bytecode.readBigUInt64LE(), HERMES_MAGIC_NUMBER);
  });

  test(`the ${platform} bundle is at most 7 MB`, (context) => {
    context.diagnostic(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB`);

    assert.ok(bytecode.length <= MAX_BUNDLE_BYTES);
  });

  test(`the ${platform} bundle has no module from dev/ or test/`, () => {
    const ownSources = sources.filter(
      (source) => !source.includes("node_modules/"),
    );

    assert.ok(ownSources.includes("/mobile/index.js"));
    assert.deepEqual(
      ownSources.filter((source) => /\/(dev|test)\//.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle has the compiled text styles`, () => {
    assert.ok(
      sourcesContent.some((content) => /"text-body":.+fontSize/.test(content)),
    );
  });

  test(`the ${platform} bundle has the configured server address`, () => {
    assert.ok(bytecode.includes(API_URL));
  });
}

for (const apiUrl of [
  undefined,
  "http://live.example.org",
  "live.example.org",
]) {
  test(`a release build fails when the server address is ${apiUrl}`, async () => {
    await assert.rejects(
      exportBundles(apiUrl, path.join(OUTPUT_DIRECTORY, "refusedBundles")),
      /EXPO_PUBLIC_API_URL must be an https URL/,
    );
  });
}
