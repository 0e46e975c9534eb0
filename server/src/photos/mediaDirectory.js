import fs from "node:fs/promises";
import path from "node:path";
import { ApiError } from "../errors.js";

const { O_CREAT, O_WRONLY, W_OK } = fs.constants;
const UPLOAD_FILE_NAME = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.part$/;

function throwMediaError(error) {
  throw new ApiError("unavailable", "The media directory is unavailable", {
    cause: error,
  });
}

function ignoreMissingFile(error) {
  if (error.code !== "ENOENT") throwMediaError(error);
}

async function createWritableDirectory(directory) {
  try {
    await fs.mkdir(directory, { recursive: true });
    await fs.access(directory, W_OK);
  } catch (cause) {
    throw new Error("Cannot write to MEDIA_DIR", { cause });
  }
}

async function accessFile(filePath, flags, callback) {
  const file = await fs.open(filePath, flags, 0o640);
  try {
    await callback(file);
  } finally {
    await file.close();
  }
}

/**
 * Stores unfinished uploads and finished photos under `directory`, which processes may share.
 * Writes never truncate, and the bytes at an offset are fixed by the upload's hash, so duplicate
 * requests can write concurrently without a lock.
 */
export async function openMediaDirectory({ directory }) {
  const uploadDirectory = path.join(directory, "uploads");
  const photoDirectory = path.join(directory, "photos");
  const getUploadPath = (id) => path.join(uploadDirectory, `${id}.part`);
  const getPhotoPath = (id) => path.join(photoDirectory, `${id}.jpg`);

  await createWritableDirectory(uploadDirectory);
  await createWritableDirectory(photoDirectory);

  return {
    async getUploadSize(id) {
      const stats = await fs.stat(getUploadPath(id)).catch(ignoreMissingFile);
      return stats?.size ?? 0;
    },

    /** Only offset 0 creates the file, so a write that races with its deletion leaves no hole. */
    writeUpload(id, offset, bytes) {
      const flags = offset === 0 ? O_WRONLY | O_CREAT : O_WRONLY;
      return accessFile(getUploadPath(id), flags, (file) =>
        file.write(bytes, { position: offset }),
      ).catch(offset === 0 ? throwMediaError : ignoreMissingFile);
    },

    readUpload: (id) => fs.readFile(getUploadPath(id)).catch(ignoreMissingFile),

    deleteUpload: (id) => fs.unlink(getUploadPath(id)).catch(ignoreMissingFile),

    async listUploadIds() {
      const fileNames = await fs
        .readdir(uploadDirectory)
        .catch(throwMediaError);
      return fileNames
        .filter((fileName) => UPLOAD_FILE_NAME.test(fileName))
        .map((fileName) => path.parse(fileName).name);
    },

    /** Resolves once the file and its directory entry would survive a power failure. */
    async writePhoto(id, bytes) {
      await accessFile(getPhotoPath(id), O_WRONLY | O_CREAT, async (file) => {
        await file.writeFile(bytes);
        await file.sync();
      }).catch(throwMediaError);
      await accessFile(photoDirectory, "r", (file) => file.sync()).catch(
        throwMediaError,
      );
    },

    readPhoto: (id) => fs.readFile(getPhotoPath(id)).catch(ignoreMissingFile),

    deletePhoto: (id) => fs.unlink(getPhotoPath(id)).catch(ignoreMissingFile),
  };
}
