import { screen, waitFor } from "@testing-library/react-native";
import {
  launchApp,
  launchIntoThread,
  listPublishedBodies,
  pressButton,
  sendEntry,
  setUpAppTests,
  signIn,
} from "../support/appDriver.jsx";
import { pressAndroidBack } from "../support/doubles/operatingSystem.js";

const context = setUpAppTests();

async function waitUntilGone(text) {
  await waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

test("Back closes a sheet and stays in the thread", async () => {
  await launchIntoThread(context);
  await pressButton("More options");
  await screen.findByText("Camera");

  pressAndroidBack();

  await waitUntilGone("Camera");
  expect(screen.getByLabelText("Body")).toBeOnTheScreen();
});

test("a sheet that Back closed opens again", async () => {
  await launchIntoThread(context);
  await pressButton("More options");
  pressAndroidBack();

  await pressButton("More options");

  expect(await screen.findByText("Camera")).toBeOnTheScreen();
});

test("Back closes a dialog without confirming it", async () => {
  await launchIntoThread(context);
  await sendEntry("Kick-off");
  await screen.findByLabelText("Published");
  await pressButton("Entry actions");
  await pressButton("Delete");
  await screen.findByText("Delete this entry?");

  pressAndroidBack();

  await waitUntilGone("Delete this entry?");
  expect(screen.getByLabelText("Published")).toBeOnTheScreen();
  expect(await listPublishedBodies(context)).toEqual(["Kick-off"]);
});

test("Back leaves the thread when no sheet is open", async () => {
  await launchIntoThread(context);

  pressAndroidBack();

  await waitUntilGone("No entries yet");
  expect(screen.getByText("Tickers")).toBeOnTheScreen();
});

test("Back returns from the code step to the password", async () => {
  const user = await context.server.createUser({ mfaEnabled: true });
  launchApp(context);
  await signIn(user);
  await screen.findByText("Enter your code");

  pressAndroidBack();

  expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
});
