import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";
import { STATUS_BY_ERROR_CODE } from "@scenewire/contract/errorCodes";
import { createI18n } from "../../src/i18n/createI18n.js";

const SOURCE_DIRECTORY = path.join(import.meta.dirname, "../../src");
const i18n = createI18n();

function flattenTexts(texts, prefix = "") {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(locale) {
  const texts = ["embed", "dashboard"].flatMap((namespace) =>
    flattenTexts(i18n.getResourceBundle(locale, namespace)),
  );
  return Object.fromEntries(
    texts.map(([key, text]) => [key, text.match(/{{.+?}}/g)?.sort()]),
  );
}

const keys = Object.keys(getPlaceholdersByKey("en"));
const source = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => /^(web|embed|dashboard)\b.*\.(js|eta)$/.test(fileName))
  .map((fileName) =>
    fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"),
  )
  .join("\n");
const findInSource = (pattern) =>
  [...source.matchAll(pattern)].map(([, match]) => match);

describe("the texts of the embed and the dashboard", () => {
  for (const locale of ["de", "fr"]) {
    it(`have the same keys and placeholders in ${locale} as in English`, () => {
      assert.deepEqual(
        getPlaceholdersByKey(locale),
        getPlaceholdersByKey("en"),
      );
    });
  }

  it("include every key that the source names", () => {
    const missingKeys = findInSource(/\bt\("([\w.]+)"/g).filter(
      (key) => !keys.includes(key),
    );
    assert.deepEqual(missingKeys, []);
  });

  it("include no unused key", () => {
    const prefixes = findInSource(/\bt\(`([\w.]+)\$/g);
    const unusedKeys = keys.filter(
      (key) =>
        !source.includes(`"${key}"`) &&
        !prefixes.some((prefix) => key.startsWith(prefix)),
    );
    assert.deepEqual(unusedKeys, []);
  });

  it("explain every error code, except those of uploads", () => {
    const codes = [
      ...Object.keys(STATUS_BY_ERROR_CODE),
      ...findInSource(/new DashboardError\("(\w+)"/g),
    ];
    const unexplainedCodes = codes.filter(
      (code) => !keys.includes(`errors.${code}`),
    );
    assert.deepEqual(unexplainedCodes, ["image_invalid", "image_has_location"]);
  });
});
