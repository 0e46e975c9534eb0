const LIST_MEMBERS = `
  SELECT workspace_id AS "workspaceId", user_id AS "userId", email,
    display_name AS "displayName", role
  FROM memberships JOIN users ON users.id = user_id
  WHERE workspace_id = $1
  ORDER BY display_name, email`;

export function createWorkspaceStore({ database }) {
  return {
    async insertWorkspace({ id, name }) {
      await database.query(
        "INSERT INTO workspaces (id, name) VALUES ($1, $2)",
        [id, name],
      );
    },

    async findWorkspace(id) {
      const [workspace] = await database.query(
        "SELECT id, name FROM workspaces WHERE id = $1",
        [id],
      );
      return workspace;
    },

    listWorkspaces() {
      return database.query("SELECT id, name FROM workspaces ORDER BY name");
    },

    listMembers: (workspaceId) => database.query(LIST_MEMBERS, [workspaceId]),

    /**
     * Sets the user's role, or removes the membership if `role` is null. `validate(members)` runs
     * first, with the workspace locked against other membership changes, and may throw.
     */
    saveMembership({ workspaceId, userId, role, validate }) {
      return database.runTransaction(async ({ query }) => {
        await query("SELECT FROM workspaces WHERE id = $1 FOR NO KEY UPDATE", [
          workspaceId,
        ]);
        validate?.(await query(LIST_MEMBERS, [workspaceId]));
        if (role === null) {
          await query(
            "DELETE FROM memberships WHERE workspace_id = $1 AND user_id = $2",
            [workspaceId, userId],
          );
        } else {
          await query(
            `INSERT INTO memberships (workspace_id, user_id, role) VALUES ($1, $2, $3)
             ON CONFLICT (user_id, workspace_id) DO UPDATE SET role = $3`,
            [workspaceId, userId, role],
          );
        }
      });
    },
  };
}
