import { once } from "node:events";
import { Worker } from "node:worker_threads";

/**
 * Applies pending migrations. Processes that start together wait for one another. A worker thread
 * runs them, so that the server does not keep the migration library in memory.
 */
export async function migrateDatabase({ databaseUrl, logger }) {
  const worker = new Worker(new URL("migrationWorker.js", import.meta.url), {
    workerData: { databaseUrl },
    execArgv: [],
  });
  worker.on("message", (message) => logger.info(message));
  await once(worker, "exit").catch((cause) => {
    throw new Error("Cannot migrate the database at DATABASE_URL", { cause });
  });
}
