import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import { getTimestamp, HOUR_MS } from "../../src/time.js";
import { assertError, readBody, readEntry } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

const STATES_BY_ACTION = {
  pause: { status: "running", lockReason: "paused", acceptingEntries: false },
  end: { status: "ended", lockReason: "ended", acceptingEntries: false },
  archive: { status: "ended", lockReason: "archived", acceptingEntries: false },
};

async function getTickerState(client) {
  const { ticker } = await readBody(client.getPage());
  const { status, lockReason, acceptingEntries } = ticker;
  return { status, lockReason, acceptingEntries };
}

describeApi("tickers", (fixture) => {
  const changeState = (action) =>
    fixture.server.changeTickerState(fixture.editor.tickerId, action);

  function createTicker(title, startOffsetHours) {
    return fixture.server.createTicker({
      workspaceId: fixture.editor.workspaceId,
      title,
      startsAt: getTimestamp(fixture.clock, startOffsetHours * HOUR_MS),
    });
  }

  it("lists running, then scheduled soonest first, then ended latest first", async () => {
    const { server, editor } = fixture;
    await server.changeTickerState(
      (await createTicker("Last week", -168)).id,
      "end",
    );
    await createTicker("Next week", 168);
    await server.changeTickerState(
      (await createTicker("Yesterday", -24)).id,
      "end",
    );
    await createTicker("Tomorrow", 24);

    const { tickers } = await readBody(editor.getTickers());
    assert.deepEqual(
      tickers.map(({ title }) => title),
      ["Cup final", "Tomorrow", "Next week", "Yesterday", "Last week"],
    );
  });

  it("accepts entries before the start time", async () => {
    const { id: tickerId } = await createTicker("Tomorrow", 24);
    const entry = await fixture.editor.cloneWith({ tickerId }).createEntry();
    assert.equal(entry.state, "published");
  });

  it("starts a scheduled ticker at its start time", async () => {
    const { server, editor, clock } = fixture;
    const client = editor.cloneWith({
      tickerId: (await createTicker("Soon", 1)).id,
    });

    clock.shiftTime(HOUR_MS - 1);
    await server.services.tickers.startDueTickers();
    assert.equal((await getTickerState(client)).status, "scheduled");

    clock.shiftTime(1);
    await server.services.tickers.startDueTickers();
    assert.equal((await getTickerState(client)).status, "running");
  });

  it("answers not_found for an unknown ticker", async () => {
    const client = fixture.editor.cloneWith({ tickerId: randomUUID() });
    assertError(await client.getPage(), "not_found");
    assertError(await client.putNewEntry(), "not_found");
  });

  for (const [action, expectedState] of Object.entries(STATES_BY_ACTION)) {
    it(`refuses new entries after ${action}`, async () => {
      await changeState(action);
      assert.deepEqual(await getTickerState(fixture.editor), expectedState);
      assertError(await fixture.editor.putNewEntry(), "ticker_closed");
      assertError(
        await fixture.editor.putNewEntry({ state: "draft" }),
        "ticker_closed",
      );
    });

    it(`reopens on resume after ${action}`, async () => {
      await changeState(action);
      await changeState("resume");
      assert.deepEqual(await getTickerState(fixture.editor), {
        status: "running",
        lockReason: "none",
        acceptingEntries: true,
      });
    });
  }

  it("refuses to publish a draft on a closed ticker", async () => {
    const { editor } = fixture;
    const draft = await editor.createEntry({ state: "draft" });
    await changeState("end");

    assertError(await editor.publishEntry(draft.id), "ticker_closed");
    assertError(
      await editor.putEntry(draft.id, { state: "published" }),
      "ticker_closed",
    );
  });

  it("accepts a correction, a photo removal and a delete on a closed ticker", async () => {
    const { editor } = fixture;
    const { id } = await editor.createPhotoEntry(await createJpeg());
    await changeState("end");

    const correction = { body: "2:1", state: "published" };
    assert.equal(
      (await readEntry(editor.putEntry(id, correction))).body,
      "2:1",
    );
    assert.equal((await readEntry(editor.removeImage(id))).imagePath, null);
    assert.equal((await readEntry(editor.deleteEntry(id))).state, "deleted");
  });

  it("applies both of two concurrent changes to a ticker", async () => {
    const { server, editor } = fixture;
    const actor = { workspaceId: editor.workspaceId, role: "desk" };
    await Promise.all([
      server.services.tickers.updateTicker({
        actor,
        tickerId: editor.tickerId,
        title: "Replay",
      }),
      changeState("pause"),
    ]);

    const { ticker } = await readBody(editor.getPage());
    assert.deepEqual([ticker.title, ticker.lockReason], ["Replay", "paused"]);
  });
});
