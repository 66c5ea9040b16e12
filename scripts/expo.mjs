// Runs Expo's CLI without its calls to outside hosts. A script, so that it works on Windows too.
import { createRequire } from 'node:module';

Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' });
createRequire(import.meta.url)('expo/bin/cli');
