import { sanitizeJpeg } from "@scenewire/contract/jpeg";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getUploadSize } from "../utils/getUploadSize.js";
import { runWithErrorCode } from "../utils/photoError.js";

const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };

/**
 * Turns the picked image at `uri` into the file that will be published: upright, scaled down,
 * re-encoded, checked for GPS tags, stripped, and stored in `photoFiles`. The file at `uri` is
 * deleted whatever the outcome, because it may hold the location.
 *
 * Resolves to `{ fileName, width, height, byteLength, sha256 }`. Rejects with code "image_invalid",
 * "image_has_location" or "storage_failed".
 */
export async function preparePhoto({ uri, photoFiles, createId }) {
  const temporaryUris = [uri];
  try {
    const encodedUri = await encodeJpeg(uri);
    temporaryUris.push(encodedUri);
    const encodedBytes = await runWithErrorCode("storage_failed", () =>
      photoFiles.readTemporary(encodedUri),
    );

    const { bytes, width, height } = sanitizeJpeg(encodedBytes);
    const sha256 = await computeSha256(bytes);
    const fileName = `${createId()}.jpg`;
    await runWithErrorCode("storage_failed", () =>
      photoFiles.write(fileName, bytes),
    );
    return { fileName, width, height, byteLength: bytes.length, sha256 };
  } finally {
    // A failed cleanup must not discard a prepared photo.
    await Promise.allSettled(
      temporaryUris.map((temporaryUri) =>
        photoFiles.removeTemporary(temporaryUri),
      ),
    );
  }
}

/** Resolves to the URI of a temporary JPEG. */
async function encodeJpeg(uri) {
  const image = await runWithErrorCode("image_invalid", () =>
    renderAtUploadSize(uri),
  );
  try {
    const saved = await runWithErrorCode("storage_failed", () =>
      image.saveAsync(SAVE_OPTIONS),
    );
    return saved.uri;
  } finally {
    image.release();
  }
}

async function renderAtUploadSize(uri) {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Only the decoded image has the upright size on every platform.
    const original = await context.renderAsync();
    const uploadSize = getUploadSize(original);
    original.release();
    return await context.resize(uploadSize).renderAsync();
  } finally {
    // A decoded 48-megapixel photo holds about 190 MB until it is released.
    context.release();
  }
}

async function computeSha256(bytes) {
  const hash = new Uint8Array(
    await digest(CryptoDigestAlgorithm.SHA256, bytes),
  );
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join(
    "",
  );
}
