import { countCharacters } from "@scenewire/contract/text";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Typography from "@shared/theme/Typography";
import { MAX_LENGTH_BY_FIELD } from "../utils/composerValues";

const NEAR_LIMIT_FRACTION = 0.8;

export default function LengthCounter({
  control,
  name,
  isAlwaysVisible = false,
  style,
}) {
  const { t } = useTranslation();
  const length = countCharacters(useWatch({ control, name }));
  const maxLength = MAX_LENGTH_BY_FIELD[name];
  if (!isAlwaysVisible && length < maxLength * NEAR_LIMIT_FRACTION) return null;

  const isTooLong = length > maxLength;
  return (
    <Typography
      variant="chip"
      color={isTooLong ? "danger" : "muted"}
      style={[styles.counter, style]}
    >
      {isTooLong && `${t("composer.tooLong")} · `}
      {`${length} / ${maxLength}`}
    </Typography>
  );
}

const styles = StyleSheet.create({
  counter: { textAlign: "right" },
});
