import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import FailureReason from "./FailureReason";

function getWaitMessage(t, { item, state, waitsFor }) {
  if (state === "held") return t("queue.heldHint");
  if (!waitsFor) return null;
  // Within one ticker, the position in the chip already says it.
  if (
    waitsFor.reason === "earlier_item" &&
    waitsFor.item.tickerId === item.tickerId
  )
    return null;
  return t(`waitReason.${waitsFor.reason}`, {
    tickerTitle: waitsFor.item?.tickerTitle,
  });
}

/** An item's upload progress, and why it failed or what it waits for. */
export default function ItemProgress({ description }) {
  const { t } = useTranslation();
  const { item, state, progress } = description;

  if (state === "failed") return <FailureReason item={item} />;

  const waitMessage = getWaitMessage(t, description);
  return (
    <>
      {progress !== null && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${progress * 100}%` }]} />
        </View>
      )}
      {waitMessage && (
        <Typography variant="caption" color="muted">
          {waitMessage}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  bar: { height: 3, backgroundColor: textColors.warning },
});
