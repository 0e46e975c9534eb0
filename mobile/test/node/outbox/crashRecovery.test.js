import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import {
  createOfflineFixture,
  createOutboxFixture,
  createSmallJpeg,
} from "../support/outboxFixture.js";

const jpeg = await createSmallJpeg();

function buildSubmission(ticker, content) {
  return { localId: randomUUID(), ticker, entryId: randomUUID(), content };
}

/** Sends A, B with a photo, and C, and kills the app after `stepCount` I/O steps. */
async function sendUntilKilled(stepCount) {
  const { backend, phone, ticker } = await createOutboxFixture();
  const photo = await phone.preparePhoto(jpeg);
  const submissions = [{ body: "A" }, { body: "B", photo }, { body: "C" }].map(
    (content) => buildSubmission(ticker, content),
  );
  phone.process.killAfterSteps(stepCount);
  submissions.forEach(phone.outbox.enqueueCreate);
  await backend.waitUntilIdle();
  return { backend, phone, ticker, submissions };
}

test("a kill at any storage or network step publishes each entry once, in order", async () => {
  let stepCount = 0;
  for (; ; stepCount += 1) {
    const { backend, phone, ticker, submissions } =
      await sendUntilKilled(stepCount);
    if (phone.process.isAlive()) break;

    await phone.launch();
    // The editor sends again, under new ids, whatever the outbox does not report as filed.
    const lastId = await phone.outbox.getLastSubmissionId(ticker.id);
    const lastIndex = submissions.findIndex(
      ({ localId }) => localId === lastId,
    );
    for (const { content } of submissions.slice(lastIndex + 1)) {
      await phone.outbox.enqueueCreate(buildSubmission(ticker, content));
    }

    const message = `killed after ${stepCount} steps`;
    assert.deepEqual(
      await backend.listPublicBodies(),
      ["A", "B", "C"],
      message,
    );
    await phone.sweepPhotoFiles();
    assert.deepEqual(await phone.listResidualData(), [], message);
  }
  assert.ok(stepCount > 20, `only ${stepCount} steps were covered`);
});

test("a kill right after a delete is stored does not revive the entry", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  const entry = await phone.sendEntry(ticker, "A");
  await backend.waitUntilIdle();
  phone.process.killAfterSteps(1);
  phone.deleteEntry(entry);
  await backend.waitUntilIdle();

  await phone.launch();
  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), []);
  assert.deepEqual(await phone.listResidualData(), []);
});

describe("a submission", () => {
  test("is filed once after a double tap", async () => {
    const { phone, ticker } = await createOfflineFixture();
    const submission = buildSubmission(ticker, { body: "A" });

    await Promise.all([submission, submission].map(phone.outbox.enqueueCreate));

    assert.equal(phone.getItems().length, 1);
  });

  test("is not filed again after it was sent and the app restarted", async () => {
    const { backend, phone, ticker } = await createOutboxFixture();
    const submission = buildSubmission(ticker, { body: "A" });
    await phone.outbox.enqueueCreate(submission);
    await backend.waitUntilIdle();
    await phone.launch();

    await phone.outbox.enqueueCreate({ ...submission, entryId: randomUUID() });

    assert.deepEqual(await backend.listPublicBodies(), ["A"]);
  });

  test("is still the last one after its entry was deleted unsent", async () => {
    const { backend, phone, ticker } = await createOfflineFixture();
    await phone.sendEntry(ticker, "A");
    const entry = await phone.sendEntry(ticker, "B");
    await phone.deleteEntry(entry);
    await backend.waitUntilIdle();

    await phone.launch();

    const lastId = await phone.outbox.getLastSubmissionId(ticker.id);
    assert.equal(lastId, entry.localId);
  });

  test("is reported only for its own ticker", async () => {
    const { phone, ticker, otherTicker } = await createOfflineFixture();

    await phone.sendEntry(ticker, "A");

    assert.equal(await phone.outbox.getLastSubmissionId(otherTicker.id), null);
  });
});

test("seq keeps rising after a restart with an empty queue", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  await phone.deleteEntry(await phone.sendEntry(ticker, "A"));
  await backend.waitUntilIdle();
  await phone.launch();

  await phone.sendEntry(ticker, "B");

  assert.equal(phone.getItems()[0].seq, 3);
});
