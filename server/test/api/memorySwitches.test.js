import assert from "node:assert/strict";
import { afterEach, it } from "node:test";
import { assertError } from "../support/apiClient.js";
import { describeBackend } from "../support/describeApi.js";
import { subscribeSocket } from "../support/socketClient.js";

describeBackend("memory", "switches", (fixture) => {
  afterEach(() => fixture.server.reset());

  for (const code of ["unavailable", "ticker_closed", "session_expired"]) {
    it(`answers the next request with ${code} and does not apply it`, async () => {
      const { server, editor } = fixture;
      server.switches.failRequests({ code, count: 1 });

      assertError(await editor.putNewEntry(), code);
      assert.deepEqual(await editor.listEntries(), []);
    });
  }

  it("drops socket events except those emitted explicitly", async () => {
    const { server, editor } = fixture;
    const socket = await subscribeSocket(editor);
    server.switches.setDroppingEvents(true);
    await editor.createEntry();
    const entry = await editor.createEntry();

    server.switches.emitEntry(entry.id);
    assert.deepEqual(await socket.readMessage(), {
      type: "entry.changed",
      entry,
    });
  });

  it("closes every socket", async () => {
    const socket = await subscribeSocket(fixture.editor);
    fixture.server.switches.closeSockets();
    assert.equal(await socket.waitForClose(), 1013);
  });
});
