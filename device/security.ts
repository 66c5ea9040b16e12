import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Security } from '../services/lock/security';

const KEY = 'lock';
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const FULL_BLUR = 1;

export const security: Security = {
  readSecret: () => getItemAsync(KEY, OPTIONS),
  writeSecret: (secret) =>
    secret === null ? deleteItemAsync(KEY, OPTIONS) : setItemAsync(KEY, secret, OPTIONS),
  hasBiometrics: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,

  async checkBiometrics({ prompt, cancel }) {
    // No falling back to the phone's passcode: others at home may know it.
    const { success } = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      fallbackLabel: '',
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    });
    return success;
  },

  async blankAppSwitcher(isBlank) {
    // Off first: the library skips a second "prevent", even for a new window, and on iOS would listen twice.
    await (Platform.OS === 'ios' ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync());
    if (isBlank)
      await (Platform.OS === 'ios'
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : preventScreenCaptureAsync());
  },
};
