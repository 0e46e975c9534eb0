import { ENTRY_PAGE_SIZE } from "@scenewire/contract/limits";
import { assertFound } from "../web/requests.js";
import { EPOCH_CURSOR } from "./changeLog.js";

function getNextTimestamp(timestamp) {
  return new Date(Date.parse(timestamp) + 1).toISOString();
}

export function createPageService({ entryStore, tickers }) {
  async function listTimeline({ tickerId, before }) {
    const rows = await entryStore.listPublishedBefore({
      tickerId,
      before,
      limit: ENTRY_PAGE_SIZE + 1,
    });
    const entries = rows.slice(0, ENTRY_PAGE_SIZE);
    const hasMore = rows.length > ENTRY_PAGE_SIZE;
    return {
      entries,
      olderBefore: hasMore ? entries.at(-1).publishedAt : null,
    };
  }

  return {
    /** Loads the latest page, the page before `before`, or the page that starts at `entryId`. */
    async loadPage({ tickerId, before, entryId }) {
      // The cursor is read before the entries, so a concurrent change is repeated, never skipped.
      const [lastChange] = await entryStore.listLatestChanges({
        tickerId,
        limit: 1,
      });

      const linkedEntry =
        entryId && (await entryStore.findEntry({ tickerId, entryId }));
      const upperBound = linkedEntry
        ? getNextTimestamp(linkedEntry.publishedAt)
        : before;
      const isLatest = upperBound === undefined;
      const { entries, olderBefore } = await listTimeline({
        tickerId,
        before: upperBound,
      });
      const pinnedEntries = isLatest
        ? await entryStore.listPinned(tickerId)
        : [];
      const pinnedIds = new Set(pinnedEntries.map(({ id }) => id));

      // The ticker is read last, so an entry filed after names were hidden is never shown with one.
      const ticker = await tickers.findTicker(tickerId);
      assertFound(ticker);

      return {
        ticker,
        cursor: lastChange?.updatedAt ?? EPOCH_CURSOR,
        isLatest,
        isLinkedEntryMissing: Boolean(entryId) && !linkedEntry,
        pinnedEntries,
        entries: entries.filter(({ id }) => !pinnedIds.has(id)),
        olderBefore,
      };
    },
  };
}
