import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { wordingFor } from '../../i18n/wording';
import { linkToItem } from '../../rules/links';
import { LANGUAGES } from '../../rules/settings';

const INPUTS = ['package.json', 'app.config.ts', 'assets', 'constants', 'i18n', 'plugins', 'rules', 'widget'];
const MAIN = 'android/app/src/main';
const project = mkdtempSync(join(tmpdir(), 'dinbaki-prebuild-'));

const run = (script, args, cwd) =>
  execFileSync(process.execPath, [resolve(script), ...args], { cwd, encoding: 'utf8', stdio: 'pipe' });
const read = (path) => readFileSync(resolve(project, path), 'utf8');
const readXml = (path) => XML.parseXMLAsync(read(path));

function linkedPackages(platform) {
  const ask = (command, name) =>
    JSON.parse(run('node_modules/expo/bin/autolinking', [command, '--platform', name, '--json'], '.'));
  return [
    ...ask('resolve', platform === 'ios' ? 'apple' : platform).modules.map(({ packageName }) => packageName),
    ...Object.keys(ask('react-native-config', platform).dependencies),
  ];
}

async function permissionsIn(folder) {
  const entries = (await readXml(`${folder}/AndroidManifest.xml`)).manifest['uses-permission'] ?? [];
  const names = (isRemoved) =>
    entries
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  return { asked: names(false), removed: names(true) };
}

let linked;

