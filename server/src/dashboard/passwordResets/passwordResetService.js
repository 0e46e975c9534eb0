import { newPasswordSchema } from "../../accounts/accountSchemas.js";
import { generateToken, hashToken } from "../../accounts/secrets.js";
import { getTimestamp, MINUTE_MS } from "../../time.js";
import { parseInput } from "../../validation.js";
import { DashboardError } from "../formErrors.js";
import { consumeMailQuota } from "../mailQuota.js";
import { createPasswordResetStore } from "./passwordResetStore.js";

const LIFETIME_MINUTES = 60;
const MAX_RESETS_PER_HOUR = 5;

export function createPasswordResetService({
  database,
  stores,
  services: { users },
  mailer,
  i18n,
  clock,
  settings,
}) {
  const store = createPasswordResetStore({ database });

  /** Resolves to the user whose reset link has this token, or to undefined. */
  function findResetUser(token) {
    return store.findUser({
      tokenHash: hashToken(token),
      now: getTimestamp(clock),
    });
  }

  return {
    findResetUser,

    /** Mails a reset link if `email` has an account. */
    async requestReset(email) {
      const user = await users.findUserByEmail(email);
      if (!user) return;
      const key = `reset:${user.id}`;
      if (
        !(await consumeMailQuota({
          stores,
          clock,
          key,
          limit: MAX_RESETS_PER_HOUR,
        }))
      )
        return;

      const token = generateToken();
      await store.replaceReset({
        userId: user.id,
        tokenHash: hashToken(token),
        expiresAt: getTimestamp(clock, LIFETIME_MINUTES * MINUTE_MS),
      });
      const t = i18n.getFixedT(user.locale, "dashboard");
      const url = `${settings.publicUrl}/dashboard/reset/${token}`;
      await mailer.sendMail({
        to: user.email,
        subject: t("resetMail.subject"),
        text: t("resetMail.text", { url, minutes: LIFETIME_MINUTES }),
      });
    },

    /** Ends the user's sessions and opens none, so that signing in still asks for the second factor. */
    async completeReset({ token, password }) {
      const user = await findResetUser(token);
      // A rejected password must not use up the link.
      if (user) parseInput(newPasswordSchema, { password });
      if (!user || !(await store.deleteReset(hashToken(token)))) {
        throw new DashboardError("reset_expired", 410);
      }
      await users.setPassword({ user, password });
    },

    sweepExpired: () => store.deleteExpired(getTimestamp(clock)),
  };
}
