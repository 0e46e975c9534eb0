import { isSameDay } from "date-fns/isSameDay";
import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "@shared/i18n/useDateFormatter";
import { commonStyles } from "@shared/theme/commonStyles";
import { colors, sizes } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";

function getEntryDate(entry) {
  return entry.publishedAt ?? entry.pending.items[0].createdAt;
}

/** Names the day of the entry `trailingItem`, unless the entry `leadingItem` above it shares that day. */
export default function DaySeparator({ leadingItem, trailingItem }) {
  const { formatDay } = useDateFormatter();
  const date = getEntryDate(trailingItem);
  if (leadingItem && isSameDay(getEntryDate(leadingItem), date)) return null;

  return (
    <View style={[commonStyles.row, styles.separator]}>
      <View style={styles.rule} />
      <Typography role="heading" aria-level={2} variant="chip" color="muted">
        {formatDay(date)}
      </Typography>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  separator: {
    paddingHorizontal: sizes.gutter,
    paddingTop: 2,
    paddingBottom: 12,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
});
