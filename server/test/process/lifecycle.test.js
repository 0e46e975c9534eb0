import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { it } from "node:test";
import { createLogger } from "../../src/logger.js";
import { readBody } from "../support/apiClient.js";
import { describeBackend } from "../support/describeApi.js";
import { queryDatabase } from "../support/queryDatabase.js";
import { startServerProcess } from "../support/serverProcess.js";
import { subscribeSocket } from "../support/socketClient.js";
import { createTestEnvironment, findFreePort } from "../support/testServer.js";
import { waitUntil } from "../support/waitUntil.js";

const REQUIRED_SETTINGS = [
  "DATABASE_URL",
  "SMTP_URL",
  "MAIL_FROM",
  "PUBLIC_URL",
  "MEDIA_DIR",
];

describeBackend("postgres", "server process", (fixture) => {
  function assertStartFails({ overrides, port }, message) {
    const environment = { ...fixture.server.environment, ...overrides };
    return assert.rejects(
      startServerProcess({ environment, port }).then(({ stop }) => stop()),
      { exitCode: 1, message },
    );
  }

  async function startProcess(context) {
    const serverProcess = await startServerProcess(fixture.server);
    context.after(() => serverProcess.stop("SIGKILL"));
    return {
      serverProcess,
      editor: fixture.editor.cloneWith({ url: serverProcess.url }),
    };
  }

  it("names every missing setting", async () => {
    const overrides = Object.fromEntries(
      REQUIRED_SETTINGS.map((name) => [name, undefined]),
    );
    const problems = REQUIRED_SETTINGS.map(
      (name) => `${name} is not set\n`,
    ).join("");
    await assertStartFails(
      { overrides },
      `Scenewire cannot start:\n${problems}`,
    );
  });

  for (const name of [
    "DATABASE_URL",
    "SMTP_URL",
    "MAIL_FROM",
    "PUBLIC_URL",
    "DATABASE_POOL_SIZE",
  ]) {
    it(`names an invalid ${name} without its value`, async () => {
      await assertStartFails(
        { overrides: { [name]: "confidential" } },
        new RegExp(`${name} is invalid(?!.*confidential)`, "s"),
      );
    });
  }

  it("names DATABASE_URL if the database is unreachable", async () => {
    const DATABASE_URL = `postgres://127.0.0.1:${await findFreePort()}/scenewire`;
    await assertStartFails(
      { overrides: { DATABASE_URL } },
      /DATABASE_URL.*ECONNREFUSED/,
    );
  });

  it("names MEDIA_DIR if it is not a directory", async () => {
    await assertStartFails(
      { overrides: { MEDIA_DIR: import.meta.filename } },
      /MEDIA_DIR.*ENOTDIR/,
    );
  });

  it("exits if its port is taken", async () => {
    await assertStartFails(
      { port: new URL(fixture.server.url).port },
      /EADDRINUSE/,
    );
  });

  it("migrates an empty database from two processes at once, and creates no account", async (context) => {
    const resources = await createTestEnvironment();
    context.after(resources.close);
    const processes = await Promise.all([
      startServerProcess(resources),
      startServerProcess(resources),
    ]);
    await Promise.all(processes.map(({ stop }) => stop()));

    assert.deepEqual(
      await queryDatabase(resources.databaseUrl, "TABLE users"),
      [],
    );
  });

  it("closes its sockets and exits with 0 on SIGTERM", async (context) => {
    const { serverProcess, editor } = await startProcess(context);
    const socket = await subscribeSocket(editor);

    assert.equal(await serverProcess.stop("SIGTERM"), 0);
    assert.equal(await socket.waitForClose(), 1005);
  });

  it("answers a request that is in flight at SIGTERM", async (context) => {
    const { serverProcess, editor } = await startProcess(context);
    const request = http.request(`${editor.url}/auth/login`, {
      method: "POST",
      headers: { "content-type": "application/json", expect: "100-continue" },
    });
    await once(request, "continue");

    const exit = serverProcess.stop("SIGTERM");
    await waitUntil(() => serverProcess.getOutput().includes("Stopping"));
    const [response] = await once(
      request.end(JSON.stringify(editor.user)),
      "response",
    );

    assert.equal(response.statusCode, 200);
    assert.equal(await exit, 0);
  });

  it("logs no password, token, code, email address or entry text", async (context) => {
    const { serverProcess, editor } = await startProcess(context);
    const user = await fixture.server.createUser({ mfaEnabled: true });
    const text = "Embargoed";

    const { challengeId } = await readBody(editor.signIn(user));
    const [code] = (
      await fixture.server.mailbox.waitForMessage(user.email)
    ).text.match(/\d{6}/);
    await editor.sendRequest("POST", "/auth/mfa", {
      json: { challengeId, code },
    });
    await editor.signIn({ email: editor.user.email, password: user.password });
    await editor.putNewEntry({ body: text });
    await editor.putNewEntry({ state: text });
    await editor.sendRequest("PUT", `/entries/${randomUUID()}`, {
      body: `{${text}`,
      headers: { "content-type": "application/json" },
    });
    await editor.sendRequest("GET", `/${text}?token=${editor.token}`);
    await editor.sendRequest("GET", `/entries/${text}%`);
    await serverProcess.stop();

    const log = serverProcess.getOutput();
    assert.match(log, /wrong_credentials/);
    assert.doesNotMatch(log, new RegExp(`\\b${code}\\b`));
    for (const secret of [
      user.password,
      user.email,
      editor.token,
      challengeId,
      text,
    ]) {
      assert.ok(!log.includes(secret), secret);
    }
  });

  it("logs a database error without the row's contents", async () => {
    const { id } = await fixture.editor.createEntry({ body: "Embargoed" });
    const error = await queryDatabase(
      fixture.server.databaseUrl,
      "UPDATE entries SET state = 'unknown' WHERE id = $1",
      [id],
    ).catch((cause) => cause);
    assert.match(error.detail, /Embargoed/);

    let log = "";
    const logger = createLogger({
      level: "error",
      destination: { write: (line) => (log += line) },
    });
    logger.error({ err: error }, "Request failed");

    assert.match(log, /entries_state_check/);
    assert.doesNotMatch(log, /Embargoed/);
  });
});
