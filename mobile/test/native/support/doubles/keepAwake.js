// Stands in for expo-keep-awake.
import { useEffect } from "react";

let lockCount = 0;

export function isScreenKeptAwake() {
  return lockCount > 0;
}

export function useKeepAwake() {
  useEffect(() => {
    lockCount += 1;
    return () => {
      lockCount -= 1;
    };
  }, []);
}
