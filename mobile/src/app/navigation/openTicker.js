const OPEN_TICKER_KEY = "openTicker";

export function readOpenTicker(diskCache) {
  return diskCache.read(OPEN_TICKER_KEY);
}

/** Records the ticker whose thread the next launch returns to, or null for the list. */
export function saveOpenTicker(diskCache, ticker) {
  return diskCache.write(OPEN_TICKER_KEY, ticker);
}
