import { ApiError } from "../errors.js";

// Every conflict means that another write committed, so only sustained contention reaches this.
const MAX_ATTEMPT_COUNT = 100;

/** Repeats an optimistic load-and-save `attempt` while it resolves to undefined, meaning a conflict. */
export async function retryOnConflict(attempt) {
  for (let count = 0; count < MAX_ATTEMPT_COUNT; count += 1) {
    const result = await attempt();
    if (result !== undefined) return result;
  }
  throw new ApiError(
    "rate_limited",
    "Too many concurrent writes to one record",
    {
      retryAfterSeconds: 1,
    },
  );
}
