import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { commonStyles } from "@shared/theme/commonStyles";
import { colors, radii, sizes } from "@shared/theme/tokens.json";

const CARD_OPACITIES = [1, 0.7, 0.4];

export default function SkeletonCards() {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={styles.list}
    >
      {CARD_OPACITIES.map((opacity) => (
        <View key={opacity} style={[commonStyles.card, { opacity }]}>
          <View style={[styles.line, styles.longLine]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, padding: sizes.gutter },
  line: {
    width: "40%",
    height: 14,
    marginVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
  longLine: { width: "72%" },
});
