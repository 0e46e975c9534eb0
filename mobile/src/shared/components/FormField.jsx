import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import FieldError from "./FieldError";
import Input from "./Input";

/** A labelled react-hook-form input with its validation message below it. */
export default function FormField({
  control,
  name,
  rules,
  label,
  accessory,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Typography aria-hidden variant="label" color="title">
        {label}
      </Typography>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        <Input
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {accessory}
      </View>
      {error && <FieldError message={error.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radii.field,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: textColors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: 14,
  },
  multiline: {
    minHeight: 80,
    maxHeight: 130,
    paddingVertical: 12,
    textAlignVertical: "top",
  },
});
