import { MAX_RECORD_BYTES, takeWithinBytes } from "./createDiskCache.js";
import { queryKeys } from "./queryKeys.js";

function selectNewerTicker(incoming, known) {
  return known && known.updatedAt > incoming.updatedAt ? known : incoming;
}

/** Holds each workspace's tickers in `queryClient` and in `diskCache`. */
export function createTickerCache({ queryClient, diskCache, clock }) {
  function saveList(workspaceId, list) {
    diskCache.write(`tickers/${workspaceId}`, {
      ...list,
      tickers: takeWithinBytes(list.tickers, MAX_RECORD_BYTES),
    });
    return list;
  }

  async function restoreList(workspaceId) {
    const list = await diskCache.read(`tickers/${workspaceId}`);
    // updatedAt 0 marks the list as stale, whatever the phone's clock says.
    if (list)
      queryClient.setQueryData(queryKeys.tickers(workspaceId), list, {
        updatedAt: 0,
      });
  }

  /** Saves fetched `tickers` and returns them as query data. A newer live change wins. */
  function acceptFetchedList(workspaceId, tickers) {
    const knownTickers =
      queryClient.getQueryData(queryKeys.tickers(workspaceId))?.tickers ?? [];
    const knownById = new Map(
      knownTickers.map((ticker) => [ticker.id, ticker]),
    );
    return saveList(workspaceId, {
      tickers: tickers.map((ticker) =>
        selectNewerTicker(ticker, knownById.get(ticker.id)),
      ),
      fetchedAt: clock.now(),
    });
  }

  function mergeTicker(ticker) {
    const queryKey = queryKeys.tickers(ticker.workspaceId);
    const list = queryClient.getQueryData(queryKey);
    const known = list?.tickers.find(({ id }) => id === ticker.id);
    if (!known || known.updatedAt >= ticker.updatedAt) return;
    const tickers = list.tickers.map((candidate) =>
      candidate === known ? ticker : candidate,
    );
    queryClient.setQueryData(
      queryKey,
      saveList(ticker.workspaceId, { ...list, tickers }),
    );
  }

  return { restoreList, acceptFetchedList, mergeTicker };
}
