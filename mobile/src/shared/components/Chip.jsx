import { StyleSheet, View } from "react-native";
import { commonStyles } from "@shared/theme/commonStyles";
import { radii, textColors, toneSurfaces } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";

export default function Chip({ label, tone = "neutral", icon: Icon }) {
  return (
    <View style={[styles.chip, { backgroundColor: toneSurfaces[tone] }]}>
      {Icon && <Icon size={13} color={textColors[tone]} />}
      <Typography variant="chip" color={tone} style={commonStyles.shrink}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
});
