import {
  expect,
  listPublishedBodies,
  test,
  TICKER_TITLE,
} from "./support/fixtures.js";

async function readMailedCode(server, user) {
  const { text } = await server.mailbox.waitForMessage(user.email);
  return text.match(/\d{6}/)[0];
}

async function submitCode(phone, code) {
  await phone.getField("Code").fill(code);
  await phone.tap("Verify");
}

test.describe("with two-factor enabled", () => {
  let user;
  let phone;

  test.beforeEach(async ({ server, editor, openPhone }) => {
    user = await server.createUser({ mfaEnabled: true });
    await server.addMember({
      workspaceId: editor.workspaceId,
      userId: user.id,
    });
    phone = await openPhone();
    await phone.submitCredentials(user);
  });

  test("a wrong code stays on the code step, and the right one opens the list", async ({
    server,
  }) => {
    const code = await readMailedCode(server, user);
    await submitCode(phone, code === "000000" ? "000001" : "000000");
    await expect(phone.getText("Code invalid")).toBeVisible();
    await expect(phone.getText("Enter your code")).toBeVisible();

    await submitCode(phone, `${code.slice(0, 3)} ${code.slice(3)}`);
    await expect(phone.tickerRows).toContainText(TICKER_TITLE);
  });

  test("Send a new code mails a code that signs in", async ({ server }) => {
    await readMailedCode(server, user);
    await phone.tap("Send a new code");
    await expect(phone.getText("A new code is on its way.")).toBeVisible();

    await submitCode(phone, await readMailedCode(server, user));
    await expect(phone.tickerRows).toContainText(TICKER_TITLE);
  });
});

test("a wrong password shows wrong credentials", async ({
  editor,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.submitCredentials({
    ...editor.user,
    password: `${editor.user.password}x`,
  });
  await expect(phone.getText("Wrong credentials")).toBeVisible();
});

test("signing in offline asks for a connection", async ({
  editor,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setOnline(false);
  await phone.submitCredentials(editor.user);
  await expect(phone.getText("Offline: connect to sign in.")).toBeVisible();
});

test("an email with capitals and outer spaces signs in", async ({
  editor,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.submitCredentials({
    ...editor.user,
    email: ` ${editor.user.email.toUpperCase()} `,
  });
  await expect(phone.tickerRows).toContainText(TICKER_TITLE);
});

test("sign-in links to the password reset page", async ({ openPhone }) => {
  const { context, page } = await openPhone();
  const [resetPage] = await Promise.all([
    context.waitForEvent("page"),
    page.getByRole("link", { name: "Forgot your password?" }).click(),
  ]);
  await expect(resetPage).toHaveURL(/\/dashboard\/reset/);
  await expect(resetPage.getByLabel("Email")).toBeVisible();
});

test("an expired session keeps the queue through a restart, and signing in resumes it in order", async ({
  server,
  editor,
  colleague,
  phone,
}) => {
  await phone.setOnline(false);
  await phone.sendEntry("Entry A");
  await phone.sendEntry("Entry B");
  await server.expireSessions(editor.user.id);
  await phone.setOnline(true);
  await expect(phone.getText("Your session has expired")).toBeVisible();

  await phone.start();
  await expect(phone.getField("Email")).toHaveValue(editor.user.email);
  await phone.submitCredentials(editor.user);
  await expect
    .poll(() => listPublishedBodies(colleague))
    .toEqual(["Entry A", "Entry B"]);
  await expect(phone.body).toBeVisible();
});

test("the editor can postpone signing in again and go on writing", async ({
  server,
  editor,
  phone,
}) => {
  await server.expireSessions(editor.user.id);
  await phone.tap("Later");
  await phone.sendEntry("Entry A");
  await expect(phone.getEntry("Entry A")).toContainText(
    "Waits for you to sign in.",
  );
  await expect(phone.getButton("Sign in")).toBeVisible();
});
