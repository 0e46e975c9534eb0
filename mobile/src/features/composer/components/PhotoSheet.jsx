import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Button from "@shared/components/Button";
import ButtonRow from "@shared/components/ButtonRow";
import Chip from "@shared/components/Chip";
import FormField from "@shared/components/FormField";
import Sheet from "@shared/components/overlay/Sheet";
import { commonStyles } from "@shared/theme/commonStyles";
import { sizes } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import LengthCounter from "./LengthCounter";
import PhotoPreview from "./PhotoPreview";

const MAX_PREVIEW_HEIGHT_FRACTION = 0.32;
const MAX_PREVIEW_ASPECT_RATIO = 3;

function getPreviewHeight(photo, windowSize) {
  const maxHeight = windowSize.height * MAX_PREVIEW_HEIGHT_FRACTION;
  if (!photo) return maxHeight;
  const previewWidth =
    Math.min(windowSize.width, sizes.column) - 2 * sizes.gutter;
  const aspectRatio = Math.min(
    photo.width / photo.height,
    MAX_PREVIEW_ASPECT_RATIO,
  );
  return Math.min(previewWidth / aspectRatio, maxHeight);
}

function describePhoto(t, { width, height, byteLength }) {
  const dimensions = `${width} × ${height}`;
  // A photo that is already on the server has no known byte length.
  return byteLength
    ? `${dimensions} · ${t("photo.size", { kilobytes: Math.ceil(byteLength / 1000) })}`
    : dimensions;
}

export default function PhotoSheet({ composer, photo, onClose }) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const { control } = composer.form;

  function removePhoto() {
    composer.removePhoto();
    onClose();
  }

  return (
    <Sheet title={t("photo.title")} onClose={onClose}>
      <PhotoPreview
        photo={photo}
        contentFit="contain"
        style={{ height: getPreviewHeight(photo, windowSize) }}
      />
      <View style={[commonStyles.wrappingRow, styles.details]}>
        {photo && (
          <Chip
            tone="success"
            icon={ShieldCheck}
            label={t("photo.noLocation")}
          />
        )}
        <Typography variant="caption" color="muted">
          {photo ? describePhoto(t, photo) : t("photo.preparing")}
        </Typography>
      </View>
      <FormField
        control={control}
        name="imageAlt"
        label={t("photo.alt")}
        placeholder={t("photo.altPlaceholder")}
        multiline
      />
      <LengthCounter control={control} name="imageAlt" isAlwaysVisible />
      <ButtonRow>
        <Button
          variant="destructive"
          label={t("photo.remove")}
          onPress={removePhoto}
        />
        <Button label={t("common.done")} onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: { minHeight: 22, marginBottom: 8 },
});
