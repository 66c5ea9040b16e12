export const PIN_LENGTH = { min: 4, max: 6 };

const TRIES_A_RUN = 5;
const FIRST_WAIT_MS = 30_000;

/** Times are readings of the phone's steady clock, which setting the date cannot move. */
interface Lockout {
  failedAttempts: number;
  lockUntil: number | null;
}

export const NO_LOCKOUT: Lockout = { failedAttempts: 0, lockUntil: null };

const waitAfter = (failures: number): number => FIRST_WAIT_MS * 2 ** (failures / TRIES_A_RUN - 1);

export function afterFailure({ failedAttempts }: Lockout, now: number): Lockout {
  const failures = failedAttempts + 1;
  return {
    failedAttempts: failures,
    lockUntil: failures % TRIES_A_RUN === 0 ? now + waitAfter(failures) : null,
  };
}

/** When the wait ends, or null if there is none. */
export function waitEnd({ failedAttempts, lockUntil }: Lockout, now: number): number | null {
  if (lockUntil === null) return null;
  const wait = waitAfter(failedAttempts);
  // A reading from before the wait began means a reboot. Only the time since then is certain to have passed.
  const end = now + wait < lockUntil ? wait : lockUntil;
  return end > now ? end : null;
}
