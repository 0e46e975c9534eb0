/**
 * A ticker's entries as the server reported them. `entries` keeps deleted ones, so that a stale
 * reply cannot revive them. Published entries are complete from `windowStart` onwards, or
 * entirely when it is null. `cursor` is null until the first page has loaded.
 */
export const EMPTY_THREAD = Object.freeze({
  entries: [],
  cursor: null,
  windowStart: null,
});

function isNewerEntry(incoming, known) {
  if (!known) return true;
  if (known.state === "deleted") return false;
  return incoming.state === "deleted" || incoming.revision > known.revision;
}

/** Returns `thread` with the newer of each entry, or `thread` itself when nothing is newer. */
export function mergeEntries(thread, incomingEntries) {
  const entriesById = new Map(thread.entries.map((entry) => [entry.id, entry]));
  let hasChanged = false;
  for (const entry of incomingEntries) {
    if (!isNewerEntry(entry, entriesById.get(entry.id))) continue;
    entriesById.set(entry.id, entry);
    hasChanged = true;
  }
  return hasChanged
    ? { ...thread, entries: [...entriesById.values()] }
    : thread;
}

/** Orders ISO 8601 UTC timestamps, which sort as plain strings. */
export function compareTimestamps(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns the published entries from `windowStart` onwards, oldest first. */
export function selectPublished(entries, windowStart) {
  return entries
    .filter((entry) => entry.state === "published" && entry.publishedAt)
    .filter((entry) => windowStart === null || entry.publishedAt >= windowStart)
    .sort((first, second) =>
      compareTimestamps(first.publishedAt, second.publishedAt),
    );
}

export function isUnpublished(entry) {
  return entry.state === "draft" || entry.state === "scheduled";
}

export function applyHistoryPage(thread, page) {
  const windowStart = page.hasMore
    ? selectPublished(page.entries, null)[0].publishedAt
    : null;
  return { ...mergeEntries(thread, page.entries), windowStart };
}

export function applyFirstPage(thread, page) {
  // An entry cached before the page was read may have been changed or deleted since.
  const entries = thread.entries.filter(
    (entry) => entry.updatedAt > page.cursor,
  );
  return { ...applyHistoryPage({ entries }, page), cursor: page.cursor };
}

export function applyChanges(thread, { entries, cursor }) {
  return {
    ...mergeEntries(thread, entries),
    cursor: cursor > thread.cursor ? cursor : thread.cursor,
  };
}
