export const TICKER_COLUMNS = `id, workspace_id AS "workspaceId", title, status,
  lock_reason = 'none' AS "acceptingEntries", lock_reason AS "lockReason",
  authors_hidden AS "authorsHidden", starts_at AS "startsAt", reopened_at AS "reopenedAt",
  updated_at AS "updatedAt"`;

export function createTickerStore({ database }) {
  return {
    async insertTicker(
      { id, workspaceId, title, status, authorsHidden, startsAt },
      now,
    ) {
      const [ticker] = await database.query(
        `INSERT INTO tickers (id, workspace_id, title, status, lock_reason, authors_hidden,
           starts_at, updated_at, entry_cursor)
         VALUES ($1, $2, $3, $4, 'none', $5, $6, $7, $7)
         RETURNING ${TICKER_COLUMNS}`,
        [id, workspaceId, title, status, authorsHidden, startsAt, now],
      );
      return ticker;
    },

    async findTicker(id) {
      const [ticker] = await database.query(
        `SELECT ${TICKER_COLUMNS} FROM tickers WHERE id = $1`,
        [id],
      );
      return ticker;
    },

    listTickers(workspaceId) {
      return database.query(
        `SELECT ${TICKER_COLUMNS} FROM tickers WHERE workspace_id = $1`,
        [workspaceId],
      );
    },

    listDueTickers(now) {
      return database.query(
        `SELECT ${TICKER_COLUMNS} FROM tickers WHERE status = 'scheduled' AND starts_at <= $1`,
        [now],
      );
    },

    /** Resolves to undefined if the stored ticker has changed since `ticker.updatedAt`. */
    async updateTicker(ticker, now) {
      const [savedTicker] = await database.query(
        `UPDATE tickers SET title = $3, status = $4, lock_reason = $5, authors_hidden = $6,
           starts_at = $7, reopened_at = $8,
           updated_at = greatest($9, updated_at + interval '1 millisecond')
         WHERE id = $1 AND updated_at = $2
         RETURNING ${TICKER_COLUMNS}`,
        [
          ticker.id,
          ticker.updatedAt,
          ticker.title,
          ticker.status,
          ticker.lockReason,
          ticker.authorsHidden,
          ticker.startsAt,
          ticker.reopenedAt,
          now,
        ],
      );
      return savedTicker;
    },
  };
}
