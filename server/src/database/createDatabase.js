import pg from "pg";
import { ApiError } from "../errors.js";
import { getConnectionOptions } from "./connectionOptions.js";

const STATEMENT_TIMEOUT_MS = 10_000;
// SQLSTATE classes that mean the statement is at fault: data, constraint and syntax errors.
const STATEMENT_ERROR_CODE = /^(22|23|42)/;

function createTypeParsers() {
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseDate = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, (text) => parseDate(text).toISOString());
  types.setTypeParser(INT8, Number);
  return types;
}

function throwDatabaseError(error) {
  if (STATEMENT_ERROR_CODE.test(error.code)) throw error;
  throw new ApiError("unavailable", "The database is unavailable", {
    cause: error,
  });
}

/**
 * Creates the connection pool. `query(text, values)` runs a prepared statement and resolves to its
 * rows, with timestamps as ISO 8601 strings. `text` must be one of a fixed set of statements.
 */
export function createDatabase({ databaseUrl, poolSize, logger }) {
  const statementNames = new Map();
  const pool = new pg.Pool({
    ...getConnectionOptions(databaseUrl),
    max: poolSize,
    types: createTypeParsers(),
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // The client-side timeout covers a connection that has gone silent.
    query_timeout: STATEMENT_TIMEOUT_MS + 1000,
  });
  const logConnectionError = (error) =>
    logger.warn({ err: error }, "Database connection lost");
  pool.on("error", logConnectionError);

  async function runStatement(connection, text, values) {
    if (!statementNames.has(text)) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    const { rows } = await connection
      .query({ name: statementNames.get(text), text, values })
      .catch(throwDatabaseError);
    return rows;
  }

  /** Calls `callback({ query })` inside a transaction, which commits unless it throws. */
  async function runTransaction(callback) {
    const client = await pool.connect().catch(throwDatabaseError);
    const query = (text, values) => runStatement(client, text, values);
    let rollbackError;
    client.on("error", logConnectionError);
    try {
      await query("BEGIN");
      const result = await callback({ query });
      await query("COMMIT");
      return result;
    } catch (error) {
      await query("ROLLBACK").catch((cause) => (rollbackError = cause));
      throw error;
    } finally {
      client.off("error", logConnectionError);
      client.release(rollbackError);
    }
  }

  return {
    query: (text, values) => runStatement(pool, text, values),
    runTransaction,
    close: () => pool.end(),
  };
}
