import type { Unsubscribe } from './signal';

export interface Clock {
  /** Epoch milliseconds. */
  now: () => number;
  /** Milliseconds since the phone started, which setting the date does not change. */
  steady: () => number;
  /** The IANA zone that the phone is in at this moment. */
  timeZone: () => string;
  wakeAt: (instant: number, wake: () => void) => Unsubscribe;
}

/** `inactive` is iOS showing a system prompt or the app switcher over the app. */
export type Presence = 'active' | 'inactive' | 'background';

export type AndroidPage = 'exactAlarms' | 'batterySaver' | 'unusedApps';

export interface AndroidSystem {
  /** Whether exact alarms start switched off, as they do from Android 14. */
  withholdsExactAlarms: boolean;
  /** The pages that this version of Android has. */
  pages: AndroidPage[];
  open: (page: AndroidPage) => Promise<void>;
}

export interface PhoneSystem {
  /** Language codes, most preferred first. */
  languages: () => string[];
  regionCurrency: () => string | null;
  /** The user's text size, where 1 is the usual. */
  textScale: () => number;
  onPresence: (listener: (presence: Presence) => void) => Unsubscribe;
  /** Takes over Android's back button until unsubscribed. */
  onBackPress: (listener: () => void) => Unsubscribe;
  /** What that button does on the first screen. */
  leaveApp: () => void;
  haptic: (kind: 'light' | 'success' | 'error') => void;
  hideSplash: () => void;
  openAppSettings: () => Promise<void>;
  openNotificationSettings: () => Promise<void>;
  /** Null on iOS. */
  android: AndroidSystem | null;
  /** Writes to the phone's own log. */
  logError: (error: unknown) => void;
}
