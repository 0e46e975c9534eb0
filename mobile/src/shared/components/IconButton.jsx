import { StyleSheet } from "react-native";
import { textColors } from "@shared/theme/tokens.json";
import Touchable from "./Touchable";

export default function IconButton({
  icon: Icon,
  label,
  size = 24,
  color = "primary",
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon size={size} color={textColors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
});
