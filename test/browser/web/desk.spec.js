import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import { createEntries } from "../../../server/test/embed/support/entries.js";
import {
  pressAndConfirm,
  pressButton,
  submitForm,
} from "./support/dashboard.js";
import { expect, test } from "./support/fixtures.js";

const getPublished = (page) => page.getByRole("region", { name: "Published" });
const getUnpublished = (page) =>
  page.getByRole("region", { name: "Team drafts & scheduled" });

test("creates a ticker that starts at a time in the browser's zone", async ({
  page,
  signInAs,
}) => {
  await signInAs("desk", "");
  await page.getByRole("link", { name: "New ticker" }).click();
  await submitForm(
    page,
    { Title: "Derby", Start: "2036-07-05T18:30" },
    "Create ticker",
  );

  await expect(page.getByText("Scheduled", { exact: true })).toBeVisible();
  await expect(page.locator("time")).toHaveAttribute(
    "datetime",
    "2036-07-05T16:30:00.000Z",
  );
  await page.getByRole("link", { name: "Settings" }).click();
  await expect(page.getByLabel("Start")).toHaveValue("2036-07-05T18:30");
});

test("refuses a start that daylight saving skips", async ({
  page,
  editor,
  signInAs,
}) => {
  await signInAs("desk", `/tickers/${editor.tickerId}/settings`);
  await submitForm(page, { Start: "2027-03-28T02:30" }, "Save");

  await expect(page.getByLabel("Start")).toHaveAccessibleDescription(
    /exists in your time zone/,
  );
});

test("changes the title and hides names, keeping the start", async ({
  page,
  server,
  editor,
  signInAs,
}) => {
  const findTicker = () => server.services.tickers.findTicker(editor.tickerId);
  const { startsAt } = await findTicker();
  await signInAs("desk", `/tickers/${editor.tickerId}/settings`);
  await page.getByLabel("Hide authors’ names").check();
  await submitForm(page, { Title: "March" }, "Save");

  await expect(page.getByText("Saved")).toBeAttached();
  expect(await findTicker()).toMatchObject({
    title: "March",
    authorsHidden: true,
    startsAt,
  });
});

test("starts, pauses, resumes, ends and archives a ticker", async ({
  page,
  server,
  editor,
  signInAs,
}) => {
  const { id } = await server.createTicker({
    workspaceId: editor.workspaceId,
    startsAt: "2999-01-01T00:00:00.000Z",
  });
  await signInAs("desk", `/tickers/${id}`);

  await pressButton(page, "Start now");
  await pressButton(page, "Pause");
  await expect(page.getByText("This ticker is paused")).toBeVisible();
  await pressButton(page, "Resume");
  await expect(page.getByText("Running")).toBeVisible();
  await pressAndConfirm(page, "End");
  await pressButton(page, "Archive");
  await expect(page.getByText("This ticker is archived")).toBeVisible();
});

