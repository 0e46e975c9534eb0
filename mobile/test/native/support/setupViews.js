// Replaces the native parts of the libraries that draw the screens.
import "@testing-library/react-native/dont-cleanup-after-each";
import "react-native-gesture-handler/jestSetup";
import { NativeModules } from "react-native";

// NativeWind compiles this file in Metro.
jest.mock("../../../global.css", () => ({}));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-keep-awake", () => require("./doubles/keepAwake.js"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList's jestSetup does the same, but also replaces FlashList with an export that is missing.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ ...measureList(), height: 80 }),
  };
});

// The preset's AppState never emits, so the real one runs on a minimal native module.
jest.unmock("react-native/Libraries/AppState/AppState");
NativeModules.AppState = {
  getConstants: () => ({ initialAppState: "active" }),
  getCurrentAppState() {},
  addListener() {},
  removeListeners() {},
};
