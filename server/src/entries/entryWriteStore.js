import { ENTRY_COLUMNS } from "./entryReadStore.js";

const LOAD_CONTEXT = `
  SELECT ${ENTRY_COLUMNS},
    tickers.workspace_id AS "workspaceId", tickers.lock_reason AS "lockReason",
    tickers.reopened_at AS "reopenedAt",
    EXISTS (SELECT FROM idempotency_keys WHERE entry_id = $1 AND key = $3) AS "isReplay",
    EXISTS (SELECT FROM memberships
            WHERE user_id = entries.author_id AND workspace_id = tickers.workspace_id
    ) AS "isAuthorMember",
    (SELECT coalesce(json_agg(json_build_object(
        'id', id, 'imagePath', image_path, 'authorId', author_id, 'state', state,
        'alt', alt, 'width', width, 'height', height)), '[]')
     FROM photos WHERE entry_id = $1 AND state <> 'removed') AS photos
  FROM (SELECT) AS request
  LEFT JOIN entries ON entries.id = $1
  LEFT JOIN tickers ON tickers.id = coalesce(entries.ticker_id, $2)`;

// Advancing entry_cursor locks the ticker's row until the commit. Timestamps therefore rise
// strictly and in commit order, and the ticker cannot close between the check and the write.
const SAVE_ENTRY = `
  WITH ticker AS (
    UPDATE tickers SET entry_cursor = greatest($1, entry_cursor + interval '1 millisecond')
    WHERE id = $6 AND lock_reason = $2 AND workspace_id = $23
    RETURNING entry_cursor
  ), saved AS (
    INSERT INTO entries (id, ticker_id, author_id, headline, body, image_path, image_alt,
      image_width, image_height, state, missed, scheduled_for, edited_at, pinned_at,
      client_created_at, client_seq, revision, published_at, updated_at)
    SELECT $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21 + 1,
      coalesce($22, CASE WHEN $14 = 'published' THEN entry_cursor END), entry_cursor
    FROM ticker
    WHERE $10::text IS NULL
      OR EXISTS (SELECT FROM photos WHERE image_path = $10 AND state <> 'removed' FOR UPDATE)
    ON CONFLICT (id) DO UPDATE SET headline = $8, body = $9, image_path = $10, image_alt = $11,
      image_width = $12, image_height = $13, state = $14, missed = $15, scheduled_for = $16,
      edited_at = $17, pinned_at = $18, revision = excluded.revision,
      published_at = excluded.published_at, updated_at = excluded.updated_at
    WHERE entries.revision = $21
    RETURNING revision, published_at, updated_at
  ), recorded_key AS (
    INSERT INTO idempotency_keys (entry_id, key)
    SELECT $5, $3 FROM saved WHERE $3::text IS NOT NULL
    ON CONFLICT DO NOTHING
  ), changed_photos AS (
    UPDATE photos
    SET state = CASE WHEN image_path = $10 THEN 'attached' ELSE 'removed' END,
      alt = '', updated_at = $1
    FROM saved
    WHERE entry_id = $5 AND state <> 'removed' AND (image_path = $10 OR id = ANY($4))
  )
  SELECT revision, published_at AS "publishedAt", updated_at AS "updatedAt" FROM saved`;

const INSERT_TOMBSTONE = `
  WITH tombstone AS (
    INSERT INTO entries (id, author_id, headline, body, state, client_created_at, client_seq,
      revision, updated_at)
    VALUES ($1, $2, '', '', 'deleted', $3, 0, 1, $3)
    ON CONFLICT DO NOTHING
    RETURNING id, state
  ), removed_photos AS (
    UPDATE photos SET state = 'removed', alt = '', updated_at = $3
    FROM tombstone WHERE photos.id = ANY($4)
  )
  SELECT id, state FROM tombstone`;

export function createEntryWriteStore({ database }) {
  return {
    /** Loads all that a write's rules need. `tickerId` is used only if the entry has no ticker. */
    async loadContext({ entryId, tickerId, idempotencyKey }) {
      const [row] = await database.query(LOAD_CONTEXT, [
        entryId,
        tickerId,
        idempotencyKey,
      ]);
      const {
        workspaceId,
        lockReason,
        reopenedAt,
        isReplay,
        isAuthorMember,
        photos,
        ...entry
      } = row;
      return {
        entry: entry.id ? entry : undefined,
        ticker: workspaceId
          ? { workspaceId, lockReason, reopenedAt }
          : undefined,
        isReplay,
        isAuthorMember,
        photos,
      };
    },

    /**
     * Atomically stores `entry` as its next revision, with the key and the photos' states.
     * Resolves to undefined if the stored revision is not `entry.revision`, the photo is gone, or
     * the stored ticker's workspace or lock reason differs from that of `ticker`.
     */
    async saveEntry({ entry, ticker, idempotencyKey, removedPhotoIds, now }) {
      const [assignedFields] = await database.query(SAVE_ENTRY, [
        now,
        ticker.lockReason,
        idempotencyKey,
        removedPhotoIds,
        entry.id, // $5
        entry.tickerId,
        entry.authorId,
        entry.headline,
        entry.body,
        entry.imagePath, // $10
        entry.imageAlt,
        entry.imageWidth,
        entry.imageHeight,
        entry.state,
        entry.missed, // $15
        entry.scheduledFor,
        entry.editedAt,
        entry.pinnedAt,
        entry.clientCreatedAt,
        entry.clientSeq, // $20
        entry.revision,
        entry.publishedAt,
        ticker.workspaceId,
      ]);
      return assignedFields && { ...entry, ...assignedFields };
    },

    async recordKey({ entryId, idempotencyKey }) {
      await database.query(
        "INSERT INTO idempotency_keys (entry_id, key) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        [entryId, idempotencyKey],
      );
    },

    /** Resolves to `{ id, state }`, or to undefined if the entry has arrived meanwhile. */
    async insertTombstone({ entryId, authorId, removedPhotoIds, now }) {
      const [tombstone] = await database.query(INSERT_TOMBSTONE, [
        entryId,
        authorId,
        now,
        removedPhotoIds,
      ]);
      return tombstone;
    },
  };
}
