import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import Photo from "@features/photos/components/Photo";
import { textColors } from "@shared/theme/tokens.json";

/** Shows the file that will be published, or a spinner while `photo` is null. */
export default function PhotoPreview({ photo, style, ...photoProps }) {
  const { t } = useTranslation();
  if (!photo)
    return (
      <ActivityIndicator
        aria-label={t("photo.preparing")}
        color={textColors.muted}
        style={style}
      />
    );
  return <Photo photo={photo} style={style} {...photoProps} />;
}
