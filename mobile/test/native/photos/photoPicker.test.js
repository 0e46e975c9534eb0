import {
  pickPhoto,
  recoverPendingPhoto,
} from "@features/photos/services/photoPicker.js";
import { File } from "expo-file-system";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { imagePicker } from "../support/doubles/imagePicker.js";

const BYTES = Uint8Array.of(1, 2, 3);

describe.each([
  ["camera", launchCameraAsync],
  ["library", launchImageLibraryAsync],
])("pickPhoto from the %s", (source, launchPicker) => {
  test("asks only for that permission", async () => {
    await pickPhoto(source);

    expect(imagePicker.requestedPermissions).toEqual([source]);
  });

  test("returns the picked file", async () => {
    imagePicker.photo = BYTES;

    const { status, uri } = await pickPhoto(source);

    expect(status).toBe("picked");
    expect(await new File(uri).bytes()).toEqual(BYTES);
  });

  test("asks for a still image without recompression", async () => {
    await pickPhoto(source);

    expect(launchPicker).toHaveBeenCalledWith({
      mediaTypes: ["images"],
      quality: 1,
    });
  });

  test("reports a cancelled picker", async () => {
    expect(await pickPhoto(source)).toEqual({ status: "cancelled" });
  });

  test("reports a denied permission without opening the picker", async () => {
    imagePicker.permissions[source] = false;

    expect(await pickPhoto(source)).toEqual({ status: "denied" });
    expect(launchPicker).not.toHaveBeenCalled();
  });

  test("rejects with image_invalid when the system delivers no image", async () => {
    imagePicker.launchError = new Error("Failed to read picked image");

    await expect(pickPhoto(source)).rejects.toMatchObject({
      code: "image_invalid",
    });
  });
});

test("pickPhoto reports a storage permission that is denied while the camera launches", async () => {
  imagePicker.launchError = Object.assign(
    new Error("User rejected permissions"),
    {
      code: "ERR_USER_REJECTED_PERMISSIONS",
    },
  );

  expect(await pickPhoto("camera")).toEqual({ status: "denied" });
});

test("recoverPendingPhoto returns the photo picked while the app was killed", async () => {
  imagePicker.pendingPhoto = BYTES;

  expect(await new File(await recoverPendingPhoto()).bytes()).toEqual(BYTES);
});

test("recoverPendingPhoto returns null after an ordinary launch", async () => {
  expect(await recoverPendingPhoto()).toBeNull();
});
