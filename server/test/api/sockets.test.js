import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { DAY_MS } from "../../src/time.js";
import { createEditor, readEntry } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";
import { openSocket, subscribeSocket } from "../support/socketClient.js";

async function assertClosed(socket, expectedCode) {
  assert.equal(await socket.readMessage(), undefined);
  assert.equal(await socket.waitForClose(), expectedCode);
}

async function assertSubscriptionRefused(client, expectedCode) {
  const socket = await openSocket(client);
  socket.authenticate(client.token);
  await assertClosed(socket, expectedCode);
}

describeApi("ticker socket", (fixture) => {
  it("sends every change to a colleague's entry", async () => {
    const { server, editor } = fixture;
    const socket = await subscribeSocket(await createEditor(server, editor));
    const id = randomUUID();

    for (const write of [
      () => editor.putNewEntry({ id, state: "draft" }),
      () => editor.putEntry(id, { body: "😀".repeat(5000) }),
      () => editor.publishEntry(id),
      () => editor.deleteEntry(id),
    ]) {
      const entry = await readEntry(write());
      assert.deepEqual(await socket.readMessage(), {
        type: "entry.changed",
        entry,
      });
    }
  });

  it("sends concurrent changes in updatedAt order", async () => {
    const { editor } = fixture;
    const socket = await subscribeSocket(editor);
    await Promise.all(
      Array.from({ length: 4 }, async () => {
        const { id } = await editor.createEntry();
        for (let index = 0; index < 25; index += 1) {
          await editor.putEntry(id, { body: `Version ${index}` });
        }
      }),
    );
    const lastEntry = await editor.createEntry();

    const timestamps = [];
    while (timestamps.at(-1) !== lastEntry.updatedAt) {
      timestamps.push((await socket.readMessage()).entry.updatedAt);
    }
    assert.deepEqual(timestamps, [...new Set(timestamps)].sort());
  });

  it("sends a change of the ticker's state", async () => {
    const { server, editor } = fixture;
    const socket = await subscribeSocket(editor);
    const ticker = await server.changeTickerState(editor.tickerId, "pause");
    assert.deepEqual(await socket.readMessage(), {
      type: "ticker.changed",
      ticker,
    });
  });

  it("sends nothing from another ticker", async () => {
    const { server, editor } = fixture;
    const socket = await subscribeSocket(editor);
    const { id: tickerId } = await server.createTicker({
      workspaceId: editor.workspaceId,
    });
    await editor.cloneWith({ tickerId }).createEntry();

    const entry = await editor.createEntry();
    assert.deepEqual((await socket.readMessage()).entry, entry);
  });

  it("sends a heartbeat every 15 s", async () => {
    const socket = await subscribeSocket(fixture.editor);
    for (let index = 0; index < 2; index += 1) {
      fixture.clock.advanceTimers(15_000);
      assert.deepEqual(await socket.readMessage(), { type: "heartbeat" });
    }
  });

  it("closes with 4401 for an unknown token", async () => {
    await assertSubscriptionRefused(
      fixture.editor.cloneWith({ token: "unknown" }),
      4401,
    );
  });

  it("closes with 4401 if the first message is not JSON", async () => {
    const socket = await openSocket(fixture.editor);
    socket.sendText("hello");
    await assertClosed(socket, 4401);
  });

  it("closes with 4403 for another workspace's member", async () => {
    const { token } = await createEditor(fixture.server);
    await assertSubscriptionRefused(fixture.editor.cloneWith({ token }), 4403);
  });

  it("closes with 4403 for an unknown or malformed ticker id", async () => {
    for (const tickerId of [randomUUID(), "final"]) {
      await assertSubscriptionRefused(
        fixture.editor.cloneWith({ tickerId }),
        4403,
      );
    }
  });

  it("sends nothing to a socket that never signs in, and closes it after 5 s", async () => {
    const { editor, clock } = fixture;
    const socket = await openSocket(editor);
    await editor.createEntry();
    clock.advanceTimers(5000);
    await assertClosed(socket, 4408);
  });

  it("closes a socket that sends an oversized message", async () => {
    const socket = await openSocket(fixture.editor);
    socket.sendText("x".repeat(2000));
    await assertClosed(socket, 1009);
  });

  it("closes an open socket with 4401 on sign-out", async () => {
    const { editor } = fixture;
    const socket = await subscribeSocket(editor);
    await editor.sendRequest("POST", "/auth/logout");
    await assertClosed(socket, 4401);
  });

  it("closes an open socket with 4401 when its session expires", async () => {
    const { server, editor, clock } = fixture;
    const socket = await subscribeSocket(editor);
    clock.shiftTime(30 * DAY_MS);
    await server.services.sessions.sweepExpiredRecords();
    await assertClosed(socket, 4401);
  });

  it("closes only a removed member's socket, before any later change", async () => {
    const { server, editor } = fixture;
    const colleague = await createEditor(server, editor);
    const removedSocket = await subscribeSocket(colleague);
    const remainingSocket = await subscribeSocket(editor);

    await server.removeMember({
      workspaceId: editor.workspaceId,
      userId: colleague.user.id,
    });
    const entry = await editor.createEntry({ state: "draft" });

    await assertClosed(removedSocket, 4403);
    assert.deepEqual((await remainingSocket.readMessage()).entry, entry);
  });
});
