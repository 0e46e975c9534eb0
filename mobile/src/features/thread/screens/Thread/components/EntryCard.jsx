import Ellipsis from "lucide-react-native/icons/ellipsis";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import Avatar from "@shared/components/Avatar";
import IconButton from "@shared/components/IconButton";
import { hasEntryText } from "@shared/libs/copyEntryText";
import { commonStyles } from "@shared/theme/commonStyles";
import { colors, sizes } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import EntryContent from "./EntryContent";
import EntryTime from "./EntryTime";
import PendingChip from "./PendingChip";
import PendingStatus from "./PendingStatus";

function EntryCard({ entry, isOwn, onOpenOverlay }) {
  const { t } = useTranslation();
  const { pending } = entry;
  const openActions =
    isOwn || hasEntryText(entry)
      ? () => onOpenOverlay({ type: "actions", entryId: entry.id })
      : undefined;

  return (
    // Not an accessibility element itself, so that screen readers reach the controls inside.
    <Pressable
      testID="entry"
      accessible={false}
      tabIndex={-1}
      onPress={Keyboard.dismiss}
      onLongPress={openActions}
      style={[
        commonStyles.card,
        styles.card,
        pending &&
          (pending.failedItem ? commonStyles.failedCard : styles.unsent),
      ]}
    >
      <View style={commonStyles.row}>
        <Avatar name={entry.authorName} variant="author" />
        <View style={[commonStyles.wrappingRow, commonStyles.fill]}>
          <Typography color="neutral" numberOfLines={1} style={styles.author}>
            {isOwn ? t("entry.you") : entry.authorName}
          </Typography>
          {pending ? (
            <PendingChip entry={entry} />
          ) : (
            <EntryTime entry={entry} isOwn={isOwn} />
          )}
        </View>
        {isOwn && (
          <IconButton
            icon={Ellipsis}
            size={20}
            color="muted"
            label={t("entry.actions")}
            onPress={openActions}
            style={styles.actionsButton}
          />
        )}
      </View>
      <EntryContent
        entry={entry}
        onOpenActions={openActions}
        onOpenPhoto={() => onOpenOverlay({ type: "photo", entryId: entry.id })}
      />
      {pending && <PendingStatus entry={entry} onOpenOverlay={onOpenOverlay} />}
    </Pressable>
  );
}

export default memo(EntryCard);

const styles = StyleSheet.create({
  card: {
    gap: 6,
    marginHorizontal: sizes.gutter,
    marginBottom: 10,
    cursor: "auto",
  },
  unsent: {
    borderStyle: "dashed",
    borderColor: colors.strongBorder,
    backgroundColor: colors.screen,
  },
  author: { flexGrow: 1, flexBasis: 36 },
  actionsButton: { marginVertical: -8, marginLeft: -8, marginRight: -12 },
});
