import { ENTRY_COLUMNS } from "../entries/entryReadStore.js";

const IS_VISIBLE = `state = 'published' AND (headline <> '' OR body <> '' OR image_path IS NOT NULL)`;
const SELECT_VISIBLE = `SELECT ${ENTRY_COLUMNS} FROM entries WHERE ticker_id = $1 AND ${IS_VISIBLE}`;
// A deleted entry keeps its published_at, so a draft is excluded even after its deletion.
const SELECT_CHANGES = `SELECT ${ENTRY_COLUMNS}, ${IS_VISIBLE} AS "isVisible"
  FROM entries WHERE ticker_id = $1 AND published_at IS NOT NULL`;

/** The embed's only access to entries. No query returns one that was never published. */
export function createPublicEntryStore({ database }) {
  return {
    async findEntry({ tickerId, entryId }) {
      const [entry] = await database.query(`${SELECT_VISIBLE} AND id = $2`, [
        tickerId,
        entryId,
      ]);
      return entry;
    },

    listPinned(tickerId) {
      return database.query(
        `${SELECT_VISIBLE} AND pinned_at IS NOT NULL ORDER BY pinned_at DESC`,
        [tickerId],
      );
    },

    listPublishedBefore({ tickerId, before = "infinity", limit }) {
      return database.query(
        `${SELECT_VISIBLE} AND published_at < $2 ORDER BY published_at DESC LIMIT $3`,
        [tickerId, before, limit],
      );
    },

    listChangesSince({ tickerId, since, limit }) {
      return database.query(
        `${SELECT_CHANGES} AND updated_at > $2 ORDER BY updated_at LIMIT $3`,
        [tickerId, since, limit],
      );
    },

    /** Lists the last `limit` changes, oldest first. */
    async listLatestChanges({ tickerId, limit }) {
      const entries = await database.query(
        `${SELECT_CHANGES} ORDER BY updated_at DESC LIMIT $2`,
        [tickerId, limit],
      );
      return entries.reverse();
    },
  };
}
