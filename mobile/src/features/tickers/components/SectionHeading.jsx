import { StyleSheet } from "react-native";
import { sizes } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";

export default function SectionHeading({ title }) {
  return (
    <Typography
      role="heading"
      aria-level={2}
      variant="label"
      color="muted"
      style={styles.heading}
    >
      {title}
    </Typography>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: sizes.gutter,
    paddingTop: 10,
    paddingBottom: 8,
  },
});
