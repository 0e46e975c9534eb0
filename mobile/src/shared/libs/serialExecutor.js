/** Returns a function that runs async tasks one at a time, in call order. */
export function createSerialExecutor() {
  let previousTask = Promise.resolve();

  return function runSerially(task) {
    const result = previousTask.then(task);
    // The caller receives the rejection; the next task runs regardless.
    previousTask = result.catch(() => {});
    return result;
  };
}
