import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { HOUR_MS } from "../../src/time.js";
import { assertError } from "../support/apiClient.js";
import { describeBackend } from "../support/describeApi.js";
import { openDashboard, readMailedPath } from "./support/dashboardClient.js";

describeBackend("postgres", "password reset", (fixture) => {
  async function requestReset({ email } = fixture.editor.user) {
    const dashboard = await openDashboard(fixture.server);
    await dashboard.submitForm("/reset", { email: ` ${email.toUpperCase()} ` });
    const path = await readMailedPath(fixture.server, email);
    const setPassword = (password = randomUUID()) =>
      dashboard.submitForm(path, { password });
    return { dashboard, setPassword };
  }

  it("replaces the password", async () => {
    const { user } = fixture.editor;
    const { dashboard, setPassword } = await requestReset();
    const password = randomUUID();
    await setPassword(password);

    assert.equal((await dashboard.signIn(user)).status, 401);
    assert.equal((await dashboard.signIn({ ...user, password })).status, 200);
  });

  it("ends the account's sessions", async () => {
    await (await requestReset()).setPassword();
    assertError(
      await fixture.editor.sendRequest("GET", "/me"),
      "session_expired",
    );
  });

  it("does not skip two-factor", async () => {
    const user = await fixture.server.createUser({ mfaEnabled: true });
    const { dashboard, setPassword } = await requestReset(user);
    await setPassword(user.password);

    assert.match((await dashboard.signIn(user)).location, /sign-in\/code/);
    assert.equal(await dashboard.isSignedIn(), false);
  });

  it("accepts a link once, even when it is submitted twice at the same time", async () => {
    const { setPassword } = await requestReset();
    const responses = await Promise.all([setPassword(), setPassword()]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 410]);
  });

  it("refuses a link after an hour", async () => {
    const { setPassword } = await requestReset();
    fixture.clock.shiftTime(HOUR_MS);
    assert.equal((await setPassword()).status, 410);
  });

  it("refuses a link once a newer one was sent", async () => {
    const { setPassword } = await requestReset();
    await requestReset();
    assert.equal((await setPassword()).status, 410);
  });

  it("keeps the link when the password is too short", async () => {
    const { setPassword } = await requestReset();
    assert.match(
      (await setPassword("short")).fieldMessages.password,
      /8 to 256/,
    );
    assert.equal((await setPassword()).status, 200);
  });

  it("answers a known and an unknown address alike", async () => {
    const dashboard = await openDashboard(fixture.server);
    for (const email of [fixture.editor.user.email, "nobody@example.test"]) {
      const { status, location } = await dashboard.submitForm("/reset", {
        email,
      });
      assert.deepEqual(
        { status, location },
        { status: 200, location: "/dashboard/reset/sent" },
      );
    }
  });

  it("mails one account at most five links an hour", async () => {
    const {
      server,
      editor: { user },
    } = fixture;
    const dashboard = await openDashboard(server);
    for (let count = 0; count < 8; count += 1) {
      await dashboard.submitForm("/reset", { email: user.email });
    }
    // Stopping waits for the mail that is still being sent.
    await server.stop();
    await server.start();

    assert.equal(
      server.mailbox.messages.filter(({ to }) => to === user.email).length,
      5,
    );
  });
});
