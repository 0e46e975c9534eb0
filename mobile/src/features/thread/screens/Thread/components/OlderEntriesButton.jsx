import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import TextButton from "@shared/components/TextButton";
import { sizes, textColors } from "@shared/theme/tokens.json";

/** Keeps its height in every state, so that the rows below it never move. */
export default function OlderEntriesButton({
  hasOlderEntries,
  status,
  onPress,
}) {
  const { t } = useTranslation();
  const isLoading = status === "pending";

  return (
    <View style={styles.header}>
      {isLoading && (
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={textColors.muted}
        />
      )}
      {hasOlderEntries && !isLoading && (
        <TextButton
          variant="label"
          color="muted"
          label={
            status === "error" ? t("thread.olderFailed") : t("thread.loadOlder")
          }
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.gutter,
  },
});
