import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createOutboxStore } from "../../../src/features/outbox/store/outboxStore.js";
import { describeQueue } from "../../../src/features/outbox/utils/describeQueue.js";
import { summarizeQueue } from "../../../src/features/outbox/utils/summarizeQueue.js";

function buildItem(seq, fields) {
  return {
    seq,
    localId: `local-${seq}`,
    entryId: `entry-${seq}`,
    tickerId: "ticker-1",
    op: "create",
    payload: { headline: "", body: `Body ${seq}` },
    status: "queued",
    lastError: null,
    ...fields,
  };
}

function buildState(fields) {
  return { ...createOutboxStore().getState(), loadStatus: "ready", ...fields };
}

const firstItem = buildItem(1);
const failedItem = buildItem(1, { status: "failed", lastError: "forbidden" });
const secondItem = buildItem(2);
const otherTickerItem = buildItem(3, { tickerId: "ticker-2" });

describe("describeQueue", () => {
  const describeItems = (items, fields) =>
    describeQueue(buildState({ items, ...fields }));

  test("numbers only the items that can be sent", () => {
    const rows = describeItems([failedItem, secondItem, otherTickerItem]);

    assert.deepEqual(
      rows.map(({ state, position }) => [state, position]),
      [
        ["failed", null],
        ["blocked", null],
        ["queued", 1],
      ],
    );
  });

  test("names the failed item that blocks another", () => {
    const [, { waitsFor }] = describeItems([failedItem, secondItem]);

    assert.deepEqual(waitsFor, { reason: "failed_item", item: failedItem });
  });

  test("names the held entry that blocks another", () => {
    const [heldRow, { waitsFor }] = describeItems([firstItem, secondItem], {
      heldEntryIds: [firstItem.entryId],
    });

    assert.equal(heldRow.state, "held");
    assert.deepEqual(waitsFor, { reason: "held_entry", item: firstItem });
  });

  test("names an item that is being sent in another ticker", () => {
    const [activeRow, { waitsFor }] = describeItems(
      [firstItem, otherTickerItem],
      { activeItemId: firstItem.localId },
    );

    assert.equal(activeRow.state, "sending");
    assert.deepEqual(waitsFor, { reason: "earlier_item", item: firstItem });
  });

  const STATE_BY_REASON = {
    sign_in: { isSessionExpired: true },
    connection: { isOnline: false },
    retry: { nextAttemptAt: 2_000 },
  };

  for (const [reason, fields] of Object.entries(STATE_BY_REASON)) {
    test(`says that the next item waits for ${reason}`, () => {
      const [{ waitsFor }] = describeItems([firstItem], fields);

      assert.equal(waitsFor.reason, reason);
    });
  }

  const correction = buildItem(2, { op: "update", entryId: "entry-1" });

  test("gives each item its entry's newest text", () => {
    const [{ text }] = describeItems([failedItem, correction]);

    assert.equal(text.body, correction.payload.body);
  });

  test("counts the later changes that a discard removes", () => {
    const rows = describeItems([failedItem, correction, otherTickerItem]);

    assert.deepEqual(
      rows.map(({ laterChangeCount }) => laterChangeCount),
      [1, 0, 0],
    );
  });

  test("does not offer to send an entry without its only content", () => {
    const payload = { headline: "", body: "", photo: { fileName: "a.jpg" } };

    const [row] = describeItems([
      { ...failedItem, payload, lastError: "photo_missing" },
    ]);

    assert.equal(row.canResendWithoutPhoto, false);
  });

  test("offers neither text nor Send again for a corrupt record", () => {
    const [{ text, canResend }] = describeItems([
      { ...failedItem, payload: null, lastError: "record_unreadable" },
    ]);

    assert.deepEqual([text, canResend], [null, false]);
  });
});

describe("summarizeQueue", () => {
  const STATE_BY_STATUS = {
    load_failed: { loadStatus: "failed" },
    empty: { isOnline: false },
    session_expired: { items: [failedItem], isSessionExpired: true },
    blocked: { items: [failedItem, secondItem], isOnline: false },
    offline: { items: [firstItem], isOnline: false },
    held: { items: [firstItem], heldEntryIds: [firstItem.entryId] },
    retrying: { items: [firstItem], nextAttemptAt: 2_000 },
    sending: { items: [firstItem] },
  };

  for (const [status, fields] of Object.entries(STATE_BY_STATUS)) {
    test(`reports ${status}`, () => {
      assert.equal(summarizeQueue(buildState(fields)).status, status);
    });
  }

  test("counts failed and waiting items separately", () => {
    const items = [failedItem, secondItem, otherTickerItem];

    const { failedCount, waitingCount } = summarizeQueue(buildState({ items }));

    assert.deepEqual([failedCount, waitingCount], [1, 2]);
  });
});
