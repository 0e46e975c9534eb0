import { useEffect, useState } from "react";

/** Renders `children` once it has been mounted for `delayMs`, so that brief states do not flash. */
export default function Delayed({ delayMs, children }) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timerId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timerId);
  }, [delayMs]);

  return hasElapsed ? children : null;
}
