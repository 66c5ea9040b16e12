import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { join } from 'node:path';

const DEBUG_VARIANTS = ['debug', 'debugOptimized'];
const INTERNET = 'android.permission.INTERNET';

/** Debug builds load their JavaScript from Metro. A variant's manifest outranks the main one, which blocks this. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const variant of DEBUG_VARIANTS) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src', variant, 'AndroidManifest.xml');
        const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
        const others = manifest['uses-permission']?.filter(({ $ }) => $['android:name'] !== INTERNET) ?? [];
        manifest['uses-permission'] = [
          ...others,
          { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
        ];
        await AndroidConfig.Manifest.writeAndroidManifestAsync(path, { manifest });
      }
      return mod;
    },
  ]);

export default withDebugInternet;
