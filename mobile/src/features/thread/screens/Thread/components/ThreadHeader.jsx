import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSession } from "@features/auth/hooks/useSession";
import { selectMembership } from "@features/auth/store/createSession";
import TickerStatusChips from "@shared/components/TickerStatusChips";
import TopBar from "@shared/components/TopBar";
import Typography from "@shared/theme/Typography";

function ThreadHeader({ ticker }) {
  const navigation = useNavigation();
  const workspaceName = useSession(
    (state) => selectMembership(state, ticker.workspaceId)?.workspaceName,
  );

  return (
    <TopBar onBack={navigation.goBack}>
      <View style={styles.titles}>
        <Typography
          role="heading"
          variant="headline"
          color="title"
          numberOfLines={1}
        >
          {ticker.title}
        </Typography>
        <Typography variant="caption" color="muted" numberOfLines={1}>
          {workspaceName}
        </Typography>
      </View>
      <TickerStatusChips ticker={ticker} isCompact />
    </TopBar>
  );
}

export default memo(ThreadHeader);

const styles = StyleSheet.create({
  titles: { flex: 1, marginRight: 6 },
});
