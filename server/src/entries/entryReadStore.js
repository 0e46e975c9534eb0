import { TICKER_COLUMNS } from "../tickers/tickerStore.js";

export const ENTRY_COLUMNS = `entries.id, entries.ticker_id AS "tickerId",
  entries.author_id AS "authorId",
  (SELECT display_name FROM users WHERE users.id = entries.author_id) AS "authorName",
  entries.headline, entries.body, entries.image_path AS "imagePath",
  entries.image_alt AS "imageAlt", entries.image_width AS "imageWidth",
  entries.image_height AS "imageHeight", entries.state, entries.missed,
  entries.scheduled_for AS "scheduledFor", entries.published_at AS "publishedAt",
  entries.edited_at AS "editedAt", entries.pinned_at AS "pinnedAt",
  entries.client_created_at AS "clientCreatedAt", entries.client_seq AS "clientSeq",
  entries.revision, entries.updated_at AS "updatedAt"`;

export function createEntryReadStore({ database }) {
  return {
    async findTickerWithCursor(tickerId) {
      const [row] = await database.query(
        `SELECT ${TICKER_COLUMNS}, entry_cursor AS cursor FROM tickers WHERE id = $1`,
        [tickerId],
      );
      if (!row) return {};
      const { cursor, ...ticker } = row;
      return { ticker, cursor };
    },

    /**
     * Lists the newest `limit` published entries, oldest first, and then every draft and scheduled
     * entry. One statement reads both, so an entry published meanwhile is listed exactly once.
     */
    listLatest({ tickerId, limit }) {
      return database.query(
        `(SELECT ${ENTRY_COLUMNS} FROM entries WHERE ticker_id = $1 AND state = 'published'
          ORDER BY published_at DESC LIMIT $2)
         UNION ALL
         SELECT ${ENTRY_COLUMNS} FROM entries
         WHERE ticker_id = $1 AND state IN ('draft', 'scheduled')
         ORDER BY "publishedAt", "updatedAt"`,
        [tickerId, limit],
      );
    },

    /** Lists the last `limit` entries published before `before`, oldest first. */
    async listPublishedBefore({ tickerId, before, limit }) {
      const entries = await database.query(
        `SELECT ${ENTRY_COLUMNS} FROM entries
         WHERE ticker_id = $1 AND state = 'published' AND published_at < $2
         ORDER BY published_at DESC LIMIT $3`,
        [tickerId, before, limit],
      );
      return entries.reverse();
    },

    listChangedSince({ tickerId, since, limit }) {
      return database.query(
        `SELECT ${ENTRY_COLUMNS} FROM entries WHERE ticker_id = $1 AND updated_at > $2
         ORDER BY updated_at LIMIT $3`,
        [tickerId, since, limit],
      );
    },

    listByIds(entryIds) {
      return database.query(
        `SELECT ${ENTRY_COLUMNS} FROM entries WHERE id = ANY($1)`,
        [entryIds],
      );
    },

    /** Entries that are due at the same time keep the order in which their phone wrote them. */
    async listDueIds(now) {
      const rows = await database.query(
        `SELECT id FROM entries WHERE state = 'scheduled' AND NOT missed AND scheduled_for <= $1
         ORDER BY scheduled_for, client_seq, updated_at`,
        [now],
      );
      return rows.map(({ id }) => id);
    },
  };
}
