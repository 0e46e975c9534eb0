import assert from "node:assert/strict";
import { it } from "node:test";
import { getTimestamp, HOUR_MS } from "../../src/time.js";
import { createEditor, readBody, readEntry } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

async function createEntries(client, count) {
  const entries = [];
  while (entries.length < count) entries.push(await client.createEntry());
  return entries;
}

describeApi("entry pages", (fixture) => {
  it("returns the newest 50 published entries and all unpublished ones", async () => {
    const { editor, clock } = fixture;
    const draft = await editor.createEntry({ state: "draft" });
    const scheduled = await editor.createEntry({
      state: "scheduled",
      scheduledFor: getTimestamp(clock, HOUR_MS),
    });
    const published = await createEntries(editor, 51);
    await editor.deleteEntry((await editor.createEntry()).id);

    const page = await readBody(editor.getPage());
    assert.deepEqual(page.entries, [...published.slice(1), draft, scheduled]);
    assert.equal(page.hasMore, true);
  });

  it("pages back through older entries until none are left", async () => {
    const { editor } = fixture;
    const published = await createEntries(editor, 101);

    const newerPage = await readBody(
      editor.getPage({ before: published[100].publishedAt }),
    );
    assert.deepEqual(
      [newerPage.entries, newerPage.hasMore],
      [published.slice(50, 100), true],
    );

    const olderPage = await readBody(
      editor.getPage({ before: published[50].publishedAt }),
    );
    assert.deepEqual(
      [olderPage.entries, olderPage.hasMore],
      [published.slice(0, 50), false],
    );
  });

  it("returns the changes after a cursor oldest first, deletions included", async () => {
    const { editor } = fixture;
    const [first, second] = await createEntries(editor, 3);
    const { cursor } = await readBody(editor.getPage());
    const changes = [
      await readEntry(editor.deleteEntry(second.id)),
      await editor.createEntry({ state: "draft" }),
      await readEntry(editor.putEntry(first.id, { body: "Corrected" })),
    ];

    assert.deepEqual(await editor.listEntries({ since: cursor }), changes);
  });

  it("returns changes in pages of 200", async () => {
    const { editor } = fixture;
    const { cursor } = await readBody(editor.getPage());
    const entries = await createEntries(editor, 201);

    const firstPage = await readBody(editor.getPage({ since: cursor }));
    assert.deepEqual(
      [firstPage.entries, firstPage.hasMore],
      [entries.slice(0, 200), true],
    );

    const secondPage = await readBody(
      editor.getPage({ since: firstPage.cursor }),
    );
    assert.deepEqual(
      [secondPage.entries, secondPage.hasMore],
      [entries.slice(200), false],
    );
  });

  it("keeps the cursor when nothing has changed", async () => {
    const { editor } = fixture;
    const { updatedAt } = await editor.createEntry();
    const page = await readBody(editor.getPage({ since: updatedAt }));
    assert.deepEqual([page.entries, page.cursor], [[], updatedAt]);
  });

  it("keeps timestamps rising when the server's clock is set back", async () => {
    const { editor, clock } = fixture;
    const first = await editor.createEntry();
    clock.shiftTime(-HOUR_MS);
    const second = await editor.createEntry();

    assert.ok(second.publishedAt > first.publishedAt);
    assert.ok(second.updatedAt > first.updatedAt);
  });

  it("skips no entry for a client that polls while several editors write", async () => {
    const { server, editor } = fixture;
    const authors = await Promise.all(
      Array.from({ length: 4 }, () => createEditor(server, editor)),
    );
    let { cursor } = await readBody(editor.getPage());
    const receivedIds = [];

    async function pollChanges() {
      const page = await readBody(editor.getPage({ since: cursor }));
      receivedIds.push(...page.entries.map(({ id }) => id));
      cursor = page.cursor;
    }

    let isWriting = true;
    const writes = Promise.all(
      authors.map((author) => createEntries(author, 40)),
    ).finally(() => (isWriting = false));
    while (isWriting) await pollChanges();
    await pollChanges();

    const writtenIds = (await writes).flat().map(({ id }) => id);
    assert.deepEqual(receivedIds.sort(), writtenIds.sort());
  });
});
