import type { Bytes } from './cryptography';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  /** Null if the file is over the limit, in which case it has not been read. */
  bytes: Bytes | null;
}

export interface Files {
  /** Writes to a place that the user picks, and returns the text read back from there. Null if they cancel. */
  save: (file: OutgoingFile) => Promise<string | null>;
  /** Resolves the same whether or not the user went through with it. */
  share: (file: OutgoingFile) => Promise<void>;
  /** Null if the user cancels. */
  pick: (maxBytes: number) => Promise<PickedFile | null>;
  /** Deletes the exports, picked copies and photos left in the app's cache. */
  sweep: () => Promise<void>;
}

export const MEGABYTE = 1_000_000;
