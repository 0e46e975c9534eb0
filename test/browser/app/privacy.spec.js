import { expect, test } from "./support/fixtures.js";
import { runTour, TOUR_TIMEOUT_MS } from "./support/tour/runTour.js";

// Chromium itself logs each request that the tour makes fail.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

function reportLocationAccess() {
  Object.defineProperty(navigator, "geolocation", {
    get: () => console.error("navigator.geolocation was read"),
  });
  const queryPermission = navigator.permissions.query.bind(
    navigator.permissions,
  );
  navigator.permissions.query = (descriptor) => {
    if (descriptor.name === "geolocation")
      console.error("The geolocation permission was queried");
    return queryPermission(descriptor);
  };
}

test("no screen asks for the location, calls another host or logs an error", async ({
  browser,
}) => {
  test.setTimeout(TOUR_TIMEOUT_MS);
  const errors = [];
  const hosts = new Set();

  async function monitorPage({ page }) {
    const recordHost = (request) => hosts.add(new URL(request.url()).host);
    await page.addInitScript(reportLocationAccess);
    page.on("request", recordHost);
    page.on("websocket", recordHost);
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (
        message.type() === "error" &&
        !NETWORK_LOG_PATTERN.test(message.text())
      )
        errors.push(message.text());
    });
  }

  function checkPage(name, { gateway }) {
    // Blob and data URLs have no host.
    expect([...hosts].filter(Boolean), name).toEqual([
      new URL(gateway.url).host,
    ]);
    // The tour ends with a deliberate crash, which is logged.
    if (name !== "crash-recovery") expect(errors, name).toEqual([]);
  }

  await runTour({
    browser,
    language: "en",
    onLaunch: monitorPage,
    onVisit: checkPage,
  });
});
