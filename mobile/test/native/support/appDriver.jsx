import { createApp } from "@app/createApp.jsx";
import { createPhotoFiles } from "@app/platform/photoFiles.js";
import { createSecureTokenStore } from "@app/platform/secureTokenStore.js";
import { disableReachabilityProbe } from "@shared/libs/netInfo.js";
import {
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";
import { changeAppState } from "./doubles/operatingSystem.js";
import { setUpTestServer } from "./testServer.js";

// The bottom sheet asks for a native view's handle, and the test renderer has none.
const NO_NATIVE_VIEW_WARNING = "Couldn't find the scrollable node handle id!";

export const crashReporter = { report: jest.fn() };

/**
 * Registers the hooks of a test file that runs the app, and returns `{ server, editor }`.
 * A console warning or a reported error fails the test, unless `expectsErrors` is set.
 */
export function setUpAppTests({ expectsErrors = false } = {}) {
  // React Native loads lazily, so with a cold cache Babel compiles it during these waits.
  configure({ asyncUtilTimeout: 60_000 });
  const logProblem = jest.fn();

  beforeEach(() => {
    // Responses arrive from a real server at any time, so updates cannot be wrapped in act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest.spyOn(console, "error").mockImplementation(logProblem);
    jest.spyOn(console, "warn").mockImplementation((message) => {
      if (message !== NO_NATIVE_VIEW_WARNING) {
        logProblem(message);
      }
    });
    crashReporter.report.mockImplementation(logProblem);
  });

  afterEach(async () => {
    await killApp();
    if (!expectsErrors) {
      expect(logProblem).not.toHaveBeenCalled();
    }
  });

  return setUpTestServer();
}

export function mountApp(App) {
  changeAppState("active");
  render(<App />);
}

/** Starts a new app instance on the production adapters, and returns its root component. */
export function launchApp({ server }) {
  disableReachabilityProbe();
  const App = createApp({
    apiUrl: server.url,
    tokenStore: createSecureTokenStore(),
    photoFiles: createPhotoFiles(),
    crashReporter,
  });
  mountApp(App);
  return App;
}

/** The instance never returns to the foreground, so its sender stays stopped. */
export async function killApp() {
  changeAppState("background");
  await cleanupAsync();
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn({ email, password }) {
  await enterText("Email", email);
  await enterText("Password", password);
  await pressButton("Sign in");
}

export async function openThread() {
  await pressButton(/Cup final/);
  await screen.findByText("No entries yet");
}

export async function launchIntoThread(context) {
  const App = launchApp(context);
  await signIn(context.editor.user);
  await openThread();
  return App;
}

export async function sendEntry(body) {
  await enterText("Body", body);
  await pressButton("Send");
  await screen.findByText(body);
}

export async function listPublishedBodies({ editor }) {
  const entries = await editor.listEntries();
  return entries.map(({ body }) => body);
}
