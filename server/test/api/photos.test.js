import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, it } from "node:test";
import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import { DAY_MS } from "../../src/time.js";
import {
  assertError,
  createEditor,
  readBody,
  readEntry,
} from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

const jpeg = await createJpeg({ width: 1600, height: 900 });
const otherJpeg = await createJpeg();

const PHOTO_REMOVALS = {
  "the photo is removed": (client, id) => client.removeImage(id),
  "a PUT sets imagePath to null": (client, id) =>
    client.putEntry(id, { imagePath: null }),
  "the entry is deleted": (client, id) => client.deleteEntry(id),
};

describeApi("attached photos", (fixture) => {
  let initialFileCount;

  const countNewFiles = async () =>
    (await fixture.server.countMediaFiles()) - initialFileCount;

  async function runSweepAfter(delayMs) {
    fixture.clock.shiftTime(delayMs);
    await fixture.server.services.photos.sweepPhotos();
  }

  beforeEach(async () => {
    await runSweepAfter(DAY_MS);
    initialFileCount = await fixture.server.countMediaFiles();
  });

  it("reads the dimensions from the file", async () => {
    const entry = await fixture.editor.createPhotoEntry(jpeg);
    assert.deepEqual([entry.imageWidth, entry.imageHeight], [1600, 900]);
  });

  it("uses the upload's alt text if the PUT has none", async () => {
    const { editor } = fixture;
    const id = randomUUID();
    const alt = "Torjubel in der Südkurve ⚽ 100%";
    const { imagePath } = await readBody(editor.putChunk(id, jpeg, { alt }));
    assert.equal((await editor.createEntry({ id, imagePath })).imageAlt, alt);
  });

  it("keeps the photo and its alt text if the PUT has no imagePath", async () => {
    const { editor } = fixture;
    const { id, imagePath } = await editor.createPhotoEntry(jpeg, {
      imageAlt: "The trophy",
    });
    const entry = await readEntry(editor.putEntry(id, { body: "Changed" }));
    assert.deepEqual(
      [entry.imagePath, entry.imageAlt],
      [imagePath, "The trophy"],
    );
  });

  it("refuses another entry's photo", async () => {
    const { editor } = fixture;
    const { imagePath } = await editor.createPhotoEntry(jpeg, {
      state: "draft",
    });
    assertError(await editor.putNewEntry({ imagePath }), "validation_failed");
  });

  it("refuses another author's upload", async () => {
    const { server, editor } = fixture;
    const id = randomUUID();
    const { imagePath } = await readBody(editor.putChunk(id, jpeg));
    const colleague = await createEditor(server, editor);
    assertError(
      await colleague.putNewEntry({ id, imagePath }),
      "validation_failed",
    );
  });

  it("serves a published photo to anyone, on any origin, cacheable for 60 s", async () => {
    const { editor } = fixture;
    const { imagePath } = await editor.createPhotoEntry(jpeg);
    const { headers } = await editor
      .cloneWith({ token: undefined })
      .sendRequest("GET", imagePath);

    assert.equal(headers.get("content-type"), "image/jpeg");
    assert.equal(headers.get("cross-origin-resource-policy"), "cross-origin");
    assert.equal(
      headers.get("cache-control"),
      "public, max-age=60, must-revalidate",
    );
  });

  it("serves a draft's photo uncached to a member who sends only a token", async () => {
    const { server, editor } = fixture;
    const { imagePath } = await editor.createPhotoEntry(jpeg, {
      state: "draft",
    });
    const colleague = (await createEditor(server, editor)).cloneWith({
      workspaceId: undefined,
    });
    const { body, headers } = await colleague.sendRequest("GET", imagePath);

    assert.deepEqual(body, jpeg);
    assert.equal(headers.get("cache-control"), "no-store");
  });

  it("does not serve an upload before it is attached", async () => {
    const { editor } = fixture;
    const { id } = await editor.createEntry();
    const { imagePath } = await readBody(editor.putChunk(id, jpeg));
    assertError(await editor.sendRequest("GET", imagePath), "not_found");
  });

  it("answers not_found for a malformed photo name", async () => {
    assertError(
      await fixture.editor.sendRequest("GET", "/media/..%2Fphoto.jpg"),
      "not_found",
    );
  });

  for (const [name, removePhoto] of Object.entries(PHOTO_REMOVALS)) {
    it(`deletes the file when ${name}`, async () => {
      const { editor } = fixture;
      const { id, imagePath } = await editor.createPhotoEntry(jpeg, {
        imageAlt: "The trophy",
      });
      const entry = await readEntry(removePhoto(editor, id));

      assert.deepEqual(
        [entry.imagePath, entry.imageAlt, entry.imageWidth],
        [null, null, null],
      );
      assertError(await editor.sendRequest("GET", imagePath), "not_found");
      assert.equal(await countNewFiles(), 0);
    });
  }

  it("deletes a replaced photo's file", async () => {
    const { editor } = fixture;
    const { id } = await editor.createPhotoEntry(jpeg);
    const { imagePath } = await readBody(editor.putChunk(id, otherJpeg));
    await editor.putEntry(id, { imagePath });

    assert.deepEqual(
      await readBody(editor.sendRequest("GET", imagePath)),
      otherJpeg,
    );
    assert.equal(await countNewFiles(), 1);
  });

  it("deletes the uploads of an entry that is deleted before it arrives", async () => {
    const { editor } = fixture;
    const id = randomUUID();
    await editor.putChunk(id, jpeg);
    await editor.putChunk(id, otherJpeg, { end: 100 });
    assert.equal(await countNewFiles(), 2);

    await editor.deleteEntry(id);
    assert.equal(await countNewFiles(), 0);
  });

  it("keeps an entry that a photo removal leaves empty", async () => {
    const { editor } = fixture;
    const { id } = await editor.createPhotoEntry(jpeg, { body: "" });
    assert.equal((await readEntry(editor.removeImage(id))).state, "published");
  });

  it("refuses the imagePath of a removed photo", async () => {
    const { editor } = fixture;
    const { id, imagePath } = await editor.createPhotoEntry(jpeg);
    await editor.removeImage(id);
    assertError(await editor.putEntry(id, { imagePath }), "validation_failed");
  });

  it("sweeps finished and unfinished uploads that stay unattached for a day", async () => {
    const { editor } = fixture;
    await editor.putChunk(randomUUID(), jpeg);
    await editor.putChunk(randomUUID(), jpeg, { end: 100 });

    await runSweepAfter(DAY_MS - 1);
    assert.equal(await countNewFiles(), 2);
    await runSweepAfter(1);
    assert.equal(await countNewFiles(), 0);
  });

  it("does not sweep a photo that was removed and attached again", async () => {
    const { editor } = fixture;
    const { id } = await editor.createPhotoEntry(jpeg);
    await editor.removeImage(id);
    const { imagePath } = await readBody(editor.putChunk(id, jpeg));
    await editor.putEntry(id, { imagePath });

    await runSweepAfter(2 * DAY_MS);
    assert.deepEqual(
      await readBody(editor.sendRequest("GET", imagePath)),
      jpeg,
    );
  });
});
