import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { getTimestamp, MINUTE_MS } from "../../src/time.js";
import { assertError, readEntry } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

describeApi("entry writes", (fixture) => {
  it("returns and stores the complete record of a new entry", async () => {
    const { editor, clock } = fixture;
    clock.shiftTime(MINUTE_MS);
    const fields = {
      id: randomUUID(),
      headline: "Goal",
      body: "1:0",
      clientCreatedAt: "2027-05-22T14:59:00.000Z",
      clientSeq: 2 ** 40,
    };
    const entry = await editor.createEntry(fields);

    assert.deepEqual(entry, {
      ...fields,
      tickerId: editor.tickerId,
      authorId: editor.user.id,
      authorName: editor.user.displayName,
      imagePath: null,
      imageAlt: null,
      imageWidth: null,
      imageHeight: null,
      state: "published",
      missed: false,
      scheduledFor: null,
      publishedAt: getTimestamp(clock),
      editedAt: null,
      pinnedAt: null,
      revision: 1,
      updatedAt: getTimestamp(clock),
    });
    assert.deepEqual(await editor.listEntries(), [entry]);
  });

  it("ignores fields that only the server sets", async () => {
    const { editor } = fixture;
    const timestamp = "2020-01-01T00:00:00.000Z";
    const entry = await editor.createEntry({
      authorId: randomUUID(),
      revision: 9,
      pinnedAt: timestamp,
      publishedAt: timestamp,
    });

    assert.deepEqual(
      [entry.authorId, entry.revision, entry.pinnedAt, entry.publishedAt],
      [editor.user.id, 1, null, entry.updatedAt],
    );
  });

  it("marks a correction and keeps the entry's position and writing time", async () => {
    const { editor, clock } = fixture;
    const entry = await editor.createEntry();
    clock.shiftTime(MINUTE_MS);

    assert.deepEqual(
      await readEntry(editor.putEntry(entry.id, { body: "2:0" })),
      {
        ...entry,
        body: "2:0",
        revision: 2,
        editedAt: getTimestamp(clock),
        updatedAt: getTimestamp(clock),
      },
    );
  });

  it("keeps a draft unpublished on an update without a state", async () => {
    const { editor } = fixture;
    const { id } = await editor.createEntry({ state: "draft" });
    const entry = await readEntry(editor.putEntry(id, { body: "Changed" }));
    assert.deepEqual([entry.state, entry.publishedAt], ["draft", null]);
  });

  it("publishes a draft with new text and no edit mark on a PUT with state published", async () => {
    const { editor } = fixture;
    const { id } = await editor.createEntry({ state: "draft" });
    const entry = await readEntry(
      editor.putEntry(id, { body: "Final", state: "published" }),
    );
    assert.deepEqual(
      [entry.state, entry.body, entry.editedAt],
      ["published", "Final", null],
    );
  });

  it("orders a published draft after the entries published before it", async () => {
    const { editor } = fixture;
    const draft = await editor.createEntry({ state: "draft" });
    const first = await editor.createEntry();
    const second = await readEntry(editor.publishEntry(draft.id));
    assert.deepEqual(await editor.listEntries(), [first, second]);
  });

  it("changes nothing when a published entry is published again", async () => {
    const { editor, clock } = fixture;
    const entry = await editor.createEntry();
    clock.shiftTime(MINUTE_MS);
    assert.deepEqual(await readEntry(editor.publishEntry(entry.id)), entry);
  });

  it("refuses text for a draft when the entry is already published", async () => {
    const { editor } = fixture;
    const entry = await editor.createEntry();

    assertError(
      await editor.putEntry(entry.id, { body: "Embargoed", state: "draft" }),
      "already_published",
    );
    assert.deepEqual(await editor.listEntries(), [entry]);
  });

  it("erases a deleted entry's text", async () => {
    const { editor } = fixture;
    const entry = await editor.createEntry({ headline: "Wrong name" });
    await editor.deleteEntry(entry.id);

    const [{ state, headline, body }] = await editor.listEntries({
      since: entry.updatedAt,
    });
    assert.deepEqual(
      { state, headline, body },
      { state: "deleted", headline: "", body: "" },
    );
  });

  it("refuses to update or publish a deleted entry", async () => {
    const { editor } = fixture;
    const { id } = await editor.createEntry({ state: "draft" });
    await editor.deleteEntry(id);

    assertError(await editor.putNewEntry({ id }), "entry_deleted");
    assertError(await editor.publishEntry(id), "entry_deleted");
  });

  it("changes nothing on a second delete, or a photo removal after a delete", async () => {
    const { editor } = fixture;
    const { id } = await editor.createEntry();
    const deletedEntry = await readEntry(editor.deleteEntry(id));

    assert.deepEqual(await readEntry(editor.deleteEntry(id)), deletedEntry);
    assert.deepEqual(await readEntry(editor.removeImage(id)), deletedEntry);
  });

  it("answers not_found for a publish or photo removal of an unknown entry", async () => {
    assertError(await fixture.editor.publishEntry(randomUUID()), "not_found");
    assertError(await fixture.editor.removeImage(randomUUID()), "not_found");
  });

  it("refuses to move an entry to another ticker", async () => {
    const { server, editor } = fixture;
    const entry = await editor.createEntry();
    const { id: tickerId } = await server.createTicker({
      workspaceId: editor.workspaceId,
    });
    assertError(
      await editor.putEntry(entry.id, { tickerId }),
      "validation_failed",
    );
  });

  it("gives each of many concurrent updates its own revision", async () => {
    const { editor } = fixture;
    const { id } = await editor.createEntry();
    const entries = await Promise.all(
      [..."abcdefgh"].map((body) => readEntry(editor.putEntry(id, { body }))),
    );
    assert.deepEqual(
      entries.map(({ revision }) => revision).sort(),
      [2, 3, 4, 5, 6, 7, 8, 9],
    );
  });

  it("drains a queue of 1,000 entries without a rate limit", async () => {
    for (let index = 0; index < 1000; index += 1) {
      const { status } = await fixture.editor.putNewEntry(
        {},
        { key: randomUUID() },
      );
      assert.equal(status, 200);
    }
  });
});
