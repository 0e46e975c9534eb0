import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { commonStyles } from "@shared/theme/commonStyles";
import Typography from "@shared/theme/Typography";
import mark from "../../../../../../assets/images/mark.svg";

export default function Wordmark() {
  return (
    <View style={commonStyles.row}>
      <Image source={mark} accessibilityLabel="" style={styles.mark} />
      <Typography role="heading" variant="brand" allowFontScaling={false}>
        Scenewire
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 46, height: 46 },
});
