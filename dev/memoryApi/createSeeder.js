import { randomUUID } from "node:crypto";
import { OPERATOR } from "../../server/src/workspaces/access.js";

/** Creates records through `services` as the operator, with generated credentials. */
export function createSeeder({ services }) {
  const { users, sessions, workspaces, tickers } = services;
  return {
    createWorkspace: ({ name = "Harbour Post" } = {}) =>
      workspaces.createWorkspace({ name }),

    async createUser({ displayName = "Mara Lindqvist", ...profile } = {}) {
      const email = `${randomUUID()}@example.test`;
      const password = randomUUID();
      const user = await users.createUser({
        email,
        displayName,
        ...profile,
        password,
      });
      return { ...user, password };
    },

    addMember: ({ workspaceId, userId, role = "editor" }) =>
      workspaces.addMember({ workspaceId, userId, role }),

    removeMember: ({ workspaceId, userId }) =>
      workspaces.removeMember({ actor: OPERATOR, workspaceId, userId }),

    createTicker: ({ title = "Cup final", ...ticker }) =>
      tickers.createTicker({ actor: OPERATOR, title, ...ticker }),

    changeTickerState: (tickerId, action) =>
      tickers.changeTickerState({ actor: OPERATOR, tickerId, action }),

    createSession: sessions.createSession,

    expireSessions: sessions.endUserSessions,
  };
}
