import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** Reads the focus manager, which `connectDeviceState` drives from AppState. */
export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
}
