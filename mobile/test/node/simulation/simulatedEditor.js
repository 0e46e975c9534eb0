import { randomUUID } from "node:crypto";
import { createComposerRegistry } from "../../../src/features/composer/store/createComposerRegistry.js";
import { createSlowLink } from "../support/networkFaults.js";
import { createChangeLog } from "./changeLog.js";

const DISK_LATENCY_MS = 2;
const ROUND_TRIP_MS = 40;

/** An editor whose phone runs the production composers and outbox, with slow I/O. */
export async function createSimulatedEditor({ backend, tickers, platform }) {
  const phone = await backend.createPhone({
    workspaceId: tickers[0].workspaceId,
    platform,
    diskLatencyMs: DISK_LATENCY_MS,
    createId() {
      editor.lastLocalId = randomUUID();
      return editor.lastLocalId;
    },
  });
  const changeLog = createChangeLog({ network: phone.network });
  phone.network.defaultFault = createSlowLink({
    clock: backend.clock,
    kbitPerSecond: Infinity,
    roundTripMs: ROUND_TRIP_MS,
  });

  function createComposers({ outbox, processStorage }) {
    function enqueueCreate(submission) {
      const { localId, entryId, ticker, content } = submission;
      const writePromise = outbox.enqueueCreate(submission);
      changeLog.recordChange(
        { op: "create", localId, entryId, tickerId: ticker.id, ...content },
        writePromise,
      );
      return writePromise;
    }

    return createComposerRegistry({
      storage: processStorage,
      outbox: { ...outbox, enqueueCreate },
      createId: randomUUID,
      reportError(error) {
        throw error;
      },
    });
  }

  async function launchApp() {
    editor.isReady = false;
    const loadPromise = phone.launch();
    phone.outbox.store.subscribe(({ loadStatus, items }, previous) => {
      if (loadStatus !== previous.loadStatus)
        changeLog.recordLoadedItems(items);
    });
    await loadPromise;

    const registry = createComposers(phone);
    editor.composers = tickers.map(({ id }) =>
      registry.getComposer({ userId: phone.user.id, tickerId: id }),
    );
    await phone.sweepPhotoFiles(await registry.getPhotoFileNames());
    editor.isReady = true;
  }

  function discardItem(item) {
    const { op, localId, entryId, tickerId } = item;
    const writePromise = phone.outbox.discardItem(localId);
    if (op === "create") {
      const fields = { op: "delete", localId: null, entryId, tickerId };
      changeLog.recordChange(fields, writePromise);
      return;
    }
    // After a rejection the item stays in the queue.
    writePromise.catch(() => {});
    changeLog.recordDiscard(item);
    editor.requestCountAtDiscard.set(entryId, phone.network.requests.length);
  }

  const editor = {
    phone,
    changeLog,
    launchApp,
    discardItem,
    isReady: false,
    killCount: 0,
    composers: [],
    lastLocalId: null,
    heldTickerIds: new Set(),
    // For each entry, the number of requests sent before its last discard.
    requestCountAtDiscard: new Map(),
  };
  return editor;
}
