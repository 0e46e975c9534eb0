import { createSerialExecutor } from "../../../shared/libs/serialExecutor.js";

/** Removes the records and photo files of items that have left the queue. */
export function createItemCleanup({ itemStorage, photoFiles, getQueuedItems }) {
  const runSerially = createSerialExecutor();
  const backlog = [];

  function listPhotoFileNames(excludedItem) {
    return [...getQueuedItems(), ...backlog]
      .filter((item) => item.payload?.photo && item.seq !== excludedItem?.seq)
      .map((item) => item.payload.photo.fileName);
  }

  /** Removes the record first, so that no stored item refers to a missing file. */
  async function removeItem(item) {
    await itemStorage.removeItem(item);

    const fileName = item.payload?.photo?.fileName;
    if (fileName && !listPhotoFileNames(item).includes(fileName)) {
      // The sweep at the next launch removes a file that is left behind.
      await photoFiles.remove(fileName).catch(() => {});
    }
  }

  /** Removes the backlog in order. Rejects at the first failure and keeps the remainder. */
  function flushBacklog() {
    return runSerially(async () => {
      while (backlog.length > 0) {
        await removeItem(backlog[0]);
        backlog.shift();
      }
    });
  }

  /**
   * Removes `items` without delaying the next request. The next flush retries a
   * failure, and a sent item that survives a kill is replayed without effect.
   */
  function scheduleRemoval(items) {
    backlog.push(...items);
    return flushBacklog().catch(() => {});
  }

  return { removeItem, scheduleRemoval, listPhotoFileNames };
}
