import { createSecureTokenStore } from "@app/platform/secureTokenStore.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { keychain } from "../support/doubles/secureStore.js";

const TOKEN = "session-token";

beforeEach(() => createSecureTokenStore().write(TOKEN));

test("the token survives a restart", async () => {
  expect(await createSecureTokenStore().read()).toBe(TOKEN);
});

test("the token is not written to AsyncStorage", async () => {
  const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(records)).not.toContain(TOKEN);
});

test("the token can be read while the phone is locked", async () => {
  keychain.lockState = "locked";

  expect(await createSecureTokenStore().read()).toBe(TOKEN);
});

test("clear removes the token", async () => {
  await createSecureTokenStore().clear();

  expect(await createSecureTokenStore().read()).toBeNull();
});

test("a token from an earlier installation is discarded", async () => {
  await AsyncStorage.clear();

  expect(await createSecureTokenStore().read()).toBeNull();
  expect(keychain.values.size).toBe(0);
});

test("a storage read error is not mistaken for a new installation", async () => {
  const tokenStore = createSecureTokenStore();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("database is locked"));

  await expect(tokenStore.read()).rejects.toThrow("database is locked");
  expect(await tokenStore.read()).toBe(TOKEN);
});
