import { useIsFocused } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "@features/auth/hooks/useSession";
import { selectActiveMembership } from "@features/auth/store/createSession";
import QueueBanner from "@features/outbox/components/QueueBanner";
import Delayed from "@shared/components/Delayed";
import Glow from "@shared/components/Glow";
import IconButton from "@shared/components/IconButton";
import Screen from "@shared/components/Screen";
import StatusMessage from "@shared/components/StatusMessage";
import { commonStyles } from "@shared/theme/commonStyles";
import { sizes } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import { useWorkspacesQuery } from "../../services/useWorkspacesQuery";
import GroupedTickerList from "./components/GroupedTickerList";
import RevocationBanner from "./components/RevocationBanner";
import StaleListBanner from "./components/StaleListBanner";
import WorkspaceSwitcher from "./components/WorkspaceSwitcher";
import { useListRefresh } from "./useListRefresh";

const COVERED_MOUNT_DELAY_MS = 3000;

function TickerListContent({ navigation }) {
  const { t } = useTranslation();
  const workspaces = useWorkspacesQuery();
  const activeWorkspaceId = useSession(
    (state) => selectActiveMembership(state)?.workspaceId,
  );
  const activeWorkspace = workspaces.find(
    ({ workspaceId }) => workspaceId === activeWorkspaceId,
  );
  const { isRefreshing, refresh } = useListRefresh();

  return (
    <Screen background={<Glow variant="faint" />}>
      <View style={styles.header}>
        <Typography
          role="heading"
          variant="page"
          color="title"
          numberOfLines={1}
          style={commonStyles.fill}
        >
          {t("tickers.title")}
        </Typography>
        {activeWorkspace && (
          <IconButton
            icon={Search}
            label={t("search.title")}
            onPress={() => navigation.navigate("Search")}
          />
        )}
        <IconButton
          icon={Settings}
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
      <View style={styles.summary}>
        {activeWorkspace && (
          <WorkspaceSwitcher
            workspaces={workspaces}
            activeWorkspace={activeWorkspace}
          />
        )}
        <RevocationBanner />
        {activeWorkspace?.tickers && (
          <StaleListBanner workspace={activeWorkspace} />
        )}
        <QueueBanner />
      </View>
      {activeWorkspace ? (
        <GroupedTickerList
          key={activeWorkspaceId}
          workspaces={workspaces}
          activeWorkspace={activeWorkspace}
          isRefreshing={isRefreshing}
          onRefresh={refresh}
        />
      ) : (
        <StatusMessage
          icon={Users}
          title={t("tickers.noWorkspaceTitle")}
          message={t("tickers.noWorkspace")}
          actionLabel={t("tickers.refresh")}
          onAction={refresh}
        />
      )}
    </Screen>
  );
}

/** When a launch returns to a thread, the list under it waits, so that the thread appears sooner. */
export default function TickerListScreen({ navigation }) {
  return (
    <Delayed delayMs={COVERED_MOUNT_DELAY_MS} isImmediate={useIsFocused()}>
      <TickerListContent navigation={navigation} />
    </Delayed>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: sizes.header,
    paddingLeft: sizes.gutter,
    paddingRight: 6,
  },
  summary: { gap: 8, paddingHorizontal: sizes.gutter, paddingBottom: 4 },
});
