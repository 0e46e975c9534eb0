import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { respondWithApiError } from "../support/networkFaults.js";
import { createTestPhone } from "../support/testPhone.js";

// Installed apps hold records like these. Never edit them: add a new version beside them.
const VERSION_1_ROWS = {
  "outbox/seq": '{"version":1,"seq":5}',
  "outbox/item/1/create/user-1/workspace-1/ticker-1/entry-1/local-1":
    '{"version":1,"tickerTitle":"Final","createdAt":"2027-03-06T15:00:00.000Z","isSubmission":true,"payload":{"headline":"Kick-off","body":"","imageAlt":"The pitch","photo":{"fileName":"photo-1.jpg","width":1600,"height":1200,"byteLength":1,"sha256":"ab12"},"state":"scheduled","scheduledFor":"2027-03-06T17:30:00.000Z"}}',
  "outbox/status/local-1":
    '{"version":1,"status":"failed","attempts":1,"lastError":"forbidden"}',
  "outbox/item/2/update/user-1/workspace-1/ticker-1/entry-2/local-2":
    '{"version":1,"tickerTitle":"Final","createdAt":"2027-03-06T15:00:00.000Z","isSubmission":false,"payload":{"headline":"Line-up","body":"4-3-3","snapshot":{"revision":1,"state":"draft","scheduledFor":null,"publishedAt":null,"clientCreatedAt":"2027-03-06T14:00:00.000Z","imagePath":"/media/1.jpg","imageAlt":"","imageWidth":800,"imageHeight":600}}}',
  "outbox/item/3/removeImage/user-1/workspace-1/ticker-1/entry-2/local-3":
    '{"version":1,"tickerTitle":"Final","createdAt":"2027-03-06T15:00:00.000Z","isSubmission":false,"payload":{"headline":"Line-up","body":"4-4-2","snapshot":{"revision":1,"state":"draft","scheduledFor":null,"publishedAt":null,"clientCreatedAt":"2027-03-06T14:00:00.000Z","imagePath":"/media/1.jpg","imageAlt":"","imageWidth":800,"imageHeight":600}}}',
  "outbox/item/4/publish/user-1/workspace-1/ticker-1/entry-2/local-4":
    '{"version":1,"tickerTitle":"Final","createdAt":"2027-03-06T15:00:00.000Z","isSubmission":false,"payload":{"headline":"Line-up","body":"4-4-2","snapshot":{"revision":1,"state":"draft","scheduledFor":null,"publishedAt":null,"clientCreatedAt":"2027-03-06T14:00:00.000Z","imagePath":"/media/1.jpg","imageAlt":"","imageWidth":800,"imageHeight":600}}}',
  "outbox/item/5/delete/user-1/workspace-1/ticker-1/entry-3/local-5":
    '{"version":1,"tickerTitle":"Final","createdAt":"2027-03-06T15:00:00.000Z","isSubmission":false,"payload":{"headline":"Line-up","body":"4-4-2","snapshot":{"revision":1,"state":"draft","scheduledFor":null,"publishedAt":null,"clientCreatedAt":"2027-03-06T14:00:00.000Z","imagePath":"/media/1.jpg","imageAlt":"","imageWidth":800,"imageHeight":600}}}',
};
const VERSION_1_SUBMISSION_ROW = {
  "outbox/submission/user-1/ticker-1":
    '{"version":1,"localId":"local-9","seq":9}',
};

const TICKER = { id: "ticker-1", workspaceId: "workspace-1", title: "Final" };
const SCHEDULED_CONTENT = {
  headline: "Kick-off",
  imageAlt: "The pitch",
  photo: {
    fileName: "photo-1.jpg",
    width: 1600,
    height: 1200,
    byteLength: 1,
    sha256: "ab12",
  },
  state: "scheduled",
  scheduledFor: "2027-03-06T17:30:00.000Z",
};
const DRAFT = {
  id: "entry-2",
  headline: "Line-up",
  body: "4-4-2",
  revision: 1,
  state: "draft",
  scheduledFor: null,
  publishedAt: null,
  clientCreatedAt: "2027-03-06T14:00:00.000Z",
  imagePath: "/media/1.jpg",
  imageAlt: "",
  imageWidth: 800,
  imageHeight: 600,
};

async function launchPhone(rows = {}) {
  let idCount = 1;
  const now = () => Date.parse("2027-03-06T15:00:00.000Z");
  const phone = createTestPhone({
    clock: { now, setTimeout, clearTimeout },
    deliverRequest: respondWithApiError("forbidden"),
    user: { id: "user-1" },
    token: "token-1",
    createId: () => `local-${(idCount += 1)}`,
  });
  await phone.storage.multiSet(Object.entries(rows));
  await phone.launch();
  return phone;
}

async function enqueueEveryOperation() {
  const phone = await launchPhone();
  const { outbox } = phone;
  const target = { ticker: TICKER, entry: DRAFT };
  await phone.photoFiles.write("photo-1.jpg", [0]);
  await outbox.enqueueCreate({
    localId: "local-1",
    ticker: TICKER,
    entryId: "entry-1",
    content: SCHEDULED_CONTENT,
  });
  const content = { headline: "Line-up", body: "4-3-3" };
  await outbox.enqueueUpdate({ ...target, content });
  await outbox.enqueueRemoveImage(target);
  await outbox.enqueuePublish(target);
  await outbox.enqueueDelete({ ...target, entry: { ...DRAFT, id: "entry-3" } });
  await setImmediate();
  return phone;
}

test("every operation is written in format version 1", async () => {
  const phone = await enqueueEveryOperation();

  assert.deepEqual(Object.fromEntries(phone.storage.rows), VERSION_1_ROWS);
});

test("version 1 records load as the items that wrote them", async () => {
  const expectedItems = (await enqueueEveryOperation()).getItems();

  const phone = await launchPhone(VERSION_1_ROWS);

  assert.deepEqual(phone.getItems(), expectedItems);
});

test("a version 1 submission marker is read", async () => {
  const { outbox } = await launchPhone(VERSION_1_SUBMISSION_ROW);

  assert.equal(await outbox.getLastSubmissionId(TICKER.id), "local-9");
});
