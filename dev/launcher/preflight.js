import { once } from "node:events";
import net from "node:net";
import pg from "pg";
import { migrateDatabase } from "../../server/src/database/migrateDatabase.js";
import { createLogger } from "../../server/src/logger.js";
import { readDatabaseUrl } from "../../server/src/settings.js";
import { ensureDevelopmentDatabase, getDevelopmentUrl } from "../database.js";

const URL_EXAMPLE =
  "DATABASE_URL=postgresql://user:password@localhost:5432/scenewire_dev";
const UNREACHABLE_CODES = [
  "ENOENT",
  "ECONNREFUSED",
  "ENOTFOUND",
  "EAI_AGAIN",
  "EHOSTUNREACH",
  "ETIMEDOUT",
];
const SQLSTATE_INVALID_AUTHORIZATION = "28000";
const SQLSTATE_INVALID_PASSWORD = "28P01";
const SQLSTATE_INSUFFICIENT_PRIVILEGE = "42501";

/** A failure that the developer can fix. It is printed without a stack trace. */
export class SetupError extends Error {
  constructor(problem, solution) {
    super(`${problem}\n${solution}`);
  }
}

function explainDatabaseError(error, { host, port, user, database }) {
  if (UNREACHABLE_CODES.includes(error.code)) {
    return new SetupError(
      `Cannot reach PostgreSQL at ${host}, port ${port}.`,
      `Start PostgreSQL, or name another server: ${URL_EXAMPLE}`,
    );
  }
  // pg reports a missing password from its SASL client, without a SQLSTATE.
  if (error.code === SQLSTATE_INVALID_PASSWORD || /^SASL/.test(error.message)) {
    return new SetupError(
      `The PostgreSQL password for "${user}" is wrong or missing.`,
      `Check the role's name and password in ${URL_EXAMPLE}`,
    );
  }
  if (error.code === SQLSTATE_INVALID_AUTHORIZATION) {
    return new SetupError(
      `PostgreSQL refused the connection: ${error.message}.`,
      `Create the role with "sudo -u postgres createuser --createdb ${user}", or name another: ${URL_EXAMPLE}`,
    );
  }
  if (error.code === SQLSTATE_INSUFFICIENT_PRIVILEGE) {
    return new SetupError(
      `The PostgreSQL role "${user}" may not create or open the database "${database}".`,
      `Allow it with: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`,
    );
  }
  return new SetupError(
    `Cannot use PostgreSQL at ${host}, port ${port}: ${error.message}.`,
    `Check that server, or name another: ${URL_EXAMPLE}`,
  );
}

function parseDatabaseUrl(url) {
  try {
    return new pg.Client(readDatabaseUrl({ DATABASE_URL: url }));
  } catch {
    throw new SetupError(
      "DATABASE_URL is not a PostgreSQL URL.",
      `Write it as ${URL_EXAMPLE}, with special characters percent-encoded.`,
    );
  }
}

/** Creates the development database if it is missing, migrates it, and returns its URL. */
export async function prepareDatabase() {
  const connection = parseDatabaseUrl(getDevelopmentUrl());
  const databaseUrl = await ensureDevelopmentDatabase().catch((error) => {
    throw explainDatabaseError(error, connection);
  });
  await migrateDatabase({
    databaseUrl,
    logger: createLogger({ level: "silent" }),
  }).catch(({ cause }) => {
    throw new SetupError(
      `Cannot migrate the database "${connection.database}": ${cause.message.split("\n")[0]}.`,
      "Set DATABASE_URL to a database that does not exist yet, and it will be created.",
    );
  });
  return databaseUrl;
}

export function parsePort(text) {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(
      `PORT is "${text}".`,
      "Set it to a number from 1 to 65535, or leave it unset.",
    );
  }
  return port;
}

export async function assertPortIsFree({ host, port, solution }) {
  const server = net.createServer().listen(port, host);
  try {
    await once(server, "listening");
  } catch (error) {
    throw new SetupError(
      error.code === "EADDRINUSE"
        ? `Port ${port} is already in use.`
        : `Cannot listen on ${host}, port ${port} (${error.code}).`,
      solution,
    );
  }
  await once(server.close(), "close");
}
