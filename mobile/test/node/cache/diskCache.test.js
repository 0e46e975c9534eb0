import assert from "node:assert/strict";
import { test } from "node:test";
import FakeTimers from "@sinonjs/fake-timers";
import {
  createDiskCache,
  MAX_TOTAL_BYTES,
} from "../../../src/shared/cache/createDiskCache.js";
import { createPriorityStorage } from "../../../src/shared/cache/createPriorityStorage.js";
import { createThreadCache } from "../../../src/shared/cache/createThreadCache.js";
import { applyFirstPage } from "../../../src/shared/cache/threadState.js";
import { createQueryClient } from "../../../src/shared/libs/createQueryClient.js";
import { createAsyncStorageDouble } from "../support/asyncStorageDouble.js";
import { createOutboxFixture } from "../support/outboxFixture.js";

const LONGEST_BODY = "😀".repeat(5000);

function buildEntries(count, fields) {
  return Array.from({ length: count }, (_, index) => ({
    id: `entry-${index}`,
    state: "published",
    publishedAt: new Date(index * 1000).toISOString(),
    revision: 1,
    ...fields,
  }));
}

function launchThreadCache(storage) {
  const clock = FakeTimers.createClock();
  const threadCache = createThreadCache({
    queryClient: createQueryClient(),
    diskCache: createDiskCache({ storage }),
    clock,
  });

  async function cacheEntries(tickerId, entries) {
    await threadCache.restoreThread(tickerId);
    threadCache.updateThread(tickerId, (thread) =>
      applyFirstPage(thread, { entries, cursor: "2027", hasMore: false }),
    );
    await clock.runAllAsync();
  }

  async function restoreThread(tickerId) {
    await threadCache.restoreThread(tickerId);
    return threadCache.getThread(tickerId);
  }

  return { threadCache, clock, cacheEntries, restoreThread };
}

test("Send works under Android's storage limits with 5,000 long entries cached in each of 30 tickers", async () => {
  const { backend, phone, ticker } = await createOutboxFixture({
    platform: "android",
  });
  const { cacheEntries } = launchThreadCache(phone.storage);
  const entries = buildEntries(5000, { body: LONGEST_BODY });
  for (let index = 0; index < 30; index += 1)
    await cacheEntries(`ticker-${index}`, entries);

  await phone.outbox.enqueueCreate({
    ticker,
    entryId: crypto.randomUUID(),
    content: { body: "Goal" },
  });
  assert.deepEqual(await backend.listPublicBodies(), ["Goal"]);
});

test("the least recently written record is evicted beyond the size limit", async () => {
  const diskCache = createDiskCache({ storage: createAsyncStorageDouble() });
  const value = "x".repeat(MAX_TOTAL_BYTES * 0.3);
  for (const key of ["first", "second", "third", "first", "fourth"])
    await diskCache.write(key, value);
  assert.equal(await diskCache.read("second"), null);
  assert.equal(await diskCache.read("first"), value);
});

test("the cache is emptied when the user's own data does not fit", async () => {
  const storage = createAsyncStorageDouble({ platform: "android" });
  const diskCache = createDiskCache({ storage });
  const priorityStorage = createPriorityStorage({ storage, diskCache });
  const value = "x".repeat(1_900_000);
  await diskCache.write("tickers", value);
  for (const key of ["a", "b", "c"])
    await priorityStorage.multiSet([[key, value]]);
  assert.deepEqual(await storage.getAllKeys(), ["a", "b", "c"]);
});

test("a long thread is restored as its newest entries, with older ones left to load", async () => {
  const storage = createAsyncStorageDouble();
  const entries = buildEntries(150);
  await launchThreadCache(storage).cacheEntries("ticker", entries);
  const thread = await launchThreadCache(storage).restoreThread("ticker");
  assert.deepEqual(thread, {
    entries: entries.slice(50),
    cursor: "2027",
    windowStart: entries[50].publishedAt,
  });
});

test("an entry confirmed for a thread that is not open is added to its saved entries", async () => {
  const storage = createAsyncStorageDouble();
  const entries = buildEntries(3);
  await launchThreadCache(storage).cacheEntries("ticker", entries.slice(0, 2));
  const { threadCache, clock } = launchThreadCache(storage);
  threadCache.mergeEntry("ticker", entries[2]);
  await clock.runAllAsync();
  assert.deepEqual(
    (await launchThreadCache(storage).restoreThread("ticker")).entries,
    entries,
  );
});

test("a save that is pending at sign-out writes nothing", async () => {
  const storage = createAsyncStorageDouble();
  const { threadCache, clock } = launchThreadCache(storage);
  threadCache.mergeEntry("ticker", buildEntries(1)[0]);
  threadCache.reset();
  await clock.runAllAsync();
  assert.deepEqual(await storage.getAllKeys(), []);
});
