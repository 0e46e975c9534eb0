import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Button from "@shared/components/Button";
import { commonStyles } from "@shared/theme/commonStyles";
import { colors, radii } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import Overlay from "./Overlay";

/** Asks before a destructive action. The safe choice is the prominent one. */
export default function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();

  return (
    <Overlay label={title} onClose={onCancel}>
      <View style={styles.container}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Typography
            role="heading"
            variant="header"
            style={commonStyles.centeredText}
          >
            {title}
          </Typography>
          <Typography
            color="muted"
            style={[commonStyles.centeredText, styles.message]}
          >
            {message}
          </Typography>
          {children}
          <Button
            label={cancelLabel ?? t("common.cancel")}
            onPress={onCancel}
          />
          <Button
            variant="destructive"
            label={confirmLabel}
            onPress={onConfirm}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 24,
    pointerEvents: "box-none",
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 360,
    maxHeight: "90%",
    borderRadius: radii.dialog,
    backgroundColor: colors.dialog,
  },
  content: { gap: 10, padding: 20, paddingTop: 26 },
  message: { marginBottom: 6 },
});
