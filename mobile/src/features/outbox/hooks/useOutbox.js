import { useStore } from "zustand";
import { useServices } from "@shared/hooks/useServices";

export function useOutbox(selector) {
  return useStore(useServices().outbox.store, selector);
}
