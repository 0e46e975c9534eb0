import assert from "node:assert/strict";
import { test } from "node:test";
import FakeTimers from "@sinonjs/fake-timers";
import axios from "axios";
import WebSocket from "ws";
import { createEditor } from "../../../../server/test/support/apiClient.js";
import { startTestServer } from "../../../../server/test/support/testServer.js";
import { waitUntil } from "../../../../server/test/support/waitUntil.js";
import { SILENCE_TIMEOUT_MS } from "../../../src/features/thread/services/openTickerSocket.js";
import { startThreadSync } from "../../../src/features/thread/services/startThreadSync.js";
import { createDiskCache } from "../../../src/shared/cache/createDiskCache.js";
import { createThreadCache } from "../../../src/shared/cache/createThreadCache.js";
import { createTickerCache } from "../../../src/shared/cache/createTickerCache.js";
import {
  isUnpublished,
  selectPublished,
} from "../../../src/shared/cache/threadState.js";
import { createApiClient } from "../../../src/shared/libs/createApiClient.js";
import { createQueryClient } from "../../../src/shared/libs/createQueryClient.js";
import { createAsyncStorageDouble } from "../support/asyncStorageDouble.js";
import { createSmallJpeg } from "../support/outboxFixture.js";

async function startSyncedThread(context, { socketPrefix = "" } = {}) {
  const server = await startTestServer({ backend: "memory" });
  const editor = await createEditor(server);
  const { token, tickerId, workspaceId } = editor;
  const clock = FakeTimers.createClock();
  const cacheOptions = {
    queryClient: createQueryClient(),
    diskCache: createDiskCache({ storage: createAsyncStorageDouble() }),
    clock,
  };
  const threadCache = createThreadCache(cacheOptions);
  let status;
  const onSessionExpired = () => (status = "expired");

  const stopThreadSync = startThreadSync({
    // Requests use a clock that never advances, so they cannot time out.
    api: createApiClient({
      http: axios.create({ baseURL: server.url }),
      clock: FakeTimers.createClock(),
      getToken: () => token,
      onSessionExpired,
    }),
    createSocket: (path) => new WebSocket(server.url + socketPrefix + path),
    clock,
    threadCache,
    tickerCache: createTickerCache(cacheOptions),
    ticker: { id: tickerId, workspaceId },
    token,
    onStatusChange: (nextStatus) => (status = nextStatus),
    onSessionExpired,
  });
  context.after(() => {
    stopThreadSync();
    return server.close();
  });

  function listCachedEntries() {
    const { entries, windowStart } = threadCache.getThread(tickerId);
    return [
      ...selectPublished(entries, windowStart),
      ...entries.filter(isUnpublished),
    ];
  }

  return {
    server,
    editor,
    clock,
    listCachedEntries,
    waitForStatus: (expected) => waitUntil(() => status === expected),
  };
}

const DISCONNECTIONS = {
  closes: ({ server }) => server.switches.closeSockets(),
  "goes silent": ({ clock }) => clock.tick(SILENCE_TIMEOUT_MS),
};

for (const [name, disconnect] of Object.entries(DISCONNECTIONS)) {
  test(`after the socket ${name} during an edit, a delete, a photo removal and a publish, the thread equals a fresh load`, async (context) => {
    const fixture = await startSyncedThread(context);
    const { server, editor, clock, listCachedEntries, waitForStatus } = fixture;
    await waitForStatus("live");
    const edited = await editor.createEntry();
    const deleted = await editor.createEntry();
    const withPhoto = await editor.createPhotoEntry(await createSmallJpeg());
    const draft = await editor.createEntry({ state: "draft" });
    await waitUntil(() => listCachedEntries().length === 4);

    server.switches.setDroppingEvents(true);
    await editor.putEntry(edited.id, { headline: "", body: "Corrected" });
    await editor.deleteEntry(deleted.id);
    await editor.removeImage(withPhoto.id);
    await editor.publishEntry(draft.id);
    disconnect(fixture);
    await waitForStatus("reconnecting");
    assert.notDeepEqual(listCachedEntries(), await editor.listEntries());

    clock.tick(1000);
    await waitForStatus("live");
    assert.deepEqual(listCachedEntries(), await editor.listEntries());
  });
}

test("a catch-up reads every page of changes", async (context) => {
  const { server, editor, clock, listCachedEntries, waitForStatus } =
    await startSyncedThread(context);
  await waitForStatus("live");
  server.switches.closeSockets();
  await waitForStatus("reconnecting");
  for (let index = 0; index < 201; index += 1) await editor.createEntry();
  clock.tick(1000);
  await waitForStatus("live");
  assert.equal(listCachedEntries().length, 201);
});

test("on a network that refuses sockets, the thread is polled", async (context) => {
  const { editor, clock, listCachedEntries, waitForStatus } =
    await startSyncedThread(context, { socketPrefix: "/refused" });
  await waitForStatus("reconnecting");
  const entry = await editor.createEntry();
  await waitUntil(() => clock.tick(1000) && listCachedEntries().length > 0);
  assert.deepEqual(listCachedEntries(), [entry]);
});
