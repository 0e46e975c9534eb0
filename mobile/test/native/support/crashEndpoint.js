import { EventEmitter, on, once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

export const BUGSNAG_API_KEY = "0".repeat(32);

/** Starts a local Bugsnag endpoint. `receiveReport` resolves to the next `{ rawText, event }`. */
export async function startCrashEndpoint() {
  const emitter = new EventEmitter();
  const reports = on(emitter, "report");
  const server = createServer(async (request, response) => {
    const body = await text(request);
    response.end();
    emitter.emit("report", {
      rawText: [request.url, ...request.rawHeaders, body].join("\n"),
      event: JSON.parse(body).events?.[0],
    });
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async receiveReport() {
      const { value } = await reports.next();
      return value[0];
    },
    async close() {
      await once(server.close(), "close");
    },
  };
}
