import { useEffect, useState } from 'react';
import { useAdapters } from '../context/adapters';

interface Loaded<Value> {
  value?: Value;
  error?: unknown;
}

/** Runs `load` whenever it or `cause` changes, keeping the last result until the next arrives. */
export function useLoaded<Value>(
  load: () => Promise<Value>,
  cause?: unknown,
): Loaded<Value> & { retry: () => void } {
  const { logError } = useAdapters().system;
  const [loaded, setLoaded] = useState<Loaded<Value>>({});
  const [tries, setTries] = useState(0);
  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setLoaded({ value }),
      (error: unknown) => {
        logError(error);
        if (isCurrent) setLoaded({ error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, cause, logError, tries]);
  return { ...loaded, retry: () => setTries(tries + 1) };
}
