import { screen, waitFor } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { AppRegistry } from "react-native";
import {
  enterText,
  mountApp,
  openThread,
  pressButton,
  sendEntry,
  setUpAppTests,
  signIn,
} from "../support/appDriver.jsx";
import {
  BUGSNAG_API_KEY,
  startCrashEndpoint,
} from "../support/crashEndpoint.js";
import { imagePicker } from "../support/doubles/imagePicker.js";
import { network } from "../support/doubles/network.js";
import { listFileUris } from "../support/files.js";
import { importJpegFixtures, readImageMetadata } from "../support/images.js";

const context = setUpAppTests();
let crashEndpoint;
let App;

beforeAll(async () => {
  crashEndpoint = await startCrashEndpoint();
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: context.server.url,
    EXPO_PUBLIC_BUGSNAG_API_KEY: BUGSNAG_API_KEY,
    EXPO_PUBLIC_BUGSNAG_NOTIFY_URL: crashEndpoint.url,
  });
  ErrorUtils.setGlobalHandler(() => {});
  jest
    .spyOn(AppRegistry, "registerComponent")
    .mockImplementation((_name, getComponent) => {
      App = getComponent();
    });
  require("../../../index.js");
});

afterAll(() => crashEndpoint.close());

test("entries written offline are published in order, the photo without its metadata", async () => {
  const { createGpsExifJpeg } = await importJpegFixtures();
  imagePicker.photo = await createGpsExifJpeg({
    width: 2000,
    height: 1500,
    noise: 0.4,
  });
  mountApp(App);
  await signIn(context.editor.user);
  await openThread();

  network.setConnected(false);
  await sendEntry("Kick-off");
  await pressButton("More options");
  await pressButton("Library");
  await enterText("Alt text", "Müller’s header");
  await pressButton("Done");
  await sendEntry("Goal");
  await sendEntry("Half-time");
  await screen.findByText("Offline · 3 waiting");
  network.setConnected(true);
  await waitFor(() =>
    expect(screen.getAllByLabelText("Published")).toHaveLength(3),
  );

  const entries = await context.editor.listEntries();
  expect(entries).toMatchObject([
    { body: "Kick-off" },
    {
      body: "Goal",
      imageAlt: "Müller’s header",
      imageWidth: 1600,
      imageHeight: 1200,
    },
    { body: "Half-time" },
  ]);
  const photo = await context.editor.sendRequest("GET", entries[1].imagePath);
  expect(await readImageMetadata(photo.body)).not.toHaveProperty("exif");
  await waitFor(() => expect(listFileUris(Paths.document)).toEqual([]));
});

test("an uncaught error is sent to the configured Bugsnag endpoint", async () => {
  ErrorUtils.reportFatalError(new RangeError("Invalid time value"));

  const { event } = await crashEndpoint.receiveReport();

  expect(event).toMatchObject({
    unhandled: true,
    exceptions: [{ errorClass: "RangeError" }],
  });
});

test("regaining a connection sends no probe to a third party", () => {
  network.setConnected(false);
  network.setConnected(true);

  expect(network.requestedUrls).toEqual([]);
});
