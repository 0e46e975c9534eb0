import {
  MARKER,
  concatenateBytes,
  createDataView,
  matchesSegmentType,
} from "./segments.js";

const EXIF = { marker: MARKER.APP1, signature: "Exif\0", headerSize: 6 };
const XMP = {
  marker: MARKER.APP1,
  signature: "http://ns.adobe.com/xap/1.0/\0",
  headerSize: 29,
};
// The header is the signature, a 32-byte GUID, the total length and this chunk's offset.
const EXTENDED_XMP = {
  marker: MARKER.APP1,
  signature: "http://ns.adobe.com/xmp/extension/\0",
  headerSize: 75,
};

const XMP_GPS_ELEMENT = /<(?:[\w.-]+:)?gps\w/i;
const XMP_GPS_ATTRIBUTE = /\s[\w.-]+:gps\w+\s*=/i;

const TIFF_HEADER_SIZE = 8;
const TIFF_LITTLE_ENDIAN = 0x4949;
const IFD_COUNT_SIZE = 2;
const IFD_ENTRY_SIZE = 12;
const IFD_OFFSET_SIZE = 4;
const EXIF_IFD_TAG = 0x8769;
const GPS_IFD_TAG = 0x8825;

// Exif defines two image IFDs and one Exif IFD. The limit also ends a cycle of offsets.
const MAX_IFD_COUNT = 8;

/**
 * Returns whether any Exif or XMP segment has a GPS tag. Metadata too damaged to parse counts as
 * having none, since it is stripped either way.
 */
export function hasGpsTags(segments) {
  const xmpPackets = [
    ...getSegmentBodies(segments, XMP),
    concatenateBytes(getSegmentBodies(segments, EXTENDED_XMP)),
  ];
  return (
    getSegmentBodies(segments, EXIF).some(hasExifGpsTag) ||
    xmpPackets.some(hasXmpGpsTag)
  );
}

function getSegmentBodies(segments, segmentType) {
  return segments
    .filter((segment) => matchesSegmentType(segment, segmentType))
    .map(({ payload }) => payload.subarray(segmentType.headerSize));
}

function hasXmpGpsTag(packetBytes) {
  const packet = new TextDecoder().decode(packetBytes);
  return XMP_GPS_ELEMENT.test(packet) || XMP_GPS_ATTRIBUTE.test(packet);
}

function hasExifGpsTag(tiffBytes) {
  if (tiffBytes.length < TIFF_HEADER_SIZE) {
    return false;
  }
  const view = createDataView(tiffBytes);
  const isLittleEndian = view.getUint16(0) === TIFF_LITTLE_ENDIAN;
  const pendingOffsets = [view.getUint32(4, isLittleEndian)];

  for (
    let count = 0;
    count < MAX_IFD_COUNT && pendingOffsets.length > 0;
    count += 1
  ) {
    const ifd = parseIfd(view, pendingOffsets.shift(), isLittleEndian);
    if (ifd.tags.includes(GPS_IFD_TAG)) {
      return true;
    }
    pendingOffsets.push(...ifd.linkedOffsets);
  }
  return false;
}

/** Returns the tags of the IFD at `ifdOffset`, and the offsets of its Exif IFD and of the next IFD. */
function parseIfd(view, ifdOffset, isLittleEndian) {
  const ifd = { tags: [], linkedOffsets: [] };
  const isInBounds = (offset, size) => offset + size <= view.byteLength;
  if (ifdOffset < TIFF_HEADER_SIZE || !isInBounds(ifdOffset, IFD_COUNT_SIZE)) {
    return ifd;
  }

  const entryCount = view.getUint16(ifdOffset, isLittleEndian);
  let offset = ifdOffset + IFD_COUNT_SIZE;
  while (ifd.tags.length < entryCount && isInBounds(offset, IFD_ENTRY_SIZE)) {
    const tag = view.getUint16(offset, isLittleEndian);
    ifd.tags.push(tag);
    if (tag === EXIF_IFD_TAG) {
      const valueOffset = offset + IFD_ENTRY_SIZE - IFD_OFFSET_SIZE;
      ifd.linkedOffsets.push(view.getUint32(valueOffset, isLittleEndian));
    }
    offset += IFD_ENTRY_SIZE;
  }
  if (isInBounds(offset, IFD_OFFSET_SIZE)) {
    ifd.linkedOffsets.push(view.getUint32(offset, isLittleEndian));
  }
  return ifd;
}
