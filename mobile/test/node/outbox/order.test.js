import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  createDelayedDelivery,
  dropRequest,
} from "../support/networkFaults.js";
import {
  createOfflineFixture,
  createOutboxFixture,
  createSmallJpeg,
  MINUTE_MS,
} from "../support/outboxFixture.js";
import { createDeferred } from "../support/promises.js";

test("entries written offline are published in order across tickers", async () => {
  const { backend, phone, ticker, otherTicker } = await createOfflineFixture();
  await phone.sendEntry(ticker, "A");
  await phone.sendEntry(otherTicker, "B");
  await phone.sendEntry(ticker, "C");

  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), ["A", "B", "C"]);
});

test("an item that waits for a retry blocks every ticker", async () => {
  const { backend, phone, ticker, otherTicker } = await createOutboxFixture();
  phone.network.injectFault(dropRequest);
  await phone.sendEntry(ticker, "A");
  await phone.sendEntry(otherTicker, "B");
  assert.deepEqual(await backend.listPublicBodies(), []);

  await backend.advanceTime(2_000);

  assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
});

describe("after a refusal and a restart", () => {
  async function createBlockedFixture() {
    const { backend, phone, ticker, otherTicker } = await createOutboxFixture();
    await backend.changeTickerState(ticker.id, "pause");
    const refused = await phone.sendEntry(ticker, "A");
    await backend.waitUntilIdle();
    phone.goOffline();
    const blocked = await phone.sendEntry(ticker, "B");
    await phone.sendEntry(otherTicker, "C");
    await backend.changeTickerState(ticker.id, "resume");
    await phone.launch();
    phone.goOnline();
    await backend.advanceTime(5 * MINUTE_MS);
    return { backend, phone, refused, blocked };
  }

  test("the item is still failed, with the server's error code", async () => {
    const { phone, refused } = await createBlockedFixture();

    const { failedItem } = phone.getEntry(refused).pending;

    assert.equal(failedItem.lastError, "ticker_closed");
  });

  test("the item behind it is never requested", async () => {
    const { phone, blocked } = await createBlockedFixture();

    const requestedIds = phone.network.requests.map(({ entryId }) => entryId);

    assert.ok(!requestedIds.includes(blocked.id));
  });

  test("other tickers continue", async () => {
    const { backend } = await createBlockedFixture();

    assert.deepEqual(await backend.listPublicBodies(), ["C"]);
  });

  test("Send again publishes it at its original position", async () => {
    const { backend, phone, refused } = await createBlockedFixture();

    await phone.outbox.resendItem(refused.localId);

    assert.deepEqual(await backend.listPublicBodies(), ["C", "A", "B"]);
  });

  test("discarding it releases the item behind it", async () => {
    const { backend, phone, refused } = await createBlockedFixture();

    await phone.outbox.discardItem(refused.localId);

    assert.deepEqual(await backend.listPublicBodies(), ["C", "B"]);
  });
});

test("an entry whose photo is still being prepared keeps its position", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const photo = createDeferred();
  phone.sendEntry(ticker, "A", { photo: photo.promise });
  phone.sendEntry(ticker, "B");
  assert.deepEqual(await backend.listPublicBodies(), []);

  photo.resolve(await phone.preparePhoto(await createSmallJpeg()));

  assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
});

test("a photo that cannot be prepared rejects only its own entry", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const photo = Promise.reject(new Error("Encoding failed"));

  const rejectedSend = phone.sendEntry(ticker, "A", { photo });
  phone.sendEntry(ticker, "B");

  await assert.rejects(rejectedSend, /Encoding failed/);
  assert.deepEqual(await backend.listPublicBodies(), ["B"]);
});

test("simultaneous triggers leave one request in flight", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const delivery = createDelayedDelivery();
  phone.network.injectFault(dropRequest);
  phone.network.injectFault(delivery.fault);
  await phone.sendEntry(ticker, "A");
  await phone.sendEntry(ticker, "B");

  await backend.advanceTime(2_000);
  phone.outbox.setForeground(false);
  phone.outbox.setForeground(true);
  phone.goOnline();
  phone.outbox.retryNow();
  await backend.advanceTime(5_000);
  delivery.release();

  assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
  assert.equal(phone.network.maxConcurrentRequests, 1);
  assert.equal(phone.network.requests.length, 3);
});

test("a phone whose clock is 10 minutes fast publishes immediately", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  phone.clockOffsetMs = 10 * MINUTE_MS;
  await backend.advanceTime(1_000);

  const entry = await phone.sendEntry(ticker, "A");
  await backend.waitUntilIdle();

  assert.equal(backend.getEntry(entry).publishedAt, backend.getTimestamp(0));
});

test("setting the clock back between two entries keeps their order", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  await phone.sendEntry(ticker, "A");
  phone.clockOffsetMs = -60 * MINUTE_MS;
  await phone.sendEntry(ticker, "B");
  await phone.launch();

  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
});

describe("a held entry", () => {
  async function createHeldFixture() {
    const { backend, phone, ticker, otherTicker } =
      await createOfflineFixture();
    const entry = await phone.sendEntry(ticker, "A");
    await phone.sendEntry(ticker, "B");
    await phone.sendEntry(otherTicker, "C");
    const releaseHold = phone.outbox.holdEntry(entry.id);
    phone.goOnline();
    await backend.waitUntilIdle();
    return { backend, phone, entry, releaseHold };
  }

  test("blocks only its own ticker", async () => {
    const { backend } = await createHeldFixture();

    assert.deepEqual(await backend.listPublicBodies(), ["C"]);
  });

  test("is sent when the hold is released", async () => {
    const { backend, releaseHold } = await createHeldFixture();

    releaseHold();

    assert.deepEqual(await backend.listPublicBodies(), ["C", "A", "B"]);
  });

  test("stays held until every hold is released", async () => {
    const { backend, phone, entry, releaseHold } = await createHeldFixture();
    phone.outbox.holdEntry(entry.id);

    releaseHold();
    releaseHold();

    assert.deepEqual(await backend.listPublicBodies(), ["C"]);
  });
});
