import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isUnpublished } from "@shared/cache/threadState";
import { getEntryLabel } from "@shared/i18n/getEntryLabel";
import { commonStyles } from "@shared/theme/commonStyles";
import Typography from "@shared/theme/Typography";
import EntryContent from "./EntryContent";
import PendingStatus from "./PendingStatus";
import UnpublishedByline from "./UnpublishedByline";

/** Heads the entry sheet: a draft or a scheduled entry whole, any other by name. */
export default function EntryPreview({ entry, onOpenOverlay }) {
  const { t } = useTranslation();

  if (!isUnpublished(entry)) {
    return (
      <Typography
        variant="label"
        color="muted"
        numberOfLines={1}
        style={styles.label}
      >
        {getEntryLabel(t, entry)}
      </Typography>
    );
  }

  return (
    <View style={[commonStyles.card, styles.card]}>
      <UnpublishedByline entry={entry} />
      <EntryContent
        entry={entry}
        onOpenPhoto={() => onOpenOverlay({ type: "photo", entryId: entry.id })}
      />
      {entry.pending && (
        <PendingStatus entry={entry} onOpenOverlay={onOpenOverlay} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { margin: 2 },
  card: { gap: 6, marginBottom: 4 },
});
