import { normalizeText } from "@scenewire/contract/text";

/**
 * Returns the payload of a create or update. It has no `photo` key when the
 * photo is kept, and no `state` key for a plain edit.
 */
export function buildContentPayload(content) {
  const { headline, body, imageAlt, photo, state, scheduledFor } = content;
  return {
    headline: normalizeText(headline ?? ""),
    body: normalizeText(body ?? ""),
    ...(imageAlt !== undefined && { imageAlt: normalizeText(imageAlt ?? "") }),
    ...(photo !== undefined && { photo: photo && pickPhotoFields(photo) }),
    ...(state && {
      state,
      scheduledFor:
        state === "scheduled" ? new Date(scheduledFor).toISOString() : null,
    }),
  };
}

/** Returns the payload of a delete, removeImage or publish. Its text is only displayed. */
export function buildActionPayload(entry) {
  return {
    headline: entry.headline,
    body: entry.body,
    snapshot: buildEntrySnapshot(entry),
  };
}

/** Returns the fields needed to display a change after `entry` has left the cache. */
export function buildEntrySnapshot(entry) {
  return {
    revision: entry.revision,
    state: entry.state,
    scheduledFor: entry.scheduledFor,
    publishedAt: entry.publishedAt,
    clientCreatedAt: entry.clientCreatedAt,
    imagePath: entry.imagePath,
    imageAlt: entry.imageAlt,
    imageWidth: entry.imageWidth,
    imageHeight: entry.imageHeight,
  };
}

function pickPhotoFields({ fileName, width, height, byteLength, sha256 }) {
  return { fileName, width, height, byteLength, sha256 };
}
