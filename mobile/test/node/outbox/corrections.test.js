import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  createDelayedDelivery,
  dropResponse,
} from "../support/networkFaults.js";
import {
  createOfflineFixture,
  createOutboxFixture,
  createSmallJpeg,
  MINUTE_MS,
} from "../support/outboxFixture.js";
import { isWriteRequest } from "../support/testNetwork.js";

// Each function stops the next create at one stage, and returns a function that lets it continue.
const STAGES = {
  queued({ phone }) {
    phone.goOffline();
    return phone.goOnline;
  },
  "in flight"({ phone }) {
    const delivery = createDelayedDelivery();
    phone.network.injectFault(delivery.fault, isWriteRequest);
    return delivery.release;
  },
  "applied with its response lost"({ phone }) {
    phone.network.injectFault(dropResponse, isWriteRequest);
    return phone.outbox.retryNow;
  },
  failed({ backend }) {
    backend.switches.failRequests({ code: "forbidden", count: 1 });
    return () => {};
  },
};

for (const [stage, stopAtStage] of Object.entries(STAGES)) {
  describe(`an entry that is ${stage}`, () => {
    async function createStageFixture() {
      const { backend, phone, ticker } = await createOutboxFixture();
      const photo = await phone.preparePhoto(await createSmallJpeg());
      const resumeSending = stopAtStage({ backend, phone });
      const entry = await phone.sendEntry(ticker, "1:0", { photo });
      await backend.waitUntilIdle();
      return { backend, phone, entry, photo, resumeSending };
    }

    test("ends corrected after an edit", async () => {
      const { backend, phone, entry, photo, resumeSending } =
        await createStageFixture();

      await phone.editEntry(entry, "0:1");
      resumeSending();
      await backend.waitUntilIdle();

      const storedEntry = backend.getEntry(entry);
      assert.equal(storedEntry.body, "0:1");
      assert.equal(backend.getPhotoSha256(storedEntry), photo.sha256);
      assert.deepEqual(await phone.listResidualData(), []);
    });

    test("ends deleted, without files, after a delete", async () => {
      const { backend, phone, entry, resumeSending } =
        await createStageFixture();

      await phone.deleteEntry(entry);
      resumeSending();
      await backend.waitUntilIdle();

      assert.equal(backend.getEntry(entry).state, "deleted");
      assert.equal(backend.tables.photoFiles.size, 0);
      assert.deepEqual(await phone.listResidualData(), []);
    });
  });
}

test("an entry deleted before it is sent never reaches readers", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  await phone.deleteEntry(await phone.sendEntry(ticker, "A"));

  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), []);
});

test("an entry is not sent while its delete is being stored", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  const entry = await phone.sendEntry(ticker, "A");
  await backend.waitUntilIdle();

  phone.deleteEntry(entry);
  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), []);
});

test("an entry corrected before it is sent is published once, at its original position", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  const entry = await phone.sendEntry(ticker, "A");
  await phone.sendEntry(ticker, "B");
  await phone.editEntry(entry, "A, corrected");

  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), ["A, corrected", "B"]);
  assert.equal(backend.getEntry(entry).editedAt, null);
});

test("a refusal of content that was corrected in the meantime does not fail the entry", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const delivery = createDelayedDelivery();
  phone.network.injectFault(delivery.fault);
  const entry = await phone.sendEntry(ticker, "x".repeat(5_001));

  await phone.editEntry(entry, "A");
  delivery.release();

  assert.deepEqual(await backend.listPublicBodies(), ["A"]);
  assert.deepEqual(phone.failedItems, []);
});

test("a refetch does not hide a correction that is still queued", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const entry = await phone.sendEntry(ticker, "1:0");
  await backend.waitUntilIdle();
  phone.goOffline();
  await phone.editEntry(entry, "0:1");

  phone.receiveEntry(backend.getEntry(entry));

  assert.equal(phone.getEntry(entry).body, "0:1");
  phone.goOnline();
  assert.deepEqual(await backend.listPublicBodies(), ["1:0", "0:1"]);
});

test("a correction reaches a ticker that has ended", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const entry = await phone.sendEntry(ticker, "1:0");
  await backend.waitUntilIdle();
  await backend.changeTickerState(ticker.id, "end");

  await phone.editEntry(entry, "0:1");

  assert.deepEqual(await backend.listPublicBodies(), ["1:0", "0:1"]);
});

test("discarding a create whose response was lost deletes the entry", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  phone.network.injectFault(dropResponse);
  const entry = await phone.sendEntry(ticker, "A");
  await backend.waitUntilIdle();

  await phone.outbox.discardItem(entry.localId);
  await backend.advanceTime(MINUTE_MS);

  assert.equal(backend.getEntry(entry).state, "deleted");
});

test("discarding a failed correction also discards the entry's later changes", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const entry = await phone.sendEntry(ticker, "A");
  await backend.waitUntilIdle();
  phone.goOffline();
  await phone.editEntry(entry, "A, first correction");
  await phone.sendEntry(ticker, "B");
  await phone.editEntry(entry, "A, second correction");
  backend.switches.failRequests({ code: "forbidden", count: 1 });
  phone.goOnline();
  await backend.waitUntilIdle();

  await phone.outbox.discardItem(phone.failedItems[0].localId);

  assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
  assert.deepEqual(phone.getEntry(entry), backend.getEntry(entry));
  assert.deepEqual(await phone.listResidualData(), []);
});

test("a photo that is removed and then replaced offline is never uploaded", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  const oldPhoto = await phone.preparePhoto(await createSmallJpeg(1));
  const newPhoto = await phone.preparePhoto(await createSmallJpeg(2));
  const entry = await phone.sendEntry(ticker, "A", { photo: oldPhoto });
  await phone.removePhoto(entry);
  await phone.editEntry(entry, "", { photo: newPhoto });

  phone.goOnline();
  await backend.waitUntilIdle();

  const storedHashes = backend.revisions.map(({ photoSha256 }) => photoSha256);
  assert.deepEqual(storedHashes, [newPhoto.sha256]);
  assert.equal(backend.tables.photos.size, 1);
  assert.deepEqual(await phone.listResidualData(), []);
});

test("an edit can change the alt text and keep the photo", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const photo = await phone.preparePhoto(await createSmallJpeg());
  const entry = await phone.sendEntry(ticker, "", { photo, imageAlt: "Goal" });
  await backend.waitUntilIdle();

  await phone.editEntry(entry, "", { imageAlt: "Own goal" });
  await backend.waitUntilIdle();

  const storedEntry = backend.getEntry(entry);
  assert.equal(storedEntry.imageAlt, "Own goal");
  assert.equal(backend.getPhotoSha256(storedEntry), photo.sha256);
});
