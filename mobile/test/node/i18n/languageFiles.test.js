import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { STATUS_BY_ERROR_CODE } from "@scenewire/contract/errorCodes";
import { SUPPORTED_LOCALES } from "@scenewire/contract/locales";
import { OUTBOX_ERROR_CODES } from "../../../src/features/outbox/utils/outboxErrors.js";

const SOURCE_DIRECTORY = new URL("../../../src/", import.meta.url);
const PLURAL_SUFFIX = /(_ordinal)?_(one|two|few|many|other)$/;

// The values that the source appends to each group, as in t(`roles.${role}`).
const COMPUTED_KEYS = {
  closedReason: ["ended", "paused", "archived", "forbidden"],
  confirmation: ["published", "draft", "scheduled", "deleted", "changed"],
  errors: [
    ...Object.keys(STATUS_BY_ERROR_CODE),
    ...OUTBOX_ERROR_CODES,
    "storage_failed",
    "unknown",
  ],
  itemState: ["blocked", "sending", "held", "failed"],
  operation: [
    "published",
    "draft",
    "scheduled",
    "update",
    "delete",
    "removeImage",
    "publish",
  ],
  permissionDenied: ["camera", "library"],
  roles: ["editor", "desk", "admin"],
  scheduleError: ["invalid_time", "skipped_time", "too_soon"],
  tickerStatus: ["running", "scheduled", "ended", "paused", "archived"],
  waitReason: [
    "failed_item",
    "held_entry",
    "earlier_item",
    "sign_in",
    "connection",
    "retry",
  ],
};

function readSourceFile(relativePath) {
  return readFileSync(new URL(relativePath, SOURCE_DIRECTORY), "utf8");
}

function sortUnique(values) {
  return [...new Set(values)].sort();
}

function findInSource(pattern) {
  const sourcePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(
    (name) => /\.jsx?$/.test(name),
  );
  return sourcePaths.flatMap((sourcePath) =>
    [...readSourceFile(sourcePath).matchAll(pattern)].map((match) => match[1]),
  );
}

/** Returns `[key, text]` for every text of `locale`. */
function readTexts(locale) {
  const groups = JSON.parse(
    readSourceFile(`shared/i18n/locales/${locale}.json`),
  );
  return Object.entries(groups).flatMap(([group, texts]) =>
    Object.entries(texts).map(([name, text]) => [`${group}.${name}`, text]),
  );
}

function listPlaceholders(locale) {
  return sortUnique(
    readTexts(locale).flatMap(([key, text]) =>
      (text.match(/{{\w+}}/g) ?? []).map(
        (name) => key.replace(PLURAL_SUFFIX, "") + name,
      ),
    ),
  );
}

test("every group of computed keys in the source is listed here", () => {
  assert.deepEqual(
    sortUnique(findInSource(/\bt\(\[?`(\w+)\./g)),
    Object.keys(COMPUTED_KEYS),
  );
});

for (const locale of SUPPORTED_LOCALES) {
  const keys = readTexts(locale).map(([key]) => key);

  test(`${locale} has a text for every key and error code, and no unused text`, () => {
    const computedKeys = Object.entries(COMPUTED_KEYS).flatMap(
      ([group, names]) => names.map((name) => `${group}.${name}`),
    );
    const usedKeys = sortUnique([
      ...findInSource(/\bt\(\s*"([\w.]+)"/g),
      ...computedKeys,
    ]);
    assert.deepEqual(
      sortUnique(keys.map((key) => key.replace(PLURAL_SUFFIX, ""))),
      usedKeys,
    );
  });

  test(`${locale} has every plural form of its language`, () => {
    const pluralKeys = keys.filter((key) => PLURAL_SUFFIX.test(key));
    const expectedKeys = pluralKeys.flatMap((key) => {
      const rules = new Intl.PluralRules(locale, {
        type: key.includes("_ordinal") ? "ordinal" : "cardinal",
      });
      return rules
        .resolvedOptions()
        .pluralCategories.map((category) => key.replace(/[a-z]+$/, category));
    });
    assert.deepEqual(sortUnique(pluralKeys), sortUnique(expectedKeys));
  });

  test(`${locale} uses the same placeholders as English`, () => {
    assert.deepEqual(listPlaceholders(locale), listPlaceholders("en"));
  });
}
