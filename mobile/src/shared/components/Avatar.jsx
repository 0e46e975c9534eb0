import { describeAvatar } from "@scenewire/contract/avatars";
import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { avatarGradients, radii } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";

const VARIANTS = {
  author: { size: 28, borderRadius: radii.pill, textVariant: "chip" },
  account: { size: 48, borderRadius: radii.pill, textVariant: "headline" },
  workspace: { size: 40, borderRadius: radii.field, textVariant: "bodyStrong" },
};

function Avatar({ name, variant }) {
  const { size, borderRadius, textVariant } = VARIANTS[variant];
  const { initials, colorIndex } = describeAvatar(name);

  return (
    <LinearGradient
      aria-hidden
      colors={avatarGradients[colorIndex]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.avatar, { width: size, height: size, borderRadius }]}
    >
      <Typography variant={textVariant} allowFontScaling={false}>
        {initials}
      </Typography>
    </LinearGradient>
  );
}

export default memo(Avatar);

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center" },
});
