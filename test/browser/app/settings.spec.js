import {
  expect,
  listPublishedBodies,
  test,
  TICKER_TITLE,
} from "./support/fixtures.js";

async function openSignOutWarning(phone) {
  await phone.setOnline(false);
  await phone.sendEntry("Entry A");
  await phone.goBack();
  await phone.tap("Settings");
  await phone.tap("Sign out");
}

function readStorage(phone) {
  return phone.page.evaluate(() => JSON.stringify(localStorage));
}

test("signing out with a queue warns and lists the items", async ({
  phone,
}) => {
  await openSignOutWarning(phone);
  await expect(phone.dialog).toContainText(
    new RegExp(`1 entry not sent.*Entry A${TICKER_TITLE}Queued`),
  );
  await phone.tap("Stay signed in");
  await expect(phone.getButton("Pending 1")).toBeVisible();
});

test("one account's queue is unseen and unsent until that account returns", async ({
  editor,
  colleague,
  phone,
}) => {
  await openSignOutWarning(phone);
  await phone.tap("Sign out", phone.dialog);
  await phone.getField("Email").waitFor();
  await phone.setOnline(true);
  await phone.signIn(colleague.user);
  await phone.openTicker(TICKER_TITLE);
  await phone.sendEntry("Entry B");
  await phone.page.getByRole("img", { name: "Published" }).waitFor();
  await expect(phone.entries).toHaveText([/Entry B/]);

  await phone.goBack();
  await phone.tap("Settings");
  await phone.tap("Sign out");
  await phone.signIn(editor.user);
  await expect
    .poll(() => listPublishedBodies(editor))
    .toEqual(["Entry B", "Entry A"]);
});

test("Erase and sign out leaves no token, ticker or text on the phone", async ({
  editor,
  phone,
}) => {
  await openSignOutWarning(phone);
  await phone.dialog.getByRole("checkbox").click();
  await phone.tap("Erase and sign out");
  await phone.getField("Email").waitFor();
  await expect
    .poll(() => readStorage(phone))
    .not.toMatch(
      new RegExp(`token|Entry A|${TICKER_TITLE}|${editor.user.email}`),
    );
});

test("sign-in is in the phone's language, and the list in the account's", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ language: "de" });
  await expect(phone.getButton("Anmelden")).toBeVisible();
  await phone.submitCredentials(await server.createUser({ locale: "fr" }));
  await expect(phone.page.getByRole("heading")).toHaveText("Directs");
});

test("an unsupported phone language falls back to English", async ({
  openPhone,
}) => {
  const phone = await openPhone({ locale: "ja-JP" });
  await expect(phone.getButton("Sign in")).toBeVisible();
});

test("a language chosen offline applies at once, survives a restart and reaches the account", async ({
  editor,
  phone,
}) => {
  await phone.setOnline(false);
  await phone.goBack();
  await phone.tap("Settings");
  await phone.page.getByRole("radio", { name: "Deutsch" }).click();
  await expect(phone.getButton("Abmelden")).toBeVisible();

  await phone.start();
  await expect(phone.getButton("Einstellungen")).toBeVisible();
  await phone.setOnline(true);
  await expect
    .poll(async () => (await editor.getProfile()).body.user.locale)
    .toBe("de");
});
