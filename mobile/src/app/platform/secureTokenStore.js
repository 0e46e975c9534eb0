import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "sessionToken";

// The iOS keychain survives an uninstall and AsyncStorage does not, so a token without this marker
// belongs to an earlier installation.
const INSTALL_MARKER_KEY = "install/marker";

// The default setting throws while the phone is locked and lets a backup move the token.
const KEYCHAIN_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Keeps the session token in the iOS keychain, or encrypted by the Android keystore. */
export function createSecureTokenStore() {
  async function read() {
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await clear();
      return null;
    }
    return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  }

  async function write(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, "1");
  }

  function clear() {
    return SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  }

  return { read, write, clear };
}
