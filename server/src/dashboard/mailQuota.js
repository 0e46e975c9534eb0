import { getTimestamp, HOUR_MS } from "../time.js";

/** Counts one message under `key`. Resolves to false once this hour's count exceeds `limit`. */
export async function consumeMailQuota({ stores, clock, key, limit }) {
  const { count } = await stores.rateLimits.incrementCounter({
    key,
    now: getTimestamp(clock),
    expiresAt: getTimestamp(clock, HOUR_MS),
  });
  return count <= limit;
}
