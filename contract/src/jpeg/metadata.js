import { MARKER, matchesSegmentType } from "./segments.js";

// Decoders choose the colour space from these three. No other APPn segment affects the pixels.
const JFIF = { marker: MARKER.APP0, signature: "JFIF\0" };
const ICC_PROFILE = { marker: MARKER.APP2, signature: "ICC_PROFILE\0" };
const ADOBE = { marker: MARKER.APP14, signature: "Adobe" };

const ADOBE_PAYLOAD_SIZE = 12;

// "JFIF\0", version 1.01, square pixels, no thumbnail.
const MINIMAL_JFIF_PAYLOAD = new Uint8Array([
  0x4a, 0x46, 0x49, 0x46, 0, 1, 1, 0, 0, 1, 0, 1, 0, 0,
]);

export function isMetadataSegment({ marker }) {
  return (
    marker === MARKER.COM || (marker >= MARKER.APP0 && marker <= MARKER.APP15)
  );
}

/** Returns `segments` with only the metadata that defines colours. Unknown metadata is dropped. */
export function stripMetadata(segments) {
  return segments.flatMap((segment) => {
    if (
      !isMetadataSegment(segment) ||
      matchesSegmentType(segment, ICC_PROFILE)
    ) {
      return [segment];
    }
    if (matchesSegmentType(segment, JFIF)) {
      return [{ ...segment, payload: MINIMAL_JFIF_PAYLOAD }];
    }
    if (matchesSegmentType(segment, ADOBE)) {
      const payload = segment.payload.subarray(0, ADOBE_PAYLOAD_SIZE);
      return [{ ...segment, payload }];
    }
    return [];
  });
}
