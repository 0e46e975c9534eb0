import { networkInterfaces } from "node:os";
import { SetupError } from "./preflight.js";

export const EXPO_PORT = 8081;
const LOOPBACK_ADDRESS = "127.0.0.1";

function findNetworkAddress() {
  const { address } =
    Object.values(networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === "IPv4" && !internal) ?? {};
  if (!address) {
    throw new SetupError(
      "This computer has no network address that a phone could reach.",
      "Join the phone's Wi-Fi, or name an address: npm run dev:phone -- --host 192.168.1.20",
    );
  }
  return address;
}

/** The Expo entry in dev/, with its browser stand-ins, on loopback. */
export function createBrowserTarget() {
  return {
    listenHost: LOOPBACK_ADDRESS,
    publicHost: "localhost",
    appUrl: `http://localhost:${EXPO_PORT}`,
    directory: new URL("..", import.meta.url),
    flags: ["--web", "--localhost"],
    stdio: ["ignore", "inherit", "inherit"],
    // Headless mode turns off Expo's network discovery.
    env: { BROWSER: "none", EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  };
}

/** The production entry in mobile/, for a phone that can reach `host`. */
export function createPhoneTarget(host = findNetworkAddress()) {
  const isOnNetwork = ![LOOPBACK_ADDRESS, "localhost"].includes(host);
  return {
    isOnNetwork,
    listenHost: host,
    publicHost: host,
    appUrl: `exp://${host}:${EXPO_PORT}`,
    directory: new URL("../../mobile", import.meta.url),
    flags: [isOnNetwork ? "--lan" : "--localhost"],
    // Expo draws its QR code only on an interactive terminal.
    stdio: "inherit",
    env: { REACT_NATIVE_PACKAGER_HOSTNAME: host },
  };
}
