import { fileURLToPath } from "node:url";
import { parentPort, workerData } from "node:worker_threads";
import { runner } from "node-pg-migrate";
import { getConnectionOptions } from "./connectionOptions.js";

await runner({
  databaseUrl: getConnectionOptions(workerData.databaseUrl),
  dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
  migrationsTable: "migrations",
  direction: "up",
  singleTransaction: true,
  advisoryLockMode: "wait",
  log: (message) => parentPort.postMessage(message),
});
