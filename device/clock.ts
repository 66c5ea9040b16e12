import { getCalendars } from 'expo-localization';
import type { Clock } from '../services/phone';

const LONGEST_NAP_MS = 60_000;

export const clock: Clock = {
  now: () => Date.now(),
  steady: () => Math.floor(performance.now()),
  timeZone: () => getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,

  // In short naps, because one long timer would not notice the phone's clock being changed.
  wakeAt(instant, wake) {
    const nap = (): ReturnType<typeof setTimeout> =>
      setTimeout(
        () => {
          if (Date.now() >= instant) wake();
          else timer = nap();
        },
        Math.min(instant - Date.now(), LONGEST_NAP_MS),
      );
    let timer = nap();
    return () => clearTimeout(timer);
  },
};
