import { groupItemsByEntry, mergeContent } from "./entryChanges.js";
import { findBlockers, isFailed } from "./sendOrder.js";

const PHOTO_ERROR_CODES = [
  "photo_missing",
  "image_invalid",
  "image_has_location",
  "too_large",
];

/**
 * Describes each item of the outbox `state`, by ascending seq:
 * - item
 * - state: "failed", "sending", "held", "blocked" or "queued"
 * - position: 1 for the next item to be sent; null while it cannot be sent
 * - waitsFor: `{ reason, item }` or null. The reasons "failed_item", "held_entry"
 *   and "earlier_item" name an item; "sign_in", "connection" and "retry" do not.
 * - progress: the uploaded fraction of its photo, or null
 * - text: its entry's newest `{ headline, body }`, or null if unreadable
 * - laterChangeCount: the number of later items that discarding it also discards
 * - canResend, canResendWithoutPhoto
 */
export function describeQueue(state) {
  const blockerByLocalId = findBlockers(state);
  const itemsByEntryId = groupItemsByEntry(state.items);
  const sendableItems = state.items.filter(
    (item) => !blockerByLocalId.has(item.localId),
  );
  const positionByItem = new Map(
    sendableItems.map((item, index) => [item, index + 1]),
  );

  return state.items.map((item) => ({
    item,
    position: positionByItem.get(item) ?? null,
    progress: getProgress(item, state.uploadProgress),
    ...describeWait({
      item,
      state,
      blocker: blockerByLocalId.get(item.localId),
      nextItem: sendableItems[0],
    }),
    ...describeContent(item, itemsByEntryId.get(item.entryId)),
  }));
}

function describeWait({ item, state, blocker, nextItem }) {
  if (isFailed(item)) return { state: "failed", waitsFor: null };
  if (item.localId === state.activeItemId) {
    return { state: "sending", waitsFor: null };
  }
  if (state.heldEntryIds.includes(item.entryId)) {
    return { state: "held", waitsFor: null };
  }
  if (blocker) {
    const reason = isFailed(blocker) ? "failed_item" : "held_entry";
    return { state: "blocked", waitsFor: { reason, item: blocker } };
  }
  if (item !== nextItem) {
    const waitsFor = { reason: "earlier_item", item: nextItem };
    return { state: "queued", waitsFor };
  }
  const reason = getPauseReason(state);
  return { state: "queued", waitsFor: reason && { reason, item: null } };
}

function getPauseReason({ isSessionExpired, isOnline, nextAttemptAt }) {
  if (isSessionExpired) return "sign_in";
  if (!isOnline) return "connection";
  return nextAttemptAt === null ? null : "retry";
}

function getProgress(item, uploadProgress) {
  if (uploadProgress?.localId !== item.localId) return null;
  return uploadProgress.sentBytes / uploadProgress.totalBytes;
}

function describeContent(item, entryItems) {
  const { text = item.payload, photo } = mergeContent(entryItems);
  return {
    text: text && { headline: text.headline, body: text.body },
    laterChangeCount: entryItems.length - entryItems.indexOf(item) - 1,
    canResend: isFailed(item) && item.lastError !== "record_unreadable",
    canResendWithoutPhoto:
      PHOTO_ERROR_CODES.includes(item.lastError) &&
      Boolean(photo && (text.headline || text.body)),
  };
}
