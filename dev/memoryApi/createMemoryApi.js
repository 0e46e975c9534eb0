import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { buildServer } from "../../server/src/buildServer.js";
import { createServices } from "../../server/src/createServices.js";
import { ApiError } from "../../server/src/errors.js";
import { createI18n } from "../../server/src/i18n/createI18n.js";
import { createLogger } from "../../server/src/logger.js";
import { createSystemClock } from "../../server/src/time.js";
import { createMemoryStores, createTables } from "./createMemoryStores.js";
import { createSeeder } from "./createSeeder.js";
import { createMemoryMedia } from "./photoStores.js";

/**
 * The server's real routes and rules over in-memory stores. Call it with `app.inject`, or
 * `app.listen`. No job runs by itself: call `runScheduler` and `runSweep`.
 *
 * `onEntrySaved(entry, idempotencyKey)` sees every revision of every entry as it is stored.
 */
export async function createMemoryApi({
  clock = createSystemClock(),
  logger = createLogger({ level: "silent" }),
  onEntrySaved = () => {},
  onMail = () => {},
} = {}) {
  const tables = createTables();
  const events = new EventEmitter();
  let failure = { count: 0 };
  let isDroppingEvents = false;

  const emitEvent = (notification) => events.emit("notification", notification);
  const stores = createMemoryStores({
    tables,
    onEntrySaved,
    notify(notification) {
      if (!isDroppingEvents) emitEvent(notification);
    },
  });
  const services = createServices({
    stores,
    changeBus: { events, isConnected: () => true },
    media: createMemoryMedia({ tables }),
    mailer: { sendMail: async (message) => onMail(message) },
    i18n: createI18n(),
    clock,
    logger,
  });

  const app = buildServer({ services, clock, logger });
  app.addHook("preValidation", async () => {
    if (failure.count === 0) return;
    failure.count -= 1;
    throw new ApiError(failure.code, "Failure injected by failRequests");
  });
  await app.ready();

  const switches = {
    /** Answers the next `count` requests with the error `code`, such as "unavailable". */
    failRequests({ code, count = Infinity }) {
      failure = { code, count };
    },
    stopFailing() {
      failure = { count: 0 };
    },
    setDroppingEvents(isDropping) {
      isDroppingEvents = isDropping;
    },
    /** Sends the stored entry to its ticker's sockets, even while events are dropped. */
    emitEntry(entryId) {
      const { tickerId, revision } = tables.entries.get(entryId);
      emitEvent({ type: "entry.changed", tickerId, entryId, revision });
    },
    closeSockets: () => events.emit("gap"),
  };

  return {
    ...createSeeder({ services }),
    app,
    services,
    switches,
    tables,

    /** Skips password hashing, which dominates seeding. Sign in with `createSession`. */
    createPasswordlessUser({ displayName = "Editor" } = {}) {
      const id = randomUUID();
      const email = `${id}@example.test`;
      return stores.users.insertUser({
        id,
        email,
        displayName,
        locale: "en",
        mfaEnabled: false,
      });
    },

    async runScheduler() {
      await services.tickers.startDueTickers();
      await services.entries.publishDueEntries();
    },

    runSweep: services.photos.sweepPhotos,

    /** Empties every table and resets the switches, which is far cheaper than building anew. */
    reset() {
      for (const table of Object.values(tables)) table.clear();
      switches.stopFailing();
      switches.setDroppingEvents(false);
    },
  };
}
