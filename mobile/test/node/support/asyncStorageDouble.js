const ANDROID_MAX_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;

/**
 * An in-memory AsyncStorage with the failure modes of its native implementations.
 *
 * On Android, writes are atomic, the database is limited to 6 MB, a row over 2 MB
 * cannot be read back, and one such row fails a whole multiGet.
 * On iOS, a failed write still reads back, and the next successful write persists it.
 *
 * Tests control it through `rows`, `unreadableKeys`, `isDiskFull` and `reopen`.
 */
export function createAsyncStorageDouble({ platform = "android" } = {}) {
  const rows = new Map();
  // The last persisted rows, while they differ from what reads return.
  let persistedRows = null;

  function readRow(key) {
    const value = rows.get(key) ?? null;
    if (
      storage.unreadableKeys.has(key) ||
      Buffer.byteLength(value ?? "") > ANDROID_MAX_READABLE_ROW_BYTES
    ) {
      throw new Error(`Cannot read the row with key "${key}"`);
    }
    return value;
  }

  function writeRowsOnAndroid(pairs) {
    const totalBytes = countBytes(new Map([...rows, ...pairs]));
    if (storage.isDiskFull || totalBytes > ANDROID_MAX_TOTAL_BYTES) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    pairs.forEach(([key, value]) => rows.set(key, value));
  }

  function changeRowsOnIos(changeRows) {
    persistedRows = storage.isDiskFull ? (persistedRows ?? [...rows]) : null;
    changeRows();
    if (storage.isDiskFull) throw new Error("Failed to write manifest file.");
  }

  const storage = {
    rows,
    unreadableKeys: new Set(),
    isDiskFull: false,

    /** Drops what only the previous process had in memory. */
    reopen() {
      if (!persistedRows) return;
      rows.clear();
      persistedRows.forEach(([key, value]) => rows.set(key, value));
      persistedRows = null;
    },

    getAllKeys: async () => [...rows.keys()].sort(),
    getItem: async (key) => readRow(key),
    multiGet: async (keys) => keys.map((key) => [key, readRow(key)]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),

    async multiSet(pairs) {
      if (platform === "android") writeRowsOnAndroid(pairs);
      else changeRowsOnIos(() => pairs.forEach((pair) => rows.set(...pair)));
    },

    async multiRemove(keys) {
      const removeRows = () => keys.forEach((key) => rows.delete(key));
      if (platform === "android") removeRows();
      else changeRowsOnIos(removeRows);
    },
  };
  return storage;
}

function countBytes(rows) {
  return [...rows]
    .flat()
    .reduce((total, text) => total + Buffer.byteLength(text), 0);
}
