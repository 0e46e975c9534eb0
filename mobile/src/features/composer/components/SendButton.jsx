import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Touchable from "@shared/components/Touchable";
import { colors, radii } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import { useCanSubmit } from "../hooks/useCanSubmit";

const DOUBLE_TAP_INTERVAL_MS = 400;

export default function SendButton({
  composer,
  isEditing,
  isEnabled,
  onPress,
}) {
  const { t } = useTranslation();
  const [isDebouncing, setIsDebouncing] = useState(false);
  const canSend = useCanSubmit(composer) && isEnabled && !isDebouncing;

  function handlePress() {
    // Save brings back unfinished text, which the second tap of a double tap would publish.
    if (isEditing) {
      setIsDebouncing(true);
      setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_INTERVAL_MS);
    }
    onPress();
  }

  return (
    <Touchable
      disabled={!canSend}
      onPress={handlePress}
      style={[styles.button, canSend && styles.ready]}
    >
      <Typography
        variant="headline"
        color={canSend ? "inverse" : "muted"}
        maxFontSizeMultiplier={1.3}
      >
        {isEditing ? t("composer.save") : t("composer.send")}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  ready: { borderColor: colors.action, backgroundColor: colors.action },
});
