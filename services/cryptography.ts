export type Bytes = Uint8Array<ArrayBuffer>;

/** Base64 is here too, because only native code is quick enough for a large backup on a phone. */
export interface Cryptography {
  subtle: Pick<SubtleCrypto, 'importKey' | 'deriveBits' | 'encrypt' | 'decrypt'>;
  randomBytes: (count: number) => Bytes;
  toBase64: (bytes: Bytes) => string;
  fromBase64: (text: string) => Bytes;
}

export const SALT_BYTES = 16;

/** 256 bits by PBKDF2-SHA256. NFC, because keyboards compose the same Hindi or Bengali word differently. */
export async function stretch(
  { subtle }: Cryptography,
  secret: string,
  salt: Bytes,
  iterations: number,
): Promise<Bytes> {
  const material = await subtle.importKey(
    'raw',
    new TextEncoder().encode(secret.normalize('NFC')),
    { name: 'PBKDF2' },
    false,
    ['deriveBits'],
  );
  return new Uint8Array(
    await subtle.deriveBits({ name: 'PBKDF2', hash: 'SHA-256', salt, iterations }, material, 256),
  );
}
