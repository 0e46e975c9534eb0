import { findSeriousViolations } from "../support/accessibility.js";
import { expect, test } from "./support/fixtures.js";
import { runTour, TOUR_TIMEOUT_MS } from "./support/tour/runTour.js";

test("axe finds nothing serious on any screen", async ({ browser }) => {
  test.setTimeout(TOUR_TIMEOUT_MS);
  await runTour({
    browser,
    language: "en",
    onVisit: async (name, { page }) =>
      expect.soft(await findSeriousViolations(page), name).toEqual([]),
  });
});

test("the focus never reaches the screen behind a sheet", async ({ phone }) => {
  await phone.tap("More options");
  await expect(phone.dialog).toBeFocused();
  for (let pressCount = 0; pressCount < 8; pressCount += 1) {
    await phone.page.keyboard.press("Tab");
    await expect(phone.page.locator("main :focus")).toHaveCount(0);
  }
});

test("Escape closes a sheet, which can then be opened again", async ({
  phone,
}) => {
  await phone.tap("More options");
  await expect(phone.dialog).toBeFocused();
  await phone.page.keyboard.press("Escape");
  await expect(phone.dialog).toHaveCount(0);
  await phone.tap("More options");
  await expect(phone.getButton("Camera")).toBeInViewport();
});

test("a tap beside a sheet closes it", async ({ phone }) => {
  await phone.tap("More options");
  await expect(phone.getButton("Camera")).toBeInViewport();
  await phone.page.mouse.click(200, 100);
  await expect(phone.dialog).toHaveCount(0);
});
