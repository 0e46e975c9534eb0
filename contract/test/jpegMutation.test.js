import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import sharp from "sharp";
import { JpegError, sanitizeJpeg } from "../src/jpeg.js";
import { MARKER } from "../src/jpeg/segments.js";
import {
  createExifJpeg,
  createGpsExifJpeg,
  createGpsTrailerJpeg,
  createGpsXmpJpeg,
  createJpeg,
  createLocationNameJpeg,
} from "./support/jpegFixtures.js";

const SEED = 20270108;
const MUTANT_COUNT = 5000;

const originals = await Promise.all([
  createJpeg({ noise: 0.3 }),
  createJpeg({ progressive: true }),
  createExifJpeg(),
  createGpsExifJpeg(),
  createGpsXmpJpeg(),
  createLocationNameJpeg(),
  createGpsTrailerJpeg(),
]);

const mutationArbitrary = fc.record({
  offset: fc.noBias(fc.nat()),
  // null overwrites in place, which keeps the segment lengths valid.
  deleteCount: fc.option(fc.nat(40), { freq: 2 }),
  insertedBytes: fc.oneof(
    fc.array(fc.nat(255), { maxLength: 6 }),
    fc.constantFrom(...Object.values(MARKER)).map((code) => [0xff, code]),
  ),
});

const mutantArbitrary = fc
  .tuple(
    fc.constantFrom(...originals),
    fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }),
  )
  .map(([original, mutations]) => mutations.reduce(applyMutation, original));

function applyMutation(file, { offset, deleteCount, insertedBytes }) {
  const start = offset % file.length;
  return Buffer.concat([
    file.subarray(0, start),
    Buffer.from(insertedBytes),
    file.subarray(start + (deleteCount ?? insertedBytes.length)),
  ]);
}

function getOutcome(file) {
  try {
    return { photo: sanitizeJpeg(file) };
  } catch (error) {
    return { error };
  }
}

const outcomes = fc
  .sample(mutantArbitrary, { seed: SEED, numRuns: MUTANT_COUNT })
  .map(getOutcome);
const errors = outcomes.flatMap(({ error }) => error ?? []);
const photos = outcomes.flatMap(({ photo }) => photo ?? []);

test("a mutated JPEG is refused only with one of the two API error codes", () => {
  assert.deepEqual(
    errors.filter((error) => !(error instanceof JpegError)),
    [],
  );
  assert.deepEqual(
    new Set(errors.map(({ code }) => code)),
    new Set(["image_invalid", "image_has_location"]),
  );
});

test("a mutated JPEG that is accepted passes a second check unchanged", () => {
  assert.ok(
    photos.length > MUTANT_COUNT / 10,
    `Only ${photos.length} were accepted`,
  );
  for (const photo of photos) {
    assert.deepEqual(sanitizeJpeg(photo.bytes), photo);
  }
});

test("libjpeg finds no metadata in a mutated JPEG that is accepted", async () => {
  // A file with a damaged Huffman or quantization table has no header that libjpeg can read.
  const results = await Promise.allSettled(
    photos.map(({ bytes }) => sharp(bytes).metadata()),
  );
  const headers = results.flatMap(({ value }) => value ?? []);

  assert.ok(
    headers.length > photos.length / 2,
    `Only ${headers.length} were readable`,
  );
  assert.deepEqual(
    headers.filter(({ exif, xmp, iptc }) => exif || xmp || iptc),
    [],
  );
});
