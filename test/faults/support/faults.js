// Each fault calls `enqueueBatches` once, waits until clients have noticed it, and ends.
import assert from "node:assert/strict";
import fs from "node:fs/promises";
import { Readable } from "node:stream";
import pg from "pg";
import { createDeferred } from "../../../mobile/test/node/support/promises.js";
import { queryDatabase } from "../../../server/test/support/queryDatabase.js";
import { waitUntil } from "../../../server/test/support/waitUntil.js";

function waitForError(editors, code) {
  return waitUntil(() =>
    editors.some(({ phone }) => phone.getState().lastError?.code === code),
  );
}

/** Ends the test database's connections whose application_name is like `pattern`. */
async function terminateConnections({ databaseUrl }, pattern) {
  const rows = await queryDatabase(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name LIKE $1`,
    [pattern],
  );
  assert.ok(rows.length >= 2, `${rows.length} connections match "${pattern}"`);
}

async function countBlockedStatements({ databaseUrl }) {
  const rows = await queryDatabase(
    databaseUrl,
    `SELECT pid FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}

/** Calls `interruptWrites` while both processes have a write waiting inside PostgreSQL. */
async function runDuringWrites({ cluster, enqueueBatches }, interruptWrites) {
  const client = new pg.Client(cluster.databaseUrl);
  await client.connect();
  try {
    await client.query("BEGIN; LOCK TABLE entries IN SHARE MODE");
    await enqueueBatches();
    await waitUntil(
      async () => (await countBlockedStatements(cluster)) > cluster.poolSize,
    );
    await interruptWrites();
  } finally {
    await client.end();
  }
}

export async function killProcessDuringWrites(context) {
  const { cluster, editors } = context;
  await runDuringWrites(context, () => cluster.killProcess(0));
  await waitForError(editors, "network");
  await cluster.startProcess(0);
}

export async function killProcessDuringUpload(context) {
  const { cluster, editors, enqueueBatches } = context;
  const killedIndex = createDeferred();

  function killAfterHalfTheBody({ config }, deliver) {
    const bytes = Buffer.from(config.data);
    async function* generateBody() {
      yield bytes.subarray(0, bytes.length / 2);
      await cluster.killProcess(processIndex);
      killedIndex.resolve(processIndex);
    }
    config.headers.setContentLength(bytes.length);
    config.data = Readable.from(generateBody(), { highWaterMark: 0 });
    const response = deliver();
    const processIndex = cluster.lastProcessIndex;
    return response;
  }

  editors[0].phone.network.injectFault(
    killAfterHalfTheBody,
    ({ chunk }) => chunk?.offset > 0,
  );
  await enqueueBatches();
  const processIndex = await killedIndex.promise;
  await waitForError([editors[0]], "network");
  await cluster.startProcess(processIndex);
}

export async function terminateAllConnections(context) {
  await runDuringWrites(context, () =>
    terminateConnections(context.cluster, "scenewire%"),
  );
  await waitForError(context.editors, "unavailable");
}

export async function terminateListeningConnections(context) {
  const { cluster, editors, enqueueBatches } = context;
  await enqueueBatches();
  await terminateConnections(cluster, "scenewire-listener");
  await waitUntil(() =>
    editors.every(({ thread }) => thread.statuses.includes("reconnecting")),
  );
}

export async function failMediaDirectory({ cluster, editors, enqueueBatches }) {
  const movedDirectory = `${cluster.mediaDirectory}-moved`;
  await fs.rename(cluster.mediaDirectory, movedDirectory);
  try {
    await enqueueBatches();
    await waitForError(editors, "unavailable");
  } finally {
    await fs.rename(movedDirectory, cluster.mediaDirectory);
  }
}

/** One editor's session ends while the code for signing in again cannot be mailed. */
export async function failMailServer({ cluster, editors, enqueueBatches }) {
  const [editor] = editors;
  cluster.mailRelay.isFailing = true;
  await editor.thread.sendRequest({
    method: "POST",
    url: "/auth/logout",
    data: {},
  });
  await enqueueBatches();
  await waitForError([editor], "session_expired");
  await assert.rejects(editor.signIn(), { code: "unavailable" });

  cluster.mailRelay.isFailing = false;
  await editor.signIn();
}
