import { StyleSheet, View } from "react-native";
import { radii, textColors, toneSurfaces } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import Touchable from "./Touchable";

/** A lasting state. With `onPress` the whole banner is the target of `actionLabel`. */
export default function Banner({
  tone = "neutral",
  icon: Icon,
  message,
  detail,
  actionLabel,
  role,
  onPress,
  children,
}) {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      role={onPress ? "button" : role}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: toneSurfaces[tone] }]}
    >
      <Icon size={17} color={textColors[tone]} />
      <View style={styles.text}>
        <Typography variant="label" color={tone}>
          {message}
        </Typography>
        {detail ? (
          <Typography variant="chip" color="neutral">
            {detail}
          </Typography>
        ) : null}
      </View>
      {onPress && (
        <Typography variant="label" style={styles.action}>
          {actionLabel}
        </Typography>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radii.field,
  },
  text: { flex: 1, paddingVertical: 9 },
  action: { maxWidth: "35%", textAlign: "right" },
});
