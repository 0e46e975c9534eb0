import ArrowDown from "lucide-react-native/icons/arrow-down";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Touchable from "@shared/components/Touchable";
import { commonStyles } from "@shared/theme/commonStyles";
import { colors, radii, textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";

export default function JumpToEndButton({ newEntryCount, onPress }) {
  const { t } = useTranslation();
  const label =
    newEntryCount > 0
      ? t("thread.newEntries", { count: newEntryCount })
      : t("thread.jumpToEnd");

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[commonStyles.row, styles.pill]}
    >
      <ArrowDown size={18} color={textColors.inverse} />
      {newEntryCount > 0 && (
        <Typography variant="bodyStrong" color="inverse">
          {label}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: "absolute",
    bottom: 10,
    alignSelf: "center",
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
    boxShadow: `0 2px 12px ${colors.scrim}`,
  },
});
