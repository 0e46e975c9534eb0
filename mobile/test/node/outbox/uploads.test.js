import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { describeQueue } from "../../../src/features/outbox/utils/describeQueue.js";
import {
  createDelayedDelivery,
  createSlowLink,
  dropRequest,
  dropResponse,
} from "../support/networkFaults.js";
import {
  createLargeJpeg,
  createOfflineFixture,
  MINUTE_MS,
} from "../support/outboxFixture.js";
import { isUploadRequest } from "../support/testNetwork.js";

const jpeg = await createLargeJpeg();

/** Queues the photo entry A and the text entry B on a phone that is offline. */
async function createUploadFixture() {
  const { backend, phone, ticker } = await createOfflineFixture();
  const photo = await phone.preparePhoto(jpeg);
  const imageAlt = "Torjubel ⚽, 100 %\nNordkurve";
  const entry = await phone.sendEntry(ticker, "A", { photo, imageAlt });
  await phone.sendEntry(ticker, "B");

  return {
    backend,
    phone,
    entry,
    photo,
    imageAlt,
    listChunks: () =>
      phone.network.requests.filter(isUploadRequest).map(({ chunk }) => chunk),
    setLinkSpeed(kbitPerSecond) {
      phone.network.defaultFault = createSlowLink({
        clock: backend.clock,
        kbitPerSecond,
        roundTripMs: 1_000,
      });
    },
  };
}

/** Matches the chunk that contains the given `fraction` of the photo. */
function matchChunkAt(fraction) {
  return ({ chunk }) =>
    chunk !== null && chunk.offset + chunk.byteLength > jpeg.length * fraction;
}

function sumByteLengths(chunks) {
  return chunks.reduce((total, { byteLength }) => total + byteLength, 0);
}

test("a photo arrives intact, with its alt text", async () => {
  const { backend, phone, photo, imageAlt } = await createUploadFixture();

  phone.goOnline();
  await backend.waitUntilIdle();

  assert.equal(backend.revisions[0].photoSha256, photo.sha256);
  assert.equal(backend.revisions[0].entry.imageAlt, imageAlt);
});

test("a confirmation names the local file of the photo that it attached", async () => {
  const { backend, phone, entry, photo } = await createUploadFixture();

  phone.goOnline();
  await backend.waitUntilIdle();

  assert.deepEqual(phone.uploadedPhotos, [
    { imagePath: backend.getEntry(entry).imagePath, fileName: photo.fileName },
  ]);
});

test("chunks grow to 256 kB on a fast link", async () => {
  const { backend, phone, listChunks } = await createUploadFixture();

  phone.goOnline();
  await backend.waitUntilIdle();

  assert.deepEqual(
    listChunks().map(({ byteLength }) => byteLength),
    [64_000, 256_000, jpeg.length - 320_000],
  );
});

test("an interrupted upload resumes at the server's offset and keeps its position", async () => {
  const { backend, phone, listChunks } = await createUploadFixture();
  phone.network.injectFault(dropResponse, matchChunkAt(0.5));

  phone.goOnline();
  await backend.advanceTime(2_000);

  assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
  assert.equal(sumByteLengths(listChunks()), jpeg.length);
});

test("an upload resumes at the server's offset after a restart", async () => {
  const { backend, phone, listChunks } = await createUploadFixture();
  phone.network.injectFault(dropResponse, matchChunkAt(0.5));
  phone.goOnline();
  await backend.waitUntilIdle();

  await phone.launch();

  assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
  assert.equal(sumByteLengths(listChunks()), jpeg.length);
});

test("an upload interrupted at 90% repeats only the lost chunk", async () => {
  const { backend, phone, listChunks } = await createUploadFixture();
  phone.network.injectFault(dropRequest, matchChunkAt(0.9));
  phone.goOnline();
  await backend.waitUntilIdle();
  const lostChunk = listChunks().at(-1);

  await backend.advanceTime(2_000);

  assert.equal(
    sumByteLengths(listChunks()) - jpeg.length,
    lostChunk.byteLength,
  );
});

