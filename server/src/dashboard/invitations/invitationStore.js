// An invitation counts only while its sender is still an admin.
const SELECT_PENDING = `
  SELECT invitations.id, invitations.workspace_id AS "workspaceId", invitations.email,
    invitations.role, invitations.expires_at AS "expiresAt",
    workspaces.name AS "workspaceName", users.display_name AS "inviterName"
  FROM invitations
  JOIN memberships ON (user_id, memberships.workspace_id) = (inviter_id, invitations.workspace_id)
  JOIN workspaces ON workspaces.id = invitations.workspace_id
  JOIN users ON users.id = inviter_id
  WHERE memberships.role = 'admin' AND expires_at > $1`;

export function createInvitationStore({ database }) {
  return {
    /** An address has one invitation per workspace, so a new one cancels the previous link. */
    async replaceInvitation({
      id,
      tokenHash,
      workspaceId,
      inviterId,
      email,
      role,
      expiresAt,
    }) {
      await database.query(
        `INSERT INTO invitations (id, token_hash, workspace_id, inviter_id, email, role, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (workspace_id, email) DO UPDATE
         SET id = $1, token_hash = $2, inviter_id = $4, role = $6, expires_at = $7`,
        [id, tokenHash, workspaceId, inviterId, email, role, expiresAt],
      );
    },

    async findInvitation({ tokenHash, now }) {
      const [invitation] = await database.query(
        `${SELECT_PENDING} AND token_hash = $2`,
        [now, tokenHash],
      );
      return invitation;
    },

    listInvitations({ workspaceId, now }) {
      return database.query(
        `${SELECT_PENDING} AND invitations.workspace_id = $2 ORDER BY invitations.email`,
        [now, workspaceId],
      );
    },

    /** Turns the invitation into a membership, keeping an existing role. Resolves to false if it is gone. */
    async redeemInvitation({ id, userId }) {
      const rows = await database.query(
        `WITH redeemed AS (DELETE FROM invitations WHERE id = $1 RETURNING workspace_id, role),
              membership AS (INSERT INTO memberships (user_id, workspace_id, role)
                             SELECT $2, workspace_id, role FROM redeemed ON CONFLICT DO NOTHING)
         SELECT workspace_id FROM redeemed`,
        [id, userId],
      );
      return rows.length > 0;
    },

    deleteInvitation: ({ id, workspaceId }) =>
      database.query(
        "DELETE FROM invitations WHERE id = $1 AND workspace_id = $2",
        [id, workspaceId],
      ),

    deleteExpired: (now) =>
      database.query("DELETE FROM invitations WHERE expires_at <= $1", [now]),
  };
}
