import assert from "node:assert/strict";
import { test } from "node:test";
import { sanitizeJpeg } from "../src/jpeg.js";
import { MARKER } from "../src/jpeg/segments.js";
import {
  createExifJpeg,
  createGpsExifJpeg,
  createGpsPng,
  createGpsXmpJpeg,
  createJpeg,
  createSegment,
  createXmpSegment,
  insertSegments,
} from "./support/jpegFixtures.js";

const HAS_LOCATION = { name: "JpegError", code: "image_has_location" };
const INVALID = { name: "JpegError", code: "image_invalid" };
const EXIF_IFD_TAG = 0x8769;
const GPS_IFD_TAG = 0x8825;
const ORIENTATION_TAG = 0x0112;
const SECOND_IFD_OFFSET = 26;

const jpeg = await createJpeg();

/** Returns a big-endian Exif segment of consecutive IFDs with one entry each. */
function createExifSegment(...ifds) {
  const encodedIfds = ifds.map(({ tag, value = 0, nextOffset = 0 }) => {
    const ifd = Buffer.alloc(18);
    ifd.writeUInt16BE(1, 0);
    ifd.writeUInt16BE(tag, 2);
    ifd.writeUInt32BE(value, 10);
    ifd.writeUInt32BE(nextOffset, 14);
    return ifd;
  });
  return createSegment(
    MARKER.APP1,
    "Exif\0\0MM",
    [0, 42, 0, 0, 0, 8],
    ...encodedIfds,
  );
}

function createExtendedXmpSegment(chunk) {
  return createSegment(
    MARKER.APP1,
    "http://ns.adobe.com/xmp/extension/\0",
    Buffer.alloc(40),
    chunk,
  );
}

function findMarker(marker) {
  return jpeg.indexOf(Buffer.from([0xff, marker]));
}

function overwriteBytes(offset, bytes) {
  const copy = Buffer.from(jpeg);
  copy.set(bytes, offset);
  return copy;
}

const gpsSegment = createExifSegment({ tag: GPS_IFD_TAG });

const filesWithGpsTags = {
  "little-endian Exif": await createGpsExifJpeg(),
  "big-endian Exif": insertSegments(jpeg, [gpsSegment]),
  "a second Exif segment": insertSegments(jpeg, [
    createExifSegment({ tag: ORIENTATION_TAG }),
    gpsSegment,
  ]),
  "the thumbnail's IFD": insertSegments(jpeg, [
    createExifSegment(
      { tag: ORIENTATION_TAG, nextOffset: SECOND_IFD_OFFSET },
      { tag: GPS_IFD_TAG },
    ),
  ]),
  "the Exif IFD": insertSegments(jpeg, [
    createExifSegment(
      { tag: EXIF_IFD_TAG, value: SECOND_IFD_OFFSET },
      { tag: GPS_IFD_TAG },
    ),
  ]),
  "Exif after the scan": Buffer.concat([
    jpeg.subarray(0, -2),
    gpsSegment,
    jpeg.subarray(-2),
  ]),
  "an XMP element": await createGpsXmpJpeg(),
  "a nested XMP attribute": insertSegments(jpeg, [
    createXmpSegment(
      '<rdf:Bag><rdf:li\nexif:GPSLongitude = "13,14E"/></rdf:Bag>',
    ),
  ]),
  "a vendor's XMP namespace": insertSegments(jpeg, [
    createXmpSegment('<rdf:Description drone-dji:GpsLatitude="52.5"/>'),
  ]),
  "extended XMP split across segments": insertSegments(jpeg, [
    createExtendedXmpSegment("<rdf:Description><exif:G"),
    createExtendedXmpSegment("PSLatitude>52,30.87N"),
  ]),
};

for (const [description, file] of Object.entries(filesWithGpsTags)) {
  test(`sanitizeJpeg refuses a GPS tag in ${description}`, () => {
    assert.throws(() => sanitizeJpeg(file), HAS_LOCATION);
  });
}

const frameOffset = findMarker(MARKER.SOF0);
const frameSegment = jpeg.subarray(frameOffset, frameOffset + 19);
const scanDataOffset = findMarker(MARKER.SOS) + 14;

const invalidFiles = {
  "a PNG": await createGpsPng(),
  "a width of 1601 px": await createJpeg({ width: 1601, height: 8 }),
  "a height of 1601 px": await createJpeg({ width: 8, height: 1601 }),
  "a height of 0": overwriteBytes(frameOffset + 5, [0, 0]),
  "12-bit precision": overwriteBytes(frameOffset + 4, [12]),
  "arithmetic coding": overwriteBytes(frameOffset, [0xff, 0xc9]),
  "a file without a frame": Buffer.from([0xff, MARKER.SOI, 0xff, MARKER.EOI]),
  "two frames": insertSegments(jpeg, [frameSegment]),
  "an empty scan": Buffer.concat([
    jpeg.subarray(0, scanDataOffset),
    jpeg.subarray(-2),
  ]),
  "text between segments": insertSegments(jpeg, [Buffer.from("52.51N 13.24E")]),
  "thousands of segments": insertSegments(
    jpeg,
    Array(5000).fill(createSegment(MARKER.COM)),
  ),
  "a truncated file with a complete thumbnail": insertSegments(
    jpeg.subarray(0, -2),
    [createSegment(MARKER.APP0, "JFXX\0", jpeg)],
  ),
};

for (const [description, file] of Object.entries(invalidFiles)) {
  test(`sanitizeJpeg refuses ${description}`, () => {
    assert.throws(() => sanitizeJpeg(file), INVALID);
  });
}

test("sanitizeJpeg refuses a file truncated at any offset", async () => {
  for (const file of [
    await createExifJpeg(),
    await createJpeg({ progressive: true }),
  ]) {
    for (let length = 0; length < file.length; length += 1) {
      assert.throws(() => sanitizeJpeg(file.subarray(0, length)), INVALID);
    }
  }
});
