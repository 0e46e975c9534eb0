import { ApiError } from "../errors.js";
import { getTimestamp, MINUTE_MS } from "../time.js";
import { hashToken } from "./secrets.js";

const MAX_FAILURE_COUNT = 10;
const WINDOW_MS = 15 * MINUTE_MS;

/**
 * Limits failed attempts per account within `scope`. The client's IP address plays no part,
 * because a whole press box shares one.
 */
export function createFailureLimiter({ stores, clock, scope }) {
  const getKey = (account) => `${scope}:${hashToken(account)}`;

  function createRateLimitError({ expiresAt }) {
    return new ApiError("rate_limited", `Too many failed ${scope} attempts`, {
      retryAfterSeconds: Math.ceil(
        (Date.parse(expiresAt) - clock.now()) / 1000,
      ),
    });
  }

  async function assertBelowLimit(key) {
    const counter = await stores.rateLimits.findCounter({
      key,
      now: getTimestamp(clock),
    });
    if (counter?.count >= MAX_FAILURE_COUNT)
      throw createRateLimitError(counter);
  }

  async function recordFailure(key) {
    const counter = await stores.rateLimits.incrementCounter({
      key,
      now: getTimestamp(clock),
      expiresAt: getTimestamp(clock, WINDOW_MS),
    });
    if (counter.count > MAX_FAILURE_COUNT) throw createRateLimitError(counter);
  }

  return {
    /** Resolves to the boolean result of `verify()`, or throws rate_limited. */
    async runAttempt(account, verify) {
      const key = getKey(account);
      await assertBelowLimit(key);
      if (await verify()) {
        // Concurrent guesses all pass the first check, so a correct one is checked again.
        await assertBelowLimit(key);
        return true;
      }
      await recordFailure(key);
      return false;
    },

    clearFailures: (account) =>
      stores.rateLimits.deleteCounter(getKey(account)),
  };
}
