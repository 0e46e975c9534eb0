import {
  eraseComposerRecords,
  listComposerPhotoFileNames,
  openComposerRecord,
} from "./composerStorage.js";
import { createComposer } from "./createComposer.js";

/** Keeps composers outside React, so that a Send or a photo in progress outlives its screen. */
export function createComposerRegistry({ storage, ...composerOptions }) {
  const composersByUserId = new Map();

  function getComposer({ userId, tickerId }) {
    if (!composersByUserId.has(userId))
      composersByUserId.set(userId, new Map());
    const composers = composersByUserId.get(userId);
    if (!composers.has(tickerId)) {
      const record = openComposerRecord({ storage, userId, tickerId });
      const composer = createComposer({ tickerId, record, ...composerOptions });
      composer.load();
      composers.set(tickerId, composer);
    }
    return composers.get(tickerId);
  }

  function eraseUserComposers(userId) {
    composersByUserId.delete(userId);
    return eraseComposerRecords(storage, userId);
  }

  return {
    getComposer,
    eraseUserComposers,
    getPhotoFileNames: () => listComposerPhotoFileNames(storage),
  };
}
