import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import path from "node:path";
import { describe, it } from "node:test";
import { promisify } from "node:util";
import { findFreePort } from "../../server/test/support/testServer.js";
import { createTemporaryDatabase, getMaintenanceUrl } from "../database.js";
import { EXPO_PORT } from "../launcher/expoTargets.js";

const LAUNCHER_PATH = path.join(import.meta.dirname, "../start.js");
const PROCESS_GROUP_URL = import.meta.resolve("../launcher/processGroup.js");
const HOST = "127.0.0.1";

/** Runs the launcher, asserts that it fails without a stack trace, and resolves to its message. */
async function readFailure(variables) {
  const env = { ...process.env, PORT: await findFreePort(), ...variables };
  const { code, stderr } = await promisify(execFile)(
    process.execPath,
    [LAUNCHER_PATH],
    { env, timeout: 60_000 },
  ).catch((error) => error);
  assert.equal(code, 1);
  assert.doesNotMatch(stderr, /^\s+at /m);
  return stderr;
}

/** Starts a stand-in for PostgreSQL that answers with one ErrorResponse, and resolves to its URL. */
async function startRefusingDatabase(context, { sqlState, message }) {
  const fields = Buffer.from(`SFATAL\0C${sqlState}\0M${message}\0\0`);
  const header = Buffer.from("E\0\0\0\0");
  header.writeInt32BE(fields.length + 4, 1);
  const server = net.createServer((socket) => {
    socket.on("error", () => socket.destroy());
    socket.once("data", () => socket.end(Buffer.concat([header, fields])));
  });
  await once(server.listen(0, HOST), "listening");
  context.after(() => server.close());
  return `postgresql://ada:hunter2@${HOST}:${server.address().port}/newsroom`;
}

describe("npm run dev", () => {
  it("says to start PostgreSQL when nothing listens", async () => {
    const DATABASE_URL = `postgresql://ada@${HOST}:${await findFreePort()}/newsroom`;
    assert.match(
      await readFailure({ DATABASE_URL }),
      /Cannot reach PostgreSQL.*\nStart PostgreSQL/,
    );
  });

  it("says to start PostgreSQL when its socket is missing", async () => {
    const DATABASE_URL = `postgresql:///newsroom?host=/missing`;
    assert.match(
      await readFailure({ DATABASE_URL }),
      /Cannot reach PostgreSQL at \/missing/,
    );
  });

  it("says how to create a missing role", async (context) => {
    const DATABASE_URL = await startRefusingDatabase(context, {
      sqlState: "28000",
      message: 'role "ada" does not exist',
    });
    assert.match(
      await readFailure({ DATABASE_URL }),
      /does not exist.*\n.*createuser --createdb ada/,
    );
  });

  it("reports a wrong password without printing it", async (context) => {
    const DATABASE_URL = await startRefusingDatabase(context, {
      sqlState: "28P01",
      message: "password authentication failed",
    });
    const message = await readFailure({ DATABASE_URL });
    assert.match(message, /password for "ada" is wrong.*\n.*DATABASE_URL/);
    assert.doesNotMatch(message, /hunter2/);
  });

  it("says how to let the role create databases", async (context) => {
    const DATABASE_URL = await startRefusingDatabase(context, {
      sqlState: "42501",
      message: "permission denied",
    });
    assert.match(
      await readFailure({ DATABASE_URL }),
      /ALTER ROLE "ada" CREATEDB/,
    );
  });

  it("shows the form of DATABASE_URL when it is malformed", async () => {
    assert.match(
      await readFailure({ DATABASE_URL: "localhost:5432" }),
      /not a PostgreSQL URL/,
    );
  });

  it("names a PORT that is not a number", async () => {
    assert.match(await readFailure({ PORT: "http" }), /PORT is "http"/);
  });

  it("says to set PORT when the server's port is taken", async (context) => {
    const server = net.createServer().listen(0, HOST);
    context.after(() => server.close());
    await once(server, "listening");

    assert.match(
      await readFailure({ PORT: server.address().port }),
      /already in use.*\n.*set PORT/,
    );
  });

  it("says what to stop when the app's port is taken", async (context) => {
    const database = await createTemporaryDatabase();
    context.after(database.drop);
    const server = net.createServer().listen(EXPO_PORT, "localhost");
    context.after(() => server.close());
    // A running `npm run dev` holds the port just as well.
    await once(server, "listening").catch(({ code }) =>
      assert.equal(code, "EADDRINUSE"),
    );

    assert.match(
      await readFailure({ DATABASE_URL: database.url }),
      /8081 is already in use.*\n.*Expo/,
    );
  });
});

describe("the maintenance URL", () => {
  for (const [developmentUrl, expectedUrl] of [
    [
      "postgres://ada:p%2Fw@localhost:5433/dev?sslmode=require",
      "postgres://ada:p%2Fw@localhost:5433/postgres?sslmode=require",
    ],
    ["postgresql://ada@/dev?host=/tmp", "postgresql://ada@/postgres?host=/tmp"],
    ["postgresql://localhost", "postgresql://localhost/postgres"],
  ]) {
    it(`keeps everything but the database of ${developmentUrl}`, () => {
      assert.equal(getMaintenanceUrl(developmentUrl), expectedUrl);
    });
  }
});

describe("a process group", () => {
  const IDLE_SCRIPT =
    "console.log('started'); setTimeout(() => console.error('never stopped'), 30_000)";

  function runProcessGroup(scripts) {
    const source = `
      import { createProcessGroup } from ${JSON.stringify(PROCESS_GROUP_URL)};
      const { startProcess } = createProcessGroup();
      for (const script of process.argv.slice(1)) {
        startProcess({ name: "Child", command: process.execPath, args: ["--eval", script] });
      }`;
    return promisify(execFile)(process.execPath, [
      "--input-type=module",
      "--eval",
      source,
      ...scripts,
    ]);
  }

  for (const signal of ["SIGINT", "SIGTERM"]) {
    it(`stops its children on ${signal}`, async () => {
      const run = runProcessGroup([IDLE_SCRIPT, IDLE_SCRIPT]);
      await once(run.child.stdout, "data");
      run.child.kill(signal);

      assert.equal((await run).stderr, "");
    });
  }

  it("stops the others and fails when one child fails", async () => {
    await assert.rejects(runProcessGroup([IDLE_SCRIPT, "process.exit(3)"]), {
      code: 1,
      stderr: "\nChild stopped unexpectedly. See its output above.\n",
    });
  });
});
