import { ImpactFeedbackStyle, impactAsync, NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { AppState, BackHandler, Linking, PixelRatio, Platform } from 'react-native';
import type { PhoneSystem } from '../services/phone';
import { createAndroidSystem, openAndroidNotificationSettings } from './androidSystem';

const HAPTICS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

const logError = (error: unknown) => console.error(error);
const openAppSettings = () => Linking.openSettings();

export const system: PhoneSystem = {
  languages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  regionCurrency: () => getLocales()[0].currencyCode,
  textScale: () => PixelRatio.getFontScale(),

  onPresence(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },

  onBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  haptic: (kind) => void HAPTICS[kind]().catch(logError),
  hideSplash: hide,
  leaveApp: () => BackHandler.exitApp(),
  openAppSettings,
  openNotificationSettings: Platform.OS === 'android' ? openAndroidNotificationSettings : openAppSettings,
  android: Platform.OS === 'android' ? createAndroidSystem(Platform.Version) : null,
  logError,
};
