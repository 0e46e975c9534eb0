import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "@shared/hooks/useServices";

function skipSubscription() {
  return () => {};
}

export function useOutbox(selector) {
  return useStore(useServices().outboxViewStore, selector);
}

/** Like useOutbox, but a screen that lies under another is not rendered again for each Send. */
export function useOutboxWhileFocused(selector) {
  const store = useServices().outboxViewStore;
  const isFocused = useIsFocused();
  const pausableStore = useMemo(
    () => (isFocused ? store : { ...store, subscribe: skipSubscription }),
    [store, isFocused],
  );
  return useStore(pausableStore, selector);
}
