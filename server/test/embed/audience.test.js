import assert from "node:assert/strict";
import { describe, it, mock } from "node:test";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import {
  createAudience,
  MAX_BUFFERED_BYTES,
} from "../../src/embed/audience.js";

const FRAME = Buffer.from("{}");

function addSocket(audience, bufferedAmount = 0) {
  const socket = { bufferedAmount, send: mock.fn(), terminate: mock.fn() };
  audience.addReader(socket, "en");
  return socket;
}

describe("an audience", () => {
  it("lets other work run before a broadcast has reached everyone", async () => {
    const audience = createAudience();
    const lastSocket = Array.from({ length: 1000 }, () =>
      addSocket(audience),
    ).at(-1);

    const broadcast = audience.broadcast(() => FRAME);
    await yieldToEventLoop();
    assert.equal(lastSocket.send.mock.callCount(), 0);
    await broadcast;
    assert.equal(lastSocket.send.mock.callCount(), 1);
  });

  it("drops a reader whose unsent data exceeds the limit", async () => {
    const audience = createAudience();
    const socket = addSocket(audience, MAX_BUFFERED_BYTES + 1);

    await audience.broadcast(() => FRAME);
    assert.equal(socket.send.mock.callCount(), 0);
    assert.equal(socket.terminate.mock.callCount(), 1);
  });

  it("drops a reader who is congested at two heartbeats in a row", async () => {
    const audience = createAudience();
    const stalled = addSocket(audience, 1);
    const recovered = addSocket(audience, 1);

    await audience.sendHeartbeat();
    recovered.bufferedAmount = 0;
    await audience.sendHeartbeat();
    assert.equal(stalled.terminate.mock.callCount(), 1);
    assert.equal(recovered.terminate.mock.callCount(), 0);
  });
});
