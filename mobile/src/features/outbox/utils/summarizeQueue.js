import { findNextItem, isFailed } from "./sendOrder.js";

/**
 * Summarizes the outbox `state` for the status line. `status` is the first that
 * applies of "load_failed", "empty", "session_expired", "blocked" (by
 * `failedItem`), "offline", "held", "retrying" and "sending".
 */
export function summarizeQueue(state) {
  const failedItems = state.items.filter(isFailed);
  return {
    status: getStatus(state, failedItems.length),
    pendingCount: state.items.length,
    failedCount: failedItems.length,
    waitingCount: state.items.length - failedItems.length,
    failedItem: failedItems[0] ?? null,
    nextAttemptAt: state.nextAttemptAt,
  };
}

function getStatus(state, failedCount) {
  if (state.loadStatus === "failed") return "load_failed";
  if (state.items.length === 0) return "empty";
  if (state.isSessionExpired) return "session_expired";
  if (failedCount > 0) return "blocked";
  if (!state.isOnline) return "offline";
  if (!findNextItem(state)) return "held";
  return state.nextAttemptAt === null ? "sending" : "retrying";
}
