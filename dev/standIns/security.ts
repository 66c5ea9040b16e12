import type { Security } from '../../services/lock/security';
import { remembered } from './remembered';

const secret = remembered<string | null>('secret', null);
export const hasFingerprint = remembered('fingerprint', false);

export const security: Security = {
  readSecret: async () => secret.get(),
  writeSecret: async (next) => secret.set(next),
  hasBiometrics: async () => hasFingerprint.get(),
  checkBiometrics: async ({ prompt }) => confirm(`${prompt}\n\nOK stands for the right finger.`),
  blankAppSwitcher: async () => {},
};
