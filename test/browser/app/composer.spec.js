import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import {
  expect,
  listPublishedBodies,
  test,
  TICKER_TITLE,
} from "./support/fixtures.js";

test("spaces alone cannot be sent", async ({ phone }) => {
  await phone.headline.fill("  ");
  await phone.body.fill(" \n ");
  await expect(phone.getButton("Send")).toBeDisabled();
});

test("a long paste is kept whole, counted, and cannot be sent", async ({
  phone,
}) => {
  const pastedText = "😀".repeat(5001);
  await phone.body.fill(pastedText);
  await expect(phone.getText("Too long · 5001 / 5000")).toBeVisible();
  await expect(phone.getButton("Send")).toBeDisabled();
  await expect(phone.body).toHaveValue(pastedText);
});

test("text at both limits is published whole", async ({ editor, phone }) => {
  const [headline, body] = ["🇫🇷".repeat(60), "e\u0301".repeat(5000)];
  await phone.headline.fill(headline);
  await expect(phone.getText("120 / 120")).toBeVisible();
  await phone.sendEntry(body);
  await expect
    .poll(() => editor.listEntries())
    .toMatchObject([{ headline, body: body.normalize() }]);
});

test("a double tap on Send files one entry", async ({ editor, phone }) => {
  await phone.body.fill("Goal");
  await phone.getButton("Send").dblclick();
  await phone.sendEntry("Half-time");
  await expect
    .poll(() => listPublishedBodies(editor))
    .toEqual(["Goal", "Half-time"]);
});

test("the body keeps the focus after Send", async ({ phone }) => {
  await phone.sendEntry("Goal");
  await expect(phone.body).toBeFocused();
});

test("an arriving entry neither takes the focus nor moves the composer", async ({
  colleague,
  phone,
}) => {
  await phone.body.fill("Typing");
  const initialBox = await phone.body.boundingBox();
  await colleague.createEntry({ body: "Kick-off" });
  await phone.entries.waitFor();
  await expect(phone.body).toBeFocused();
  expect(await phone.body.boundingBox()).toEqual(initialBox);
});

test("typed text and an attached photo survive an offline restart", async ({
  editor,
  phone,
}) => {
  await phone.headline.fill("Goal");
  await phone.attachPhoto(
    await createJpeg({ width: 300, height: 200 }),
    "The net",
  );
  await phone.setOnline(false);
  await phone.start();
  await expect(phone.headline).toHaveValue("Goal");

  await phone.setOnline(true);
  await phone.tap("Send");
  await expect
    .poll(() => editor.listEntries())
    .toMatchObject([
      { headline: "Goal", imageAlt: "The net", imageWidth: 300 },
    ]);
});

test("each ticker keeps its own typed text", async ({
  server,
  editor,
  phone,
}) => {
  await server.createTicker({
    workspaceId: editor.workspaceId,
    title: "Derby",
  });
  await phone.body.fill("Unfinished thought");
  await phone.goBack();
  await phone.openTicker("Derby");
  await expect(phone.body).toHaveValue("");

  await phone.goBack();
  await phone.openTicker(TICKER_TITLE);
  await expect(phone.body).toHaveValue("Unfinished thought");
});

test("with storage full, the text stays and a notice says so", async ({
  phone,
}) => {
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Storage is full", "QuotaExceededError");
    };
  });
  await phone.body.fill("Goal");
  await phone.tap("Send");
  await expect(phone.getText("Could not save on this phone")).toBeVisible();
  await expect(phone.body).toHaveValue("Goal");
  expect(phone.gateway.listEntryWrites()).toHaveLength(0);
});

for (const [action, banner] of [
  ["end", "This ticker has ended"],
  ["pause", "The desk has paused this ticker"],
  ["archive", "This ticker is archived"],
]) {
  test(`the desk's ${action} action shows its banner live and keeps the typed text`, async ({
    server,
    editor,
    phone,
  }) => {
    await phone.body.fill("Unfinished thought");
    await server.changeTickerState(editor.tickerId, action);
    await expect(phone.getText(banner)).toBeVisible();
    await expect(phone.getButton("Send")).toBeDisabled();
    await expect(phone.body).toHaveValue("Unfinished thought");
  });
}
