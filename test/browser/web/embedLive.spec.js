import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import {
  createEntries,
  pinEntry,
  updateTicker,
} from "../../../server/test/embed/support/entries.js";
import { expect, test } from "./support/fixtures.js";

const getHeadlines = (embed) => embed.getByRole("heading", { level: 2 });

test("shows new entries, corrections and deletions without a reload", async ({
  editor,
  openPublisherPage,
}) => {
  const embed = await openPublisherPage();
  await expect(embed.getByText("No entries yet")).toBeVisible();

  const [first, second] = await createEntries(editor, 3);
  await expect(getHeadlines(embed)).toHaveText([
    "Entry 3",
    "Entry 2",
    "Entry 1",
  ]);
  await expect(embed.getByText("No entries yet")).toBeHidden();

  await editor.putEntry(first.id, { headline: "Corrected" });
  await editor.deleteEntry(second.id);
  await expect(getHeadlines(embed)).toHaveText(["Entry 3", "Corrected"]);
  await expect(embed.getByRole("article").last()).toContainText("edited");
});

test("shows a photo with its alt text until it is removed", async ({
  editor,
  openPublisherPage,
}) => {
  const embed = await openPublisherPage();
  const { id } = await editor.createPhotoEntry(
    await createJpeg({ width: 320, height: 200 }),
    { imageAlt: "The net" },
  );
  await expect(embed.getByAltText("The net")).toHaveJSProperty(
    "naturalWidth",
    320,
  );

  await editor.removeImage(id);
  await expect(embed.getByRole("img")).toHaveCount(0);
});

test("keeps line breaks", async ({ editor, openPublisherPage }) => {
  await editor.createEntry({ body: "One https://example.org/a, two\n\nThree" });
  const embed = await openPublisherPage();
  expect(await embed.locator("article p").innerText()).toBe(
    "One https://example.org/a, two\n\nThree",
  );
});

test("moves a pinned entry to the top, and back", async ({
  server,
  editor,
  openPublisherPage,
}) => {
  const [, second] = await createEntries(editor, 3);
  const embed = await openPublisherPage();

  await pinEntry(server, second.id);
  await expect(getHeadlines(embed)).toHaveText([
    "Entry 2",
    "Entry 3",
    "Entry 1",
  ]);
  await pinEntry(server, second.id, false);
  await expect(getHeadlines(embed)).toHaveText([
    "Entry 3",
    "Entry 2",
    "Entry 1",
  ]);
});

test("follows the ticker's state and title", async ({
  server,
  editor,
  openPublisherPage,
}) => {
  const embed = await openPublisherPage();
  await expect(embed.getByText("Live", { exact: true })).toBeVisible();

  await updateTicker(server, editor.tickerId, { title: "Replay" });
  await server.changeTickerState(editor.tickerId, "end");
  await expect(embed.getByText("Ended")).toBeVisible();
  await expect(embed.getByRole("heading", { level: 1 })).toHaveText("Replay");
});

test("hides and restores names on an open page", async ({
  server,
  editor,
  openPublisherPage,
}) => {
  await editor.createEntry();
  const name = (await openPublisherPage()).getByText(editor.user.displayName);
  await expect(name).toBeVisible();

  await updateTicker(server, editor.tickerId, { authorsHidden: true });
  await expect(name).toHaveCount(0);
  await updateTicker(server, editor.tickerId, { authorsHidden: false });
  await expect(name).toBeVisible();
});

test("catches up after a server restart", async ({
  server,
  editor,
  openPublisherPage,
}) => {
  const embed = await openPublisherPage();
  const [first] = await createEntries(editor, 2);
  await expect(getHeadlines(embed)).toHaveCount(2);

  await server.stop();
  await expect(embed.getByText("Reconnecting")).toBeVisible();
  await server.start();
  await editor.deleteEntry(first.id);
  await editor.createEntry({ headline: "Back" });

  await expect(getHeadlines(embed)).toHaveText(["Back", "Entry 2"], {
    timeout: 30_000,
  });
  await expect(embed.getByText("Reconnecting")).toBeHidden();
});

test("reconnects when the socket goes silent", async ({
  page,
  server,
  editor,
}) => {
  let socketCount = 0;
  await page.clock.install();
  await page.routeWebSocket(/live/, (route) => {
    socketCount += 1;
    if (socketCount > 1) route.connectToServer();
  });
  await page.goto(`${server.url}/embed/${editor.tickerId}`);
  await editor.createEntry({ headline: "Missed" });

  await page.clock.runFor(43_000);
  await expect(getHeadlines(page)).toHaveText(["Missed"]);
});

test("appends older entries, which stay live", async ({
  editor,
  openPublisherPage,
}) => {
  const [first] = await createEntries(editor, 52);
  const embed = await openPublisherPage();

  await embed.getByRole("link", { name: "Show older entries" }).click();
  await expect(getHeadlines(embed)).toHaveCount(52);
  await expect(embed.getByText("Show older entries")).toBeHidden();
  await editor.putEntry(first.id, { headline: "Corrected" });
  await expect(getHeadlines(embed).last()).toHaveText("Corrected");
});

test("does not add a corrected entry from a page that is not loaded", async ({
  editor,
  openPublisherPage,
}) => {
  const [first] = await createEntries(editor, 52);
  const embed = await openPublisherPage();

  await editor.putEntry(first.id, { headline: "Corrected" });
  await editor.createEntry({ headline: "Newest" });
  await expect(getHeadlines(embed).first()).toHaveText("Newest");
  await expect(getHeadlines(embed).last()).toHaveText("Entry 3");
});
