import closeWithGrace from "close-with-grace";
import { describeError } from "./errors.js";
import { createLogger } from "./logger.js";
import { readSettings } from "./settings.js";
import { startServer } from "./startServer.js";

const SHUTDOWN_TIMEOUT_MS = 15_000;

try {
  const settings = readSettings(process.env);
  const logger = createLogger({ level: settings.logLevel });
  const server = await startServer({ settings, logger });

  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger },
    async ({ err, signal }) => {
      if (err) logger.error({ err }, "Stopping after an uncaught error");
      else logger.info({ signal }, "Stopping");
      await server.close();
    },
  );
} catch (error) {
  console.error(`Scenewire cannot start:\n${describeError(error)}`);
  process.exitCode = 1;
}
