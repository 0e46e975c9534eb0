import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import TextButton from "@shared/components/TextButton";
import { commonStyles } from "@shared/theme/commonStyles";
import { colors, radii } from "@shared/theme/tokens.json";

const DELAYS_IN_MINUTES = [5, 15, 30, 60];

export default function DelayChoices({ selectedMinutes, onSelect }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" style={[commonStyles.wrappingRow, styles.choices]}>
      {DELAYS_IN_MINUTES.map((minutes) => {
        const isSelected = minutes === selectedMinutes;
        return (
          <TextButton
            key={minutes}
            role="radio"
            aria-checked={isSelected}
            variant="label"
            color={isSelected ? "inverse" : "primary"}
            label={
              minutes < 60
                ? t("schedule.plusMinutes", { minutes })
                : t("schedule.plusHours", { hours: minutes / 60 })
            }
            onPress={() => onSelect(minutes)}
            style={[styles.choice, isSelected && styles.selected]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { marginBottom: 6 },
  choice: {
    flexGrow: 1,
    minWidth: "21%",
    alignItems: "center",
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radii.pill,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
});
