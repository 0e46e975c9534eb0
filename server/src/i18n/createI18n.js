import fs from "node:fs";
import path from "node:path";
import { DEFAULT_LOCALE, SUPPORTED_LOCALES } from "@scenewire/contract/locales";
import i18next from "i18next";

function readNamespaces(locale) {
  const directory = path.join(import.meta.dirname, "locales", locale);
  return Object.fromEntries(
    fs
      .readdirSync(directory)
      .map((fileName) => [
        path.basename(fileName, ".json"),
        JSON.parse(fs.readFileSync(path.join(directory, fileName), "utf8")),
      ]),
  );
}

/** Creates an i18next instance with one namespace for each locales/<locale>/<namespace>.json. */
export function createI18n() {
  const i18n = i18next.createInstance();
  i18n.init({
    resources: Object.fromEntries(
      SUPPORTED_LOCALES.map((locale) => [locale, readNamespaces(locale)]),
    ),
    fallbackLng: DEFAULT_LOCALE,
    initAsync: false,
    // Templates escape their output, and plain-text mail must not be escaped.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
