import { setImmediate as yieldToEventLoop } from "node:timers/promises";

export const MAX_BUFFERED_BYTES = 1024 * 1024;
// A publish takes several event loop turns, and each of them waits for one slice.
const READERS_PER_SLICE = 8;
const TEXT_FRAME = { binary: false };
const HEARTBEAT_FRAME = Buffer.from(JSON.stringify({ type: "heartbeat" }));

/** Sends `frame`, a Buffer shared between readers, or drops a reader who is not keeping up. */
export function sendFrame(socket, frame) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, TEXT_FRAME);
}

/** The connected readers of one ticker. */
export function createAudience() {
  const localesBySocket = new Map();
  let congestedSockets = new Set();

  /** Sends `getFrame(locale)` to everyone who is connected when the call is made. */
  async function broadcast(getFrame) {
    let sentCount = 0;
    for (const socket of [...localesBySocket.keys()]) {
      const locale = localesBySocket.get(socket);
      if (locale) sendFrame(socket, getFrame(locale));
      sentCount += 1;
      if (sentCount % READERS_PER_SLICE === 0) await yieldToEventLoop();
    }
  }

  /** Also drops readers with unsent data at two heartbeats in a row. */
  function sendHeartbeat() {
    const congestedBefore = congestedSockets;
    congestedSockets = new Set(
      [...localesBySocket.keys()].filter((socket) => socket.bufferedAmount > 0),
    );
    for (const socket of congestedSockets) {
      if (congestedBefore.has(socket)) socket.terminate();
    }
    return broadcast(() => HEARTBEAT_FRAME);
  }

  return {
    addReader: (socket, locale) => localesBySocket.set(socket, locale),
    removeReader: (socket) => localesBySocket.delete(socket),
    broadcast,
    sendHeartbeat,
  };
}
