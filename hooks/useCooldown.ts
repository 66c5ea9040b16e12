import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/** True for the length of a double tap after `begin`. */
export function useCooldown(): [isCooling: boolean, begin: () => void] {
  const [isCooling, setCooling] = useState(false);
  useEffect(() => {
    if (!isCooling) return;
    const timer = setTimeout(() => setCooling(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isCooling]);
  return [isCooling, () => setCooling(true)];
}
