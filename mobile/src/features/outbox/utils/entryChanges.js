/** True for a readable create or update. */
export function hasContent(item) {
  return item.payload !== null && ["create", "update"].includes(item.op);
}

/** Returns a Map from entryId to that entry's items, preserving their order. */
export function groupItemsByEntry(items) {
  const itemsByEntryId = new Map();
  for (const item of items) {
    const entryItems = itemsByEntryId.get(item.entryId);
    if (entryItems) entryItems.push(item);
    else itemsByEntryId.set(item.entryId, [item]);
  }
  return itemsByEntryId;
}

/**
 * Returns the newest `text`, `photo` and `imageAlt` in one entry's items.
 * A field that no item changes is undefined; a removed photo is null.
 */
export function mergeContent(entryItems) {
  const content = {};
  for (const item of entryItems) {
    if (item.op === "removeImage") content.photo = null;
    if (!hasContent(item)) continue;

    const { headline, body, photo, imageAlt } = item.payload;
    content.text = { headline, body };
    if (photo !== undefined) content.photo = photo;
    if (imageAlt !== undefined) content.imageAlt = imageAlt;
  }
  return content;
}

/** Returns the `{ state, scheduledFor }` that `item` requests, or null if it keeps the state. */
export function getRequestedState(item) {
  if (item.op === "publish") return { state: "published", scheduledFor: null };
  if (!item.payload?.state) return null;
  return { state: item.payload.state, scheduledFor: item.payload.scheduledFor };
}

/** Returns the items that precede a delete of the same entry. */
export function findSupersededItems(items) {
  const deleteSeqByEntryId = new Map(
    items
      .filter((item) => item.op === "delete")
      .map((item) => [item.entryId, item.seq]),
  );
  return items.filter(
    (item) => item.seq < (deleteSeqByEntryId.get(item.entryId) ?? 0),
  );
}
