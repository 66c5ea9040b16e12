import * as v from 'valibot';
import { afterFailure, NO_LOCKOUT, PIN_LENGTH, waitEnd } from '../../rules/lockout';
import type { Adapters } from '../adapters';
import { SALT_BYTES, stretch } from '../cryptography';
import { createQueue } from '../queue';
import { createSignal, type Signal } from '../signal';

const ITERATIONS = 200_000;

const pinSchema = v.pipe(v.string(), v.digits(), v.minLength(PIN_LENGTH.min), v.maxLength(PIN_LENGTH.max));

const recordSchema = v.object({
  pinHash: v.string(),
  pinSalt: v.string(),
  failedAttempts: v.number(),
  lockUntil: v.nullable(v.number()),
  usesBiometrics: v.boolean(),
});

type PinRecord = v.InferOutput<typeof recordSchema>;

/** The PIN and its lockout, which live only in the secure store. */
export function createPin({ security, cryptography, clock }: Adapters) {
  const record = createSignal<PinRecord | null>(null);
  const queue = createQueue();

  const hash = async (pin: string, salt: string) =>
    cryptography.toBase64(await stretch(cryptography, pin, cryptography.fromBase64(salt), ITERATIONS));
  const write = (next: PinRecord | null) => security.writeSecret(next && JSON.stringify(next));
  const keep = (next: PinRecord | null) => write(next).then(() => record.set(next));

  function current(): PinRecord {
    const known = record.get();
    if (!known) throw new Error('No PIN is set');
    return known;
  }

  async function settleWait() {
    const known = record.get();
    const lockUntil = known && waitEnd(known, clock.steady());
    if (known && lockUntil !== known.lockUntil) await keep({ ...known, lockUntil });
  }

  return {
    /** Null while no PIN is set. */
    state: record as Signal<Omit<PinRecord, 'pinHash' | 'pinSalt'> | null>,

    load: () =>
      queue(async () => {
        const stored = await security.readSecret();
        record.set(stored === null ? null : v.parse(recordSchema, JSON.parse(stored)));
        await settleWait();
      }),

    /** False during a wait, whatever the PIN. */
    check: (pin: string) =>
      queue(async () => {
        await settleWait();
        const known = current();
        if (known.lockUntil !== null) return false;
        // Stored as wrong before it is checked, so that killing the app cannot win a free try.
        const failed = { ...known, ...afterFailure(known, clock.steady()) };
        await write(failed);
        const isRight = (await hash(pin, known.pinSalt)) === known.pinHash;
        if (isRight) await keep({ ...known, ...NO_LOCKOUT });
        else record.set(failed);
        return isRight;
      }),

    set: (pin: string) =>
      queue(async () => {
        const pinSalt = cryptography.toBase64(cryptography.randomBytes(SALT_BYTES));
        const pinHash = await hash(v.parse(pinSchema, pin), pinSalt);
        await keep({
          ...NO_LOCKOUT,
          pinSalt,
          pinHash,
          usesBiometrics: record.get()?.usesBiometrics ?? false,
        });
      }),

    allowBiometrics: (usesBiometrics: boolean) => queue(() => keep({ ...current(), usesBiometrics })),
    forgiveFailures: () => queue(() => keep({ ...current(), ...NO_LOCKOUT })),
    remove: () => queue(() => keep(null)),
  };
}
