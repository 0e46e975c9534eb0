import fastifyPlugin from "fastify-plugin";
import { getActor } from "../workspaces/access.js";

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/**
 * Adds two onRequest hooks, which run before a body is read: `requireSession` sets
 * `request.session`, and `requireActor` sets `request.actor` for the workspace in X-Workspace.
 */
async function authentication(app, { services }) {
  const loadSession = (request) =>
    services.sessions.authenticateToken(getBearerToken(request));

  app.decorateRequest("session", null);
  app.decorateRequest("actor", null);

  app.decorate("requireSession", async (request) => {
    request.session = await loadSession(request);
  });

  app.decorate("requireActor", async (request) => {
    const workspaceId = request.headers["x-workspace"]?.toLowerCase();
    request.actor = getActor(await loadSession(request), workspaceId);
  });
}

export default fastifyPlugin(authentication);
