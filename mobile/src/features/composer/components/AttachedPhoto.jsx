import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import Touchable from "@shared/components/Touchable";
import { commonStyles } from "@shared/theme/commonStyles";
import { colors, radii } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import LengthCounter from "./LengthCounter";
import PhotoPreview from "./PhotoPreview";

export default function AttachedPhoto({ composer, photo, onPress }) {
  const { t } = useTranslation();
  const { control } = composer.form;
  const imageAlt = useWatch({ control, name: "imageAlt" });
  // A Send that waits for this photo can no longer be changed from here.
  const isSubmitting = useStore(
    composer.store,
    (state) => state.submission !== null,
  );

  return (
    <Touchable
      aria-label={t("photo.attached")}
      disabled={isSubmitting}
      onPress={onPress}
      style={[commonStyles.row, styles.row]}
    >
      <PhotoPreview photo={photo} alt={imageAlt} style={styles.thumbnail} />
      <View style={commonStyles.fill}>
        <Typography variant="label">
          {photo ? t("photo.attached") : t("photo.preparing")}
        </Typography>
        <Typography variant="caption" color="muted" numberOfLines={1}>
          {imageAlt || t("photo.addAlt")}
        </Typography>
        <LengthCounter control={control} name="imageAlt" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 10,
    marginLeft: 12,
    marginRight: 6,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  thumbnail: { width: 56, height: 44, borderRadius: radii.card },
});
