import { isSameDay } from "date-fns/isSameDay";
import { useImperativeHandle, useRef } from "react";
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

function getEntryDate(entry) {
  return entry.publishedAt ?? entry.pending.items[0].createdAt;
}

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

  function renderEntry({ item: entry, index }) {
    const previousEntry = entries[index - 1];
    const startsDay = previousEntry
      ? !isSameDay(getEntryDate(previousEntry), getEntryDate(entry))
      : !windowStart;
    return (
      <>
        {startsDay && <DaySeparator date={getEntryDate(entry)} />}
        <EntryCard
          entry={entry}
          isOwn={entry.authorId === userId}
          onOpenOverlay={onOpenOverlay}
        />
      </>
    );
  }

  return (
    <View testID="entry-list" onLayout={followEnd} style={commonStyles.fill}>
      <List
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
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
