/** Wraps `storage` for the user's own data: a failed write empties `diskCache` and is retried once. */
export function createPriorityStorage({ storage, diskCache }) {
  async function writeWithEviction(write) {
    try {
      await write();
    } catch {
      await diskCache.clear();
      await write();
    }
  }

  return {
    ...storage,
    setItem: (key, value) =>
      writeWithEviction(() => storage.setItem(key, value)),
    multiSet: (pairs) => writeWithEviction(() => storage.multiSet(pairs)),
  };
}
