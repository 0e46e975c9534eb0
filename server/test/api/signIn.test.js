import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { DAY_MS, MINUTE_MS } from "../../src/time.js";
import { assertError, readBody } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

async function failSignIns(client, email, count) {
  for (let index = 0; index < count; index += 1) {
    assertError(
      await client.signIn({ email, password: "incorrect" }),
      "wrong_credentials",
    );
  }
}

describeApi("sign-in and sessions", (fixture) => {
  it("returns a token that identifies the user and their memberships", async () => {
    const { editor } = fixture;
    const { token } = await readBody(editor.signIn(editor.user));

    const { id, email, displayName } = editor.user;
    assert.deepEqual(await readBody(editor.cloneWith({ token }).getProfile()), {
      user: { id, email, displayName, locale: "en", mfaEnabled: false },
      memberships: [
        {
          workspaceId: editor.workspaceId,
          workspaceName: "Harbour Post",
          role: "editor",
        },
      ],
    });
  });

  it("ignores the email address's letter case and outer spaces", async () => {
    const { editor } = fixture;
    const email = ` ${editor.user.email.toUpperCase()}\u00a0`;
    assert.equal((await editor.signIn({ ...editor.user, email })).status, 200);
  });

  it("accepts a password in another Unicode normalization form", async () => {
    const { server, editor } = fixture;
    const password = `é${randomUUID()}`;
    const email = `${randomUUID()}@example.test`;
    await server.services.users.createUser({
      email,
      password,
      displayName: "Zoé",
    });

    const response = await editor.signIn({
      email,
      password: password.normalize("NFD"),
    });
    assert.equal(response.status, 200);
  });

  it("answers an unknown email address like a wrong password", async () => {
    const { editor } = fixture;
    const wrongPassword = await editor.signIn({
      ...editor.user,
      password: "incorrect",
    });
    const unknownEmail = await editor.signIn({
      ...editor.user,
      email: "nobody@example.test",
    });

    assertError(wrongPassword, "wrong_credentials");
    assert.deepEqual(unknownEmail.body, wrongPassword.body);
  });

  it("ends only the session that signs out", async () => {
    const { server, editor } = fixture;
    const secondPhone = editor.cloneWith({
      token: await server.createSession(editor.user.id),
    });

    assert.deepEqual(
      await readBody(editor.sendRequest("POST", "/auth/logout")),
      {},
    );
    assertError(await editor.getProfile(), "session_expired");
    assert.equal((await secondPhone.getProfile()).status, 200);
  });

  it("expires a session 30 days after its last use", async () => {
    const { editor, clock } = fixture;
    clock.shiftTime(29 * DAY_MS);
    await readBody(editor.getProfile());
    clock.shiftTime(29 * DAY_MS);
    await readBody(editor.getProfile());

    clock.shiftTime(30 * DAY_MS);
    assertError(await editor.getProfile(), "session_expired");
  });

  it("changes the locale and no other account field", async () => {
    const { editor } = fixture;
    const profile = await readBody(editor.getProfile());
    const json = { locale: "fr", mfaEnabled: true, displayName: "Other" };
    const expected = { ...profile, user: { ...profile.user, locale: "fr" } };

    assert.deepEqual(
      await readBody(editor.sendRequest("PATCH", "/me", { json })),
      expected,
    );
    assert.deepEqual(await readBody(editor.getProfile()), expected);
  });

  it("refuses an unsupported locale", async () => {
    const response = await fixture.editor.sendRequest("PATCH", "/me", {
      json: { locale: "xx" },
    });
    assertError(response, "validation_failed");
  });

  it("refuses even the right password for 15 minutes after 10 failures", async () => {
    const { editor, clock } = fixture;
    await failSignIns(editor, editor.user.email, 10);

    const response = await editor.signIn(editor.user);
    assertError(response, "rate_limited");
    assert.equal(response.headers.get("retry-after"), "900");

    clock.shiftTime(15 * MINUTE_MS);
    assert.equal((await editor.signIn(editor.user)).status, 200);
  });

  it("limits an unknown email address like a known one", async () => {
    const { editor } = fixture;
    const email = `${randomUUID()}@example.test`;
    await failSignIns(editor, email, 10);
    assertError(
      await editor.signIn({ email, password: "incorrect" }),
      "rate_limited",
    );
  });

  it("answers only 10 of many concurrent wrong passwords", async () => {
    const { editor } = fixture;
    const responses = await Promise.all(
      Array.from({ length: 25 }, () =>
        editor.signIn({ ...editor.user, password: "incorrect" }),
      ),
    );
    assert.deepEqual(responses.map(({ status }) => status).sort(), [
      ...Array(10).fill(401),
      ...Array(15).fill(429),
    ]);
  });

  it("keeps the sessions of a rate-limited account working", async () => {
    const { editor } = fixture;
    await failSignIns(editor, editor.user.email, 10);
    assert.equal((await editor.putNewEntry()).status, 200);
  });

  it("lets 50 editors behind one address sign in after a typo each", async () => {
    const { server, editor } = fixture;
    const statuses = await Promise.all(
      Array.from({ length: 50 }, async () => {
        const user = await server.createUser();
        await failSignIns(editor, user.email, 1);
        return (await editor.signIn(user)).status;
      }),
    );
    assert.deepEqual(statuses, Array(50).fill(200));
  });
});
