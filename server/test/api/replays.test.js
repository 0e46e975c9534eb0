import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import { assertError, readBody, readEntry } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

const createKey = () => ({ key: randomUUID() });

describeApi("replayed writes", (fixture) => {
  it("acknowledges a replayed create after the ticker has closed", async () => {
    const { server, editor } = fixture;
    const key = createKey();
    const entry = await editor.createEntry({}, key);
    await server.changeTickerState(editor.tickerId, "end");

    assert.deepEqual(await editor.createEntry({ id: entry.id }, key), entry);
    assert.deepEqual(await editor.listEntries(), [entry]);
  });

  it("acknowledges a replayed publish after the entry was deleted", async () => {
    const { editor } = fixture;
    const key = createKey();
    const { id } = await editor.createEntry({ state: "draft" });
    await editor.publishEntry(id, key);
    const deletedEntry = await readEntry(editor.deleteEntry(id));

    assert.deepEqual(
      await readEntry(editor.publishEntry(id, key)),
      deletedEntry,
    );
  });

  it("acknowledges a replayed draft after it was published", async () => {
    const { editor } = fixture;
    const key = createKey();
    const { id } = await editor.createEntry({ state: "draft" }, key);
    const publishedEntry = await readEntry(editor.publishEntry(id));

    assert.deepEqual(
      await editor.createEntry({ id, state: "draft" }, key),
      publishedEntry,
    );
  });

  it("keeps a correction when the create is replayed after it", async () => {
    const { editor } = fixture;
    const key = createKey();
    const { id } = await editor.createEntry({ body: "1:0" }, key);
    const correctedEntry = await readEntry(
      editor.putEntry(id, { body: "0:1" }, createKey()),
    );

    assert.deepEqual(
      await editor.createEntry({ id, body: "1:0" }, key),
      correctedEntry,
    );
  });

  it("records the key of a write that changed nothing", async () => {
    const { editor } = fixture;
    const key = createKey();
    const { id } = await editor.createEntry({ body: "1:0" });
    await editor.putEntry(id, { body: "1:0" }, key);
    await editor.putEntry(id, { body: "0:1" }, createKey());

    assert.equal(
      (await readEntry(editor.putEntry(id, { body: "1:0" }, key))).body,
      "0:1",
    );
  });

  it("keeps a new photo when an earlier photo removal is replayed", async () => {
    const { editor } = fixture;
    const key = createKey();
    const { id } = await editor.createPhotoEntry(await createJpeg());
    await editor.removeImage(id, key);
    const { imagePath } = await readBody(
      editor.putChunk(id, await createJpeg({ width: 80 })),
    );
    await editor.putEntry(id, { imagePath });

    assert.equal(
      (await readEntry(editor.removeImage(id, key))).imagePath,
      imagePath,
    );
  });

  it("records no key for a refused write", async () => {
    const { server, editor } = fixture;
    const key = createKey();
    const { id } = await editor.createEntry({ state: "draft" });
    await server.changeTickerState(editor.tickerId, "pause");
    assertError(await editor.publishEntry(id, key), "ticker_closed");
    await server.changeTickerState(editor.tickerId, "resume");

    assert.equal(
      (await readEntry(editor.publishEntry(id, key))).state,
      "published",
    );
  });

  it("applies concurrent duplicates of a create once", async () => {
    const { editor } = fixture;
    const key = createKey();
    const id = randomUUID();
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => editor.createEntry({ id }, key)),
    );

    const [entry] = await editor.listEntries();
    assert.equal(entry.revision, 1);
    assert.deepEqual(replies, Array(10).fill(entry));
  });

  it("keeps the revision when a PUT without a key changes nothing", async () => {
    const { editor } = fixture;
    const entry = await editor.createEntry();
    assert.deepEqual(await editor.createEntry({ id: entry.id }), entry);
  });

  it("acknowledges every delete of an entry that never arrived", async () => {
    const { editor } = fixture;
    const key = createKey();
    const expected = { id: randomUUID(), state: "deleted" };

    assert.deepEqual(
      await readEntry(editor.deleteEntry(expected.id, key)),
      expected,
    );
    assert.deepEqual(
      await readEntry(editor.deleteEntry(expected.id, key)),
      expected,
    );
  });

  it("acknowledges a photo removal for a deleted entry that never arrived", async () => {
    const { editor } = fixture;
    const tombstone = await readEntry(editor.deleteEntry(randomUUID()));
    assert.deepEqual(
      await readEntry(editor.removeImage(tombstone.id)),
      tombstone,
    );
  });

  it("refuses a create that arrives after its delete", async () => {
    const { editor } = fixture;
    const id = randomUUID();
    await editor.deleteEntry(id, createKey());

    assertError(await editor.putNewEntry({ id }, createKey()), "entry_deleted");
    assert.deepEqual(await editor.listEntries(), []);
  });
});
