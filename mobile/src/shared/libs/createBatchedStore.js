import { createStore } from "zustand/vanilla";

/** Returns a read-only mirror of `sourceStore` that notifies once, after each run of synchronous changes. */
export function createBatchedStore(sourceStore) {
  const store = createStore(sourceStore.getState);
  sourceStore.subscribe(() =>
    queueMicrotask(() => store.setState(sourceStore.getState(), true)),
  );
  return store;
}
