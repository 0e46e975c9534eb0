import { createHash } from "node:crypto";
import { createPhotoFiles } from "@app/platform/photoFiles.js";
import { preparePhoto } from "@features/photos/services/preparePhoto.js";
import { createId } from "@shared/libs/createId.js";
import { Paths } from "expo-file-system";
import { imageManipulator } from "../support/doubles/imageManipulator.js";
import { listFileUris, writeCacheFile } from "../support/files.js";
import {
  findRedQuadrant,
  importJpegFixtures,
  readImageMetadata,
} from "../support/images.js";

let fixtures;
let photoFiles;

beforeEach(async () => {
  fixtures = await importJpegFixtures();
  photoFiles = createPhotoFiles();
});

function preparePickedBytes(bytes) {
  return preparePhoto({
    uri: writeCacheFile("ImagePicker", bytes),
    photoFiles,
    createId,
  });
}

function countStartOfImageMarkers(bytes) {
  return bytes.filter(
    (byte, index) => byte === 0xff && bytes[index + 1] === 0xd8,
  ).length;
}

function expectNoTemporaryResources() {
  expect(listFileUris(Paths.cache)).toEqual([]);
  expect(imageManipulator.unreleasedObjects.size).toBe(0);
}

test("a GPS-tagged photo is stored as one image without metadata", async () => {
  const { fileName } = await preparePickedBytes(
    await fixtures.createGpsExifJpeg(),
  );

  const bytes = await photoFiles.read(fileName);
  expect(await readImageMetadata(bytes)).not.toHaveProperty("exif");
  expect(countStartOfImageMarkers(bytes)).toBe(1);
});

test("the result describes the stored file", async () => {
  const photo = await preparePickedBytes(
    await fixtures.createGpsPng({ width: 80, height: 60 }),
  );

  const bytes = await photoFiles.read(photo.fileName);
  expect(photo).toEqual({
    fileName: expect.stringMatching(/^[\da-f-]{36}\.jpg$/),
    width: 80,
    height: 60,
    byteLength: bytes.length,
    sha256: createHash("sha256").update(bytes).digest("hex"),
  });
});

test("a small JPEG is re-encoded too, at quality 0.8", async () => {
  await preparePickedBytes(await fixtures.createJpeg());

  expect(imageManipulator.saveOptions).toEqual({
    format: "jpeg",
    compress: 0.8,
  });
});

test.each([
  [2304, 988, 1600, 686],
  [900, 1800, 800, 1600],
  [1601, 1601, 1600, 1600],
  [640, 480, 640, 480],
  [5000, 1, 1600, 1],
])(
  "%i x %i becomes %i x %i",
  async (width, height, expectedWidth, expectedHeight) => {
    const photo = await preparePickedBytes(
      await fixtures.createJpeg({ width, height }),
    );

    expect(photo).toMatchObject({
      width: expectedWidth,
      height: expectedHeight,
    });
  },
);

test("a photo stored sideways is sized from its upright shape", async () => {
  const original = await fixtures.createExifJpeg({
    width: 1800,
    height: 900,
    orientation: 6,
  });

  const photo = await preparePickedBytes(original);

  expect(photo).toMatchObject({ width: 800, height: 1600 });
  expect(await findRedQuadrant(await photoFiles.read(photo.fileName))).toBe(
    "top right",
  );
});

test("temporary files and native images are released", async () => {
  await preparePickedBytes(await fixtures.createGpsExifJpeg());

  expectNoTemporaryResources();
});

test("a failed cleanup does not discard the photo", async () => {
  photoFiles.removeTemporary = () => Promise.reject(new Error("EBUSY"));

  const { fileName } = await preparePickedBytes(await fixtures.createJpeg());

  expect(await photoFiles.list()).toEqual([fileName]);
});

describe("a failure keeps no file", () => {
  async function expectFailure(pickedBytes, code) {
    await expect(preparePickedBytes(pickedBytes)).rejects.toMatchObject({
      code,
    });
    expect(await photoFiles.list()).toEqual([]);
    expectNoTemporaryResources();
  }

  test("when the picked file is not an image", async () => {
    await expectFailure(Uint8Array.of(1, 2, 3), "image_invalid");
  });

  test("when the encoder stops early without an error", async () => {
    imageManipulator.transformOutput = (bytes) => bytes.slice(0, 200);

    await expectFailure(await fixtures.createGpsExifJpeg(), "image_invalid");
  });

  test("when the encoder keeps the GPS tags", async () => {
    const original = await fixtures.createGpsExifJpeg();
    imageManipulator.transformOutput = () => original;

    await expectFailure(original, "image_has_location");
  });

  test("when the disk is full", async () => {
    photoFiles.write = () => Promise.reject(new Error("ENOSPC"));

    await expectFailure(await fixtures.createJpeg(), "storage_failed");
  });
});
