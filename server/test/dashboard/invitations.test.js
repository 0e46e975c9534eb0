import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, it } from "node:test";
import { DAY_MS } from "../../src/time.js";
import { OPERATOR } from "../../src/workspaces/access.js";
import { describeBackend } from "../support/describeApi.js";
import {
  openDashboard,
  readMailedPath,
  signInMember,
} from "./support/dashboardClient.js";

describeBackend("postgres", "invitations", (fixture) => {
  let admin;
  let guest;
  let workspaceId;

  beforeEach(async () => {
    ({ workspaceId } = fixture.editor);
    admin = await signInMember(fixture, "admin");
    guest = await openDashboard(fixture.server);
  });

  const submitInvitation = (email) =>
    admin.submitForm(`/workspaces/${workspaceId}/invitations`, {
      email,
      role: "desk",
    });

  async function sendInvitation(email = `${randomUUID()}@example.test`) {
    await submitInvitation(email);
    return { email, path: await readMailedPath(fixture.server, email) };
  }

  const acceptInvitation = (path, fields) =>
    guest.submitForm(path, {
      displayName: "Noor Haddad",
      password: randomUUID(),
      ...fields,
    });

  async function getRole(email) {
    const members = await fixture.server.services.workspaces.listMembers({
      actor: OPERATOR,
      workspaceId,
    });
    return members.find((member) => member.email === email)?.role;
  }

  it("creates an account with the invited address and role, whatever the form says", async () => {
    const { email, path } = await sendInvitation();
    await acceptInvitation(path, {
      email: "other@example.test",
      role: "admin",
    });

    assert.equal(await getRole(email), "desk");
    assert.equal(await guest.isSignedIn(), true);
  });

  it("lets an existing account accept after signing in", async () => {
    const user = await fixture.server.createUser();
    const { path } = await sendInvitation(user.email);
    await guest.signIn(user);
    assert.equal(await getRole(user.email), undefined);

    await guest.submitForm(path);
    assert.equal(await getRole(user.email), "desk");
  });

  it("gives the link's holder no power over an existing account", async () => {
    const user = await fixture.server.createUser();
    const { path } = await sendInvitation(user.email);

    assert.equal((await acceptInvitation(path)).status, 403);
    assert.equal(
      (await admin.submitForm(path, { password: randomUUID() })).status,
      403,
    );
    assert.equal((await guest.signIn(user)).status, 200);
  });

  it("keeps the link when the form is invalid", async () => {
    const { path } = await sendInvitation();
    const { fieldMessages } = await acceptInvitation(path, {
      displayName: " ",
      password: "short",
    });

    assert.deepEqual(Object.keys(fieldMessages).sort(), [
      "displayName",
      "password",
    ]);
    assert.equal((await acceptInvitation(path)).status, 200);
  });

  for (const [event, causeEvent] of Object.entries({
    "it was used": ({ path }) => acceptInvitation(path),
    "seven days have passed": () => fixture.clock.shiftTime(7 * DAY_MS),
    "a newer one was sent": ({ email }) => sendInvitation(email),
    "its sender was removed": () =>
      fixture.server.removeMember({ workspaceId, userId: admin.user.id }),
    "its sender is no longer an admin": () =>
      fixture.server.addMember({
        workspaceId,
        userId: admin.user.id,
        role: "desk",
      }),
    "it was withdrawn": async () => {
      const { text } = await admin.getPage(
        `/workspaces/${workspaceId}/members`,
      );
      await admin.submitForm(text.match(/\/dashboard([^"]+\/revoke)/)[1]);
    },
  })) {
    it(`refuses a link once ${event}`, async () => {
      const invitation = await sendInvitation();
      await causeEvent(invitation);
      assert.equal((await acceptInvitation(invitation.path)).status, 410);
    });
  }

  it("refuses to invite a member", async () => {
    const { message } = await submitInvitation(
      fixture.editor.user.email.toUpperCase(),
    );
    assert.match(message, /already a member/);
  });

  it("refuses an address that would add a mail header or a recipient", async () => {
    for (const email of [
      "a@example.test\r\nBcc: b@example.test",
      "a@example.test, b@example.test",
    ]) {
      assert.match(
        (await submitInvitation(email)).fieldMessages.email,
        /one email address/,
      );
    }
  });

  it("writes to an existing account in its own language", async () => {
    const { email } = await fixture.server.createUser({ locale: "de" });
    await submitInvitation(email);
    assert.match(
      (await fixture.server.mailbox.waitForMessage(email)).subject,
      /^Einladung/,
    );
  });
});

describeBackend("postgres", "invitations without a mail server", (fixture) => {
  it("reports the failure and lists no invitation", async () => {
    const admin = await signInMember(fixture, "admin");
    const path = `/workspaces/${fixture.editor.workspaceId}`;
    await fixture.server.mailbox.close();

    const { status } = await admin.submitForm(`${path}/invitations`, {
      email: "noor@example.test",
      role: "editor",
    });
    assert.equal(status, 503);
    assert.doesNotMatch((await admin.getPage(`${path}/members`)).text, /noor@/);
  });
});
