import { setTimeout as sleep } from "node:timers/promises";
import { connectReader } from "../../../server/test/embed/support/reader.js";

const RECONNECT_INTERVAL_MS = 100;

/** Opens the embed of `tickerId`, and reconnects from its cursor as the page's script does. */
export async function startEmbedReader({ cluster, tickerId }) {
  const connections = [];
  let isStopped = false;

  async function openConnection() {
    const since = connections.at(-1)?.cursor;
    connections.push(
      await connectReader({ url: cluster.getUrl(), tickerId, since }),
    );
  }

  async function maintainConnection() {
    while (!isStopped) {
      // The next iteration repeats a failed attempt.
      if (connections.at(-1).closeCode) await openConnection().catch(() => {});
      await sleep(RECONNECT_INTERVAL_MS);
    }
    connections.at(-1).close();
  }

  await openConnection();
  const maintenance = maintainConnection();

  return {
    tickerId,

    /** Returns the HTML of each displayed entry by id, from the messages of all connections. */
    getHtmlById() {
      const htmlById = new Map();
      const messages = connections.flatMap((connection) => connection.messages);
      for (const { type, entries = [] } of messages) {
        if (type === "snapshot") htmlById.clear();
        for (const { id, html } of entries) htmlById.set(id, html);
      }
      return new Map([...htmlById].filter(([, html]) => html !== null));
    },

    stop() {
      isStopped = true;
      return maintenance;
    },
  };
}
