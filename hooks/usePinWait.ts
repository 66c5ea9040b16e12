import { useCallback, useSyncExternalStore } from 'react';
import { useAdapters } from '../context/adapters';
import { useServices } from '../context/services';
import { everyTick } from '../services/surroundings';
import { useSignal } from './useSignal';

const SECOND_MS = 1000;

/** The whole seconds until a PIN may be tried again. */
export function usePinWait(): number {
  const { clock } = useAdapters();
  const lockUntil = useSignal(useServices().lock.pin.state)?.lockUntil ?? 0;
  return useSyncExternalStore(
    useCallback(
      (onTick) => (lockUntil ? everyTick(clock, SECOND_MS / 4, onTick) : () => {}),
      [clock, lockUntil],
    ),
    () => Math.max(0, Math.ceil((lockUntil - clock.steady()) / SECOND_MS)),
  );
}
