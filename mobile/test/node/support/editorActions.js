import { hash, randomUUID } from "node:crypto";
import { sanitizeJpeg } from "@scenewire/contract/jpeg";

/**
 * What the screens do with the outbox of `phone`. `sendEntry` resolves to a
 * reference, `{ id, ticker, localId }`, which the other actions take.
 */
export function createEditorActions(phone) {
  function getEntry({ id, ticker }) {
    return phone.getThread(ticker).find((entry) => entry.id === id);
  }

  function getTarget(reference) {
    return { ticker: reference.ticker, entry: getEntry(reference) };
  }

  return {
    getEntry,

    /** Stores `bytes` and resolves to the prepared photo. */
    async preparePhoto(bytes) {
      const { width, height } = sanitizeJpeg(bytes);
      const fileName = `${randomUUID()}.jpg`;
      await phone.photoFiles.write(fileName, bytes);
      const sha256 = hash("sha256", bytes);
      return { fileName, width, height, byteLength: bytes.length, sha256 };
    },

    async sendEntry(ticker, body, content) {
      const reference = { id: randomUUID(), ticker, localId: randomUUID() };
      await phone.outbox.enqueueCreate({
        localId: reference.localId,
        ticker,
        entryId: reference.id,
        content: { body, ...content },
      });
      return reference;
    },

    editEntry(reference, body, content) {
      return phone.outbox.enqueueUpdate({
        ...getTarget(reference),
        content: { body, ...content },
      });
    },

    removePhoto: (reference) =>
      phone.outbox.enqueueRemoveImage(getTarget(reference)),
    publishEntry: (reference) =>
      phone.outbox.enqueuePublish(getTarget(reference)),
    deleteEntry: (reference) =>
      phone.outbox.enqueueDelete(getTarget(reference)),
  };
}
