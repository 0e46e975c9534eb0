import { screen, waitFor } from "@testing-library/react-native";
import { launchCameraAsync } from "expo-image-picker";
import { Linking } from "react-native";
import {
  enterText,
  killApp,
  launchApp,
  launchIntoThread,
  listPublishedBodies,
  pressButton,
  sendEntry,
  setUpAppTests,
} from "../support/appDriver.jsx";
import { imagePicker } from "../support/doubles/imagePicker.js";
import { importJpegFixtures } from "../support/images.js";

const context = setUpAppTests();

beforeEach(async () => {
  await launchIntoThread(context);
});

async function pickFrom(sourceLabel) {
  await pressButton("More options");
  await pressButton(sourceLabel);
}

test.each([
  ["camera", "Camera", "Scenewire has no access to the camera."],
  ["library", "Library", "Scenewire has no access to your photos."],
])(
  "a denied %s permission shows a notice that opens the settings",
  async (source, label, notice) => {
    imagePicker.permissions[source] = false;

    await pickFrom(label);
    await screen.findByText(notice);
    await pressButton("Open settings");

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(notice)).not.toBeOnTheScreen();
  },
);

test("the composer still sends after a denied permission", async () => {
  imagePicker.permissions.camera = false;
  await pickFrom("Camera");
  await screen.findByText("Open settings");

  await sendEntry("Kick-off");

  await screen.findByLabelText("Published");
  expect(await listPublishedBodies(context)).toEqual(["Kick-off"]);
});

test("no permission is requested before a photo source is chosen", async () => {
  await pressButton("More options");

  expect(imagePicker.requestedPermissions).toEqual([]);
});

test("an unreadable photo shows a notice and keeps the typed text", async () => {
  imagePicker.photo = Uint8Array.of(1, 2, 3);
  await enterText("Body", "Kick-off");

  await pickFrom("Library");

  await screen.findByText("Photo not attached. The picture could not be read.");
  expect(screen.getByLabelText("Body")).toHaveDisplayValue("Kick-off");
});

test("the text and the photo are recovered after the app is killed behind the camera", async () => {
  const { createGpsExifJpeg } = await importJpegFixtures();
  launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await enterText("Body", "Kick-off");
  await pickFrom("Camera");
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());

  await killApp();
  imagePicker.pendingPhoto = await createGpsExifJpeg({
    width: 320,
    height: 240,
  });
  launchApp(context);
  await pressButton("Done");
  await pressButton("Send");

  await screen.findByLabelText("Published");
  expect(await context.editor.listEntries()).toMatchObject([
    { body: "Kick-off", imageWidth: 320 },
  ]);
});
