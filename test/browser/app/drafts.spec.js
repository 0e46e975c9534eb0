import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import { expect, listPublishedBodies, test } from "./support/fixtures.js";

const HOUR_MS = 3_600_000;

async function expandStrip(phone) {
  const strip = phone.page.getByTestId("team-strip");
  await strip.getByRole("button", { name: "Team drafts & scheduled" }).click();
  return strip;
}

async function openStripEntry(phone, text) {
  const strip = await expandStrip(phone);
  await strip.getByText(text).click();
}

function createScheduledEntry(editor) {
  return editor.createEntry({
    body: "Line-ups",
    state: "scheduled",
    scheduledFor: new Date(Date.now() + 3 * HOUR_MS).toISOString(),
  });
}

async function openScheduleSheet(phone, now) {
  await phone.page.clock.setFixedTime(now);
  await phone.body.fill("Line-ups");
  await phone.chooseMenuOption("Schedule…");
}

test("a draft is shown to the team and is published only by Publish now", async ({
  editor,
  colleague,
  openThread,
  phone,
}) => {
  const colleaguePhone = await openThread(colleague);
  await phone.body.fill("Match report");
  await phone.chooseMenuOption("Save as draft");
  await expect(await expandStrip(colleaguePhone)).toContainText(
    `Match report${editor.user.displayName}Draft`,
  );
  expect(await listPublishedBodies(editor)).toEqual([]);

  await openStripEntry(phone, "Match report");
  await phone.tap("Publish now");
  await expect(colleaguePhone.entries).toContainText("Match report");
});

test("a scheduled entry is listed for the team, then published with the author's app closed", async ({
  editor,
  colleague,
  openThread,
  phone,
}) => {
  test.slow();
  const colleaguePhone = await openThread(colleague);
  // The phone's clock is set back, so that two minutes ahead is the server's next full minute.
  const dueTime = Math.ceil((Date.now() + 10_000) / 60_000) * 60_000;
  await openScheduleSheet(phone, dueTime - 5 * 60_000);
  await phone.dialog.getByRole("radio", { name: "+5 min" }).click();
  await phone.page.clock.setFixedTime(dueTime - 2 * 60_000);
  await phone.tap("Schedule");
  await expect(await expandStrip(colleaguePhone)).toContainText(
    /Line-ups.*Due/,
  );

  await phone.page.close();
  await expect(colleaguePhone.entries).toContainText("Line-ups", {
    timeout: 90_000,
  });
  const [{ publishedAt }] = await editor.listEntries();
  expect(Date.parse(publishedAt)).toBeGreaterThanOrEqual(dueTime);
});

test("a date and time picked across a clock change is stored in UTC", async ({
  editor,
  phone,
}) => {
  await openScheduleSheet(phone, "2038-03-27T12:00:00Z");
  await phone.dialog.getByRole("button", { name: "Date" }).click();
  await phone.tap("28");
  await phone.getField("Time").fill("02:30");
  await expect(phone.dialog).toContainText("the clocks go forward");

  await phone.getField("Time").fill("900");
  await phone.tap("Schedule");
  await expect
    .poll(() => editor.listEntries())
    .toMatchObject([{ scheduledFor: "2038-03-28T07:00:00.000Z" }]);
});

test("the calendar moves into the next year", async ({ editor, phone }) => {
  await openScheduleSheet(phone, "2037-12-31T12:00:00Z");
  await phone.dialog.getByRole("button", { name: "Date" }).click();
  await phone.tap("Next month");
  await phone.tap("Next month");
  await phone.tap("14");
  await phone.tap("Schedule");
  await expect
    .poll(() => editor.listEntries())
    .toMatchObject([{ scheduledFor: "2038-02-14T12:15:00.000Z" }]);
});

test("the one-minute rule is checked again on confirming", async ({
  phone,
}) => {
  const now = Date.now();
  await openScheduleSheet(phone, now);
  await expect(phone.getButton("Schedule")).toBeEnabled();
  await phone.page.clock.setFixedTime(now + 14.5 * 60_000);
  await phone.tap("Schedule");
  await expect(phone.dialog).toContainText("at least one minute from now");
});

test("a scheduled entry that is still on the phone says so", async ({
  phone,
}) => {
  await phone.setOnline(false);
  await openScheduleSheet(phone, Date.now());
  await phone.tap("Schedule");
  await expect(await expandStrip(phone)).toContainText(
    "Still on this phone. It cannot go out with the app closed.",
  );
});

test("a new time waits offline with the old one still in force, then replaces it", async ({
  editor,
  phone,
}) => {
  const { scheduledFor } = await createScheduledEntry(editor);
  await openStripEntry(phone, "Line-ups");
  await phone.setOnline(false);
  await phone.tap("Change time…");
  await phone.dialog.getByRole("radio", { name: "+1 h" }).click();
  await phone.tap("Schedule");
  await expect(phone.getText("Still goes out at")).toBeVisible();

  await phone.setOnline(true);
  await expect(phone.getText("Still goes out at")).toHaveCount(0);
  const [entry] = await editor.listEntries();
  expect(Date.parse(entry.scheduledFor)).toBeLessThan(
    Date.parse(scheduledFor) - HOUR_MS,
  );
});

test("Back to draft cancels a schedule", async ({ editor, phone }) => {
  await createScheduledEntry(editor);
  await openStripEntry(phone, "Line-ups");
  await phone.tap("Back to draft");
  await expect
    .poll(() => editor.listEntries())
    .toMatchObject([{ state: "draft", scheduledFor: null }]);
});

test("an entry that falls due in a paused ticker is flagged as missed", async ({
  server,
  editor,
  phone,
}) => {
  const { id } = await createScheduledEntry(editor);
  await server.changeTickerState(editor.tickerId, "pause");
  await editor.createEntry({
    id,
    state: "scheduled",
    scheduledFor: new Date(Date.now() + 500).toISOString(),
  });
  await expect(await expandStrip(phone)).toContainText("Missed");
});

test("a failed draft shows while the strip is folded", async ({
  server,
  editor,
  phone,
}) => {
  await phone.setOnline(false);
  await phone.body.fill("Match report");
  await phone.chooseMenuOption("Save as draft");
  await server.changeTickerState(editor.tickerId, "end");
  await phone.setOnline(true);
  await expect(phone.page.getByTestId("team-strip")).toContainText(
    /Match report.*Ticker closed/,
  );
});

test("a colleague's draft opens whole, with its private photo, and cannot be changed", async ({
  colleague,
  phone,
}) => {
  const body = "A long first half. ".repeat(12).trim();
  await colleague.createPhotoEntry(
    await createJpeg({ width: 300, height: 200 }),
    { headline: "Report", body, state: "draft", imageAlt: "The pitch" },
  );
  await openStripEntry(phone, "Report");
  await expect(phone.dialog).toContainText(body);
  await expect(phone.dialog.getByAltText("The pitch")).toHaveJSProperty(
    "naturalWidth",
    300,
  );
  await expect(
    phone.dialog.getByRole("button").filter({ hasText: /./ }),
  ).toHaveText(["Copy text"]);
});

test("a long strip scrolls and leaves the composer in view", async ({
  colleague,
  phone,
}) => {
  for (let number = 1; number <= 15; number += 1)
    await colleague.createEntry({ body: `Note ${number}.`, state: "draft" });
  const strip = await expandStrip(phone);
  await strip.getByText("Note 1.").hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1000);
    await expect(strip.getByText("Note 15.")).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(phone.body).toBeInViewport({ ratio: 1 });
});
