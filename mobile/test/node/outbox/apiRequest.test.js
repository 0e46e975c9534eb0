import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { inspect } from "node:util";
import FakeTimers from "@sinonjs/fake-timers";
import axios from "axios";
import { sendApiRequest } from "../../../src/shared/libs/apiRequest.js";

/** Starts an HTTP server with `handleRequest`, and resolves to a client for it. */
async function startServer(context, handleRequest) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  context.after(() => server.close().closeAllConnections());

  const baseURL = `http://127.0.0.1:${server.address().port}`;
  const http = axios.create({ baseURL, proxy: false });
  const clock = FakeTimers.createClock();
  const sendRequest = (options) =>
    sendApiRequest({ http, clock, url: "/", ...options });
  return { clock, sendRequest };
}

test("the token and the workspace are sent as headers", async (context) => {
  const { sendRequest } = await startServer(context, (request, response) =>
    response.end(JSON.stringify(request.headers)),
  );

  const headers = await sendRequest({ token: "abc", workspaceId: "w1" });

  assert.equal(headers.authorization, "Bearer abc");
  assert.equal(headers["x-workspace"], "w1");
});

test("an API error carries its code and status", async (context) => {
  const { sendRequest } = await startServer(context, (_request, response) =>
    response.writeHead(409).end('{"error":{"code":"ticker_closed"}}'),
  );

  await assert.rejects(sendRequest(), { code: "ticker_closed", status: 409 });
});

test("a redirect to a login page is an unexpected response without a status", async (context) => {
  const { sendRequest } = await startServer(context, (request, response) =>
    request.url === "/"
      ? response.writeHead(302, { location: "/login" }).end()
      : response.writeHead(401).end("<html>Sign in</html>"),
  );

  await assert.rejects(sendRequest(), {
    code: "unexpected_response",
    status: null,
  });
});

test("the timeout covers a response body that never ends", async (context) => {
  const { clock, sendRequest } = await startServer(
    context,
    (_request, response) => response.write('{"entry":'),
  );

  const result = sendRequest({
    timeoutMs: 5_000,
    onDownloadProgress: () => clock.tick(5_000),
  });

  await assert.rejects(result, { code: "timeout" });
});

test("a connection that closes in the middle of the body is a network error", async (context) => {
  const { sendRequest } = await startServer(context, (_request, response) =>
    response.write('{"entry":', () => response.destroy()),
  );

  await assert.rejects(sendRequest(), { code: "network" });
});

test("the caller's signal aborts the request", async (context) => {
  const controller = new AbortController();
  const { sendRequest } = await startServer(context, () => controller.abort());

  await assert.rejects(sendRequest({ signal: controller.signal }), {
    code: "aborted",
  });
});

test("an error holds neither the token nor the request body", async (context) => {
  const { sendRequest } = await startServer(context, (request) =>
    request.destroy(),
  );

  const error = await sendRequest({
    method: "PUT",
    token: "confidential",
    data: { body: "confidential" },
  }).catch((reason) => reason);

  assert.equal(error.code, "network");
  assert.doesNotMatch(inspect(error, { depth: null }), /confidential/);
});

test("a finished request leaves no timer", async (context) => {
  const { clock, sendRequest } = await startServer(
    context,
    (_request, response) => response.end("{}"),
  );

  await sendRequest();

  assert.equal(clock.countTimers(), 0);
});
