import { useRef, useState } from 'react';
import { useAttempt } from '../context/attempt';

/** Attempts one action at a time, so that a double tap cannot start a second. */
export function useTask() {
  const attempt = useAttempt();
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(action: () => Promise<unknown>): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setBusy(true);
    const succeeded = await attempt(action);
    isRunning.current = false;
    setBusy(false);
    return succeeded;
  }

  return { busy, run };
}
