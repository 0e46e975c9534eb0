import { Image } from "expo-image";
import { createStore } from "zustand/vanilla";

/**
 * Copies each sent photo into the image cache before its file is removed, so that the phone
 * does not download what it has just uploaded while the rest of the queue needs the link.
 */
export function createSentPhotoCache({ photoFiles }) {
  // The copy in progress. Until it is complete, the photo is shown from its file.
  const store = createStore(() => ({ imagePath: null, fileName: null }));
  let pendingCopy = Promise.resolve();

  async function copyToImageCache({ imagePath, fileName }) {
    store.setState({ imagePath, fileName });
    // After a failure the photo is downloaded like any other.
    await Promise.allSettled([
      Image.writeToCacheAsync(photoFiles.getUri(fileName), imagePath),
    ]);
    if (store.getState().imagePath === imagePath)
      store.setState({ imagePath: null, fileName: null });
  }

  return {
    store,

    addPhoto(uploadedPhoto) {
      pendingCopy = copyToImageCache(uploadedPhoto);
    },

    async removeFile(fileName) {
      await pendingCopy;
      await photoFiles.remove(fileName);
    },
  };
}
