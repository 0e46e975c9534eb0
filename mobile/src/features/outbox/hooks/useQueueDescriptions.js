import { useMemo } from "react";
import { describeQueue } from "../utils/describeQueue";
import { useOutbox } from "./useOutbox";

export function useQueueDescriptions() {
  const state = useOutbox();
  return useMemo(() => describeQueue(state), [state]);
}
