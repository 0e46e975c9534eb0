import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { dropResponse } from "../support/networkFaults.js";
import {
  createOfflineFixture,
  createOutboxFixture,
  createSmallJpeg,
  MINUTE_MS,
} from "../support/outboxFixture.js";

const DRAFT = { state: "draft" };

function buildSchedule(backend, minutesAhead) {
  const scheduledFor = backend.getTimestamp(minutesAhead * MINUTE_MS);
  return { state: "scheduled", scheduledFor };
}

test("Publish now keeps its position and carries a later correction", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  const draft = await phone.sendEntry(ticker, "A", DRAFT);
  await phone.sendEntry(ticker, "B");
  await phone.publishEntry(draft);
  await phone.editEntry(draft, "A, corrected");

  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), ["B", "A, corrected"]);
});

test("Publish now carries a correction when the draft's response was lost", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  phone.network.injectFault(dropResponse);
  const draft = await phone.sendEntry(ticker, "A", DRAFT);
  await phone.publishEntry(draft);
  await phone.editEntry(draft, "A, corrected");

  await backend.advanceTime(2_000);

  assert.deepEqual(await backend.listPublicBodies(), ["A, corrected"]);
});

test("a photo removed after a queued Publish now is never public", async () => {
  const { backend, phone, ticker } = await createOutboxFixture();
  const photo = await phone.preparePhoto(await createSmallJpeg());
  const draft = await phone.sendEntry(ticker, "A", { ...DRAFT, photo });
  await backend.waitUntilIdle();
  phone.goOffline();
  await phone.publishEntry(draft);
  await phone.removePhoto(draft);

  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), ["A"]);
  assert.equal(backend.listPublicRevisions()[0].photoSha256, null);
});

test("an unsent entry is not published at a time that was postponed", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  const entry = await phone.sendEntry(ticker, "A", buildSchedule(backend, 2));
  const newSchedule = buildSchedule(backend, 60);
  await phone.editEntry(entry, "A", newSchedule);
  await backend.advanceTime(5 * MINUTE_MS);

  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), []);
  assert.equal(backend.getEntry(entry).scheduledFor, newSchedule.scheduledFor);
});

test("an unsent entry that was turned back into a draft is not published", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  const entry = await phone.sendEntry(ticker, "A", buildSchedule(backend, 2));
  await phone.editEntry(entry, "A", DRAFT);
  await backend.advanceTime(5 * MINUTE_MS);

  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), []);
  assert.equal(backend.getEntry(entry).state, "draft");
});

test("an entry that arrives overdue is published before the next one", async () => {
  const { backend, phone, ticker } = await createOfflineFixture();
  await phone.sendEntry(ticker, "A", buildSchedule(backend, 2));
  await phone.sendEntry(ticker, "B");
  await backend.advanceTime(5 * MINUTE_MS);

  phone.goOnline();

  assert.deepEqual(await backend.listPublicBodies(), ["A", "B"]);
});

describe("when the due time passes while the phone is offline", () => {
  async function runScenario(changeEntry) {
    const { backend, phone, ticker } = await createOutboxFixture();
    const entry = await phone.sendEntry(ticker, "A", buildSchedule(backend, 2));
    await backend.waitUntilIdle();
    phone.goOffline();
    await changeEntry({ backend, phone, entry });
    await backend.advanceTime(5 * MINUTE_MS);
    await backend.runScheduler();
    phone.goOnline();
    return { phone, publicBodies: await backend.listPublicBodies() };
  }

  function postponeWithNewText({ backend, phone, entry }) {
    return phone.editEntry(entry, "Embargoed", buildSchedule(backend, 60));
  }

  test("a postponement fails with already_published", async () => {
    const { phone } = await runScenario(postponeWithNewText);

    assert.equal(phone.failedItems[0].lastError, "already_published");
  });

  test("text added with a postponement stays private", async () => {
    const { publicBodies } = await runScenario(postponeWithNewText);

    assert.deepEqual(publicBodies, ["A"]);
  });

  test("plain edits around a postponement do not expose the newest text", async () => {
    const { publicBodies } = await runScenario(
      async ({ backend, phone, entry }) => {
        await phone.editEntry(entry, "A, corrected");
        await phone.editEntry(entry, "A, later", buildSchedule(backend, 60));
        await phone.editEntry(entry, "Embargoed");
      },
    );

    assert.deepEqual(publicBodies, ["A"]);
  });

  test("a plain edit becomes a correction", async () => {
    const { publicBodies } = await runScenario(({ phone, entry }) =>
      phone.editEntry(entry, "A, corrected"),
    );

    assert.deepEqual(publicBodies, ["A", "A, corrected"]);
  });
});
