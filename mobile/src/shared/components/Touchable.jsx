import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { sizes } from "@shared/theme/tokens.json";

/** The base of every control: a button role, the minimum target size and pressed feedback. */
export default function Touchable({ style, disabled, ...pressableProps }) {
  // NativeWind's wrapper drops Pressable's function-valued style on native, so this is state.
  const [isPressed, setIsPressed] = useState(false);

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[styles.target, style, isPressed && !disabled && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
  pressed: { opacity: 0.65 },
});
