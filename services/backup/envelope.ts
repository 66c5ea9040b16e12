import * as v from 'valibot';
import { type Bytes, type Cryptography, SALT_BYTES, stretch } from '../cryptography';

const VERSION = 1;
const ITERATIONS = 600_000;
const IV_BYTES = 12;

export class NewerBackupError extends Error {}

const newerSchema = v.object({ version: v.pipe(v.number(), v.gtValue(VERSION)), ciphertext: v.string() });

const envelopeSchema = v.object({
  version: v.literal(VERSION),
  salt: v.pipe(v.string(), v.length(24)),
  iv: v.pipe(v.string(), v.length(16)),
  kdfIterations: v.pipe(v.number(), v.integer(), v.minValue(200_000), v.maxValue(5_000_000)),
  ciphertext: v.string(),
});

export type Envelope = v.InferOutput<typeof envelopeSchema>;

async function keyFrom(cryptography: Cryptography, passphrase: string, salt: Bytes, iterations: number) {
  const bits = await stretch(cryptography, passphrase, salt, iterations);
  return cryptography.subtle.importKey('raw', bits, { name: 'AES-GCM' }, false, ['encrypt', 'decrypt']);
}

const jsonIn = (bytes: Bytes | ArrayBuffer): unknown => JSON.parse(new TextDecoder().decode(bytes));

/** The text of a backup file. The plaintext may still be on its way while the key is derived. */
export async function seal(
  cryptography: Cryptography,
  plaintext: Promise<string>,
  passphrase: string,
): Promise<string> {
  const { subtle, randomBytes, toBase64 } = cryptography;
  const [salt, iv] = [randomBytes(SALT_BYTES), randomBytes(IV_BYTES)];
  const [key, bytes] = await Promise.all([
    keyFrom(cryptography, passphrase, salt, ITERATIONS),
    plaintext.then((text) => new TextEncoder().encode(text)),
  ]);
  const ciphertext = new Uint8Array(await subtle.encrypt({ name: 'AES-GCM', iv }, key, bytes));
  return JSON.stringify({
    version: VERSION,
    salt: toBase64(salt),
    iv: toBase64(iv),
    kdfIterations: ITERATIONS,
    ciphertext: toBase64(ciphertext),
  } satisfies Envelope);
}

/** Throws unless the file is an envelope that is safe to spend time on. */
export function readEnvelope(file: Bytes): Envelope {
  const json = jsonIn(file);
  if (v.is(newerSchema, json)) throw new NewerBackupError('The backup is from a newer version');
  return v.parse(envelopeSchema, json);
}

/** The JSON inside. Rejects on a wrong passphrase or any damage. */
export async function unseal(
  cryptography: Cryptography,
  envelope: Envelope,
  passphrase: string,
): Promise<unknown> {
  const { subtle, fromBase64 } = cryptography;
  const key = await keyFrom(cryptography, passphrase, fromBase64(envelope.salt), envelope.kdfIterations);
  return jsonIn(
    await subtle.decrypt(
      { name: 'AES-GCM', iv: fromBase64(envelope.iv) },
      key,
      fromBase64(envelope.ciphertext),
    ),
  );
}
