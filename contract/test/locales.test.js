import assert from "node:assert/strict";
import { test } from "node:test";
import { resolveLocale } from "../src/locales.js";

test("resolveLocale returns the first supported language, ignoring its region", () => {
  assert.equal(resolveLocale(["it-CH", "DE_ch", "fr"]), "de");
});

test("resolveLocale falls back to English", () => {
  assert.equal(resolveLocale(["ja-JP"]), "en");
});
