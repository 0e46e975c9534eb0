import { replaceEqualDeep } from "@tanstack/react-query";
import { useRef } from "react";
import { describeQueue } from "../utils/describeQueue";
import { useOutbox } from "./useOutbox";

// Every pending row reads the descriptions, so they are computed once per state.
const descriptionsByState = new WeakMap();

function selectDescriptions(state) {
  if (!descriptionsByState.has(state))
    descriptionsByState.set(state, describeQueue(state));
  return descriptionsByState.get(state);
}

export function useQueueDescriptions() {
  return useOutbox(selectDescriptions);
}

/** Returns the description of the item `localId`, or undefined if it is not in the queue. */
export function useItemDescription(localId) {
  const lastDescription = useRef(undefined);

  return useOutbox((state) => {
    const description = selectDescriptions(state).findLast(
      ({ item }) => item.localId === localId,
    );
    // An equal description keeps its identity, so that its row is not rendered again.
    lastDescription.current = replaceEqualDeep(
      lastDescription.current,
      description,
    );
    return lastDescription.current;
  });
}

/** Returns the description of the item that a pending entry is waiting on. */
export function useEntryDescription({ pending }) {
  return useItemDescription((pending.failedItem ?? pending.items[0]).localId);
}
