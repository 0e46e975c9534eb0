// Stands in for expo-image-picker, which copies the original file into the app's cache.
import { writeCacheFile } from "../files.js";

export const imagePicker = {
  reset() {
    this.permissions = { camera: true, library: true };
    this.requestedPermissions = [];
    /** The bytes of the photo that the user picks, or null to cancel. */
    this.photo = null;
    /** The bytes of a photo picked while Android had killed the app. */
    this.pendingPhoto = null;
    this.launchError = null;
  },
};

async function requestPermission(source) {
  imagePicker.requestedPermissions.push(source);
  return { granted: imagePicker.permissions[source] };
}

function createResult(bytes) {
  return {
    canceled: false,
    assets: [{ uri: writeCacheFile("ImagePicker", bytes) }],
  };
}

async function launchPicker() {
  if (imagePicker.launchError) {
    throw imagePicker.launchError;
  }
  return imagePicker.photo
    ? createResult(imagePicker.photo)
    : { canceled: true, assets: null };
}

export const requestCameraPermissionsAsync = () => requestPermission("camera");
export const requestMediaLibraryPermissionsAsync = () =>
  requestPermission("library");
export const launchCameraAsync = jest.fn(launchPicker);
export const launchImageLibraryAsync = jest.fn(launchPicker);

export async function getPendingResultAsync() {
  const { pendingPhoto } = imagePicker;
  imagePicker.pendingPhoto = null;
  return pendingPhoto && createResult(pendingPhoto);
}
