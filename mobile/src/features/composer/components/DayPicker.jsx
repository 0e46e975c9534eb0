import { addMonths } from "date-fns/addMonths";
import { isSameMonth } from "date-fns/isSameMonth";
import { startOfDay } from "date-fns/startOfDay";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Calendar from "react-native-ui-datepicker";
import IconButton from "@shared/components/IconButton";
import { useDateFormatter } from "@shared/i18n/useDateFormatter";
import { commonStyles } from "@shared/theme/commonStyles";
import {
  colors,
  fonts,
  radii,
  sizes,
  textColors,
  typeScale,
} from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";

const MONDAY = 1;
const MAX_WEEK_COUNT = 6;

/** A month calendar. The header is ours, because the library labels its own in English only. */
export default function DayPicker({ day, minDay, onSelect }) {
  const { t, i18n } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const [month, setMonth] = useState(day);
  const isFirstMonth = isSameMonth(month, minDay);

  return (
    <View>
      <View style={commonStyles.row}>
        <IconButton
          icon={ChevronLeft}
          color={isFirstMonth ? "muted" : "primary"}
          label={t("schedule.previousMonth")}
          disabled={isFirstMonth}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Typography
          variant="headline"
          style={[commonStyles.fill, commonStyles.centeredText]}
        >
          {formatMonth(month)}
        </Typography>
        <IconButton
          icon={ChevronRight}
          label={t("schedule.nextMonth")}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <Calendar
        mode="single"
        hideHeader
        locale={i18n.language}
        firstDayOfWeek={MONDAY}
        date={day}
        minDate={startOfDay(minDay)}
        month={month.getMonth()}
        year={month.getFullYear()}
        containerHeight={(MAX_WEEK_COUNT + 1) * sizes.touchTarget}
        styles={calendarStyles}
        onChange={({ date }) => onSelect(new Date(date))}
      />
    </View>
  );
}

const calendarStyles = StyleSheet.create({
  weekday_label: {
    ...typeScale.chip,
    fontFamily: fonts.medium,
    color: textColors.muted,
  },
  day: { borderRadius: radii.field },
  day_label: {
    ...typeScale.body,
    fontFamily: fonts.medium,
    color: textColors.primary,
  },
  today: { backgroundColor: colors.field },
  selected: { backgroundColor: colors.action },
  selected_label: { color: textColors.inverse },
  disabled: { opacity: 0.3 },
});