test("progress is the fraction that the server has acknowledged", async () => {
  const { backend, phone } = await createUploadFixture();
  phone.network.injectFault(dropRequest, matchChunkAt(0.9));

  phone.goOnline();
  await backend.waitUntilIdle();

  const [{ progress }] = describeQueue(phone.getState());
  assert.equal(progress, 320_000 / jpeg.length);
});

test("a photo passes 50 kbit/s with a 1 s round trip without a timeout", async () => {
  const { backend, phone, setLinkSpeed } = await createUploadFixture();
  setLinkSpeed(50);
  const transferMs = (jpeg.length * 8) / 50;

  phone.goOnline();
  await backend.advanceTime(Math.round(transferMs * 1.2));

  assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
  assert.equal(phone.getState().lastError, null);
});

test("chunks shrink until they fit a link that has slowed to 5 kbit/s", async () => {
  const { backend, phone, setLinkSpeed } = await createUploadFixture();
  setLinkSpeed(10_000);
  phone.goOnline();
  await backend.advanceTime(500);

  setLinkSpeed(5);
  await backend.advanceTime(15 * MINUTE_MS);

  assert.equal(phone.getState().lastError.code, "timeout");
  assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
});

test("deleting an entry stops its upload after the current chunk", async () => {
  const { backend, phone, entry, listChunks } = await createUploadFixture();
  const delivery = createDelayedDelivery();
  phone.network.injectFault(delivery.fault, isUploadRequest);
  phone.goOnline();
  await backend.waitUntilIdle();

  await phone.deleteEntry(entry);
  delivery.release();

  assert.deepEqual(await backend.listPublicBodies(), ["B"]);
  assert.equal(listChunks().length, 1);
});

describe("after the app's directory has moved", () => {
  test("the thumbnail's file can be read", async () => {
    const { phone, entry } = await createUploadFixture();
    phone.photoFiles.moveDirectory();
    await phone.launch();

    const { fileName } = phone.getEntry(entry).pending.photo;

    assert.ok(jpeg.equals(await phone.photoFiles.read(fileName)));
  });

  test("the photo is uploaded", async () => {
    const { backend, phone, photo } = await createUploadFixture();
    phone.photoFiles.moveDirectory();
    await phone.launch();

    phone.goOnline();
    await backend.waitUntilIdle();

    assert.equal(backend.revisions[0].photoSha256, photo.sha256);
  });
});

const FILE_DAMAGE = [
  { name: "missing", bytes: null, code: "photo_missing" },
  { name: "truncated", bytes: jpeg.subarray(0, 999), code: "photo_missing" },
  { name: "corrupt", bytes: Buffer.alloc(jpeg.length), code: "image_invalid" },
];

for (const { name, bytes, code } of FILE_DAMAGE) {
  describe(`an entry whose photo file is ${name}`, () => {
    async function createDamagedFixture() {
      const { backend, phone, entry, photo } = await createUploadFixture();
      await phone.photoFiles.remove(photo.fileName);
      if (bytes) await phone.photoFiles.write(photo.fileName, bytes);
      phone.goOnline();
      await backend.waitUntilIdle();
      return { backend, phone, entry };
    }

    test(`fails with ${code} and offers to go without the photo`, async () => {
      const { phone } = await createDamagedFixture();

      const [{ item, canResendWithoutPhoto }] = describeQueue(phone.getState());

      assert.equal(item.lastError, code);
      assert.equal(canResendWithoutPhoto, true);
    });

    test("keeps its position when it is sent without the photo", async () => {
      const { backend, phone, entry } = await createDamagedFixture();

      await phone.outbox.resendItemWithoutPhoto(entry.localId);

      assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
      assert.deepEqual(await phone.listResidualData(), []);
    });
  });
}
