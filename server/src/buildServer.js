import websocket from "@fastify/websocket";
import { JSON_MAX_BYTES, PHOTO_MAX_BYTES } from "@scenewire/contract/limits";
import Fastify, { LogController } from "fastify";
import apiPlugin from "./http/apiPlugin.js";
import { handleError } from "./http/errorHandler.js";
import { createHandshakeThrottle } from "./live/handshakeThrottle.js";
import { MINUTE_MS } from "./time.js";

// Long enough for the app's largest photo chunk on a 50 kbit/s link.
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
const SOCKET_MESSAGE_MAX_BYTES = 1024;
const SOCKET_CLOSE_TIMEOUT_MS = 2000;

// After an early reply Node reads and discards the rest of the body, which may never end.
async function closeAfterUnboundedBody({ headers }, reply) {
  if (
    headers["transfer-encoding"] ||
    Number(headers["content-length"]) > PHOTO_MAX_BYTES
  ) {
    reply.header("connection", "close");
  }
}

/** Builds the Fastify instance that serves the API over `services`. It does not listen yet. */
export function buildServer({ services, clock, logger }) {
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    // A request logs at most one line, so it needs no child logger, which each socket would retain.
    childLoggerFactory: (parentLogger) => parentLogger,
    bodyLimit: JSON_MAX_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.addHook("onRequest", closeAfterUnboundedBody);
  app.addHook("onRequest", createHandshakeThrottle());
  app.register(websocket, {
    options: {
      maxPayload: SOCKET_MESSAGE_MAX_BYTES,
      closeTimeout: SOCKET_CLOSE_TIMEOUT_MS,
    },
  });
  app.register(apiPlugin, { services, clock });
  return app;
}
