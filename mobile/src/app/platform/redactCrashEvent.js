const APP_FIELDS = [
  "bundleVersion",
  "duration",
  "inForeground",
  "releaseStage",
  "type",
  "version",
  "versionCode",
];
const DEVICE_FIELDS = [
  "manufacturer",
  "model",
  "osName",
  "osVersion",
  "runtimeVersions",
  "time",
  "totalMemory",
];

// The class is the `name` of whatever was thrown, so it can hold any text.
const ERROR_CLASSES = [
  "AxiosError",
  "Invariant Violation",
  "JpegError",
  "PhotoError",
  "RangeError",
  "ReferenceError",
  "SyntaxError",
  "TypeError",
  "URIError",
];

const SCRIPT_FILE_NAME = /(?:^|[/\\ ])([\w.-]+\.(?:jsx?|bundle|jsbundle))$/;
const FUNCTION_NAME = /^[\w$.<>?]+$/;

/**
 * Rebuilds the Bugsnag `event` in place from an allow-list: error classes, code positions, and the
 * app's and the phone's versions. Any free text could hold an entry, so none is kept.
 */
export function redactCrashEvent(event) {
  event.errors = event.errors.map(redactError);
  event.app = pickFields(event.app, APP_FIELDS);
  event.device = pickFields(event.device, DEVICE_FIELDS);

  event.breadcrumbs = [];
  event.context = undefined;
  event.groupingHash = undefined;
  event.request = {};
  event.response = {};
  event.setUser();
  event.clearFeatureFlags();
  for (const section of Object.keys(event.toJSON().metaData)) {
    event.clearMetadata(section);
  }
}

function redactError({ errorClass, errorMessage, stacktrace, type }) {
  return {
    type,
    errorClass: ERROR_CLASSES.includes(errorClass) ? errorClass : "Error",
    errorMessage: "",
    stacktrace: stacktrace
      .map(redactFrame)
      .filter((frame) => isCodePosition(frame, errorMessage)),
  };
}

function redactFrame({ file = "", method = "", lineNumber, columnNumber }) {
  return {
    file: SCRIPT_FILE_NAME.exec(file)?.[1],
    method: FUNCTION_NAME.test(method) ? method : "anonymous",
    lineNumber,
    columnNumber,
  };
}

// A stack starts with the message, so Bugsnag parses a line such as "at the gate 19:45" as a frame.
function isCodePosition({ file, lineNumber, columnNumber }, errorMessage) {
  return (
    file !== undefined &&
    Number.isInteger(lineNumber) &&
    Number.isInteger(columnNumber) &&
    !errorMessage.includes(`${file}:${lineNumber}:${columnNumber}`)
  );
}

function pickFields(source, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, source[name]]));
}
