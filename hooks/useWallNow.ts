import { useCallback, useSyncExternalStore } from 'react';
import { useAdapters } from '../context/adapters';
import { MINUTE_MS, type WallTime } from '../rules/wallTime';
import { everyTick, wallNow } from '../services/surroundings';

/** The local time, updated each minute. */
export function useWallNow(): WallTime {
  const { clock } = useAdapters();
  return useSyncExternalStore(
    useCallback((onTick) => everyTick(clock, MINUTE_MS, onTick), [clock]),
    () => wallNow(clock),
  );
}
