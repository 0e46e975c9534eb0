import { assertValidJpeg } from "./jpegError.js";

/** Marker codes from ITU-T T.81, table B.1. Each follows a MARKER_PREFIX byte. */
export const MARKER = Object.freeze({
  SOF0: 0xc0,
  SOF1: 0xc1,
  SOF2: 0xc2,
  DHT: 0xc4,
  RST0: 0xd0,
  RST7: 0xd7,
  SOI: 0xd8,
  EOI: 0xd9,
  SOS: 0xda,
  DQT: 0xdb,
  DRI: 0xdd,
  APP0: 0xe0,
  APP1: 0xe1,
  APP2: 0xe2,
  APP14: 0xee,
  APP15: 0xef,
  COM: 0xfe,
});

const MARKER_PREFIX = 0xff;
const STUFFED_ZERO = 0x00;
const MARKER_SIZE = 2;
const LENGTH_FIELD_SIZE = 2;

// Encoders write a few dozen segments. The limit bounds the work that a crafted file can cause.
const MAX_SEGMENT_COUNT = 1024;

/**
 * Returns the segments between SOI and EOI as `{ marker, payload, scanData }`, where the last two
 * are views into `bytes` and `scanData` is empty except for SOS. Bytes after EOI are ignored.
 */
export function parseSegments(bytes) {
  assertValidJpeg(
    bytes[0] === MARKER_PREFIX && bytes[1] === MARKER.SOI,
    "File does not start with a JPEG SOI marker",
  );

  const segments = [];
  let codeOffset = findMarkerCode(bytes, MARKER_SIZE);
  while (bytes[codeOffset] !== MARKER.EOI) {
    assertValidJpeg(
      segments.length < MAX_SEGMENT_COUNT,
      `JPEG has more than ${MAX_SEGMENT_COUNT} segments`,
    );
    const { segment, endOffset } = parseSegment(bytes, codeOffset);
    segments.push(segment);
    codeOffset = findMarkerCode(bytes, endOffset);
  }
  return segments;
}

/** Returns a JPEG file of `segments`, in a new buffer of exactly that size. */
export function serializeSegments(segments) {
  return concatenateBytes([
    [MARKER_PREFIX, MARKER.SOI],
    ...segments.flatMap(({ marker, payload, scanData }) => {
      const length = LENGTH_FIELD_SIZE + payload.length;
      const header = [MARKER_PREFIX, marker, length >> 8, length & 0xff];
      return [header, payload, scanData];
    }),
    [MARKER_PREFIX, MARKER.EOI],
  ]);
}

/** Returns whether `segment` has the given marker and its payload starts with the ASCII `signature`. */
export function matchesSegmentType(segment, { marker, signature }) {
  return (
    segment.marker === marker &&
    String.fromCharCode(...segment.payload.subarray(0, signature.length)) ===
      signature
  );
}

export function concatenateBytes(chunks) {
  const byteLength = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const bytes = new Uint8Array(byteLength);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns the offset of the code of the marker at `offset`, which may be padded with 0xFF bytes. */
function findMarkerCode(bytes, offset) {
  let codeOffset = offset;
  while (bytes[codeOffset] === MARKER_PREFIX) {
    codeOffset += 1;
  }
  assertValidJpeg(codeOffset < bytes.length, "JPEG has no EOI marker");
  assertValidJpeg(codeOffset > offset, `Expected a marker at offset ${offset}`);
  return codeOffset;
}

function parseSegment(bytes, codeOffset) {
  const marker = bytes[codeOffset];
  const lengthOffset = codeOffset + 1;
  const length = (bytes[lengthOffset] << 8) | bytes[lengthOffset + 1];
  const payloadEnd = lengthOffset + length;
  assertValidJpeg(
    length >= LENGTH_FIELD_SIZE && payloadEnd <= bytes.length,
    `Segment length ${length} at offset ${lengthOffset} is out of range`,
  );

  const endOffset =
    marker === MARKER.SOS ? findScanEnd(bytes, payloadEnd) : payloadEnd;
  const payload = bytes.subarray(lengthOffset + LENGTH_FIELD_SIZE, payloadEnd);
  const scanData = bytes.subarray(payloadEnd, endOffset);
  return { segment: { marker, payload, scanData }, endOffset };
}

/** Scan data has no length field. It ends at the first marker that is not a restart marker. */
function findScanEnd(bytes, startOffset) {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1 && continuesScan(bytes[offset + 1])) {
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  assertValidJpeg(offset !== -1, "JPEG is truncated inside its scan data");
  return offset;
}

function continuesScan(byteAfterPrefix) {
  return (
    byteAfterPrefix === STUFFED_ZERO ||
    byteAfterPrefix === MARKER_PREFIX ||
    (byteAfterPrefix >= MARKER.RST0 && byteAfterPrefix <= MARKER.RST7)
  );
}
