import { setTimeout as sleep } from "node:timers/promises";
import { CHANGE_PAGE_SIZE } from "@scenewire/contract/limits";
import { assertFound } from "../web/requests.js";
import { createAudience, sendFrame } from "./audience.js";
import { CHANGE_LOG_CAPACITY, createChangeLog } from "./changeLog.js";
import { createMemo, createSingleFlight } from "../web/memoization.js";

const POLL_INTERVAL_MS = 1000;
const FRAME_MEMO_CAPACITY = 16;

/**
 * Sends one ticker's public changes to its readers in this process.
 *
 * A notification only marks the feed stale. One loop then reads everything after the feed's cursor
 * and broadcasts it, so whatever is committed during a broadcast forms the next batch. The number
 * of queries and serializations does not depend on the number of readers.
 */
export function createTickerFeed({
  tickerId,
  entryStore,
  pages,
  tickers,
  changeBus,
  serializeFrame,
  logger,
}) {
  const audience = createAudience();
  const changeLog = createChangeLog();
  const runOnce = createSingleFlight();
  let ticker;
  let getFrame = createMemo(FRAME_MEMO_CAPACITY);
  let isStale = false;
  let isRefreshing = false;
  let isClosed = false;

  async function loadInitialState() {
    // The extra entry is evicted at once, which marks where the log stops being complete.
    const limit = CHANGE_LOG_CAPACITY + 1;
    const entries = await entryStore.listLatestChanges({ tickerId, limit });
    ticker = await tickers.findTicker(tickerId);
    assertFound(ticker);
    changeLog.appendEntries(entries);
  }

  async function ensureLoaded() {
    if (!ticker) await runOnce("initial state", loadInitialState);
  }

  async function broadcastChanges() {
    await ensureLoaded();
    const entries = await entryStore.listChangesSince({
      tickerId,
      since: changeLog.getCursor(),
      limit: CHANGE_PAGE_SIZE,
    });
    // The ticker is read last, so an entry filed after names were hidden is never sent with one.
    const previousTicker = ticker;
    ticker = await tickers.findTicker(tickerId);
    const includesTicker = ticker.updatedAt !== previousTicker.updatedAt;
    if (entries.length === 0 && !includesTicker) return;
    if (entries.length === CHANGE_PAGE_SIZE) isStale = true;

    changeLog.appendEntries(entries);
    getFrame = createMemo(FRAME_MEMO_CAPACITY);
    const message = { type: "changes", cursor: changeLog.getCursor(), entries };
    await audience.broadcast((locale) =>
      getFrame(locale, () =>
        serializeFrame(message, { ticker, locale, includesTicker }),
      ),
    );
  }

  async function refresh() {
    isStale = true;
    if (isRefreshing) return;
    isRefreshing = true;
    while (isStale && !isClosed) {
      isStale = false;
      let mustPoll = !changeBus.isConnected();
      try {
        await broadcastChanges();
      } catch (error) {
        logger.warn({ err: error, tickerId }, "Reader broadcast failed");
        mustPoll = true;
      }
      if (mustPoll) {
        isStale = true;
        await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
      }
    }
    isRefreshing = false;
  }

  async function loadSnapshot(locale) {
    try {
      const page = await pages.loadPage({ tickerId });
      const { cursor, olderBefore } = page;
      const entries = [...page.pinnedEntries, ...page.entries];
      const message = { type: "snapshot", cursor, entries, olderBefore };
      return {
        cursor,
        frame: serializeFrame(message, { ticker: page.ticker, locale }),
      };
    } catch (error) {
      // The memo must not keep the rejected promise.
      getFrame = createMemo(FRAME_MEMO_CAPACITY);
      throw error;
    }
  }

  function serializeCatchUp({ since, locale }) {
    const cursor = changeLog.getCursor();
    const entries = changeLog.listChangesSince(since);
    return serializeFrame(
      { type: "changes", cursor, entries },
      { ticker, locale },
    );
  }

  /** Brings the reader up to date from `since`, and adds them to the audience in the same tick. */
  async function addReader(socket, { since, locale }) {
    await ensureLoaded();
    while (!since || !changeLog.hasAllChangesSince(since)) {
      const snapshot = await getFrame(`${locale} snapshot`, () =>
        loadSnapshot(locale),
      );
      if (socket.readyState !== socket.OPEN) return;
      sendFrame(socket, snapshot.frame);
      since = snapshot.cursor;
    }
    if (socket.readyState !== socket.OPEN) return;
    sendFrame(
      socket,
      getFrame(`${locale} ${since}`, () => serializeCatchUp({ since, locale })),
    );
    audience.addReader(socket, locale);
  }

  if (!changeBus.isConnected()) refresh();

  return {
    addReader,
    removeReader: audience.removeReader,
    sendHeartbeat: audience.sendHeartbeat,
    refresh,
    close() {
      isClosed = true;
    },
  };
}
