import {
  getRequestedState,
  groupItemsByEntry,
  mergeContent,
} from "./entryChanges.js";
import { isFailed } from "./sendOrder.js";

const memoByFirstItem = new WeakMap();

/**
 * Returns the entries to display for one ticker: the server's `entries` (oldest
 * first) with the queued `items` of `user` applied. Entries that the server has
 * not yet stored or published follow, in sending order.
 *
 * An entry without items keeps its identity. Any other gains `pending`:
 * - items, failedItem: its items, and the failed one or null
 * - photo: the local photo that replaces `imagePath`, or null
 * - isUnsent: the server is not known to have the entry
 * - isDeleting: a delete is queued
 * - isStillPublic: readers still see the entry or photo that is being removed
 * - stillScheduledFor: the due time that the server still has, or null
 */
export function overlayOutbox({ entries, items, user }) {
  const itemsByEntryId = groupItemsByEntry(items);
  const positionedEntries = [];
  const appendedEntries = [];

  for (const base of listBaseEntries({ entries, itemsByEntryId, user })) {
    const entryItems = itemsByEntryId.get(base.id);
    if (!entryItems) {
      positionedEntries.push(base);
      continue;
    }
    const entry = getPendingEntry(base, entryItems);
    const { isUnsent, isDeleting, failedItem } = entry.pending;
    if (isUnsent && isDeleting && !failedItem) continue;

    const isAppended =
      !entry.publishedAt && (isUnsent || entry.state === "published");
    (isAppended ? appendedEntries : positionedEntries).push(entry);
  }

  appendedEntries.sort((a, b) => getSortSeq(a) - getSortSeq(b));
  return positionedEntries.concat(appendedEntries);
}

// Lists the server's live entries, plus one rebuilt from its items for each
// entry that is new, not loaded, or deleted by someone else.
function listBaseEntries({ entries, itemsByEntryId, user }) {
  const missingIds = new Set(itemsByEntryId.keys());
  const deletedIds = new Set();
  const baseEntries = [];
  for (const entry of entries) {
    if (entry.state === "deleted") {
      deletedIds.add(entry.id);
    } else {
      missingIds.delete(entry.id);
      baseEntries.push(entry);
    }
  }

  for (const entryId of missingIds) {
    const base = buildBaseEntry(itemsByEntryId.get(entryId)[0], user);
    if (deletedIds.has(entryId)) base.revision = 0;
    insertByPublishedAt(baseEntries, base);
  }
  return baseEntries;
}

function buildBaseEntry(item, user) {
  return {
    id: item.entryId,
    tickerId: item.tickerId,
    authorId: user.id,
    authorName: user.displayName,
    headline: item.payload?.headline ?? "",
    body: item.payload?.body ?? "",
    ...buildImageFields(null),
    state: item.payload?.state ?? "published",
    scheduledFor: null,
    publishedAt: null,
    editedAt: null,
    missed: false,
    clientCreatedAt: item.createdAt,
    clientSeq: item.seq,
    revision: 0,
    updatedAt: item.createdAt,
    ...item.payload?.snapshot,
  };
}

function insertByPublishedAt(entries, entry) {
  const index = entry.publishedAt
    ? entries.findIndex(({ publishedAt }) => publishedAt > entry.publishedAt)
    : -1;
  entries.splice(index === -1 ? entries.length : index, 0, entry);
}

// An entry keeps its identity while its revision and items do, so that its row is not rendered again.
function getPendingEntry(base, items) {
  const memo = memoByFirstItem.get(items[0]);
  const isCurrent =
    memo?.revision === base.revision &&
    memo.pending.items.length === items.length &&
    items.every((item, index) => item === memo.pending.items[index]);
  if (!isCurrent) memoByFirstItem.set(items[0], applyItems(base, items));
  return memoByFirstItem.get(items[0]);
}

function applyItems(base, items) {
  const { text, photo, imageAlt } = mergeContent(items);
  const isUnsent = base.revision === 0;
  const isDeleting = items.some((item) => item.op === "delete");
  const isPublic = !isUnsent && Boolean(base.publishedAt);
  const isDue = !isUnsent && base.state === "scheduled" && !base.missed;
  const isRemovingPhoto = photo !== undefined && Boolean(base.imagePath);
  // Publication is final, whatever state the queued items request.
  const requestedState = isPublic
    ? null
    : items.map(getRequestedState).findLast(Boolean);

  return {
    ...base,
    ...text,
    ...(photo !== undefined && buildImageFields(photo)),
    ...(photo !== null && imageAlt !== undefined && { imageAlt }),
    ...(requestedState && { ...requestedState, missed: false }),
    pending: {
      items,
      failedItem: items.find(isFailed) ?? null,
      photo: photo ?? null,
      isUnsent,
      isDeleting,
      isStillPublic: isPublic && (isDeleting || isRemovingPhoto),
      stillScheduledFor: isDue ? base.scheduledFor : null,
    },
  };
}

function buildImageFields(photo) {
  return {
    imagePath: null,
    imageAlt: null,
    imageWidth: photo?.width ?? null,
    imageHeight: photo?.height ?? null,
  };
}

function getSortSeq({ pending: { items } }) {
  const publishingItem = items.find(
    (item) => getRequestedState(item)?.state === "published",
  );
  return (publishingItem ?? items[0]).seq;
}
