export function createRateLimitStore({ database }) {
  return {
    async findCounter({ key, now }) {
      const [counter] = await database.query(
        `SELECT count, expires_at AS "expiresAt" FROM rate_limit_counters
         WHERE key = $1 AND expires_at > $2`,
        [key, now],
      );
      return counter;
    },

    /** A missing or expired counter restarts at 1 and lasts until `expiresAt`. */
    async incrementCounter({ key, now, expiresAt }) {
      const [counter] = await database.query(
        `INSERT INTO rate_limit_counters AS counter (key, count, expires_at) VALUES ($1, 1, $3)
         ON CONFLICT (key) DO UPDATE SET
           count = CASE WHEN counter.expires_at > $2 THEN counter.count + 1 ELSE 1 END,
           expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
         RETURNING count, expires_at AS "expiresAt"`,
        [key, now, expiresAt],
      );
      return counter;
    },

    async deleteCounter(key) {
      await database.query("DELETE FROM rate_limit_counters WHERE key = $1", [
        key,
      ]);
    },

    async deleteExpired(now) {
      await database.query(
        "DELETE FROM rate_limit_counters WHERE expires_at <= $1",
        [now],
      );
    },
  };
}
