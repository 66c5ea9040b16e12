import type { PhoneSystem, Presence } from '../../services/phone';
import { createSignal } from '../../services/signal';
import { createEmitter } from '../../test/fakes/emitter';
import { remembered } from './remembered';
import { hasLargeText } from './textSize';

export const presence = createEmitter<Presence>();
export const actsAsAndroid = remembered('android', false);
/** The page of the phone's settings that the app last asked for. */
export const requestedPage = createSignal<string | null>(null);

const backHandlers: (() => void)[] = [];
const openPage = async (page: string) => requestedPage.set(page);

document.addEventListener('visibilitychange', () => presence.emit(document.hidden ? 'background' : 'active'));
document.addEventListener('keyup', ({ key }) => key === 'Escape' && backHandlers.at(-1)?.());

const ANDROID_PAGES = {
  exactAlarms: 'Alarms & reminders',
  batterySaver: 'Battery optimisation',
  unusedApps: 'App info',
};
const android: PhoneSystem['android'] = {
  withholdsExactAlarms: true,
  pages: ['exactAlarms', 'batterySaver', 'unusedApps'],
  open: (page) => openPage(ANDROID_PAGES[page]),
};

export const system: PhoneSystem = {
  languages: () => navigator.languages.map((tag) => tag.replace(/-.*/, '')),
  // A browser's language says little about where it is.
  regionCurrency: () => null,
  textScale: () => (hasLargeText.get() ? 2 : 1),
  onPresence: presence.on,
  onBackPress(handler) {
    backHandlers.push(handler);
    return () => void backHandlers.splice(backHandlers.indexOf(handler), 1);
  },
  haptic: () => {},
  leaveApp: () => {},
  hideSplash: () => {},
  openAppSettings: () => openPage('App info'),
  openNotificationSettings: () => openPage('Notifications'),
  get android() {
    return actsAsAndroid.get() ? android : null;
  },
  logError: (error) => console.error(error),
};
