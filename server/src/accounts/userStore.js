export const USER_COLUMNS = `users.id, users.email, users.display_name AS "displayName",
  users.locale, users.mfa_enabled AS "mfaEnabled"`;

export function createUserStore({ database }) {
  return {
    /** Resolves to undefined if the email address is taken. */
    async insertUser({
      id,
      email,
      displayName,
      locale,
      mfaEnabled,
      passwordHash,
    }) {
      const [user] = await database.query(
        `INSERT INTO users (id, email, display_name, locale, mfa_enabled, password_hash)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (email) DO NOTHING
         RETURNING ${USER_COLUMNS}`,
        [id, email, displayName, locale, mfaEnabled, passwordHash],
      );
      return user;
    },

    async findAccount(email) {
      const [row] = await database.query(
        `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash" FROM users WHERE email = $1`,
        [email],
      );
      if (!row) return undefined;
      const { passwordHash, ...user } = row;
      return { user, passwordHash };
    },

    listUsers() {
      return database.query(`SELECT ${USER_COLUMNS} FROM users ORDER BY email`);
    },

    async updateUser(userId, { locale, mfaEnabled }) {
      const [user] = await database.query(
        `UPDATE users SET locale = coalesce($2, locale), mfa_enabled = coalesce($3, mfa_enabled)
         WHERE id = $1
         RETURNING ${USER_COLUMNS}`,
        [userId, locale, mfaEnabled],
      );
      return user;
    },

    /** Also deletes the sessions and the challenge that the previous password opened. */
    async replacePassword(userId, passwordHash) {
      await database.query(
        `WITH ended_sessions AS (DELETE FROM sessions WHERE user_id = $1),
              ended_challenge AS (DELETE FROM mfa_challenges WHERE user_id = $1)
         UPDATE users SET password_hash = $2 WHERE id = $1`,
        [userId, passwordHash],
      );
    },
  };
}
