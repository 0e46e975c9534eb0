import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import FailureReason from "@features/outbox/components/FailureReason";
import Touchable from "@shared/components/Touchable";
import { getEntryLabel } from "@shared/i18n/getEntryLabel";
import { colors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import ServerStateNote from "./ServerStateNote";
import UnpublishedByline from "./UnpublishedByline";

export default function TeamStripRow({ entry, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Typography variant="bodyStrong" numberOfLines={1}>
        {getEntryLabel(t, entry)}
      </Typography>
      <UnpublishedByline entry={entry} />
      {entry.pending && <ServerStateNote entry={entry} />}
      {entry.pending?.failedItem && (
        <FailureReason item={entry.pending.failedItem} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 1,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
