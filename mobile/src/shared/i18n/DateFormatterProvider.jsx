import { startOfDay } from "date-fns/startOfDay";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "@shared/hooks/useNow";
import { createDateFormatter } from "./createDateFormatter";
import { DateFormatterContext } from "./useDateFormatter";

const DAY_CHECK_INTERVAL_MS = 10_000;

/** Renews the formatter when the language changes and at midnight, when "Today" changes meaning. */
export default function DateFormatterProvider({ children }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const today = startOfDay(useNow(DAY_CHECK_INTERVAL_MS)).getTime();
  const formatter = useMemo(
    () => createDateFormatter({ t, language, today }),
    [t, language, today],
  );

  return (
    <DateFormatterContext value={formatter}>{children}</DateFormatterContext>
  );
}
