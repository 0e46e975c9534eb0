import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { startPublisherSite } from "../../../dev/publisher/publisherSite.js";
import {
  openMailedLink,
  pressButton,
  signInToDashboard,
  submitForm,
} from "../web/support/dashboard.js";
import { test as base, expect } from "./support/fixtures.js";

const TITLE = "Harbour regatta";

// Overriding a worker fixture gives this file a worker of its own, and so an empty database.
const test = base.extend({
  server: [({ server }, provide) => provide(server), { scope: "worker" }],
});

async function runAdminCommand({ databaseUrl }, commandLine, input) {
  const run = promisify(execFile)(
    "npm",
    ["run", "-s", "admin", "--", ...commandLine.split(" "), "--json"],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
  run.child.stdin.end(input);
  return JSON.parse((await run).stdout);
}

test("a team goes from an empty database to a reader's screen", async ({
  browser,
  server,
  openPhone,
}) => {
  test.slow();
  const admin = { email: "admin@example.test", password: randomUUID() };
  const editor = { email: "editor@example.test", password: randomUUID() };
  const [deskPage, editorPage, readerPage] = await Promise.all(
    Array.from({ length: 3 }, () => browser.newPage()),
  );
  const embed = readerPage.frameLocator("iframe");
  const phone = await openPhone();

  await test.step("the operator creates one admin", async () => {
    expect(await server.services.users.listUsers()).toEqual([]);
    const workspace = await runAdminCommand(
      server,
      "workspace create --name Courier",
    );
    await runAdminCommand(
      server,
      `user create --email ${admin.email} --name Jonas`,
      admin.password,
    );
    await runAdminCommand(
      server,
      `member add --workspace ${workspace.id} --email ${admin.email} --role admin`,
    );
  });

  await test.step("the admin invites an editor, who sets a password", async () => {
    await deskPage.goto(server.url);
    await signInToDashboard(deskPage, admin);
    await deskPage.getByRole("link", { name: "Members" }).click();
    await submitForm(deskPage, { Email: editor.email }, "Send invitation");
    await expect(deskPage.getByText("Invitation sent")).toBeAttached();

    await openMailedLink(editorPage, server, editor.email);
    await submitForm(
      editorPage,
      { "Your name": "Noor Haddad", "New password": editor.password },
      "Accept invitation",
    );
    await expect(editorPage.getByText("No tickers yet")).toBeVisible();
  });

  await test.step("the admin creates a ticker and embeds it on another origin", async () => {
    await deskPage.getByRole("link", { name: "Tickers" }).click();
    await deskPage.getByRole("link", { name: "New ticker" }).click();
    await submitForm(deskPage, { Title: TITLE }, "Create ticker");
    await deskPage.getByRole("link", { name: "Embed" }).click();

    const snippet = await deskPage.getByLabel("Snippet").inputValue();
    const site = await startPublisherSite({ host: "localhost", snippet });
    await readerPage.goto(site.url);
    // With the site closed, a reload could not succeed.
    await site.close();
    await expect(embed.getByText("No entries yet")).toBeVisible();
  });

  await test.step("the editor files from the app, and the reader sees it", async () => {
    await phone.signIn(editor);
    await phone.openTicker(TITLE);
    await phone.sendEntry("The fleet is away");
    await expect(embed.getByRole("article")).toContainText(
      /Noor Haddad\s*The fleet is away/,
    );
  });

  await test.step("the desk pauses the ticker, and the phone says so", async () => {
    await pressButton(deskPage, "Pause");
    await expect(
      phone.getText("The desk has paused this ticker"),
    ).toBeVisible();
    await expect(embed.getByText("Paused")).toBeVisible();
  });

  await Promise.all(
    [deskPage, editorPage, readerPage].map((page) => page.close()),
  );
});
