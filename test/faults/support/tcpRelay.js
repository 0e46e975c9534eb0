import { once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";

const HOST = "127.0.0.1";

/** Relays loopback connections to `targetPort`, and closes them while `isFailing` is set. */
export async function startTcpRelay({ targetPort }) {
  const server = net.createServer((socket) => {
    if (relay.isFailing) socket.destroy();
    // Either side may close abruptly, which ends the pipeline with an error.
    else pipeline(socket, net.connect(targetPort, HOST), socket, () => {});
  });
  await once(server.listen(0, HOST), "listening");

  const relay = {
    port: server.address().port,
    isFailing: false,
    close: () => server.close(),
  };
  return relay;
}
