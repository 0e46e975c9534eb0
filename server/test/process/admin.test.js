import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { createTemporaryDatabase } from "../../../dev/database.js";
import { assertError, readBody } from "../support/apiClient.js";
import { describeBackend } from "../support/describeApi.js";
import { subscribeSocket } from "../support/socketClient.js";

const ADMIN_PATH = fileURLToPath(
  new URL("../../src/admin/main.js", import.meta.url),
);

describeBackend("postgres", "admin command", (fixture) => {
  /** Runs the command with DATABASE_URL as its only setting, and resolves to its output. */
  async function runAdmin(
    commandArguments,
    { input, databaseUrl = fixture.server.databaseUrl } = {},
  ) {
    const execution = promisify(execFile)(
      process.execPath,
      [ADMIN_PATH, ...commandArguments],
      {
        env: { ...process.env, DATABASE_URL: databaseUrl },
      },
    );
    execution.child.stdin.end(input);
    return (await execution).stdout;
  }

  async function runAdminJson(commandArguments, options) {
    return JSON.parse(await runAdmin([...commandArguments, "--json"], options));
  }

  it("prints help without a database", async () => {
    assert.match(
      await runAdmin(["--help"], { databaseUrl: "" }),
      /workspace.*user.*member.*ticker/s,
    );
  });

  it("migrates an empty database", async (context) => {
    const { url: databaseUrl, drop } = await createTemporaryDatabase();
    context.after(drop);

    const workspace = await runAdminJson(
      ["workspace", "create", "--name", "Nordkurve"],
      { databaseUrl },
    );
    assert.deepEqual(
      await runAdminJson(["workspace", "list"], { databaseUrl }),
      [{ id: workspace.id, name: "Nordkurve" }],
    );
  });

  it("creates a user whose password comes from standard input", async () => {
    const password = `${randomUUID()} with spaces `;
    const user = await runAdminJson(
      [
        "user",
        "create",
        "--email",
        "Jo@Example.test",
        "--name",
        "Jo Brandt",
        "--locale",
        "de",
        "--mfa",
      ],
      { input: `${password}\r\n` },
    );

    assert.deepEqual(user, {
      id: user.id,
      email: "jo@example.test",
      displayName: "Jo Brandt",
      locale: "de",
      mfaEnabled: true,
    });
    assert.equal(
      (await readBody(fixture.editor.signIn({ email: user.email, password })))
        .step,
      "mfa_required",
    );
  });

  it("sets a password and ends the account's sessions", async () => {
    const { editor } = fixture;
    const { email } = editor.user;
    const password = randomUUID();
    await runAdmin(["user", "set-password", "--email", email], {
      input: password,
    });

    assertError(await editor.getProfile(), "session_expired");
    assert.equal((await editor.signIn({ email, password })).status, 200);
  });

  it("switches two-factor on and off", async () => {
    const { email } = fixture.editor.user;
    assert.equal(
      (await runAdminJson(["user", "set-mfa", "on", "--email", email]))
        .mfaEnabled,
      true,
    );
    assert.equal(
      (await runAdminJson(["user", "set-mfa", "off", "--email", email]))
        .mfaEnabled,
      false,
    );
  });

  it("lists users without their password hashes", async () => {
    const output = await runAdmin(["user", "list"]);
    assert.ok(output.includes(fixture.editor.user.email));
    assert.doesNotMatch(output, /argon2/);
  });

  it("adds a member", async () => {
    const { id: workspaceId } = await fixture.server.createWorkspace();
    const { id: userId, email, displayName } = fixture.editor.user;
    await runAdmin([
      "member",
      "add",
      "--workspace",
      workspaceId,
      "--email",
      email,
      "--role",
      "desk",
    ]);

    assert.deepEqual(
      await runAdminJson(["member", "list", "--workspace", workspaceId]),
      [{ workspaceId, userId, email, displayName, role: "desk" }],
    );
  });

  it("closes the open socket of a removed member", async () => {
    const { editor } = fixture;
    const socket = await subscribeSocket(editor);
    await runAdmin([
      "member",
      "remove",
      "--workspace",
      editor.workspaceId,
      "--email",
      editor.user.email,
    ]);
    assert.equal(await socket.waitForClose(), 4403);
  });

  it("creates a ticker that is running unless its start is ahead", async () => {
    const workspaceOption = [
      "--workspace",
      (await fixture.server.createWorkspace()).id,
    ];
    await runAdmin([
      "ticker",
      "create",
      ...workspaceOption,
      "--title",
      "Later",
      "--starts-at",
      "2999-05-22 18:00+02:00",
    ]);
    await runAdmin(["ticker", "create", ...workspaceOption, "--title", "Now"]);

    const [running, scheduled] = await runAdminJson([
      "ticker",
      "list",
      ...workspaceOption,
    ]);
    assert.deepEqual([running.title, running.status], ["Now", "running"]);
    assert.deepEqual(
      [scheduled.startsAt, scheduled.status],
      ["2999-05-22T16:00:00.000Z", "scheduled"],
    );
  });

  it("sends each change of a ticker's state to open sockets", async () => {
    const socket = await subscribeSocket(fixture.editor);
    const lockReasonsByAction = {
      pause: "paused",
      end: "ended",
      archive: "archived",
      resume: "none",
    };

    for (const [action, lockReason] of Object.entries(lockReasonsByAction)) {
      await runAdmin(["ticker", action, fixture.editor.tickerId]);
      assert.equal((await socket.readMessage()).ticker.lockReason, lockReason);
    }
  });

  it("refuses an email address that already has an account", async () => {
    const email = fixture.editor.user.email.toUpperCase();
    await assert.rejects(
      runAdmin(["user", "create", "--email", email, "--name", "Jo"], {
        input: randomUUID(),
      }),
      {
        code: 1,
        stderr: "error: email: already has an account\n",
      },
    );
  });

  for (const [problem, commandLine, options, expectedMessage] of [
    [
      "a missing DATABASE_URL",
      "user list",
      { databaseUrl: "" },
      /DATABASE_URL is not set/,
    ],
    [
      "a short password",
      "user create --email a@example.test --name Jo",
      { input: "short" },
      /password: .*8/,
    ],
    [
      "an unknown account",
      "user set-mfa on --email a@example.test",
      {},
      /No account has/,
    ],
    ["a malformed id", "ticker end final", {}, /Expected a UUID/],
    [
      "an unknown workspace",
      `ticker list --workspace ${randomUUID()}`,
      {},
      /does not exist/,
    ],
    [
      "a time without a zone",
      "ticker create --starts-at 2027-05-22T18:00",
      {},
      /time zone/,
    ],
  ]) {
    it(`exits with 1 and names ${problem}`, async () => {
      await assert.rejects(runAdmin(commandLine.split(" "), options), {
        code: 1,
        stderr: expectedMessage,
      });
    });
  }
});
