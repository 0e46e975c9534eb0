import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "@shared/components/Button";
import Overlay from "@shared/components/overlay/Overlay";
import { colors, sizes } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import Photo from "./Photo";

export default function PhotoViewer({ photo, alt, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={t("photo.title")} onClose={onClose}>
      <View
        style={[
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Photo
          photo={photo}
          alt={alt}
          contentFit="contain"
          style={styles.photo}
        />
        <View style={styles.footer}>
          {alt ? <Typography color="neutral">{alt}</Typography> : null}
          <Button
            variant="secondary"
            icon={X}
            label={t("common.close")}
            onPress={onClose}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.black },
  photo: { flex: 1, borderRadius: 0, backgroundColor: colors.black },
  footer: { gap: 12, padding: sizes.gutter },
});
