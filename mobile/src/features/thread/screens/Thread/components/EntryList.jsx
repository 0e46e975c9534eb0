import { useCallback, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { useSession } from "@features/auth/hooks/useSession";
import List from "@shared/components/List";
import { commonStyles } from "@shared/theme/commonStyles";
import { useOlderEntriesMutation } from "../../../services/useOlderEntriesMutation";
import { useScrollPosition } from "../useScrollPosition";
import DaySeparator from "./DaySeparator";
import EntryCard from "./EntryCard";
import JumpToEndButton from "./JumpToEndButton";
import OlderEntriesButton from "./OlderEntriesButton";

const POSITION_OPTIONS = { startRenderingFromBottom: true };

export default function EntryList({
  ref,
  ticker,
  entries,
  windowStart,
  onOpenOverlay,
}) {
  const listRef = useRef(null);
  const userId = useSession((state) => state.user?.id);
  const olderEntries = useOlderEntriesMutation(ticker);
  const {
    isAtEnd,
    newEntryCount,
    followEnd,
    handleScroll,
    scrollToEnd,
    scrollToEntry,
  } = useScrollPosition({ listRef, entries, userId });
  useImperativeHandle(ref, () => ({ scrollToEnd, scrollToEntry }));

  function loadOlderEntries() {
    if (windowStart && !olderEntries.isPending)
      olderEntries.mutate(windowStart);
  }

  const oldestEntryId = windowStart ? null : entries[0].id;
  // This does not depend on `entries`, so a change to one row leaves the others alone.
  const renderEntry = useCallback(
    ({ item: entry }) => (
      <>
        {entry.id === oldestEntryId && <DaySeparator trailingItem={entry} />}
        <EntryCard
          entry={entry}
          isOwn={entry.authorId === userId}
          onOpenOverlay={onOpenOverlay}
        />
      </>
    ),
    [oldestEntryId, userId, onOpenOverlay],
  );

  return (
    <View testID="entry-list" onLayout={followEnd} style={commonStyles.fill}>
      <List
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        ItemSeparatorComponent={DaySeparator}
        keyExtractor={(entry) => entry.id}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onScroll={handleScroll}
        onCommitLayoutEffect={followEnd}
        onContentSizeChange={followEnd}
        onStartReached={loadOlderEntries}
        onStartReachedThreshold={1}
        ListHeaderComponent={
          <OlderEntriesButton
            hasOlderEntries={Boolean(windowStart)}
            status={olderEntries.status}
            onPress={loadOlderEntries}
          />
        }
      />
      {!isAtEnd && (
        <JumpToEndButton newEntryCount={newEntryCount} onPress={scrollToEnd} />
      )}
    </View>
  );
}
