import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Layers from "lucide-react-native/icons/layers";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { compareTimestamps } from "@shared/cache/threadState";
import Chip from "@shared/components/Chip";
import Touchable from "@shared/components/Touchable";
import { commonStyles } from "@shared/theme/commonStyles";
import { textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import TeamStripRow from "./TeamStripRow";

const MAX_HEIGHT_FRACTION = 0.3;

/** Scheduled entries by due time, then drafts in the order written. */
function compareEntries(first, second) {
  if (first.state !== second.state) return first.state === "scheduled" ? -1 : 1;
  return compareTimestamps(
    first.scheduledFor ?? first.clientCreatedAt,
    second.scheduledFor ?? second.clientCreatedAt,
  );
}

export default function TeamStrip({ entries, onOpenOverlay }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  // A failed entry blocks the ticker, so it stays visible when the strip is folded.
  const visibleEntries = entries
    .filter((entry) => isExpanded || entry.pending?.failedItem)
    .sort(compareEntries);
  const hasMissedEntry = entries.some((entry) => entry.missed);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <View testID="team-strip" style={[commonStyles.card, styles.strip]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={commonStyles.row}
      >
        {hasMissedEntry ? (
          <TriangleAlert size={17} color={textColors.danger} />
        ) : (
          <Layers size={17} color={textColors.muted} />
        )}
        <Typography
          variant="bodyStrong"
          numberOfLines={1}
          style={commonStyles.fill}
        >
          {t("strip.title")}
        </Typography>
        <Chip label={entries.length} />
        <Chevron size={20} color={textColors.muted} />
      </Touchable>
      {visibleEntries.length > 0 && (
        <FlatList
          data={visibleEntries}
          renderItem={({ item }) => (
            <TeamStripRow
              entry={item}
              onPress={() =>
                onOpenOverlay({ type: "actions", entryId: item.id })
              }
            />
          )}
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexShrink: 1, overflow: "hidden", paddingVertical: 0 },
});
