export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => {
    Object.assign(deferred, { resolve, reject });
  });
  return deferred;
}

/** Returns a promise that never settles. */
export function createPendingPromise() {
  return new Promise(() => {});
}

export function waitForMs(clock, delayMs) {
  return new Promise((resolve) => clock.setTimeout(resolve, delayMs));
}
