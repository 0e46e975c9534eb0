import { createSerialExecutor } from "../../../shared/libs/serialExecutor.js";
import {
  buildActionPayload,
  buildContentPayload,
  buildEntrySnapshot,
} from "../utils/itemPayloads.js";
import { isFailed } from "../utils/sendOrder.js";
import { ALL_ENTRIES } from "./entryHolds.js";

/**
 * The editor's changes to the queue. They run one at a time in call order,
 * resolve once they are stored, and reject if storage fails.
 */
export function createQueueCommands({ queue, holds, clock, createId }) {
  const runSerially = createSerialExecutor();

  // The lock keeps the sender off the entry between the tap and the write.
  async function runCommand(entryId, command) {
    const unlockEntry = holds.lockEntry(entryId);
    try {
      await runSerially(() => queue.ensureLoaded().then(command));
    } finally {
      unlockEntry();
    }
  }

  function buildItemFields({ op, localId, ticker, entryId }) {
    const userId = queue.getUserId();
    if (userId === null) {
      throw new Error(`Cannot enqueue op "${op}" while the session is null`);
    }
    return {
      op,
      localId: localId ?? createId(),
      isSubmission: Boolean(localId),
      userId,
      workspaceId: ticker.workspaceId,
      tickerId: ticker.id,
      tickerTitle: ticker.title,
      entryId,
      createdAt: new Date(clock.now()).toISOString(),
    };
  }

  // Changing a failed entry also requeues it, at its original position.
  async function appendChange(fields) {
    await queue.appendItem(fields);
    const failedItems = queue.listEntryItems(fields.entryId).filter(isFailed);
    await Promise.all(failedItems.map(queue.requeueItem));
  }

  async function enqueueContent({ content, snapshot, ...target }) {
    const fields = buildItemFields(target);
    const photoPromise = Promise.resolve(content.photo);
    // The command reports a rejection, but may start after it has occurred.
    photoPromise.catch(() => {});

    await runCommand(fields.entryId, async () => {
      if (queue.isAlreadyStored(fields)) return;
      const photo = await photoPromise;
      const payload = buildContentPayload({ ...content, photo });
      if (snapshot) payload.snapshot = snapshot;
      await appendChange({ ...fields, payload });
    });
  }

  async function enqueueAction(op, { ticker, entry }) {
    const fields = buildItemFields({ op, ticker, entryId: entry.id });
    const payload = buildActionPayload(entry);
    await runCommand(entry.id, () => appendChange({ ...fields, payload }));
  }

  function appendActionForItem(op, item) {
    const { headline = "", body = "", snapshot } = item.payload ?? {};
    return appendChange({
      ...item,
      op,
      localId: createId(),
      isSubmission: false,
      createdAt: new Date(clock.now()).toISOString(),
      payload: { headline, body, snapshot },
    });
  }

  async function runItemCommand(localId, command) {
    const item = queue.findItem(localId);
    if (item) await runCommand(item.entryId, () => command(item));
  }

  async function requeueIfFailed({ localId }) {
    const item = queue.findItem(localId);
    if (item && isFailed(item)) await queue.requeueItem(item);
  }

  async function discardWithLaterChanges(item) {
    const entryItems = queue.listEntryItems(item.entryId);
    const isSuperseded = entryItems.some(
      ({ op, seq }) => op === "delete" && seq > item.seq,
    );
    if (isSuperseded) return;

    if (item.op === "create") {
      // An attempt that got no response may have been applied.
      await appendActionForItem("delete", item);
    } else {
      await queue.discardItems(entryItems.filter(({ seq }) => seq >= item.seq));
    }
  }

  return {
    enqueueCreate: ({ localId, ticker, entryId, content }) =>
      enqueueContent({
        op: "create",
        localId,
        ticker,
        entryId,
        content: { ...content, state: content.state ?? "published" },
      }),
    enqueueUpdate: ({ localId, ticker, entry, content }) =>
      enqueueContent({
        op: "update",
        localId,
        ticker,
        entryId: entry.id,
        content,
        snapshot: buildEntrySnapshot(entry),
      }),
    enqueueRemoveImage: (target) => enqueueAction("removeImage", target),
    enqueuePublish: (target) => enqueueAction("publish", target),
    enqueueDelete: (target) => enqueueAction("delete", target),
    resendItem: (localId) => runItemCommand(localId, requeueIfFailed),
    resendItemWithoutPhoto: (localId) =>
      runItemCommand(localId, (item) =>
        appendActionForItem("removeImage", item),
      ),
    discardItem: (localId) => runItemCommand(localId, discardWithLaterChanges),
    eraseUserItems: (userId) =>
      runCommand(ALL_ENTRIES, () =>
        queue.discardItems(queue.listUserItems(userId)),
      ),
  };
}
