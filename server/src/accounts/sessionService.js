import { ApiError } from "../errors.js";
import { DAY_MS, getTimestamp, MINUTE_MS } from "../time.js";
import { generateToken, hashToken } from "./secrets.js";

const SESSION_LIFETIME_MS = 30 * DAY_MS;
// Extending on every request would add a commit to each publish.
const EXTENSION_INTERVAL_MS = MINUTE_MS;

export function createSessionService({ stores, clock }) {
  return {
    /** Resolves to the new session's bearer token. */
    async createSession(userId) {
      const token = generateToken();
      await stores.sessions.insertSession({
        id: hashToken(token),
        userId,
        expiresAt: getTimestamp(clock, SESSION_LIFETIME_MS),
      });
      return token;
    },

    /** Resolves to `{ id, expiresAt, user, memberships }`, or throws session_expired. */
    async authenticateToken(token) {
      const session =
        token && (await stores.sessions.findSession(hashToken(token)));
      if (!session || session.expiresAt <= getTimestamp(clock)) {
        throw new ApiError(
          "session_expired",
          "The token is missing, unknown or expired",
        );
      }

      const remainingMs = Date.parse(session.expiresAt) - clock.now();
      if (SESSION_LIFETIME_MS - remainingMs < EXTENSION_INTERVAL_MS) {
        return session;
      }
      const expiresAt = getTimestamp(clock, SESSION_LIFETIME_MS);
      await stores.sessions.extendSession(session.id, expiresAt);
      return { ...session, expiresAt };
    },

    endSession: (sessionId) => stores.sessions.deleteSession(sessionId),

    endUserSessions: (userId) => stores.sessions.deleteUserSessions(userId),

    async sweepExpiredRecords() {
      const now = getTimestamp(clock);
      await stores.sessions.deleteExpired(now);
      await stores.rateLimits.deleteExpired(now);
    },
  };
}
