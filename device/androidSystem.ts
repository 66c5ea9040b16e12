import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import identity from '../constants/identity.json';
import type { AndroidPage, AndroidSystem } from '../services/phone';

const ANDROID_11 = 30;
const ANDROID_12 = 31;
const ANDROID_14 = 34;
const THIS_APP = `package:${identity.appId}`;

const PAGES: Record<AndroidPage, { since: number; action: string; data?: string }> = {
  exactAlarms: { since: ANDROID_12, action: ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, data: THIS_APP },
  // The list of all apps: asking for this one directly takes a permission that Google Play restricts.
  batterySaver: { since: 0, action: ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS },
  unusedApps: { since: ANDROID_11, action: ActivityAction.APPLICATION_DETAILS_SETTINGS, data: THIS_APP },
};

export function createAndroidSystem(apiLevel: number): AndroidSystem {
  return {
    withholdsExactAlarms: apiLevel >= ANDROID_14,
    pages: (Object.keys(PAGES) as AndroidPage[]).filter((page) => apiLevel >= PAGES[page].since),
    async open(page) {
      const { action, data } = PAGES[page];
      await startActivityAsync(action, { data });
    },
  };
}

export async function openAndroidNotificationSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
    extra: { 'android.provider.extra.APP_PACKAGE': identity.appId },
  });
}
