import assert from "node:assert/strict";
import { it } from "node:test";
import { MINUTE_MS } from "../../src/time.js";
import { assertError, readBody } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

const SUBJECTS_BY_LOCALE = {
  en: "Your Scenewire sign-in code",
  de: "Ihr Anmeldecode für Scenewire",
  fr: "Votre code de connexion Scenewire",
};

describeApi("two-factor sign-in", (fixture) => {
  const createUser = (profile) =>
    fixture.server.createUser({ mfaEnabled: true, ...profile });

  const submitCode = ({ challengeId, code }) =>
    fixture.editor.sendRequest("POST", "/auth/mfa", {
      json: { challengeId, code },
    });

  async function startChallenge(user) {
    const reply = await readBody(fixture.editor.signIn(user));
    const mail = await fixture.server.mailbox.waitForMessage(user.email);
    return {
      reply,
      mail,
      challengeId: reply.challengeId,
      code: mail.text.match(/\d{6}/)[0],
    };
  }

  async function submitWrongCodes(challenge, count) {
    const code = challenge.code === "000000" ? "000001" : "000000";
    for (let index = 0; index < count; index += 1) {
      assertError(await submitCode({ ...challenge, code }), "code_invalid");
    }
  }

  it("returns a challenge and no token for the password alone", async () => {
    const { reply, challengeId } = await startChallenge(await createUser());
    assert.deepEqual(reply, { step: "mfa_required", challengeId });
  });

  it("returns a token for the mailed code", async () => {
    const user = await createUser();
    const { token } = await readBody(submitCode(await startChallenge(user)));

    const profile = await readBody(
      fixture.editor.cloneWith({ token }).getProfile(),
    );
    assert.equal(profile.user.id, user.id);
  });

  for (const [locale, subject] of Object.entries(SUBJECTS_BY_LOCALE)) {
    it(`mails the code in the account's locale: ${locale}`, async () => {
      const { mail } = await startChallenge(await createUser({ locale }));
      assert.equal(mail.subject, subject);
    });
  }

  it("accepts a code typed with a space", async () => {
    const challenge = await startChallenge(await createUser());
    const code = `${challenge.code.slice(0, 3)} ${challenge.code.slice(3)}`;
    assert.equal((await submitCode({ ...challenge, code })).status, 200);
  });

  it("accepts a code once, also when it is submitted twice concurrently", async () => {
    const challenge = await startChallenge(await createUser());
    const responses = await Promise.all([
      submitCode(challenge),
      submitCode(challenge),
    ]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
  });

  it("refuses a code after 5 minutes", async () => {
    const challenge = await startChallenge(await createUser());
    fixture.clock.shiftTime(5 * MINUTE_MS);
    assertError(await submitCode(challenge), "code_invalid");
  });

  it("accepts the right code after 4 wrong ones", async () => {
    const challenge = await startChallenge(await createUser());
    await submitWrongCodes(challenge, 4);
    assert.equal((await submitCode(challenge)).status, 200);
  });

  it("refuses the right code after 5 wrong ones", async () => {
    const challenge = await startChallenge(await createUser());
    await submitWrongCodes(challenge, 5);
    assertError(await submitCode(challenge), "code_invalid");
  });

  it("replaces the code when the user signs in again", async () => {
    const user = await createUser();
    const firstChallenge = await startChallenge(user);
    const secondChallenge = await startChallenge(user);

    assertError(await submitCode(firstChallenge), "code_invalid");
    assert.equal((await submitCode(secondChallenge)).status, 200);
  });

  it("limits wrong codes per account across challenges", async () => {
    const user = await createUser();
    await submitWrongCodes(await startChallenge(user), 5);
    await submitWrongCodes(await startChallenge(user), 5);
    assertError(await submitCode(await startChallenge(user)), "rate_limited");
  });
});
