import type { CoreAdapters } from './coreAdapters';
import type { Cryptography } from './cryptography';
import type { Files } from './files';
import type { Security } from './lock/security';
import type { Camera, DateReader } from './scan/camera';
import type { Unsubscribe } from './signal';
import type { HomeWidget } from './widget';

/** Everything the app needs from a phone. An entry point builds the set and hands it in. */
export interface Adapters extends CoreAdapters {
  security: Security;
  cryptography: Cryptography;
  files: Files;
  camera: Camera;
  dateReader: DateReader;
  homeWidget: HomeWidget;
  /** Reports each link that opens the app once, the one that started it included. */
  onLink: (listener: (link: string) => void) => Unsubscribe;
}
