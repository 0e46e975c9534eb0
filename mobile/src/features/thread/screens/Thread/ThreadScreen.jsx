import { useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import Composer from "@features/composer/components/Composer";
import { useComposer } from "@features/composer/hooks/useComposer";
import QueueBanner from "@features/outbox/components/QueueBanner";
import Screen from "@shared/components/Screen";
import { sizes } from "@shared/theme/tokens.json";
import { useThreadEntries } from "../../hooks/useThreadEntries";
import { useThreadSync } from "../../hooks/useThreadSync";
import { useTicker } from "../../hooks/useTicker";
import ClosedBanner from "./components/ClosedBanner";
import ConnectionBanner from "./components/ConnectionBanner";
import EntryList from "./components/EntryList";
import TeamStrip from "./components/TeamStrip";
import ThreadHeader from "./components/ThreadHeader";
import ThreadOverlay from "./components/ThreadOverlay";
import ThreadPlaceholder from "./components/ThreadPlaceholder";

export default function ThreadScreen({ route }) {
  const ticker = useTicker(route.params.ticker);
  const syncStatus = useThreadSync(ticker);
  const {
    entries,
    publishedEntries,
    unpublishedEntries,
    isLoaded,
    windowStart,
  } = useThreadEntries(ticker.id);
  const composer = useComposer(ticker.id);
  const edit = useStore(composer.store, (state) => state.edit);
  const [overlay, setOverlay] = useState(null);
  const listRef = useRef(null);

  const findEntry = (entryId) => entries.find((entry) => entry.id === entryId);
  const scrollToEnd = useCallback(() => listRef.current?.scrollToEnd(), []);
  const revealItem = useCallback(
    (item) => listRef.current?.scrollToEntry(item.entryId),
    [],
  );
  const closedReason =
    syncStatus === "forbidden" ? "forbidden" : ticker.lockReason;

  return (
    <Screen>
      <ThreadHeader ticker={ticker} />
      <View style={styles.summary}>
        <QueueBanner revealItem={revealItem} />
        <ConnectionBanner syncStatus={syncStatus} />
        {unpublishedEntries.length > 0 && (
          <TeamStrip entries={unpublishedEntries} onOpenOverlay={setOverlay} />
        )}
      </View>
      {publishedEntries.length > 0 || windowStart ? (
        <EntryList
          ref={listRef}
          ticker={ticker}
          entries={publishedEntries}
          windowStart={windowStart}
          onOpenOverlay={setOverlay}
        />
      ) : (
        <ThreadPlaceholder
          isLoaded={isLoaded}
          isClosed={closedReason !== "none"}
          syncStatus={syncStatus}
        />
      )}
      {closedReason !== "none" && <ClosedBanner reason={closedReason} />}
      <Composer
        composer={composer}
        ticker={ticker}
        editedEntry={
          edit ? (findEntry(edit.entry.id) ?? edit.entry) : undefined
        }
        isAcceptingEntries={closedReason === "none"}
        onEntrySent={scrollToEnd}
      />
      {overlay && (
        <ThreadOverlay
          overlay={overlay}
          entry={findEntry(overlay.entryId)}
          ticker={ticker}
          composer={composer}
          onChange={setOverlay}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexShrink: 1,
    overflow: "hidden",
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingBottom: 8,
  },
});
