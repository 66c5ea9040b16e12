import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Exports the phone's JavaScript as for a release, into a new temporary folder. */
export function exportBundles(...options) {
  const output = mkdtempSync(join(tmpdir(), 'dinbaki-bundles-'));
  execFileSync(process.execPath, ['scripts/expo.mjs', 'export', '--output-dir', output, ...options], {
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
  return output;
}

export function bundleFile(output, platform, ending) {
  const folder = join(output, '_expo/static/js', platform);
  return join(
    folder,
    readdirSync(folder).find((name) => name.endsWith(ending)),
  );
}
