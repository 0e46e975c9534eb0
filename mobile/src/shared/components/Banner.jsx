import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@shared/hooks/useAnnouncement";
import { commonStyles } from "@shared/theme/commonStyles";
import { radii, textColors, toneSurfaces } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import TextButton from "./TextButton";
import Touchable from "./Touchable";

/**
 * A lasting state, which is announced if it has a `role`. `onPress` makes its text a button, and
 * `onAction` adds one at its end.
 */
export default function Banner({
  tone = "neutral",
  icon: Icon,
  message,
  detail,
  actionLabel,
  role,
  onPress,
  onAction,
}) {
  useAnnouncement(role && message);
  const Content = onPress ? Touchable : View;

  return (
    <View
      role={role}
      style={[styles.banner, { backgroundColor: toneSurfaces[tone] }]}
    >
      <Content onPress={onPress} style={[commonStyles.row, styles.content]}>
        <Icon size={17} color={textColors[tone]} />
        <View style={commonStyles.fill}>
          <Typography variant="label" color={tone}>
            {message}
          </Typography>
          {detail ? (
            <Typography variant="chip" color="neutral">
              {detail}
            </Typography>
          ) : null}
        </View>
        {onPress && !onAction && (
          <ChevronRight size={18} color={textColors[tone]} />
        )}
      </Content>
      {onAction && (
        <TextButton
          variant="label"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", borderRadius: radii.field },
  content: { flex: 1, paddingHorizontal: 12, paddingVertical: 9 },
  action: { maxWidth: "35%", alignItems: "flex-end", paddingRight: 12 },
});
