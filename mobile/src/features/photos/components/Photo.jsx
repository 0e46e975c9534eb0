import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, textColors } from "@shared/theme/tokens.json";
import { usePhotoSource } from "../hooks/usePhotoSource";

const RELOAD_DELAY_MS = 5000;

/** Fills the frame that `style` gives it. A failed download is repeated while the photo is on screen. */
export default function Photo({ photo, alt, contentFit = "cover", style }) {
  const { t } = useTranslation();
  const source = usePhotoSource(photo);
  const [failedSource, setFailedSource] = useState(null);

  useEffect(() => {
    if (!failedSource) return undefined;
    const timerId = setTimeout(() => setFailedSource(null), RELOAD_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [failedSource]);

  return (
    <View style={[styles.frame, style]}>
      <ImageIcon size={24} color={textColors.muted} />
      {source !== failedSource && (
        <Image
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel={alt || t("photo.title")}
          contentFit={contentFit}
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
});