beforeAll(() => {
  for (const input of INPUTS) cpSync(input, join(project, input), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  // Naming the template rules out the download that the CLI otherwise falls back on.
  const template = resolve('node_modules/expo/template.tgz');
  run('scripts/expo.mjs', ['prebuild', '--no-install', '--template', template], project);
  linked = { android: linkedPackages('android'), ios: linkedPackages('ios') };
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

test.each([
  ['@react-native-ml-kit/text-recognition', 'android'],
  ['react-native-android-widget', 'android'],
  ['expo-text-extractor', 'ios'],
  ['expo-image-manipulator', 'ios'],
  ['expo-widgets', 'ios'],
  ['@expo/ui', 'ios'],
])('%s is linked on %s alone', (name, platform) => {
  expect(Object.keys(linked).filter((system) => linked[system].includes(name))).toEqual([platform]);
});

test('both systems hand the widget’s links to the app', () => {
  const [scheme] = linkToItem('id').split(':');
  expect(read(`${MAIN}/AndroidManifest.xml`)).toContain(`<data android:scheme="${scheme}"/>`);
  expect(read('ios/Dinbaki/Info.plist')).toMatch(
    new RegExp(`CFBundleURLSchemes</key>\\s*<array>\\s*<string>${scheme}<`),
  );
});

test('the barcode scanner is left out', () => {
  expect(read('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
  expect(JSON.parse(read('ios/Podfile.properties.json'))['expo.camera.barcode-scanner-enabled']).toBe(
    'false',
  );
});

test.each(LANGUAGES)('both systems offer the app in %s, with its name and prompts', (language) => {
  const { t } = wordingFor(language);
  expect(read(`${MAIN}/res/xml/locales_config.xml`)).toContain(`android:name="${language}"`);
  const androidStrings = read(`${MAIN}/res/values-b+${language}/strings.xml`);
  expect(androidStrings).toContain(`"app_name">"${t('common.appName')}"`);
  expect(androidStrings).toContain(`"widget_description">"${t('widget.description')}"`);

  expect(read('ios/Dinbaki/Info.plist')).toContain(`<string>${language}</string>`);
  expect(read(`ios/Dinbaki/Supporting/${language}.lproj/InfoPlist.strings`).split('\n')).toEqual([
    `CFBundleDisplayName = "${t('common.appName')}";`,
    `NSCameraUsageDescription = "${t('system.cameraReason')}";`,
    `NSFaceIDUsageDescription = "${t('system.faceIdReason')}";`,
  ]);
});

describe('Android', () => {
  const application = async () =>
    AndroidConfig.Manifest.getMainApplicationOrThrow(await readXml(`${MAIN}/AndroidManifest.xml`));

  test('a release has no way to the network, to push, to shared storage or to the microphone', async () => {
    expect((await permissionsIn(MAIN)).removed).toEqual(
      expect.arrayContaining([
        'INTERNET',
        'com.google.android.c2dm.permission.RECEIVE',
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'RECORD_AUDIO',
      ]),
    );
  });

  test('the app and its linked packages are left with only the permissions that it needs', async () => {
    const libraries = linked.android
      .map((name) => resolve('node_modules', name, 'android/src/main'))
      .filter((folder) => existsSync(join(folder, 'AndroidManifest.xml')));
    const [own, ...others] = await Promise.all([MAIN, ...libraries].map(permissionsIn));
    const asked = new Set([own, ...others].flatMap((manifest) => manifest.asked));

    expect([...asked].filter((name) => !own.removed.includes(name)).sort()).toEqual([
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
    expect(own.removed).not.toContain('ACCESS_NETWORK_STATE');
  });

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', async (variant) => {
    expect((await permissionsIn(`android/app/src/${variant}`)).asked).toContain('INTERNET');
  });

  test('nothing goes into a cloud backup or a transfer to another phone', async () => {
    expect((await application()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = (await readXml(`${MAIN}/res/xml/data_extraction_rules.xml`))['data-extraction-rules'];
    const everything = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    const nothing = [{ exclude: expect.arrayContaining(everything) }];
    expect(rules).toEqual({ 'cloud-backup': nothing, 'device-transfer': nothing });
  });

  test('the widget is declared, with its picture and description, and updates every half hour', async () => {
    expect((await application()).receiver.map(({ $ }) => $['android:name'])).toEqual(['.widget.NextDue']);
    expect(read(`${MAIN}/java/app/dinbaki/widget/NextDue.java`)).toContain('extends RNWidgetProvider');
    expect(read(`${MAIN}/res/xml/widgetprovider_nextdue.xml`)).toContain('updatePeriodMillis="1800000"');
    expect(read(`${MAIN}/res/values/strings.xml`)).toContain('<string name="widget_description">');
    expect(existsSync(join(project, MAIN, 'res/drawable/nextdue_preview.png'))).toBe(true);
  });

  test('the widget library is patched: its picture has a secret name, and each row its own tap', () => {
    const library = resolve('node_modules/react-native-android-widget/android/src/main/java');
    const source = read(`${library}/com/reactnativeandroidwidget/RNWidget.java`);
    expect(source).toContain('"widget_" + widgetId + "_" + getInstallSecret(appContext)');
    expect(source).not.toContain('(int) System.currentTimeMillis()');
  });
});

describe('iOS', () => {
  test.each(['Dinbaki', 'ExpoWidgetsTarget'])('%s has the app group, and no push or iCloud', (target) => {
    expect(read(`ios/${target}/${target}.entitlements`).match(/(?<=<(key|string)>)[^<]+/g)).toEqual([
      'com.apple.security.application-groups',
      'group.app.dinbaki',
    ]);
  });

  test('the database and the widget’s data are marked as not for backup before JavaScript starts', () => {
    const [beforeStart] = read('ios/Dinbaki/AppDelegate.swift').split('startReactNative');
    expect(beforeStart).toContain('documentsDirectory.appendingPathComponent("SQLite")');
    expect(beforeStart).toContain('forSecurityApplicationGroupIdentifier: "group.app.dinbaki"');
    expect(beforeStart).toContain('isExcludedFromBackup = true');
    expect(read(resolve('node_modules/expo-sqlite/ios/SQLiteModule.swift'))).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  test('it cannot ask for the microphone or photos, run in the background or share its folder', () => {
    expect(read('ios/Dinbaki/Info.plist')).not.toMatch(
      /Microphone|PhotoLibrary|UIBackgroundModes|FileSharing/,
    );
  });

  test('the widget is an extension of the app', () => {
    expect(read('ios/ExpoWidgetsTarget/index.swift')).toContain('NextDue()');
    expect(read('ios/ExpoWidgetsTarget/NextDue.swift')).toContain('.supportedFamilies([.systemMedium])');
    expect(read('ios/Dinbaki.xcodeproj/project.pbxproj')).toContain('app.dinbaki.widget');
  });
});

test('the iOS app uses scenes, which iOS 27 demands', () => {
  expect(read('ios/Dinbaki/Info.plist')).toContain('UIApplicationSceneManifest');
});
