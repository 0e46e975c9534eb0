import { createServices } from "../../server/src/createServices.js";
import { createDatabase } from "../../server/src/database/createDatabase.js";
import { createStores } from "../../server/src/database/createStores.js";
import { migrateDatabase } from "../../server/src/database/migrateDatabase.js";
import { connectChangeBus } from "../../server/src/live/changeBus.js";
import { createLogger } from "../../server/src/logger.js";
import { openMediaDirectory } from "../../server/src/photos/mediaDirectory.js";
import { createSystemClock, MINUTE_MS } from "../../server/src/time.js";
import { OPERATOR } from "../../server/src/workspaces/access.js";
import {
  SAMPLE_PASSWORD,
  SAMPLE_USERS,
  SAMPLE_WORKSPACES,
} from "./newsroom.js";
import { replayTicker } from "./replayTicker.js";

function createReplayClock(loadTime) {
  let time = loadTime;
  const getTimeAt = (minute) => loadTime + minute * MINUTE_MS;
  return {
    ...createSystemClock(),
    now: () => time,
    setMinute: (minute) => (time = getTimeAt(minute)),
    getTimestampAt: (minute) => new Date(getTimeAt(minute)).toISOString(),
  };
}

async function createNewsroom({ services, clock }) {
  const users = {};
  for (const [key, user] of Object.entries(SAMPLE_USERS)) {
    users[key] = await services.users.createUser({
      ...user,
      password: SAMPLE_PASSWORD,
    });
  }
  for (const { name, roles, tickers } of SAMPLE_WORKSPACES) {
    const { id: workspaceId } = await services.workspaces.createWorkspace({
      name,
    });
    for (const [key, role] of Object.entries(roles)) {
      await services.workspaces.addMember({
        workspaceId,
        userId: users[key].id,
        role,
      });
    }
    for (const ticker of tickers) {
      await replayTicker(ticker, { services, clock, workspaceId, users });
    }
  }
}

async function listAllTickers(services) {
  const workspaces = await services.workspaces.listWorkspaces();
  const tickerLists = await Promise.all(
    workspaces.map(({ id }) =>
      services.tickers.listTickers({ actor: OPERATOR, workspaceId: id }),
    ),
  );
  return tickerLists.flat();
}

/**
 * Migrates the database and, if it has no account yet, replays the sample newsroom through the
 * server's services, ending at `now`. Resolves to the `{ users, tickers }` that it then holds.
 */
export async function loadSampleNewsroom({
  databaseUrl,
  mediaDirectory,
  now = Date.now(),
}) {
  const logger = createLogger({ level: "warn" });
  const clock = createReplayClock(now);
  await migrateDatabase({ databaseUrl, logger });
  const media = await openMediaDirectory({ directory: mediaDirectory });
  const changeBus = await connectChangeBus({ databaseUrl, clock, logger });
  const database = createDatabase({ databaseUrl, poolSize: 2, logger });
  const stores = createStores({ database });
  const services = createServices({ stores, changeBus, media, clock, logger });

  try {
    if ((await services.users.listUsers()).length === 0) {
      await createNewsroom({ services, clock });
    }
    return {
      users: await services.users.listUsers(),
      tickers: await listAllTickers(services),
    };
  } finally {
    await changeBus.close();
    await database.close();
  }
}
