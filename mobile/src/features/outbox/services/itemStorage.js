import {
  decodeItem,
  decodeRecord,
  encodeItem,
  encodeRecord,
  encodeStatus,
  getItemKey,
  getStatusKey,
  getSubmissionKey,
  ITEM_KEY_PREFIX,
  parseItemKey,
  SEQ_KEY,
  STATUS_KEY_PREFIX,
  SUBMISSION_KEY_PREFIX,
} from "./recordFormat.js";

/** Reads and writes outbox records in `storage`, which has AsyncStorage's interface. */
export function createItemStorage({ storage, clock }) {
  // The newest composer submission, `{ localId, seq }`, for each user and ticker.
  const submissionByKey = new Map();
  let lastSeq = 0;

  function trackSubmission(key, { localId, seq }) {
    if (seq > (submissionByKey.get(key)?.seq ?? 0)) {
      submissionByKey.set(key, { localId, seq });
    }
  }

  function getLastSubmissionId(scope) {
    return submissionByKey.get(getSubmissionKey(scope))?.localId ?? null;
  }

  function buildUnreadableItem(key, lastError) {
    return {
      ...parseItemKey(key),
      tickerTitle: "",
      createdAt: new Date(clock.now()).toISOString(),
      isSubmission: false,
      payload: null,
      status: "failed",
      attempts: 0,
      lastError,
    };
  }

  /** Resolves to the item under `key`, a failed item if it is unreadable, or null if absent. */
  async function readItem(key) {
    let value;
    try {
      value = await storage.getItem(key);
    } catch {
      return buildUnreadableItem(key, "record_read_failed");
    }
    if (value === null) return null;

    const item = decodeItem(key, value);
    if (item?.isSubmission) trackSubmission(getSubmissionKey(item), item);
    return item ?? buildUnreadableItem(key, "record_unreadable");
  }

  async function readRecords(keys) {
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    const pairs = keys.map((key, index) => [key, decodeRecord(values[index])]);
    return new Map(pairs.filter(([, record]) => record !== null));
  }

  /** Resolves to the items of all users, by ascending seq. */
  async function loadItems() {
    const keys = await storage.getAllKeys();
    const filterKeys = (prefix) => keys.filter((key) => key.startsWith(prefix));
    // One getItem per key: on Android, one bad row fails a whole multiGet.
    const [storedItems, statuses, submissions, counters] = await Promise.all([
      Promise.all(filterKeys(ITEM_KEY_PREFIX).map(readItem)),
      readRecords(filterKeys(STATUS_KEY_PREFIX)),
      readRecords(filterKeys(SUBMISSION_KEY_PREFIX)),
      readRecords([SEQ_KEY]),
    ]);
    const items = storedItems.filter(Boolean);

    submissions.forEach((submission, key) => trackSubmission(key, submission));
    // The counter can be stale, because multiSet is not atomic on iOS.
    const records = [...items, ...submissions.values(), ...counters.values()];
    lastSeq = records.reduce((max, { seq }) => (seq > max ? seq : max), 0);

    return items
      .map((item) => ({
        ...item,
        ...(item.payload && statuses.get(getStatusKey(item))),
      }))
      .sort((a, b) => a.seq - b.seq);
  }

  function allocateSeq() {
    lastSeq += 1;
    return lastSeq;
  }

  async function writeItem(item) {
    try {
      await storage.multiSet([
        [getItemKey(item), encodeItem(item)],
        [SEQ_KEY, encodeRecord({ seq: item.seq })],
      ]);
    } catch (error) {
      // On iOS a failed write stays in memory, and the next write would persist it.
      await storage.removeItem(getItemKey(item)).catch(() => {});
      throw error;
    }
    if (item.isSubmission) trackSubmission(getSubmissionKey(item), item);
  }

  /** Undoes a failed removal, which iOS would otherwise persist with the next write. */
  async function restoreItems(items) {
    const pairs = items
      .filter((item) => item.payload !== null)
      .flatMap((item) => [
        [getItemKey(item), encodeItem(item)],
        [getStatusKey(item), encodeStatus(item)],
      ]);
    if (pairs.length > 0) await storage.multiSet(pairs).catch(() => {});
  }

  function writeStatus(item) {
    return storage.setItem(getStatusKey(item), encodeStatus(item));
  }

  // The newest submission's record proves that the composer's text was filed,
  // so a marker must exist before that record is removed.
  async function writeSubmissionMarker(item) {
    const submissionKey = getSubmissionKey(item);
    const submission = submissionByKey.get(submissionKey);
    if (submission?.seq === item.seq) {
      await storage.setItem(submissionKey, encodeRecord(submission));
    }
  }

  /** Uses one call: a kill between two could leave an entry without its correction. */
  async function removeItems(items) {
    if (items.length === 0) return;
    await Promise.all(items.map(writeSubmissionMarker));
    await storage.multiRemove(
      items.flatMap((item) => [getStatusKey(item), getItemKey(item)]),
    );
  }

  return {
    loadItems,
    reloadItem: (item) => readItem(getItemKey(item)),
    allocateSeq,
    writeItem,
    writeStatus,
    removeItems,
    restoreItems,
    getLastSubmissionId,
  };
}
