import { Directory, Paths } from "expo-file-system";

const PICKER_DIRECTORY_NAME = "ImagePicker";

// A newer file may be the photo that recoverPendingPhoto is about to return.
const MIN_AGE_MS = 60 * 60 * 1000;

/** Deletes the originals, with their GPS tags, that a killed app left in the picker's cache. */
export async function removeStalePickerFiles() {
  const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
  if (!directory.exists) {
    return;
  }
  for (const file of directory.list()) {
    if (Date.now() - file.lastModified > MIN_AGE_MS) {
      file.delete();
    }
  }
}
