export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function createSystemClock() {
  return { now: Date.now, setTimeout, clearTimeout };
}

/** Returns the clock's time plus `offsetMs` in ISO 8601. These timestamps sort as strings. */
export function getTimestamp(clock, offsetMs = 0) {
  return new Date(clock.now() + offsetMs).toISOString();
}

/**
 * Runs `task` now and again `intervalMs` after each run ends, so runs never overlap.
 * The returned function stops the loop and resolves when the current run has ended.
 */
export function startLoop({ clock, intervalMs, task, onError }) {
  let isStopped = false;
  let timer;
  let currentRun;

  async function runTask() {
    try {
      await task();
    } catch (error) {
      onError(error);
    }
    if (!isStopped) timer = clock.setTimeout(startRun, intervalMs);
  }

  function startRun() {
    currentRun = runTask();
  }

  startRun();
  return function stopLoop() {
    isStopped = true;
    clock.clearTimeout(timer);
    return currentRun;
  };
}
