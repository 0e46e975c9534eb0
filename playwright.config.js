import { defineConfig } from "@playwright/test";
import { findChromium } from "./test/browser/support/chromium.js";

export default defineConfig({
  outputDir: ".output/playwright",
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    screenshot: "only-on-failure",
  },
  projects: [
    {
      name: "web",
      testDir: "test/browser/web",
    },
    {
      name: "app-export",
      testDir: "test/browser/app",
      testMatch: "export.setup.js",
      timeout: 600_000,
    },
    {
      name: "app",
      testDir: "test/browser/app",
      dependencies: ["app-export"],
      use: { viewport: { width: 390, height: 844 } },
    },
  ],
});
