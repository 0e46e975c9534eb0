import { useStore } from "zustand";
import { useServices } from "@shared/hooks/useServices";

export function useSession(selector) {
  return useStore(useServices().session.store, selector);
}

export function useHasToken() {
  return useSession((state) => state.token !== null);
}
