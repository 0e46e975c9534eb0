/** Returns the description of the item that `entry` is waiting on, or undefined. */
export function findEntryDescription(descriptions, { pending }) {
  if (!pending) return undefined;
  const { localId } = pending.failedItem ?? pending.items[0];
  return descriptions.find(({ item }) => item.localId === localId);
}
