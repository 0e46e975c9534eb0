import { createSerialExecutor } from "../../../shared/libs/serialExecutor.js";

const KEY_PREFIX = "composer/v1/";

/** The saved composer of one user in one ticker. */
export function openComposerRecord({ storage, userId, tickerId }) {
  const key = `${KEY_PREFIX}${userId}/${tickerId}`;
  const runSerially = createSerialExecutor();
  let latestRecord = null;
  let queuedWrite = null;

  function writeLatestRecord() {
    queuedWrite = null;
    return latestRecord
      ? storage.setItem(key, JSON.stringify(latestRecord))
      : storage.removeItem(key);
  }

  return {
    read: async () => JSON.parse(await storage.getItem(key)),
    /** Null removes the record. Calls made during a write share the next write. */
    write(record) {
      latestRecord = record;
      queuedWrite ??= runSerially(writeLatestRecord);
      return queuedWrite;
    },
  };
}

async function listKeys(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Returns the photo files that any user's saved composer refers to. */
export async function listComposerPhotoFileNames(storage) {
  const keys = await listKeys(storage, KEY_PREFIX);
  const records = await Promise.all(
    keys.map(async (key) => JSON.parse(await storage.getItem(key))),
  );
  return records
    .flatMap((record) => [
      record?.photo?.fileName,
      record?.edit?.suspended.photo?.fileName,
    ])
    .filter(Boolean);
}

export async function eraseComposerRecords(storage, userId) {
  const keys = await listKeys(storage, `${KEY_PREFIX}${userId}/`);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
