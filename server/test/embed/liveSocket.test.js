import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { HEARTBEAT_INTERVAL_MS } from "@scenewire/contract/socket";
import { CHANGE_LOG_CAPACITY } from "../../src/embed/changeLog.js";
import { describeBackend } from "../support/describeApi.js";
import { queryDatabase } from "../support/queryDatabase.js";
import {
  createEntries,
  getIds,
  pinEntry,
  updateTicker,
} from "./support/entries.js";
import { connectReader, loadEmbed } from "./support/reader.js";

describeBackend("postgres", "the readers' socket", (fixture) => {
  it("delivers every entry to every reader in publishing order", async () => {
    const readers = await Promise.all(
      Array.from({ length: 40 }, () => connectReader(fixture.editor)),
    );
    const entries = await createEntries(fixture.editor, 60);

    for (const reader of readers) {
      await reader.waitUntil(() => reader.htmlById.has(entries.at(-1).id));
      const delivered = reader.messages.flatMap((message) => message.entries);
      assert.deepEqual(getIds(delivered), getIds(entries));
    }
  });

  it("misses nothing for readers who connect while entries are published", async () => {
    const { editor } = fixture;
    const pendingReaders = [];
    for (let count = 0; count < 30; count += 1) {
      pendingReaders.push(connectReader(editor));
      await editor.createEntry();
    }

    const page = await loadEmbed(editor);
    for (const reader of await Promise.all(pendingReaders)) {
      await reader.waitUntil(() => reader.cursor === page.cursor);
      assert.deepEqual(reader.htmlById, page.htmlById);
    }
  });

  it("ends equal to a fresh load after a correction, a deletion and a pin", async () => {
    const { editor, server } = fixture;
    const [corrected, deleted, pinned] = await createEntries(editor, 3);
    const reader = await connectReader(editor);

    await editor.putEntry(corrected.id, { body: "Corrected" });
    await editor.deleteEntry(deleted.id);
    const { updatedAt } = await pinEntry(server, pinned.id);

    await reader.waitUntil(() => reader.cursor === updatedAt);
    assert.deepEqual(reader.htmlById, (await loadEmbed(editor)).htmlById);
  });

  it("catches up with only the changes after the reader's cursor", async () => {
    const [seen, missed] = await createEntries(fixture.editor, 2);

    const reader = await connectReader({
      ...fixture.editor,
      since: seen.updatedAt,
    });
    assert.deepEqual([...reader.htmlById.keys()], [missed.id]);
  });

  it("never replays text that was deleted while another reader was connected", async () => {
    const { editor } = fixture;
    const witness = await connectReader(editor);
    const since = witness.cursor;
    const { id } = await editor.createEntry({ body: "Libel" });
    await witness.waitUntil(() => witness.htmlById.has(id));
    await editor.deleteEntry(id);
    await witness.waitUntil(() => !witness.htmlById.has(id));

    const { messages } = await connectReader({ ...editor, since });
    assert.deepEqual(messages[0].entries, [{ id, html: null }]);
  });

  it("sends a snapshot to a reader who missed more than the change log holds", async () => {
    const { editor } = fixture;
    const { cursor } = await loadEmbed(editor);
    await createEntries(editor, CHANGE_LOG_CAPACITY + 1);

    const reader = await connectReader({ ...editor, since: cursor });
    assert.equal(reader.messages[0].type, "snapshot");
    assert.deepEqual(reader.htmlById, (await loadEmbed(editor)).htmlById);
  });

  it("says nothing about a draft, not even when it is deleted", async () => {
    const { editor } = fixture;
    const reader = await connectReader(editor);
    const draft = await editor.createEntry({ state: "draft" });
    await editor.deleteEntry(draft.id);
    const published = await editor.createEntry();

    await reader.waitUntil(() => reader.htmlById.has(published.id));
    assert.deepEqual(
      getIds(reader.messages.flatMap(({ entries }) => entries)),
      [published.id],
    );
  });

  it("omits names from the catch-up once they are hidden", async () => {
    const { editor, server } = fixture;
    const witness = await connectReader(editor);
    const since = witness.cursor;
    const { id } = await editor.createEntry();
    await updateTicker(server, editor.tickerId, { authorsHidden: true });
    await witness.waitUntil(() =>
      witness.messages.some(({ ticker }) => ticker?.authorsHidden),
    );

    const reader = await connectReader({ ...editor, since });
    assert.ok(!reader.htmlById.get(id).includes(editor.user.displayName));
  });

  it("sends a change of state in the reader's language", async () => {
    const reader = await connectReader({ ...fixture.editor, lang: "de" });
    await fixture.server.changeTickerState(fixture.editor.tickerId, "pause");

    await reader.waitUntil(() => reader.messages.length === 3);
    assert.match(reader.messages[2].ticker.html, /Pausiert/);
  });

  it("closes with 4404 for an unknown ticker", async () => {
    await assert.rejects(
      connectReader({ url: fixture.server.url, tickerId: randomUUID() }),
      /4404/,
    );
  });

  it("sends heartbeats", async () => {
    const reader = await connectReader(fixture.editor);
    fixture.clock.advanceTimers(HEARTBEAT_INTERVAL_MS);

    await reader.waitUntil(() => reader.messages.length === 3);
    assert.deepEqual(reader.messages[2], { type: "heartbeat" });
  });
});

describeBackend(
  "postgres",
  "the readers' socket without notifications",
  (fixture) => {
    // The test clock stands still, so the change bus never reconnects.
    it("keeps delivering after the listening connection is cut", async () => {
      const reader = await connectReader(fixture.editor);
      await queryDatabase(
        fixture.server.databaseUrl,
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'scenewire-listener'`,
      );
      const { id } = await fixture.editor.createEntry();

      await reader.waitUntil(() => reader.htmlById.size > 0);
      assert.deepEqual([...reader.htmlById.keys()], [id]);
    });
  },
);
