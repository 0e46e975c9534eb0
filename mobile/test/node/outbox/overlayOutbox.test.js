import assert from "node:assert/strict";
import { test } from "node:test";
import { overlayOutbox } from "../../../src/features/outbox/utils/overlayOutbox.js";
import {
  createOutboxFixture,
  createSmallJpeg,
  MINUTE_MS,
} from "../support/outboxFixture.js";

const SCHEDULED = {
  state: "scheduled",
  scheduledFor: "2027-03-06T15:30:00.000Z",
};
const POSTPONED = { ...SCHEDULED, scheduledFor: "2027-03-06T19:00:00.000Z" };

/** Sends the photo entry A with `content`, then takes the phone offline. */
async function createThreadFixture(content) {
  const { backend, phone, ticker } = await createOutboxFixture();
  const photo = await phone.preparePhoto(await createSmallJpeg());
  const entry = await phone.sendEntry(ticker, "A", { photo, ...content });
  await backend.waitUntilIdle();
  phone.goOffline();
  const listBodies = () => phone.getThread(ticker).map(({ body }) => body);
  return { backend, phone, ticker, entry, listBodies };
}

test("unsent entries follow the server's, in sending order", async () => {
  const { phone, ticker, listBodies } = await createThreadFixture();

  await phone.sendEntry(ticker, "B");
  await phone.sendEntry(ticker, "C");

  assert.deepEqual(listBodies(), ["A", "B", "C"]);
});

test("an entry without items keeps its identity", async () => {
  const { phone, ticker, entry } = await createThreadFixture();
  const entryBefore = phone.getEntry(entry);

  await phone.sendEntry(ticker, "B");

  assert.equal(phone.getEntry(entry), entryBefore);
});

test("an unsent entry has its author and its local photo", async () => {
  const { phone, ticker } = await createThreadFixture();
  const photo = await phone.preparePhoto(await createSmallJpeg());

  const entry = phone.getEntry(await phone.sendEntry(ticker, "B", { photo }));

  assert.equal(entry.authorId, phone.user.id);
  assert.equal(entry.imageWidth, photo.width);
  assert.equal(entry.pending.isUnsent, true);
  assert.deepEqual(entry.pending.photo, photo);
});

test("a queued Publish now moves the draft to its own position", async () => {
  const { phone, ticker, entry, listBodies } = await createThreadFixture({
    state: "draft",
  });

  await phone.sendEntry(ticker, "B");
  await phone.publishEntry(entry);
  await phone.sendEntry(ticker, "C");

  assert.deepEqual(listBodies(), ["B", "A", "C"]);
  assert.equal(phone.getEntry(entry).state, "published");
});

test("a queued delete leaves the entry visible as still public", async () => {
  const { phone, entry } = await createThreadFixture();

  await phone.deleteEntry(entry);

  const { isDeleting, isStillPublic } = phone.getEntry(entry).pending;
  assert.deepEqual([isDeleting, isStillPublic], [true, true]);
});

test("a queued delete of a draft is not marked as still public", async () => {
  const { phone, entry } = await createThreadFixture({ state: "draft" });

  await phone.deleteEntry(entry);

  assert.equal(phone.getEntry(entry).pending.isStillPublic, false);
});

test("a queued photo removal hides the photo and marks it as still public", async () => {
  const { phone, entry } = await createThreadFixture();

  await phone.removePhoto(entry);

  const { imagePath, pending } = phone.getEntry(entry);
  assert.deepEqual([imagePath, pending.isStillPublic], [null, true]);
});

test("a deleted unsent entry leaves the thread immediately", async () => {
  const { phone, ticker, listBodies } = await createThreadFixture();

  await phone.deleteEntry(await phone.sendEntry(ticker, "B"));

  assert.deepEqual(listBodies(), ["A"]);
});

test("a failed delete of an unsent entry is visible, because it blocks", async () => {
  const { backend, phone, ticker } = await createThreadFixture();
  const entry = await phone.sendEntry(ticker, "B");
  await phone.deleteEntry(entry);
  backend.switches.failRequests({ code: "forbidden" });

  phone.goOnline();
  await backend.waitUntilIdle();

  assert.equal(phone.getEntry(entry).pending.failedItem.op, "delete");
});

test("a queued postponement shows the due time that the server still has", async () => {
  const { phone, entry } = await createThreadFixture(SCHEDULED);

  await phone.editEntry(entry, "A", POSTPONED);

  const { scheduledFor, pending } = phone.getEntry(entry);
  assert.equal(scheduledFor, POSTPONED.scheduledFor);
  assert.equal(pending.stillScheduledFor, SCHEDULED.scheduledFor);
});

test("a queued postponement does not hide that the entry was published", async () => {
  const { backend, phone, entry } = await createThreadFixture(SCHEDULED);
  await phone.editEntry(entry, "A", POSTPONED);
  await backend.advanceTime(31 * MINUTE_MS);
  await backend.runScheduler();

  phone.receiveEntry(backend.getEntry(entry));

  assert.equal(phone.getEntry(entry).state, "published");
});

test("a correction stays visible after someone else deleted its entry", async () => {
  const { phone, ticker, entry, listBodies } = await createThreadFixture();
  await phone.editEntry(entry, "A, corrected");

  phone.receiveEntry({ id: entry.id, tickerId: ticker.id, state: "deleted" });

  assert.deepEqual(listBodies(), ["A, corrected"]);
});

test("a correction of an entry that is not loaded is sorted by publishedAt", async () => {
  const { phone, entry } = await createThreadFixture();
  await phone.editEntry(entry, "A, corrected");
  const publishedAt = "2027-03-06T16:00:00.000Z";

  const thread = overlayOutbox({
    entries: [{ id: "newer", body: "B", state: "published", publishedAt }],
    items: phone.getItems(),
    user: phone.user,
  });

  assert.deepEqual(
    thread.map(({ body }) => body),
    ["A, corrected", "B"],
  );
});

test("an unsent entry keeps its identity when another is queued", async () => {
  const { phone, ticker } = await createThreadFixture();
  const entry = await phone.sendEntry(ticker, "B");
  const entryBefore = phone.getEntry(entry);

  await phone.sendEntry(ticker, "C");

  assert.equal(phone.getEntry(entry), entryBefore);
});
