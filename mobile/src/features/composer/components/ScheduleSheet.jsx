import { addMinutes } from "date-fns/addMinutes";
import { format } from "date-fns/format";
import { isFuture } from "date-fns/isFuture";
import CalendarIcon from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import Button from "@shared/components/Button";
import Input from "@shared/components/Input";
import Sheet from "@shared/components/overlay/Sheet";
import SheetRow from "@shared/components/overlay/SheetRow";
import { useDateFormatter } from "@shared/i18n/useDateFormatter";
import { fonts, sizes } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import { resolveScheduledTime } from "../utils/resolveScheduledTime";
import DayPicker from "./DayPicker";
import DelayChoices from "./DelayChoices";

const DEFAULT_DELAY_MINUTES = 15;

function ScheduleForm({ initialDate, onConfirm }) {
  const { t } = useTranslation();
  const { formatDay, formatDayAndTime, formatTime } = useDateFormatter();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function createSelection(day, delayMinutes) {
    return { day, timeText: formatTime(day), delayMinutes, now: new Date() };
  }

  function createDelayedSelection(delayMinutes) {
    return createSelection(addMinutes(new Date(), delayMinutes), delayMinutes);
  }

  const [selection, setSelection] = useState(() =>
    initialDate && isFuture(initialDate)
      ? createSelection(new Date(initialDate), null)
      : createDelayedSelection(DEFAULT_DELAY_MINUTES),
  );
  const { date, error } = resolveScheduledTime(selection);

  function changeSelection(changes) {
    setSelection({
      ...selection,
      ...changes,
      delayMinutes: null,
      now: new Date(),
    });
    setIsCalendarOpen(false);
  }

  function toggleCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(!isCalendarOpen);
  }

  // The sheet may have been open for minutes, so the time is checked against the clock again.
  function confirm() {
    const currentSelection = { ...selection, now: new Date() };
    const result = resolveScheduledTime(currentSelection);
    if (result.date) onConfirm(result.date.toISOString());
    else setSelection(currentSelection);
  }

  return (
    <>
      <DelayChoices
        selectedMinutes={selection.delayMinutes}
        onSelect={(minutes) => setSelection(createDelayedSelection(minutes))}
      />
      <SheetRow
        icon={CalendarIcon}
        label={t("schedule.date")}
        aria-expanded={isCalendarOpen}
        onPress={toggleCalendar}
      >
        <Typography variant="row">{formatDay(selection.day)}</Typography>
      </SheetRow>
      {isCalendarOpen && (
        <DayPicker
          day={selection.day}
          minDay={selection.now}
          onSelect={(day) => changeSelection({ day })}
        />
      )}
      <SheetRow icon={Clock} label={t("schedule.time")}>
        <Input
          aria-label={t("schedule.time")}
          inputMode="decimal"
          selectTextOnFocus
          value={selection.timeText}
          onChangeText={(timeText) => changeSelection({ timeText })}
          style={styles.timeInput}
        />
      </SheetRow>
      <Typography
        aria-live="polite"
        variant="caption"
        color={error ? "danger" : "muted"}
        style={styles.summary}
      >
        {error
          ? t(`scheduleError.${error}`)
          : t("schedule.summary", {
              dayAndTime: formatDayAndTime(date),
              zone: format(date, "O"),
            })}
      </Typography>
      <Button
        label={t("schedule.confirm")}
        disabled={Boolean(error)}
        onPress={confirm}
      />
    </>
  );
}

/** Calls `onConfirm` with an ISO timestamp that is at least a minute ahead. */
export default function ScheduleSheet({ onClose, ...formProps }) {
  const { t } = useTranslation();

  return (
    <Sheet title={t("schedule.title")} onClose={onClose}>
      <ScheduleForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  timeInput: {
    width: "50%",
    minHeight: sizes.sheetRow,
    fontFamily: fonts.medium,
    textAlign: "right",
  },
  summary: { minHeight: 36, margin: 2 },
});
