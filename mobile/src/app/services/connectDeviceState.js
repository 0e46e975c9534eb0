import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { subscribeToConnectivity } from "@shared/libs/netInfo";

/** Feeds connectivity and app state to `outbox` and to the queries. Returns the disconnect function. */
export function connectDeviceState(outbox) {
  function handleAppState(appState) {
    // iOS reports "inactive" for a pulled-down notification shade, where sending continues.
    const isForeground = appState !== "background";
    outbox.setForeground(isForeground);
    focusManager.setFocused(isForeground);
  }

  handleAppState(AppState.currentState);
  const appStateSubscription = AppState.addEventListener(
    "change",
    handleAppState,
  );
  const unsubscribeFromConnectivity = subscribeToConnectivity(outbox.setOnline);
  // The outbox knows better than NetInfo, since a response from /health overrules it.
  const unsubscribeFromOutbox = outbox.store.subscribe((state) =>
    onlineManager.setOnline(state.isOnline),
  );

  return function disconnectDeviceState() {
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
    unsubscribeFromOutbox();
  };
}
