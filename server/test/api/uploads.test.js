import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import exifr from "exifr";
import {
  createExifJpeg,
  createGpsExifJpeg,
  createGpsPng,
  createGpsTrailerJpeg,
  createGpsXmpJpeg,
  createJpeg,
  createLocationNameJpeg,
  createTruncatedJpeg,
} from "../../../contract/test/support/jpegFixtures.js";
import { assertError, createEditor, readBody } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

const jpeg = await createJpeg();

const REFUSED_FILES = [
  ["GPS in Exif", await createGpsExifJpeg(), "image_has_location"],
  ["GPS in XMP", await createGpsXmpJpeg(), "image_has_location"],
  ["a truncated JPEG", await createTruncatedJpeg(), "image_invalid"],
  ["a PNG", await createGpsPng(), "image_invalid"],
  [
    "a long edge over 1600 px",
    await createJpeg({ height: 1601 }),
    "image_invalid",
  ],
];

const FILES_WITH_METADATA = {
  "a location name in IPTC": await createLocationNameJpeg(),
  "a GPS-tagged trailer": await createGpsTrailerJpeg(),
};

describeApi("photo uploads", (fixture) => {
  it("assembles chunks and returns imagePath with the last one", async () => {
    const { editor } = fixture;
    const entryId = randomUUID();

    assert.deepEqual(
      await readBody(editor.putChunk(entryId, jpeg, { end: 100 })),
      { entryId, offset: 100 },
    );
    const { offset, imagePath } = await readBody(
      editor.putChunk(entryId, jpeg, { start: 100 }),
    );
    assert.equal(offset, jpeg.length);

    await editor.createEntry({ id: entryId, imagePath });
    assert.deepEqual(
      await readBody(editor.sendRequest("GET", imagePath)),
      jpeg,
    );
  });

  for (const [name, range] of Object.entries({
    "an empty body": { end: 0 },
    "an offset that is too low": { start: 50 },
    "an offset that is too high": { start: 150 },
  })) {
    it(`answers ${name} with the stored offset`, async () => {
      const { editor } = fixture;
      const entryId = randomUUID();
      await editor.putChunk(entryId, jpeg, { end: 100 });
      assert.deepEqual(await readBody(editor.putChunk(entryId, jpeg, range)), {
        entryId,
        offset: 100,
      });
    });
  }

  it("answers an empty body with offset 0 before the first chunk", async () => {
    const entryId = randomUUID();
    assert.deepEqual(
      await readBody(fixture.editor.putChunk(entryId, jpeg, { end: 0 })),
      { entryId, offset: 0 },
    );
  });

  it("returns the same imagePath when a finished upload is repeated", async () => {
    const { editor } = fixture;
    const { id, imagePath } = await editor.createPhotoEntry(jpeg);
    const expected = { entryId: id, offset: jpeg.length, imagePath };

    assert.deepEqual(
      await readBody(editor.putChunk(id, jpeg, { end: 0 })),
      expected,
    );
    assert.deepEqual(await readBody(editor.putChunk(id, jpeg)), expected);
  });

  it("stores one intact photo when duplicates of every chunk arrive concurrently", async () => {
    const { editor } = fixture;
    const id = randomUUID();
    const sendDuplicates = (range) =>
      Promise.all(
        Array.from({ length: 8 }, () =>
          readBody(editor.putChunk(id, jpeg, range)),
        ),
      );
    await sendDuplicates({ end: 100 });
    const replies = await sendDuplicates({ start: 100 });

    const { imagePath } = replies[0];
    assert.deepEqual(
      replies,
      Array(8).fill({ entryId: id, offset: jpeg.length, imagePath }),
    );
    await editor.createEntry({ id, imagePath });
    assert.deepEqual(
      await readBody(editor.sendRequest("GET", imagePath)),
      jpeg,
    );
  });

  it("keeps two authors' uploads of the same file apart", async () => {
    const { server, editor } = fixture;
    const colleague = await createEditor(server, editor);
    const entryId = randomUUID();
    await editor.putChunk(entryId, jpeg);
    assert.deepEqual(
      await readBody(colleague.putChunk(entryId, jpeg, { end: 0 })),
      { entryId, offset: 0 },
    );
  });

  it("accepts an upload for a closed ticker", async () => {
    const { server, editor } = fixture;
    await server.changeTickerState(editor.tickerId, "end");
    assert.equal(
      (await readBody(editor.putChunk(randomUUID(), jpeg))).offset,
      jpeg.length,
    );
  });

  it("refuses an upload for a deleted entry", async () => {
    const { editor } = fixture;
    const entryId = randomUUID();
    await editor.deleteEntry(entryId);
    assertError(await editor.putChunk(entryId, jpeg), "entry_deleted");
  });

  for (const [name, file, expectedCode] of REFUSED_FILES) {
    it(`refuses ${name} and deletes its bytes`, async () => {
      const { server, editor } = fixture;
      const fileCount = await server.countMediaFiles();
      assertError(await editor.putChunk(randomUUID(), file), expectedCode);
      assert.equal(await server.countMediaFiles(), fileCount);
    });
  }

  it("refuses a file that does not match its hash", async () => {
    const sha256 = "0".repeat(64);
    assertError(
      await fixture.editor.putChunk(randomUUID(), jpeg, { sha256 }),
      "image_invalid",
    );
  });

  for (const [name, headers] of Object.entries({
    "a body longer than Upload-Length": { "upload-length": 10 },
    "a missing Upload-Length": { "upload-length": undefined },
    "a negative Upload-Offset": { "upload-offset": -1 },
    "a malformed X-Image-Alt": { "x-image-alt": "100%" },
    "an X-Image-Alt over 250 characters": { "x-image-alt": "x".repeat(251) },
  })) {
    it(`refuses ${name}`, async () => {
      assertError(
        await fixture.editor.putChunk(randomUUID(), jpeg, { headers }),
        "validation_failed",
      );
    });
  }

  it("accepts Exif without GPS and strips it", async () => {
    const { editor } = fixture;
    const { imagePath } = await editor.createPhotoEntry(await createExifJpeg());
    const storedFile = await readBody(editor.sendRequest("GET", imagePath));
    assert.equal(await exifr.parse(storedFile), undefined);
  });

  for (const [name, file] of Object.entries(FILES_WITH_METADATA)) {
    it(`strips ${name} without re-encoding`, async () => {
      const { editor } = fixture;
      const { imagePath } = await editor.createPhotoEntry(file);
      assert.deepEqual(
        await readBody(editor.sendRequest("GET", imagePath)),
        jpeg,
      );
    });
  }
});
