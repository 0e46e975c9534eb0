import { createOutboxStore } from "../store/outboxStore.js";
import { createEntryHolds } from "./entryHolds.js";
import { createItemQueue } from "./itemQueue.js";
import { createItemStorage } from "./itemStorage.js";
import { createOutboxApi } from "./outboxApi.js";
import { createQueueCommands } from "./queueCommands.js";
import { createRequestOutcomes } from "./requestOutcomes.js";
import { createSender } from "./sender.js";
import { createTransport } from "./transport.js";

/**
 * Creates the outbox, through which every change to an entry reaches the server.
 * docs/outbox.md describes its guarantees.
 *
 * `storage` has AsyncStorage's interface, `http` is an axios instance with a
 * baseURL, and `clock` is `{ now, setTimeout, clearTimeout }`.
 * In `onEntryConfirmed(entry, item, uploadedPhoto)`, `uploadedPhoto` is
 * `{ imagePath, fileName }` if the write attached an upload. The file is removed afterwards.
 */
export function createOutbox({
  storage,
  photoFiles,
  http,
  clock,
  createId,
  onEntryConfirmed = () => {},
  onItemFailed = () => {},
  onSessionExpired = () => {},
}) {
  const store = createOutboxStore();
  const itemStorage = createItemStorage({ storage, clock });
  const queue = createItemQueue({ store, itemStorage, photoFiles });
  const holds = createEntryHolds({ store, onRelease: () => sender.sendNext() });
  const commands = createQueueCommands({ queue, holds, clock, createId });
  const api = createOutboxApi({ http, clock });
  const transport = createTransport({ api, photoFiles, clock });
  const outcomes = createRequestOutcomes({
    store,
    queue,
    clock,
    onEntryConfirmed,
    onItemFailed,
  });
  const sender = createSender({
    store,
    queue,
    holds,
    api,
    transport,
    outcomes,
    clock,
    onSessionExpired,
  });

  /** Never rejects: a failure sets `loadStatus` to "failed". */
  function load() {
    return queue.ensureLoaded().then(sender.sendNext, () => {});
  }

  function retryFailedLoad() {
    if (store.getState().loadStatus === "failed") load();
  }

  return {
    ...commands,
    store,
    load,
    stop: sender.stop,
    setSession: sender.setSession,
    setOnline: sender.setOnline,
    holdEntry: holds.holdEntry,
    getPhotoFileNames: queue.getPhotoFileNames,

    enqueueCreate(submission) {
      transport.registerNewEntry(submission.entryId);
      return commands.enqueueCreate(submission);
    },

    setForeground(isForeground) {
      if (isForeground) retryFailedLoad();
      sender.setForeground(isForeground);
    },

    retryNow() {
      retryFailedLoad();
      sender.retryNow();
    },

    /** Resolves to the last `localId` that the composer filed in this ticker, or null. */
    async getLastSubmissionId(tickerId) {
      await queue.ensureLoaded();
      const userId = queue.getUserId();
      return itemStorage.getLastSubmissionId({ userId, tickerId });
    },
  };
}
