import { useEffect, useState } from 'react';
import { useAdapters } from '../context/adapters';
import type { WallTime } from '../rules/wallTime';
import type { Unsubscribe } from '../services/signal';
import { wallNow } from '../services/surroundings';

const MINUTE_MS = 60_000;

/** The local time, updated each minute. */
export function useWallNow(): WallTime {
  const { clock } = useAdapters();
  const [wall, setWall] = useState(() => wallNow(clock));
  useEffect(() => {
    let stop: Unsubscribe;
    const waitForNextMinute = () => {
      stop = clock.wakeAt((Math.floor(clock.now() / MINUTE_MS) + 1) * MINUTE_MS, () => {
        setWall(wallNow(clock));
        waitForNextMinute();
      });
    };
    waitForNextMinute();
    return () => stop();
  }, [clock]);
  return wall;
}
