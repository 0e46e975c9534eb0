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

function getInitials(name) {
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

function selectGradient(name) {
  const checksum = Array.from(name).reduce(
    (sum, character, index) => sum + character.codePointAt(0) * (index + 1),
    0,
  );
  return avatarGradients[checksum % avatarGradients.length];
}

function Avatar({ name, variant }) {
  const { size, borderRadius, textVariant } = VARIANTS[variant];

  return (
    <LinearGradient
      aria-hidden
      colors={selectGradient(name)}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.avatar, { width: size, height: size, borderRadius }]}
    >
      <Typography variant={textVariant} allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
    </LinearGradient>
  );
}

export default memo(Avatar);

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center" },
});
