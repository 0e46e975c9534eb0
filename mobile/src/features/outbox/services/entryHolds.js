/** The `entryId` that makes `lockEntry` lock every entry. */
export const ALL_ENTRIES = Symbol("all entries");

/**
 * Tracks the entries that must not be sent for now. A hold lasts while the editor
 * has the entry open, and is displayed. A lock lasts while a change to the entry
 * is being stored, and is not.
 */
export function createEntryHolds({ store, onRelease }) {
  const holds = new Set();
  const locks = new Set();

  function publishHolds() {
    store.setState({ heldEntryIds: [...holds].map((hold) => hold.entryId) });
  }

  function holdEntry(entryId) {
    const hold = { entryId };
    holds.add(hold);
    publishHolds();

    return function releaseHold() {
      holds.delete(hold);
      publishHolds();
      onRelease();
    };
  }

  function lockEntry(entryId) {
    const lock = { entryId };
    locks.add(lock);

    return function unlockEntry() {
      locks.delete(lock);
      onRelease();
    };
  }

  function isLocked(entryId) {
    return [...locks].some((lock) =>
      [entryId, ALL_ENTRIES].includes(lock.entryId),
    );
  }

  return { holdEntry, lockEntry, isLocked };
}
