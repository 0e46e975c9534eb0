import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import {
  killApp,
  launchApp,
  launchIntoThread,
  listPublishedBodies,
  mountApp,
  sendEntry,
  setUpAppTests,
  signIn,
} from "../support/appDriver.jsx";
import { network } from "../support/doubles/network.js";
import { changeAppState } from "../support/doubles/operatingSystem.js";

const context = setUpAppTests();

async function queueEntryOffline() {
  const App = await launchIntoThread(context);
  network.setConnected(false);
  await sendEntry("Kick-off");
  return App;
}

async function expectEntryPublishedOnce() {
  await screen.findByLabelText("Published");
  expect(await listPublishedBodies(context)).toEqual(["Kick-off"]);
}

test("the queue waits in the background and resumes in the foreground", async () => {
  await queueEntryOffline();

  changeAppState("background");
  network.setConnected(true);
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
  expect(network.requestedUrls).not.toContainEqual(
    expect.stringContaining("/entries/"),
  );
  changeAppState("active");

  await expectEntryPublishedOnce();
});

test("the queue keeps sending under a pulled-down notification shade", async () => {
  await queueEntryOffline();

  changeAppState("inactive");
  network.setConnected(true);

  await expectEntryPublishedOnce();
});

test("a restart without a connection returns to the thread and its queued entry", async () => {
  await queueEntryOffline();

  await killApp();
  launchApp(context);
  await screen.findByText("Kick-off");
  network.setConnected(true);

  await expectEntryPublishedOnce();
});

// Android recreates the activity, but not the JavaScript runtime, when the text size changes.
test("the queue survives a remount of the root component", async () => {
  const App = await queueEntryOffline();

  screen.unmount();
  mountApp(App);
  network.setConnected(true);

  await expectEntryPublishedOnce();
});

test("the thread catches up on return to the foreground", async () => {
  await launchIntoThread(context);

  changeAppState("background");
  await context.editor.createEntry({ body: "Red card" });
  changeAppState("active");

  expect(await screen.findByText("Red card")).toBeOnTheScreen();
});

test("pulling the ticker list down refreshes it", async () => {
  const { server, editor } = context;
  launchApp(context);
  await signIn(editor.user);
  await screen.findByText("Cup final");
  await server.createTicker({
    workspaceId: editor.workspaceId,
    title: "Budget vote",
  });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(await screen.findByText("Budget vote")).toBeOnTheScreen();
});
