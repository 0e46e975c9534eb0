import { Command } from "commander";
import { createAdminServices } from "../createServices.js";
import { createDatabase } from "../database/createDatabase.js";
import { createStores } from "../database/createStores.js";
import { migrateDatabase } from "../database/migrateDatabase.js";
import { createLogger } from "../logger.js";
import { readDatabaseUrl } from "../settings.js";
import { createSystemClock } from "../time.js";
import { addTickerCommands } from "./tickerCommands.js";
import { addUserCommands } from "./userCommands.js";
import {
  addMemberCommands,
  addWorkspaceCommands,
} from "./workspaceCommands.js";

function printResult(result, { json }) {
  if (json) console.log(JSON.stringify(result));
  else console.table([result].flat());
}

export function createProgram({ environment }) {
  const program = new Command("npm run -s admin --")
    .description(
      "Manages the Scenewire database at DATABASE_URL, and migrates it first.",
    )
    .option("--json", "print the result as JSON")
    .configureHelp({ showGlobalOptions: true });

  /** Turns `handler(services, ...commandArguments)` into an action that prints its result. */
  function createAction(handler) {
    return async (...commandArguments) => {
      const databaseUrl = readDatabaseUrl(environment);
      const logger = createLogger({ level: "silent" });
      await migrateDatabase({ databaseUrl, logger });

      const database = createDatabase({ databaseUrl, poolSize: 1, logger });
      const services = createAdminServices({
        stores: createStores({ database }),
        clock: createSystemClock(),
      });
      try {
        printResult(
          await handler(services, ...commandArguments),
          program.opts(),
        );
      } finally {
        await database.close();
      }
    };
  }

  addWorkspaceCommands(program, createAction);
  addUserCommands(program, createAction);
  addMemberCommands(program, createAction);
  addTickerCommands(program, createAction);
  return program;
}
