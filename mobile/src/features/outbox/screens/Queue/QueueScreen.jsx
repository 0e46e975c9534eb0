import CheckCheck from "lucide-react-native/icons/check-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import List from "@shared/components/List";
import Screen from "@shared/components/Screen";
import StatusMessage from "@shared/components/StatusMessage";
import TopBar from "@shared/components/TopBar";
import { sizes } from "@shared/theme/tokens.json";
import DiscardDialog from "../../components/DiscardDialog";
import QueueBanner from "../../components/QueueBanner";
import { useOutbox } from "../../hooks/useOutbox";
import { useQueueDescriptions } from "../../hooks/useQueueDescriptions";
import QueueItemCard from "./components/QueueItemCard";

export default function QueueScreen({ navigation, route }) {
  const { t } = useTranslation();
  const descriptions = useQueueDescriptions();
  const isLoaded = useOutbox((state) => state.loadStatus === "ready");
  const [discardedLocalId, setDiscardedLocalId] = useState(null);
  const [focusedIndex] = useState(() =>
    descriptions.findIndex(
      ({ item }) => item.localId === route.params?.focusedLocalId,
    ),
  );

  return (
    <Screen>
      <TopBar title={t("queue.title")} onBack={navigation.goBack} />
      <View style={styles.summary}>
        <QueueBanner isLinked={false} />
      </View>
      {isLoaded && descriptions.length === 0 ? (
        <StatusMessage
          icon={CheckCheck}
          title={t("queue.emptyTitle")}
          message={t("queue.empty")}
        />
      ) : (
        <List
          data={descriptions}
          renderItem={({ item }) => (
            <QueueItemCard description={item} onDiscard={setDiscardedLocalId} />
          )}
          keyExtractor={({ item }) => item.localId}
          initialScrollIndex={focusedIndex > 0 ? focusedIndex : undefined}
        />
      )}
      {discardedLocalId && (
        <DiscardDialog
          localId={discardedLocalId}
          onClose={() => setDiscardedLocalId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: sizes.gutter, paddingBottom: 10 },
});
