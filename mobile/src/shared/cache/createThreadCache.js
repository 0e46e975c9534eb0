import { takeWithinBytes } from "./createDiskCache.js";
import { queryKeys } from "./queryKeys.js";
import {
  EMPTY_THREAD,
  isUnpublished,
  mergeEntries,
  selectPublished,
} from "./threadState.js";

const SAVE_DELAY_MS = 500;
const MAX_SAVED_PUBLISHED_COUNT = 100;
const MAX_SAVED_GROUP_BYTES = 150_000;

/** Returns the newest part of `thread`, small enough for the disk cache. */
function truncateThread(thread) {
  const unpublished = thread.entries.filter(isUnpublished);
  const published = selectPublished(
    thread.entries,
    thread.windowStart,
  ).reverse();
  const keptUnpublished = takeWithinBytes(unpublished, MAX_SAVED_GROUP_BYTES);
  const keptPublished = takeWithinBytes(
    published.slice(0, MAX_SAVED_PUBLISHED_COUNT),
    MAX_SAVED_GROUP_BYTES,
  ).reverse();

  return {
    entries: [...keptUnpublished, ...keptPublished],
    // Only the first page lists every draft, so dropping one requires loading that page again.
    cursor:
      keptUnpublished.length === unpublished.length ? thread.cursor : null,
    windowStart:
      keptPublished.length === published.length
        ? thread.windowStart
        : keptPublished[0].publishedAt,
  };
}

/** Holds each ticker's thread in `queryClient`, and its newest part in `diskCache`. */
export function createThreadCache({ queryClient, diskCache, clock }) {
  const restorations = new Map();
  const saveTimerIds = new Map();

  function getThread(tickerId) {
    return queryClient.getQueryData(queryKeys.thread(tickerId)) ?? EMPTY_THREAD;
  }

  async function readSavedThread(tickerId) {
    const savedThread =
      (await diskCache.read(`thread/${tickerId}`)) ?? EMPTY_THREAD;
    // The outbox may have confirmed entries in the meantime.
    queryClient.setQueryData(
      queryKeys.thread(tickerId),
      mergeEntries(savedThread, getThread(tickerId).entries),
    );
  }

  function restoreThread(tickerId) {
    if (!restorations.has(tickerId))
      restorations.set(tickerId, readSavedThread(tickerId));
    return restorations.get(tickerId);
  }

  async function saveThread(tickerId) {
    await restoreThread(tickerId);
    const isStillScheduled = saveTimerIds.delete(tickerId);
    if (isStillScheduled)
      await diskCache.write(
        `thread/${tickerId}`,
        truncateThread(getThread(tickerId)),
      );
  }

  function updateThread(tickerId, update) {
    const thread = getThread(tickerId);
    const updatedThread = update(thread);
    if (updatedThread === thread) return;
    queryClient.setQueryData(queryKeys.thread(tickerId), updatedThread);
    if (saveTimerIds.has(tickerId)) return;
    saveTimerIds.set(
      tickerId,
      clock.setTimeout(() => saveThread(tickerId), SAVE_DELAY_MS),
    );
  }

  function mergeEntry(tickerId, entry) {
    updateThread(tickerId, (thread) => mergeEntries(thread, [entry]));
  }

  function reset() {
    saveTimerIds.forEach((timerId) => clock.clearTimeout(timerId));
    saveTimerIds.clear();
    restorations.clear();
  }

  return { getThread, restoreThread, updateThread, mergeEntry, reset };
}
