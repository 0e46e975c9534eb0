import assert from "node:assert/strict";
import { on, once } from "node:events";
import WebSocket from "ws";

/** Connects to a ticker's socket without authenticating. */
export async function openSocket({ url, tickerId }) {
  const socket = new WebSocket(`${url}/ws?ticker=${tickerId}`);
  const messages = on(socket, "message", { close: ["close"] });
  const closeCode = once(socket, "close").then(([code]) => code);
  await once(socket, "open");

  return {
    sendText: (text) => socket.send(text),
    authenticate: (token) =>
      socket.send(JSON.stringify({ type: "auth", token })),
    /** Resolves to the next message, or to undefined once the socket has closed. */
    async readMessage() {
      const { value } = await messages.next();
      return value && JSON.parse(value[0]);
    },
    waitForClose: () => closeCode,
  };
}

/** Connects as `client` and resolves once the server has sent "ready". */
export async function subscribeSocket(client) {
  const socket = await openSocket(client);
  socket.authenticate(client.token);
  assert.deepEqual(await socket.readMessage(), { type: "ready" });
  return socket;
}
