import path from "node:path";
import { isPublishedLate } from "@scenewire/contract/entries";
import { SUPPORTED_LOCALES } from "@scenewire/contract/locales";
import { Eta } from "eta";
import { splitAtLinks } from "./links.js";

/** Returns "scheduled", "running", "paused", "ended" or "archived". */
export function getTickerState({ status, lockReason }) {
  return lockReason === "none" ? status : lockReason;
}

function createHelpers({ i18n, locale }) {
  // Page scripts replace this text with the time in the browser's zone.
  const utcFormat = new Intl.DateTimeFormat(locale, {
    dateStyle: "medium",
    timeStyle: "short",
    timeZone: "UTC",
  });
  return {
    locale,
    t: i18n.getFixedT(locale, ["embed", "dashboard"]),
    formatTime: (timestamp) => `${utcFormat.format(new Date(timestamp))} UTC`,
    getTickerState,
    isPublishedLate,
    splitAtLinks,
  };
}

/** Renders the Eta templates under src/. `<%= %>` escapes; `<%~ %>` is only for rendered markup. */
export function createRenderer({ i18n }) {
  const eta = new Eta({
    views: path.dirname(import.meta.dirname),
    cache: true,
    rmWhitespace: true,
  });
  const helpersByLocale = Object.fromEntries(
    SUPPORTED_LOCALES.map((locale) => [
      locale,
      createHelpers({ i18n, locale }),
    ]),
  );

  return {
    renderView: (name, { locale, ...data }) =>
      eta.render(`/${name}`, { ...helpersByLocale[locale], ...data }),
  };
}
