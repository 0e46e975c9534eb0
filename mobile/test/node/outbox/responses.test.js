import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createDelayedDelivery,
  dropRequest,
  dropResponse,
  respondWith,
  respondWithApiError,
  respondWithHtml,
  stallRequest,
  truncateResponse,
} from "../support/networkFaults.js";
import { createOutboxFixture, MINUTE_MS } from "../support/outboxFixture.js";

const TRANSIENT_FAULTS = {
  "HTML with status 200": respondWithHtml(200),
  "HTML with status 401": respondWithHtml(401),
  "HTML with status 403": respondWithHtml(403),
  "HTML with status 520": respondWithHtml(520),
  "a redirect": respondWith(302, ""),
  "a 408": respondWith(408, { error: { code: "validation_failed" } }),
  "a 429": respondWithApiError("rate_limited"),
  "a 500": respondWithApiError("internal_error"),
  "a 503": respondWithApiError("unavailable"),
  "a proxy's JSON error": respondWith(401, { error: { code: "Denied" } }),
  "JSON without an entry": respondWith(200, { success: true }),
  "JSON for another entry": respondWith(200, { entry: { id: "other" } }),
  "a truncated body": truncateResponse,
  "a lost request": dropRequest,
  "a lost response": dropResponse,
};

for (const [name, fault] of Object.entries(TRANSIENT_FAULTS)) {
  test(`${name} leaves the item queued and the session valid`, async () => {
    const { backend, phone, ticker } = await createOutboxFixture();
    phone.network.injectFault(fault);
    await phone.sendEntry(ticker, "A");
    await backend.waitUntilIdle();
    assert.equal(phone.getItems()[0].status, "queued");
    assert.deepEqual(phone.expiredTokens, []);

    await backend.advanceTime(2_000);

    assert.deepEqual(await backend.listPublicBodies(), ["A"]);
    assert.deepEqual(phone.getItems(), []);
  });
}

const PERMANENT_ERROR_CODES = [
  "forbidden",
  "not_found",
  "ticker_closed",
  "too_large",
  "validation_failed",
];

for (const code of PERMANENT_ERROR_CODES) {
  test(`${code} fails the item without a retry`, async () => {
    const { backend, phone, ticker } = await createOutboxFixture();
    backend.switches.failRequests({ code, count: 1 });

    await phone.sendEntry(ticker, "A");
    await backend.advanceTime(5 * MINUTE_MS);

    const [item] = phone.getItems();
    assert.deepEqual([item.status, item.lastError], ["failed", code]);
    assert.deepEqual(phone.failedItems, [item]);
    assert.equal(phone.network.requests.length, 1);
  });
}

test("the retry delay doubles from 2 s to at most 60 s", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  backend.switches.failRequests({ code: "unavailable", count: 8 });

  await phone.sendEntry(ticker, "A");
  await backend.advanceTime(10 * MINUTE_MS);

  const startTimes = phone.network.requests.map(({ startedAt }) => startedAt);
  const delaysInSeconds = startTimes
    .slice(1)
    .map((startedAt, index) => (startedAt - startTimes[index]) / 1_000);
  assert.deepEqual(delaysInSeconds, [2, 4, 8, 16, 32, 60, 60, 60]);
});

test("a request without a response times out", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  phone.network.injectFault(stallRequest);

  await phone.sendEntry(ticker, "A");
  await backend.advanceTime(16_000);

  assert.equal(phone.getState().lastError.code, "timeout");
});

test("a retry succeeds if the entry was applied before the ticker closed", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  phone.network.injectFault(dropResponse);
  const entry = await phone.sendEntry(ticker, "A");
  await backend.waitUntilIdle();
  await backend.changeTickerState(ticker.id, "end");

  await backend.advanceTime(2_000);

  assert.deepEqual(await backend.listPublicBodies(), ["A"]);
  assert.deepEqual(phone.getThread(ticker), [backend.getEntry(entry)]);
});

test("the thread always has one row when the socket event precedes the response", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  phone.network.injectFault(dropResponse);
  const entry = await phone.sendEntry(ticker, "A");
  await backend.waitUntilIdle();
  await backend.changeTickerState(ticker.id, "end");
  const rowCounts = new Set();
  phone.outbox.store.subscribe(() =>
    rowCounts.add(phone.getThread(ticker).length),
  );

  phone.receiveEntry(backend.getEntry(entry));
  await backend.advanceTime(2_000);

  assert.deepEqual([...rowCounts], [1]);
  assert.deepEqual(phone.getItems(), []);
});

test("a confirmed entry reaches the cache before its item leaves the store", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  await phone.sendEntry(ticker, "A");
  const rowCounts = new Set();
  phone.outbox.store.subscribe(() =>
    rowCounts.add(phone.getThread(ticker).length),
  );

  await backend.waitUntilIdle();

  assert.deepEqual([...rowCounts], [1]);
});

test("a timed-out request that arrives after a correction does not undo it", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const delivery = createDelayedDelivery();
  phone.network.injectFault(delivery.fault);
  const entry = await phone.sendEntry(ticker, "1:0");
  await backend.advanceTime(MINUTE_MS);
  await phone.editEntry(entry, "0:1");
  await backend.waitUntilIdle();

  delivery.release();

  assert.deepEqual(await backend.listPublicBodies(), ["1:0", "0:1"]);
});
