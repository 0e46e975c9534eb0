import { existsSync } from "node:fs";
import which from "which";

const COMMAND_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
];
const MACOS_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

/** Returns the browser's executable: CHROMIUM_PATH, else from PATH, else from macOS's Applications. */
export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      Boolean,
    ) ||
    MACOS_PATHS.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      "Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.",
    );
  }
  return executablePath;
}
