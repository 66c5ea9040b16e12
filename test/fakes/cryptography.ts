import { randomBytes, webcrypto } from 'node:crypto';

export const cryptography = {
  subtle: webcrypto.subtle,
  randomBytes,
  toBase64: (bytes) => Buffer.from(bytes).toString('base64'),
  fromBase64: (text) => Buffer.from(text, 'base64'),
};
