import { screen } from "@testing-library/react-native";
import {
  crashReporter,
  enterText,
  launchIntoThread,
  listPublishedBodies,
  pressButton,
  sendEntry,
  setUpAppTests,
} from "../support/appDriver.jsx";
import { network } from "../support/doubles/network.js";

jest.mock(
  "@features/composer/components/ComposerMenu.jsx",
  () =>
    function BrokenMenu() {
      throw new TypeError("Render failed");
    },
);

const context = setUpAppTests({ expectsErrors: true });

beforeEach(async () => {
  await launchIntoThread(context);
  network.setConnected(false);
  await sendEntry("Kick-off");
  await enterText("Body", "Half a sentence");
  await pressButton("More options");
  await screen.findByText("Something went wrong");
});

async function returnToThread() {
  await pressButton("Continue");
  await pressButton(/Cup final/);
}

test("a render error is reported once", () => {
  expect(crashReporter.report.mock.calls).toEqual([
    [new TypeError("Render failed")],
  ]);
});

test("the typed text is still in the composer after a crash", async () => {
  await returnToThread();

  expect(await screen.findByLabelText("Body")).toHaveDisplayValue(
    "Half a sentence",
  );
});

test("the queued entry is still sent after a crash", async () => {
  await returnToThread();

  network.setConnected(true);

  await screen.findByLabelText("Published");
  expect(await listPublishedBodies(context)).toEqual(["Kick-off"]);
});
