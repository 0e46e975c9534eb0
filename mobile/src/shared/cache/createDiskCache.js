import { createSerialExecutor } from "../libs/serialExecutor.js";

// Android cannot read back a row over about 2 MB, and its database holds 6 MB by default.
export const MAX_RECORD_BYTES = 1_000_000;
export const MAX_TOTAL_BYTES = 3_000_000;

const KEY_PREFIX = "cache/v1/";
const INDEX_KEY = `${KEY_PREFIX}index`;

function measureJsonBytes(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Returns the longest prefix of `records` whose JSON takes at most `maxBytes`. */
export function takeWithinBytes(records, maxBytes) {
  let totalBytes = 0;
  const overflowIndex = records.findIndex((record) => {
    totalBytes += measureJsonBytes(record);
    return totalBytes > maxBytes;
  });
  return overflowIndex === -1 ? records : records.slice(0, overflowIndex);
}

/**
 * A JSON cache in `storage` that evicts its least recently written records beyond
 * MAX_TOTAL_BYTES. It holds only copies of server data, so a storage error is a cache miss.
 */
export function createDiskCache({ storage }) {
  const runSerially = createSerialExecutor();
  const runIgnoringErrors = (task) => runSerially(task).catch(() => null);

  async function readJson(storageKey) {
    return JSON.parse(await storage.getItem(storageKey));
  }

  async function writeRecord(storageKey, value) {
    const previousIndex = (await readJson(INDEX_KEY).catch(() => null)) ?? [];
    const index = previousIndex.filter(
      (record) => record.storageKey !== storageKey,
    );
    index.push({ storageKey, byteCount: measureJsonBytes(value) });

    let totalBytes = index.reduce((sum, record) => sum + record.byteCount, 0);
    while (totalBytes > MAX_TOTAL_BYTES) {
      const evicted = index.shift();
      totalBytes -= evicted.byteCount;
      await storage.removeItem(evicted.storageKey);
    }
    // The index goes first, so that a kill cannot leave a record that is never evicted.
    await storage.setItem(INDEX_KEY, JSON.stringify(index));
    await storage.setItem(storageKey, JSON.stringify(value));
  }

  async function removeAllRecords() {
    const storageKeys = await storage.getAllKeys();
    for (const storageKey of storageKeys.filter((key) =>
      key.startsWith(KEY_PREFIX),
    )) {
      await storage.removeItem(storageKey);
    }
  }

  return {
    read: (key) => runIgnoringErrors(() => readJson(KEY_PREFIX + key)),
    write: (key, value) =>
      runIgnoringErrors(() => writeRecord(KEY_PREFIX + key, value)),
    clear: () => runIgnoringErrors(removeAllRecords),
  };
}
