import { queryDatabase } from "../../../server/test/support/queryDatabase.js";
import { expect, test } from "./support/fixtures.js";
import { readTextsInVisualOrder } from "./support/phone.js";

async function createEntries(client, count) {
  for (let number = 1; number <= count; number += 1)
    await client.createEntry({ body: `Minute ${number}.` });
}

async function scrollThread(phone, deltaY) {
  await phone.page.getByTestId("entry-list").hover();
  await phone.page.mouse.wheel(0, deltaY);
}

test("two editors who send at once each see both entries without a refresh", async ({
  colleague,
  openThread,
  phone,
}) => {
  const colleaguePhone = await openThread(colleague);
  await Promise.all([
    phone.sendEntry("From the stand"),
    colleaguePhone.sendEntry("From the tunnel"),
  ]);
  await expect(phone.entries).toHaveCount(2);
  await expect(colleaguePhone.entries).toHaveCount(2);
  await expect(phone.getEntry("From the tunnel")).toBeVisible();
  await expect(colleaguePhone.getEntry("From the stand")).toBeVisible();
});

test("the thread follows new entries while it is at the bottom", async ({
  colleague,
  phone,
}) => {
  await createEntries(colleague, 20);
  await expect(phone.getEntry("Minute 20.")).toBeInViewport({ ratio: 1 });
});

test("scrolled up, the thread stays put and a pill counts the new entries", async ({
  editor,
  colleague,
  openThread,
}) => {
  await createEntries(colleague, 20);
  const phone = await openThread(editor);
  await expect(phone.getEntry("Minute 20.")).toBeInViewport();
  await scrollThread(phone, -600);
  await phone.getButton("Go to the newest entry").waitFor();

  for (const body of ["Corner", "Header", "Goal"])
    await colleague.createEntry({ body });
  await expect(phone.getButton("3 new")).toBeVisible();
  await expect(phone.getEntry("Minute 10.")).toBeInViewport();
  await phone.tap("3 new");
  await expect(phone.getEntry("Goal")).toBeInViewport({ ratio: 1 });
});

test("sending while scrolled up returns to the bottom", async ({
  editor,
  openThread,
}) => {
  await createEntries(editor, 20);
  const phone = await openThread(editor);
  await expect(phone.getEntry("Minute 20.")).toBeInViewport();
  await scrollThread(phone, -600);
  await phone.getButton("Go to the newest entry").waitFor();
  await phone.sendEntry("Goal");
  await expect(phone.getEntry("Goal")).toBeInViewport({ ratio: 1 });
});

test("an older page loads without moving the entries on screen", async ({
  editor,
  openThread,
}) => {
  await createEntries(editor, 120);
  const phone = await openThread(editor);
  await expect(phone.getEntry("Minute 120.")).toBeInViewport();
  const heldRequests = [];
  phone.gateway.intercept = (request, _response, forward) =>
    request.url.includes("before=") ? heldRequests.push(forward) : forward();
  await expect(async () => {
    await scrollThread(phone, -2000);
    await expect(phone.page.getByRole("progressbar")).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  const oldestEntry = phone.getEntry("Minute 71.");
  const initialBox = await oldestEntry.boundingBox();

  heldRequests[0]();
  await expect(phone.getEntry("Minute 70.")).toBeInViewport();
  await expect.poll(() => oldestEntry.boundingBox()).toEqual(initialBox);
});

test("a separator heads the entries of each day", async ({
  server,
  editor,
  openThread,
}) => {
  const { id } = await editor.createEntry();
  await queryDatabase(
    server.databaseUrl,
    "UPDATE entries SET published_at = '2020-05-04T12:00Z' WHERE id = $1",
    [id],
  );
  await createEntries(editor, 2);
  const phone = await openThread(editor);
  const headings = phone.page.getByTestId("entry-list").getByRole("heading");
  await expect
    .poll(() => readTextsInVisualOrder(headings))
    .toEqual(["4 May 2020", "Today"]);
});

test("only an entry published over a minute late shows when it was written", async ({
  editor,
  phone,
}) => {
  await editor.createEntry({
    body: "Delayed",
    clientCreatedAt: new Date(Date.now() - 90_000).toISOString(),
  });
  await editor.createEntry({ body: "Prompt" });
  await expect(phone.getEntry("Delayed")).toContainText(/Written .*\d\d:\d\d/);
  await expect(phone.getEntry("Prompt")).not.toContainText("Written");
});

test("a dropped socket shows Reconnecting, and the thread catches up", async ({
  colleague,
  phone,
}) => {
  const { id } = await colleague.createEntry({ body: "Rumour" });
  await phone.entries.waitFor();
  phone.gateway.isReachable = false;
  phone.gateway.dropWebSockets();
  await expect(phone.getText("Reconnecting")).toBeVisible();

  await colleague.deleteEntry(id);
  await colleague.createEntry({ body: "Confirmed" });
  phone.gateway.isReachable = true;
  await expect(phone.getText("Reconnecting")).toHaveCount(0);
  await expect(phone.entries).toHaveText([/Confirmed/]);
});

test("an offline restart returns to the open thread, from the cache", async ({
  colleague,
  phone,
}) => {
  await colleague.createEntry({ body: "Kick-off" });
  await phone.page.waitForFunction(() =>
    JSON.stringify(localStorage).includes("Kick-off"),
  );
  await phone.setOnline(false);
  await phone.start();
  await expect(phone.entries).toContainText("Kick-off");
});

test("a tap on the blocked banner scrolls to the failed entry", async ({
  server,
  editor,
  phone,
}) => {
  await phone.setOnline(false);
  for (let number = 1; number <= 14; number += 1)
    await phone.sendEntry(`Minute ${number}.`);
  await server.changeTickerState(editor.tickerId, "end");
  await phone.setOnline(true);
  const banner = phone.getText("Blocked by a failed entry");
  await banner.waitFor();
  await expect(phone.getButton("Send again")).not.toBeInViewport();

  await banner.click();
  await expect(phone.getButton("Send again")).toBeInViewport();
  await expect(phone.getButton("Go to the newest entry")).toBeVisible();
});
