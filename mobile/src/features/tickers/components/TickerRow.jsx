import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import TickerStatusChips from "@shared/components/TickerStatusChips";
import Touchable from "@shared/components/Touchable";
import { useDateFormatter } from "@shared/i18n/useDateFormatter";
import { commonStyles } from "@shared/theme/commonStyles";
import { sizes, textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import UnsentChips from "./UnsentChips";

function TickerRow({ ticker, queuedCount, failedCount }) {
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormatter();

  return (
    <Touchable
      testID="ticker-row"
      onPress={() => navigation.navigate("Thread", { ticker })}
      style={[commonStyles.card, styles.row]}
    >
      <View style={commonStyles.row}>
        <Typography
          variant="headline"
          numberOfLines={2}
          style={commonStyles.fill}
        >
          {ticker.title}
        </Typography>
        <ChevronRight size={20} color={textColors.muted} />
      </View>
      <View style={commonStyles.wrappingRow}>
        <TickerStatusChips ticker={ticker} />
        <Typography variant="caption" color="muted" style={styles.startTime}>
          {formatDayAndTime(ticker.startsAt)}
        </Typography>
        <UnsentChips queuedCount={queuedCount} failedCount={failedCount} />
      </View>
    </Touchable>
  );
}

export default memo(TickerRow);

const styles = StyleSheet.create({
  row: {
    gap: 6,
    marginHorizontal: sizes.gutter,
    marginBottom: 10,
    paddingVertical: 12,
  },
  startTime: { flexGrow: 1 },
});
