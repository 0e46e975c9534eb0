import { StyleSheet, View } from "react-native";
import Touchable from "@shared/components/Touchable";
import { colors, radii, sizes, textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";

/** An icon and a label, with `children` at the end. It is a button when it has `onPress`. */
export default function SheetRow({
  icon: Icon,
  label,
  color = "primary",
  children,
  ...touchableProps
}) {
  const Container = touchableProps.onPress ? Touchable : View;

  return (
    <Container
      style={[styles.row, touchableProps.disabled && styles.disabled]}
      {...touchableProps}
    >
      <Icon size={20} color={textColors[color]} />
      <Typography variant="row" color={color} style={styles.label}>
        {label}
      </Typography>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: sizes.sheetRow,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.sheetRow,
  },
  label: { flex: 1, paddingVertical: 8 },
  disabled: { opacity: 0.4 },
});
