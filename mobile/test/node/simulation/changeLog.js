/**
 * The model: every change that one editor asked for, in order. A change has
 * `op`, `localId`, `entryId`, `tickerId` and the values it sets (`body`,
 * `photoSha256`, `state`, `scheduledFor`), and also:
 * - storedAtRequest: the number of requests that the phone had sent when the outbox
 *   confirmed the change as stored, or null if it never did
 * - isDiscarded: the editor asked to discard it, so it may or may not take effect
 * - concurrentChanges: earlier changes that were not yet stored, and so not displayed
 */
export function createChangeLog({ network }) {
  const changes = [];

  function markStored(change) {
    change.storedAtRequest ??= network.requests.length;
  }

  /** Logs `fields`, and marks the change as stored when `writePromise` resolves. */
  function recordChange({ photo, ...fields }, writePromise) {
    const change = {
      ...fields,
      storedAtRequest: null,
      isDiscarded: false,
      concurrentChanges: changes.filter(
        (other) => other.storedAtRequest === null,
      ),
    };
    changes.push(change);
    Promise.resolve(photo).then((prepared) => {
      change.photoSha256 = prepared && prepared.sha256;
    });
    writePromise.then(
      () => markStored(change),
      () => {},
    );
  }

  /** Marks the changes that were stored just before a kill hid the confirmation. */
  function recordLoadedItems(items) {
    items.forEach((item) => markStored(findChange(item)));
  }

  // The delete that a discard queues gets its localId inside the outbox.
  function findChange(item) {
    return (
      changes.find(({ localId }) => localId === item.localId) ??
      changes.findLast(
        ({ localId, entryId }) => localId === null && entryId === item.entryId,
      )
    );
  }

  function recordDiscard(item) {
    const entryChanges = changes.filter(
      ({ entryId }) => entryId === item.entryId,
    );
    const laterChanges = entryChanges.slice(
      entryChanges.indexOf(findChange(item)),
    );
    // A delete has already dropped the entry's earlier items.
    const includesDelete = laterChanges.some(({ op }) => op === "delete");
    for (const change of includesDelete ? entryChanges : laterChanges) {
      change.isDiscarded = true;
    }
  }

  return { changes, recordChange, recordLoadedItems, recordDiscard };
}
