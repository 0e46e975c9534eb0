import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useUnsentCounts } from "@features/outbox/hooks/useUnsentCounts";
import Glow from "@shared/components/Glow";
import IconButton from "@shared/components/IconButton";
import Input from "@shared/components/Input";
import Screen from "@shared/components/Screen";
import StatusMessage from "@shared/components/StatusMessage";
import TopBar from "@shared/components/TopBar";
import { commonStyles } from "@shared/theme/commonStyles";
import { colors, radii, sizes, textColors } from "@shared/theme/tokens.json";
import RowList from "../../components/RowList";
import SectionHeading from "../../components/SectionHeading";
import TickerRow from "../../components/TickerRow";
import { useWorkspacesQuery } from "../../services/useWorkspacesQuery";
import { buildSearchRows } from "../../utils/buildTickerRows";
import { buildSearchIndex, searchTickers } from "../../utils/searchTickers";

export default function TickerSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const workspaces = useWorkspacesQuery();
  const unsentByTickerId = useUnsentCounts("tickerId");
  const searchIndex = useMemo(() => buildSearchIndex(workspaces), [workspaces]);
  const rows = useMemo(
    () => buildSearchRows(searchTickers(searchIndex, deferredQuery)),
    [searchIndex, deferredQuery],
  );

  function renderRow(row) {
    if (row.type === "workspaceHeading")
      return <SectionHeading title={row.workspace.workspaceName} />;
    return (
      <TickerRow ticker={row.ticker} {...unsentByTickerId.get(row.ticker.id)} />
    );
  }

  return (
    <Screen background={<Glow variant="faint" />}>
      <TopBar onBack={navigation.goBack}>
        <View style={[commonStyles.row, styles.field]}>
          <Search size={18} color={textColors.muted} />
          <Input
            role="searchbox"
            aria-label={t("search.title")}
            placeholder={t("search.placeholder")}
            autoFocus
            autoCorrect={false}
            enterKeyHint="search"
            value={query}
            onChangeText={setQuery}
            style={styles.input}
          />
          {query !== "" && (
            <IconButton
              icon={X}
              size={18}
              label={t("search.clear")}
              onPress={() => setQuery("")}
            />
          )}
        </View>
      </TopBar>
      <RowList
        rows={rows}
        renderRow={renderRow}
        ListEmptyComponent={
          <StatusMessage
            icon={SearchX}
            tone="neutral"
            title={t("search.emptyTitle")}
            message={t("search.empty")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    paddingLeft: 12,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
});
