import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { sweepPhotoFiles } from "../../../src/app/services/sweepPhotoFiles.js";
import { createComposerRegistry } from "../../../src/features/composer/store/createComposerRegistry.js";
import { findInsertedText } from "../../../src/features/composer/utils/composerValues.js";
import { createOfflineFixture } from "../support/outboxFixture.js";
import { createDeferred } from "../support/promises.js";

const PHOTO = {
  fileName: "photo.jpg",
  width: 4,
  height: 3,
  byteLength: 100,
  sha256: "00",
};

async function createComposerFixture() {
  const { backend, phone, ticker } = await createOfflineFixture();
  const fixture = {
    phone,
    ticker,
    waitUntilIdle: backend.waitUntilIdle,
    getBody: () => fixture.composer.form.getValues("body"),
    typeBody: (body) => fixture.composer.form.setValue("body", body),
    tapSend: () => fixture.composer.submitEntry({ ticker, state: "published" }),
    listQueuedBodies: () => phone.getItems().map(({ payload }) => payload.body),

    async restartApp(userId = phone.user.id) {
      await backend.waitUntilIdle();
      await phone.launch();
      const options = {
        storage: phone.processStorage,
        outbox: phone.outbox,
        createId: randomUUID,
        reportError: assert.ifError,
      };
      fixture.registry = createComposerRegistry(options);
      fixture.composer = fixture.registry.getComposer({
        userId,
        tickerId: ticker.id,
      });
      await backend.waitUntilIdle();
    },
  };
  await fixture.restartApp();
  return fixture;
}

test("a kill at any step of a Send leaves the text in the composer or in the queue, never both", async () => {
  const fixture = await createComposerFixture();
  const locations = new Set();
  for (let stepCount = 0; stepCount < 16; stepCount += 1) {
    const body = `Entry ${stepCount}`;
    fixture.typeBody(body);
    await fixture.waitUntilIdle();
    fixture.phone.process.killAfterSteps(stepCount);
    fixture.tapSend();
    await fixture.restartApp();

    const isQueued = fixture.listQueuedBodies().includes(body);
    assert.equal(fixture.getBody(), isQueued ? "" : body);
    locations.add(isQueued ? "queue" : "composer");
  }
  assert.deepEqual([...locations], ["composer", "queue"]);
});

test("a double tap files once", async () => {
  const { typeBody, tapSend, listQueuedBodies } = await createComposerFixture();
  typeBody("Goal");
  await Promise.all([tapSend(), tapSend()]);
  assert.deepEqual(listQueuedBodies(), ["Goal"]);
});

test("a full disk keeps the text, and a later Send files it once", async () => {
  const { phone, typeBody, getBody, tapSend, listQueuedBodies } =
    await createComposerFixture();
  phone.storage.isDiskFull = true;
  typeBody("Goal");
  await assert.rejects(tapSend());
  assert.equal(getBody(), "Goal");

  phone.storage.isDiskFull = false;
  await tapSend();
  assert.deepEqual(listQueuedBodies(), ["Goal"]);
});

test("text typed and sent while a Send waits for its photo follows as the next entry", async () => {
  const { composer, phone, typeBody, tapSend, waitUntilIdle } =
    await createComposerFixture();
  const preparation = createDeferred();
  composer.attachPhoto(preparation.promise);
  typeBody("Goal");
  tapSend();
  await waitUntilIdle();
  typeBody("GoalOffside");
  const secondSend = tapSend();
  preparation.resolve(PHOTO);
  await secondSend;

  const contents = phone
    .getItems()
    .map(({ payload }) => [payload.body, payload.photo]);
  assert.deepEqual(contents, [
    ["Goal", PHOTO],
    ["Offside", null],
  ]);
});

test("a Send whose photo cannot be prepared files nothing, even when tapped twice", async () => {
  const {
    composer,
    typeBody,
    getBody,
    tapSend,
    listQueuedBodies,
    waitUntilIdle,
  } = await createComposerFixture();
  const preparation = createDeferred();
  typeBody("Goal");
  const results = Promise.allSettled([
    composer.attachPhoto(preparation.promise),
    tapSend(),
    tapSend(),
  ]);
  await waitUntilIdle();
  preparation.reject(new Error("Cannot decode the image"));
  await results;
  assert.deepEqual(
    { body: getBody(), queued: listQueuedBodies() },
    { body: "Goal", queued: [] },
  );
});

test("a photo removed while it is being prepared stays removed", async () => {
  const { composer } = await createComposerFixture();
  const attachment = composer.attachPhoto(Promise.resolve(PHOTO));
  composer.removePhoto();
  await attachment;
  assert.equal(composer.store.getState().photo, null);
});

test("an open edit, and the text that it suspended, survive a restart", async () => {
  const fixture = await createComposerFixture();
  const { phone, ticker, typeBody, getBody } = fixture;
  typeBody("Score 1-0");
  await fixture.tapSend();
  typeBody("Unfinished");
  await fixture.composer.startEdit(phone.getThread(ticker)[0]);
  typeBody("Score 2-0");
  await fixture.restartApp();

  await fixture.composer.submitEdit({ ticker });
  assert.deepEqual(
    phone.getThread(ticker).map(({ body }) => body),
    ["Score 2-0"],
  );
  assert.equal(getBody(), "Unfinished");
});

test("another account does not see the typed text", async () => {
  const { typeBody, getBody, restartApp } = await createComposerFixture();
  typeBody("Unfinished");
  await restartApp(randomUUID());
  assert.equal(getBody(), "");
});

test("the sweep keeps an attached photo and removes an unreferenced one", async () => {
  const { composer, phone, registry, waitUntilIdle } =
    await createComposerFixture();
  const { photoFiles, outbox } = phone;
  await photoFiles.write(PHOTO.fileName, new Uint8Array(1));
  await photoFiles.write("unreferenced.jpg", new Uint8Array(1));
  await composer.attachPhoto(Promise.resolve(PHOTO));
  await waitUntilIdle();
  await sweepPhotoFiles({ photoFiles, outbox, composers: registry });
  assert.deepEqual(await photoFiles.list(), [PHOTO.fileName]);
});

for (const [name, before, after, expected] of [
  ["appended text", "Goal", "Goal!!", "!!"],
  ["text typed in the middle", "a goal", "a late goal", "late "],
  ["nothing after a deletion", "Goal", "Goa", ""],
  ["a whole emoji", "😀", "😁😀", "😁"],
]) {
  test(`findInsertedText returns ${name}`, () => {
    assert.equal(findInsertedText(before, after), expected);
  });
}

test("a record in composer format 1 opens whole", async () => {
  const fixture = await createComposerFixture();
  const { phone, ticker } = fixture;
  const values = { headline: "Goal", body: "A header.", imageAlt: "The net" };
  const newEntryId = randomUUID();
  await phone.storage.setItem(
    `composer/v1/${phone.user.id}/${ticker.id}`,
    JSON.stringify({
      values,
      newEntryId,
      photo: PHOTO,
      edit: null,
      submission: null,
    }),
  );
  await fixture.restartApp();
  await fixture.tapSend();

  const [{ entryId, payload }] = phone.getItems();
  assert.equal(entryId, newEntryId);
  assert.deepEqual(payload, {
    ...values,
    photo: PHOTO,
    state: "published",
    scheduledFor: null,
  });
});
