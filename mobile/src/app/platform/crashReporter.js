import Bugsnag from "@bugsnag/expo";
import { redactCrashEvent } from "./redactCrashEvent.js";

const DISABLED_REPORTER = { report() {} };

/**
 * Starts Bugsnag if there is an `apiKey`, and returns `{ report(error) }`. Uncaught errors and
 * unhandled rejections are reported without a call. `notifyUrl` replaces Bugsnag's own endpoint.
 */
export function startCrashReporter({ apiKey, notifyUrl }) {
  if (!apiKey) {
    return DISABLED_REPORTER;
  }

  try {
    const client = Bugsnag.createClient({
      apiKey,
      endpoints: notifyUrl
        ? { notify: notifyUrl, sessions: notifyUrl }
        : undefined,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      // The default logger writes error messages to the device log.
      logger: null,
      onError: redactOrDiscardEvent,
    });
    return { report: (error) => client.notify(error) };
  } catch (error) {
    // Bugsnag reads the keychain as it starts. The app must open even if that fails.
    console.warn(
      "Crash reporting is disabled: Bugsnag failed to start.",
      error,
    );
    return DISABLED_REPORTER;
  }
}

// Bugsnag sends the event as it is if this callback throws, and discards it on false.
function redactOrDiscardEvent(event) {
  try {
    redactCrashEvent(event);
    return true;
  } catch {
    return false;
  }
}
