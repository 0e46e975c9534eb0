import { assertValidJpeg } from "./jpegError.js";
import { MARKER, createDataView } from "./segments.js";

// Baseline, extended sequential and progressive Huffman coding: what every browser decodes.
const FRAME_MARKERS = [MARKER.SOF0, MARKER.SOF1, MARKER.SOF2];
const SUPPORTED_MARKERS = [
  ...FRAME_MARKERS,
  MARKER.DQT,
  MARKER.DHT,
  MARKER.DRI,
  MARKER.SOS,
];
const SUPPORTED_PRECISION = 8;
const SUPPORTED_COMPONENT_COUNTS = [1, 3, 4];
const FRAME_HEADER_SIZE = 6;
const FRAME_COMPONENT_SIZE = 3;

/**
 * Checks that `imageSegments` (all but APPn and COM) form one frame with its tables and scans, and
 * returns the frame's `{ width, height }`. The scans are not decoded.
 */
export function parseFrame(imageSegments) {
  const markers = imageSegments.map(({ marker }) => marker);
  for (const marker of markers) {
    assertValidJpeg(
      SUPPORTED_MARKERS.includes(marker),
      `Unsupported JPEG marker 0x${marker.toString(16)}`,
    );
  }

  const frames = imageSegments.filter(({ marker }) =>
    FRAME_MARKERS.includes(marker),
  );
  const scans = imageSegments.filter(({ marker }) => marker === MARKER.SOS);
  assertValidJpeg(
    frames.length === 1,
    `Expected 1 frame header, found ${frames.length}`,
  );
  assertValidJpeg(
    markers.includes(MARKER.DQT),
    "JPEG has no quantization table",
  );
  assertValidJpeg(
    markers.indexOf(MARKER.SOS) > markers.indexOf(frames[0].marker),
    "Expected the first scan after the frame header",
  );
  assertValidJpeg(
    scans.every(({ scanData }) => scanData.length > 0),
    "JPEG has an empty scan",
  );

  return parseFrameHeader(frames[0].payload);
}

function parseFrameHeader(payload) {
  const precision = payload[0];
  const componentCount = payload[5];
  assertValidJpeg(
    precision === SUPPORTED_PRECISION &&
      SUPPORTED_COMPONENT_COUNTS.includes(componentCount),
    `Unsupported frame: precision ${precision}, ${componentCount} components`,
  );
  assertValidJpeg(
    payload.length ===
      FRAME_HEADER_SIZE + componentCount * FRAME_COMPONENT_SIZE,
    `Frame header length ${payload.length} does not match ${componentCount} components`,
  );

  const view = createDataView(payload);
  const height = view.getUint16(1);
  const width = view.getUint16(3);
  assertValidJpeg(
    width > 0 && height > 0,
    `Frame size ${width}x${height} is empty`,
  );
  return { width, height };
}
