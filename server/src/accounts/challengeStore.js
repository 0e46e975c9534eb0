export function createChallengeStore({ database }) {
  return {
    /** A user has one challenge at a time. */
    async replaceChallenge({ id, userId, codeHash, expiresAt }) {
      await database.query(
        `INSERT INTO mfa_challenges (id, user_id, code_hash, expires_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id) DO UPDATE
         SET id = $1, code_hash = $3, expires_at = $4, attempt_count = 0`,
        [id, userId, codeHash, expiresAt],
      );
    },

    /** Counts one attempt and resolves to the challenge, with that attempt included. */
    async recordAttempt(id) {
      const [challenge] = await database.query(
        `UPDATE mfa_challenges SET attempt_count = attempt_count + 1 WHERE id = $1
         RETURNING id, user_id AS "userId", code_hash AS "codeHash",
           attempt_count AS "attemptCount", expires_at AS "expiresAt"`,
        [id],
      );
      return challenge;
    },

    /** Resolves to false if a concurrent request deleted the challenge first. */
    async deleteChallenge(id) {
      const rows = await database.query(
        "DELETE FROM mfa_challenges WHERE id = $1 RETURNING id",
        [id],
      );
      return rows.length > 0;
    },
  };
}
