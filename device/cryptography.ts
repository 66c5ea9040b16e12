import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { randomBytes, subtle } from 'react-native-quick-crypto';
import type { Cryptography } from '../services/cryptography';

export const cryptography: Cryptography = {
  // Standard WebCrypto, but typed with the library's own key class.
  subtle: subtle as unknown as SubtleCrypto,
  randomBytes: (count) => new Uint8Array(randomBytes(count)),
  toBase64: (bytes) => fromByteArray(bytes),
  fromBase64: (text) => new Uint8Array(toByteArray(text)),
};
