import { existsSync } from "node:fs";
import { expect, test } from "@playwright/test";
import { EXPORT_DIRECTORY, exportWebApp } from "./support/webExport.js";

test("the dev entry exports for the browser", async () => {
  await exportWebApp();
  expect(existsSync(`${EXPORT_DIRECTORY}/index.html`)).toBe(true);
});
