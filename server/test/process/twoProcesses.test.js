import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, beforeEach, describe, it } from "node:test";
import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import { getTimestamp, HOUR_MS, MINUTE_MS } from "../../src/time.js";
import { assertError, createEditor, readBody } from "../support/apiClient.js";
import { startServerProcess } from "../support/serverProcess.js";
import { subscribeSocket } from "../support/socketClient.js";
import { createTestClock } from "../support/testClock.js";
import { startTestServer } from "../support/testServer.js";
import { waitUntil } from "../support/waitUntil.js";

describe("two server processes", () => {
  // The seeding server runs no jobs and is an hour behind, so it can schedule into the past.
  const seedClock = createTestClock({ now: Date.now() - HOUR_MS });
  let seedServer;
  let processes;
  let editor;

  async function startProcesses() {
    processes = await Promise.all([
      startServerProcess(seedServer),
      startServerProcess(seedServer),
    ]);
  }

  const killProcesses = () =>
    Promise.all(processes.map(({ stop }) => stop("SIGKILL")));
  const getClients = () =>
    processes.map(({ url }) => editor.cloneWith({ url }));

  before(async () => {
    seedServer = await startTestServer({ clock: seedClock });
    await startProcesses();
  });
  beforeEach(async () => {
    editor = await createEditor(seedServer);
  });
  after(async () => {
    await killProcesses();
    await seedServer.close();
  });

  it("sends an entry written on one to a socket on the other", async () => {
    const [first, second] = getClients();
    const socket = await subscribeSocket(second);
    const entry = await first.createEntry({ body: "😀".repeat(5000) });
    assert.deepEqual((await socket.readMessage()).entry, entry);
  });

  it("closes a socket on one when its session signs out on the other", async () => {
    const [first, second] = getClients();
    const socket = await subscribeSocket(second);
    await first.sendRequest("POST", "/auth/logout");
    assert.equal(await socket.waitForClose(), 4401);
  });

  it("counts failed passwords across both", async () => {
    const clients = getClients();
    for (let index = 0; index < 10; index += 1) {
      await clients[index % 2].signIn({
        ...editor.user,
        password: "incorrect",
      });
    }
    assertError(await clients[0].signIn(editor.user), "rate_limited");
  });

  it("finishes an upload on another process after a kill", async () => {
    const jpeg = await createJpeg();
    const id = randomUUID();
    await getClients()[0].putChunk(id, jpeg, { end: 100 });
    await killProcesses();
    await startProcesses();

    const [first, second] = getClients();
    const { imagePath } = await readBody(
      second.putChunk(id, jpeg, { start: 100 }),
    );
    await first.createEntry({ id, imagePath });
    assert.deepEqual(await readBody(first.sendRequest("GET", imagePath)), jpeg);
  });

  it("publishes a due entry without any request", async () => {
    const socket = await subscribeSocket(getClients()[0]);
    await editor.createEntry({
      state: "scheduled",
      scheduledFor: new Date().toISOString(),
    });

    const publishedEntry = await waitUntil(async () => {
      const { entry } = await socket.readMessage();
      return entry.state === "published" && entry;
    });
    assert.equal(publishedEntry.revision, 2);
  });

  it("publishes once and in due order after both were stopped across the due times", async () => {
    await killProcesses();
    const expected = [];
    for (let minutes = 20; minutes > 0; minutes -= 1) {
      const scheduledFor = getTimestamp(seedClock, minutes * MINUTE_MS);
      const { id } = await editor.createEntry({
        state: "scheduled",
        scheduledFor,
      });
      expected.unshift({ id, revision: 2 });
    }
    await startProcesses();

    await waitUntil(async () =>
      (await editor.listEntries()).every(({ state }) => state === "published"),
    );
    const entries = await editor.listEntries();
    assert.deepEqual(
      entries.map(({ id, revision }) => ({ id, revision })),
      expected,
    );
  });
});
