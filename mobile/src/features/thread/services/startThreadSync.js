import {
  CLOSE_CODE_FORBIDDEN,
  CLOSE_CODE_SESSION_EXPIRED,
} from "@scenewire/contract/socket";
import {
  applyChanges,
  applyFirstPage,
} from "../../../shared/cache/threadState.js";
import { createSerialExecutor } from "../../../shared/libs/serialExecutor.js";
import { fetchEntryPage } from "./entriesApi.js";
import { openTickerSocket } from "./openTickerSocket.js";

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;

function getReconnectDelayMs(failureCount) {
  const delayMs = Math.min(
    FIRST_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  // Jitter spreads the reconnections after a server restart.
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps the cached thread of `ticker` equal to the server's, and returns the function that stops
 * doing so. `onStatusChange` receives "live", "reconnecting" or "forbidden".
 */
export function startThreadSync({
  api,
  createSocket,
  clock,
  threadCache,
  tickerCache,
  ticker,
  token,
  onStatusChange,
  onSessionExpired,
}) {
  const lifetime = new AbortController();
  const runSerially = createSerialExecutor();
  let connection;
  let reconnectTimerId;
  let failureCount = 0;
  let isPolling = false;

  async function fetchChanges() {
    await threadCache.restoreThread(ticker.id);
    let hasMore = true;
    while (hasMore) {
      const since = threadCache.getThread(ticker.id).cursor;
      const page = await fetchEntryPage(api, {
        ticker,
        params: since ? { since } : {},
        signal: lifetime.signal,
      });
      tickerCache.mergeTicker(page.ticker);
      threadCache.updateThread(ticker.id, (thread) =>
        since ? applyChanges(thread, page) : applyFirstPage(thread, page),
      );
      hasMore = Boolean(since) && page.hasMore;
    }
  }

  // Loads the thread before the socket opens, and on networks that block sockets.
  async function pollChanges() {
    if (isPolling) return;
    isPolling = true;
    await Promise.allSettled([runSerially(fetchChanges)]);
    isPolling = false;
  }

  function connect() {
    connection = new AbortController();
    const { signal } = connection;
    let isCaughtUp = false;

    async function catchUp() {
      try {
        await runSerially(fetchChanges);
      } catch {
        if (!signal.aborted) handleDisconnect(null);
      }
      if (signal.aborted) return;
      isCaughtUp = true;
      failureCount = 0;
      onStatusChange("live");
    }

    function handleEntryChange(entry) {
      // Until the catch-up has finished, earlier changes may be missing, so the cursor stays.
      if (!isCaughtUp) threadCache.mergeEntry(ticker.id, entry);
      else
        threadCache.updateThread(ticker.id, (thread) =>
          applyChanges(thread, { entries: [entry], cursor: entry.updatedAt }),
        );
    }

    function handleMessage(message) {
      if (message.type === "ready") catchUp();
      if (message.type === "entry.changed") handleEntryChange(message.entry);
      if (message.type === "ticker.changed")
        tickerCache.mergeTicker(message.ticker);
    }

    openTickerSocket({
      createSocket,
      clock,
      tickerId: ticker.id,
      token,
      signal,
      onMessage: handleMessage,
      onClose: handleDisconnect,
    });
  }

  function handleDisconnect(closeCode) {
    connection.abort();
    if (closeCode === CLOSE_CODE_SESSION_EXPIRED) {
      onSessionExpired(token);
      return;
    }
    onStatusChange(
      closeCode === CLOSE_CODE_FORBIDDEN ? "forbidden" : "reconnecting",
    );
    reconnectTimerId = clock.setTimeout(
      connect,
      getReconnectDelayMs(failureCount),
    );
    if (failureCount > 0) pollChanges();
    failureCount += 1;
  }

  pollChanges();
  connect();

  return function stopThreadSync() {
    lifetime.abort();
    connection.abort();
    clock.clearTimeout(reconnectTimerId);
  };
}
