import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii, sizes, textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { backgroundColor: colors.action, color: "inverse" },
  secondary: { backgroundColor: colors.field, color: "primary" },
  destructive: { backgroundColor: colors.field, color: "danger" },
};

export default function Button({
  label,
  icon: Icon,
  variant = "primary",
  isBusy = false,
  disabled = false,
  style,
  onPress,
}) {
  const { backgroundColor, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor },
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={textColors[color]} />}
      {Icon && !isBusy && <Icon size={18} color={textColors[color]} />}
      <Typography variant="headline" color={color} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: sizes.button,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, textAlign: "center" },
  disabled: { opacity: 0.4 },
});
