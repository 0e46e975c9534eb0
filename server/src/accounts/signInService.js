import { ApiError } from "../errors.js";
import { getTimestamp, MINUTE_MS } from "../time.js";
import { parseInput } from "../validation.js";
import { challengeResponseSchema } from "./accountSchemas.js";
import { createFailureLimiter } from "./failureLimiter.js";
import { generateMfaCode, generateToken, hashToken } from "./secrets.js";

const CODE_LIFETIME_MINUTES = 5;
const MAX_CODE_ATTEMPT_COUNT = 5;

// Six digits are easy to enumerate, so the hash includes challengeId, which is not stored.
function hashCode({ challengeId, code }) {
  return hashToken(`${challengeId}:${code}`);
}

export function createSignInService({
  stores,
  users,
  sessions,
  mailer,
  i18n,
  clock,
}) {
  const limiter = createFailureLimiter({ stores, clock, scope: "code" });

  async function sendChallenge(user) {
    const challengeId = generateToken();
    const code = generateMfaCode();
    const t = i18n.getFixedT(user.locale, "accounts");
    // Mail goes first, so that a failed delivery leaves the previous code valid.
    await mailer.sendMail({
      to: user.email,
      subject: t("codeMail.subject"),
      text: t("codeMail.text", { code, minutes: CODE_LIFETIME_MINUTES }),
    });
    await stores.challenges.replaceChallenge({
      id: hashToken(challengeId),
      userId: user.id,
      codeHash: hashCode({ challengeId, code }),
      expiresAt: getTimestamp(clock, CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    return challengeId;
  }

  async function redeemChallenge(challenge, response) {
    const isMatch =
      challenge.attemptCount <= MAX_CODE_ATTEMPT_COUNT &&
      challenge.expiresAt > getTimestamp(clock) &&
      challenge.codeHash === hashCode(response);
    return isMatch && stores.challenges.deleteChallenge(challenge.id);
  }

  return {
    /** Resolves to `{ token }`, or to `{ step: "mfa_required", challengeId }` after mailing a code. */
    async submitPassword(credentials) {
      const user = await users.verifyCredentials(credentials);
      return user.mfaEnabled
        ? { step: "mfa_required", challengeId: await sendChallenge(user) }
        : { token: await sessions.createSession(user.id) };
    },

    async submitCode(input) {
      const response = parseInput(challengeResponseSchema, input);
      const challenge = await stores.challenges.recordAttempt(
        hashToken(response.challengeId),
      );
      const isValid =
        challenge &&
        (await limiter.runAttempt(challenge.userId, () =>
          redeemChallenge(challenge, response),
        ));
      if (!isValid) {
        throw new ApiError(
          "code_invalid",
          "The code is wrong, used or expired",
        );
      }
      return { token: await sessions.createSession(challenge.userId) };
    },
  };
}
