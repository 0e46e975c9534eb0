import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, "../..");
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "mobile");
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, ".output");

/** Runs one of Expo's commands offline, ignoring the developer's .env files, and resolves to its stdout. */
export async function runExpo(
  command,
  { cwd = MOBILE_DIRECTORY, environment } = {},
) {
  const { stdout } = await promisify(execFile)(
    "npx",
    ["--no", "--", ...command],
    {
      cwd,
      env: {
        ...process.env,
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        ...environment,
      },
    },
  );
  return stdout;
}
