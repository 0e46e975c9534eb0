import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { it } from "node:test";
import pg from "pg";
import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import { DAY_MS, getTimestamp } from "../../src/time.js";
import { assertError, readBody } from "../support/apiClient.js";
import { describeBackend } from "../support/describeApi.js";
import { queryDatabase } from "../support/queryDatabase.js";
import { subscribeSocket } from "../support/socketClient.js";
import { waitUntil } from "../support/waitUntil.js";

describeBackend("postgres", "storage", (fixture) => {
  const query = (text, values) =>
    queryDatabase(fixture.server.databaseUrl, text, values);

  /** Commits `statement` between the load and the save of the write that `sendWrite` starts. */
  async function commitDuringWrite(statement, sendWrite) {
    const client = new pg.Client(fixture.server.databaseUrl);
    await client.connect();
    try {
      await client.query("BEGIN");
      await client.query(statement);
      const pendingResponse = sendWrite();
      await waitUntil(async () => {
        const blockedConnections = await query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        return blockedConnections.length > 0;
      });
      await client.query("COMMIT");
      return await pendingResponse;
    } finally {
      await client.end();
    }
  }

  it("stores passwords as Argon2id hashes", async () => {
    const [user] = await query(
      "SELECT password_hash FROM users WHERE id = $1",
      [fixture.editor.user.id],
    );
    assert.match(user.password_hash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it("stores no token, challenge id or code in plain text", async () => {
    const { server, editor } = fixture;
    const user = await server.createUser({ mfaEnabled: true });
    const { challengeId } = await readBody(editor.signIn(user));
    const [code] = (await server.mailbox.waitForMessage(user.email)).text.match(
      /\d{6}/,
    );

    const storedText = JSON.stringify([
      await query("TABLE sessions"),
      await query("TABLE mfa_challenges"),
    ]);
    assert.ok(storedText.includes(user.id));
    for (const secret of [editor.token, challengeId, `"${code}"`]) {
      assert.ok(!storedText.includes(secret));
    }
  });

  it("refuses an entry whose ticker closes during the write", async () => {
    const { editor } = fixture;
    const response = await commitDuringWrite(
      {
        text: "UPDATE tickers SET lock_reason = 'paused' WHERE id = $1",
        values: [editor.tickerId],
      },
      () => editor.putNewEntry(),
    );
    assertError(response, "ticker_closed");
  });

  it("refuses to attach a photo that is swept during the write", async () => {
    const { editor } = fixture;
    const id = randomUUID();
    const { imagePath } = await readBody(
      editor.putChunk(id, await createJpeg()),
    );
    const response = await commitDuringWrite(
      {
        text: "UPDATE photos SET state = 'removed' WHERE image_path = $1",
        values: [imagePath],
      },
      () => editor.putNewEntry({ id, imagePath }),
    );
    assertError(response, "validation_failed");
  });

  it("sends no entry ahead of a change that was committed before it", async () => {
    const { editor, clock } = fixture;
    const first = await editor.createEntry();
    const second = await editor.createEntry();
    const socket = await subscribeSocket(editor);

    // One transaction, so the first change is already superseded when its notification arrives.
    const statements = [first, second, first].map(
      ({ id }, index) => `UPDATE entries
        SET revision = revision + 1, updated_at = '${getTimestamp(clock, 1000 + index)}'
        WHERE id = '${id}'`,
    );
    await query(statements.join(";"));

    const entries = [
      (await socket.readMessage()).entry,
      (await socket.readMessage()).entry,
    ];
    assert.deepEqual(
      entries,
      await editor.listEntries({ since: second.updatedAt }),
    );
  });

  it("does not sweep a photo file that the database does not know", async () => {
    const { server, clock } = fixture;
    const filePath = path.join(
      server.mediaDirectory,
      "photos",
      `${randomUUID()}.jpg`,
    );
    await fs.writeFile(filePath, "photo");
    clock.shiftTime(2 * DAY_MS);

    await server.services.photos.sweepPhotos();
    assert.equal(await fs.readFile(filePath, "utf8"), "photo");
  });
});
