import { CHANGE_PAGE_SIZE, ENTRY_PAGE_SIZE } from "@scenewire/contract/limits";
import { assertTickerAccess } from "../tickers/tickerService.js";

export function createEntryReadService({ stores }) {
  async function getChangePage({ tickerId, since }) {
    const rows = await stores.entryReads.listChangedSince({
      tickerId,
      since,
      limit: CHANGE_PAGE_SIZE + 1,
    });
    const entries = rows.slice(0, CHANGE_PAGE_SIZE);
    return {
      entries,
      cursor: entries.at(-1)?.updatedAt ?? since,
      hasMore: rows.length > CHANGE_PAGE_SIZE,
    };
  }

  async function getThreadPage({ tickerId, before, cursor }) {
    const limit = ENTRY_PAGE_SIZE + 1;
    const rows = before
      ? await stores.entryReads.listPublishedBefore({ tickerId, before, limit })
      : await stores.entryReads.listLatest({ tickerId, limit });
    const hasMore =
      rows.filter(({ state }) => state === "published").length === limit;
    return { entries: hasMore ? rows.slice(1) : rows, cursor, hasMore };
  }

  return {
    /** Resolves to `{ ticker, entries, cursor, hasMore }`. */
    async listEntries({ actor, tickerId, since, before }) {
      // The cursor is read before the entries, so a concurrent change is repeated, never skipped.
      const { ticker, cursor } =
        await stores.entryReads.findTickerWithCursor(tickerId);
      assertTickerAccess(actor, ticker);
      const page = since
        ? await getChangePage({ tickerId, since })
        : await getThreadPage({ tickerId, before, cursor });
      return { ticker, ...page };
    },
  };
}
