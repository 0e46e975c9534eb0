import Archive from "lucide-react-native/icons/archive";
import Pause from "lucide-react-native/icons/pause";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii } from "@shared/theme/tokens.json";
import Chip from "./Chip";

function LiveDot({ color }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const STATUS_CHIPS = {
  running: { tone: "success", icon: LiveDot },
  scheduled: { tone: "info" },
  ended: { tone: "neutral" },
};

const LOCK_CHIPS = {
  paused: { tone: "warning", icon: Pause },
  archived: { tone: "neutral", icon: Archive },
};

/** The ticker's status and its lock, if any. With `isCompact`, the lock replaces the status. */
export default function TickerStatusChips({ ticker, isCompact = false }) {
  const { t } = useTranslation();
  const lockChip = LOCK_CHIPS[ticker.lockReason];

  return (
    <>
      {!(isCompact && lockChip) && (
        <Chip
          {...STATUS_CHIPS[ticker.status]}
          label={t(`tickerStatus.${ticker.status}`)}
        />
      )}
      {lockChip && (
        <Chip {...lockChip} label={t(`tickerStatus.${ticker.lockReason}`)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
