import assert from "node:assert/strict";
import { it } from "node:test";
import { getTimestamp, MINUTE_MS } from "../../src/time.js";
import { assertError, createEditor, readEntry } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

const PUBLISHED = { state: "published", missed: false };
const SCHEDULED = { state: "scheduled", missed: false };
const MISSED = { state: "scheduled", missed: true };

async function getEntryStatus(client) {
  const [{ state, missed }] = await client.listEntries();
  return { state, missed };
}

describeApi("scheduling", (fixture) => {
  const getSchedule = (offsetMinutes) => ({
    state: "scheduled",
    scheduledFor: getTimestamp(fixture.clock, offsetMinutes * MINUTE_MS),
  });

  const changeTickerState = (action) =>
    fixture.server.changeTickerState(fixture.editor.tickerId, action);

  async function runJobAfter(minutes) {
    fixture.clock.shiftTime(minutes * MINUTE_MS);
    await fixture.server.services.entries.publishDueEntries();
  }

  /** Resolves to an entry that fell due during a pause, on a ticker that is open again. */
  async function createMissedEntry() {
    const entry = await fixture.editor.createEntry(getSchedule(2));
    await changeTickerState("pause");
    await runJobAfter(3);
    await changeTickerState("resume");
    return entry;
  }

  it("does not publish an entry before its due time", async () => {
    await fixture.editor.createEntry(getSchedule(2));
    await runJobAfter(1);
    assert.deepEqual(await getEntryStatus(fixture.editor), SCHEDULED);
  });

  it("publishes an entry at its due time", async () => {
    const { editor } = fixture;
    const { scheduledFor } = await editor.createEntry(getSchedule(2));
    await runJobAfter(2);

    const [entry] = await editor.listEntries();
    assert.deepEqual(
      [entry.state, entry.publishedAt],
      ["published", scheduledFor],
    );
  });

  it("catches up once and in due order when several jobs run concurrently", async () => {
    const { editor, clock } = fixture;
    await editor.createEntry({ ...getSchedule(9), body: "D" });
    await editor.createEntry({ ...getSchedule(5), body: "B" });
    await editor.createEntry({ ...getSchedule(2), body: "A" });
    await editor.createEntry({ ...getSchedule(5), body: "C" });
    clock.shiftTime(60 * MINUTE_MS);
    await Promise.all([runJobAfter(0), runJobAfter(0), runJobAfter(0)]);

    const entries = await editor.listEntries();
    assert.deepEqual(
      entries.map(({ body }) => body),
      ["A", "B", "C", "D"],
    );
    assert.deepEqual(
      entries.map(({ revision }) => revision),
      [2, 2, 2, 2],
    );
  });

  it("publishes a new entry that arrives overdue in the same request", async () => {
    await fixture.editor.createEntry(getSchedule(-1));
    assert.deepEqual(await getEntryStatus(fixture.editor), PUBLISHED);
  });

  it("keeps the due time on an update without a state", async () => {
    const { editor } = fixture;
    const { id, scheduledFor } = await editor.createEntry(getSchedule(2));
    const entry = await readEntry(
      editor.putEntry(id, { body: "Changed", scheduledFor: null }),
    );
    assert.deepEqual(
      [entry.state, entry.scheduledFor],
      ["scheduled", scheduledFor],
    );
  });

  it("does not publish a postponed entry at its old time", async () => {
    const { editor } = fixture;
    const { id } = await editor.createEntry(getSchedule(2));
    await editor.putEntry(id, getSchedule(30));
    await runJobAfter(3);
    assert.deepEqual(await getEntryStatus(editor), SCHEDULED);
  });

  it("does not publish an entry that went back to draft", async () => {
    const { editor } = fixture;
    const { id } = await editor.createEntry(getSchedule(2));
    await editor.putEntry(id, { state: "draft" });
    await runJobAfter(3);

    const [entry] = await editor.listEntries();
    assert.deepEqual([entry.state, entry.scheduledFor], ["draft", null]);
  });

  it("refuses a postponement and its text after the entry was published", async () => {
    const { editor } = fixture;
    const { id, body } = await editor.createEntry(getSchedule(2));
    await runJobAfter(3);

    assertError(
      await editor.putEntry(id, { ...getSchedule(30), body: "Embargoed" }),
      "already_published",
    );
    assert.equal((await editor.listEntries())[0].body, body);
  });

  it("treats a past due time on a published entry as a correction", async () => {
    const { editor } = fixture;
    const { id, publishedAt } = await editor.createEntry();
    const entry = await readEntry(
      editor.putEntry(id, { ...getSchedule(-1), body: "Corrected" }),
    );
    assert.deepEqual(
      [entry.body, entry.publishedAt],
      ["Corrected", publishedAt],
    );
  });

  it("keeps an entry missed after its ticker reopens", async () => {
    await createMissedEntry();
    await runJobAfter(1);
    assert.deepEqual(await getEntryStatus(fixture.editor), MISSED);
  });

  it("marks an entry missed if its ticker was closed at the due time and no job ran", async () => {
    const { editor, clock } = fixture;
    await editor.createEntry(getSchedule(2));
    await changeTickerState("pause");
    clock.shiftTime(3 * MINUTE_MS);
    await changeTickerState("resume");
    await runJobAfter(0);
    assert.deepEqual(await getEntryStatus(editor), MISSED);
  });

  it("publishes an entry whose ticker reopened before the due time", async () => {
    await fixture.editor.createEntry(getSchedule(2));
    await changeTickerState("pause");
    await runJobAfter(1);
    await changeTickerState("resume");
    await runJobAfter(1);
    assert.deepEqual(await getEntryStatus(fixture.editor), PUBLISHED);
  });

  it("marks an entry missed if its author was removed", async () => {
    const { server, editor } = fixture;
    const author = await createEditor(server, editor);
    await author.createEntry(getSchedule(2));
    await server.removeMember({
      workspaceId: editor.workspaceId,
      userId: author.user.id,
    });
    await runJobAfter(3);
    assert.deepEqual(await getEntryStatus(editor), MISSED);
  });

  it("marks an entry missed if an overdue time arrives on a closed ticker", async () => {
    const { editor } = fixture;
    const { id } = await editor.createEntry(getSchedule(30));
    await changeTickerState("end");
    await editor.putEntry(id, getSchedule(-1));
    assert.deepEqual(await getEntryStatus(editor), MISSED);
  });

  it("keeps an entry missed on an update that repeats its due time", async () => {
    const { editor } = fixture;
    const { id, state, scheduledFor } = await createMissedEntry();
    await readEntry(
      editor.putEntry(id, { state, scheduledFor, body: "Changed" }),
    );
    assert.deepEqual(await getEntryStatus(editor), MISSED);
  });

  it("publishes a missed entry on request", async () => {
    await fixture.editor.publishEntry((await createMissedEntry()).id);
    assert.deepEqual(await getEntryStatus(fixture.editor), PUBLISHED);
  });

  it("publishes a missed entry at a new due time", async () => {
    const { id } = await createMissedEntry();
    await fixture.editor.putEntry(id, getSchedule(2));
    await runJobAfter(2);
    assert.deepEqual(await getEntryStatus(fixture.editor), PUBLISHED);
  });
});
