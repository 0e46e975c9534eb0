const CONNECTION_TIMEOUT_MS = 5000;

export function getConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    application_name: "scenewire",
    keepAlive: true,
  };
}
