/**
 * An in-memory `photoFiles`. Files are kept by absolute URI, and `moveDirectory`
 * changes every URI, as an iOS app update does.
 */
export function createPhotoFilesDouble() {
  let containerIndex = 1;
  let bytesByUri = new Map();

  const getUri = (fileName) =>
    `file:///containers/${containerIndex}/Documents/photos/${fileName}`;
  const getFileName = (uri) => uri.split("/").at(-1);

  return {
    getUri,
    list: async () => [...bytesByUri.keys()].map(getFileName),
    read: async (fileName) => bytesByUri.get(getUri(fileName))?.slice() ?? null,

    async write(fileName, bytes) {
      bytesByUri.set(getUri(fileName), new Uint8Array(bytes));
    },

    async remove(fileName) {
      bytesByUri.delete(getUri(fileName));
    },

    moveDirectory() {
      containerIndex += 1;
      bytesByUri = new Map(
        [...bytesByUri].map(([uri, bytes]) => [
          getUri(getFileName(uri)),
          bytes,
        ]),
      );
    },
  };
}
