import { useRef, useState } from 'react';
import { type Attempt, useAttempt } from '../context/attempt';

/** Attempts one action at a time, so that a double tap cannot start a second. */
export function useSoleAttempt(): Attempt {
  const attempt = useAttempt();
  const isRunning = useRef(false);
  return async (action) => {
    if (isRunning.current) return false;
    isRunning.current = true;
    const succeeded = await attempt(action);
    isRunning.current = false;
    return succeeded;
  };
}

/** The same, for actions slow enough to show that they are under way. */
export function useTask() {
  const attempt = useSoleAttempt();
  const [busy, setBusy] = useState(false);
  const run: Attempt = (action) =>
    attempt(() => {
      setBusy(true);
      return action().finally(() => setBusy(false));
    });
  return { busy, run };
}
