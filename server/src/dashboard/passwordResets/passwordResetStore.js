import { USER_COLUMNS } from "../../accounts/userStore.js";

export function createPasswordResetStore({ database }) {
  return {
    /** A user has one reset link at a time. */
    async replaceReset({ userId, tokenHash, expiresAt }) {
      await database.query(
        `INSERT INTO password_resets (user_id, token_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (user_id) DO UPDATE SET token_hash = $2, expires_at = $3`,
        [userId, tokenHash, expiresAt],
      );
    },

    async findUser({ tokenHash, now }) {
      const [user] = await database.query(
        `SELECT ${USER_COLUMNS} FROM password_resets JOIN users ON users.id = user_id
         WHERE token_hash = $1 AND expires_at > $2`,
        [tokenHash, now],
      );
      return user;
    },

    /** Resolves to false if a concurrent request used the link first. */
    async deleteReset(tokenHash) {
      const rows = await database.query(
        "DELETE FROM password_resets WHERE token_hash = $1 RETURNING user_id",
        [tokenHash],
      );
      return rows.length > 0;
    },

    deleteExpired: (now) =>
      database.query("DELETE FROM password_resets WHERE expires_at <= $1", [
        now,
      ]),
  };
}
