/** Applies the outcome of a planned request to the queue and the store. */
export function createRequestOutcomes({
  store,
  queue,
  clock,
  onEntryConfirmed,
  onItemFailed,
}) {
  function recordProgress({ item, photo }, sentBytes) {
    const { localId } = item;
    store.setState({
      uploadProgress: { localId, sentBytes, totalBytes: photo.byteLength },
    });
  }

  function recordSuccess({ item }, entry, uploadedPhoto) {
    try {
      // The entry reaches the cache before the item leaves, so its row never flickers.
      onEntryConfirmed(entry, item, uploadedPhoto);
    } finally {
      queue.completeItem(item);
      store.setState({ lastSentAt: clock.now(), uploadProgress: null });
    }
  }

  // Returns the item with the attempt counted, or undefined if it has left the queue.
  function countAttempt({ localId }, code) {
    store.setState({ lastError: { code, at: clock.now() } });
    const item = queue.findItem(localId);
    return item && { ...item, attempts: item.attempts + 1, lastError: code };
  }

  function recordTransientError(plan, code) {
    const item = countAttempt(plan.item, code);
    if (item) queue.replaceItem(item);
  }

  function recordPermanentError(plan, code) {
    const item = countAttempt(plan.item, code);
    // If the entry changed meanwhile, the refused content is no longer current.
    const newestItem = queue.listEntryItems(plan.item.entryId).at(-1);
    if (!item || newestItem.seq !== plan.newestSeq) return;

    const failedItem = { ...item, status: "failed" };
    store.setState({ uploadProgress: null });
    queue.saveStatus(failedItem);
    onItemFailed(failedItem);
  }

  return {
    recordProgress,
    recordSuccess,
    recordTransientError,
    recordPermanentError,
  };
}
