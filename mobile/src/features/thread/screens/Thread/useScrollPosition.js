import { useCallback, useRef, useState } from "react";

const BOTTOM_TOLERANCE_PX = 8;

function getNewestPublishedAt(entries) {
  return entries.findLast((entry) => entry.publishedAt)?.publishedAt ?? "";
}

function getDistanceToEnd(list) {
  const contentHeight =
    list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return (
    contentHeight -
    list.getWindowSize().height -
    list.getAbsoluteLastScrollOffset()
  );
}

/**
 * Follows the end of the list until the user scrolls away from it. From then on, `newEntryCount`
 * counts the entries that other authors publish.
 */
export function useScrollPosition({ listRef, entries, userId }) {
  const isFollowing = useRef(true);
  const lastScroll = useRef({ offset: 0, distanceToEnd: 0 });
  const [lastSeenPublishedAt, setLastSeenPublishedAt] = useState(null);

  const followEnd = useCallback(() => {
    if (isFollowing.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [listRef]);

  function setFollowing(shouldFollow) {
    if (shouldFollow === isFollowing.current) return;
    isFollowing.current = shouldFollow;
    setLastSeenPublishedAt(shouldFollow ? null : getNewestPublishedAt(entries));
  }

  function handleScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) {
    const offset = contentOffset.y;
    const distanceToEnd =
      contentSize.height - layoutMeasurement.height - offset;
    // New content also moves the end away, but only the user lowers the offset as well.
    const isScrollingUp =
      offset < lastScroll.current.offset &&
      distanceToEnd > lastScroll.current.distanceToEnd;
    lastScroll.current = { offset, distanceToEnd };
    if (distanceToEnd <= BOTTOM_TOLERANCE_PX) setFollowing(true);
    else if (isScrollingUp) setFollowing(false);
  }

  function scrollToEnd() {
    if (isFollowing.current) return;
    setFollowing(true);
    followEnd();
  }

  async function scrollToIndex(index) {
    const list = listRef.current;
    setFollowing(false);
    await list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    // An entry near the end causes no scroll event.
    if (getDistanceToEnd(list) <= BOTTOM_TOLERANCE_PX) setFollowing(true);
  }

  /** Returns whether the list holds the entry. */
  function scrollToEntry(entryId) {
    const index = entries.findIndex((entry) => entry.id === entryId);
    if (index !== -1) scrollToIndex(index);
    return index !== -1;
  }

  const newEntryCount =
    lastSeenPublishedAt === null
      ? 0
      : entries.filter(
          (entry) =>
            entry.authorId !== userId &&
            entry.publishedAt > lastSeenPublishedAt,
        ).length;

  return {
    isAtEnd: lastSeenPublishedAt === null,
    newEntryCount,
    followEnd,
    handleScroll,
    scrollToEnd,
    scrollToEntry,
  };
}
