import { ApiError } from "../errors.js";
import { DAY_MS, getTimestamp, HOUR_MS } from "../time.js";
import { getActor } from "../workspaces/access.js";

const UNATTACHED_UPLOAD_LIFETIME_MS = DAY_MS;
// A removed photo's record outlives any request that could still be writing its file.
const REMOVED_RECORD_LIFETIME_MS = HOUR_MS;

function assertPhotoFound(value) {
  if (!value) throw new ApiError("not_found", "The photo does not exist");
}

export function createPhotoService({ stores, sessions, media, clock, logger }) {
  async function deletePhotoFiles(photoId) {
    await media.deletePhoto(photoId);
    await media.deleteUpload(photoId);
  }

  return {
    /** Resolves to `{ bytes, isPublic }`. `token` is needed only while the entry is unpublished. */
    async readPhoto({ photoId, token }) {
      const attachment = await stores.photos.findAttachment(photoId);
      assertPhotoFound(attachment);
      const isPublic = attachment.entryState === "published";
      if (!isPublic) {
        getActor(
          await sessions.authenticateToken(token),
          attachment.workspaceId,
        );
      }
      const bytes = await media.readPhoto(photoId);
      assertPhotoFound(bytes);
      return { bytes, isPublic };
    },

    /** Never rejects: the photos are already unreachable, and the sweep retries the deletion. */
    async deleteFiles(photoIds) {
      for (const photoId of photoIds) {
        await deletePhotoFiles(photoId).catch((error) =>
          logger.warn(
            { err: error, photoId },
            "Photo deletion left to the sweep",
          ),
        );
      }
    },

    /**
     * Deletes only photos that are on record as removed, so a server that is started on the wrong
     * database cannot empty the media directory.
     */
    async sweepPhotos() {
      await stores.photos.expireUploads({
        before: getTimestamp(clock, -UNATTACHED_UPLOAD_LIFETIME_MS),
        now: getTimestamp(clock),
      });

      for (const photoId of await media.listUploadIds()) {
        const photo = await stores.photos.findPhoto(photoId);
        if (photo?.state !== "uploading") await media.deleteUpload(photoId);
      }

      const recordCutoff = getTimestamp(clock, -REMOVED_RECORD_LIFETIME_MS);
      for (const { id, updatedAt } of await stores.photos.listRemovedPhotos()) {
        await media.deletePhoto(id);
        if (updatedAt <= recordCutoff) await stores.photos.deletePhoto(id);
      }
    },
  };
}
