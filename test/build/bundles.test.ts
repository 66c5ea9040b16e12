import { readFileSync, rmSync } from 'node:fs';
import { bundleFile, exportBundles } from '../support/bundles';

const ONLY_ON = {
  android: ['@react-native-ml-kit/text-recognition', 'react-native-android-widget'],
  ios: ['expo-text-extractor', 'expo-image-manipulator', 'expo-widgets'],
};

let output;

beforeAll(() => {
  output = exportBundles('--platform', 'android', '--platform', 'ios', '--no-bytecode', '--source-maps');
}, 900_000);

afterAll(() => rmSync(output, { recursive: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const read = (ending) => readFileSync(bundleFile(output, platform, ending), 'utf8');
  const sources = () => JSON.parse(read('.js.map')).sources.map((path) => path.replaceAll('\\', '/'));

  test('holds the device adapters and nothing from dev/ or test/', () => {
    expect(sources()).toContain('/device/scheduler.ts');
    expect(
      sources().filter((path) => /^\/(dev|test|scripts)\/|tesseract|sql\.js|react-native-web\//.test(path)),
    ).toEqual([]);
  });

  test('holds its own system’s reader and widget, and not the other’s', () => {
    const paths = sources().join();
    expect(
      Object.values(ONLY_ON)
        .flat()
        .filter((name) => paths.includes(`/node_modules/${name}/`)),
    ).toEqual(ONLY_ON[platform]);
  });

  test('holds no push address', () => {
    expect(read('.js').match(/exp\.host\/--\/api|updateDeviceToken|getExpoPushToken/g)).toBeNull();
  });

  test('holds no network call or web address in the app’s own files', () => {
    const { sources: paths, sourcesContent } = JSON.parse(read('.js.map'));
    const network = /\bfetch\(|XMLHttpRequest|WebSocket|https?:\/\//;
    expect(
      paths.filter((path, index) => !path.includes('node_modules') && network.test(sourcesContent[index])),
    ).toEqual([]);
  });
});
