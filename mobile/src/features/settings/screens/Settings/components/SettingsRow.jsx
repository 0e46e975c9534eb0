import { StyleSheet, View } from "react-native";
import Touchable from "@shared/components/Touchable";
import { commonStyles } from "@shared/theme/commonStyles";
import Typography from "@shared/theme/Typography";

export default function SettingsRow({
  label,
  value,
  accessory,
  ...touchableProps
}) {
  const Container = touchableProps.onPress ? Touchable : View;

  return (
    <Container
      accessible
      style={[commonStyles.row, styles.row]}
      {...touchableProps}
    >
      <Typography variant="row" color="title" style={styles.label}>
        {label}
      </Typography>
      <Typography color="muted" style={styles.value}>
        {value}
      </Typography>
      {accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, paddingVertical: 4 },
  label: { maxWidth: "60%" },
  value: { flex: 1, textAlign: "right" },
});
