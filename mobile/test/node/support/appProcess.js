import { createPendingPromise, waitForMs } from "./promises.js";

/**
 * One launch of the app, which can be killed immediately before or after any I/O
 * call. After the kill no call starts and no result arrives.
 */
export function createAppProcess({ clock, diskLatencyMs, onKill }) {
  let isAlive = true;
  let remainingSteps = Infinity;

  function kill() {
    if (!isAlive) return;
    isAlive = false;
    onKill();
  }

  // Returns false if the process is dead after this step.
  function countStep() {
    if (remainingSteps === 0) kill();
    remainingSteps -= 1;
    return isAlive;
  }

  function guardCall(call) {
    return async (...callArguments) => {
      if (!countStep()) return createPendingPromise();
      const result = call(...callArguments);
      await Promise.allSettled([result]);
      return countStep() ? result : createPendingPromise();
    };
  }

  /** Returns the async `methodNames` of `target`, delayed by `diskLatencyMs` and guarded. */
  function guardDisk(target, methodNames) {
    const guardMethod =
      (name) =>
      async (...callArguments) => {
        if (diskLatencyMs > 0) await waitForMs(clock, diskLatencyMs);
        return guardCall(target[name])(...callArguments);
      };
    return Object.fromEntries(
      methodNames.map((name) => [name, guardMethod(name)]),
    );
  }

  return {
    guardCall,
    guardDisk,
    kill,
    isAlive: () => isAlive,
    killAfterSteps(stepCount) {
      remainingSteps = stepCount;
    },
  };
}
