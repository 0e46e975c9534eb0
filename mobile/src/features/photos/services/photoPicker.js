import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { runWithErrorCode } from "../utils/photoError.js";

// At quality 1 the picker copies the file, so preparePhoto's encoding is the only lossy step.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1 };

// Android 9 and older also ask for storage access while launching the camera.
const PERMISSION_REJECTED_CODE = "ERR_USER_REJECTED_PERMISSIONS";

const PICKERS_BY_SOURCE = {
  camera: {
    requestPermission: requestCameraPermissionsAsync,
    launch: launchCameraAsync,
  },
  library: {
    requestPermission: requestMediaLibraryPermissionsAsync,
    launch: launchImageLibraryAsync,
  },
};

/**
 * Asks for permission and opens the system picker for `source` ("camera" or "library"). Resolves to
 * `{ status: "picked", uri }`, `{ status: "cancelled" }` or `{ status: "denied" }`.
 *
 * Rejects with code "image_invalid" if the system delivers no image, as for a cloud photo offline.
 */
export function pickPhoto(source) {
  return runWithErrorCode("image_invalid", () =>
    launchPicker(PICKERS_BY_SOURCE[source]),
  );
}

/** Resolves to the URI of a photo picked while Android had killed the app, or to null. */
export async function recoverPendingPhoto() {
  const result = await runWithErrorCode("image_invalid", getPendingResultAsync);
  return result?.assets?.[0]?.uri ?? null;
}

async function launchPicker({ requestPermission, launch }) {
  const { granted } = await requestPermission();
  if (!granted) {
    return { status: "denied" };
  }

  try {
    const { canceled, assets } = await launch(PICKER_OPTIONS);
    return canceled
      ? { status: "cancelled" }
      : { status: "picked", uri: assets[0].uri };
  } catch (error) {
    if (error.code === PERMISSION_REJECTED_CODE) {
      return { status: "denied" };
    }
    throw error;
  }
}
