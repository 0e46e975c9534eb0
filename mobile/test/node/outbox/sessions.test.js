import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createDelayedDelivery } from "../support/networkFaults.js";
import {
  createOfflineFixture,
  createOutboxFixture,
  createSmallJpeg,
  MINUTE_MS,
} from "../support/outboxFixture.js";

describe("an expired session", () => {
  async function createExpiredFixture() {
    const fixture = await createOutboxFixture();
    const { backend, phone, ticker } = fixture;
    await backend.expireSessions(phone.user.id);
    await phone.sendEntry(ticker, "A");
    await backend.waitUntilIdle();
    await phone.sendEntry(ticker, "B");
    await backend.advanceTime(5 * MINUTE_MS);
    return fixture;
  }

  test("pauses the queue and is reported once", async () => {
    const { phone } = await createExpiredFixture();

    const statuses = phone.getItems().map(({ status }) => status);

    assert.deepEqual(statuses, ["queued", "queued"]);
    assert.equal(phone.network.requests.length, 1);
    assert.equal(phone.expiredTokens.length, 1);
  });

  test("resumes in order after a restart and a sign-in", async () => {
    const { backend, phone } = await createExpiredFixture();
    await phone.launch();
    await backend.waitUntilIdle();

    await backend.signInPhone(phone);

    assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
  });
});

test("a late 401 for the previous token does not expire the new session", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const delivery = createDelayedDelivery();
  phone.network.injectFault(delivery.fault);
  await phone.sendEntry(ticker, "A");
  await backend.expireSessions(phone.user.id);

  await backend.signInPhone(phone);
  delivery.release();

  assert.deepEqual(await backend.listPublicBodies(), ["A"]);
  assert.deepEqual(phone.expiredTokens, []);
});

describe("after another account signs in, the first account's items", () => {
  async function createSharedPhoneFixture() {
    const { backend, phone, ticker } = await createOfflineFixture();
    const photo = await phone.preparePhoto(await createSmallJpeg());
    const entry = await phone.sendEntry(ticker, "A", { photo });
    const { user, token } = await backend.createEditor(ticker.workspaceId);
    phone.setSession(null);
    phone.setSession({ userId: user.id, token });
    await phone.launch();
    phone.goOnline();
    return { backend, phone, ticker, entry, photo };
  }

  test("are not displayed", async () => {
    const { phone } = await createSharedPhoneFixture();

    assert.deepEqual(phone.getItems(), []);
  });

  test("are not sent, and block nothing", async () => {
    const { backend, phone, ticker } = await createSharedPhoneFixture();

    await phone.sendEntry(ticker, "B");

    assert.deepEqual(await backend.listPublicBodies(), ["B"]);
  });

  test("keep their photo files through the sweep", async () => {
    const { phone, photo } = await createSharedPhoneFixture();

    await phone.sweepPhotoFiles();

    assert.deepEqual(await phone.photoFiles.list(), [photo.fileName]);
  });

  test("are sent under their author when that account returns", async () => {
    const { backend, phone, entry } = await createSharedPhoneFixture();

    await backend.signInPhone(phone);
    await backend.waitUntilIdle();

    assert.equal(backend.getEntry(entry).authorId, phone.user.id);
  });

  test("can be erased without touching the second account's", async () => {
    const { backend, phone, ticker } = await createSharedPhoneFixture();
    phone.goOffline();
    await phone.sendEntry(ticker, "B");

    await phone.outbox.eraseUserItems(phone.user.id);
    phone.goOnline();

    assert.deepEqual(await backend.listPublicBodies(), ["B"]);
    assert.deepEqual(await phone.listResidualData(), []);
  });
});

test("each request names the workspace in which its item was written", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  const { id: workspaceId } = await backend.createWorkspace();
  await backend.addMember({ workspaceId, userId: phone.user.id });
  await phone.sendEntry(ticker, "A");
  await phone.sendEntry(await backend.createTicker({ workspaceId }), "B");

  phone.goOnline();
  await backend.waitUntilIdle();

  const sentWorkspaceIds = backend.revisions.map(({ request }) =>
    request.config.headers.get("X-Workspace"),
  );
  assert.deepEqual(sentWorkspaceIds, [ticker.workspaceId, workspaceId]);
});

test("an item whose membership was removed fails and keeps its ticker's title", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  await phone.sendEntry(ticker, "A");
  const { workspaceId } = ticker;
  await backend.removeMember({ workspaceId, userId: phone.user.id });

  phone.goOnline();
  await backend.waitUntilIdle();

  const [{ lastError, tickerTitle }] = phone.failedItems;
  assert.deepEqual([lastError, tickerTitle], ["forbidden", ticker.title]);
});

test("nothing can be enqueued while signed out", async () => {
  const { phone, ticker } = await createOutboxFixture();

  phone.setSession(null);

  await assert.rejects(phone.sendEntry(ticker, "A"), /session is null/);
});

test("nothing is sent while an account's items are being erased", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  await phone.sendEntry(ticker, "A");
  await backend.waitUntilIdle();

  phone.outbox.eraseUserItems(phone.user.id);
  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), []);
});

test("erasing an account without items succeeds", async () => {
  const { phone } = await createOutboxFixture();

  await assert.doesNotReject(phone.outbox.eraseUserItems(phone.user.id));
});
