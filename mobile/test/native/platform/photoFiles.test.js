import { createPhotoFiles } from "@app/platform/photoFiles.js";
import { removeStalePickerFiles } from "@app/platform/removeStalePickerFiles.js";
import { Directory, File, Paths } from "expo-file-system";
import { listFileUris, writeCacheFile } from "../support/files.js";

const BYTES = Uint8Array.of(1, 2, 3, 4);
const MINUTE_MS = 60_000;

const photoFiles = createPhotoFiles();
let spy;

afterEach(() => spy?.mockRestore());

test("a written photo reads back", async () => {
  await photoFiles.write("a.jpg", BYTES);

  expect(await photoFiles.read("a.jpg")).toEqual(BYTES);
});

test("a photo is stored in the document directory", async () => {
  await photoFiles.write("a.jpg", BYTES);

  expect(listFileUris(Paths.document)).toEqual([photoFiles.getUri("a.jpg")]);
});

test("a photo is found by name after the document directory moves", async () => {
  await photoFiles.write("a.jpg", BYTES);
  const [photoDirectory] = Paths.document.list();
  const movedDirectory = new Directory(Paths.cache, "updatedContainer");
  movedDirectory.create();
  await photoDirectory.move(movedDirectory);
  spy = jest.spyOn(Paths, "document", "get").mockReturnValue(movedDirectory);

  expect(await createPhotoFiles().read("a.jpg")).toEqual(BYTES);
});

test("a missing photo reads as null", async () => {
  expect(await photoFiles.read("a.jpg")).toBeNull();
});

test("a read error is not mistaken for a missing photo", async () => {
  await photoFiles.write("a.jpg", BYTES);
  spy = jest.spyOn(File.prototype, "bytes").mockRejectedValue(new Error("EIO"));

  await expect(photoFiles.read("a.jpg")).rejects.toThrow("EIO");
});

test("a partial write rejects and leaves no file", async () => {
  const { write } = File.prototype;
  spy = jest
    .spyOn(File.prototype, "write")
    .mockImplementation(function (bytes) {
      write.call(this, bytes.slice(0, 2));
    });

  await expect(photoFiles.write("a.jpg", BYTES)).rejects.toThrow(
    "2 of 4 bytes",
  );
  expect(await photoFiles.list()).toEqual([]);
});

test("list is empty on a fresh installation", async () => {
  expect(await photoFiles.list()).toEqual([]);
});

test("remove deletes only the named photo", async () => {
  await photoFiles.write("a.jpg", BYTES);
  await photoFiles.write("b.jpg", BYTES);

  await photoFiles.remove("a.jpg");

  expect(await photoFiles.list()).toEqual(["b.jpg"]);
});

test("remove accepts a missing photo", async () => {
  await expect(photoFiles.remove("a.jpg")).resolves.toBeUndefined();
});

test("removeTemporary leaves an original in the user's library", async () => {
  const original = new File("content://media/external/1");
  original.create({ intermediates: true });

  await photoFiles.removeTemporary(original.uri);

  expect(original.exists).toBe(true);
});

describe("removeStalePickerFiles", () => {
  function createPickerFile({ ageMs }) {
    const file = new File(writeCacheFile("ImagePicker", BYTES));
    spy = jest.spyOn(Date, "now").mockReturnValue(file.lastModified + ageMs);
    return file;
  }

  test("deletes an original that an earlier launch left behind", async () => {
    const file = createPickerFile({ ageMs: 61 * MINUTE_MS });

    await removeStalePickerFiles();

    expect(file.exists).toBe(false);
  });

  test("keeps a recent original, which may still be recovered", async () => {
    const file = createPickerFile({ ageMs: MINUTE_MS });

    await removeStalePickerFiles();

    expect(file.exists).toBe(true);
  });

  test("succeeds before the picker was ever used", async () => {
    await expect(removeStalePickerFiles()).resolves.toBeUndefined();
  });
});
