// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import type { Widget as AndroidWidget } from 'react-native-android-widget';
import { appId } from './constants/identity.json';
import { PALETTES } from './constants/palette';
import bn from './i18n/locales/bn.json';
import en from './i18n/locales/en.json';
import hi from './i18n/locales/hi.json';
import { version } from './package.json';
import { BLOCKED_PERMISSIONS } from './plugins/blockedPermissions';
import { LINK_SCHEME } from './rules/links';
import type { Language } from './rules/settings';
import { SMALLEST_SIZE, WIDGET_NAME } from './widget/definition';

const navy = PALETTES.light.strong;
const appGroup = `group.${appId}`;

/** What the system shows in the app's name. */
const systemTexts = ({ common, system, widget }: typeof en | typeof hi | typeof bn) => ({
  android: { app_name: common.appName, widget_description: widget.description },
  ios: {
    CFBundleDisplayName: common.appName,
    NSCameraUsageDescription: system.cameraReason,
    NSFaceIDUsageDescription: system.faceIdReason,
  },
});

const locales = { en: systemTexts(en), hi: systemTexts(hi), bn: systemTexts(bn) } satisfies Record<
  Language,
  object
>;

const androidWidget: AndroidWidget = {
  name: WIDGET_NAME,
  label: '@string/app_name',
  // A reference, because the library marks its own string as untranslatable.
  description: '@string/widget_description',
  previewImage: './assets/widget-preview.png',
  minWidth: `${SMALLEST_SIZE.width}dp`,
  minHeight: `${SMALLEST_SIZE.height}dp`,
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60_000,
};

const iosWidget = {
  name: WIDGET_NAME,
  displayName: en.common.appName,
  description: en.widget.description,
  // The small size has a single tap target, so its rows could not open their items.
  ios: { supportedFamilies: ['systemMedium'], contentMarginsDisabled: true },
};

const config: ExpoConfig = {
  name: en.common.appName,
  slug: 'dinbaki',
  version,
  scheme: LINK_SCHEME,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: navy,
  locales,
  ios: { bundleIdentifier: appId },
  android: {
    package: appId,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: navy,
    },
  },
  plugins: [
    // Listed first, so that it runs last.
    './plugins/withoutPush',
    './plugins/withoutAndroidBackup',
    ['./plugins/withoutIosBackup', { appGroup }],
    './plugins/withDebugInternet',
    ['./plugins/withAndroidStrings', locales.en.android],
    // Without scenes, an app built with Xcode 27 stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: navy }],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: en.system.cameraReason,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: en.system.faceIdReason }],
    ['expo-local-authentication', { faceIDPermission: en.system.faceIdReason }],
    'react-native-quick-crypto',
    ['react-native-android-widget', { widgets: [androidWidget] }],
    [
      'expo-widgets',
      { bundleIdentifier: `${appId}.widget`, groupIdentifier: appGroup, widgets: [iosWidget] },
    ],
  ],
};

export default config;
