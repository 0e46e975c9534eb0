// Stands in for expo-secure-store, with the iOS keychain's behaviour on a locked phone.
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = {
  values: new Map(),
  /** "unlocked", "locked", or "restarted" (not unlocked since it was switched on). */
  lockState: "unlocked",

  reset() {
    this.values.clear();
    this.lockState = "unlocked";
  },
};

function assertAccessible(key, { keychainAccessible } = {}) {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`Invalid key provided to SecureStore: ${key}`);
  }
  const isAccessible =
    keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
      ? keychain.lockState !== "restarted"
      : keychain.lockState === "unlocked";
  if (!isAccessible) {
    throw new Error("User interaction is not allowed.");
  }
}

export function getItem(key, options) {
  assertAccessible(key, options);
  return keychain.values.get(key) ?? null;
}

export function setItem(key, value, options) {
  assertAccessible(key, options);
  keychain.values.set(key, value);
}

export async function getItemAsync(key, options) {
  return getItem(key, options);
}

export async function setItemAsync(key, value, options) {
  setItem(key, value, options);
}

export async function deleteItemAsync(key) {
  keychain.values.delete(key);
}
