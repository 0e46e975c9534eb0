import { Directory, File, Paths } from "expo-file-system";

/**
 * Keeps prepared photos in the document directory, which the system never purges. Callers store
 * file names and not URIs, because iOS moves that directory when the app is updated.
 */
export function createPhotoFiles() {
  const directory = new Directory(Paths.document, "photos");
  const getFile = (fileName) => new File(directory, fileName);

  return {
    async write(fileName, bytes) {
      directory.create({ idempotent: true });
      const file = getFile(fileName);
      try {
        file.write(bytes);
        // On a full disk, Android's write can stop early without an error.
        if (file.size !== bytes.length) {
          throw new Error(`Wrote ${file.size} of ${bytes.length} bytes`);
        }
      } catch (error) {
        deleteIfExists(file);
        throw error;
      }
    },

    /** Resolves to null only if the file is missing. A read error rejects. */
    async read(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.bytes() : null;
    },

    async remove(fileName) {
      deleteIfExists(getFile(fileName));
    },

    async list() {
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },

    getUri(fileName) {
      return getFile(fileName).uri;
    },

    async readTemporary(uri) {
      return new File(uri).bytes();
    },

    async removeTemporary(uri) {
      // For an unknown media type, Android's picker returns the content URI of the user's original.
      if (uri.startsWith("file:")) {
        deleteIfExists(new File(uri));
      }
    },
  };
}

function deleteIfExists(file) {
  if (file.exists) {
    file.delete();
  }
}