test("copies the snippet with the chosen options", async ({
  page,
  context,
  editor,
  signInAs,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await signInAs("desk", `/tickers/${editor.tickerId}/embed`);
  await page.getByLabel("Dark").check();
  await page.getByLabel("Français").check();
  await expect(
    page.frameLocator("iframe").getByText("En direct"),
  ).toBeVisible();

  await pressButton(page, "Copy snippet");
  await expect(page.getByText("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `/embed/${editor.tickerId}?lang=fr&amp;theme=dark`,
  );
});

test("shows entries, drafts and scheduled entries as they arrive, while the desk types", async ({
  page,
  editor,
  signInAs,
}) => {
  await signInAs("desk");
  await page.getByLabel("Body").fill("Half a sentence");

  await editor.createEntry({ headline: "Goal" });
  await editor.createEntry({
    state: "scheduled",
    scheduledFor: "2999-01-01T00:00:00.000Z",
    headline: "Podium",
  });
  await editor.createPhotoEntry(await createJpeg({ width: 320, height: 200 }), {
    state: "draft",
    imageAlt: "The net",
  });

  await expect(getPublished(page)).toContainText("Goal");
  await expect(getUnpublished(page)).toContainText(/Podium.*Due.*Draft/s);
  await expect(page.getByAltText("The net")).toHaveJSProperty(
    "naturalWidth",
    320,
  );
  await expect(page.getByLabel("Body")).toBeFocused();
  await expect(page.getByLabel("Body")).toHaveValue("Half a sentence");
});

test("writes and corrects an entry", async ({ page, signInAs }) => {
  await signInAs("desk");
  await submitForm(page, { Headline: "Goal", Body: "1-0" }, "Publish");
  await expect(page.getByLabel("Body")).toBeEmpty();

  await page.getByRole("link", { name: "Edit" }).click();
  await page.waitForURL(/edit$/);
  await submitForm(page, { Body: "2-0" }, "Save");
  await expect(getPublished(page).getByRole("article")).toHaveText(
    /edited\s*Goal\s*2-0/,
  );
});

test("saves a draft and publishes it later", async ({ page, signInAs }) => {
  await signInAs("desk");
  await submitForm(page, { Body: "Match report" }, "Save as draft");
  await pressButton(getUnpublished(page), "Publish now");

  await expect(getPublished(page)).toContainText("Match report");
});

test("keeps the text when the ticker is closed", async ({
  page,
  server,
  editor,
  signInAs,
}) => {
  await signInAs("desk");
  await server.changeTickerState(editor.tickerId, "pause");
  await submitForm(page, { Body: "Too late" }, "Publish");

  await expect(page.getByRole("alert")).toContainText("takes no new entries");
  await expect(page.getByLabel("Body")).toHaveValue("Too late");
});

test("keeps the text when the server is out of reach", async ({
  page,
  context,
  signInAs,
}) => {
  await signInAs("desk");
  await context.setOffline(true);
  await submitForm(page, { Body: "Goal" }, "Publish");
  await expect(page.getByRole("alert")).toContainText(
    "No answer from the server",
  );

  await context.setOffline(false);
  await pressButton(page, "Publish");
  await expect(getPublished(page)).toContainText("Goal");
});

test("pins and unpins an entry", async ({ page, editor, signInAs }) => {
  await createEntries(editor, 2);
  await signInAs("desk");
  const headlines = page.getByRole("article").getByRole("heading");

  await page.getByRole("button", { name: "Pin", exact: true }).last().click();
  await expect(headlines).toHaveText(["Entry 1", "Entry 2"]);
  await expect(page.getByRole("button", { name: "Unpin" })).toBeFocused();
  await pressButton(page, "Unpin");
  await expect(headlines).toHaveText(["Entry 2", "Entry 1"]);
});

test("lets an admin take an entry down, after asking", async ({
  page,
  editor,
  signInAs,
}) => {
  await editor.createEntry();
  await signInAs("admin");
  await pressButton(page, "Take down");
  await pressButton(page, "Cancel");

  await pressAndConfirm(page, "Take down");
  await expect(page.getByText("No entries yet")).toBeVisible();
  expect(await editor.listEntries()).toEqual([]);
});

test("offers an editor no action, even on their own entry", async ({
  page,
  signInAs,
}) => {
  const member = await signInAs("editor");
  await member.createEntry();

  await expect(page.getByRole("article")).toBeVisible();
  await expect(page.getByRole("main").getByRole("button")).toHaveCount(0);
});

test("leaves the ticker when the membership ends", async ({
  page,
  server,
  editor,
  signInAs,
}) => {
  const { user, workspaceId } = await signInAs("desk");
  await editor.createEntry();
  await expect(page.getByRole("article")).toBeVisible();

  await server.removeMember({ workspaceId, userId: user.id });
  await expect(page.getByText("does not have permission")).toBeVisible();
});
