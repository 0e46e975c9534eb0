import { randomUUID } from "node:crypto";
import { Directory, File, Paths } from "expo-file-system";

/** Writes `bytes` to a new file in a subdirectory of the cache, and returns its URI. */
export function writeCacheFile(directoryName, bytes) {
  const file = new File(Paths.cache, directoryName, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

export function listFileUris(directory) {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? listFileUris(entry) : entry.uri,
    );
}
