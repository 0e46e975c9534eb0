const PHOTO_COLUMNS = `id, image_path AS "imagePath", state`;

export function createPhotoStore({ database }) {
  return {
    /** Starts an upload, or finds the one with this author, entry and hash and postpones its expiry. */
    async openUpload({ id, imagePath, entryId, authorId, sha256, alt, now }) {
      const [photo] = await database.query(
        `INSERT INTO photos (id, image_path, entry_id, author_id, sha256, state, alt, updated_at)
         VALUES ($1, $2, $3, $4, $5, 'uploading', coalesce($6, ''), $7)
         ON CONFLICT (entry_id, author_id, sha256) WHERE state <> 'removed'
         DO UPDATE SET alt = coalesce($6, photos.alt), updated_at = $7
         RETURNING ${PHOTO_COLUMNS}`,
        [id, imagePath, entryId, authorId, sha256, alt, now],
      );
      return photo;
    },

    async finishUpload({ id, width, height }) {
      await database.query(
        `UPDATE photos SET state = 'uploaded', width = $2, height = $3
         WHERE id = $1 AND state = 'uploading'`,
        [id, width, height],
      );
    },

    async findPhoto(id) {
      const [photo] = await database.query(
        `SELECT ${PHOTO_COLUMNS} FROM photos WHERE id = $1`,
        [id],
      );
      return photo;
    },

    /** Resolves to `{ entryState, workspaceId }` of the entry that shows the photo, if one does. */
    async findAttachment(id) {
      const [attachment] = await database.query(
        `SELECT entries.state AS "entryState", tickers.workspace_id AS "workspaceId"
         FROM photos
         JOIN entries ON entries.id = photos.entry_id AND entries.image_path = photos.image_path
         JOIN tickers ON tickers.id = entries.ticker_id
         WHERE photos.id = $1`,
        [id],
      );
      return attachment;
    },

    async expireUploads({ before, now }) {
      await database.query(
        `UPDATE photos SET state = 'removed', updated_at = $2
         WHERE state IN ('uploading', 'uploaded') AND updated_at <= $1`,
        [before, now],
      );
    },

    listRemovedPhotos() {
      return database.query(
        `SELECT id, updated_at AS "updatedAt" FROM photos WHERE state = 'removed'`,
      );
    },

    async deletePhoto(id) {
      await database.query("DELETE FROM photos WHERE id = $1", [id]);
    },
  };
}
