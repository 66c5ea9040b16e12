/** The phone's secure store, biometrics and app switcher. */
export interface Security {
  /** Rejects if the store cannot be read, which never means that it is empty. */
  readSecret: () => Promise<string | null>;
  /** Null deletes it. */
  writeSecret: (secret: string | null) => Promise<void>;
  hasBiometrics: () => Promise<boolean>;
  checkBiometrics: (labels: { prompt: string; cancel: string }) => Promise<boolean>;
  blankAppSwitcher: (isBlank: boolean) => Promise<void>;
}
