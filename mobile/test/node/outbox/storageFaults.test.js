import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  createOfflineFixture,
  createOutboxFixture,
  createSmallJpeg,
} from "../support/outboxFixture.js";

function findItemKey(phone, { localId }) {
  return [...phone.storage.rows.keys()].find(
    (key) => key.startsWith("outbox/item/") && key.endsWith(localId),
  );
}

/** Queues A, B with a photo, and C; calls `damageRecord` for B; restarts online. */
async function createDamagedFixture(damageRecord) {
  const { backend, phone, ticker } = await createOfflineFixture();
  const photo = await phone.preparePhoto(await createSmallJpeg());
  await phone.sendEntry(ticker, "A");
  const entry = await phone.sendEntry(ticker, "B", { photo });
  await phone.sendEntry(ticker, "C");
  const key = findItemKey(phone, entry);
  damageRecord(phone.storage, key);
  await phone.launch();
  await phone.sweepPhotoFiles();
  phone.goOnline();
  await backend.waitUntilIdle();
  return { backend, phone, entry, key };
}

const CORRUPT_VALUES = {
  "truncated JSON": '{"version":1,"tickerTitle":"Fin',
  "JSON without a payload": '{"version":1}',
  "an unknown format version": '{"version":99,"text":"B"}',
};

for (const [name, value] of Object.entries(CORRUPT_VALUES)) {
  describe(`a record with ${name}`, () => {
    const corruptRecord = (storage, key) => storage.rows.set(key, value);

    test("is kept and displayed as failed", async () => {
      const { phone, entry, key } = await createDamagedFixture(corruptRecord);

      const { failedItem } = phone.getEntry(entry).pending;

      assert.equal(failedItem.lastError, "record_unreadable");
      assert.equal(phone.storage.rows.get(key), value);
    });

    test("lets the other items go in order", async () => {
      const { backend } = await createDamagedFixture(corruptRecord);

      assert.deepEqual(await backend.listPublicBodies(), ["A", "C"]);
    });

    test("can be discarded", async () => {
      const { backend, phone, entry } =
        await createDamagedFixture(corruptRecord);

      await phone.outbox.discardItem(entry.localId);
      await backend.waitUntilIdle();
      await phone.sweepPhotoFiles();

      assert.deepEqual(await phone.listResidualData(), []);
    });
  });
}

test("a corrupt correction keeps the uncorrected entry from being published", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  await phone.editEntry(await phone.sendEntry(ticker, "1:0"), "0:1");
  await phone.sendEntry(ticker, "B");
  phone.storage.rows.set(findItemKey(phone, phone.getItems()[1]), "{");

  await phone.launch();
  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), []);
});

describe("a record whose read throws", () => {
  const blockRead = (storage, key) => storage.unreadableKeys.add(key);

  test("is not overtaken", async () => {
    const { backend } = await createDamagedFixture(blockRead);

    assert.deepEqual(await backend.listPublicBodies(), ["A"]);
  });

  test("is read again, with its photo, by Send again", async () => {
    const { backend, phone, entry } = await createDamagedFixture(blockRead);
    phone.storage.unreadableKeys.clear();

    await phone.outbox.resendItem(entry.localId);

    assert.deepEqual(await backend.listPublicBodies(), ["A", "B", "C"]);
  });
});

describe("a failed load", () => {
  async function createFailedLoadFixture(context) {
    const fixture = await createOfflineFixture();
    const { phone, ticker } = fixture;
    await phone.sendEntry(ticker, "A");
    const { mock } = context.mock.method(phone.storage, "getAllKeys", () =>
      Promise.reject(new Error("database is locked")),
    );
    await phone.launch();
    phone.goOnline();
    return { ...fixture, repairStorage: () => mock.restore() };
  }

  test("is not reported as an empty queue", async (context) => {
    const { phone } = await createFailedLoadFixture(context);

    assert.equal(phone.getState().loadStatus, "failed");
    await assert.rejects(phone.outbox.getPhotoFileNames(), /locked/);
  });

  test("rejects a new entry, which would overtake", async (context) => {
    const { phone, ticker } = await createFailedLoadFixture(context);

    await assert.rejects(phone.sendEntry(ticker, "B"), /locked/);
  });

  test("is repeated by Try now", async (context) => {
    const { backend, phone, repairStorage } =
      await createFailedLoadFixture(context);
    repairStorage();

    phone.outbox.retryNow();

    assert.deepEqual(await backend.listPublicBodies(), ["A"]);
  });

  test("is repeated by the next Send", async (context) => {
    const { backend, phone, ticker, repairStorage } =
      await createFailedLoadFixture(context);
    repairStorage();

    await phone.sendEntry(ticker, "B");

    assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
  });
});

for (const platform of ["android", "ios"]) {
  describe(`a full disk on ${platform}`, () => {
    test("rejects Send, and the entry is never published", async () => {
      const { backend, phone, ticker } = await createOutboxFixture({
        platform,
      });
      phone.storage.isDiskFull = true;
      await assert.rejects(phone.sendEntry(ticker, "A"));
      phone.storage.isDiskFull = false;

      await phone.sendEntry(ticker, "B");
      await phone.launch();

      assert.deepEqual(await backend.listPublicBodies(), ["B"]);
    });

    test("leaves a rejected entry's photo file to the composer", async () => {
      const { backend, phone, ticker } = await createOutboxFixture({
        platform,
      });
      const photo = await phone.preparePhoto(await createSmallJpeg());
      phone.storage.isDiskFull = true;

      await assert.rejects(phone.sendEntry(ticker, "A", { photo }));
      await backend.waitUntilIdle();

      assert.deepEqual(await phone.photoFiles.list(), [photo.fileName]);
    });

    test("does not stop stored items from being sent once", async () => {
      const { backend, phone, ticker } = await createOfflineFixture({
        platform,
      });
      await phone.sendEntry(ticker, "A");
      await phone.sendEntry(ticker, "B");
      phone.storage.isDiskFull = true;

      phone.goOnline();
      await backend.waitUntilIdle();
      await phone.launch();

      assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
    });
  });
}

test("an item whose discard was rejected on ios survives a restart", async () => {
  const { phone, ticker } = await createOfflineFixture({ platform: "ios" });
  await phone.editEntry(await phone.sendEntry(ticker, "1:0"), "0:1");
  phone.storage.isDiskFull = true;
  await assert.rejects(phone.outbox.discardItem(phone.getItems()[1].localId));
  phone.storage.isDiskFull = false;

  await phone.sendEntry(ticker, "B");
  await phone.launch();

  const bodies = phone.getThread(ticker).map(({ body }) => body);
  assert.deepEqual(bodies, ["0:1", "B"]);
});

test("a deleted entry whose record could not be removed is not revived by discarding its delete", async (context) => {
  const { backend, phone, ticker } = await createOfflineFixture();
  const entry = await phone.sendEntry(ticker, "A");
  const rejectRemoval = () => Promise.reject(new Error("database is locked"));
  context.mock.method(phone.storage, "multiRemove", rejectRemoval, {
    times: 1,
  });
  await phone.deleteEntry(entry);
  await backend.waitUntilIdle();

  await phone.outbox.discardItem(phone.getItems()[0].localId);
  await phone.launch();

  assert.deepEqual(phone.getItems(), []);
});

test("a lost seq counter does not let a new entry overtake", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  await phone.sendEntry(ticker, "A");
  await phone.sendEntry(ticker, "B");
  phone.storage.rows.delete("outbox/seq");
  await phone.launch();
  await phone.sendEntry(ticker, "C");

  await phone.launch();
  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), ["A", "B", "C"]);
});
