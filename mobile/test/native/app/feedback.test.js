import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { impactAsync, notificationAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import {
  launchIntoThread,
  pressButton,
  sendEntry,
  setUpAppTests,
} from "../support/appDriver.jsx";
import { isScreenKeptAwake } from "../support/doubles/keepAwake.js";
import { network } from "../support/doubles/network.js";

const context = setUpAppTests();

beforeEach(async () => {
  await launchIntoThread(context);
});

describe("a published entry", () => {
  beforeEach(async () => {
    await sendEntry("Kick-off");
    await screen.findByLabelText("Published");
  });

  test("gives a light haptic", () => {
    expect(impactAsync.mock.calls).toEqual([["light"]]);
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  test("is announced to the screen reader", () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Published: Kick-off",
    );
  });

  test("opens its sheet from the screen reader's action", async () => {
    fireEvent(screen.getByText("Kick-off"), "accessibilityAction", {
      nativeEvent: { actionName: "openActions" },
    });

    expect(await screen.findByRole("button", { name: "Edit" })).toBeEnabled();
  });
});

describe("a refused entry", () => {
  beforeEach(async () => {
    context.server.switches.failRequests({ code: "ticker_closed" });
    await sendEntry("Kick-off");
    await screen.findByText("Send again");
  });

  test("gives the error haptic", () => {
    expect(notificationAsync.mock.calls).toEqual([["error"]]);
    expect(impactAsync).not.toHaveBeenCalled();
  });

  test("is announced to the screen reader with its reason", () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Not sent. Ticker closed. Kick-off",
    );
  });
});

test("losing the connection is announced to the screen reader", async () => {
  network.setConnected(false);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Offline · you can keep writing",
    ),
  );
});

test("opening a sheet moves the screen reader's focus", async () => {
  await pressButton("More options");

  await screen.findByText("Camera");
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    expect.anything(),
    "focus",
  );
});

describe("the screen", () => {
  test("stays awake until the queue is empty", async () => {
    context.server.switches.failRequests({ code: "unavailable" });
    await sendEntry("Kick-off");
    await screen.findByText(/next try in/);
    expect(isScreenKeptAwake()).toBe(true);

    context.server.switches.stopFailing();
    await pressButton("Try now");

    await waitFor(() => expect(isScreenKeptAwake()).toBe(false));
  });

  test("may sleep while the phone is offline", async () => {
    network.setConnected(false);

    await sendEntry("Kick-off");

    await screen.findByText("Offline · 1 waiting");
    expect(isScreenKeptAwake()).toBe(false);
  });
});
