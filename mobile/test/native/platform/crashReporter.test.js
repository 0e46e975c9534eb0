import { startCrashReporter } from "@app/platform/crashReporter.js";
import Bugsnag from "@bugsnag/expo";
import { disableReachabilityProbe } from "@shared/libs/netInfo.js";
import axios from "axios";
import { Platform } from "react-native";
import {
  BUGSNAG_API_KEY,
  startCrashEndpoint,
} from "../support/crashEndpoint.js";
import { network } from "../support/doubles/network.js";
import { keychain } from "../support/doubles/secureStore.js";

// Every private value contains this word, so one search finds any of them.
const CANARY = "Embargoed";
const ENTRY_TEXT = `${CANARY}: the mayor resigns`;
const EMAIL = `${CANARY}@example.org`;
const TOKEN = `${CANARY}-token`;

let endpoint;
let reporter;
let rejectionTracker;

beforeAll(async () => {
  globalThis.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: (tracker) => (rejectionTracker = tracker),
  };
  ErrorUtils.setGlobalHandler(() => {});
  jest.spyOn(console, "warn").mockImplementation(() => {});
  disableReachabilityProbe();

  endpoint = await startCrashEndpoint();
  reporter = startCrashReporter({
    apiKey: BUGSNAG_API_KEY,
    notifyUrl: endpoint.url,
  });
});

afterAll(() => endpoint.close());

function createRenderError(message) {
  return new TypeError(message);
}

async function createRequestError() {
  network.isConnected = false;
  const error = await axios
    .put(
      `${endpoint.url}/entries?email=${EMAIL}`,
      { body: ENTRY_TEXT },
      { headers: { Authorization: `Bearer ${TOKEN}` } },
    )
    .catch((requestError) => requestError);
  network.isConnected = true;
  return error;
}

const reportRoutes = {
  "a reported error": (error) => reporter.report(error),
  "an uncaught error": (error) => ErrorUtils.reportFatalError(error),
  "an unhandled rejection": (error) => rejectionTracker.onUnhandled(1, error),
};

const errorFactories = {
  "its message": () => new Error(`${ENTRY_TEXT} ${EMAIL} ${TOKEN}`),
  "its name": () =>
    Object.assign(new Error("Failed"), { name: `${CANARY}Error` }),
  "its cause": () => new Error("Failed", { cause: new Error(ENTRY_TEXT) }),
  "a cause that is not an error": () =>
    new Error("Failed", { cause: { body: ENTRY_TEXT } }),
  "a thrown string": () => ENTRY_TEXT,
  "a thrown object": () => ({ body: ENTRY_TEXT, email: EMAIL }),
  "a thrown object shaped like an error": () => ({
    name: EMAIL,
    message: ENTRY_TEXT,
  }),
  "message lines that parse as stack frames": () =>
    new Error(
      `Failed\nat the ${CANARY} gate 19:45\n at ${CANARY} (${CANARY}.js:19:45)`,
    ),
  "a replaced message that is still in the stack": () =>
    Object.assign(new Error("Failed"), {
      stack: `Error: Failed\nat the ${CANARY} gate 19:45:00`,
    }),
  "a stack without frames": () =>
    Object.assign(new Error("Failed"), { stack: `${CANARY}\n${EMAIL}:1:2` }),
  "a failed request": createRequestError,
  "earlier console output": () => {
    console.warn(ENTRY_TEXT, { token: TOKEN });
    return new Error("Failed");
  },
};

describe.each(Object.entries(reportRoutes))("%s", (_route, raiseError) => {
  test.each(Object.entries(errorFactories))(
    "sends no private text from %s",
    async (_source, createError) => {
      raiseError(await createError());

      const { rawText } = await endpoint.receiveReport();

      expect(rawText).not.toContain(CANARY);
    },
  );

  test("locates the fault", async () => {
    raiseError(createRenderError(`${ENTRY_TEXT}\nat the gate 19:45`));

    const { event } = await endpoint.receiveReport();

    expect(event.exceptions[0].errorClass).toBe("TypeError");
    expect(event.exceptions[0].stacktrace[0]).toEqual({
      file: "crashReporter.test.js",
      method: "createRenderError",
      lineNumber: expect.any(Number),
      columnNumber: expect.any(Number),
    });
  });
});

test("a Hermes release stack keeps its bytecode offsets", async () => {
  const [directory, file] = Platform.select({
    ios: [
      "/private/var/containers/Bundle/Application/5F1C/Scenewire.app/",
      "main.jsbundle",
    ],
    android: ["", "index.android.bundle"],
  });
  const stack = `Error: Failed\n    at sendEntry (address at ${directory}${file}:1:48213)`;
  reporter.report(Object.assign(new Error("Failed"), { stack }));

  const { event } = await endpoint.receiveReport();

  expect(event.exceptions[0].stacktrace).toEqual([
    { file, method: "sendEntry", lineNumber: 1, columnNumber: 48213 },
  ]);
});

test("a report has only the expected fields, and identifies no user or phone", async () => {
  reporter.report(new Error("Failed"));

  const { event } = await endpoint.receiveReport();

  expect(event).toEqual({
    payloadVersion: "4",
    exceptions: [expect.objectContaining({ errorClass: "Error", message: "" })],
    severity: "warning",
    severityReason: { type: "handledException" },
    unhandled: false,
    app: expect.objectContaining({ type: Platform.OS }),
    device: expect.not.objectContaining({ id: expect.anything() }),
    breadcrumbs: [],
    featureFlags: [],
    metaData: {},
    request: {},
    response: {},
    user: {},
  });
});

test("a report is discarded if its redaction fails", async () => {
  jest
    .spyOn(Bugsnag.Event.prototype, "clearFeatureFlags")
    .mockImplementationOnce(() => {
      throw new Error("Redaction failed");
    });
  reporter.report(new TypeError("Discarded"));
  reporter.report(new RangeError("Sent"));

  const { event } = await endpoint.receiveReport();

  expect(event.exceptions[0].errorClass).toBe("RangeError");
});

test("Bugsnag is not started without an API key", () => {
  const createClient = jest.spyOn(Bugsnag, "createClient");

  startCrashReporter({ apiKey: "" }).report(new Error("Failed"));

  expect(createClient).not.toHaveBeenCalled();
});

test("an unreadable keychain disables reporting instead of stopping the launch", () => {
  keychain.lockState = "restarted";

  startCrashReporter({ apiKey: BUGSNAG_API_KEY, notifyUrl: endpoint.url });

  expect(console.warn).toHaveBeenCalledWith(
    expect.stringContaining("Crash reporting is disabled"),
    expect.any(Error),
  );
});
