import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { Image } from "expo-image";
import {
  launchIntoThread,
  pressButton,
  sendEntry,
  setUpAppTests,
} from "../support/appDriver.jsx";
import { imagePicker } from "../support/doubles/imagePicker.js";
import { importJpegFixtures } from "../support/images.js";

const context = setUpAppTests();
let cacheWrite;

// Publishes a photo entry, and leaves the write to the image cache unfinished.
beforeEach(async () => {
  jest.spyOn(Image, "writeToCacheAsync").mockImplementation(
    (uri, cacheKey) =>
      new Promise((resolve, reject) => {
        cacheWrite = { uri, cacheKey, resolve, reject };
      }),
  );
  const { createJpeg } = await importJpegFixtures();
  imagePicker.photo = await createJpeg();
  await launchIntoThread(context);
  await pressButton("More options");
  await pressButton("Library");
  await pressButton("Done");
  await sendEntry("Goal");
  await screen.findByLabelText("Published");
});

function getShownSource() {
  return screen.getByTestId("entry").findByType(Image).props.source;
}

test("a sent photo is shown from its file until the image cache has it", () => {
  expect(getShownSource()).toEqual({ uri: cacheWrite.uri });
  expect(new File(cacheWrite.uri).exists).toBe(true);
});

test("a sent photo is then requested under the key that it was cached with", async () => {
  cacheWrite.resolve();

  await waitFor(() =>
    expect(getShownSource().cacheKey).toBe(cacheWrite.cacheKey),
  );
});

test("a sent photo's file is removed even if caching it fails", async () => {
  cacheWrite.reject(new Error("ENOSPC"));

  await waitFor(() => expect(new File(cacheWrite.uri).exists).toBe(false));
});
