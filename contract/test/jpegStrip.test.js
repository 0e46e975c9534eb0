import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { sanitizeJpeg } from "../src/jpeg.js";
import { MARKER } from "../src/jpeg/segments.js";
import {
  LOCATION_NAME,
  createExifJpeg,
  createGpsExifJpeg,
  createGpsTrailerJpeg,
  createImage,
  createJpeg,
  createLocationNameJpeg,
  createSegment,
  createXmpSegment,
  insertSegments,
} from "./support/jpegFixtures.js";

const jpeg = await createJpeg();

function getSanitizedFile(file) {
  return Buffer.from(sanitizeJpeg(file).bytes);
}

function addSegment(marker, ...parts) {
  return insertSegments(jpeg, [createSegment(marker, ...parts)]);
}

function decodePixels(file) {
  return sharp(file).raw().toBuffer();
}

test("sanitizeJpeg reads the size from the frame header", async () => {
  const { width, height } = sanitizeJpeg(
    await createJpeg({ width: 1600, height: 1 }),
  );

  assert.deepEqual({ width, height }, { width: 1600, height: 1 });
});

test("sanitizeJpeg returns bytes that fill their own buffer", () => {
  const view = new Uint8Array([0, 0, 0, ...jpeg]).subarray(3);

  const { bytes } = sanitizeJpeg(view);

  assert.deepEqual(Buffer.from(bytes.buffer), jpeg);
});

test("sanitizeJpeg strips Exif that has no GPS tag", async () => {
  const file = await createExifJpeg();
  assert.ok((await sharp(file).metadata()).exif);

  const { exif } = await sharp(getSanitizedFile(file)).metadata();

  assert.equal(exif, undefined);
});

const filesWithMetadata = {
  "IPTC and comments": await createLocationNameJpeg(),
  "bytes after the image": await createGpsTrailerJpeg(),
  "XMP that mentions GPS only in its text": insertSegments(jpeg, [
    createXmpSegment("<dc:title>Note:GPS trackers for all riders</dc:title>"),
  ]),
  "an embedded thumbnail": addSegment(
    MARKER.APP0,
    "JFXX\0",
    await createGpsExifJpeg(),
  ),
  "a multi-picture index": addSegment(MARKER.APP2, "MPF\0"),
  "an unknown application segment": addSegment(MARKER.APP15, LOCATION_NAME),
  "truncated Exif": addSegment(MARKER.APP1, "Exif\0\0II"),
  "Exif whose IFD links to itself": addSegment(
    MARKER.APP1,
    "Exif\0\0MM",
    [0, 42, 0, 0, 0, 8, 0, 0, 0, 0, 0, 8],
  ),
  "fill bytes before a marker": insertSegments(jpeg, [
    Buffer.from([0xff, 0xff]),
  ]),
};

for (const [description, file] of Object.entries(filesWithMetadata)) {
  test(`sanitizeJpeg strips ${description}`, () => {
    assert.deepEqual(getSanitizedFile(file), jpeg);
  });
}

test("sanitizeJpeg strips the thumbnail from the JFIF header", () => {
  const header = [1, 1, 0, 0, 1, 0, 1];
  const file = addSegment(MARKER.APP0, "JFIF\0", header, [1, 1, 200, 100, 50]);

  assert.deepEqual(
    getSanitizedFile(file),
    addSegment(MARKER.APP0, "JFIF\0", header, [0, 0]),
  );
});

test("sanitizeJpeg keeps restart markers in the scan", () => {
  const restartInterval = Buffer.from([0xff, MARKER.RST0, 0x12, 0x34]);
  const file = Buffer.concat([
    jpeg.subarray(0, -2),
    restartInterval,
    jpeg.subarray(-2),
  ]);

  assert.deepEqual(getSanitizedFile(file), file);
});

const pipelinesByEncoding = {
  baseline: createImage({ noise: 0.5 }).jpeg(),
  progressive: createImage({ noise: 0.5 }).jpeg({ progressive: true }),
  greyscale: createImage().toColourspace("b-w").jpeg(),
  CMYK: createImage().toColourspace("cmyk").jpeg(),
  "Display P3": createImage().withIccProfile("p3").jpeg(),
};

for (const [encoding, pipeline] of Object.entries(pipelinesByEncoding)) {
  test(`sanitizeJpeg keeps every pixel of a ${encoding} image`, async () => {
    const file = await pipeline.toBuffer();

    assert.deepEqual(
      await decodePixels(getSanitizedFile(file)),
      await decodePixels(file),
    );
  });
}
