import { useMemo } from "react";
import { isFailed } from "../utils/sendOrder";
import { useOutboxWhileFocused } from "./useOutbox";

/** Returns a Map from each value of the item field `groupField` to `{ queuedCount, failedCount }`. */
export function useUnsentCounts(groupField) {
  const items = useOutboxWhileFocused((state) => state.items);

  return useMemo(() => {
    const countsByGroup = new Map();
    for (const item of items) {
      const counts = countsByGroup.get(item[groupField]) ?? {
        queuedCount: 0,
        failedCount: 0,
      };
      if (isFailed(item)) counts.failedCount += 1;
      else counts.queuedCount += 1;
      countsByGroup.set(item[groupField], counts);
    }
    return countsByGroup;
  }, [items, groupField]);
}
