import { parseFrame } from "./jpeg/frame.js";
import { hasGpsTags } from "./jpeg/gpsTags.js";
import { JpegError, assertValidJpeg } from "./jpeg/jpegError.js";
import { isMetadataSegment, stripMetadata } from "./jpeg/metadata.js";
import { parseSegments, serializeSegments } from "./jpeg/segments.js";
import { PHOTO_MAX_EDGE_PX } from "./limits.js";

export { JpegError };

/**
 * Checks the Uint8Array `bytes` and returns `{ bytes, width, height }`: a copy without metadata or
 * trailing bytes, and not re-encoded. The app runs it before an upload and the server after one.
 *
 * Throws a JpegError with code "image_has_location" for a GPS tag in Exif or XMP, and with
 * "image_invalid" for anything but a complete JPEG of at most PHOTO_MAX_EDGE_PX a side.
 */
export function sanitizeJpeg(bytes) {
  const segments = parseSegments(bytes);
  if (hasGpsTags(segments)) {
    throw new JpegError(
      "image_has_location",
      "JPEG has a GPS tag in Exif or XMP",
    );
  }

  const { width, height } = parseFrame(
    segments.filter((segment) => !isMetadataSegment(segment)),
  );
  assertValidJpeg(
    Math.max(width, height) <= PHOTO_MAX_EDGE_PX,
    `Frame size ${width}x${height} exceeds ${PHOTO_MAX_EDGE_PX} px`,
  );

  return { bytes: serializeSegments(stripMetadata(segments)), width, height };
}
