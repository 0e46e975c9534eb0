import {
  expect,
  listPublishedBodies,
  test as base,
  TICKER_TITLE,
} from "./support/fixtures.js";
import { readTextsInVisualOrder } from "./support/phone.js";

const test = base.extend({
  async openList({ openPhone, editor }, provide) {
    await provide(async (user = editor.user) => {
      const phone = await openPhone();
      await phone.signIn(user);
      return phone;
    });
  },
});

async function listTitles(phone) {
  const texts = await readTextsInVisualOrder(phone.tickerRows);
  return texts.map((text) => text.split("\n")[0]);
}

test("a workspace without tickers shows the empty message", async ({
  server,
  openList,
}) => {
  const user = await server.createUser();
  await server.addMember({
    workspaceId: (await server.createWorkspace()).id,
    userId: user.id,
  });
  const phone = await openList(user);
  await expect(
    phone.getText("No tickers yet; create one in the dashboard."),
  ).toBeVisible();
});

test("an account without a workspace is told to ask for an invitation", async ({
  server,
  openList,
}) => {
  const phone = await openList(await server.createUser());
  await expect(phone.getText("Ask an admin of your team")).toBeVisible();
});

test("running tickers are listed first, then scheduled, then ended", async ({
  server,
  editor: { workspaceId },
  openList,
}) => {
  await server.changeTickerState(
    (await server.createTicker({ workspaceId, title: "Semi-final" })).id,
    "end",
  );
  await server.createTicker({
    workspaceId,
    title: "Parade",
    startsAt: new Date(Date.now() + 3_600_000).toISOString(),
  });
  const phone = await openList();
  await expect
    .poll(() => listTitles(phone))
    .toEqual([TICKER_TITLE, "Parade", "Semi-final"]);
});

test("the switcher shows another workspace's tickers without signing out", async ({
  addWorkspace,
  openList,
}) => {
  await addWorkspace({ name: "Riverside FC", title: "Derby", role: "desk" });
  const phone = await openList();
  await phone.tap("Switch workspace");
  await phone.dialog.getByRole("radio", { name: "Riverside FC Desk" }).click();
  await expect.poll(() => listTitles(phone)).toEqual(["Derby"]);
});

test("the active workspace is remembered across a restart", async ({
  addWorkspace,
  openList,
}) => {
  await addWorkspace({ name: "Riverside FC", title: "Derby" });
  const phone = await openList();
  await phone.tap("Riverside FC 1 running");
  await phone.start();
  await expect.poll(() => listTitles(phone)).toEqual(["Derby"]);
});

test("a ticker's row and its closed workspace group count its queued items", async ({
  addWorkspace,
  editor,
  openThread,
}) => {
  await addWorkspace({ name: "Riverside FC", title: "Derby" });
  const phone = await openThread(editor);
  await phone.setOnline(false);
  await phone.sendEntry("Entry A");
  await phone.sendEntry("Entry B");
  await phone.goBack();
  await expect(phone.tickerRows).toContainText("2 queued");

  await phone.tap("Riverside FC 1 running");
  await expect(
    phone.getButton("Harbour Post 1 running 2 queued"),
  ).toBeVisible();
});

test("search covers every workspace, groups by workspace, and ignores case and accents", async ({
  addWorkspace,
  openList,
}) => {
  await addWorkspace({ name: "Riverside FC", title: "Demi-finale à Liège" });
  await addWorkspace({ name: "Town Hall", title: "Budget vote" });
  const phone = await openList();
  await phone.tap("Search");
  await phone.page.getByRole("searchbox").fill("FÍNAL ");
  await expect
    .poll(() => listTitles(phone))
    .toEqual([TICKER_TITLE, "Demi-finale à Liège"]);
  expect(await readTextsInVisualOrder(phone.page.getByRole("heading"))).toEqual(
    ["Harbour Post", "Riverside FC"],
  );
});

test("a long Ended section folds until it is expanded", async ({
  server,
  editor: { workspaceId },
  openList,
}) => {
  for (let round = 1; round <= 5; round += 1) {
    await server.changeTickerState(
      (await server.createTicker({ workspaceId, title: `Round ${round}` })).id,
      "end",
    );
  }
  const phone = await openList();
  await expect(phone.tickerRows).toHaveCount(4);
  await phone.tap("Show 2 more");
  await expect(phone.tickerRows).toHaveCount(6);
});

test("after an offline cold start, a ticker never opened can be found and written to", async ({
  addWorkspace,
  openList,
}) => {
  const derbyEditor = await addWorkspace({
    name: "Riverside FC",
    title: "Derby",
  });
  const phone = await openList();
  await phone.getButton("Riverside FC 1 running").waitFor();
  await phone.tickerRows.waitFor();
  await phone.setOnline(false);
  await phone.start();
  await expect(
    phone.getText("Offline · list updated less than a minute ago"),
  ).toBeVisible();

  await phone.tap("Search");
  await phone.page.getByRole("searchbox").fill("derby");
  await phone.openTicker("Derby");
  await phone.sendEntry("Entry A");
  await phone.setOnline(true);
  await expect
    .poll(() => listPublishedBodies(derbyEditor))
    .toEqual(["Entry A"]);
});

test("the list refreshes on return from a thread", async ({
  server,
  editor: { workspaceId },
  phone,
}) => {
  await server.createTicker({ workspaceId, title: "Parade" });
  await phone.goBack();
  await expect(phone.getText("Parade")).toBeVisible();
});

test("the list refreshes on reconnecting", async ({
  server,
  editor: { workspaceId },
  openList,
}) => {
  const phone = await openList();
  await phone.tickerRows.waitFor();
  await phone.setOnline(false);
  await phone.getText("Offline").waitFor();
  await server.createTicker({ workspaceId, title: "Parade" });
  await phone.setOnline(true);
  await expect(phone.getText("Parade")).toBeVisible();
});

test("a removed membership closes the open thread and is explained in the list", async ({
  server,
  editor,
  phone,
}) => {
  await server.removeMember({
    workspaceId: editor.workspaceId,
    userId: editor.user.id,
  });
  await expect(
    phone.getText("You are no longer a member of this workspace."),
  ).toBeVisible();
  await expect(phone.body).not.toBeEditable();

  await phone.goBack();
  await expect(
    phone.getText("You are no longer a member of Harbour Post."),
  ).toBeVisible();
  await expect(phone.tickerRows).toHaveCount(0);
});
