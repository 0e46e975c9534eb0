import pg from "pg";

/** Runs one statement on a connection of its own and resolves to the rows. */
export async function queryDatabase(databaseUrl, text, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}
