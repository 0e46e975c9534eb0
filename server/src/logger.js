import pino from "pino";

// An allow-list, because PostgreSQL errors carry row contents in `detail` and `where`.
function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
    cause: error.cause && serializeError(error.cause),
  };
}

// The route pattern stands for the URL, because invitation and reset links hold tokens.
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions?.url };
}

/** Creates a JSON logger that writes to `destination`, or to standard output. */
export function createLogger({ level, destination }) {
  return pino(
    { level, serializers: { err: serializeError, req: serializeRequest } },
    destination,
  );
}
