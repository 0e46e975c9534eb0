import { MFA_CODE_LENGTH } from "@scenewire/contract/limits";
import { normalizeMfaCode } from "@scenewire/contract/text";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Input from "@shared/components/Input";
import { colors, radii, textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";

/** One invisible input over the digit boxes, so that paste and autofill work. */
export default function CodeInput({ value, isInvalid, onChange, onSubmit }) {
  const { t } = useTranslation();

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: MFA_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.current,
              isInvalid && styles.invalid,
            ]}
          >
            <Typography variant="section">{value[index]}</Typography>
          </View>
        ))}
      </View>
      <Input
        aria-label={t("code.label")}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={(text) =>
          onChange(normalizeMfaCode(text).slice(0, MFA_CODE_LENGTH))
        }
        onSubmitEditing={onSubmit}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: 8 },
  box: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 60,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radii.field,
    backgroundColor: colors.input,
  },
  current: { borderColor: colors.action },
  invalid: { borderColor: textColors.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
});
