/** Returns `getValue(key, createValue)`, which remembers the values of the last `capacity` keys. */
export function createMemo(capacity) {
  const valuesByKey = new Map();
  return function getValue(key, createValue) {
    if (!valuesByKey.has(key)) valuesByKey.set(key, createValue());
    if (valuesByKey.size > capacity) {
      valuesByKey.delete(valuesByKey.keys().next().value);
    }
    return valuesByKey.get(key);
  };
}

/** Returns `runOnce(key, load)`, with which concurrent callers of one key share one `load()`. */
export function createSingleFlight() {
  const promisesByKey = new Map();
  return function runOnce(key, load) {
    if (!promisesByKey.has(key)) {
      promisesByKey.set(
        key,
        load().finally(() => promisesByKey.delete(key)),
      );
    }
    return promisesByKey.get(key);
  };
}
