import { createStore } from "zustand/vanilla";

/** Creates the state that screens read. Only the outbox services write it. */
export function createOutboxStore() {
  return createStore(() => ({
    // "loading", "ready" or "failed". `items` is complete only when "ready".
    loadStatus: "loading",
    // The signed-in user's items, by ascending seq.
    items: [],
    heldEntryIds: [],
    // The localId of the item whose request is in flight.
    activeItemId: null,
    // { localId, sentBytes, totalBytes }, as acknowledged by the server.
    uploadProgress: null,
    // The end of the current backoff delay, in epoch milliseconds.
    nextAttemptAt: null,
    // NetInfo's report, unless a response from /health has overruled it.
    isOnline: true,
    isSessionExpired: false,
    // { code, at }, with `at` in epoch milliseconds.
    lastError: null,
    lastSentAt: null,
  }));
}
