import { StyleSheet } from "react-native";
import { colors, fonts, radii, textColors, typeScale } from "./tokens.json";

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: "center" },
  deletedText: { textDecorationLine: "line-through" },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    paddingVertical: 10,
    paddingHorizontal: 13,
  },
  failedCard: { borderColor: colors.failedBorder },
  inputText: {
    color: textColors.primary,
    fontFamily: fonts.regular,
    fontSize: typeScale.headline.fontSize,
  },
});
