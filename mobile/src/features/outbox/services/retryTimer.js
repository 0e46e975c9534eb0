const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;
const HEALTH_CHECK_INTERVAL_MS = 15_000;

/** The sender's only timer: a backoff delay or the interval between health checks. */
export function createRetryTimer({ store, clock, onElapsed }) {
  let timer = null;
  let backoffMs = INITIAL_BACKOFF_MS;

  function clearTimer() {
    if (timer === null) return;
    clock.clearTimeout(timer);
    timer = null;
    store.setState({ nextAttemptAt: null });
  }

  function startTimer(delayMs) {
    timer = clock.setTimeout(() => {
      clearTimer();
      onElapsed();
    }, delayMs);
  }

  return {
    isRunning: () => timer !== null,
    scheduleHealthCheck: () => startTimer(HEALTH_CHECK_INTERVAL_MS),
    scheduleRetry() {
      startTimer(backoffMs);
      store.setState({ nextAttemptAt: clock.now() + backoffMs });
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    },
    resetBackoff() {
      clearTimer();
      backoffMs = INITIAL_BACKOFF_MS;
    },
  };
}
