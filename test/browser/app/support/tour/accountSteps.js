export async function visitSignIn({ phone, strings, accounts, visit }) {
  await visit("sign-in", phone.getText(strings.signIn.tagline));
  await phone.tap(strings.signIn.submit);
  await visit(
    "sign-in-empty-fields",
    phone.getText(strings.signIn.emailRequired),
  );
  await phone.submitCredentials({
    ...accounts.mara,
    password: accounts.sam.password,
  });
  await visit(
    "sign-in-wrong-credentials",
    phone.getText(strings.errors.wrong_credentials),
  );

  await phone.submitCredentials(accounts.priya);
  await phone.getField(strings.code.label).fill("481902");
  await phone.tap(strings.code.submit);
  await visit("code-invalid", phone.getText(strings.errors.code_invalid));
  await phone.goBack();
}

export async function visitTickerList({ phone, strings, accounts, visit }) {
  const { gateway, page } = phone;
  const heldResponses = [];
  gateway.intercept = (request, response, forward) =>
    request.url.endsWith("/tickers") ? heldResponses.push(response) : forward();
  await phone.signIn(accounts.mara);
  await visit("list-loading", page.getByRole("progressbar"));
  gateway.intercept = (_request, response) =>
    response.end("<html>Wi-Fi login</html>");
  heldResponses.forEach((response) => gateway.intercept(null, response));
  await visit("list-error", phone.getText(strings.tickers.loadFailed));
  gateway.intercept = null;
  await phone.tap(strings.tickers.refresh);
  await visit("list", phone.tickerRows);

  await phone.tap(strings.search.title);
  await page.getByRole("searchbox").fill("al");
  await visit("search", phone.tickerRows);
  await page.getByRole("searchbox").fill("regatta");
  await visit("search-empty", phone.getText(strings.search.emptyTitle));
  await phone.goBack();

  await phone.tap(strings.workspaces.switch);
  await visit("workspace-sheet", phone.dialog.getByRole("radio"));
  await phone.dialog.getByRole("radio", { name: "Seaside Marathon" }).click();
  await visit("list-empty", phone.getText(strings.tickers.empty));
  await page.getByRole("button", { name: "Harbour Courier" }).click();
}

export async function visitAccountStates({
  server,
  phone,
  strings,
  accounts,
  visit,
}) {
  const { page } = phone;
  await phone.tap(strings.settings.title);
  await visit("settings", phone.getText(accounts.mara.email));
  await phone.tap(strings.signOut.confirm);
  await visit("sign-out-warning", phone.dialog);
  await phone.tap(strings.signOut.cancel);

  await server.expireSessions(accounts.mara.id);
  await phone.goBack();
  await visit("session-expired", phone.getText(strings.signIn.expired));
  await phone.tap(strings.signIn.postpone);
  await visit(
    "list-session-expired",
    phone.getText(strings.summary.sessionExpired),
  );

  await phone.tap(strings.signIn.submit);
  await phone.signIn(accounts.sam);
  const workspaces = await server.services.workspaces.listWorkspaces();
  const { id: workspaceId } = workspaces.find(
    ({ name }) => name === "Seaside Marathon",
  );
  const { title } = await server.createTicker({
    workspaceId,
    title: "Half marathon",
  });
  await phone.tap(strings.tickers.refresh);
  await phone.openTicker(title);
  await visit("thread-empty", phone.getText(strings.thread.emptyTitle));
  await server.removeMember({ workspaceId, userId: accounts.sam.id });
  await visit(
    "thread-membership-removed",
    phone.getText(strings.closedReason.forbidden),
  );
  await phone.goBack();
  await visit("list-no-workspace", phone.getText(strings.tickers.noWorkspace));

  await phone.tap(strings.settings.title);
  await page.getByRole("button", { name: strings.settings.pending }).click();
  await visit("queue-empty", phone.getText(strings.queue.emptyTitle));
  await phone.goBack();

  // A membership without a name makes the list throw while rendering.
  const malformedAccount = {
    user: accounts.sam,
    memberships: [{ workspaceId }],
  };
  phone.gateway.intercept = (_request, response) =>
    response.end(JSON.stringify(malformedAccount));
  await phone.goBack();
  await visit("crash-recovery", phone.getText(strings.crash.message));
}
