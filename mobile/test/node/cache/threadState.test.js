import assert from "node:assert/strict";
import { test } from "node:test";
import {
  applyFirstPage,
  EMPTY_THREAD,
  mergeEntries,
  selectPublished,
} from "../../../src/shared/cache/threadState.js";

function buildEntry(minute, fields) {
  const time = `2027-01-08T12:${minute}:00.000Z`;
  return {
    id: `entry-${minute}`,
    state: "published",
    revision: 2,
    publishedAt: time,
    updatedAt: time,
    ...fields,
  };
}

test("a lower revision leaves the thread as it is", () => {
  const thread = mergeEntries(EMPTY_THREAD, [buildEntry(10)]);
  assert.equal(mergeEntries(thread, [buildEntry(10, { revision: 1 })]), thread);
});

test("a stale response cannot revive a deleted entry", () => {
  const tombstone = { id: "entry-10", state: "deleted" };
  assert.deepEqual(
    mergeEntries(EMPTY_THREAD, [buildEntry(10), tombstone, buildEntry(10)])
      .entries,
    [tombstone],
  );
});

test("a correction to an entry before the loaded pages is not shown out of context", () => {
  const newest = buildEntry(30);
  const thread = applyFirstPage(EMPTY_THREAD, {
    entries: [newest],
    cursor: newest.updatedAt,
    hasMore: true,
  });
  const { entries, windowStart } = mergeEntries(thread, [buildEntry(10)]);
  assert.deepEqual(selectPublished(entries, windowStart), [newest]);
});

test("the first page replaces what was cached before it, and keeps later changes", () => {
  const [outdated, listed, later] = [
    buildEntry(10),
    buildEntry(20),
    buildEntry(30),
  ];
  const thread = applyFirstPage(mergeEntries(EMPTY_THREAD, [outdated, later]), {
    entries: [listed],
    cursor: listed.updatedAt,
    hasMore: false,
  });
  assert.deepEqual(selectPublished(thread.entries, null), [listed, later]);
});
