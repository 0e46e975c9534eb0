import { createSerialExecutor } from "../../../shared/libs/serialExecutor.js";

/** Removes the records and photo files of items that have left the queue. */
export function createItemCleanup({ itemStorage, photoFiles, getQueuedItems }) {
  const runSerially = createSerialExecutor();
  const backlog = [];

  function listStoredItems() {
    return [...getQueuedItems(), ...backlog];
  }

  /** Removes the records first, so that no stored item refers to a missing file. */
  async function removeItems(items) {
    await itemStorage.removeItems(items);

    const removedSeqs = items.map((item) => item.seq);
    const retainedNames = listPhotoFileNames(
      listStoredItems().filter((item) => !removedSeqs.includes(item.seq)),
    );
    for (const fileName of listPhotoFileNames(items)) {
      if (retainedNames.includes(fileName)) continue;
      // The sweep at the next launch removes a file that is left behind.
      await photoFiles.remove(fileName).catch(() => {});
    }
  }

  /** Removes the backlog in order. Rejects at the first failure and keeps the remainder. */
  function flushBacklog() {
    return runSerially(async () => {
      while (backlog.length > 0) {
        await removeItems([backlog[0]]);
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

  return {
    removeItems,
    scheduleRemoval,
    flushBacklog,
    listReferencedFileNames: () => listPhotoFileNames(listStoredItems()),
  };
}

function listPhotoFileNames(items) {
  return items.flatMap((item) => item.payload?.photo?.fileName ?? []);
}
