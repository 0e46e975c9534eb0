import { USER_COLUMNS } from "./userStore.js";

const FIND_SESSION = `
  SELECT ${USER_COLUMNS}, sessions.expires_at AS "expiresAt",
    (SELECT coalesce(json_agg(json_build_object(
        'workspaceId', workspaces.id, 'workspaceName', workspaces.name, 'role', memberships.role
      ) ORDER BY workspaces.name, workspaces.id), '[]')
     FROM memberships JOIN workspaces ON workspaces.id = memberships.workspace_id
     WHERE memberships.user_id = users.id) AS memberships
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE sessions.id = $1`;

export function createSessionStore({ database }) {
  return {
    async insertSession({ id, userId, expiresAt }) {
      await database.query(
        "INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)",
        [id, userId, expiresAt],
      );
    },

    async findSession(id) {
      const [row] = await database.query(FIND_SESSION, [id]);
      if (!row) return undefined;
      const { expiresAt, memberships, ...user } = row;
      return { id, expiresAt, user, memberships };
    },

    async extendSession(id, expiresAt) {
      await database.query(
        "UPDATE sessions SET expires_at = $2 WHERE id = $1",
        [id, expiresAt],
      );
    },

    async deleteSession(id) {
      await database.query("DELETE FROM sessions WHERE id = $1", [id]);
    },

    async deleteUserSessions(userId) {
      await database.query("DELETE FROM sessions WHERE user_id = $1", [userId]);
    },

    async deleteExpired(now) {
      await database.query("DELETE FROM sessions WHERE expires_at <= $1", [
        now,
      ]);
    },
  };
}
