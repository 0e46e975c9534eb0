import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices } from "@shared/hooks/useServices";

/** Keeps the sender off `entryId`, if there is one, while the component's screen has focus. */
export function useEntryHold(entryId) {
  const { outbox } = useServices();
  useFocusEffect(
    useCallback(
      () => (entryId ? outbox.holdEntry(entryId) : undefined),
      [outbox, entryId],
    ),
  );
}
