import "intl-pluralrules";
import { DEFAULT_LOCALE } from "@scenewire/contract/locales";
import { createInstance } from "i18next";
import de from "./locales/de.json";
import en from "./locales/en.json";
import fr from "./locales/fr.json";

export function createI18n(locale) {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    fallbackLng: DEFAULT_LOCALE,
    resources: {
      en: { translation: en },
      de: { translation: de },
      fr: { translation: fr },
    },
    // React renders strings as text, so they need no HTML escaping.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return i18n;
}
