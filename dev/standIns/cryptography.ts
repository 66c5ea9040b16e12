import { base64 } from '@scure/base';
import type { Cryptography } from '../../services/cryptography';

export const cryptography: Cryptography = {
  subtle: crypto.subtle,
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  toBase64: base64.encode,
  fromBase64: (text) => new Uint8Array(base64.decode(text)),
};
