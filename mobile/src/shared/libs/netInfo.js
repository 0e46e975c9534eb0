import NetInfo from "@react-native-community/netinfo";

/**
 * On iOS NetInfo probes a third-party host by default. Call this once, before anything
 * subscribes to NetInfo, because `configure` drops existing listeners.
 */
export function disableReachabilityProbe() {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

/** Calls `listener(isOnline)` on each change; an unknown state counts as online. Returns the unsubscribe function. */
export function subscribeToConnectivity(listener) {
  return NetInfo.addEventListener((state) =>
    listener(state.isConnected !== false),
  );
}
