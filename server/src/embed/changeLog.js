export const CHANGE_LOG_CAPACITY = 500;
export const EPOCH_CURSOR = new Date(0).toISOString();

/**
 * Holds the latest version of a ticker's most recently changed entries, so that
 * reconnecting readers catch up without a query. An earlier version is never
 * kept: text that was corrected or deleted cannot be replayed.
 */
export function createChangeLog() {
  const entriesById = new Map();
  let evictedCursor = EPOCH_CURSOR;
  let cursor = EPOCH_CURSOR;

  return {
    getCursor: () => cursor,

    /** `entries` must be in ascending `updatedAt` order. */
    appendEntries(entries) {
      for (const entry of entries) {
        entriesById.delete(entry.id);
        entriesById.set(entry.id, entry);
        cursor = entry.updatedAt;
      }
      for (const oldest of entriesById.values()) {
        if (entriesById.size <= CHANGE_LOG_CAPACITY) break;
        entriesById.delete(oldest.id);
        evictedCursor = oldest.updatedAt;
      }
    },

    hasAllChangesSince: (since) => since >= evictedCursor,

    listChangesSince: (since) =>
      [...entriesById.values()].filter(({ updatedAt }) => updatedAt > since),
  };
}
