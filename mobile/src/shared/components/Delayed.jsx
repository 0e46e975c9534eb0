import { useEffect, useState } from "react";

/** Renders `children` from `delayMs` after mounting, or from the first time `isImmediate` is true. */
export default function Delayed({ delayMs, isImmediate, children }) {
  const [isVisible, setIsVisible] = useState(isImmediate);
  if (isImmediate && !isVisible) setIsVisible(true);

  useEffect(() => {
    const timerId = setTimeout(() => setIsVisible(true), delayMs);
    return () => clearTimeout(timerId);
  }, [delayMs]);

  return isVisible ? children : null;
}
