import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const DEV_DIRECTORY = fileURLToPath(
  new URL("../../../../dev/", import.meta.url),
);
export const EXPORT_DIRECTORY = `${DEV_DIRECTORY}.output/web`;

/** Builds the dev entry, minified, with the page's own origin as its server URL. */
export async function exportWebApp() {
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--platform", "web", "--output-dir", EXPORT_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: "",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    },
  );
}
