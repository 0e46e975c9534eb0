// The events that iOS and Android send to the app.
import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

export function changeAppState(appState) {
  act(() =>
    DeviceEventEmitter.emit("appStateDidChange", { app_state: appState }),
  );
}

export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
}
