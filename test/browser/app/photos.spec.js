import { existsSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import {
  createGpsExifJpeg,
  createJpeg,
} from "../../../contract/test/support/jpegFixtures.js";
import { expect, test } from "./support/fixtures.js";

const ROTATE_90_CLOCKWISE = 6;

function getStoredPath(server, { imagePath }) {
  return path.join(server.mediaDirectory, "photos", path.basename(imagePath));
}

async function sendPhoto({ phone, editor }, file, alt) {
  await phone.attachPhoto(file, alt);
  await phone.tap("Send");
  await phone.page.getByRole("img", { name: "Published" }).waitFor();
  const [entry] = await editor.listEntries();
  return entry;
}

test("a photo with GPS tags is stored without metadata, at 1600 px, with its alt text", async ({
  server,
  editor,
  phone,
}) => {
  const entry = await sendPhoto(
    { phone, editor },
    await createGpsExifJpeg({ width: 4000, height: 3000 }),
    "Café terrace, 100% full 😀",
  );
  const { width, height, exif, xmp, iptc } = await sharp(
    getStoredPath(server, entry),
  ).metadata();
  expect({ width, height, exif, xmp, iptc }).toEqual({
    width: 1600,
    height: 1200,
  });
  expect(entry.imageAlt).toBe("Café terrace, 100% full 😀");
});

test("a photo taken sideways is stored upright", async ({
  server,
  editor,
  phone,
}) => {
  // The fixture's red quadrant is at the top left before rotation.
  const entry = await sendPhoto(
    { phone, editor },
    await createGpsExifJpeg({
      width: 800,
      height: 600,
      orientation: ROTATE_90_CLOCKWISE,
    }),
  );
  const [red, , blue] = await sharp(getStoredPath(server, entry))
    .extract({ left: 590, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(entry).toMatchObject({ imageWidth: 600, imageHeight: 800 });
  expect(red).toBeGreaterThan(blue);
});

test("a photo from the camera opens the photo sheet", async ({ phone }) => {
  await phone.pickPhoto(
    await createJpeg({ width: 640, height: 480 }),
    "Camera",
  );
  await expect(phone.dialog).toContainText(/No location data.*640 × 480/);
});

test("an unreadable picture attaches nothing and keeps the typed text", async ({
  phone,
}) => {
  await phone.body.fill("Half-time");
  await phone.pickPhoto(Buffer.from("not an image"));
  await expect(phone.getText("Photo not attached")).toBeVisible();
  await expect(phone.getButton("Attached photo")).toHaveCount(0);
  await expect(phone.body).toHaveValue("Half-time");
});

test("Remove in the photo sheet detaches the photo", async ({ phone }) => {
  await phone.attachPhoto(await createJpeg());
  await phone.tap("Attached photo");
  await phone.tap("Remove");
  await expect(phone.getButton("Send")).toBeDisabled();
});

test("Remove photo takes the photo off a colleague's phone and deletes its file", async ({
  server,
  editor,
  colleague,
  openThread,
  phone,
}) => {
  const entry = await editor.createPhotoEntry(await createJpeg(), {
    body: "Kick-off",
    imageAlt: "The pitch",
  });
  const colleaguePhoto = (await openThread(colleague)).getButton("The pitch");
  await expect(colleaguePhoto).toBeVisible();
  expect(existsSync(getStoredPath(server, entry))).toBe(true);

  await phone.longPressEntry("Kick-off");
  await phone.tap("Remove photo");
  await expect(colleaguePhoto).toHaveCount(0, { timeout: 5000 });
  await expect.poll(() => existsSync(getStoredPath(server, entry))).toBe(false);
});

test("Remove photo on an entry without text offers to delete the entry", async ({
  editor,
  phone,
}) => {
  await editor.createPhotoEntry(await createJpeg(), { body: "" });
  await phone.tap("Entry actions");
  await phone.tap("Remove photo");
  await expect(phone.dialog).toContainText("It has no text");
  await phone.tap("Delete");
  await expect.poll(() => editor.listEntries()).toEqual([]);
});

test("an edit can change the alt text and keep the photo", async ({
  editor,
  phone,
}) => {
  const { imagePath } = await editor.createPhotoEntry(await createJpeg(), {
    imageAlt: "The pitch",
  });
  await phone.tap("Entry actions");
  await phone.tap("Edit");
  await phone.tap("Attached photo");
  await phone.getField("Alt text").fill("The pitch at dusk");
  await phone.tap("Done");
  await phone.tap("Save");
  await expect
    .poll(() => editor.listEntries())
    .toMatchObject([{ imagePath, imageAlt: "The pitch at dusk" }]);
});

test("an edit can replace the photo", async ({ editor, phone }) => {
  await editor.createPhotoEntry(await createJpeg({ width: 640, height: 480 }));
  await phone.tap("Entry actions");
  await phone.tap("Edit");
  await phone.attachPhoto(await createJpeg({ width: 300, height: 200 }));
  await phone.tap("Save");
  await expect
    .poll(() => editor.listEntries())
    .toMatchObject([{ imageWidth: 300, imageHeight: 200 }]);
});
