import { isPublishedLate } from "@scenewire/contract/entries";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Photo from "@features/photos/components/Photo";
import { getEntryPhoto } from "@features/photos/utils/getEntryPhoto";
import Touchable from "@shared/components/Touchable";
import { useDateFormatter } from "@shared/i18n/useDateFormatter";
import { hasEntryText } from "@shared/libs/copyEntryText";
import { commonStyles } from "@shared/theme/commonStyles";
import Typography from "@shared/theme/Typography";

// Tall and very wide photos are cropped here; a tap shows them whole.
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 3;

function getAspectRatio({ width, height }) {
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

export default function EntryContent({ entry, onOpenActions, onOpenPhoto }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const photo = getEntryPhoto(entry);
  const textStyle = entry.pending?.isDeleting && commonStyles.deletedText;
  const isUnreadable = entry.pending?.items[0].payload === null;

  return (
    <>
      {hasEntryText(entry) && (
        <View
          accessible
          tabIndex={0}
          accessibilityActions={
            onOpenActions && [
              { name: "openActions", label: t("entry.actions") },
            ]
          }
          onAccessibilityAction={onOpenActions}
          style={styles.text}
        >
          {entry.headline ? (
            <Typography variant="headline" style={textStyle}>
              {entry.headline}
            </Typography>
          ) : null}
          {entry.body ? (
            <Typography style={textStyle}>{entry.body}</Typography>
          ) : null}
        </View>
      )}
      {photo && (
        <Touchable
          aria-label={entry.imageAlt || t("photo.title")}
          onPress={onOpenPhoto}
          onLongPress={onOpenActions}
        >
          <Photo
            photo={photo}
            alt={entry.imageAlt}
            style={{ aspectRatio: getAspectRatio(photo) }}
          />
        </Touchable>
      )}
      {!photo && !hasEntryText(entry) && (
        <Typography color="muted">
          {isUnreadable ? t("queue.unreadable") : t("entry.empty")}
        </Typography>
      )}
      {isPublishedLate(entry) && (
        <Typography variant="caption" color="muted">
          {t("entry.writtenAt", {
            time: formatTimestamp(entry.clientCreatedAt),
          })}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: 4 },
});
