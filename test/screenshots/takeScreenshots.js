import { rm } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { runTour } from "../browser/app/support/tour/runTour.js";
import { exportWebApp } from "../browser/app/support/webExport.js";
import { findChromium } from "../browser/support/chromium.js";

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL("../../.output/screenshots", import.meta.url),
);
const IMAGE_LOAD_DELAY_MS = 400;
const VARIANTS = [
  { language: "en", viewport: { width: 390, height: 844 } },
  { language: "de", viewport: { width: 320, height: 640 } },
  { language: "fr", viewport: { width: 320, height: 640 } },
];

await exportWebApp();
await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
const browser = await chromium.launch({ executablePath: findChromium() });

function takeVariantScreenshots(variant) {
  let screenshotCount = 0;
  async function takeScreenshot(name, { page }) {
    screenshotCount += 1;
    await page.waitForTimeout(IMAGE_LOAD_DELAY_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variant.language}/${String(screenshotCount).padStart(2, "0")}-${name}.png`,
    });
  }
  return runTour({
    browser,
    ...variant,
    deviceScaleFactor: 2,
    onVisit: takeScreenshot,
  });
}

try {
  for (const variant of VARIANTS) await takeVariantScreenshots(variant);
} finally {
  await browser.close();
}
console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
