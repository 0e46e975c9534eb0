import FakeTimers from "@sinonjs/fake-timers";

/** A clock that stands still, so no job or timeout runs until a test asks for it. */
export function createTestClock({ now = Date.UTC(2027, 4, 22, 15) } = {}) {
  const timers = FakeTimers.createClock(now);
  return {
    now: () => timers.now,
    setTimeout: timers.setTimeout,
    clearTimeout: timers.clearTimeout,
    /** Moves the time without firing timers. */
    shiftTime: (offsetMs) => timers.setSystemTime(timers.now + offsetMs),
    /** Moves the time and fires the timers that fall due. */
    advanceTimers: timers.tick,
  };
}
