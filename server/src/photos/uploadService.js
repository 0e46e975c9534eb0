import { hash, randomUUID } from "node:crypto";
import { JpegError, sanitizeJpeg } from "@scenewire/contract/jpeg";
import { PHOTO_MAX_BYTES } from "@scenewire/contract/limits";
import { assertAuthorAccess } from "../entries/entryAccess.js";
import { assertNotDeleted } from "../entries/entryRules.js";
import { ApiError, createFieldError } from "../errors.js";
import { getTimestamp } from "../time.js";

function sanitizeUpload(bytes, sha256) {
  if (hash("sha256", bytes) !== sha256) {
    throw new ApiError("image_invalid", "The file does not match sha256");
  }
  try {
    return sanitizeJpeg(bytes);
  } catch (error) {
    throw error instanceof JpegError
      ? new ApiError(error.code, error.message)
      : error;
  }
}

function isFinished(photo) {
  return photo.state === "uploaded" || photo.state === "attached";
}

export function createUploadService({ stores, media, clock }) {
  async function openUpload({ actor, entryId, tickerId, sha256, alt }) {
    const context = await stores.entryWrites.loadContext({ entryId, tickerId });
    assertAuthorAccess(actor, context);
    if (context.entry) assertNotDeleted(context.entry);

    const id = randomUUID();
    return stores.photos.openUpload({
      id,
      imagePath: `/media/${id}.jpg`,
      entryId,
      authorId: actor.userId,
      sha256,
      alt,
      now: getTimestamp(clock),
    });
  }

  /** Writes `bytes` if `offset` is the end of the stored bytes. Resolves to their size. */
  async function appendBytes(photoId, { offset, length, bytes }) {
    const size = await media.getUploadSize(photoId);
    if (offset !== size || bytes.length === 0) return size;
    if (offset + bytes.length > length) {
      throw createFieldError("upload-length", "the body runs past it");
    }
    await media.writeUpload(photoId, offset, bytes);
    return media.getUploadSize(photoId);
  }

  async function finishUpload(photoId, { sha256, length }) {
    const uploadedBytes = await media.readUpload(photoId);
    // A duplicate request has finished the upload and deleted its bytes.
    if (!uploadedBytes || uploadedBytes.length < length) return;

    let jpeg;
    try {
      jpeg = sanitizeUpload(uploadedBytes, sha256);
    } catch (error) {
      await media.deleteUpload(photoId);
      throw error;
    }
    await media.writePhoto(photoId, jpeg.bytes);
    await stores.photos.finishUpload({
      id: photoId,
      width: jpeg.width,
      height: jpeg.height,
    });
    await media.deleteUpload(photoId);
  }

  return {
    /** Stores one chunk. Resolves to `{ entryId, offset }`, with `imagePath` once the file is whole. */
    async receiveChunk(request) {
      const { entryId, length } = request;
      if (length > PHOTO_MAX_BYTES) {
        throw new ApiError(
          "too_large",
          `Upload-Length exceeds ${PHOTO_MAX_BYTES} bytes`,
        );
      }

      let photo = await openUpload(request);
      if (!isFinished(photo)) {
        const offset = await appendBytes(photo.id, request);
        if (offset >= length) await finishUpload(photo.id, request);
        else if (offset > 0) return { entryId, offset };
        // No stored bytes: the upload has not begun, or this request or a duplicate finished it.
        photo = await stores.photos.findPhoto(photo.id);
      }
      return isFinished(photo)
        ? { entryId, offset: length, imagePath: photo.imagePath }
        : { entryId, offset: 0 };
    },
  };
}
