import { buildServer } from "./buildServer.js";
import { createServices } from "./createServices.js";
import { createDatabase } from "./database/createDatabase.js";
import { createStores } from "./database/createStores.js";
import { migrateDatabase } from "./database/migrateDatabase.js";
import { createI18n } from "./i18n/createI18n.js";
import { startJobs } from "./jobs.js";
import { connectChangeBus } from "./live/changeBus.js";
import { createLogger } from "./logger.js";
import { createSmtpMailer } from "./mail/smtpMailer.js";
import { openMediaDirectory } from "./photos/mediaDirectory.js";
import { createSystemClock } from "./time.js";
import webPlugin from "./web/webPlugin.js";

// Room for a whole audience that reconnects at once; the kernel caps it at somaxconn.
const LISTEN_BACKLOG = 8192;
// How long requests in flight may take at shutdown. A phone replays one that is cut off.
const DRAIN_TIMEOUT_MS = 3000;

/**
 * Migrates the database, then serves the API, the embed and the dashboard and runs the jobs.
 * Resolves to `{ url, services, close }`.
 */
export async function startServer({
  settings,
  clock = createSystemClock(),
  logger = createLogger({ level: settings.logLevel }),
}) {
  const { databaseUrl, databasePoolSize, host, port } = settings;
  const media = await openMediaDirectory({
    directory: settings.mediaDirectory,
  });
  await migrateDatabase({ databaseUrl, logger });

  const i18n = createI18n();
  const mailer = createSmtpMailer(settings);
  const changeBus = await connectChangeBus({ databaseUrl, clock, logger });
  const database = createDatabase({
    databaseUrl,
    poolSize: databasePoolSize,
    logger,
  });
  const stores = createStores({ database });
  const services = createServices({
    stores,
    changeBus,
    media,
    mailer,
    i18n,
    clock,
    logger,
  });
  const stopJobs = startJobs({ services, clock, logger });

  const app = buildServer({ services, clock, logger });
  app.register(webPlugin, {
    database,
    stores,
    changeBus,
    services,
    mailer,
    i18n,
    clock,
    settings,
  });

  async function close() {
    const drainTimer = setTimeout(
      () => app.server.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    );
    await app.close();
    clearTimeout(drainTimer);
    await stopJobs();
    await changeBus.close();
    await database.close();
  }

  try {
    const url = await app.listen({ host, port, backlog: LISTEN_BACKLOG });
    return { url, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
