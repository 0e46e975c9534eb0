import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createDelayedDelivery,
  createSlowLink,
  respondWithHtml,
  stallRequest,
} from "../support/networkFaults.js";
import {
  createOfflineFixture,
  createOutboxFixture,
  MINUTE_MS,
} from "../support/outboxFixture.js";
import { isWriteRequest } from "../support/testNetwork.js";

function tapTryNow({ phone }) {
  phone.outbox.retryNow();
}

function returnToForeground({ phone }) {
  phone.outbox.setForeground(false);
  phone.outbox.setForeground(true);
}

function reconnectPhone({ phone }) {
  phone.goOffline();
  phone.goOnline();
}

const HEALTH_CHECK_TRIGGERS = {
  "Try now": tapTryNow,
  "returning to the foreground": returnToForeground,
};
const RETRY_TRIGGERS = {
  ...HEALTH_CHECK_TRIGGERS,
  "coming online": reconnectPhone,
  "signing in": ({ backend, phone }) => backend.signInPhone(phone),
};

for (const [name, fireTrigger] of Object.entries(RETRY_TRIGGERS)) {
  test(`${name} ends the backoff delay`, async () => {
    const fixture = await createOutboxFixture();
    const { backend, phone, ticker } = fixture;
    backend.switches.failRequests({ code: "unavailable" });
    await phone.sendEntry(ticker, "A");
    await backend.advanceTime(70_000);
    backend.switches.stopFailing();

    await fireTrigger(fixture);

    assert.deepEqual(await backend.listPublicBodies(), ["A"]);
  });
}

for (const [name, fireTrigger] of Object.entries(HEALTH_CHECK_TRIGGERS)) {
  test(`${name} checks the server while NetInfo reports offline`, async () => {
    const fixture = await createOfflineFixture();
    const { backend, phone, ticker } = fixture;
    await phone.sendEntry(ticker, "A");
    await backend.waitUntilIdle();
    phone.network.isConnected = true;

    fireTrigger(fixture);

    assert.deepEqual(await backend.listPublicBodies(), ["A"]);
  });
}

for (const isConnected of [false, null]) {
  test(`the queue drains while NetInfo wrongly reports ${isConnected}`, async () => {
    const { backend, phone, ticker } = await createOutboxFixture();
    phone.reportConnectivity(isConnected);

    await phone.sendEntry(ticker, "A");
    await phone.sendEntry(ticker, "B");

    assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
    assert.equal(phone.getState().isOnline, true);
  });
}

test("the server is checked every 15 s while offline with queued items", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();

  await phone.sendEntry(ticker, "A");
  await backend.advanceTime(46_000);

  const urls = phone.network.requests.map(({ url }) => url);
  assert.deepEqual(urls, Array(4).fill("/health"));
});

test("a new entry does not inherit the backoff delay of a discarded item", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const entry = await phone.sendEntry(ticker, "A");
  await backend.waitUntilIdle();
  backend.switches.failRequests({ code: "unavailable", count: 1 });
  await phone.editEntry(entry, "A, corrected");
  await backend.waitUntilIdle();
  await phone.outbox.discardItem(phone.getItems()[0].localId);

  await phone.sendEntry(ticker, "B");

  assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
});

test("an empty queue makes no request", async () => {
  const { backend, phone } = await createOfflineFixture();

  await backend.advanceTime(5 * MINUTE_MS);

  assert.deepEqual(phone.network.requests, []);
});

test("a captive portal's response to the health check does not count as online", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  phone.network.defaultFault = respondWithHtml(200);
  phone.reportConnectivity(false);

  await phone.sendEntry(ticker, "A");
  await backend.advanceTime(MINUTE_MS);

  assert.equal(phone.getState().isOnline, false);
  assert.ok(!phone.network.requests.some(isWriteRequest));
});

test("coming online does not wait for a stalled health check", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  phone.network.injectFault(stallRequest);
  phone.reportConnectivity(false);
  await phone.sendEntry(ticker, "A");

  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), ["A"]);
});

test("going offline aborts the request in flight", async () => {
  const { phone, ticker } = await createOutboxFixture();
  phone.network.injectFault(stallRequest);
  await phone.sendEntry(ticker, "A");

  phone.goOffline();

  assert.equal(phone.network.requests[0].config.signal.aborted, true);
});

test("in the background the request in flight finishes and no other starts", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const delivery = createDelayedDelivery();
  phone.network.injectFault(delivery.fault);
  await phone.sendEntry(ticker, "A");
  await phone.sendEntry(ticker, "B");

  phone.outbox.setForeground(false);
  delivery.release();
  await backend.advanceTime(MINUTE_MS);

  assert.deepEqual(await backend.listPublicBodies(), ["A"]);
  assert.equal(phone.getItems().length, 1);
});

test("each text entry costs exactly one round trip", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  const bodies = Array.from({ length: 100 }, (_, index) => `Entry ${index}`);
  for (const body of bodies) await phone.sendEntry(ticker, body);
  phone.network.defaultFault = createSlowLink({
    clock: backend.clock,
    kbitPerSecond: Infinity,
    roundTripMs: 150,
  });

  phone.goOnline();
  await backend.advanceTime(bodies.length * 150);

  assert.deepEqual(await backend.listPublicBodies(), bodies);
  assert.deepEqual(phone.getItems(), []);
});
