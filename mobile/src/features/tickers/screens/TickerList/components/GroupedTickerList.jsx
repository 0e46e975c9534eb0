import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, StyleSheet } from "react-native";
import { useUnsentCounts } from "@features/outbox/hooks/useUnsentCounts";
import TextButton from "@shared/components/TextButton";
import { useServices } from "@shared/hooks/useServices";
import { colors, sizes, textColors } from "@shared/theme/tokens.json";
import RowList from "../../../components/RowList";
import SectionHeading from "../../../components/SectionHeading";
import TickerRow from "../../../components/TickerRow";
import { buildTickerRows } from "../../../utils/buildTickerRows";
import ListPlaceholder from "./ListPlaceholder";
import RefreshFooter from "./RefreshFooter";
import WorkspaceRow from "./WorkspaceRow";

export default function GroupedTickerList({
  workspaces,
  activeWorkspace,
  isRefreshing,
  onRefresh,
}) {
  const { t } = useTranslation();
  const { session } = useServices();
  const [isEndedExpanded, setIsEndedExpanded] = useState(false);
  const unsentByTickerId = useUnsentCounts("tickerId");
  const unsentByWorkspaceId = useUnsentCounts("workspaceId");
  const rows = useMemo(
    () =>
      buildTickerRows({
        workspaces,
        activeWorkspace,
        isEndedExpanded,
        unsentByTickerId,
      }),
    [workspaces, activeWorkspace, isEndedExpanded, unsentByTickerId],
  );

  function renderRow(row) {
    switch (row.type) {
      case "statusHeading":
        return <SectionHeading title={t(`tickerStatus.${row.status}`)} />;
      case "ticker":
        return (
          <TickerRow
            ticker={row.ticker}
            {...unsentByTickerId.get(row.ticker.id)}
          />
        );
      case "endedToggle":
        return (
          <TextButton
            aria-expanded={isEndedExpanded}
            label={
              isEndedExpanded
                ? t("tickers.showFewer")
                : t("tickers.showMore", { hiddenCount: row.hiddenCount })
            }
            onPress={() => setIsEndedExpanded(!isEndedExpanded)}
            style={styles.toggle}
          />
        );
      case "othersHeading":
        return <SectionHeading title={t("tickers.otherWorkspaces")} />;
      case "workspace":
        return (
          <WorkspaceRow
            workspace={row.workspace}
            showsActivity
            unsentCounts={unsentByWorkspaceId.get(row.workspace.workspaceId)}
            accessory={<ChevronRight size={20} color={textColors.muted} />}
            onPress={() => session.selectWorkspace(row.workspace.workspaceId)}
            style={styles.workspace}
          />
        );
      default:
        return <ListPlaceholder workspace={row.workspace} />;
    }
  }

  return (
    <RowList
      rows={rows}
      renderRow={renderRow}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={textColors.muted}
          colors={[textColors.primary]}
          progressBackgroundColor={colors.field}
        />
      }
      ListFooterComponent={
        <RefreshFooter isRefreshing={isRefreshing} onRefresh={onRefresh} />
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: "center", marginHorizontal: sizes.gutter },
  workspace: {
    marginHorizontal: sizes.gutter,
    marginBottom: 10,
    backgroundColor: colors.group,
  },
});
