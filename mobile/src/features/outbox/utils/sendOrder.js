/**
 * The order rule. Returns a Map from the localId of each item that may not be
 * sent to the failed or held item that blocks it, which can be the item itself.
 *
 * A failed or held item blocks its own entry and everything behind it in its ticker.
 */
export function findBlockers({ items, heldEntryIds }) {
  const failedItemByEntryId = new Map(
    items.filter(isFailed).map((item) => [item.entryId, item]),
  );
  const blockerByTickerId = new Map();
  const blockerByLocalId = new Map();

  for (const item of items) {
    const blocker =
      blockerByTickerId.get(item.tickerId) ??
      failedItemByEntryId.get(item.entryId) ??
      (heldEntryIds.includes(item.entryId) ? item : null);
    if (!blocker) continue;

    blockerByLocalId.set(item.localId, blocker);
    // A corrupt record can never be sent, so nothing can overtake it.
    if (item.lastError !== "record_unreadable") {
      blockerByTickerId.set(item.tickerId, blocker);
    }
  }
  return blockerByLocalId;
}

/** Returns the unblocked item with the lowest seq, or undefined. */
export function findNextItem(state) {
  const blockerByLocalId = findBlockers(state);
  return state.items.find((item) => !blockerByLocalId.has(item.localId));
}

export function isFailed(item) {
  return item.status === "failed";
}
