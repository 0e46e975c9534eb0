import { StyleSheet, View } from "react-native";
import { commonStyles } from "@shared/theme/commonStyles";
import { radii, textColors, toneSurfaces } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import Button from "./Button";

/** An empty, offline or error state that fills the content area and says what to do next. */
export default function StatusMessage({
  icon: Icon,
  tone = "success",
  title,
  message,
  actionLabel,
  onAction,
}) {
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: toneSurfaces[tone] }]}>
        <Icon size={28} color={textColors[tone]} />
      </View>
      <Typography
        variant="section"
        color="title"
        style={commonStyles.centeredText}
      >
        {title}
      </Typography>
      <Typography color="muted" style={commonStyles.centeredText}>
        {message}
      </Typography>
      {onAction && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: 32,
  },
  badge: { padding: 18, marginBottom: 10, borderRadius: radii.pill },
  action: { minWidth: 180, marginTop: 16 },
});
