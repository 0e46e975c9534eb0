import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 20_000;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil(getValue) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  for (;;) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}
