import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import path from "node:path";
import pg from "pg";

// Debian and Fedora use the first directory; Homebrew and Postgres.app use the second.
const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"];
const SOCKET_FILE_NAME = ".s.PGSQL.5432";
const MAINTENANCE_DATABASE_NAME = "postgres";
const DEVELOPMENT_DATABASE_NAME = "scenewire_dev";
const SQLSTATE_UNKNOWN_DATABASE = "3D000";

/** Returns DATABASE_URL, or else a URL for the local socket as the current user. */
export function getDevelopmentUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host =
    SOCKET_DIRECTORIES.find((directory) =>
      existsSync(path.join(directory, SOCKET_FILE_NAME)),
    ) ?? SOCKET_DIRECTORIES[0];
  const parameters = new URLSearchParams({ host, user: userInfo().username });
  return `postgresql:///${DEVELOPMENT_DATABASE_NAME}?${parameters}`;
}

/** Returns the URL of the "postgres" database on the server of `databaseUrl`. */
export function getMaintenanceUrl(databaseUrl = getDevelopmentUrl()) {
  return replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
}

/** Creates the database of getDevelopmentUrl() unless it exists, and returns its URL. */
export async function ensureDevelopmentDatabase() {
  const url = getDevelopmentUrl();
  try {
    await runStatement(url, "SELECT 1");
  } catch (error) {
    if (error.code !== SQLSTATE_UNKNOWN_DATABASE) throw error;
    await createDatabase(new pg.Client(url).database);
  }
  return url;
}

/** Creates an empty database with a random name. `drop` also ends its connections. */
export async function createTemporaryDatabase() {
  const name = `scenewire_test_${randomBytes(8).toString("hex")}`;
  await createDatabase(name);
  return {
    url: replaceDatabaseName(getMaintenanceUrl(), name),
    drop: () =>
      runStatement(
        getMaintenanceUrl(),
        `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`,
      ),
  };
}

function createDatabase(name) {
  return runStatement(
    getMaintenanceUrl(),
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

// The URL class rejects "postgresql://user@/name?host=/socket", which PostgreSQL accepts.
function replaceDatabaseName(databaseUrl, name) {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}
