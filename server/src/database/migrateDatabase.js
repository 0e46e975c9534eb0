import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { getConnectionOptions } from "./connectionOptions.js";

/** Applies pending migrations. Processes that start together wait for one another. */
export async function migrateDatabase({ databaseUrl, logger }) {
  await runner({
    databaseUrl: getConnectionOptions(databaseUrl),
    dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
    migrationsTable: "migrations",
    direction: "up",
    singleTransaction: true,
    advisoryLockMode: "wait",
    log: (message) => logger.info(message),
  }).catch((cause) => {
    throw new Error("Cannot migrate the database at DATABASE_URL", { cause });
  });
}
