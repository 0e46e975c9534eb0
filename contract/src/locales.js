export const SUPPORTED_LOCALES = Object.freeze(["en", "de", "fr"]);
export const DEFAULT_LOCALE = "en";

/** Returns the first supported language in `languageTags` (such as "de-AT"), or DEFAULT_LOCALE. */
export function resolveLocale(languageTags) {
  const languages = languageTags.map((tag) =>
    tag.split(/[-_]/)[0].toLowerCase(),
  );
  return (
    languages.find((language) => SUPPORTED_LOCALES.includes(language)) ??
    DEFAULT_LOCALE
  );
}
