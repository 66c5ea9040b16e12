import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** True for the length of a double tap after `begin`, so that the second tap cannot hit what the first one revealed. */
export function useCooldown({ fromMount = false } = {}): [isCooling: boolean, begin: () => void] {
  const [isCooling, setCooling] = useState(fromMount);
  useEffect(() => {
    if (!isCooling) return;
    const timer = setTimeout(() => setCooling(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isCooling]);
  return [isCooling, () => setCooling(true)];
}
