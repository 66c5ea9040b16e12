import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const output = mkdtempSync(join(tmpdir(), 'dinbaki-bundles-'));

beforeAll(() => {
  const options = [
    '--platform',
    'android',
    '--platform',
    'ios',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    output,
  ];
  execFileSync(process.execPath, ['scripts/expo.mjs', 'export', ...options], {
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
}, 900_000);

afterAll(() => rmSync(output, { recursive: true }));

function readBundle(platform, ending) {
  const folder = join(output, '_expo/static/js', platform);
  return readFileSync(
    join(
      folder,
      readdirSync(folder).find((name) => name.endsWith(ending)),
    ),
    'utf8',
  );
}

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const sources = () =>
    JSON.parse(readBundle(platform, '.js.map')).sources.map((path) => path.replaceAll('\\', '/'));

  test('holds the device adapters and nothing from dev/ or test/', () => {
    expect(sources()).toContain('/device/scheduler.ts');
    expect(
      sources().filter((path) => /^\/(dev|test|scripts)\/|tesseract|sql\.js|react-native-web\//.test(path)),
    ).toEqual([]);
  });

  test('holds no push address', () => {
    expect(
      readBundle(platform, '.js').match(/exp\.host\/--\/api|updateDeviceToken|getExpoPushToken/g),
    ).toBeNull();
  });
});
