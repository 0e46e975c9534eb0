import { randomUUID } from "node:crypto";
import axios from "axios";
import { createOutbox } from "../../../src/features/outbox/services/createOutbox.js";
import { overlayOutbox } from "../../../src/features/outbox/utils/overlayOutbox.js";
import { createAppProcess } from "./appProcess.js";
import { createAsyncStorageDouble } from "./asyncStorageDouble.js";
import { createEditorActions } from "./editorActions.js";
import { createPhotoFilesDouble } from "./photoFilesDouble.js";
import { createTestNetwork } from "./testNetwork.js";

const STORAGE_METHODS = [
  "getAllKeys",
  "getItem",
  "setItem",
  "removeItem",
  "multiSet",
  "multiRemove",
];
const PHOTO_FILE_METHODS = ["list", "read", "remove"];

/**
 * A phone that runs the production outbox. Its storage, files, network and cached
 * entries outlive a kill; each launch replaces `outbox`, `process` and `processStorage`.
 */
export function createTestPhone({
  clock,
  deliverRequest,
  user,
  token,
  platform,
  diskLatencyMs = 0,
  createId = randomUUID,
}) {
  const cachedEntries = new Map();
  let session = { userId: user.id, token };
  let isReportedOnline = true;

  function setConnected(isConnected) {
    phone.network.isConnected = isConnected;
    phone.reportConnectivity(isConnected);
  }

  const phone = {
    user,
    storage: createAsyncStorageDouble({ platform }),
    photoFiles: createPhotoFilesDouble(),
    network: createTestNetwork({ clock, deliverRequest }),
    clockOffsetMs: 0,
    failedItems: [],
    uploadedPhotos: [],
    expiredTokens: [],

    /** Kills the current process, if any, and starts a new one. */
    launch() {
      phone.process?.kill();
      phone.storage.reopen();
      const process = createAppProcess({
        clock,
        diskLatencyMs,
        onKill: () => outbox.stop(),
      });
      const processStorage = process.guardDisk(phone.storage, STORAGE_METHODS);
      const outbox = createOutbox({
        storage: processStorage,
        photoFiles: process.guardDisk(phone.photoFiles, PHOTO_FILE_METHODS),
        http: axios.create({
          adapter: process.guardCall(phone.network.adapter),
        }),
        clock: { ...clock, now: () => clock.now() + phone.clockOffsetMs },
        createId,
        onEntryConfirmed: (entry, { tickerId }, uploadedPhoto) => {
          phone.receiveEntry({ ...entry, tickerId });
          if (uploadedPhoto) phone.uploadedPhotos.push(uploadedPhoto);
        },
        onItemFailed: (item) => phone.failedItems.push(item),
        onSessionExpired: (expired) => phone.expiredTokens.push(expired),
      });
      Object.assign(phone, { process, processStorage, outbox });
      outbox.setOnline(isReportedOnline);
      outbox.setSession(session);
      return outbox.load();
    },

    setSession(nextSession) {
      session = nextSession;
      phone.outbox.setSession(session);
    },

    goOnline: () => setConnected(true),
    goOffline: () => setConnected(false),

    /** Changes what NetInfo reports, and leaves the network as it is. */
    reportConnectivity(isConnected) {
      isReportedOnline = isConnected;
      phone.outbox.setOnline(isConnected);
    },

    /** Caches `entry`, as a response, a refetch or a socket event does. */
    receiveEntry(entry) {
      const isStale = entry.revision < cachedEntries.get(entry.id)?.revision;
      if (!isStale) cachedEntries.set(entry.id, entry);
    },

    getState: () => phone.outbox.store.getState(),
    getItems: () => phone.getState().items,

    getThread(ticker) {
      const isInTicker = ({ tickerId }) => tickerId === ticker.id;
      return overlayOutbox({
        entries: [...cachedEntries.values()].filter(isInTicker),
        items: phone.getItems().filter(isInTicker),
        user,
      });
    },

    /** Removes the files that no item or composer refers to, as the app does at launch. */
    async sweepPhotoFiles(composerFileNames = []) {
      const outboxFileNames = await phone.outbox.getPhotoFileNames();
      const referencedNames = [...composerFileNames, ...outboxFileNames];
      for (const fileName of await phone.photoFiles.list()) {
        if (!referencedNames.includes(fileName)) {
          await phone.photoFiles.remove(fileName);
        }
      }
    },

    /** Resolves to the keys and file names that an empty outbox must not leave behind. */
    async listResidualData() {
      const keys = await phone.storage.getAllKeys();
      return [
        ...keys.filter((key) => /^outbox\/(item|status)\//.test(key)),
        ...(await phone.photoFiles.list()),
      ];
    },
  };
  return Object.assign(phone, createEditorActions(phone));
}
