import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatDistance } from "date-fns/formatDistance";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { fr } from "date-fns/locale/fr";

const DATE_LOCALES = { en: enUS, de, fr };

/** Formats dates in `language` and the phone's time zone, relative to the day of `today`. */
export function createDateFormatter({ t, language, today }) {
  const locale = DATE_LOCALES[language];

  function formatTime(date) {
    return format(date, "HH:mm");
  }

  function formatDay(date) {
    const dayOffset = differenceInCalendarDays(date, today);
    if (dayOffset === -1) return t("dates.yesterday");
    if (dayOffset === 0) return t("dates.today");
    if (dayOffset === 1) return t("dates.tomorrow");
    const pattern = isSameYear(date, today)
      ? t("dates.dayPattern")
      : t("dates.dayAndYearPattern");
    return format(date, pattern, { locale });
  }

  function formatMonth(date) {
    return format(date, "LLLL yyyy", { locale });
  }

  function formatDayAndTime(date) {
    return `${formatDay(date)}, ${formatTime(date)}`;
  }

  /** The time alone for today, and the day too otherwise. */
  function formatTimestamp(date) {
    return isSameDay(date, today) ? formatTime(date) : formatDayAndTime(date);
  }

  function formatAge(timestampMs, now) {
    return formatDistance(Math.min(timestampMs, now), now, {
      locale,
      addSuffix: true,
    });
  }

  return {
    formatTime,
    formatDay,
    formatMonth,
    formatDayAndTime,
    formatTimestamp,
    formatAge,
  };
}
