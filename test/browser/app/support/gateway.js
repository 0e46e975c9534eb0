import { once } from "node:events";
import http from "node:http";
import { createProxyServer } from "http-proxy-3";
import sirv from "sirv";
import { EXPORT_DIRECTORY } from "./webExport.js";

/**
 * One phone's network: serves the exported app, and forwards everything else to `serverUrl`.
 * `gateway.intercept(request, response, forward)`, when set, decides the fate of each API request.
 */
export async function startGateway({ serverUrl }) {
  const serveApp = sirv(EXPORT_DIRECTORY);
  const agent = new http.Agent({ keepAlive: true });
  const proxy = createProxyServer({ target: serverUrl, agent });
  const webSockets = new Set();
  const gateway = {
    requests: [],
    intercept: null,
    isReachable: true,
    acceptsWebSockets: true,
  };

  function handleApiRequest(request, response) {
    if (!gateway.isReachable) return response.destroy();
    gateway.requests.push(request);
    const forward = (options = {}) => proxy.web(request, response, options);
    return gateway.intercept
      ? gateway.intercept(request, response, forward)
      : forward();
  }

  function handleUpgrade(request, socket, head) {
    if (!gateway.isReachable || !gateway.acceptsWebSockets)
      return socket.destroy();
    webSockets.add(socket);
    return proxy.ws(request, socket, head);
  }

  function dropWebSockets() {
    webSockets.forEach((socket) => socket.destroy());
    webSockets.clear();
  }

  proxy.on("error", (_error, _request, client) => client.destroy());
  const server = http.createServer((request, response) =>
    serveApp(request, response, () => handleApiRequest(request, response)),
  );
  server.on("upgrade", handleUpgrade);
  await once(server.listen(0, "127.0.0.1"), "listening");

  return Object.assign(gateway, {
    url: `http://127.0.0.1:${server.address().port}`,
    dropWebSockets,
    listEntryWrites: () =>
      gateway.requests.filter(({ url }) => url.startsWith("/entries/")),
    close() {
      dropWebSockets();
      server.close();
      server.closeAllConnections();
      agent.destroy();
    },
  });
}
