import { useEffect, useState } from "react";

/** Renders `children` once it has been mounted for `delayMs`, or while `isImmediate`, so that brief states do not flash. */
export default function Delayed({ delayMs, isImmediate, children }) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timerId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timerId);
  }, [delayMs]);

  return hasElapsed || isImmediate ? children : null;
}
