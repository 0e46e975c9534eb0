import AsyncStorage from "@react-native-async-storage/async-storage";
import { Paths } from "expo-file-system";
import { imageManipulator } from "./doubles/imageManipulator.js";
import { imagePicker } from "./doubles/imagePicker.js";
import { network } from "./doubles/network.js";
import { keychain } from "./doubles/secureStore.js";
import missingOnHermes from "./missingOnHermes.json";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => require("./doubles/crypto.js"));
jest.mock("expo-image-manipulator", () =>
  require("./doubles/imageManipulator.js"),
);
jest.mock("expo-image-picker", () => require("./doubles/imagePicker.js"));
jest.mock("expo-secure-store", () => require("./doubles/secureStore.js"));

function deleteProperties(target, names) {
  for (const name of names) {
    delete target[name];
  }
}

network.install();

deleteProperties(globalThis, missingOnHermes.globals);
for (const [owner, names] of Object.entries(missingOnHermes.staticMembers)) {
  deleteProperties(globalThis[owner], names);
}
for (const [owner, names] of Object.entries(missingOnHermes.instanceMethods)) {
  deleteProperties(globalThis[owner].prototype, names);
}

// Every test starts on a fresh installation.
beforeEach(async () => {
  await AsyncStorage.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
    entry.delete();
  }
  imageManipulator.reset();
  imagePicker.reset();
  keychain.reset();
  network.reset();
});
