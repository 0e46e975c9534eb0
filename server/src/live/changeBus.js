import { EventEmitter } from "node:events";
import pg from "pg";
import { getConnectionOptions } from "../database/connectionOptions.js";
import { startLoop } from "../time.js";

const CHECK_INTERVAL_MS = 500;
const CHECK_TIMEOUT_MS = 5000;

/**
 * Listens for the notifications that the database's triggers send on commit. `events` emits
 * "notification" for each, and "gap" when the connection is lost and some may have been missed.
 */
export async function connectChangeBus({ databaseUrl, clock, logger }) {
  const events = new EventEmitter();
  let activeClient = null;

  function dropClient(client, error) {
    if (client !== activeClient) return;
    activeClient = null;
    logger.warn({ err: error }, "Change bus disconnected");
    events.emit("gap");
    client.end();
  }

  async function connectClient() {
    const client = new pg.Client({
      ...getConnectionOptions(databaseUrl),
      application_name: "scenewire-listener",
      query_timeout: CHECK_TIMEOUT_MS,
    });
    client.on("error", (error) => dropClient(client, error));
    client.on("notification", ({ payload }) =>
      events.emit("notification", JSON.parse(payload)),
    );
    try {
      await client.connect();
      await client.query("LISTEN scenewire_changes");
    } catch (error) {
      await client.end();
      throw error;
    }
    activeClient = client;
  }

  // A connection that only listens would never notice that its peer has gone silent.
  async function checkConnection() {
    const client = activeClient;
    if (!client) return connectClient();
    await client
      .query("LISTEN scenewire_changes")
      .catch((error) => dropClient(client, error));
  }

  await connectClient();
  const stopChecks = startLoop({
    clock,
    intervalMs: CHECK_INTERVAL_MS,
    task: checkConnection,
    onError: (error) =>
      logger.warn({ err: error }, "Change bus reconnection failed"),
  });

  return {
    events,
    isConnected: () => activeClient !== null,
    async close() {
      await stopChecks();
      const client = activeClient;
      activeClient = null;
      await client?.end();
    },
  };
}
