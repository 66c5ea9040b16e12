import type { ExpoConfig } from 'expo/config';
import identity from './constants/identity.json';
import { version } from './package.json';

const { navy, night, cream } = identity.colours;

const config: ExpoConfig = {
  name: 'Dinbaki',
  slug: 'dinbaki',
  version,
  scheme: identity.scheme,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: navy,
  ios: { bundleIdentifier: identity.appId },
  android: {
    package: identity.appId,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: navy,
    },
  },
  plugins: [
    ['expo-notifications', { icon: './assets/notification-icon.png', color: navy }],
    ['expo-localization', { supportedLocales: ['en', 'hi', 'bn'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: cream,
        dark: { backgroundColor: night },
      },
    ],
  ],
};

export default config;
