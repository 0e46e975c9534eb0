import { findSupersededItems } from "../utils/entryChanges.js";
import { createItemCleanup } from "./itemCleanup.js";
import { QUEUED_STATUS } from "./recordFormat.js";

/**
 * Holds the items of all users in memory, mirrors them in `itemStorage`, and
 * exposes those of the current user in `store`.
 */
export function createItemQueue({ store, itemStorage, photoFiles }) {
  let items = [];
  let userId = null;
  let loadPromise = null;
  const storedLocalIds = new Set();
  const cleanup = createItemCleanup({
    itemStorage,
    photoFiles,
    getQueuedItems: () => items,
  });

  function setItems(nextItems) {
    items = nextItems;
    store.setState({ items: items.filter((item) => item.userId === userId) });
  }

  function setItemsAndDropSuperseded(nextItems) {
    const supersededItems = findSupersededItems(nextItems);
    setItems(nextItems.filter((item) => !supersededItems.includes(item)));
    cleanup.scheduleRemoval(supersededItems);
  }

  function replaceItem(item) {
    setItems(items.map((other) => (other.seq === item.seq ? item : other)));
  }

  function excludeItems(excludedItems) {
    const excludedSeqs = excludedItems.map((item) => item.seq);
    setItems(items.filter((item) => !excludedSeqs.includes(item.seq)));
  }

  function setUserId(nextUserId) {
    userId = nextUserId;
    setItems(items);
  }

  async function loadItems() {
    try {
      const storedItems = await itemStorage.loadItems();
      storedItems.forEach((item) => storedLocalIds.add(item.localId));
      setItemsAndDropSuperseded(storedItems);
      store.setState({ loadStatus: "ready" });
    } catch (error) {
      loadPromise = null;
      store.setState({ loadStatus: "failed" });
      throw error;
    }
  }

  /** Loads the stored items once. After a failure, the next call loads again. */
  function ensureLoaded() {
    loadPromise ??= loadItems();
    return loadPromise;
  }

  /** Stores `fields` as the last item. The sender sees it only after the write. */
  async function appendItem(fields) {
    const item = {
      ...fields,
      seq: itemStorage.allocateSeq(),
      ...QUEUED_STATUS,
    };
    await itemStorage.writeItem(item);
    storedLocalIds.add(item.localId);
    setItemsAndDropSuperseded([...items, item]);
  }

  function isAlreadyStored(fields) {
    return (
      storedLocalIds.has(fields.localId) ||
      itemStorage.getLastSubmissionId(fields) === fields.localId
    );
  }

  function completeItem(item) {
    excludeItems([item]);
    cleanup.scheduleRemoval([item]);
  }

  // A lost status write costs one repeated request or one more tap after the
  // next launch. Neither affects the order.
  function saveStatus(item) {
    replaceItem(item);
    itemStorage.writeStatus(item).catch(() => {});
  }

  async function requeueItem(item) {
    const readItem = item.payload ? item : await itemStorage.reloadItem(item);
    if (readItem === null) excludeItems([item]);
    else if (readItem.payload === null) replaceItem(readItem);
    else saveStatus({ ...readItem, ...QUEUED_STATUS });
  }

  async function discardItems(discardedItems) {
    // A delete's record must outlast the records of the items that it superseded.
    await cleanup.flushBacklog();
    try {
      await cleanup.removeItems(discardedItems);
    } catch (error) {
      await itemStorage.restoreItems(discardedItems);
      throw error;
    }
    excludeItems(discardedItems);
  }

  async function getPhotoFileNames() {
    await ensureLoaded();
    // An unreadable record may refer to any file.
    return items.some((item) => item.payload === null)
      ? photoFiles.list()
      : cleanup.listReferencedFileNames();
  }

  return {
    ensureLoaded,
    setUserId,
    getUserId: () => userId,
    findItem: (localId) =>
      store.getState().items.find((item) => item.localId === localId),
    listEntryItems: (entryId) =>
      items.filter((item) => item.entryId === entryId),
    listUserItems: (ownerId) => items.filter((item) => item.userId === ownerId),
    isAlreadyStored,
    appendItem,
    replaceItem,
    saveStatus,
    requeueItem,
    completeItem,
    discardItems,
    getPhotoFileNames,
  };
}
